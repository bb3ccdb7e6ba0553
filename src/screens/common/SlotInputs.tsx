import { memo, useState, type PropsWithChildren } from 'react';

import { DURATION_BOUNDS } from '@domain/rules/bounds';
import { SLOT, floorToSlot, type Instant } from '@domain/time/units';
import { clockOf, dayOf, instantAt, shiftDay } from '@domain/time/zone';

import { Labelled } from '@/components/Labelled';
import { Stepper } from '@/components/Stepper';
import { TimePicker } from '@/components/TimePicker';
import { useWords } from '@/i18n/Words';
import { serverNow } from '@/stores/clock';

interface SlotInputProps {
  label: string;
  value: number;
  onChange(value: number): void;
}

interface TimeInputProps extends SlotInputProps {
  /** Picked in the evening, 01:00 means tonight. */
  skipsPast?: boolean;
}

/** An instant: the steps carry it past midnight, and the picker keeps it on its day if it can. */
export const TimeInput = memo(function TimeInput(props: PropsWithChildren<TimeInputProps>) {
  const { label, value, skipsPast, onChange, children } = props;
  const { timeZone } = useWords();
  const [rolledTo, setRolledTo] = useState<Instant>();
  const clockTime = clockOf(value, timeZone);
  function resolveInstant(time: string): Instant {
    // A picker passes through other times on its way, and those must not move the day for good.
    const day = shiftDay(dayOf(value, timeZone), value === rolledTo ? -1 : 0);
    const sameDay = instantAt(day, time, timeZone);
    const rolls = skipsPast && sameDay < floorToSlot(serverNow());
    const nextDay = rolls ? instantAt(shiftDay(day, 1), time, timeZone) : undefined;
    setRolledTo(nextDay);
    return nextDay ?? sameDay;
  }
  return (
    <Labelled label={label} half>
      <Stepper label={label} value={value} valueText={clockTime} step={SLOT} onChange={onChange}>
        <TimePicker
          label={label}
          value={clockTime}
          onChange={(time) => onChange(resolveInstant(time))}
        />
      </Stepper>
      {children}
    </Labelled>
  );
});

/** Minutes. It is not clamped to the rules: a breach is named instead. */
export const DurationInput = memo(function DurationInput(props: SlotInputProps) {
  const { format } = useWords();
  return (
    <Labelled label={props.label} half>
      <Stepper {...DURATION_BOUNDS} {...props} valueText={format.duration(props.value)} />
    </Labelled>
  );
});
