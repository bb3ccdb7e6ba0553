import { rmSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { SECOND } from '@domain/time/units';

import { LOOPBACK } from '../addresses';
import { TEST_LOGINS, TEST_PASSWORD } from '../logins';
import { Sandbox } from '../sandbox/Sandbox';
import { seed } from '../seed';
import { startBackend } from '../stack/backend';
import { callDev } from '../stack/callOverHttp';
import { LOCAL, command, run } from '../stack/command';
import { currentPorts } from '../stack/ports';
import { requireEmulatorTools, requireFreePorts } from '../stack/prerequisites';

const DATA_FOLDER = path.join(LOCAL, 'dev-data');
const TICK_EVERY = 15 * SECOND;

async function seedOnce(): Promise<void> {
  const sandbox = new Sandbox(Date.now());
  const marker = sandbox.server.store.db.doc('dev/seed');
  if (!(await marker.get()).exists) {
    console.log('Moving people into the sample building…');
    await sandbox.wipe();
    await seed(sandbox, Intl.DateTimeFormat().resolvedOptions().timeZone);
    await marker.set({ isComplete: true });
  }
  await sandbox.close();
}

function printWelcome(): void {
  const logins = Object.values(TEST_LOGINS).map(
    ({ email, about }) => `    ${email.padEnd(22)}${about}`,
  );
  console.log(`
  Plugturn will be at http://localhost:${currentPorts().app} in a moment. The first load builds it.

  Test logins, all with the password ${TEST_PASSWORD}:
${logins.join('\n')}

  The tab on the app's right edge signs in, shows caught mail and moves the clock.
  Ctrl-C stops everything and keeps the data.
`);
}

command(async () => {
  const { values } = parseArgs({
    options: { fresh: { type: 'boolean' }, lan: { type: 'boolean' } },
  });
  requireEmulatorTools();
  await requireFreePorts(currentPorts());
  if (values.fresh) rmSync(DATA_FOLDER, { recursive: true, force: true });

  console.log('Starting the emulators…');
  const { stopped } = await startBackend({
    // The shared worker comes with a debugger port, which must not be open to a network.
    functions: values.lan ? 'concurrent' : 'shared',
    host: values.lan ? '0.0.0.0' : LOOPBACK,
    dataFolder: DATA_FOLDER,
    rebuildsOnChange: true,
  });
  await seedOnce();

  // The emulator never fires a schedule.
  const tick = () => callDev('devTick', {}).catch((error: Error) => console.error(error.message));
  await tick();
  setInterval(tick, TICK_EVERY);

  printWelcome();
  const port = String(currentPorts().app);
  const expo = run('expo', ['start', 'dev', '--port', port, values.lan ? '--lan' : '--localhost']);
  await Promise.race([expo, stopped]);
});
