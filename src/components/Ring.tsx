import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { usePalette, type ColourName } from '@/theme';

const SIZE = 216;
const STROKE = 14;
const RADIUS = (SIZE - STROKE) / 2;
const LENGTH = 2 * Math.PI * RADIUS;
const HALF_TURN = `a${RADIUS} ${RADIUS} 0 1 1 0`;
const CIRCLE = `M${SIZE / 2} ${STROKE / 2}${HALF_TURN} ${2 * RADIUS}${HALF_TURN} ${-2 * RADIUS}`;

/** Fills clockwise from the top as `share` goes from 0 to 1, around its children. */
export function Ring(props: PropsWithChildren<{ share: number; colour: ColourName }>) {
  const palette = usePalette();
  const filled = Math.min(1, Math.max(0, props.share)) * LENGTH;
  return (
    <View style={styles.ring}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill} aria-hidden>
        <Path d={CIRCLE} fill="none" stroke={palette.inset} strokeWidth={STROKE} />
        <Path
          d={CIRCLE}
          fill="none"
          stroke={palette[props.colour]}
          strokeWidth={STROKE}
          strokeLinecap="round"
          strokeDasharray={`${filled} ${LENGTH}`}
        />
      </Svg>
      {props.children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SIZE,
    height: SIZE,
    padding: STROKE + 6,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
