import type { SlotParams, Topic, TopicParams } from './topics';
import type { Instant } from '../time/units';

export interface NoticeText {
  title: string;
  body: string;
}

/** Names and times, already in the condominium's zone and the reader's language. */
interface Phrases {
  condo: string;
  time(instant: Instant): string;
  moment(instant: Instant): string;
  slot(params: SlotParams): string;
}

export type Wording = { [T in Topic]: (params: TopicParams[T], say: Phrases) => NoticeText };
