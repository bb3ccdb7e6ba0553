import { StyleSheet } from 'react-native';

import type { UsageReport } from '@domain/reports/usage';

import { Button } from '@/components/Button';
import { Row } from '@/components/Layout';
import { useAnnounce } from '@/hooks/useAction';
import { useBuilding } from '@/hooks/useBuilding';
import { useCsvExport, usePrint } from '@/hooks/usePaperwork';
import { useWords } from '@/i18n/Words';
import { serverNow } from '@/stores/clock';

import { priceOf } from './price';
import { usagePage } from './usagePage';
import { usageTable, type Grouping } from './usageTable';

interface ReportExportsProps {
  report: UsageReport;
  month: string;
  /** The page holds both tables. A CSV file holds one, so it takes the one on screen. */
  grouping: Grouping;
}

export function ReportExports({ report, month, grouping }: ReportExportsProps) {
  const { t, format, language } = useWords();
  const { condo } = useBuilding();
  const announce = useAnnounce();
  const printing = usePrint();
  const exporting = useCsvExport();

  async function print(): Promise<void> {
    const monthName = format.day(`${month}-01`, 'month');
    const printedAt = format.moment(serverNow());
    announce(await printing.run(usagePage({ report, condo, monthName, printedAt, language, t })));
  }

  async function exportCsv(): Promise<void> {
    const table = usageTable(report, grouping, t, priceOf(condo, language));
    announce(await exporting.run(t(`reports.fileName.${grouping}`, { month }), table));
  }

  return (
    <Row wrap>
      <Button
        look="secondary"
        icon="print-outline"
        label={t('reports.print')}
        pending={printing.pending}
        onPress={print}
        style={styles.button}
      />
      <Button
        icon="share-outline"
        label={t('reports.exportCsv')}
        pending={exporting.pending}
        onPress={exportCsv}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
