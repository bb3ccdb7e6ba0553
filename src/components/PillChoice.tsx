import { ScrollView, StyleSheet, View } from 'react-native';

import { space } from '@/theme';

import { Pill } from './Pill';

interface Option<T> {
  value: T;
  label: string;
}

export interface ChoiceProps<T> {
  /** What is being chosen, for screen readers. */
  label: string;
  options: readonly Option<T>[];
  value: T;
  onChange(value: T): void;
}

interface PillChoiceProps<T> extends ChoiceProps<T> {
  /** `scroll` runs to the screen's edges and suits long lists. `spread` fills the line. */
  layout?: 'wrap' | 'spread' | 'scroll';
}

export function PillChoice<T>({ label, options, value, onChange, layout }: PillChoiceProps<T>) {
  const pills = options.map((option) => (
    <Pill
      key={String(option.value)}
      label={option.label}
      selected={option.value === value}
      onPress={() => onChange(option.value)}
      style={layout === 'spread' && styles.spread}
    />
  ));
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={layout === 'scroll' ? styles.bleed : styles.wrap}
    >
      {layout === 'scroll' ? (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.scrolled}
        >
          {pills}
        </ScrollView>
      ) : (
        pills
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  wrap: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  spread: { flexGrow: 1 },
  bleed: { marginHorizontal: -space[4] },
  scrolled: { gap: 6, paddingHorizontal: space[4] },
});
