import { Animated, StyleSheet } from 'react-native';
import { COLORS, RADII } from '../../config/theme';
import { useAnimatedProgress } from '../../hooks/useAnimatedProgress';
import { Icon } from '../common/Icon';

interface PulsingPointerProps {
  target: 'input' | 'check';
}

const SWEEP_DISTANCE = 220;
const PULSE_TIMES = [0, 0.3, 0.55, 0.75, 0.89, 0.97, 1];

export function PulsingPointer({ target }: PulsingPointerProps) {
  const progress = useAnimatedProgress({ durationMs: 3000 });
  const scale = progress.interpolate({
    inputRange: PULSE_TIMES,
    outputRange: PULSE_TIMES.map((_, index) => (index % 2 === 0 ? 1 : 1.3)),
  });
  // It sweeps along the input and then rests on Check, so that it favors no option.
  const translateX = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [target === 'input' ? -SWEEP_DISTANCE : 0, 0],
  });
  const translateY = progress.interpolate({
    inputRange: [0, 0.9, 1],
    outputRange: target === 'input' ? [-40, -40, 0] : [0, 0, 0],
  });
  return (
    <Animated.View
      testID="pointer"
      style={[
        styles.pointer,
        { transform: [{ translateX }, { translateY }, { scale }] },
      ]}
    >
      <Icon name="gesture-tap" size={36} color="room" />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  pointer: {
    position: 'absolute',
    bottom: 10,
    right: 12,
    padding: 4,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.chalk,
    pointerEvents: 'none',
  },
});
