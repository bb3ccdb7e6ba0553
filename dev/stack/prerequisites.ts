import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

import type { Ports } from '../addresses';
import { Obstacle } from './command';
import { findTakenPort } from './ports';

function findOnPath(...programs: string[]): string | undefined {
  const folders: string[] = (process.env.PATH ?? '').split(path.delimiter);
  return programs
    .flatMap((program) => folders.map((folder) => path.join(folder, program)))
    .find((file) => existsSync(file));
}

export function requireEmulatorTools(): void {
  if (!findOnPath('firebase')) {
    throw new Obstacle('The Firebase CLI is missing. Get it with: npm install -g firebase-tools');
  }
  // macOS has a `java` on the PATH even when no Java is installed.
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new Obstacle('Java is missing. The Firestore emulator needs it on the PATH.');
  }
}

export function findChromium(): string {
  const found =
    process.env.CHROMIUM_PATH ?? findOnPath('chromium', 'chromium-browser', 'google-chrome');
  if (!found) throw new Obstacle('Chromium is missing. Put it on the PATH, or set CHROMIUM_PATH.');
  return found;
}

export async function requireFreePorts(ports: Partial<Ports>): Promise<void> {
  const taken = await findTakenPort(ports);
  if (!taken) return;
  throw new Obstacle(
    `Port ${taken.port} (${taken.name}) is taken. Free it, or set PLUGTURN_PORT_OFFSET to move every port.`,
  );
}
