import { StyleSheet, View } from 'react-native';

import type { MemberUsage, UnitUsage } from '@domain/reports/usage';
import { listed } from '@domain/text/labels';

import { Row } from '@/components/Layout';
import { Meter } from '@/components/Meter';
import { Txt } from '@/components/Txt';
import { useWords } from '@/i18n/Words';
import { space } from '@/theme';

import type { Price } from './price';
import { useEstimateNote } from './useEstimateNote';

interface UsageRowProps {
  usage: UnitUsage | MemberUsage;
  price: Price | null;
  /** The most that any row entered, which fills the bar. */
  mostKwh: number;
}

export function UsageRow({ usage, price, mostKwh }: UsageRowProps) {
  const { charges, minutes, noShows, enteredKwh, estimatedKwh } = usage;
  const { t, format } = useWords();
  const unit = usage.unit && t('members.unit', { unit: usage.unit });
  const title =
    'name' in usage
      ? listed(usage.name ?? t('common.deletedAccount'), usage.unit)
      : (unit ?? t('reports.noUnit'));
  const counts = listed(
    charges > 0 && t('reports.chargeCount', { count: charges }),
    charges > 0 && `${format.number(minutes / 60)} h`,
    noShows > 0 && t('reports.noShowCount', { count: noShows }),
  );
  const estimate = useEstimateNote(estimatedKwh, price);
  return (
    <View accessible style={styles.row}>
      <Row>
        <Txt kind="strong" style={styles.lead}>
          {title}
        </Txt>
        <Txt kind="strong" tabular>
          {price ? price.costOf(enteredKwh) : format.kWh(enteredKwh)}
        </Txt>
      </Row>
      <Row>
        <Txt kind="small" style={styles.lead}>
          {counts}
        </Txt>
        {price && (
          <Txt kind="small" tabular>
            {format.kWh(enteredKwh)}
          </Txt>
        )}
      </Row>
      <View style={styles.meter}>
        <Meter share={enteredKwh && enteredKwh / mostKwh} />
      </View>
      {estimate !== null && <Txt kind="small">{estimate}</Txt>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space[3] },
  lead: { flex: 1 },
  meter: { marginTop: space[2], marginBottom: space[1] },
});
