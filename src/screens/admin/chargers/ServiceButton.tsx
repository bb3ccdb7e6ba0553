import { useState } from 'react';

import type { RequestOf } from '@domain/contract/requests';
import type { Station } from '@domain/model/building';

import { Button } from '@/components/Button';
import { useBuilding } from '@/hooks/useBuilding';
import { useAtStake } from '@/hooks/useGarage';
import { useWords } from '@/i18n/Words';
import { ConfirmCall } from '@/screens/common/ConfirmCall';

const CALLABLES = { charger: 'saveCharger', station: 'saveStation' } as const;

interface ServiceButtonProps {
  kind: keyof typeof CALLABLES;
  name: string;
  /** The request that would save it as it is. */
  request: RequestOf<'saveCharger' | 'saveStation'>;
  chargerIds: readonly string[];
  onDone?: () => void;
}

function Question(props: ServiceButtonProps & { onClose(): void }) {
  const { kind, name, request, chargerIds, ...handlers } = props;
  const { t } = useWords();
  const [active] = useState(!request.active);
  const atStake = useAtStake(chargerIds);
  const change = active ? 'reactivate' : 'deactivate';
  const cancels = atStake.data
    ? t('chargers.cancels', { count: atStake.data.length })
    : t('chargers.cancelsAny');
  return (
    <ConfirmCall
      {...handlers}
      callable={CALLABLES[kind]}
      request={{ ...request, active }}
      look={active ? 'primary' : 'danger'}
      isConfirmDisabled={!active && atStake.status === 'connecting'}
      title={t(`chargers.${change}.title`, { name })}
      consequence={t(`chargers.${change}.body`, { cancels })}
      confirmLabel={t(`chargers.${change}.confirm`)}
      success={t(`chargers.${change}.done`, { name })}
    />
  );
}

/** Takes a charger or a station out of service, or brings it back, after saying what follows. */
export function ServiceButton(props: ServiceButtonProps) {
  const { t } = useWords();
  const [isAsking, setAsking] = useState(false);
  const { active } = props.request;
  return (
    <>
      <Button
        look={active ? 'dangerLink' : 'secondary'}
        icon="power"
        label={t(`${props.kind}.${active ? 'deactivate' : 'reactivate'}`)}
        needsConnection
        onPress={() => setAsking(true)}
      />
      {isAsking && <Question {...props} onClose={() => setAsking(false)} />}
    </>
  );
}

export function StationServiceButton({
  station,
  onDone,
}: {
  station: Station;
  onDone?: () => void;
}) {
  const { id: stationId, condoId, name, location, active } = station;
  const own = useBuilding().chargers.filter((charger) => charger.stationId === stationId);
  return (
    <ServiceButton
      kind="station"
      name={name}
      request={{ condoId, stationId, name, location, active }}
      chargerIds={own.map(({ id }) => id)}
      onDone={onDone}
    />
  );
}
