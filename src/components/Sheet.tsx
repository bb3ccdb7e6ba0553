import { BlurView } from 'expo-blur';
import {
  Suspense,
  createContext,
  use,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { Animated, KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWords } from '@/i18n/Words';
import { corner, size, space, themed } from '@/theme';

import { lazyModule } from './lazy';
import { glide } from './motion';
import { RoundButton } from './RoundButton';
import { Scroller } from './Scroller';
import { Txt } from './Txt';

export const sheetGestures = lazyModule(() => import('./DragToDismiss'));
const DragToDismiss = sheetGestures.component('DragToDismiss');

const TRAVEL = 480;

/** False while another screen lies over the one that a sheet belongs to. */
export const InFrontContext = createContext(true);

const CoverContext = createContext<((isCovered: boolean) => void) | null>(null);

/** Tells the sheet beneath, if there is one, to hide from screen readers meanwhile. */
function useCovering(): void {
  const setCovered = use(CoverContext);
  useEffect(() => {
    setCovered?.(true);
    return () => setCovered?.(false);
  }, [setCovered]);
}

interface SheetProps {
  title: string;
  onClose(): void;
  /** Stays in view below the content, which scrolls. */
  footer?: ReactNode;
  /** While it holds typed text, a stray tap or drag does not close it. */
  holdsTyping?: boolean;
}

/** Open for as long as it is rendered. A sheet opened from a sheet is rendered inside it. */
export function Sheet(props: PropsWithChildren<SheetProps>) {
  const { title, onClose, footer, holdsTyping = false, children } = props;
  const { t } = useWords();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isCovered, setCovered] = useState(false);
  useCovering();
  const [drop] = useState(() => new Animated.Value(TRAVEL));
  const [motion] = useState(() => ({
    backdrop: { opacity: drop.interpolate({ inputRange: [0, TRAVEL], outputRange: [1, 0] }) },
    sheet: { transform: [{ translateY: drop }] },
  }));
  useEffect(() => glide(drop, 0).start(), [drop]);
  const close = () => glide(drop, TRAVEL).start(() => onClose());

  return (
    <Modal
      visible={use(InFrontContext)}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      aria-hidden={isCovered}
      onRequestClose={close}
    >
      <Animated.View style={[StyleSheet.absoluteFill, motion.backdrop]} aria-hidden>
        <BlurView intensity={24} tint="dark" style={StyleSheet.absoluteFill} />
        <Pressable tabIndex={-1} disabled={holdsTyping} onPress={close} style={styles.scrim} />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.stage, { paddingTop: insets.top + space[4] }]}
      >
        <Animated.View
          onAccessibilityEscape={close}
          style={[styles.sheet, { paddingBottom: insets.bottom + space[4] }, motion.sheet]}
        >
          <View style={styles.header}>
            <View style={styles.grip} />
            <Txt kind="title" role="heading" aria-level={2} style={styles.title}>
              {title}
            </Txt>
            <Suspense>
              <DragToDismiss
                onDrag={(distance) => drop.setValue(distance)}
                onRelease={(dismisses) =>
                  dismisses && !holdsTyping ? close() : glide(drop, 0).start()
                }
              />
            </Suspense>
            <RoundButton icon="close" label={t('common.close')} onPress={close} />
          </View>
          <Scroller contentContainerStyle={styles.content}>
            <CoverContext value={setCovered}>{children}</CoverContext>
          </Scroller>
          {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themed((palette) => ({
  scrim: { flex: 1, backgroundColor: palette.scrim },
  stage: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', pointerEvents: 'box-none' },
  sheet: {
    width: '100%',
    maxWidth: size.column,
    flexShrink: 1,
    borderTopLeftRadius: corner.sheet,
    borderTopRightRadius: corner.sheet,
    borderTopWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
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
