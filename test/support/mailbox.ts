import { LOOPBACK } from '../../dev/addresses';
import type { CaughtMail } from '../../dev/protocol';
import { currentPorts } from '../../dev/stack/ports';

/** What the mail catcher holds for that address, latest first. */
export async function mailTo(address: string) {
  const response = await fetch(`http://${LOOPBACK}:${currentPorts().mailbox}`);
  return ((await response.json()) as CaughtMail[]).filter(({ to }) => to === address);
}
