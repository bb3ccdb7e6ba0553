import { memo, useDeferredValue, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWords } from '@/i18n/Words';
import { corner, space, themed } from '@/theme';

import { createLazyModule } from '../lazyModule';
import { RoundButton } from '../RoundButton';
import { Scroller } from '../Scroller';
import { Txt } from '../Txt';
import type { DragProps } from './DragToDismiss';

export const dragModule = createLazyModule(() => import('./DragToDismiss'));
const DragToDismiss = dragModule.createComponent('DragToDismiss', () => null);

export interface SheetContent {
  title: string;
  /** Stays in view below the content, which scrolls. */
  footer?: ReactNode;
  children?: ReactNode;
}

const Header = memo(function Header({ title, ...drag }: DragProps & { title: string }) {
  const { t } = useWords();
  const styles = useStyles();
  const hasMounted = useDeferredValue(true, false);
  return (
    <View style={styles.header}>
      <View style={styles.grip} />
      <Txt kind="title" role="heading" aria-level={2} style={styles.title}>
        {title}
      </Txt>
      {hasMounted && <DragToDismiss {...drag} />}
      <RoundButton icon="close" label={t('common.close')} onPress={() => drag.onRelease(true)} />
    </View>
  );
});

export function SheetPanel(props: SheetContent & DragProps & { isCovered: boolean }) {
  const { title, footer, children, isCovered, onDrag, onRelease } = props;
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + space[4];
  return (
    <View style={[styles.sheet, { paddingBottom }, isCovered && styles.covered]}>
      <Header title={title} onDrag={onDrag} onRelease={onRelease} />
      <Scroller contentContainerStyle={styles.content}>{children}</Scroller>
      {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}

const useStyles = themed((palette) => ({
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: corner.sheet,
    borderTopRightRadius: corner.sheet,
    borderTopWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  covered: { display: 'none' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space[3],
    paddingHorizontal: space[4],
    paddingTop: 22,
    paddingBottom: space[1],
  },
  grip: {
    position: 'absolute',
    top: 10,
    left: '50%',
    width: 40,
    height: 4,
    marginLeft: -20,
    borderRadius: corner.pill,
    backgroundColor: palette.outline,
  },
  title: { flex: 1 },
  content: { gap: space[3], paddingHorizontal: space[4], paddingVertical: space[1] },
  footer: { gap: space[2], paddingHorizontal: space[4], paddingTop: space[3] },
}));
