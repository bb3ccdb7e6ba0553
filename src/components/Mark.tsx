import { memo } from 'react';
import { SvgXml } from 'react-native-svg';

import { palettes } from '@/theme';

const { brand, nightLabel, paper } = palettes.light;

/** A bolt inside a ring with one bright quarter: your turn. Printed pages use it too. */
export const MARK_SVG = `<svg viewBox="0 0 100 100" fill="none">
<rect width="100" height="100" rx="28" fill="${brand}"/>
<circle cx="50" cy="50" r="31" stroke="${nightLabel}" stroke-opacity="0.35" stroke-width="6"/>
<path d="M50 19a31 31 0 0 1 31 31" stroke="${nightLabel}" stroke-width="6" stroke-linecap="round"/>
<path d="M54 31 38 53h10l-2 16 16-22H52z" fill="${paper}" stroke="${paper}" stroke-width="1.5" stroke-linejoin="round"/>
</svg>`;

export const Mark = memo(function Mark({ size = 40 }: { size?: number }) {
  return <SvgXml xml={MARK_SVG} width={size} height={size} aria-hidden />;
});
