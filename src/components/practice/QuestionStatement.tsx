import { isAnsweredInDisplay, type Question } from '../../questions/question';
import { DiagramView } from '../board/DiagramView';
import { LargeMath } from '../board/LargeMath';
import { ChoiceList } from './ChoiceList';
import { QuestionPrompt } from './QuestionPrompt';

interface QuestionStatementProps {
  question: Question;
  /** The answer follows directly, so maths that it repeats is left out. */
  isAnswerShown?: boolean;
}

/** A question without its input. */
export function QuestionStatement({
  question,
  isAnswerShown,
}: QuestionStatementProps) {
  const { display, diagram, answer } = question;
  return (
    <>
      <QuestionPrompt question={question} />
      {display && !(isAnswerShown && isAnsweredInDisplay(question)) && (
        <LargeMath expression={display} maxSize={26} />
      )}
      {diagram && <DiagramView diagram={diagram} />}
      {answer.kind === 'choice' && <ChoiceList choices={answer.choices} />}
    </>
  );
}
