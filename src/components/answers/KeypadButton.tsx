import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS, RADII } from '../../config/theme';
import type { KeypadKey } from '../../practice/keypadEntry';
import { ChalkText } from '../common/ChalkText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

interface KeypadButtonProps {
  keypadKey: KeypadKey;
  name: string;
  typeScale: number;
  onPress: (key: KeypadKey) => void;
  isDisabled?: boolean;
}

/** Reads no context, so that a language switch renders only the keys whose names change. */
export const KeypadButton = memo(function KeypadButton({
  keypadKey,
  name,
  typeScale,
  onPress,
  isDisabled,
}: KeypadButtonProps) {
  function renderFace() {
    if (keypadKey === 'backspace') {
      return <Icon name="backspace-outline" size={22 * typeScale} />;
    }
    if (keypadKey === '/') {
      return (
        <View style={[styles.fraction, { transform: [{ scale: typeScale }] }]}>
          <View style={styles.fractionPart} />
          <View style={styles.fractionBar} />
          <View style={styles.fractionPart} />
        </View>
      );
    }
    return (
      <ChalkText size={23} maxFontSizeMultiplier={1.4}>
        {keypadKey.replace('-', '−')}
      </ChalkText>
    );
  }

  return (
    <Touchable
      aria-label={name}
      disabled={isDisabled}
      onPress={() => onPress(keypadKey)}
      style={[styles.key, isDisabled && styles.disabled]}
    >
      {renderFace()}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.key,
    backgroundColor: COLORS.raised,
  },
  disabled: { opacity: 0.4 },
  fraction: { alignItems: 'center', gap: 3 },
  fractionPart: {
    width: 9,
    height: 9,
    borderWidth: 1.3,
    borderColor: COLORS.chalk,
    borderRadius: 2,
  },
  fractionBar: {
    width: 20,
    height: 2,
    borderRadius: 1,
    backgroundColor: COLORS.chalk,
  },
});
