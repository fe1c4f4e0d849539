import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { COLORS, RADII } from '../../config/theme';
import { useDisplay } from '../../hooks/useDisplay';
import { useHardwareKeys } from '../../hooks/useHardwareKeys';
import { useLockSeconds } from '../../hooks/useLockSeconds';
import { useGateStore, useRuntime } from '../../hooks/useRuntime';
import { math } from '../../math/notation';
import { Random } from '../../math/random';
import { applyKey } from '../../practice/keypadEntry';
import { MAX_WRONG_ANSWERS } from '../../stores/gateStore';
import { Keypad } from '../answers/Keypad';
import { MathText } from '../board/MathText';
import { Button } from '../common/Button';
import { ChalkText } from '../common/ChalkText';
import { RingedIcon } from '../common/RingedIcon';
import { RoundButton } from '../common/RoundButton';
import { Screen } from '../layout/Screen';

export type GatePurpose = 'progress' | 'edit' | 'grade' | 'delete';

interface GateScreenProps {
  purpose: GatePurpose;
  onCancel: () => void;
}

const PRODUCT_LENGTH = 2;

function pickFactors(seed: number): [number, number] {
  const random = new Random(seed);
  return [random.pickInteger(6, 9), random.pickInteger(4, 9)];
}

export function GateScreen({ purpose, onCancel }: GateScreenProps) {
  const { translate, isLandscape, isPhoneLandscape, typeScale } = useDisplay();
  const { createSeed } = useRuntime().services;
  const wrongCount = useGateStore(state => state.lock.wrongCount);
  const recordAnswer = useGateStore(state => state.recordAnswer);
  const lockSeconds = useLockSeconds();
  const [[left, right], setFactors] = useState(() => pickFactors(createSeed()));
  const [entry, setEntry] = useState('');
  const isLocked = lockSeconds > 0;

  function pressKey(key: string) {
    setEntry(current =>
      isLocked ? '' : applyKey(current, key).slice(0, PRODUCT_LENGTH),
    );
  }

  function submitEntry() {
    if (entry !== '') {
      recordAnswer(Number(entry) === left * right);
      setEntry('');
      setFactors(pickFactors(createSeed()));
    }
  }

  useHardwareKeys(key => {
    const isKeypadKey = /^(\d|backspace)$/.test(key);
    if (isKeypadKey) {
      pressKey(key);
    } else if (key === 'enter') {
      submitEntry();
    }
    return isKeypadKey || key === 'enter';
  });

  return (
    <Screen>
      <RoundButton
        icon="close"
        label={translate('common.close')}
        onPress={onCancel}
      />
      <View style={[styles.layout, isLandscape && styles.sideBySide]}>
        <ScrollView style={styles.pane} contentContainerStyle={styles.question}>
          {!isPhoneLandscape && (
            <RingedIcon icon="lock-outline" color="yellow" size={68} />
          )}
          <ChalkText role="heading" size={24} isBold isCentered>
            {translate('gate.title')}
          </ChalkText>
          {isLocked ? (
            <ChalkText role="timer" size={19} color="coral" isCentered>
              {translate('gate.locked', { count: lockSeconds })}
            </ChalkText>
          ) : (
            <>
              <ChalkText size={15} color="dim" isCentered>
                {translate(`gate.${purpose}`)}
              </ChalkText>
              <MathText
                testID="gate-question"
                line={math`${left} × ${right}`}
                size={38}
              />
              <ChalkText
                accessibilityLiveRegion="polite"
                size={26}
                isCentered
                style={[styles.entry, { minWidth: 110 * typeScale }]}
              >
                {entry || ' '}
              </ChalkText>
            </>
          )}
          {wrongCount > 0 && (
            <ChalkText role="alert" size={14} color="coral" isCentered>
              {translate('gate.wrong', {
                count: MAX_WRONG_ANSWERS - wrongCount,
              })}
            </ChalkText>
          )}
        </ScrollView>
        <View style={isLandscape && [styles.pane, styles.centered]}>
          <Keypad
            isDigitsOnly
            isDisabled={isLocked}
            onKeyPress={pressKey}
            action={
              <Button
                isInKeypad
                variant="main"
                label={translate('gate.open')}
                isDisabled={isLocked}
                onPress={submitEntry}
              />
            }
          />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1, gap: 12 },
  sideBySide: { flexDirection: 'row' },
  pane: { flex: 1 },
  centered: { justifyContent: 'center' },
  question: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
  },
  entry: {
    padding: 8,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: COLORS.yellow,
    borderRadius: RADII.key,
  },
});
