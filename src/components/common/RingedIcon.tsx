import { StyleSheet, View } from 'react-native';
import { COLORS, RADII } from '../../config/theme';
import { useDisplay } from '../../hooks/useDisplay';
import type { ChalkColor, IconName } from '../../types/chalk';
import { Icon } from './Icon';

interface RingedIconProps {
  icon: IconName;
  color: ChalkColor;
  size: number;
}

export function RingedIcon({ icon, color, size }: RingedIconProps) {
  const diameter = size * useDisplay().typeScale;
  return (
    <View
      style={[
        styles.ring,
        { width: diameter, height: diameter, borderColor: COLORS[color] },
      ]}
    >
      <Icon name={icon} size={diameter * 0.56} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADII.pill,
  },
});
