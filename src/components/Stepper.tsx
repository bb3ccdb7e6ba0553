import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useWords } from '@/i18n/Words';
import { corner, size, space, themed } from '@/theme';

import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Txt } from './Txt';

interface StepperProps {
  /** What is being set, for screen readers. */
  label: string;
  value: number;
  step: number;
  min?: number;
  max?: number;
  onChange(value: number): void;
  /** The value in words, or a control that shows it. */
  children: ReactNode;
}

export function Stepper(props: StepperProps) {
  const { label, value, step, min = -Infinity, max = Infinity, onChange, children } = props;
  const { t } = useWords();
  const styles = useStyles();

  const button = (direction: 'decrease' | 'increase', next: number) => {
    const target = Math.min(max, Math.max(min, next));
    return (
      <Touchable
        label={t(`common.${direction}`, { label })}
        disabled={target === value}
        onPress={() => onChange(target)}
        style={styles.button}
      >
        <Icon
          name={direction === 'increase' ? 'add' : 'remove'}
          colour={target === value ? 'outline' : 'heading'}
        />
      </Touchable>
    );
  };

  return (
    <View role="group" aria-label={label} style={styles.track}>
      {button('decrease', value - step)}
      <View style={styles.value} aria-live="polite">
        {typeof children === 'string' ? (
          <Txt kind={children.length > 7 ? 'label' : 'heading'} centred tabular>
            {children}
          </Txt>
        ) : (
          children
        )}
      </View>
      {button('increase', value + step)}
    </View>
  );
}

const useStyles = themed((palette) => ({
  track: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space[1],
    borderRadius: corner.control,
    backgroundColor: palette.inset,
  },
  value: { flex: 1, minWidth: 0 },
  button: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
}));
