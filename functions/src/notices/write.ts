import type { Condominium } from '@domain/model/building';
import { noticeText } from '@domain/notices/text';
import { TOPICS, type NoticeContent, type SlotParams } from '@domain/notices/topics';
import { DAY } from '@domain/time/units';

import type { Ledger } from '../reservations/ledger';
import type { Attempt } from '../store/attempt';
import { digest } from '../store/ids';
import { admins } from '../store/queries';

const NOTICE_LIFETIME = 90 * DAY;

type Announcement = NoticeContent & {
  refId?: string;
  aboutUserId?: string;
  /** Tells apart causes that would read the same, such as two approvals of one person. */
  occasion?: number | string;
};
export type Draft = Announcement & { userId: string };

export const noticeId = (condoId: string, draft: Draft): string =>
  digest(condoId, draft.userId, draft.topic, draft.refId, draft.occasion ?? draft.params);

/** Writes a notice in the transaction that causes it. It is delivered after the commit. */
export function notify(attempt: Attempt, condo: Condominium, draft: Draft): void {
  const { refId = null, aboutUserId = null, occasion: _, ...content } = draft;
  const place = { condoName: condo.name, timeZone: condo.timeZone };
  attempt.put('notifications', {
    ...content,
    ...place,
    ...noticeText(content, place, 'en'),
    id: noticeId(condo.id, draft),
    condoId: condo.id,
    kind: TOPICS[content.topic].kind,
    refId,
    aboutUserId,
    readAt: null,
    createdAt: attempt.now,
    expiresAt: attempt.now + NOTICE_LIFETIME,
  });
}

export const slotOf = ({ charger, placement }: Ledger): SlotParams => ({
  charger: charger.label,
  start: placement.start,
  end: placement.end,
});

export function notifyDriver(
  { attempt, condo, placement, membership }: Ledger,
  content: NoticeContent,
) {
  if (membership)
    notify(attempt, condo, { ...content, userId: placement.userId, refId: placement.id });
}

export async function notifyAdmins(attempt: Attempt, condo: Condominium, what: Announcement) {
  for (const { userId } of await attempt.watchAll(admins(condo.id))) {
    if (userId !== what.aboutUserId) notify(attempt, condo, { ...what, userId });
  }
}
