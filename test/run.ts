// `npm test` runs every suite. `npm test -- <suite> [arguments]` runs one, passing the rest on.
import { startBackend } from '../dev/stack/backend';
import { Obstacle, command, run } from '../dev/stack/command';
import { moveToFreePorts } from '../dev/stack/ports';
import { findChromium } from '../dev/stack/prerequisites';
import { exportWeb, serveWeb } from '../dev/stack/webExport';

/** Behind UTC with clock changes, far ahead without, and off the whole hour. */
const PHONE_ZONES = ['America/New_York', 'Asia/Tokyo', 'Australia/Lord_Howe'];

const [chosen, ...rest] = process.argv.slice(2);

let backend;

/** Chooses the ports right before binding them, since another run may take them in the meantime. */
function ensureBackend() {
  const functions = chosen === 'server' ? 'none' : 'shared';
  backend ??= moveToFreePorts().then(() => startBackend({ functions }));
  return backend;
}

const jest = (projects: string[], env = {}) =>
  run('jest', [...rest, '--selectProjects', ...projects], { env });

async function needApp() {
  findChromium();
  await Promise.all([ensureBackend(), exportWeb()]);
  await serveWeb();
}

async function playwright(...projects: string[]) {
  await needApp();
  await run('playwright', ['test', ...rest, ...projects.map((name) => `--project=${name}`)]);
}

const SUITES = {
  async domain() {
    for (const TZ of PHONE_ZONES) await jest(['domain'], { TZ });
  },
  app: () => jest(['ios', 'android']),
  server: () => ensureBackend().then(() => jest(['server'])),
  e2e: () => playwright('e2e'),
};

const OTHERS = {
  screenshots: () => playwright('en', 'pt'),
  /** Keeps the backend and the app up, for running Jest or Playwright by hand many times. */
  async serve() {
    await needApp();
    console.log(`Ready. Run tests with PLUGTURN_PORT_OFFSET=${process.env.PLUGTURN_PORT_OFFSET}.`);
    await (
      await ensureBackend()
    ).stopped;
  },
};

command(async () => {
  const known = { ...SUITES, ...OTHERS };
  if (chosen && !known[chosen])
    throw new Obstacle(`Choose one of: ${Object.keys(known).join(', ')}.`);
  for (const suite of chosen ? [known[chosen]] : Object.values(SUITES)) await suite();
});
