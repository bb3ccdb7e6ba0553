import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { space, usePalette } from '@/theme';

import { Txt } from './Txt';

/** Each drawing is a filled shape and the lines on it, on a 120-unit square. */
const DRAWINGS = {
  calendar: [
    'M38 38h44a6 6 0 0 1 6 6v36a6 6 0 0 1-6 6H38a6 6 0 0 1-6-6V44a6 6 0 0 1 6-6z',
    'M32 52h56M46 32v11M74 32v11M62 59l-8 11h12l-8 10',
  ],
  charger: [
    'M44 32h22a6 6 0 0 1 6 6v50H38V38a6 6 0 0 1 6-6z',
    'M32 88h46M57 44l-7 11h10l-7 11M72 62h4a4 4 0 0 1 4 4v8a5 5 0 0 0 10 0V52l-7-8',
  ],
  building: [
    'M36 88V36a4 4 0 0 1 4-4h24a4 4 0 0 1 4 4v16h12a4 4 0 0 1 4 4v32z',
    'M30 88h60M68 52v36M45 44h3m8 0h3M45 55h3m8 0h3M45 66h3m8 0h3M75 64h2m-2 10h2M48 88V78h8v10',
  ],
  clock: ['M60 32a28 28 0 1 0 0 56 28 28 0 0 0 0-56z', 'M60 44v17l11 7'],
  bell: ['M36 78c5-5 6-10 6-22a18 18 0 0 1 36 0c0 12 1 17 6 22z', 'M60 32v6M53 85a8 8 0 0 0 14 0'],
  people: [
    'M52 36a11 11 0 1 0 0 22 11 11 0 0 0 0-22zM31 84c0-12 9-18 21-18s21 6 21 18z',
    'M72 40a9 9 0 0 1 0 18M79 67c7 2 11 8 11 17h-9',
  ],
  search: ['M55 34a21 21 0 1 0 0 42 21 21 0 0 0 0-42z', 'M70 70l16 16M44 53a12 12 0 0 1 9-9'],
  cloud: ['M44 78a14 14 0 0 1-1-28 19 19 0 0 1 36 2 13 13 0 0 1-2 26z', 'M36 34l50 54'],
  chart: [
    'M38 34h44a6 6 0 0 1 6 6v40a6 6 0 0 1-6 6H38a6 6 0 0 1-6-6V40a6 6 0 0 1 6-6z',
    'M47 74V62M60 74V47M73 74V56',
  ],
  tick: ['M60 32a28 28 0 1 0 0 56 28 28 0 0 0 0-56z', 'M48 61l8 8 17-18'],
} as const;

interface EmptyViewProps {
  drawing: keyof typeof DRAWINGS;
  title: string;
  /** What to do next. */
  text: string;
}

/** Its children are the buttons for the next step. */
export function EmptyView({ drawing, title, text, children }: PropsWithChildren<EmptyViewProps>) {
  const palette = usePalette();
  const [shape, lines] = DRAWINGS[drawing];
  const pen = {
    stroke: palette.green,
    strokeWidth: 3,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;
  return (
    <View style={styles.view}>
      <Svg width={120} height={120} viewBox="0 0 120 120" aria-hidden>
        <Circle cx={60} cy={60} r={56} fill={palette.greenTint} />
        <Circle cx={106} cy={22} r={5} fill={palette.nightAction} />
        <Circle cx={9} cy={96} r={3} fill={palette.nightAction} />
        <Path d={shape} fill={palette.card} {...pen} />
        <Path d={lines} fill="none" {...pen} />
      </Svg>
      <Txt kind="heading" role="heading" aria-level={2} centred style={styles.title}>
        {title}
      </Txt>
      <Txt colour="quiet" centred style={styles.text}>
        {text}
      </Txt>
      {Boolean(children) && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  view: { alignItems: 'center', gap: space[1], paddingVertical: space[8] },
  title: { marginTop: space[3], maxWidth: '100%' },
  text: { width: '100%', maxWidth: 300 },
  actions: { gap: space[2], marginTop: space[4], width: '100%', maxWidth: 280 },
});
