import { StyleSheet, View } from 'react-native';
import { useDisplay } from '../../hooks/useDisplay';
import type { Question } from '../../questions/question';
import { describeAnswer } from '../../questions/questionText';
import { listParts } from '../../wording/text';
import { DiagramView } from '../board/DiagramView';
import { LargeMath } from '../board/LargeMath';
import { MathText } from '../board/MathText';
import { ChalkText } from '../common/ChalkText';
import { getPictureWidth } from './ChoiceList';

interface RevealedAnswerProps {
  question: Question;
}

export function RevealedAnswer({ question }: RevealedAnswerProps) {
  const { language, translate } = useDisplay();
  const { answer } = question;

  function renderAnswer() {
    const choice =
      answer.kind === 'choice' && answer.choices[answer.correctIndex];
    if (choice && choice.kind === 'picture') {
      // As wide as an option, because a question can be about size.
      return (
        <View
          style={[styles.picture, { width: getPictureWidth(answer.choices) }]}
        >
          <DiagramView diagram={choice.diagram} />
        </View>
      );
    }
    const line = describeAnswer(question)[language];
    const [firstPart] = listParts(line);
    return answer.kind === 'keypad' && typeof firstPart !== 'string' ? (
      <LargeMath expression={firstPart} maxSize={26} />
    ) : (
      <MathText line={line} size={21} color="mint" isCentered />
    );
  }

  return (
    <View testID="revealed-answer" style={styles.answer}>
      <ChalkText size={13} color="mint" isCentered>
        {translate('practice.correctAnswer')}
      </ChalkText>
      {renderAnswer()}
    </View>
  );
}

const styles = StyleSheet.create({
  answer: { alignSelf: 'stretch', alignItems: 'center', gap: 4 },
  picture: { paddingHorizontal: 6 },
});
