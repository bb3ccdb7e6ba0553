import { memo } from 'react';

import type { Activity, AdminAction } from '@domain/model/building';
import { DELETED_USER } from '@domain/model/people';

import { Emblem } from '@/components/Emblem';
import type { IconName } from '@/components/Icon';
import { Item } from '@/components/Item';
import { usePerson } from '@/hooks/usePerson';
import { useWords } from '@/i18n/Words';
import type { Tone } from '@/theme';

const LOOKS: Record<AdminAction, [IconName, Tone]> = {
  member_approved: ['person-add', 'green'],
  member_rejected: ['person-remove', 'danger'],
  member_removed: ['person-remove', 'danger'],
  admin_appointed: ['shield-checkmark', 'green'],
  unit_changed: ['home', 'neutral'],
  admin_stepped_down: ['shield-outline', 'neutral'],
  invite_code_replaced: ['key', 'neutral'],
  details_changed: ['business', 'neutral'],
  price_changed: ['pricetag', 'neutral'],
  rules_changed: ['options', 'neutral'],
  station_added: ['location', 'green'],
  station_changed: ['location', 'neutral'],
  station_deactivated: ['location', 'danger'],
  station_reactivated: ['location', 'green'],
  charger_added: ['flash', 'green'],
  charger_changed: ['flash', 'neutral'],
  charger_deactivated: ['flash-off', 'danger'],
  charger_reactivated: ['flash', 'green'],
  charger_code_replaced: ['qr-code', 'neutral'],
  charger_closed: ['construct', 'warning'],
  charger_reopened: ['construct', 'green'],
  reservation_cancelled: ['close', 'danger'],
  reservation_ended: ['exit-outline', 'warning'],
  no_show_excused: ['checkmark-done', 'green'],
  block_lifted: ['lock-open', 'green'],
  problem_resolved: ['checkmark', 'green'],
};

export const ActivityItem = memo(function ActivityItem({ entry }: { entry: Activity }) {
  const { action, actorId, aboutUserId, label, reason } = entry;
  const { t, format } = useWords();
  const actor = usePerson(actorId).name;
  const member = usePerson(aboutUserId).name;
  const [icon, tone] = LOOKS[action];
  const isOwnRole = actorId === aboutUserId && actorId !== DELETED_USER;
  const deed = action === 'admin_stepped_down' && !isOwnRole ? 'admin_dismissed' : action;
  const time = format.time(entry.createdAt);
  return (
    <Item
      lead={<Emblem icon={icon} tone={tone} />}
      title={t(`activity.did.${deed}`, { actor, member, label })}
      detail={reason ? `${time} · “${reason}”` : time}
    />
  );
});
