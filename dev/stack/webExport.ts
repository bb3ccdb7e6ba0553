import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';

import sirv from 'sirv';

import { LOOPBACK } from '../addresses';
import { ROOT, run } from './command';
import { currentPorts } from './ports';

const DEV_PROJECT = path.join(ROOT, 'dev');
export const WEB_EXPORT = path.join(DEV_PROJECT, 'dist');

/** The dev entry as a minified web build: what the browser tests and benchmarks open. */
export const exportWeb = (): Promise<void> =>
  run('expo', ['export', '--platform', 'web'], {
    cwd: DEV_PROJECT,
    stdio: ['ignore', 'ignore', 'inherit'],
  });

export async function serveWeb(): Promise<void> {
  const server = createServer(sirv(WEB_EXPORT, { dev: true, single: true, gzip: true }));
  await once(server.listen(currentPorts().app, LOOPBACK), 'listening');
}
