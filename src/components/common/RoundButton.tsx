import { StyleSheet } from 'react-native';
import { COLORS, RADII, TOUCH_SIZE, type ColorName } from '../../config/theme';
import { useDisplay } from '../../hooks/useDisplay';
import type { IconName } from '../../types/chalk';
import { ChalkText } from './ChalkText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface RoundButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** Shown when there is no icon. */
  mark?: string;
  color?: ColorName;
  isBare?: boolean;
}

export function RoundButton({
  label,
  onPress,
  icon,
  mark = '',
  color = 'chalk',
  isBare,
}: RoundButtonProps) {
  const { isTablet, touchSize } = useDisplay();
  const size = isTablet ? TOUCH_SIZE.young : TOUCH_SIZE.standard;
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      hitSlop={(touchSize - size) / 2}
      style={[
        styles.button,
        !isBare && styles.filled,
        { width: size, height: size },
      ]}
    >
      {icon ? (
        <Icon name={icon} size={size / 2} color={color} />
      ) : (
        <ChalkText size={15} color={color} allowFontScaling={false}>
          {mark}
        </ChalkText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  filled: { backgroundColor: COLORS.raised },
});
