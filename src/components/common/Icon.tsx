import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import type { StyleProp, TextStyle } from 'react-native';
import { COLORS, type ColorName } from '../../config/theme';
import type { IconName } from '../../types/chalk';

interface IconProps {
  name: IconName;
  size: number;
  color?: ColorName;
  style?: StyleProp<TextStyle>;
}

/** Decorative: the control or figure around it carries the accessible name. */
export function Icon({ name, size, color = 'chalk', style }: IconProps) {
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={COLORS[color]}
      style={[{ lineHeight: size }, style]}
    />
  );
}
