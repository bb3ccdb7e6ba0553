import { test as base, expect, type Page } from '@playwright/test';

import { Phone, signInOverHttp } from './Phone';
import { LOOPBACK } from '../../../dev/addresses';
import { Sandbox, type Person } from '../../../dev/sandbox/Sandbox';
import { seed } from '../../../dev/seed';
import { callDev, callOverHttp } from '../../../dev/stack/callOverHttp';
import { smallBuilding, type SmallBuilding } from '../../support/building';
import { ZONE, at } from '../../support/time';

/** Chromium logs each refused or failed request, and Firestore its own loss of connection. */
const NETWORK_LOG =
  /^Failed to load resource|Could not reach Cloud Firestore backend|cleardot\.gif/;

function collectFaults(page: Page, faults: string[]) {
  page.on('pageerror', (error) => faults.push(String(error.stack)));
  page.on('console', (message) => {
    if (message.type() === 'error' && !NETWORK_LOG.test(message.text()))
      faults.push(message.text());
  });
  page.on('requestfailed', (request) => {
    const { hostname, href } = new URL(request.url());
    const wasStoppedByPage = request.failure().errorText === 'csp';
    if (hostname !== '' && hostname !== LOOPBACK && !wasStoppedByPage)
      faults.push(`Tried to leave the machine: ${href}`);
  });
}

interface Fixtures {
  /** Emptied, at 14:20 on Tuesday 8 June 2027. It sends no push and no mail. */
  sandbox: Sandbox;
  building: SmallBuilding;
  /** The building that `npm run dev` seeds. */
  livedIn: Awaited<ReturnType<typeof seed>>;
  faults: string[];
  phone: Phone;
  secondPhone: Phone;
  /** Moves every clock, and runs the scheduled work that is due. */
  passTo(now: number): Promise<void>;
}

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  async sandbox({}, provide) {
    const sandbox = new Sandbox(at('14:20'));
    await sandbox.wipe();
    await callDev('devSetClock', { now: sandbox.now });
    await provide(sandbox);
    await sandbox.close();
  },
  building: async ({ sandbox }, provide) => provide(await smallBuilding(sandbox)),
  livedIn: async ({ sandbox }, provide) => provide(await seed(sandbox, ZONE)),

  async faults({ sandbox }, provide) {
    const faults = [];
    await provide(faults);
    expect([...faults, ...sandbox.errors]).toEqual([]);
  },
  async phone({ page, locale, faults }, provide) {
    collectFaults(page, faults);
    await provide(new Phone(page, locale.slice(0, 2)));
  },
  async secondPhone({ browser, locale, faults }, provide) {
    const context = await browser.newContext();
    const page = await context.newPage();
    collectFaults(page, faults);
    await provide(new Phone(page, locale.slice(0, 2)));
    await context.close();
  },

  passTo: ({ sandbox }, provide) =>
    provide(async (now) => {
      sandbox.now = now;
      await callDev('devSetClock', { now });
      await callDev('devTick', {});
    }),
});

/** Calls through the Functions emulator, so that pushes and mail really go out. */
export async function callAs(person: Person, name: string, request: object) {
  return callOverHttp(name, request, (await signInOverHttp(person)).idToken);
}

export { expect };
