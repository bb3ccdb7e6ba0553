import type { Problem, ProblemKind } from '@domain/model/building';

import { Emblem } from '@/components/Emblem';
import type { IconName } from '@/components/Icon';
import { Item } from '@/components/Item';
import { useBuilding } from '@/hooks/useBuilding';
import { usePerson } from '@/hooks/usePerson';
import { useWords } from '@/i18n/Words';
import { useClock } from '@/stores/clock';

const ICONS: Record<ProblemKind, IconName> = {
  broken: 'warning',
  occupied: 'car',
  no_signal: 'cellular',
  dispute: 'hand-left',
};

/** What was reported, by whom and when. A resolved problem keeps its note here too. */
export function ProblemHeading({ problem, onPress }: { problem: Problem; onPress?: () => void }) {
  const { kind, note } = problem;
  const { t, format } = useWords();
  const charger = useBuilding().chargerById.get(problem.chargerId)?.label;
  const { name } = usePerson(problem.userId);
  const age = useClock((now) => format.ago(problem.createdAt, now));
  const isOpen = problem.status === 'open';
  return (
    <Item
      lead={<Emblem icon={ICONS[kind]} tone={isOpen ? 'warning' : 'neutral'} />}
      title={t(`problems.kind.${kind}`, { charger })}
      detail={`${name} · ${age}${note && !isOpen ? `\n“${note}”` : ''}`}
      onPress={onPress}
    />
  );
}
