import { StyleSheet } from 'react-native';
import { useDisplay } from '../../hooks/useDisplay';
import type { IconName } from '../../types/chalk';
import { ChalkText } from '../common/ChalkText';
import { Icon } from '../common/Icon';
import { RoundButton } from '../common/RoundButton';
import { Touchable } from '../common/Touchable';

interface ToolButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** An icon on a phone, with its label too where a tablet has room. */
export function ToolButton({ icon, label, onPress }: ToolButtonProps) {
  const { isTablet, touchSize } = useDisplay();
  if (!isTablet) {
    return (
      <RoundButton
        isBare
        icon={icon}
        color="dim"
        label={label}
        onPress={onPress}
      />
    );
  }
  return (
    <Touchable
      onPress={onPress}
      style={[styles.button, { minHeight: touchSize }]}
    >
      <Icon name={icon} size={touchSize / 2} color="dim" />
      <ChalkText
        size={12}
        color="dim"
        maxFontSizeMultiplier={1.3}
        style={styles.label}
      >
        {label}
      </ChalkText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: 16,
    paddingRight: 4,
  },
  label: { flexShrink: 1 },
});
