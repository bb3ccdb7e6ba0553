import { View } from 'react-native';

import { hideToast, type Toast } from '@/stores/toast';
import { corner, shadow, space, themed } from '@/theme';

import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Txt } from './Txt';

const ICONS = {
  done: 'checkmark-circle',
  notice: 'information-circle',
  failed: 'alert-circle',
} as const;

export const getToastLabel = ({ text, detail }: Toast): string =>
  [text, detail].filter(Boolean).join('. ');

export function ToastCard({ toast }: { toast: Toast }) {
  const { kind, text, detail, onPress } = toast;
  const styles = useStyles();
  const content = (
    <View style={[styles.card, kind === 'failed' && styles.failed]}>
      <Icon name={ICONS[kind]} colour={kind === 'failed' ? 'paper' : 'nightLabel'} />
      <View style={styles.text}>
        <Txt kind="label" colour="nightHeading">
          {text}
        </Txt>
        {detail !== undefined && (
          <Txt kind="small" colour="nightBody">
            {detail}
          </Txt>
        )}
      </View>
    </View>
  );
  if (!onPress) return <View style={[styles.container, styles.passThrough]}>{content}</View>;

  const handlePress = () => {
    hideToast();
    onPress();
  };
  return (
    <Touchable label={getToastLabel(toast)} onPress={handlePress} style={styles.container}>
      {content}
    </Touchable>
  );
}

const useStyles = themed((palette) => ({
  container: { maxWidth: '100%' },
  passThrough: { pointerEvents: 'none' },
  card: {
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
