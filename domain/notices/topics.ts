import type { ProblemKind } from '../model/building';
import type { NoticeToggles } from '../model/people';
import type { EndCause } from '../model/reservations';
import type { Interval } from '../time/intervals';
import type { Instant } from '../time/units';

type NoticeKind =
  | 'reminder'
  | 'checkin_open'
  | 'overstay'
  | 'queue_offer'
  | 'cancelled_by_admin'
  | 'opportunity'
  | 'membership';

export interface SlotParams extends Interval {
  charger: string;
}

/** What each topic's text mentions. */
export interface TopicParams {
  reminder: SlotParams;
  checkin_open: SlotParams & { until: Instant };
  ending_soon: SlotParams;
  overstay: SlotParams;
  nudge: SlotParams;
  still_occupied: SlotParams;
  closed_automatically: SlotParams;
  no_show: SlotParams & { count: number; limit: number };
  no_show_excused: SlotParams;
  cancelled: SlotParams & { cause: EndCause; reason: string | null };
  ended_by_admin: SlotParams;
  queue_offer: SlotParams & { until: Instant };
  opportunity: SlotParams;
  blocked: { until: Instant };
  block_lifted: object;
  join_request: { name: string; unit: string | null };
  approved: object;
  rejected: object;
  removed: object;
  made_admin: object;
  made_member: object;
  problem_reported: { charger: string; problem: ProblemKind };
  problem_resolved: { charger: string; problem: ProblemKind };
}
export type Topic = keyof TopicParams;

export interface Place {
  condoName: string;
  timeZone: string;
}

export type NoticeContent<T extends Topic = Topic> = {
  [K in T]: { topic: K; params: TopicParams[K] };
}[T];

export type Notice = NoticeContent &
  Place & {
    id: string;
    userId: string;
    condoId: string;
    kind: NoticeKind;
    /** In English. Readers get `topic` and `params` in their own language. */
    title: string;
    body: string;
    /** The id of the topic's subject. */
    refId: string | null;
    /** The other person that it names, so that it can go when their account does. */
    aboutUserId: string | null;
    readAt: Instant | null;
    createdAt: Instant;
    expiresAt: Instant;
  };

/** A notice on its way to a phone, in its reader's language. */
export type PushMessage = Pick<Notice, 'id' | 'topic' | 'condoId' | 'refId' | 'title' | 'body'>;

interface TopicTraits {
  kind: NoticeKind;
  /** What a tap opens. */
  subject: 'reservation' | 'queue' | 'charger' | 'condominium' | 'requests' | 'problem' | 'picker';
  toggle: Exclude<keyof NoticeToggles, 'email'>;
  byEmail?: true;
}

export const TOPICS: Record<Topic, TopicTraits> = {
  reminder: { kind: 'reminder', subject: 'reservation', toggle: 'reminders' },
  checkin_open: { kind: 'checkin_open', subject: 'reservation', toggle: 'reminders' },
  ending_soon: { kind: 'reminder', subject: 'reservation', toggle: 'reminders' },
  overstay: { kind: 'overstay', subject: 'reservation', toggle: 'reminders' },
  nudge: { kind: 'overstay', subject: 'reservation', toggle: 'reminders' },
  still_occupied: { kind: 'overstay', subject: 'reservation', toggle: 'reminders' },
  closed_automatically: { kind: 'overstay', subject: 'reservation', toggle: 'reminders' },
  no_show: { kind: 'membership', subject: 'reservation', toggle: 'building' },
  no_show_excused: { kind: 'membership', subject: 'reservation', toggle: 'building' },
  cancelled: {
    kind: 'cancelled_by_admin',
    subject: 'reservation',
    toggle: 'building',
    byEmail: true,
  },
  ended_by_admin: { kind: 'cancelled_by_admin', subject: 'reservation', toggle: 'building' },
  queue_offer: { kind: 'queue_offer', subject: 'queue', toggle: 'queue', byEmail: true },
  opportunity: { kind: 'opportunity', subject: 'charger', toggle: 'opportunities' },
  blocked: { kind: 'membership', subject: 'condominium', toggle: 'building' },
  block_lifted: { kind: 'membership', subject: 'condominium', toggle: 'building' },
  join_request: { kind: 'membership', subject: 'requests', toggle: 'building' },
  approved: { kind: 'membership', subject: 'condominium', toggle: 'building', byEmail: true },
  rejected: { kind: 'membership', subject: 'picker', toggle: 'building', byEmail: true },
  removed: { kind: 'membership', subject: 'picker', toggle: 'building', byEmail: true },
  made_admin: { kind: 'membership', subject: 'condominium', toggle: 'building' },
  made_member: { kind: 'membership', subject: 'condominium', toggle: 'building' },
  problem_reported: { kind: 'membership', subject: 'problem', toggle: 'building' },
  problem_resolved: { kind: 'membership', subject: 'reservation', toggle: 'building' },
};
