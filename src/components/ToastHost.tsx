import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SECOND } from '@domain/time/units';

import { hideToast, useToast } from '@/stores/toast';
import { corner, shadow, size, space, themed } from '@/theme';

import { useSpoken } from './Callout';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Txt } from './Txt';

const LOOKS = {
  done: { icon: 'checkmark-circle', shownFor: 3 * SECOND },
  notice: { icon: 'information-circle', shownFor: 6 * SECOND },
  failed: { icon: 'alert-circle', shownFor: 6 * SECOND },
} as const;

/** Floats above the tab bar and the footers, where it covers no main action. */
export function ToastHost() {
  const { toast } = useToast();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { icon, shownFor } = LOOKS[toast?.kind ?? 'done'];
  const spoken = [toast?.text, toast?.detail].filter(Boolean).join('. ');
  useSpoken(spoken);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, shownFor);
    return () => clearTimeout(timer);
  }, [toast, shownFor]);

  const content = toast && (
    <View style={[styles.toast, toast.kind === 'failed' && styles.failed]}>
      <Icon name={icon} colour={toast.kind === 'failed' ? 'paper' : 'nightLabel'} />
      <View style={styles.text}>
        <Txt kind="label" colour="nightHeading">
          {toast.text}
        </Txt>
        {toast.detail !== undefined && (
          <Txt kind="small" colour="nightBody">
            {toast.detail}
          </Txt>
        )}
      </View>
    </View>
  );
  const open = () => {
    hideToast();
    toast?.onPress?.();
  };

  return (
    <View role="status" style={[styles.stage, { bottom: bottom + size.tabBar + space[8] }]}>
      {toast?.onPress ? (
        <Touchable label={spoken} onPress={open} style={styles.bounded}>
          {content}
        </Touchable>
      ) : (
        <View style={[styles.bounded, styles.untouchable]}>{content}</View>
      )}
    </View>
  );
}

const useStyles = themed((palette) => ({
  stage: {
    position: 'absolute',
    left: space[4],
    right: space[4],
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bounded: { maxWidth: '100%' },
  untouchable: { pointerEvents: 'none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space[2],
    paddingHorizontal: space[4],
    paddingVertical: space[3],
    borderRadius: corner.panel,
    borderWidth: 1,
    borderColor: palette.nightVeil,
    backgroundColor: palette.night,
    boxShadow: shadow.floating,
  },
  failed: { backgroundColor: palette.badge },
  text: { flexShrink: 1 },
}));
