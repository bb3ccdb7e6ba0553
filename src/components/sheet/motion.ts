import { AccessibilityInfo, Animated, Easing, Platform } from 'react-native';

let prefersStillness = false;
const remember = (isReduced: boolean) => void (prefersStillness = isReduced);
void AccessibilityInfo.isReduceMotionEnabled().then(remember);
AccessibilityInfo.addEventListener('reduceMotionChanged', remember);

/** The app's one movement. It takes no time for someone who has asked for less motion. */
export const glide = (value: Animated.Value, toValue: number) =>
  Animated.timing(value, {
    toValue,
    duration: prefersStillness ? 0 : 180,
    easing: Easing.out(Easing.cubic),
    useNativeDriver: Platform.OS !== 'web',
  });
