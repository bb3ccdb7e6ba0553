import { StyleSheet } from 'react-native';

import { corner, size, space, usePalette, type Tone } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Txt } from './Txt';

interface ShortcutProps {
  icon: IconName;
  label: string;
  hint: string;
  tone?: Tone;
  disabled?: boolean;
  onPress(): void;
}

/** A slim tinted row that leads somewhere. */
export function Shortcut({ icon, label, hint, disabled, onPress, ...props }: ShortcutProps) {
  const tone = disabled ? 'neutral' : (props.tone ?? 'green');
  const backgroundColor = usePalette()[`${tone}Tint`];
  return (
    <Touchable
      label={`${label}, ${hint}`}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.row, { backgroundColor }]}
    >
      <Icon name={icon} colour={tone} />
      <Txt kind="small" colour={tone} style={styles.text}>
        <Txt kind="label" colour={tone}>
          {label}
        </Txt>
        {` · ${hint}`}
      </Txt>
      <Icon name="chevron-forward" size={16} colour={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space[2],
    paddingHorizontal: space[3],
    paddingVertical: space[1],
    borderRadius: corner.control,
  },
  text: { flex: 1 },
});
