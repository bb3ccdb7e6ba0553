import { LOOPBACK } from '../addresses';
import { startBackend } from '../stack/backend';
import { command } from '../stack/command';
import { currentPorts } from '../stack/ports';

command(async () => {
  const { stopped } = await startBackend({ functions: 'concurrent' });
  const { auth, firestore, functions, mailbox } = currentPorts();
  console.log(
    `All emulators ready on ${LOOPBACK}: Auth ${auth}, Firestore ${firestore}, Functions ${functions}, caught mail ${mailbox}.`,
  );
  await stopped;
});
