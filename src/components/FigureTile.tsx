import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { space } from '@/theme';

import { Panel } from './Panel';
import { Touchable } from './Touchable';
import { Txt } from './Txt';

const WIDTH = 88;
/** A long value, such as `100/100`, widens its tile instead of wrapping. */
const CHARACTER_WIDTH = 17;

interface FigureTileProps {
  /** Undefined until it has loaded. */
  value: string | undefined;
  label: string;
  onPress?: () => void;
}

/** A number on a panel of its own. Several share a `Figures` line. */
export function FigureTile({ value = '–', label, onPress }: FigureTileProps) {
  const width = Math.max(WIDTH, value.length * CHARACTER_WIDTH);
  const style = [styles.tile, { flexBasis: width * useWindowDimensions().fontScale }];
  const face = (
    <Panel style={styles.face}>
      <Txt kind="title">{value}</Txt>
      <Txt kind="small">{label}</Txt>
    </Panel>
  );
  return onPress ? (
    <Touchable label={`${label}: ${value}`} onPress={onPress} style={style}>
      {face}
    </Touchable>
  ) : (
    <View accessible style={style}>
      {face}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1 },
  face: { flexGrow: 1, gap: 0, padding: space[3], paddingRight: space[1] },
});
