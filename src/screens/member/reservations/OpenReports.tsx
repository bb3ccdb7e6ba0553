import { canMove } from '@domain/booking/turn';
import { listed } from '@domain/text/labels';

import { Callout } from '@/components/Callout';
import { useBuilding } from '@/hooks/useBuilding';
import { useOpenReports } from '@/hooks/useTurn';
import { useWords } from '@/i18n/Words';
import { useNow } from '@/stores/clock';

import type { DetailProps } from './placed';

export function OpenReports({ reservation, onOpen }: DetailProps) {
  const { t, format } = useWords();
  const { chargerById } = useBuilding();
  const isMovable = canMove(reservation, useNow());
  const move = { label: t('trouble.move'), needsConnection: true, onPress: () => onOpen('move') };
  return useOpenReports(reservation).map(({ id, kind, chargerId, createdAt }) => (
    <Callout
      key={id}
      tone="blue"
      icon="flag"
      title={t(kind === 'dispute' ? 'trouble.disputeOpen' : 'trouble.open')}
      text={
        kind === 'dispute'
          ? t('trouble.disputeOpenHint')
          : listed(
              chargerById.get(chargerId)?.label,
              t(`trouble.kinds.${kind}`),
              format.when(createdAt),
            )
      }
      action={isMovable && chargerId === reservation.chargerId ? move : undefined}
    />
  ));
}
