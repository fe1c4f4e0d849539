import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform } from 'react-native';

interface AnimationOptions {
  durationMs: number;
  delayMs?: number;
  /** The animation plays again each time this changes, and rests at its end while this is 0. */
  playCount?: number;
}

/** A value that runs from 0 to 1, or jumps to 1 when the system asks for reduced motion. */
export function useAnimatedProgress({
  durationMs,
  delayMs = 0,
  playCount = 1,
}: AnimationOptions): Animated.Value {
  const [progress] = useState(
    () => new Animated.Value(playCount === 0 ? 1 : 0),
  );
  useEffect(() => {
    if (playCount === 0) {
      return undefined;
    }
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: durationMs,
      delay: delayMs,
      easing: Easing.out(Easing.quad),
      useNativeDriver: Platform.OS === 'ios' || Platform.OS === 'android',
    });
    progress.setValue(0);
    AccessibilityInfo.isReduceMotionEnabled().then(isReduced =>
      isReduced ? progress.setValue(1) : animation.start(),
    );
    return () => animation.stop();
  }, [progress, durationMs, delayMs, playCount]);
  return progress;
}
