import { Animated, StyleSheet } from 'react-native';
import { COLORS, RADII } from '../../config/theme';
import { useAnimatedProgress } from '../../hooks/useAnimatedProgress';
import { Icon } from '../common/Icon';

const PULSE_TIMES = [0, 0.3, 0.55, 0.75, 0.89, 0.97, 1];

export function PulsingPointer() {
  const progress = useAnimatedProgress({ durationMs: 3000 });
  const scale = progress.interpolate({
    inputRange: PULSE_TIMES,
    outputRange: PULSE_TIMES.map((_, index) => (index % 2 === 0 ? 1 : 1.3)),
  });
  return (
    <Animated.View
      testID="pointer"
      style={[styles.pointer, { transform: [{ scale }] }]}
    >
      <Icon name="hand-pointing-up" size={36} color="room" />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  // Centered under the input, so that it favors no option.
  pointer: {
    position: 'absolute',
    bottom: 44,
    alignSelf: 'center',
    padding: 4,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.chalk,
    pointerEvents: 'none',
  },
});
