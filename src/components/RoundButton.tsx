import { memo } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { corner, size, themed, usePalette } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Txt } from './Txt';

const INK = { outlined: 'heading', bare: 'quiet', night: 'nightHeading' } as const;

interface RoundButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  look?: keyof typeof INK;
  badge?: string;
  pending?: boolean;
  disabled?: boolean;
}

export const RoundButton = memo(function RoundButton(props: RoundButtonProps) {
  const { icon, label, look = 'outlined', badge, pending, disabled } = props;
  const styles = useStyles();
  const palette = usePalette();
  return (
    <Touchable
      label={label}
      onPress={() => props.onPress()}
      disabled={disabled || pending}
      style={[styles.button, look !== 'bare' && styles[look]]}
    >
      {pending ? (
        <ActivityIndicator size="small" color={palette[INK[look]]} aria-hidden />
      ) : (
        <Icon name={icon} colour={disabled ? 'outline' : INK[look]} />
      )}
      {badge !== undefined && (
        <View style={styles.badge}>
          <Txt kind="caption" colour="paper" maxFontSizeMultiplier={1.2}>
            {badge}
          </Txt>
        </View>
      )}
    </Touchable>
  );
});

const useStyles = themed((palette) => ({
  button: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.pill,
  },
  outlined: { backgroundColor: palette.card, borderWidth: 1, borderColor: palette.line },
  night: { backgroundColor: palette.nightVeil },
  badge: {
    position: 'absolute',
    top: -3,
    right: -3,
    minWidth: 19,
    paddingHorizontal: 4,
    paddingVertical: 2,
    alignItems: 'center',
    borderRadius: corner.pill,
    backgroundColor: palette.badge,
  },
}));
