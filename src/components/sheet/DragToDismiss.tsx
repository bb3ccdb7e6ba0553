import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';

const DISMISS_DISTANCE = 90;
const DISMISS_SPEED = 800;

export interface DragProps {
  onDrag(distance: number): void;
  onRelease(dismisses: boolean): void;
}

/** Fills its parent with a surface that can be pulled down. */
export function DragToDismiss({ onDrag, onRelease }: DragProps) {
  const pan = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .onUpdate(({ translationY }) => onDrag(Math.max(0, translationY)))
        .onEnd(({ translationY, velocityY }) =>
          onRelease(translationY > DISMISS_DISTANCE || velocityY > DISMISS_SPEED),
        ),
    [onDrag, onRelease],
  );
  // On Android a modal is a window of its own, so it needs its own gesture root.
  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={pan}>
        <View collapsable={false} style={StyleSheet.absoluteFill} />
      </GestureDetector>
    </GestureHandlerRootView>
  );
}
