import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { palettes } from '@/theme';

const { brand, nightLabel, paper } = palettes.light;

/** A bolt inside a ring with one bright quarter: your turn. */
export function Mark({ size = 40 }: { size?: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Rect width={100} height={100} rx={28} fill={brand} />
      <Circle
        cx={50}
        cy={50}
        r={31}
        fill="none"
        stroke={nightLabel}
        strokeOpacity={0.35}
        strokeWidth={6}
      />
      <Path
        d="M50 19a31 31 0 0 1 31 31"
        fill="none"
        stroke={nightLabel}
        strokeWidth={6}
        strokeLinecap="round"
      />
      <Path
        d="M54 31 38 53h10l-2 16 16-22H52z"
        fill={paper}
        stroke={paper}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
