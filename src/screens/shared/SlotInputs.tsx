import { memo, type PropsWithChildren } from 'react';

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
  min?: number;
  onChange(value: number): void;
}

/** An instant: the steps carry it past midnight, and the picker keeps it on its day if it can. */
export const TimeInput = memo(function TimeInput(props: PropsWithChildren<SlotInputProps>) {
  const { label, value, min, onChange, children } = props;
  const { timeZone } = useWords();
  function pick(time: string): Instant {
    const day = dayOf(value, timeZone);
    const sameDay = instantAt(day, time, timeZone);
    // Picked in the evening, 01:00 means tonight.
    return sameDay >= floorToSlot(serverNow())
      ? sameDay
      : instantAt(shiftDay(day, 1), time, timeZone);
  }
  return (
    <Labelled label={label} half>
      <Stepper label={label} value={value} step={SLOT} min={min} onChange={onChange}>
        <TimePicker
          label={label}
          value={clockOf(value, timeZone)}
          onChange={(time) => onChange(pick(time))}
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
      <Stepper {...DURATION_BOUNDS} {...props}>
        {format.duration(props.value)}
      </Stepper>
    </Labelled>
  );
});
