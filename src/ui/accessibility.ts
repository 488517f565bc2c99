import { createContext, use, useEffect, useState } from 'react';
import {
  AccessibilityInfo,
  Animated,
  Easing,
  useAnimatedValue,
  useWindowDimensions,
} from 'react-native';

const LARGE_TEXT_SCALE = 1.3;
const TRANSITION_MS = 220;

/** Caps text in bars and banners, which cannot scroll. iOS caps its own bars likewise. */
export const MAX_BAR_TEXT_SCALE = 1.35;

export const ReduceMotionContext = createContext(false);

/** Returns true at the Dynamic Type sizes where rows must stack. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_TEXT_SCALE;
}

/** Reads the system setting. Components read ReduceMotionContext, which needs no async call. */
export function useReduceMotionSetting(): boolean {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsEnabled);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsEnabled);
    return () => subscription.remove();
  }, []);
  return isEnabled;
}

/** Returns a value that eases to targetValue, or jumps to it under Reduce Motion. */
export function useEasedValue(targetValue: number, initialValue = targetValue): Animated.Value {
  const isMotionReduced = use(ReduceMotionContext);
  const value = useAnimatedValue(isMotionReduced ? targetValue : initialValue);
  useEffect(() => {
    const animation = Animated.timing(value, {
      toValue: targetValue,
      duration: isMotionReduced ? 0 : TRANSITION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, targetValue, value]);
  return value;
}

/** Has VoiceOver speak message after its current speech, which would otherwise be cut off. */
export function queueAnnouncement(message: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}

/** Has VoiceOver speak message whenever it changes. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message !== undefined) {
      queueAnnouncement(message);
    }
  }, [message]);
}
