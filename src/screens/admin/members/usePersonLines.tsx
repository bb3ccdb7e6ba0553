import type { Membership } from '@domain/model/people';
import { listed } from '@domain/text/labels';

import { Emblem } from '@/components/Emblem';
import { useWords } from '@/i18n/Words';
import { useClock } from '@/stores/clock';

/** How a row introduces a person: their unit, then a request's age or a member's plate. */
export function usePersonLines(person: Membership) {
  const { name, unit, emailConfirmed } = person;
  const { t, format } = useWords();
  const ageOrPlate = useClock((now) =>
    person.status === 'pending' ? format.ago(person.requestedAt, now) : person.plate,
  );
  const facts = listed(unit && t('members.unit', { unit }), ageOrPlate);
  return {
    lead: <Emblem initialsOf={name} tone={emailConfirmed ? 'green' : 'warning'} />,
    title: name,
    detail: [facts, !emailConfirmed && t('members.unconfirmed')].filter(Boolean).join('\n'),
  };
}
