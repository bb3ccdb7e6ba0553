import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { tidyCode } from '@domain/text/codes';

import { corner, themed } from '@/theme';

import { Txt } from './Txt';

const KEYBOARDS = {
  digits: { inputMode: 'numeric', autoComplete: 'one-time-code' },
  letters: { autoCapitalize: 'characters', autoComplete: 'off' },
} as const;

interface CodeBoxesProps {
  label: string;
  kind: keyof typeof KEYBOARDS;
  length: number;
  value: string;
  invalid?: boolean;
  autoFocus?: boolean;
  /** Finds the code in a longer text that was pasted. */
  extract?: (pasted: string) => string | null;
  onChange(code: string): void;
  onSubmit?: () => void;
}

/** One real input lies over the boxes, so that pasting, autofill and screen readers all work. */
export function CodeBoxes(props: CodeBoxesProps) {
  const { label, kind, length, value, invalid } = props;
  const styles = useStyles();
  const [isFocused, setFocused] = useState(false);
  const cursor = isFocused ? Math.min(value.length, length - 1) : -1;
  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length }, (_, index) => (
          <View
            key={index}
            style={[styles.box, invalid && styles.invalid, index === cursor && styles.next]}
          >
            <Txt kind="title" maxFontSizeMultiplier={1.4}>
              {value[index]}
            </Txt>
          </View>
        ))}
      </View>
      <TextInput
        {...KEYBOARDS[kind]}
        aria-label={label}
        aria-invalid={invalid}
        value={value}
        autoFocus={props.autoFocus}
        autoCorrect={false}
        onChangeText={(text) =>
          props.onChange(tidyCode(props.extract?.(text) ?? text).slice(0, length))
        }
        onSubmitEditing={() => props.onSubmit?.()}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = themed((palette) => ({
  boxes: { flexDirection: 'row', gap: 6 },
  box: {
    flex: 1,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.control,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  next: { borderWidth: 2, borderColor: palette.action, backgroundColor: palette.greenTint },
  invalid: { borderColor: palette.danger },
  // iOS sends no touches to a view that is wholly transparent.
  input: { opacity: 0.02, color: 'transparent' },
}));
