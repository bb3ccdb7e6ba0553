import { memo, useEffect, useState, type ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { useWords } from '@/i18n/Words';
import { corner, size, space, themed } from '@/theme';
import { useSteadyCallback } from '@/utils/useSteadyCallback';

import { useSpoken } from './Callout';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Txt } from './Txt';

/** Milliseconds between steps while a button is held. */
const REPEAT_EVERY = 90;

interface StepperProps {
  /** What is being set, for screen readers. */
  label: string;
  value: number;
  step: number;
  min?: number;
  max?: number;
  onChange(value: number): void;
  /** `value`, formatted for display and for screen readers. */
  valueText: string;
  /** A control that displays the value, in place of `valueText`. */
  children?: ReactNode;
}

interface StepButtonProps {
  direction: 'decrease' | 'increase';
  label: string;
  isAtLimit: boolean;
  onStep(sign: number): void;
}

const StepButton = memo(function StepButton({
  direction,
  label,
  isAtLimit,
  onStep,
}: StepButtonProps) {
  const { t } = useWords();
  const isUp = direction === 'increase';
  const [isHeld, setHeld] = useState(false);
  useEffect(() => {
    if (!isHeld) return;
    const timer = setInterval(() => onStep(isUp ? 1 : -1), REPEAT_EVERY);
    return () => clearInterval(timer);
  }, [isHeld, isUp, onStep]);
  if (isHeld && isAtLimit) setHeld(false);
  return (
    <Touchable
      label={t(`common.${direction}`, { label })}
      disabled={isAtLimit}
      onPress={() => onStep(isUp ? 1 : -1)}
      onLongPress={() => setHeld(true)}
      onPressOut={() => setHeld(false)}
      style={useStyles().button}
    >
      <Icon name={isUp ? 'add' : 'remove'} colour={isAtLimit ? 'outline' : 'heading'} />
    </Touchable>
  );
});

export function Stepper(props: StepperProps) {
  const {
    label,
    value,
    valueText,
    step,
    min = -Infinity,
    max = Infinity,
    onChange,
    children,
  } = props;
  const styles = useStyles();
  const [steppedValue, setSteppedValue] = useState<number>();
  const onStep = useSteadyCallback((sign: number) => {
    const nextValue = Math.min(max, Math.max(min, value + sign * step));
    setSteppedValue(nextValue);
    onChange(nextValue);
  });
  // iOS ignores `aria-live`.
  useSpoken(Platform.OS === 'ios' && value === steppedValue ? valueText : undefined);
  return (
    <View role="group" aria-label={label} style={styles.track}>
      <StepButton direction="decrease" label={label} isAtLimit={value <= min} onStep={onStep} />
      <View style={styles.value} aria-live="polite">
        {children ?? (
          <Txt kind={valueText.length > 7 ? 'label' : 'heading'} centred tabular>
            {valueText}
          </Txt>
        )}
      </View>
      <StepButton direction="increase" label={label} isAtLimit={value >= max} onStep={onStep} />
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
