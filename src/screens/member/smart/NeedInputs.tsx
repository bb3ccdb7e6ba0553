import { connectorChoices, type Need } from '@domain/booking/wishes';

import { Labelled } from '@/components/Labelled';
import { Row } from '@/components/Layout';
import { Switcher } from '@/components/Switcher';
import { useBuilding } from '@/hooks/useBuilding';
import { useWords } from '@/i18n/Words';
import { DurationInput } from '@/screens/shared/SlotInputs';

interface NeedInputsProps {
  need: Need;
  onChange(changes: Partial<Need>): void;
}

/** The duration, and the connector where the building has more than one kind. */
export function NeedInputs({ need, onChange }: NeedInputsProps) {
  const { t } = useWords();
  const connectors = connectorChoices(useBuilding().chargers);
  return (
    <Row gap={3} wrap>
      <DurationInput
        label={t('reserve.duration')}
        value={need.durationMin}
        onChange={(durationMin) => onChange({ durationMin })}
      />
      {connectors.length > 0 && (
        <Labelled label={t('availability.connector')} half>
          <Switcher
            label={t('availability.connector')}
            options={[
              { value: null, label: t('smart.anyConnector') },
              ...connectors.map((value) => ({ value, label: t(`common.connector.${value}`) })),
            ]}
            value={need.connector}
            onChange={(connector) => onChange({ connector })}
          />
        </Labelled>
      )}
    </Row>
  );
}
