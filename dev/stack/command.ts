import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

export const ROOT = path.resolve(__dirname, '../..');
/** Everything that the commands write. Git ignores it. */
export const LOCAL = path.join(ROOT, '.local');

/** Keeps the tools from calling their makers. */
const OFFLINE = {
  npm_config_offline: 'true',
  NO_UPDATE_NOTIFIER: '1',
  METADATA_SERVER_DETECTION: 'none',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
};

/** Something that the person can put right, said in one line. */
export class Obstacle extends Error {}

const cleanUps: (() => unknown)[] = [];

export function onStop(cleanUp: () => unknown): void {
  cleanUps.unshift(cleanUp);
}

const isRunning = (child: ChildProcess) => child.exitCode === null && child.signalCode === null;

/** Starts a program that is stopped, and waited for, when the command ends. */
export function start(program: string, args: string[], options: SpawnOptions = {}): ChildProcess {
  const env = { ...process.env, ...OFFLINE, ...options.env };
  const child = spawn(program, args, { cwd: ROOT, stdio: 'inherit', ...options, env });
  onStop(async () => {
    if (isRunning(child) && child.kill('SIGINT')) await once(child, 'exit');
  });
  return child;
}

export async function run(program: string, args: string[], options?: SpawnOptions): Promise<void> {
  const [code] = await once(start(program, args, options), 'exit');
  if (code !== 0) throw new Obstacle(`${[program, ...args].join(' ')} failed.`);
}

/** Runs a command's body, and stops all that it started when it ends, fails or is interrupted. */
export function command(main: () => Promise<unknown>): void {
  let isStopping = false;
  const stop = async (exitCode: number, error?: unknown) => {
    if (isStopping) return;
    isStopping = true;
    if (error) console.error(error instanceof Obstacle ? error.message : error);
    while (cleanUps.length > 0) await cleanUps.shift()?.();
    process.exit(exitCode);
  };
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => void stop(130));
  main().then(
    () => stop(0),
    (error: unknown) => stop(1, error),
  );
}
