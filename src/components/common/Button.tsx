import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { COLORS, RADII } from '../../config/theme';
import { useDisplay } from '../../hooks/useDisplay';
import type { IconName } from '../../types/chalk';
import { ChalkText } from './ChalkText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  variant?: 'main' | 'quiet' | 'destructive';
  isDisabled?: boolean;
  /** Takes the height of the keys beside it, and fits a narrow cell. */
  isInKeypad?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'quiet',
  isDisabled,
  isInKeypad,
  style,
}: ButtonProps) {
  const { touchSize, typeScale } = useDisplay();
  const enabledColor = variant === 'quiet' ? 'chalk' : 'room';
  const color = isDisabled ? 'dim' : enabledColor;
  return (
    <Touchable
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        isDisabled ? styles.disabled : styles[variant],
        isInKeypad && styles.key,
        { minHeight: touchSize },
        style,
      ]}
    >
      {icon && <Icon name={icon} size={20 * typeScale} color={color} />}
      <ChalkText size={17} color={color} isBold isCentered style={styles.label}>
        {label}
      </ChalkText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: RADII.button,
  },
  key: { flexGrow: 1, paddingHorizontal: 4 },
  main: { backgroundColor: COLORS.yellow },
  quiet: { backgroundColor: COLORS.raised },
  destructive: { backgroundColor: COLORS.coral },
  disabled: { backgroundColor: COLORS.board },
  label: { flexShrink: 1 },
});
