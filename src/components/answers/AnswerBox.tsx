import { StyleSheet, View } from 'react-native';
import { COLORS, TOUCH_SIZE } from '../../config/theme';
import { useDisplay } from '../../hooks/useDisplay';
import { useResponse } from '../../hooks/useResponse';
import { NO_BREAK_SPACE, type Run } from '../../wording/typeset';
import { MathRow } from '../board/MathRow';
import type { MathFont } from '../board/TextRuns';
import { Touchable } from '../common/Touchable';

interface AnswerBoxProps {
  index: number;
  font: MathFont;
  isCorrect: boolean;
}

/** Entries longer than this shrink, so that the longest one fits a small phone. */
const FULL_SIZE_LENGTH = 7;
/** A box in an exponent is drawn this small, and its touch area reaches beyond it. */
const MIN_BOX_HEIGHT = 30;

function typesetEntry(entry: string): Run[] {
  const createText = (text: string): Run[] => [
    { kind: 'text', text: text.replace('-', '−') || NO_BREAK_SPACE },
  ];
  const [numerator, denominator] = entry.replace('-', '').split('/');
  if (denominator === undefined) {
    return createText(entry);
  }
  const fraction: Run = {
    kind: 'fraction',
    numerator: createText(numerator),
    denominator: createText(denominator),
  };
  return entry.startsWith('-') ? [...createText('-'), fraction] : [fraction];
}

export function AnswerBox({ index, font, isCorrect }: AnswerBoxProps) {
  const { translate } = useDisplay();
  const entry = useResponse(state => state.response.entries?.[index] ?? '');
  const isActive =
    useResponse(state => state.activeBoxIndex === index) && !isCorrect;
  const isSelected =
    useResponse(state => state.replacement !== undefined) &&
    isActive &&
    /\d/.test(entry);
  const selectBox = useResponse(state => state.selectBox);
  const size =
    font.size * Math.sqrt(Math.min(1, FULL_SIZE_LENGTH / entry.length));
  const minHeight = Math.max(MIN_BOX_HEIGHT, font.size * 1.65);
  return (
    <Touchable
      testID="answer-box"
      aria-label={translate('keypad.box', {
        position: index + 1,
        entry: entry || translate('keypad.empty'),
      })}
      onPress={() => selectBox(index)}
      hitSlop={Math.max(2, (TOUCH_SIZE.standard - minHeight) / 2)}
      style={[
        styles.box,
        isActive && styles.active,
        isSelected && styles.selected,
        isCorrect && styles.correct,
        { minWidth: minHeight * 1.15, minHeight },
      ]}
    >
      <MathRow
        runs={typesetEntry(entry)}
        font={{ size, color: isCorrect ? 'mint' : 'chalk' }}
      />
      {isActive && !isSelected && (
        <View style={[styles.caret, { height: font.size }]} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: 4,
    marginVertical: 2,
    paddingHorizontal: 6,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: COLORS.dim,
    borderRadius: 10,
  },
  active: { borderColor: COLORS.yellow },
  selected: { backgroundColor: COLORS.raised },
  correct: { borderColor: COLORS.mint, borderStyle: 'solid' },
  caret: {
    width: 2,
    marginLeft: 1,
    borderRadius: 1,
    backgroundColor: COLORS.yellow,
  },
});
