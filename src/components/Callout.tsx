import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { corner, space, usePalette, type Tone } from '@/theme';

import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Txt } from './Txt';

const ICONS: Record<Tone, IconName> = {
  green: 'bulb-outline',
  blue: 'information-circle-outline',
  neutral: 'information-circle-outline',
  warning: 'warning',
  danger: 'alert-circle',
};

interface CalloutProps {
  text: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'pending' | 'needsConnection'>;
}

/** Browsers read out an alert by themselves. Phones have to be told. */
export function useSpoken(text: string | undefined): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}

/** A tinted box with a tip, a warning or an error. */
export function Callout({ text, title, tone = 'neutral', icon, action }: CalloutProps) {
  const backgroundColor = usePalette()[`${tone}Tint`];
  const isError = tone === 'danger';
  useSpoken(isError ? [title, text].filter(Boolean).join('. ') : undefined);
  return (
    <View style={[styles.box, action && styles.withAction, { backgroundColor }]}>
      <View style={styles.message} role={isError ? 'alert' : undefined}>
        <Icon name={icon ?? ICONS[tone]} colour={tone} />
        <View style={styles.text}>
          {title !== undefined && (
            <Txt kind="label" colour={tone}>
              {title}
            </Txt>
          )}
          <Txt kind="small" colour={tone}>
            {text}
          </Txt>
        </View>
      </View>
      {action && <Button {...action} look="secondary" compact style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space[2],
    padding: space[3],
    borderRadius: corner.control,
  },
  withAction: { paddingVertical: space[2], paddingRight: space[2] },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 180,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space[2],
  },
  text: { flex: 1 },
  action: { flexShrink: 1 },
});
