import { memo } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useOffline } from '@/stores/connection';
import { corner, size, space, themed, usePalette, type ColourName } from '@/theme';

import { Icon, type IconName } from './Icon';
import { useSheetHold } from './sheet/hold';
import { Touchable } from './Touchable';
import { Txt } from './Txt';

const INK = {
  primary: 'onAction',
  secondary: 'heading',
  danger: 'danger',
  night: 'onNightAction',
  link: 'action',
  dangerLink: 'danger',
} satisfies Record<string, ColourName>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  look?: keyof typeof INK;
  icon?: IconName;
  /** A small pill, for an action inside a row or a card. */
  compact?: boolean;
  /** Replaces the label for screen readers, where several buttons read alike. */
  spokenLabel?: string;
  pending?: boolean;
  disabled?: boolean;
  /** Disables it while the app is offline. */
  needsConnection?: boolean;
  style?: StyleProp<ViewStyle>;
}

export const Button = memo(function Button(props: ButtonProps) {
  const { label, look = 'primary', icon, compact, pending = false, needsConnection } = props;
  const styles = useStyles();
  const palette = usePalette();
  const isOffline = useOffline();
  useSheetHold(pending);
  const isDisabled = Boolean(props.disabled || (needsConnection && isOffline));
  const isLink = look === 'link' || look === 'dangerLink';
  const ink = isDisabled ? 'quiet' : INK[look];
  return (
    <Touchable
      label={props.spokenLabel ?? label}
      onPress={() => props.onPress()}
      disabled={isDisabled || pending}
      aria-busy={pending}
      style={[
        styles.button,
        compact && styles.compact,
        !isLink && styles[isDisabled ? 'disabled' : look],
        props.style,
      ]}
    >
      {/* The label keeps its room under the spinner, so that nothing around the button moves. */}
      <View style={[styles.content, pending && styles.unseen]}>
        {icon && <Icon name={icon} size={compact ? 16 : 18} colour={ink} />}
        <Txt kind={compact ? 'label' : 'strong'} colour={ink} centred style={styles.label}>
          {label}
        </Txt>
      </View>
      {pending && (
        <ActivityIndicator color={palette[ink]} aria-hidden style={StyleSheet.absoluteFill} />
      )}
    </Touchable>
  );
});

const useStyles = themed((palette) => ({
  button: {
    minHeight: size.button,
    justifyContent: 'center',
    paddingHorizontal: space[4],
    paddingVertical: space[1],
    borderRadius: corner.control,
  },
  compact: { minHeight: size.touch, paddingHorizontal: 14, borderRadius: corner.sheet },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  unseen: { opacity: 0 },
  label: { flexShrink: 1 },
  primary: { backgroundColor: palette.action },
  secondary: { backgroundColor: palette.card, borderWidth: 1, borderColor: palette.line },
  danger: { backgroundColor: palette.dangerTint },
  night: { backgroundColor: palette.nightAction, borderRadius: corner.sheet },
  disabled: { backgroundColor: palette.inset },
}));
