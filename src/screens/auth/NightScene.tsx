import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { corner, themed, usePalette } from '@/theme';

/** A floor a line, with `o` for a lit window. */
const FLOORS = ['.o..', 'o..o', '..o.', 'oo..', '...o', '.o..'];
/** The evening's hours, with `x` for a neighbour's and a gap for the driver's own. */
const HOURS = 'xx..xxx.    .xx.';
const WHEELS = [204, 296];

/** A car on charge outside its building, over the evening's strip with its turn lit up. */
export function NightScene() {
  const styles = useStyles();
  const { night, nightVeil, nightLabel, nightAction, nightBody, nightHeading, brand } =
    usePalette();
  return (
    <View aria-hidden style={styles.scene}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 360 232"
        preserveAspectRatio="xMidYMax meet"
        style={StyleSheet.absoluteFill}
      >
        <Path
          d="M112 172V72h46V48h42v48h30V78h40v26h34V84h36v88z"
          fill={nightVeil}
          opacity={0.35}
        />
        <Path d="M312 24a15 15 0 1 0 15 21 13 13 0 0 1-15-21z" fill={nightBody} />
        <Path
          d="M134 30h0M222 26h0M256 52h0M280 22h0M340 62h0M172 4h0M96-8h0M38-26h0M204-34h0M296-14h0M132-52h0M332-58h0M250-76h0M64-62h0"
          stroke={nightBody}
          strokeWidth={2.5}
          strokeLinecap="round"
        />

        <Path d="M20 172V34a6 6 0 0 1 6-6h14v-8h26v8h36a6 6 0 0 1 6 6v138z" fill={brand} />
        {FLOORS.flatMap((floor, row) =>
          [...floor].map((light, column) => (
            <Rect
              key={`${row} ${column}`}
              x={31 + column * 18}
              y={39 + row * 18}
              width={12}
              height={11}
              rx={2.5}
              fill={light === 'o' ? nightLabel : nightVeil}
            />
          )),
        )}
        <Path d="M54 172v-18a3 3 0 0 1 3-3h14a3 3 0 0 1 3 3v18z" fill={night} />

        <Circle cx={136} cy={121} r={44} fill={nightAction} opacity={0.08} />
        <Circle cx={136} cy={121} r={29} fill={nightAction} opacity={0.12} />
        <Path d="M122 172v-62a8 8 0 0 1 8-8h12a8 8 0 0 1 8 8v62z" fill={nightAction} />
        <Rect x={126} y={108} width={20} height={26} rx={5} fill={night} />
        <Path d="m138 112-8 11h5l-1 8 8-11h-5z" fill={nightHeading} />

        <Path
          d="M174 157v-14q0-9 9-12l9-3 18-16q6-5 14-5h38q9 0 15 6l16 15 25 5q12 3 12 14v10q0 4-4 4H178q-4 0-4-4z"
          fill={nightHeading}
        />
        <Path d="m203 128 13-12q3-3 8-3h15v15zM244 113h17q7 0 11 4l11 11h-39z" fill={brand} />
        <G fill="none" strokeWidth={3} strokeLinecap="round">
          <Path d="M226 136h8M248 136h8" stroke={nightBody} />
          <Path d="M150 138c12 0 2 26 14 26s6-24 20-24M318 141l6 2" stroke={nightAction} />
        </G>
        <Circle cx={185} cy={140} r={4} fill={brand} />
        {WHEELS.map((x) => (
          <G key={x}>
            <Circle cx={x} cy={159} r={16} fill={night} />
            <Circle cx={x} cy={159} r={9} fill={nightBody} stroke={brand} strokeWidth={7} />
          </G>
        ))}
        <Path d="M-240 172.5h840" stroke={nightVeil} />

        {[...HOURS].map(
          (hour, index) =>
            hour !== ' ' && (
              <Rect
                key={index}
                x={21 + index * 20}
                y={189}
                width={18}
                height={22}
                rx={5}
                fill={hour === 'x' ? nightVeil : brand}
              />
            ),
        )}
        <Rect x={181} y={186} width={78} height={28} rx={8} fill={nightAction} />
        <Path
          d="m213 200 5 5 9-10"
          fill="none"
          stroke={night}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const useStyles = themed((palette) => ({
  // A taller phone shows more sky.
  scene: {
    flexGrow: 1,
    minHeight: 150,
    maxHeight: 316,
    borderRadius: corner.sheet,
    backgroundColor: palette.night,
    overflow: 'hidden',
  },
}));
