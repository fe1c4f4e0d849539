import { ScrollView, StyleSheet, View } from 'react-native';
import { COLORS, RADII, TOUCH_SIZE } from '../../config/theme';
import { useDisplay } from '../../hooks/useDisplay';
import type { IconName } from '../../types/chalk';
import { ChalkText } from './ChalkText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  /** For screen readers, where the label is abbreviated. */
  fullLabel?: string;
  icon?: IconName;
}

interface OptionGroupProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  selectedValue: Value | undefined;
  onSelect: (value: Value) => void;
  /** Segments share a track, keys stand apart, and chips scroll sideways. */
  variant?: 'segments' | 'keys' | 'chips';
}

export function OptionGroup<Value>({
  label,
  options,
  selectedValue,
  onSelect,
  variant = 'segments',
}: OptionGroupProps<Value>) {
  const { typeScale, isTablet } = useDisplay();
  const minHeight = isTablet ? TOUCH_SIZE.young : TOUCH_SIZE.standard;
  const group = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, variant === 'segments' && styles.track]}
    >
      {options.map(option => {
        const isSelected = option.value === selectedValue;
        const color = isSelected ? 'room' : 'chalk';
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.fullLabel ?? option.label}
            onPress={() => onSelect(option.value)}
            style={[
              styles.option,
              styles[variant],
              isSelected && styles.selected,
              { minHeight },
            ]}
          >
            {option.icon && (
              <Icon name={option.icon} size={17 * typeScale} color={color} />
            )}
            <ChalkText
              size={variant === 'keys' ? 17 : 14}
              color={color}
              isCentered
              maxFontSizeMultiplier={1.6}
              style={styles.label}
            >
              {option.label}
            </ChalkText>
          </Touchable>
        );
      })}
    </View>
  );
  return variant === 'chips' ? (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
    >
      {group}
    </ScrollView>
  ) : (
    group
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  group: { flexDirection: 'row', gap: 6 },
  track: {
    flexWrap: 'wrap',
    gap: 0,
    borderRadius: RADII.key,
    backgroundColor: COLORS.raised,
  },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: RADII.key,
  },
  segments: { flexGrow: 1, paddingHorizontal: 6 },
  keys: { flexGrow: 1, flexShrink: 1, backgroundColor: COLORS.raised },
  chips: {
    paddingHorizontal: 16,
    borderWidth: 2,
    borderColor: COLORS.raised,
    borderRadius: RADII.pill,
  },
  selected: { borderColor: COLORS.chalk, backgroundColor: COLORS.chalk },
  label: { flexShrink: 1, minWidth: 20 },
});
