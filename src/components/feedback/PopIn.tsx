import type { ReactNode } from 'react';
import { Animated, type StyleProp, type ViewStyle } from 'react-native';
import { useAnimatedProgress } from '../../hooks/useAnimatedProgress';

interface PopInProps {
  children: ReactNode;
  delayMs?: number;
  style?: StyleProp<ViewStyle>;
}

export function PopIn({ children, delayMs, style }: PopInProps) {
  const progress = useAnimatedProgress({ durationMs: 300, delayMs });
  const scale = progress.interpolate({
    inputRange: [0, 0.7, 1],
    outputRange: [0.4, 1.15, 1],
  });
  return (
    <Animated.View
      style={[style, { opacity: progress, transform: [{ scale }] }]}
    >
      {children}
    </Animated.View>
  );
}
