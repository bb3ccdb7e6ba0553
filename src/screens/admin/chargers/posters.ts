import escapeHtml from 'escape-html';
import { create } from 'qrcode';

import type { SitedCharger } from '@domain/model/building';

import { MARK_SVG } from '@/components/Mark';
import type { useWords } from '@/i18n/Words';
import { printedPage } from '@/screens/admin/printedPage';
import { palettes } from '@/theme';

type Words = ReturnType<typeof useWords>;

interface Poster {
  charger: SitedCharger;
  shortCode: string;
}

const { ink, paper, brand, quiet, line, green, greenTint } = palettes.light;

/** A scanner needs this many blank modules around the code. */
const QUIET_ZONE = 4;

// A poster stays under 250 mm, so it also fits Letter paper and the margins that phones add.
const STYLE = `
  @page { size: A4; margin: 16mm }
  * { margin: 0; box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact }
  body { font: 14pt/1.3 Figtree, system-ui, sans-serif; color: ${ink}; overflow-wrap: anywhere }
  section { display: flex; flex-direction: column; height: 246mm; text-align: center; break-inside: avoid }
  section + section { break-before: page }
  header { display: flex; align-items: center; gap: 5mm; padding-bottom: 6mm; text-align: left; border-bottom: 0.4mm solid ${line} }
  header svg { flex: none; width: 17mm; height: 17mm }
  header b { font-size: 19pt }
  h1 { margin-top: 9mm; font-size: 48pt; line-height: 1.1 }
  h1.long { font-size: 26pt }
  p { color: ${quiet} }
  .qr { flex: 1; min-height: 0; width: 100% }
  .code { font: 700 40pt/1.1 ui-monospace, Menlo, monospace; letter-spacing: 0.2em; text-indent: 0.2em; color: ${brand} }
  ol { margin-top: 8mm; padding: 6mm 8mm 6mm 16mm; border-radius: 5mm; text-align: left; color: ${green}; background: ${greenTint} }
  li { padding: 1.2mm 0 1.2mm 2mm }
  li::marker { font-weight: 700 }`;

/** The highest error correction, since a poster in a garage gets scuffed. */
function qrSvg(text: string): string {
  const { size, data } = create(text, { errorCorrectionLevel: 'H' }).modules;
  const squares = Array.from(data, (isDark, index) =>
    isDark
      ? `M${(index % size) + QUIET_ZONE} ${Math.floor(index / size) + QUIET_ZONE}h1v1h-1z`
      : '',
  );
  const side = size + 2 * QUIET_ZONE;
  return `<svg class="qr" viewBox="0 0 ${side} ${side}" shape-rendering="crispEdges">
    <rect width="${side}" height="${side}" fill="${paper}"/>
    <path d="${squares.join('')}" fill="${ink}"/>
  </svg>`;
}

function pageFor({ charger, shortCode }: Poster, condoName: string, { t, format }: Words): string {
  const steps = [t('poster.book'), t('poster.checkIn'), t('poster.checkOut')];
  return `<section>
    <header>${MARK_SVG}<div><b>${escapeHtml(condoName)}</b><p>${escapeHtml(t('poster.tagline'))}</p></div></header>
    <h1 class="${charger.label.length > 16 ? 'long' : ''}">${escapeHtml(charger.label)}</h1>
    <p>${escapeHtml(format.charger(charger))}</p>
    ${qrSvg(shortCode)}
    <div class="code">${escapeHtml(shortCode)}</div>
    <ol>${steps.map((step) => `<li>${escapeHtml(step)}</li>`).join('')}</ol>
  </section>`;
}

/** One A4 page for each charger. */
export const postersHtml = (posters: readonly Poster[], condoName: string, words: Words): string =>
  printedPage({
    language: words.language,
    title: words.t('poster.title', { name: condoName }),
    style: STYLE,
    body: posters.map((poster) => pageFor(poster, condoName, words)).join(''),
  });
