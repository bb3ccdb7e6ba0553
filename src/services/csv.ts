// The browser build brings its own Buffer, which Hermes lacks.
import { stringify } from 'csv-stringify/browser/esm/sync';

import type { Language } from '@domain/model/people';

export type Table = (string | number)[][];

/** What spreadsheets set to each language expect. */
const DIALECTS: Record<Language, { delimiter: string; decimalMark: string }> = {
  en: { delimiter: ',', decimalMark: '.' },
  pt: { delimiter: ';', decimalMark: ',' },
};

/** Text such as `007`, `1-12` or `2E3`, which a spreadsheet rewrites even inside quotes. */
const LOOKS_NUMERIC = /^\d[\d .,:/-]*(e\d+|[ap])?$/i;
const SURVIVES_AS_IT_IS = /^[1-9]\d{0,9}[ap]?$/i;

/** `="007"` opens as the text 007. It holds no character that could end the string. */
const asText = (text: string) =>
  LOOKS_NUMERIC.test(text) && !SURVIVES_AS_IT_IS.test(text)
    ? { value: `="${text}"`, escape_formulas: false }
    : text;

export function toCsv(table: Table, language: Language): string {
  const { delimiter, decimalMark } = DIALECTS[language];
  return stringify(table, {
    bom: true,
    delimiter,
    record_delimiter: 'windows',
    quoted_string: true,
    escape_formulas: true,
    cast: {
      string: asText,
      number: (value) => String(Math.round(value * 100) / 100).replace('.', decimalMark),
    },
  });
}
