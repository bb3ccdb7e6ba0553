import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type CSSProperties } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { MINUTE, SECOND, SLOT, SLOT_MINUTES, type ClockTime } from '@domain/time/units';
import { clockOf, minuteOfDay } from '@domain/time/zone';

import { size, textStyles, usePalette, useScheme } from '@/theme';

import { Touchable } from './Touchable';
import { Txt } from './Txt';

interface TimePickerProps {
  label: string;
  value: ClockTime;
  onChange(time: ClockTime): void;
}

// The pickers turn a plain clock, so they run in UTC and no zone's rules come into it.
const toDate = (time: ClockTime) => new Date(Date.UTC(2001, 0, 1) + minuteOfDay(time) * MINUTE);
const toQuarterHour = (date: Date) => clockOf(Math.round(date.getTime() / SLOT) * SLOT, 'UTC');

const pickerProps = ({ value, onChange }: TimePickerProps) =>
  ({
    mode: 'time',
    value: toDate(value),
    minuteInterval: SLOT_MINUTES,
    timeZoneName: 'UTC',
    onValueChange: (_: unknown, date: Date) => onChange(toQuarterHour(date)),
  }) as const;

const Face = ({ value }: { value: ClockTime }) => (
  <Txt kind="heading" centred tabular>
    {value}
  </Txt>
);

function IosPicker(props: TimePickerProps) {
  return (
    <DateTimePicker
      {...pickerProps(props)}
      display="compact"
      locale="en-GB"
      themeVariant={useScheme()}
      accentColor={usePalette().action}
      accessibilityLabel={props.label}
      style={styles.ios}
    />
  );
}

function AndroidPicker(props: TimePickerProps) {
  return (
    <Touchable
      label={`${props.label}, ${props.value}`}
      onPress={() => DateTimePickerAndroid.open({ ...pickerProps(props), is24Hour: true })}
      style={styles.target}
    >
      <Face value={props.value} />
    </Touchable>
  );
}

/** The browser's input may show AM and PM, so it appears only while it has the keyboard. */
function BrowserPicker({ label, value, onChange }: TimePickerProps) {
  const palette = usePalette();
  // Rounding at each keystroke would turn the 3 of 30 into 00.
  const [typed, setTyped] = useState<string | null>(null);
  const style: CSSProperties = {
    position: 'absolute',
    inset: 0,
    width: '100%',
    padding: 0,
    border: 0,
    cursor: 'pointer',
    opacity: typed === null ? 0 : 1,
    font: `${textStyles.label.fontSize}px ${textStyles.label.fontFamily}`,
    color: palette.heading,
    background: palette.inset,
    colorScheme: useScheme(),
  };
  return (
    <div
      style={{ position: 'relative', display: 'grid', alignItems: 'center', minHeight: size.touch }}
    >
      <Face value={value} />
      <input
        type="time"
        aria-label={label}
        step={SLOT / SECOND}
        value={typed ?? value}
        style={style}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onKeyDown={() => setTyped(typed ?? value)}
        onKeyUp={() => setTyped(typed ?? value)}
        onBlur={() => setTyped(null)}
        onChange={({ target }) => {
          if (typed !== null) setTyped(target.value);
          if (target.value) onChange(toQuarterHour(toDate(target.value)));
        }}
      />
    </div>
  );
}

/** A time of day on the 15-minute grid, chosen with the platform's own picker. */
export function TimePicker(props: TimePickerProps) {
  if (Platform.OS === 'ios') return <IosPicker {...props} />;
  if (Platform.OS === 'android') return <AndroidPicker {...props} />;
  return <BrowserPicker {...props} />;
}

const styles = StyleSheet.create({
  ios: { alignSelf: 'center' },
  target: { minHeight: size.touch, justifyContent: 'center' },
});
