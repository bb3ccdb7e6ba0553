import { useWords } from '@/i18n/Words';

import type { Price } from './price';

/** As in `Plus up to 7.4 kWh (R$5.92), estimated`, or null when every kWh was entered. */
export function useEstimateNote(estimatedKwh: number, price: Price | null): string | null {
  const { t, format } = useWords();
  if (estimatedKwh === 0) return null;
  const energy = format.kWh(estimatedKwh);
  const estimate = price ? `${energy} (${price.costOf(estimatedKwh)})` : energy;
  return t('reports.plusEstimate', { estimate });
}
