import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import type { MemberUsage, UnitUsage } from '@domain/reports/usage';
import { monthInterval, shiftMonth } from '@domain/time/zone';

import { Button } from '@/components/Button';
import { Emblem } from '@/components/Emblem';
import { EmptyView } from '@/components/EmptyView';
import { Item } from '@/components/Item';
import { Column } from '@/components/Layout';
import { NotLoaded } from '@/components/Loaded';
import { ItemPanel, PanelSlice } from '@/components/Panel';
import { Switcher } from '@/components/Switcher';
import { Txt } from '@/components/Txt';
import { useAnswer } from '@/hooks/useAnswer';
import { useBuilding } from '@/hooks/useBuilding';
import { useWords } from '@/i18n/Words';
import { LIST_PADDING, Screen } from '@/screens/common/Screen';
import { space } from '@/theme';

import { MonthStepper } from './MonthStepper';
import { priceOf } from './price';
import { PriceSheet } from './PriceSheet';
import { ReportExports } from './ReportExports';
import { UsageRow } from './UsageRow';
import { GROUPINGS, type Grouping } from './usageTable';
import { UsageTotals } from './UsageTotals';

export function UsageReportScreen() {
  const { t, today, language } = useWords();
  const { condo } = useBuilding();
  const thisMonth = today.slice(0, 7);
  const [month, setMonth] = useState(thisMonth);
  const [grouping, setGrouping] = useState<Grouping>('units');
  const [isPricing, setPricing] = useState(false);
  const answer = useAnswer('usageReport', { condoId: condo.id, month });
  const rows: (UnitUsage | MemberUsage)[] = answer.data?.[grouping] ?? [];
  const report = rows.length > 0 ? answer.data : undefined;
  const mostKwh = Math.max(...rows.map(({ enteredKwh }) => enteredKwh));
  const price = priceOf(condo, language);

  const header = (
    <Column style={styles.header}>
      <MonthStepper month={month} onChange={setMonth} />
      {report && <UsageTotals total={report.total} price={price} />}
      {answer.data && (
        <ItemPanel>
          <Item
            lead={<Emblem icon="pricetag" tone={price ? 'green' : 'neutral'} />}
            title={t('reports.price')}
            detail={price?.rate ?? t('reports.noPrice')}
            onPress={() => setPricing(true)}
          />
        </ItemPanel>
      )}
      {report && (
        <Switcher
          label={t('reports.grouping')}
          options={GROUPINGS.map((value) => ({ value, label: t(`reports.by.${value}`) }))}
          value={grouping}
          onChange={setGrouping}
        />
      )}
    </Column>
  );
  const unused = (
    <EmptyView drawing="chart" title={t('reports.none')} text={t('reports.noneHint')}>
      {month === thisMonth && condo.createdAt < monthInterval(month, condo.timeZone).start && (
        <Button label={t('reports.lastMonth')} onPress={() => setMonth(shiftMonth(month, -1))} />
      )}
    </EmptyView>
  );

  return (
    <Screen
      title={t('reports.title')}
      holdsList
      footer={report && <ReportExports report={report} month={month} grouping={grouping} />}
    >
      <FlatList
        data={rows}
        renderItem={({ item, index }) => (
          <PanelSlice isFirst={index === 0} isLast={index === rows.length - 1}>
            <UsageRow usage={item} price={price} mostKwh={mostKwh} />
          </PanelSlice>
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={answer.data ? unused : <NotLoaded resource={answer} />}
        ListFooterComponent={report && <Txt kind="small">{t('reports.aboutMonth')}</Txt>}
        ListFooterComponentStyle={styles.footer}
        contentContainerStyle={LIST_PADDING}
      />
      {isPricing && <PriceSheet onClose={() => setPricing(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: space[3] },
  footer: { marginTop: space[3] },
});
