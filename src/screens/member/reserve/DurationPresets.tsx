import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Pill } from '@/components/Pill';
import { useWords } from '@/i18n/Words';

export const NIGHT_MIN = 480;

interface PresetProps {
  label: string;
  minutes: number;
  isChosen: boolean;
  onChange(minutes: number): void;
}

const Preset = memo(function Preset({ label, minutes, isChosen, onChange }: PresetProps) {
  return (
    <Pill
      label={label}
      selected={isChosen}
      disabled={minutes === 0}
      onPress={() => onChange(minutes)}
      style={styles.preset}
    />
  );
});

interface DurationPresetsProps extends Pick<PresetProps, 'onChange'> {
  value: number;
  /** The most that can be booked from the chosen start, or 0. */
  longest: number;
  /** Trades the half hour for a whole night. */
  offersNight?: boolean;
}

export function DurationPresets({ value, longest, offersNight, onChange }: DurationPresetsProps) {
  const presets = offersNight ? [60, 120, 240, NIGHT_MIN] : [30, 60, 120, 240];
  const { t, format } = useWords();
  return (
    <View style={styles.line}>
      {presets.map((minutes) => (
        <Preset
          key={minutes}
          label={format.duration(minutes)}
          minutes={minutes}
          isChosen={minutes === value}
          onChange={onChange}
        />
      ))}
      <Preset
        label={t('reserve.longest')}
        minutes={longest}
        isChosen={longest === value && !presets.includes(value)}
        onChange={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 4 },
  preset: { flexGrow: 1 },
});
