import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { i18n } from '@/i18n';

import { PROJECT_ID } from '../../../dev/addresses';
import { TEST_PASSWORD } from '../../../dev/logins';
import type { Person } from '../../../dev/sandbox/Sandbox';
import { LOCAL } from '../../../dev/stack/command';

export async function signInOverHttp({ email }: Pick<Person, 'email'>) {
  const api = `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}/identitytoolkit.googleapis.com/v1`;
  const response = await fetch(`${api}/accounts:signInWithPassword?key=${PROJECT_ID}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ email, password: TEST_PASSWORD, returnSecureToken: true }),
  });
  return response.json();
}

export const startingWith = (text: string) => new RegExp(`^${text}`);

/** One person's phone: a page with the app in it. */
export class Phone {
  /** The app's own texts, for tests that run in both languages. */
  readonly t;

  constructor(
    readonly page: Page,
    readonly language = 'en',
  ) {
    this.t = i18n.getFixedT(language);
  }

  /** Opens the app as a later launch would find it: signed in, and in that condominium if given. */
  async launchAs(person: Person, condoId: string | null = null, mode = 'book') {
    const { idToken, refreshToken } = await signInOverHttp(person);
    const stored = {
      'plugturn/session': { version: 1, state: { userId: person.uid, condoId, mode } },
      'firebase:authUser:any:[DEFAULT]': {
        uid: person.uid,
        emailVerified: true,
        isAnonymous: false,
        stsTokenManager: { accessToken: idToken, refreshToken, expirationTime: Date.now() + 3e6 },
      },
    };
    await this.page.goto('/metadata.json');
    await this.page.evaluate((entries) => {
      for (const [key, value] of entries) localStorage.setItem(key, JSON.stringify(value));
    }, Object.entries(stored));
    await Promise.all([this.page.waitForResponse(/serverTime$/), this.page.goto('/')]);
  }

  /** Within the topmost sheet while one is open. */
  role(role, name: string | RegExp) {
    const front = this.page.locator('[role=dialog], body:not(:has([role=dialog]))');
    return front.getByRole(role, { name, exact: true });
  }

  button = (name: string | RegExp) => this.role('button', name);
  radio = (name: string | RegExp) => this.role('radio', name);
  tab = (name: string | RegExp) => this.role('tab', name);
  field = (label: string) =>
    this.page.locator(`:is(input, textarea)[aria-label="${label}"]:visible`);
  text = (text: string | RegExp) =>
    this.page.getByText(text, { exact: true }).filter({ visible: true });

  /** Takes the network away, and waits until the app says so. */
  async goOffline() {
    await this.page.context().setOffline(true);
    await expect(this.text(this.t('common.offline')).first()).toBeVisible();
  }

  goOnline = () => this.page.context().setOffline(false);

  /** Fails on any serious or critical finding of axe. */
  async expectAccessible() {
    const { violations } = await new AxeBuilder({ page: this.page }).setLegacyMode().analyze();
    const findings = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`),
      );
    expect.soft(findings).toEqual([]);
  }

  /** Saves the screen in `.local/screenshots` and checks it with axe: in both themes in English. */
  async capture(name: string, { isLoading = false } = {}) {
    if (!isLoading) await expect(this.role('progressbar', this.t('common.loading'))).toHaveCount(0);
    const looks = this.language === 'en' ? { dark: 'dark', light: 'light' } : { pt: 'light' };
    for (const [look, colorScheme] of Object.entries(looks)) {
      await this.page.emulateMedia({ colorScheme });
      await this.page.evaluate(
        () => new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn))),
      );
      await this.expectAccessible();
      await this.page.screenshot({ path: path.join(LOCAL, 'screenshots', `${name}.${look}.png`) });
    }
  }
}
