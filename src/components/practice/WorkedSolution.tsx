import { useDisplay } from '../../hooks/useDisplay';
import { describeResponse } from '../../practice/describeResponse';
import type { Try } from '../../practice/round';
import type { Question } from '../../questions/question';
import { describeSlip } from '../../questions/slips';
import { text } from '../../wording/text';
import { MathText } from '../board/MathText';
import { StepList } from '../board/StepList';
import { FeedbackNote } from '../feedback/FeedbackNote';
import { QuestionStatement } from './QuestionStatement';
import { RevealedAnswer } from './RevealedAnswer';

interface WorkedSolutionProps {
  question: Question;
  wrongTry?: Try;
  /** For a layout that shows the steps beside this. */
  omitsSteps?: boolean;
}

/** A missed question: what was answered, the right answer and the steps. */
export function WorkedSolution({
  question,
  wrongTry,
  omitsSteps,
}: WorkedSolutionProps) {
  const { language, translate } = useDisplay();
  return (
    <>
      <QuestionStatement question={question} isAnswerShown />
      <RevealedAnswer question={question} />
      {wrongTry && (
        <FeedbackNote color="coral">
          <MathText
            line={text`${translate('practice.yourAnswer')} ${describeResponse(question.answer, wrongTry.response)[language]}`}
            size={15}
            color="coral"
            isCentered
          />
          {wrongTry.slipId && (
            <MathText
              line={describeSlip(wrongTry.slipId).feedback[language]}
              size={14}
              color="coral"
              isCentered
            />
          )}
        </FeedbackNote>
      )}
      {!omitsSteps && <StepList steps={question.steps} />}
    </>
  );
}
