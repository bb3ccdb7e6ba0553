import type { Condominium } from '@domain/model/building';
import type { Language } from '@domain/model/people';

import { LOCALE_TAGS } from '@/i18n/formats';

export interface Price {
  currency: string;
  /** The price of one kWh in words, with every digit of the tariff. */
  rate: string;
  /** What that much energy costs, to the cent. */
  amountFor(kWh: number): number;
  /** The same in words. */
  costOf(kWh: number): string;
}

export function priceOf({ pricePerKwh, currency }: Condominium, language: Language): Price | null {
  if (pricePerKwh === null || currency === null) return null;
  const money = (maximumFractionDigits: number) =>
    new Intl.NumberFormat(LOCALE_TAGS[language], {
      style: 'currency',
      currency,
      minimumFractionDigits: 2,
      maximumFractionDigits,
    });
  const toTheCent = money(2);
  const amountFor = (kWh: number) => Math.round(kWh * pricePerKwh * 100) / 100;
  return {
    currency,
    rate: money(5).format(pricePerKwh),
    amountFor,
    costOf: (kWh) => toTheCent.format(amountFor(kWh)),
  };
}
