import { BlurView } from 'expo-blur';
import { memo, useEffect, useState } from 'react';
import { Animated, KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { SchemeContext, size, space, themed } from '@/theme';
import { useSteadyCallback } from '@/utils/useSteadyCallback';

import { ModalToastHost } from '../ToastHost';
import { useDeliberatePress } from '../useDeliberatePress';
import type { DragProps } from './DragToDismiss';
import { HoldContext } from './hold';
import { topOf, useLayers } from './layers';
import { glide } from './motion';
import { SheetPanel } from './SheetPanel';

const TRAVEL = 480;

const Backdrop = memo(function Backdrop(props: { drop: Animated.Value; onPress(): void }) {
  const opacity = props.drop.interpolate({ inputRange: [0, TRAVEL], outputRange: [1, 0] });
  return (
    <>
      {/* Inside a fading view, a blur has nothing behind it to work on. */}
      <BlurView intensity={24} tint="dark" style={StyleSheet.absoluteFill} />
      <Animated.View style={[StyleSheet.absoluteFill, { opacity }]} aria-hidden>
        <Pressable
          tabIndex={-1}
          onPress={useDeliberatePress(props.onPress)}
          style={useStyles().scrim}
        />
      </Animated.View>
    </>
  );
});

/** Only this is drawn again while a sheet's content changes. */
function LayerPanel({ id, ...panel }: DragProps & { id: string; isCovered: boolean }) {
  const layer = useStore(useLayers(), (layers) => layers.get(id));
  if (!layer) return null;
  return (
    <SchemeContext value={layer.scheme}>
      <SheetPanel {...layer} {...panel} />
    </SchemeContext>
  );
}

/** Shows the latest sheet. The others keep their state beneath it. */
export function SheetStage({ visible }: { visible: boolean }) {
  const layers = useLayers();
  const ids = useStore(
    layers,
    useShallow((open) => [...open.keys()]),
  );
  const styles = useStyles();
  const paddingTop = useSafeAreaInsets().top + space[4];
  const [isHeld, setHeld] = useState(false);
  const [drop] = useState(() => new Animated.Value(TRAVEL));
  const title = useStore(layers, (open) => topOf(open)?.title);
  const topId = ids.at(-1);
  useEffect(() => glide(drop, 0).start(), [drop, topId]);

  const onDrag = useSteadyCallback((distance: number) => drop.setValue(distance));
  const onRelease = useSteadyCallback((dismisses: boolean) => {
    const leaving = dismisses && !isHeld ? topOf(layers.getState()) : undefined;
    if (leaving && ids.length === 1 && !leaving.asksFirst) {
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
      aria-label={title}
      onRequestClose={dismiss}
    >
      <Backdrop drop={drop} onPress={dismiss} />
      <KeyboardAvoidingView behavior="padding" style={[styles.stage, { paddingTop }]}>
        <Animated.View
          onAccessibilityEscape={dismiss}
          style={[styles.column, { transform: [{ translateY: drop }] }]}
        >
          <HoldContext value={setHeld}>
            {ids.map((id) => (
              <LayerPanel
                key={id}
                id={id}
                isCovered={id !== topId}
                onDrag={onDrag}
                onRelease={onRelease}
              />
            ))}
          </HoldContext>
        </Animated.View>
      </KeyboardAvoidingView>
      <ModalToastHost />
    </Modal>
  );
}

const useStyles = themed((palette) => ({
  scrim: { flex: 1, backgroundColor: palette.scrim },
  stage: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', pointerEvents: 'box-none' },
  column: { width: '100%', maxWidth: size.column, flexShrink: 1 },
}));
