import { memo, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Scene } from '../../figures/scene';
import { useDisplay } from '../../hooks/useDisplay';
import { isAnsweredInDisplay, type Question } from '../../questions/question';
import { getWordLine } from '../../questions/questionText';
import { AnswerBox } from '../answers/AnswerBox';
import { ClockInput } from '../answers/ClockInput';
import { PaidMoney } from '../answers/PaidMoney';
import { PointMarker } from '../answers/PointMarker';
import { CountingOverlay } from '../board/CountingOverlay';
import { DiagramView } from '../board/DiagramView';
import { LargeMath } from '../board/LargeMath';
import type { BoxRenderer } from '../board/MathRow';
import { ChalkText } from '../common/ChalkText';
import { QuestionPrompt } from './QuestionPrompt';

interface QuestionBodyProps {
  question: Question;
  isCorrect: boolean;
  showsNumberWords: boolean;
  showsBothLanguages: boolean;
}

/** Everything on the board while a question is open. */
export const QuestionBody = memo(function QuestionBody({
  question,
  isCorrect,
  showsNumberWords,
  showsBothLanguages,
}: QuestionBodyProps) {
  const { isYoung, isShort, isPhoneLandscape } = useDisplay();
  const { display, diagram, answer } = question;
  const isInDisplay = isAnsweredInDisplay(question);
  const wordLine = showsNumberWords ? getWordLine(question) : '';
  const maxMathSize = (diagram && isShort) || isPhoneLandscape ? 24 : 32;
  const renderBox = useCallback<BoxRenderer>(
    (index, font) => (
      <AnswerBox index={index} font={font} isCorrect={isCorrect} />
    ),
    [isCorrect],
  );

  function renderOverlay(scene: Scene, scale: number) {
    if (answer.kind === 'point' && diagram?.type === 'coordPlane') {
      return (
        <PointMarker
          plane={diagram}
          scene={scene}
          scale={scale}
          isCorrect={isCorrect}
        />
      );
    }
    return isYoung && <CountingOverlay scene={scene} scale={scale} />;
  }

  return (
    <>
      <View
        style={[
          styles.statement,
          !diagram && answer.kind !== 'time' && styles.roomy,
        ]}
      >
        <QuestionPrompt
          question={question}
          showsBothLanguages={showsBothLanguages}
        />
        {display && (
          <LargeMath
            testID="display"
            expression={display}
            maxSize={maxMathSize}
            renderBox={isInDisplay ? renderBox : undefined}
          />
        )}
        {wordLine !== '' && (
          <ChalkText testID="word-line" size={12} color="dim" isCentered>
            {wordLine}
          </ChalkText>
        )}
      </View>
      {diagram && (
        <DiagramView
          diagram={diagram}
          isFlexible
          renderOverlay={renderOverlay}
        />
      )}
      {answer.kind === 'keypad' && !isInDisplay && (
        <LargeMath
          expression={answer.layout}
          maxSize={Math.min(maxMathSize, 28)}
          renderBox={renderBox}
        />
      )}
      {answer.kind === 'time' && (
        <ClockInput answer={answer} isEnabled={!isCorrect} />
      )}
      {answer.kind === 'money' && (
        <PaidMoney currency={answer.currency} isCorrect={isCorrect} />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  statement: { alignSelf: 'stretch', alignItems: 'center', gap: 4 },
  roomy: { gap: 10 },
});
