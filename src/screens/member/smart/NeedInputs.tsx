import { View } from 'react-native';

import { connectorChoices, type Need } from '@domain/booking/wishes';

import { Labelled } from '@/components/Labelled';
import { Row } from '@/components/Layout';
import { Switcher } from '@/components/Switcher';
import { useBuilding } from '@/hooks/useBuilding';
import { useWords } from '@/i18n/Words';
import { DurationInput } from '@/screens/common/SlotInputs';
import { corner, space, themed } from '@/theme';

interface NeedInputsProps {
  need: Need;
  onChange(changes: Partial<Need>): void;
}

/** The duration, and the connector where the building has more than one kind. */
export function NeedInputs({ need, onChange }: NeedInputsProps) {
  const { t } = useWords();
  const styles = useStyles();
  const connectors = connectorChoices(useBuilding().chargers);
  return (
    <Row gap={3} wrap style={styles.line}>
      <DurationInput
        label={t('reserve.duration')}
        value={need.durationMin}
        onChange={(durationMin) => onChange({ durationMin })}
      />
      {connectors.length > 0 && (
        <Labelled label={t('availability.connector')} half>
          <View style={styles.track}>
            <Switcher
              label={t('availability.connector')}
              options={[
                { value: null, label: t('smart.anyConnector') },
                ...connectors.map((value) => ({ value, label: t(`common.connector.${value}`) })),
              ]}
              value={need.connector}
              onChange={(connector) => onChange({ connector })}
            />
          </View>
        </Labelled>
      )}
    </Row>
  );
}

const useStyles = themed((palette) => ({
  line: { alignItems: 'flex-start' },
  // As tall as the stepper beside it.
  track: {
    paddingVertical: space[1],
    borderRadius: corner.control,
    backgroundColor: palette.inset,
  },
}));
