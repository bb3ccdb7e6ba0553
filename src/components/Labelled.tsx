import type { PropsWithChildren } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { space } from '@/theme';

import { Txt } from './Txt';

const HALF_LINE = 160;

interface LabelledProps {
  label: string;
  /** Shares a wrapping `Row` with another, until a narrow screen or large text stacks them. */
  half?: boolean;
}

/** A control or a group of rows under a small label in capitals. */
export function Labelled({ label, half, children }: PropsWithChildren<LabelledProps>) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={[styles.group, half && [styles.half, { flexBasis: HALF_LINE * fontScale }]]}>
      <Txt kind="overline">{label}</Txt>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space[2] },
  half: { flexGrow: 1, flexShrink: 1 },
});
