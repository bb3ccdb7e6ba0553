import { View } from 'react-native';

import { corner, shadow, size, space, themed } from '@/theme';

import type { ChoiceProps } from './PillChoice';
import { Touchable } from './Touchable';
import { Txt } from './Txt';

/** A few choices side by side in one track. */
export function Switcher<T>({ label, options, value, onChange }: ChoiceProps<T>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => (
        <Touchable
          key={String(option.value)}
          role="radio"
          label={option.label}
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={styles.segment}
        >
          <Txt kind="label" centred style={[styles.face, option.value === value && styles.chosen]}>
            {option.label}
          </Txt>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themed((palette) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: space[1],
    borderRadius: corner.control,
    backgroundColor: palette.inset,
  },
  segment: { flexGrow: 1, minHeight: size.touch, paddingVertical: space[1] },
  face: {
    paddingHorizontal: space[1],
    paddingVertical: 9,
    borderRadius: corner.tile,
    color: palette.quiet,
  },
  chosen: { backgroundColor: palette.card, color: palette.heading, boxShadow: shadow.panel },
}));
