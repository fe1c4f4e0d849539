import type { ReactNode } from 'react';
import { Animated, type StyleProp, type ViewStyle } from 'react-native';
import { useAnimatedProgress } from '../../hooks/useAnimatedProgress';

interface WobbleProps {
  children: ReactNode;
  /** Wobbles each time this changes to a value other than 0. */
  playCount: number;
  style?: StyleProp<ViewStyle>;
}

export function Wobble({ children, playCount, style }: WobbleProps) {
  const progress = useAnimatedProgress({ durationMs: 420, playCount });
  const translateX = progress.interpolate({
    inputRange: [0, 0.25, 0.5, 0.75, 1],
    outputRange: [0, -6, 5, -3, 0],
  });
  return (
    <Animated.View style={[style, { transform: [{ translateX }] }]}>
      {children}
    </Animated.View>
  );
}
