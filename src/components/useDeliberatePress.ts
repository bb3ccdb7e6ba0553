import { useId } from 'react';
import { Platform, type GestureResponderEvent, type NativeTouchEvent } from 'react-native';

const DOUBLE_TAP = { milliseconds: 500, distance: 24 };

let last: { control: string; touch?: NativeTouchEvent } | undefined;

function isSecondTap(touch: NativeTouchEvent, first: NativeTouchEvent): boolean {
  // A browser counts the clicks itself.
  if (Platform.OS === 'web') return 'detail' in touch && touch.detail === 2;
  return (
    touch.timestamp - first.timestamp < DOUBLE_TAP.milliseconds &&
    Math.hypot(touch.pageX - first.pageX, touch.pageY - first.pageY) < DOUBLE_TAP.distance
  );
}

/** Ignores the second half of a double tap when another control has come under the finger. */
export function useDeliberatePress(onPress?: ((event: GestureResponderEvent) => void) | null) {
  const control = useId();
  return (event: GestureResponderEvent): void => {
    const touch = event.nativeEvent;
    if (last?.touch && last.control !== control && isSecondTap(touch, last.touch)) return;
    last = { control, touch };
    onPress?.(event);
  };
}
