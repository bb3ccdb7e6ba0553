import { View } from 'react-native';

import { corner, themed } from '@/theme';

import { Item } from './Item';
import { Touchable } from './Touchable';

interface ToggleItemProps {
  title: string;
  detail?: string;
  value: boolean;
  disabled?: boolean;
  onChange(value: boolean): void;
}

/** A row that is one switch from edge to edge. */
export function ToggleItem({ value, disabled, onChange, ...item }: ToggleItemProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      label={item.title}
      accessibilityHint={item.detail}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
    >
      <Item
        {...item}
        trail={
          <View style={[styles.track, value && styles.on, disabled && styles.disabled]}>
            <View style={styles.knob} />
          </View>
        }
      />
    </Touchable>
  );
}

const useStyles = themed((palette) => ({
  track: { width: 48, padding: 3, borderRadius: corner.pill, backgroundColor: palette.stripBooked },
  on: { alignItems: 'flex-end', backgroundColor: palette.action },
  disabled: { opacity: 0.45 },
  knob: { width: 22, height: 22, borderRadius: corner.pill, backgroundColor: palette.card },
}));
