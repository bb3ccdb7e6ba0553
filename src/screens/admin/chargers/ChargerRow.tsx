import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { ChargerNow } from '@domain/booking/grid';
import type { SitedCharger } from '@domain/model/building';

import { Row } from '@/components/Layout';
import { Meter } from '@/components/Meter';
import { RoundButton } from '@/components/RoundButton';
import { Sheet } from '@/components/Sheet';
import { Tag } from '@/components/Tag';
import { Touchable } from '@/components/Touchable';
import { Txt } from '@/components/Txt';
import { useWords } from '@/i18n/Words';
import { CHARGER_TONES } from '@/screens/common/statusTones';
import { space } from '@/theme';

import { ChargerCode } from './ChargerCode';
import { PosterButton } from './PosterButton';

interface ChargerRowProps {
  charger: SitedCharger;
  state: ChargerNow;
  /** How much of today's open time is booked. */
  share: number;
}

export const ChargerRow = memo(function ChargerRow({ charger, state, share }: ChargerRowProps) {
  const { id: chargerId, label } = charger;
  const navigation = useNavigation();
  const { t, format } = useWords();
  const [showsCode, setShowsCode] = useState(false);
  const status = t(`common.chargerNow.${state}`);
  const usage = t('chargers.bookedToday', { percent: format.percent(share) });
  return (
    <Row gap={3}>
      <Touchable
        label={[label, format.plug(charger), status, usage].join(', ')}
        onPress={() => navigation.navigate('Charger', { chargerId })}
        style={styles.row}
      >
        <Row gap={1} wrap>
          <Txt kind="strong" style={styles.lead}>
            {label}
          </Txt>
          <Tag label={status} tone={CHARGER_TONES[state]} />
        </Row>
        <Meter share={share} />
        <Row gap={1} wrap>
          <Txt kind="small" style={styles.lead}>
            {format.plug(charger)}
          </Txt>
          <Txt kind="small">{usage}</Txt>
        </Row>
      </Touchable>
      <RoundButton
        icon="qr-code-outline"
        label={t('charger.qrOf', { label })}
        onPress={() => setShowsCode(true)}
      />
      {showsCode && (
        <Sheet
          title={label}
          footer={<PosterButton chargerId={chargerId} />}
          onClose={() => setShowsCode(false)}
        >
          <ChargerCode charger={charger} />
        </Sheet>
      )}
    </Row>
  );
});

const styles = StyleSheet.create({
  row: { flex: 1, minWidth: 0, gap: 6, paddingVertical: space[3] },
  lead: { flexGrow: 1, flexShrink: 1 },
});
