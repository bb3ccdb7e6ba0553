import escapeHtml from 'escape-html';

import type { Language } from '@domain/model/people';

import { LOCALE_TAGS } from '@/i18n/formats';

interface PrintedPage {
  language: Language;
  title: string;
  style: string;
  /** Markup, with every text in it escaped already. */
  body: string;
}

export const printedPage = ({ language, title, style, body }: PrintedPage): string =>
  `<!doctype html>
  <html lang="${LOCALE_TAGS[language]}">
    <head>
      <meta charset="utf-8">
      <title>${escapeHtml(title)}</title>
      <style>${style}</style>
    </head>
    <body>${body}</body>
  </html>`;
