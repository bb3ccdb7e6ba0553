import pMap from 'p-map';

import { isQuietHour } from '@domain/notices/opportunities';
import { noticeText } from '@domain/notices/text';
import { TOPICS, type Notice } from '@domain/notices/topics';

import { logFailure } from '../engine/failures';
import { noticeMail } from '../mail/messages';
import type { Server } from '../server';
import { having } from '../store/queries';

/** The sends of one notice, as its reader's toggles allow them. */
async function startSends({ store, mail, push }: Server, notice: Notice): Promise<Promise<void>[]> {
  const { id, topic, condoId, refId, userId } = notice;
  const { toggle, byEmail } = TOPICS[topic];
  const isHushed = topic === 'opportunity' && isQuietHour(notice.createdAt, notice.timeZone);
  if (isHushed || (!push && !byEmail)) return [];

  const [user] = await store.get(['users', userId]);
  if (!user?.toggles[toggle]) return [];
  const text = noticeText(notice, notice, user.language);
  const sends: Promise<void>[] = [];
  if (push) {
    const devices = await store.find(having('deviceTokens', 'userId', userId));
    const message = { id, topic, condoId, refId, ...text };
    sends.push(...devices.map((device) => push.send(device, message)));
  }
  if (byEmail && user.emailConfirmed && user.toggles.email) {
    sends.push(mail.send(noticeMail(user, notice.condoName, text)));
  }
  return sends;
}

/** Never fails: the notices are in the inbox, and what caused them has happened. */
export async function deliver(server: Server, notices: readonly Notice[]): Promise<void> {
  const deliverOne = async (notice: Notice) => {
    const report = (error: unknown) =>
      logFailure(server.log, 'delivery_failed', { noticeId: notice.id }, error);
    const sends = (await startSends(server, notice).catch(report)) ?? [];
    await Promise.all(sends.map((send) => send.catch(report)));
  };
  await pMap(notices, deliverOne, { concurrency: 16 });
}
