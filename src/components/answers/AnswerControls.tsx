import { StyleSheet, View } from 'react-native';
import { compareGrades, getTopic } from '../../curriculum/catalog';
import { useQuestionEvents } from '../../hooks/useQuestionEvents';
import { useResponse } from '../../hooks/useResponse';
import type { Question } from '../../questions/question';
import { RenderGuard } from '../common/RenderGuard';
import { CheckButton } from './CheckButton';
import { ChoiceGrid } from './ChoiceGrid';
import { ClockSteppers } from './ClockSteppers';
import { Keypad } from './Keypad';
import { MoneyTray } from './MoneyTray';
import { PointSteppers } from './PointSteppers';

interface AnswerControlsProps {
  question: Question;
  isAnswered: boolean;
  showsNumberWords: boolean;
  onCheck: () => void;
}

/** The input that suits the question, with Check. */
export function AnswerControls({
  question,
  isAnswered,
  showsNumberWords,
  onCheck,
}: AnswerControlsProps) {
  const { answer, diagram, topicId } = question;
  const { onDiagramError } = useQuestionEvents();
  const pressKey = useResponse(state => state.pressKey);
  const checkButton = (
    <CheckButton
      isInKeypad={answer.kind === 'keypad'}
      isDisabled={isAnswered}
      onPress={onCheck}
    />
  );
  if (answer.kind === 'keypad') {
    const isDigitsOnly = compareGrades(getTopic(topicId).gradeId, 'G2') <= 0;
    return (
      <Keypad
        onKeyPress={key => !isAnswered && pressKey(key)}
        action={checkButton}
        isDigitsOnly={isDigitsOnly}
      />
    );
  }
  const gridProps = { question, isAnswered, showsNumberWords };
  return (
    <>
      <View style={isAnswered && styles.locked}>
        {answer.kind === 'choice' && (
          <RenderGuard
            key={question.id}
            onError={onDiagramError}
            fallback={
              <ChoiceGrid
                {...gridProps}
                choices={answer.choices}
                usesDescriptions
              />
            }
          >
            <ChoiceGrid {...gridProps} choices={answer.choices} />
          </RenderGuard>
        )}
        {answer.kind === 'time' && <ClockSteppers answer={answer} />}
        {answer.kind === 'money' && <MoneyTray answer={answer} />}
        {answer.kind === 'point' && diagram?.type === 'coordPlane' && (
          <PointSteppers plane={diagram} />
        )}
      </View>
      {checkButton}
    </>
  );
}

const styles = StyleSheet.create({
  locked: { pointerEvents: 'none' },
});
