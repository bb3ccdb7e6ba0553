import { type StyleProp, type ViewStyle } from 'react-native';

import { size, space, themed } from '@/theme';

import { Touchable } from './Touchable';
import { Txt } from './Txt';

interface PillProps {
  label: string;
  spokenLabel?: string;
  /** With it the pill is one choice among several. Without, it is a green button. */
  selected?: boolean;
  disabled?: boolean;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

export function Pill({ label, spokenLabel, selected, disabled, onPress, style }: PillProps) {
  const styles = useStyles();
  const isChoice = selected !== undefined;
  return (
    <Touchable
      label={spokenLabel ?? label}
      role={isChoice ? 'radio' : 'button'}
      aria-checked={selected}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.target, style]}
    >
      <Txt
        kind="label"
        centred
        numberOfLines={1}
        style={[
          styles.face,
          !isChoice && styles.green,
          selected && styles.selected,
          disabled && styles.disabled,
        ]}
      >
        {label}
      </Txt>
    </Touchable>
  );
}

const useStyles = themed((palette) => {
  const filled = (fill: string, color: string) => ({
    backgroundColor: fill,
    borderColor: fill,
    color,
  });
  return {
    // The pill looks slim, but the finger gets the full height.
    target: {
      minHeight: size.touch,
      minWidth: size.touch,
      maxWidth: 288,
      justifyContent: 'center',
    },
    face: {
      paddingHorizontal: space[3],
      paddingVertical: space[2],
      borderRadius: 18,
      borderWidth: 1,
      borderColor: palette.line,
      backgroundColor: palette.card,
      overflow: 'hidden',
    },
    green: filled(palette.greenTint, palette.green),
    selected: filled(palette.action, palette.onAction),
    disabled: filled(palette.inset, palette.quiet),
  };
});
