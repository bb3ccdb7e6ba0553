import { StyleSheet, View, type ViewProps } from 'react-native';

import { space, themed } from '@/theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof space | 0;
  /** Takes the room that its siblings leave, and lets its text wrap. */
  fill?: boolean;
}

export function Column({ gap = 3, fill, style, ...view }: StackProps) {
  return <View {...view} style={[gaps[gap], fill && styles.fill, style]} />;
}

export function Row({ gap = 2, fill, wrap, style, ...view }: StackProps & { wrap?: boolean }) {
  return (
    <View
      {...view}
      style={[styles.row, gaps[gap], fill && styles.fill, wrap && styles.wrap, style]}
    />
  );
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

const gaps = StyleSheet.create<Record<string, { gap: number }>>(
  Object.fromEntries(Object.entries(space).map(([step, gap]) => [step, { gap }])),
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  fill: { flex: 1, minWidth: 0 },
});

const useStyles = themed((palette) => ({ divider: { height: 1, backgroundColor: palette.line } }));
