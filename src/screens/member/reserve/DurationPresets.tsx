import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Pill } from '@/components/Pill';
import { useWords } from '@/i18n/Words';

const PRESET_MINUTES = [30, 60, 120, 240];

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
}

export function DurationPresets({ value, longest, onChange }: DurationPresetsProps) {
  const { t, format } = useWords();
  return (
    <View style={styles.line}>
      {PRESET_MINUTES.map((minutes) => (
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
        isChosen={longest === value && !PRESET_MINUTES.includes(value)}
        onChange={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 4 },
  preset: { flexGrow: 1 },
});
