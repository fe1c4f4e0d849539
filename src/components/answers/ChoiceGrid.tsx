import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDisplay } from '../../hooks/useDisplay';
import { useQuestionEvents } from '../../hooks/useQuestionEvents';
import { useResponse } from '../../hooks/useResponse';
import type { Choice } from '../../questions/answers';
import type { Question } from '../../questions/question';
import { getChoiceWords } from '../../questions/questionText';
import { KEY_GAP } from '../layout/boardMetrics';
import { arrangeChoices, DESCRIPTION_LAYOUT } from './choiceLayout';
import { ChoiceTile } from './ChoiceTile';

interface ChoiceGridProps {
  question: Question;
  choices: readonly Choice[];
  isAnswered: boolean;
  showsNumberWords: boolean;
  usesDescriptions?: boolean;
}

/** About how many characters of number words fit across a row of options. */
const CHARACTERS_PER_ROW = 44;

export function ChoiceGrid({
  question,
  choices,
  isAnswered,
  showsNumberWords,
  usesDescriptions,
}: ChoiceGridProps) {
  const display = useDisplay();
  const { onSpeak } = useQuestionEvents();
  const setResponse = useResponse(state => state.setResponse);
  const layout = useMemo(
    () =>
      usesDescriptions
        ? DESCRIPTION_LAYOUT
        : arrangeChoices(choices, question.diagram !== undefined, display),
    [usesDescriptions, choices, question, display],
  );

  const numberWords = choices.map(choice =>
    showsNumberWords ? getChoiceWords(question, choice) : '',
  );
  const mayWordsWrap = numberWords.some(
    ({ length }) => length * layout.columnCount > CHARACTERS_PER_ROW,
  );

  function selectChoice(choiceIndex: number, spokenName: string) {
    setResponse({ choiceIndex });
    if (display.isYoung && !question.hidesNumberWords) {
      onSpeak?.(spokenName);
    }
  }

  return (
    <View role="radiogroup" style={styles.grid}>
      {choices.map((choice, index) => (
        <View
          key={index}
          style={[
            styles.cell,
            { width: `${Math.floor(1000 / layout.columnCount) / 10}%` },
          ]}
        >
          <ChoiceTile
            choice={choice}
            index={index}
            layout={layout}
            numberWords={numberWords[index]}
            isTopAligned={mayWordsWrap}
            isAnswered={isAnswered}
            onSelect={selectChoice}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginLeft: -KEY_GAP,
    marginTop: -KEY_GAP,
  },
  cell: { paddingLeft: KEY_GAP, paddingTop: KEY_GAP },
});
