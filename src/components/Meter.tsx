import { View } from 'react-native';

import { corner, themed, usePalette, type ColourName } from '@/theme';

/** A bar that fills as `share` goes from 0 to 1. Whatever holds it says the same in words. */
export function Meter({ share, colour = 'action' }: { share: number; colour?: ColourName }) {
  const styles = useStyles();
  const backgroundColor = usePalette()[colour];
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, { backgroundColor, width: `${Math.min(1, share) * 100}%` }]} />
    </View>
  );
}

const useStyles = themed((palette) => ({
  track: { borderRadius: corner.pill, backgroundColor: palette.line },
  fill: { height: 6, borderRadius: corner.pill },
}));
