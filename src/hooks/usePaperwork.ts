import { useWords } from '@/i18n/Words';
import type { Table } from '@/services/csv';
import { print, shareFile } from '@/services/paperwork';

import { useAction } from './useAction';

export const usePrint = () => useAction(print, { worksOffline: true });

export function useCsvExport() {
  const { language } = useWords();
  return useAction(
    async (name: string, table: Table) => {
      const { toCsv } = await import('@/services/csv');
      await shareFile({
        name: `${name}.csv`,
        mimeType: 'text/csv',
        UTI: 'public.comma-separated-values-text',
        content: toCsv(table, language),
      });
    },
    { worksOffline: true },
  );
}
