import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Day, Instant } from '@domain/time/units';
import { clockOf, dayOf, instantAt } from '@domain/time/zone';

import { Button } from '@/components/Button';
import { DaySheet } from '@/components/DaySheet';
import { useWords } from '@/i18n/Words';
import { space } from '@/theme';

import { TimeInput } from './SlotInputs';

interface MomentInputProps {
  label: string;
  value: Instant;
  last?: Day;
  onChange(value: Instant): void;
}

/** A time with its day, from today on. */
export function MomentInput({ label, value, last, onChange }: MomentInputProps) {
  const { t, format, timeZone, today } = useWords();
  const [isChoosingDay, setChoosingDay] = useState(false);
  const dayName = format.nearDate(value);
  return (
    <TimeInput label={label} value={value} onChange={onChange}>
      <Button
        look="link"
        compact
        icon="calendar-outline"
        label={dayName}
        spokenLabel={t('smart.dayOf', { label, day: dayName })}
        onPress={() => setChoosingDay(true)}
        style={styles.day}
      />
      {isChoosingDay && (
        <DaySheet
          value={dayOf(value, timeZone)}
          first={today}
          last={last}
          onChange={(day) => onChange(instantAt(day, clockOf(value, timeZone), timeZone))}
          onClose={() => setChoosingDay(false)}
        />
      )}
    </TimeInput>
  );
}

const styles = StyleSheet.create({ day: { marginVertical: -space[2] } });
