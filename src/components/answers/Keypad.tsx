import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TOUCH_SIZE } from '../../config/theme';
import { useDisplay, type Display } from '../../hooks/useDisplay';
import { useStableCallback } from '../../hooks/useStableCallback';
import type { MessageKey } from '../../i18n/translate';
import type { KeypadKey } from '../../practice/keypadEntry';
import { KEY_GAP } from '../layout/boardMetrics';
import { KeypadButton } from './KeypadButton';

interface KeypadProps {
  onKeyPress: (key: KeypadKey) => void;
  /** Fills the rest of the last row. */
  action: ReactNode;
  isDigitsOnly?: boolean;
  isDisabled?: boolean;
}

const KEY_ROWS = {
  tall: {
    full: ['7 8 9 backspace', '4 5 6 -', '1 2 3 /', '0 .'],
    digitsOnly: ['7 8 9', '4 5 6', '1 2 3', 'backspace 0'],
  },
  short: {
    full: ['1 2 3 4 5 backspace', '6 7 8 9 0 /', '- .'],
    digitsOnly: ['1 2 3 4 5', '6 7 8 9 0', 'backspace'],
  },
};

const KEY_NAMES: Partial<Record<KeypadKey, MessageKey>> = {
  backspace: 'keypad.backspace',
  '.': 'keypad.point',
  '-': 'keypad.minus',
  '/': 'keypad.fractionBar',
};

function getKeyHeight({ isLandscape, isTablet, touchSize }: Display): number {
  if (!isLandscape) {
    return touchSize;
  }
  return isTablet ? 88 : TOUCH_SIZE.standard;
}

export function Keypad({
  onKeyPress,
  action,
  isDigitsOnly,
  isDisabled,
}: KeypadProps) {
  const display = useDisplay();
  const rows = KEY_ROWS[display.isShort ? 'short' : 'tall'][
    isDigitsOnly ? 'digitsOnly' : 'full'
  ].map(row => row.split(' '));
  const pressKey = useStableCallback(onKeyPress);
  const keyWidth = `${100 / rows[0].length}%` as const;
  const minHeight = getKeyHeight(display) + KEY_GAP;
  return (
    <View style={styles.keypad}>
      {rows.map((keys, rowIndex) => (
        <View key={rowIndex} style={[styles.row, { minHeight }]}>
          {keys.map(key => (
            <View key={key} style={[styles.cell, { width: keyWidth }]}>
              <KeypadButton
                keypadKey={key}
                name={KEY_NAMES[key] ? display.translate(KEY_NAMES[key]) : key}
                typeScale={display.typeScale}
                onPress={pressKey}
                isDisabled={isDisabled}
              />
            </View>
          ))}
          {rowIndex === rows.length - 1 && (
            <View style={[styles.cell, styles.action]}>{action}</View>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { marginLeft: -KEY_GAP, marginTop: -KEY_GAP },
  row: { flexDirection: 'row' },
  cell: { paddingLeft: KEY_GAP, paddingTop: KEY_GAP },
  action: { flex: 1 },
});
