import { useRef, useState } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'onPressIn' | 'onPressOut'
> {
  style?: StyleProp<ViewStyle>;
}

/** The finger hides a small button until it lifts. The delay also lets the press's own result paint first. */
const RELEASE_DELAY_MS = 100;

/** A button that shows it is pressed. */
export function Touchable({ style, ...props }: TouchableProps) {
  const [isPressed, setPressed] = useState(false);
  const releaseTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  function showPress() {
    clearTimeout(releaseTimer.current);
    setPressed(true);
  }

  function scheduleRelease() {
    releaseTimer.current = setTimeout(
      () => setPressed(false),
      RELEASE_DELAY_MS,
    );
  }

  return (
    <Pressable
      role="button"
      {...props}
      onPressIn={showPress}
      onPressOut={scheduleRelease}
      style={[style, isPressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
});
