import { StyleSheet, View } from 'react-native';

import { Txt } from './Txt';

interface FigureProps {
  value: string;
  label: string;
  small?: boolean;
}

/** A number over its label. Several share a `Figures` line. */
export function Figure({ value, label, small }: FigureProps) {
  return (
    <View accessible style={styles.figure}>
      <Txt kind={small ? 'heading' : 'title'}>{value}</Txt>
      <Txt kind="small">{label}</Txt>
    </View>
  );
}

export function Figures({ children }: React.PropsWithChildren) {
  return <View style={styles.line}>{children}</View>;
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, flexShrink: 1 },
  line: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
