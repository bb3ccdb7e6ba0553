import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { corner, space, usePalette, type Tone } from '@/theme';

import { Txt } from './Txt';

export const Tag = memo(function Tag({ label, tone }: { label: string; tone: Tone }) {
  const backgroundColor = usePalette()[`${tone}Tint`];
  return (
    <Txt
      kind="caption"
      colour={tone}
      centred
      maxFontSizeMultiplier={1.4}
      style={[styles.tag, { backgroundColor }]}
    >
      {label}
    </Txt>
  );
});

const styles = StyleSheet.create({
  tag: {
    paddingHorizontal: 10,
    paddingVertical: space[1],
    borderRadius: corner.control,
    overflow: 'hidden',
  },
});
