import { StyleSheet, View } from 'react-native';
import { COLORS, RADII } from '../../config/theme';
import { useDisplay } from '../../hooks/useDisplay';
import { AVATAR_COLORS, type AvatarColor } from '../../types/records';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

interface ColorPickerProps {
  selectedColor: AvatarColor;
  onSelect: (color: AvatarColor) => void;
}

export function ColorPicker({ selectedColor, onSelect }: ColorPickerProps) {
  const { translate, touchSize } = useDisplay();
  return (
    <View
      role="radiogroup"
      aria-label={translate('form.color')}
      style={styles.swatches}
    >
      {AVATAR_COLORS.map(color => (
        <Touchable
          key={color}
          role="radio"
          aria-checked={color === selectedColor}
          aria-label={translate(`colors.${color}`)}
          onPress={() => onSelect(color)}
          style={[
            styles.swatch,
            {
              width: touchSize,
              height: touchSize,
              backgroundColor: COLORS[color],
            },
          ]}
        >
          {color === selectedColor && (
            <Icon name="check-bold" size={touchSize / 2} color="room" />
          )}
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', gap: 12 },
  swatch: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
