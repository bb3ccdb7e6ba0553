import type { Topic } from '@domain/notices/topics';

import type { IconName } from '@/components/Icon';
import type { Tone } from '@/theme';

export const TOPIC_LOOKS: Record<Topic, { icon: IconName; tone: Tone }> = {
  reminder: { icon: 'alarm', tone: 'blue' },
  checkin_open: { icon: 'scan', tone: 'blue' },
  ending_soon: { icon: 'hourglass', tone: 'blue' },
  overstay: { icon: 'time', tone: 'warning' },
  nudge: { icon: 'hand-left', tone: 'warning' },
  still_occupied: { icon: 'car', tone: 'warning' },
  closed_automatically: { icon: 'timer', tone: 'neutral' },
  no_show: { icon: 'close', tone: 'danger' },
  no_show_excused: { icon: 'checkmark', tone: 'green' },
  cancelled: { icon: 'calendar-clear', tone: 'danger' },
  ended_by_admin: { icon: 'log-out', tone: 'neutral' },
  queue_offer: { icon: 'ticket', tone: 'green' },
  opportunity: { icon: 'flash', tone: 'green' },
  blocked: { icon: 'ban', tone: 'danger' },
  block_lifted: { icon: 'lock-open', tone: 'green' },
  join_request: { icon: 'person-add', tone: 'blue' },
  approved: { icon: 'business', tone: 'green' },
  rejected: { icon: 'business', tone: 'neutral' },
  removed: { icon: 'person-remove', tone: 'neutral' },
  made_admin: { icon: 'key', tone: 'green' },
  made_member: { icon: 'person', tone: 'neutral' },
  problem_reported: { icon: 'warning', tone: 'warning' },
  problem_resolved: { icon: 'checkmark-done', tone: 'green' },
};
