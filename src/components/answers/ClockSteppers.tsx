import { StyleSheet, View } from 'react-native';
import { COLORS, RADII } from '../../config/theme';
import {
  HAND_COLORS,
  type ClockHand,
} from '../../figures/diagrams/common/clock';
import { useDisplay } from '../../hooks/useDisplay';
import { useResponseStore } from '../../hooks/useResponse';
import { addMinutes, getInitialTime } from '../../practice/clockHands';
import type { TimeAnswer } from '../../questions/answers';
import { ChalkText } from '../common/ChalkText';
import { RoundButton } from '../common/RoundButton';
import { KEY_GAP } from '../layout/boardMetrics';

interface ClockSteppersProps {
  answer: TimeAnswer;
}

const HANDS: ClockHand[] = ['hour', 'minute'];

/** Sets the clock without dragging. */
export function ClockSteppers({ answer }: ClockSteppersProps) {
  const { translate, isLandscape } = useDisplay();
  const responseStore = useResponseStore();

  function stepHand(hand: ClockHand, direction: 1 | -1) {
    const { response, setResponse } = responseStore.getState();
    setResponse({
      time: addMinutes(
        response.time ?? getInitialTime(answer),
        direction * (hand === 'hour' ? 60 : answer.minuteStep),
      ),
    });
  }

  return (
    <View style={[styles.steppers, !isLandscape && styles.sideBySide]}>
      {HANDS.map(hand => (
        <View key={hand} style={styles.stepper}>
          <RoundButton
            icon="minus"
            label={translate(`clock.${hand}Back`)}
            onPress={() => stepHand(hand, -1)}
          />
          <ChalkText
            size={13}
            color={HAND_COLORS[hand]}
            maxFontSizeMultiplier={1.2}
          >
            {translate(`clock.${hand}`)}
          </ChalkText>
          <RoundButton
            icon="plus"
            label={translate(`clock.${hand}Forward`)}
            onPress={() => stepHand(hand, 1)}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  steppers: { gap: KEY_GAP },
  sideBySide: { flexDirection: 'row' },
  stepper: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    borderRadius: RADII.pill,
    backgroundColor: COLORS.board,
  },
});
