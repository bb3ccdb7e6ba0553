import type { TFunction } from 'i18next';

import type { MemberUsage, UnitUsage, Usage, UsageReport } from '@domain/reports/usage';

import type { Price } from './price';

export const GROUPINGS = ['units', 'members'] as const;
export type Grouping = (typeof GROUPINGS)[number];

interface Measure {
  heading: string;
  /** The decimals that the printed page shows. */
  digits: number;
  of(usage: Usage): number;
}

/** The columns of figures. What was entered and what was estimated are never added up. */
export function measures(t: TFunction, price: Price | null): Measure[] {
  const counts: Measure[] = [
    { heading: t('reports.charges'), digits: 0, of: ({ charges }) => charges },
    { heading: t('reports.hours'), digits: 1, of: ({ minutes }) => minutes / 60 },
    { heading: t('reports.noShows'), digits: 0, of: ({ noShows }) => noShows },
  ];
  const energy = (['enteredKwh', 'estimatedKwh'] as const).flatMap((kind): Measure[] => {
    const kWh = { heading: t(`reports.${kind}`), digits: 1, of: (usage: Usage) => usage[kind] };
    if (!price) return [kWh];
    const heading = t(`reports.costOf.${kind}`, { currency: price.currency });
    return [kWh, { heading, digits: 2, of: (usage) => price.amountFor(usage[kind]) }];
  });
  return [...counts, ...energy];
}

/** The columns that say whose each row is. */
export function namedRows(report: UsageReport, grouping: Grouping, t: TFunction) {
  const namesOf = (row: UnitUsage | MemberUsage) => [
    row.unit ?? t('reports.noUnit'),
    ...('name' in row ? [row.name ?? t('common.deletedAccount')] : []),
  ];
  return {
    headings: [t('field.unit'), ...(grouping === 'members' ? [t('field.name')] : [])],
    rows: report[grouping].map((usage) => ({ names: namesOf(usage), usage })),
  };
}

/** For a spreadsheet: a line of headings, then a line each. A total would be summed with them. */
export function usageTable(
  report: UsageReport,
  grouping: Grouping,
  t: TFunction,
  price: Price | null,
) {
  const columns = measures(t, price);
  const { headings, rows } = namedRows(report, grouping, t);
  return [
    [...headings, ...columns.map(({ heading }) => heading)],
    ...rows.map(({ names, usage }) => [...names, ...columns.map(({ of }) => of(usage))]),
  ];
}
