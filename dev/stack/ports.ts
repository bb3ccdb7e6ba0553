import { once } from 'node:events';
import { createServer } from 'node:net';

import { LOOPBACK, portsAt, type Ports } from '../addresses';

/** `PLUGTURN_PORT_OFFSET` moves every port, which lets stacks run side by side. */
export const currentPorts = (): Ports => portsAt(Number(process.env.PLUGTURN_PORT_OFFSET ?? 0));

async function isFree(port: number): Promise<boolean> {
  const server = createServer().listen(port, LOOPBACK);
  try {
    await once(server, 'listening');
    await once(server.close(), 'close');
    return true;
  } catch {
    return false;
  }
}

export async function findTakenPort(ports: Partial<Ports>) {
  for (const [name, port] of Object.entries(ports))
    if (!(await isFree(port))) return { name, port };
  return null;
}

/** Moves this process, and those that it starts, to ports that nothing else is using. */
export async function moveToFreePorts(): Promise<void> {
  if (process.env.PLUGTURN_PORT_OFFSET) return;
  let offset = 10_000;
  while (await findTakenPort(portsAt(offset))) offset += 10;
  process.env.PLUGTURN_PORT_OFFSET = String(offset);
}
