import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useDeliberatePress } from './useDeliberatePress';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** What a screen reader says. Nothing can be tapped without one. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

export function Touchable({ label, role = 'button', style, ...pressable }: TouchableProps) {
  return (
    <Pressable
      {...pressable}
      onPress={useDeliberatePress(pressable.onPress)}
      role={role}
      aria-label={label}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 } });
