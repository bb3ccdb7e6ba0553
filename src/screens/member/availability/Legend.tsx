import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { Txt } from '@/components/Txt';
import { useWords } from '@/i18n/Words';
import { themed } from '@/theme';

const STATES = ['free', 'booked', 'mine', 'blocked'] as const;

export function Legend() {
  const { t } = useWords();
  const styles = useStyles();
  return (
    <Row gap={0} wrap fill aria-hidden style={styles.legend}>
      {STATES.map((state) => (
        <Row key={state} gap={1}>
          {state === 'blocked' ? (
            <Icon name="reorder-four" size={14} colour="stripBooked" />
          ) : (
            <View style={[styles.swatch, styles[state]]} />
          )}
          <Txt kind="caption">{t(`common.cell.${state}`)}</Txt>
        </Row>
      ))}
    </Row>
  );
}

const useStyles = themed((palette) => ({
  legend: { columnGap: 10 },
  swatch: { width: 10, height: 10, borderRadius: 3 },
  free: { backgroundColor: palette.stripFree },
  booked: { backgroundColor: palette.stripBooked },
  mine: { backgroundColor: palette.blue },
}));
