import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Mark } from '@/components/Mark';
import { RoundButton } from '@/components/RoundButton';
import { Scroller } from '@/components/Scroller';
import { Txt } from '@/components/Txt';
import { useWords } from '@/i18n/Words';
import { size, space, themed } from '@/theme';

import { OfflineBanner, type Freshness } from './OfflineBanner';

interface ScreenLayout extends Freshness {
  title: string;
  /** A `RoundButton` opposite the back button. */
  action?: ReactNode;
  /** The main action, fixed at the bottom and kept clear of the keyboard. */
  footer?: ReactNode;
  /** The child is a list that scrolls by itself, padded with `LIST_PADDING`. */
  holdsList?: boolean;
  onBack?: () => void;
}

export const LIST_PADDING = { paddingHorizontal: space[4], paddingBottom: space[6] };

/** An inner screen: a round back button, a title, content and a footer. */
export function Screen(props: PropsWithChildren<ScreenLayout>) {
  const { title, action, footer, holdsList, syncedAt, children } = props;
  const navigation = useNavigation();
  const { t } = useWords();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { key } = useRoute();
  const isRoot = useNavigationState(({ routes }) => routes[0]?.key === key);
  const onBack = props.onBack ?? (isRoot ? undefined : navigation.goBack);
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.header, { marginTop: insets.top }]}>
        <View style={styles.corner}>
          {onBack ? (
            <RoundButton icon="chevron-back" label={t('common.back')} onPress={onBack} />
          ) : (
            <Mark />
          )}
        </View>
        <Txt kind="heading" role="heading" centred numberOfLines={2} style={styles.title}>
          {title}
        </Txt>
        <View style={styles.corner}>{action}</View>
      </View>
      <OfflineBanner syncedAt={syncedAt} />
      {holdsList ? (
        children
      ) : (
        <Scroller contentContainerStyle={styles.content}>{children}</Scroller>
      )}
      <View style={Boolean(footer) && styles.footer}>
        {footer}
        <View style={{ height: insets.bottom }} />
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themed((palette) => ({
  screen: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space[2],
    paddingHorizontal: space[4],
    paddingVertical: space[3],
  },
  corner: { minWidth: size.touch, minHeight: size.touch, justifyContent: 'center' },
  title: { flex: 1 },
  content: { ...LIST_PADDING, gap: space[3] },
  footer: {
    gap: space[2],
    paddingHorizontal: space[4],
    paddingTop: space[3],
    paddingBottom: space[2],
    borderTopWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
}));
