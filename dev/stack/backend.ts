import { once } from 'node:events';
import { createWriteStream, existsSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { context } from 'esbuild';

import devConfig from '../../firebase.dev.json';
import { LOOPBACK, PROJECT_ID, type Ports } from '../addresses';
import { LOCAL, Obstacle, ROOT, onStop, start } from './command';
import { startMailCatcher } from './mailCatcher';
import { currentPorts } from './ports';
import { requireEmulatorTools, requireFreePorts } from './prerequisites';
import { dependencies } from '../functions/package.json';

interface BackendOptions {
  /**
   * `shared` is one quick, small worker that answers calls in turn. `concurrent` starts workers as
   * they are needed. `none` is for code that calls the handlers in its own process.
   */
  functions: 'shared' | 'concurrent' | 'none';
  host?: string;
  /** Where the data is kept between runs. */
  dataFolder?: string;
  rebuildsOnChange?: boolean;
}

async function buildFunctions(rebuildsOnChange: boolean): Promise<void> {
  const builder = await context({
    absWorkingDir: ROOT,
    entryPoints: ['dev/functions/index.ts'],
    outfile: 'dev/functions/lib/index.js',
    bundle: true,
    platform: 'node',
    external: Object.keys(dependencies),
  });
  await builder.rebuild();
  await (rebuildsOnChange ? builder.watch() : builder.dispose());
}

/** firebase.dev.json at this stack's addresses. The CLI wants it at the project's root. */
function writeConfig(ports: Ports, host: string): string {
  const internal = (port: number) => ({ host: LOOPBACK, port });
  const emulators = {
    ...devConfig.emulators,
    auth: { host, port: ports.auth },
    firestore: { host, port: ports.firestore, websocketPort: ports.firestoreSocket },
    functions: { host, port: ports.functions },
    hub: internal(ports.hub),
    logging: internal(ports.logging),
    eventarc: internal(ports.eventarc),
    tasks: internal(ports.tasks),
  };
  const file = path.join(ROOT, `firebase.${ports.hub}.local.json`);
  writeFileSync(file, JSON.stringify({ ...devConfig, emulators }));
  onStop(() => rmSync(file, { force: true }));
  return file;
}

/** Starts the emulators and the mail catcher. `stopped` rejects if the emulators end early. */
export async function startBackend(options: BackendOptions): Promise<{ stopped: Promise<never> }> {
  const { functions, host = LOOPBACK, dataFolder, rebuildsOnChange = false } = options;
  const ports = currentPorts();
  const { app: _, ...ownPorts } = ports;
  requireEmulatorTools();
  await requireFreePorts(ownPorts);
  await Promise.all([buildFunctions(rebuildsOnChange), startMailCatcher(ports, host)]);

  const args = ['emulators:start', '--project', PROJECT_ID, '--config', writeConfig(ports, host)];
  args.push('--only', functions === 'none' ? 'auth,firestore' : 'auth,firestore,functions');
  if (functions === 'shared') args.push('--inspect-functions', String(ports.inspector));
  if (dataFolder) args.push('--export-on-exit', dataFolder);
  if (dataFolder && existsSync(dataFolder)) args.push('--import', dataFolder);

  const folder = path.join(LOCAL, `emulators-${ports.hub}`);
  rmSync(folder, { recursive: true, force: true });
  mkdirSync(folder, { recursive: true });
  const firebase = start('firebase', args, {
    cwd: folder,
    stdio: ['ignore', 'pipe', 'pipe'],
    // Out of the terminal's reach, so that it gets one interrupt, from us, and saves its data.
    detached: true,
    env: {
      ...process.env,
      // The CLI finds "its" emulators through a temporary file named after the project.
      TMPDIR: folder,
      FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
    },
  });

  const logFile = path.join(folder, 'emulators.log');
  const log = createWriteStream(logFile);
  firebase.stderr?.pipe(log, { end: false });
  const stopped = once(firebase, 'exit').then(() => {
    throw new Obstacle(`The emulators stopped. See ${path.relative(ROOT, logFile)}.`);
  });
  const ready = new Promise<void>((resolve, reject) => {
    if (!firebase.stdout) return;
    createInterface(firebase.stdout).on('line', (line) => {
      log.write(`${line}\n`);
      if (line.includes('"severity":"ERROR"')) console.error(line);
      if (line.includes('All emulators ready')) resolve();
      else if (/Error:|Failed to load function/.test(line)) reject(new Obstacle(line.trim()));
    });
  });
  await Promise.race([ready, stopped]);
  return { stopped };
}
