import { BlurView } from 'expo-blur';
import { memo, useEffect, useState } from 'react';
import { Animated, KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SchemeContext, size, space, themed, type Scheme } from '@/theme';
import { useSteadyCallback } from '@/utils/useSteadyCallback';

import { HoldContext } from './hold';
import { glide } from './motion';
import { SheetPanel, type SheetContent } from './SheetPanel';

const TRAVEL = 480;

export interface Layer extends SheetContent {
  id: string;
  scheme: Scheme;
  /** `onClose` asks a question first, so the sheet does not slide away. */
  asksFirst?: boolean;
  onClose(): void;
}

const Backdrop = memo(function Backdrop(props: { drop: Animated.Value; onPress(): void }) {
  const opacity = props.drop.interpolate({ inputRange: [0, TRAVEL], outputRange: [1, 0] });
  return (
    <Animated.View style={[StyleSheet.absoluteFill, { opacity }]} aria-hidden>
      <BlurView intensity={24} tint="dark" style={StyleSheet.absoluteFill} />
      <Pressable tabIndex={-1} onPress={props.onPress} style={useStyles().scrim} />
    </Animated.View>
  );
});

/** Shows the last of `layers`. The others keep their state beneath it. */
export function SheetStage({ layers, visible }: { layers: readonly Layer[]; visible: boolean }) {
  const styles = useStyles();
  const paddingTop = useSafeAreaInsets().top + space[4];
  const [isHeld, setHeld] = useState(false);
  const [drop] = useState(() => new Animated.Value(TRAVEL));
  const top = layers.at(-1);
  useEffect(() => glide(drop, 0).start(), [drop, top?.id]);

  const onDrag = useSteadyCallback((distance: number) => drop.setValue(distance));
  const onRelease = useSteadyCallback((dismisses: boolean) => {
    const leaving = dismisses && !isHeld ? top : undefined;
    if (leaving && layers.length === 1 && !leaving.asksFirst) {
      glide(drop, TRAVEL).start(() => leaving.onClose());
    } else {
      glide(drop, 0).start();
      leaving?.onClose();
    }
  });
  const dismiss = useSteadyCallback(() => onRelease(true));

  return (
    <Modal
      visible={visible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={top?.title}
      onRequestClose={dismiss}
    >
      <Backdrop drop={drop} onPress={dismiss} />
      <KeyboardAvoidingView behavior="padding" style={[styles.stage, { paddingTop }]}>
        <Animated.View
          onAccessibilityEscape={dismiss}
          style={[styles.column, { transform: [{ translateY: drop }] }]}
        >
          <HoldContext value={setHeld}>
            {layers.map((layer) => (
              <SchemeContext key={layer.id} value={layer.scheme}>
                <SheetPanel
                  {...layer}
                  isCovered={layer !== top}
                  onDrag={onDrag}
                  onRelease={onRelease}
                />
              </SchemeContext>
            ))}
          </HoldContext>
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themed((palette) => ({
  scrim: { flex: 1, backgroundColor: palette.scrim },
  stage: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', pointerEvents: 'box-none' },
  column: { width: '100%', maxWidth: size.column, flexShrink: 1 },
}));
