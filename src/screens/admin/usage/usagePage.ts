import escapeHtml from 'escape-html';
import type { TFunction } from 'i18next';

import type { Condominium } from '@domain/model/building';
import type { Language } from '@domain/model/people';
import type { Usage, UsageReport } from '@domain/reports/usage';

import { LOCALE_TAGS } from '@/i18n/formats';
import { printedPage } from '@/screens/admin/printedPage';
import { palettes } from '@/theme/tokens';

import { priceOf } from './price';
import { GROUPINGS, measures, namedRows, type Grouping } from './usageTable';

const { ink, quiet, line, brand } = palettes.light;

// Rules and type only: printers leave backgrounds out.
const STYLE = `
  @page { margin: 16mm 14mm; }
  body { margin: 0; color: ${ink}; font: 9.5pt/1.4 system-ui, sans-serif; }
  header { padding-bottom: 10pt; border-bottom: 2pt solid ${brand}; }
  header p { margin: 0; color: ${quiet}; font-size: 11pt; }
  header b { color: ${brand}; font-size: 8pt; letter-spacing: 0.1em; text-transform: uppercase; }
  h1 { margin: 2pt 0 0; font-size: 22pt; line-height: 1.2; }
  h2 { margin: 20pt 0 2pt; font-size: 13pt; break-after: avoid; }
  table { width: 100%; border-collapse: collapse; font-variant-numeric: tabular-nums; }
  tr { break-inside: avoid; }
  th, td { padding: 3.5pt 0 3.5pt 8pt; border-bottom: 0.5pt solid ${line}; text-align: right; }
  th { width: 10%; color: ${quiet}; font-size: 7.5pt; vertical-align: bottom; }
  .name { width: auto; min-width: 42pt; padding-left: 0; text-align: left; overflow-wrap: anywhere; }
  .total td { border-top: 1pt solid ${ink}; border-bottom: 0; font-weight: 700; }
  footer { margin-top: 16pt; color: ${quiet}; font-size: 8.5pt; break-inside: avoid; }
  footer p { margin: 0 0 3pt; }`;

/** Every text on the page passes through here. */
const each = (tag: string, texts: string[], attributes = '') =>
  texts.map((text) => `<${tag}${attributes}>${escapeHtml(text)}</${tag}>`).join('');

const cells = (tag: 'th' | 'td', names: string[], figures: string[]) =>
  each(tag, names, ' class="name"') + each(tag, figures);

interface UsagePage {
  report: UsageReport;
  condo: Condominium;
  monthName: string;
  /** When it was printed, in words. */
  printedAt: string;
  language: Language;
  t: TFunction;
}

/** The month's report as a page to print. */
export function usagePage({ report, condo, monthName, printedAt, language, t }: UsagePage): string {
  const locale = LOCALE_TAGS[language];
  const price = priceOf(condo, language);
  const columns = measures(t, price).map(({ digits, ...column }) => ({
    ...column,
    number: new Intl.NumberFormat(locale, {
      minimumFractionDigits: digits,
      maximumFractionDigits: digits,
    }),
  }));
  const figureHeadings = columns.map(({ heading }) => heading);
  const figuresOf = (usage: Usage) => columns.map(({ number, of }) => number.format(of(usage)));

  function table(grouping: Grouping): string {
    const { headings, rows } = namedRows(report, grouping, t);
    const total = headings.map((_, index) => (index === 0 ? t('reports.total') : ''));
    return `${each('h2', [t(`reports.by.${grouping}`)])}
      <table>
        <thead><tr>${cells('th', headings, figureHeadings)}</tr></thead>
        <tbody>
          ${rows.map(({ names, usage }) => `<tr>${cells('td', names, figuresOf(usage))}</tr>`).join('')}
          <tr class="total">${cells('td', total, figuresOf(report.total))}</tr>
        </tbody>
      </table>`;
  }

  const notes = [
    t('reports.aboutEstimates'),
    t('reports.aboutMonth'),
    ...(price ? [t('reports.aboutPrice', { rate: price.rate })] : []),
    t('reports.printedAt', { moment: printedAt }),
  ];
  const body = `<header>
      ${each('b', [`${t('common.appName')} · ${t('reports.title')}`])}
      ${each('h1', [monthName])}
      ${each('p', [`${condo.name} · ${condo.city}`])}
    </header>
    ${GROUPINGS.map(table).join('')}
    <footer>${each('p', notes)}</footer>`;
  const title = `${t('reports.title')} · ${condo.name} · ${monthName}`;
  return printedPage({ language, title, style: STYLE, body });
}
