import { useDisplay } from '../../hooks/useDisplay';
import { ResponseContext } from '../../hooks/useResponse';
import type { ResponseStore } from '../../stores/responseStore';
import { AnswerControls } from '../answers/AnswerControls';
import { BoardScroll } from '../board/BoardScroll';
import { Button } from '../common/Button';
import { BoardLayout } from '../layout/BoardLayout';
import { QuestionBoard, type QuestionBoardProps } from './QuestionBoard';
import { WorkedSolution } from './WorkedSolution';

interface QuestionViewProps extends QuestionBoardProps {
  responseStore: ResponseStore;
  onCheck: () => void;
  onNext: () => void;
}

/** The board and controls of one round. */
export function QuestionView({
  responseStore,
  onCheck,
  onNext,
  ...boardProps
}: QuestionViewProps) {
  const { translate } = useDisplay();
  const { question, status, tries } = boardProps.round;
  if (status === 'revealed') {
    return (
      <BoardLayout
        board={
          <BoardScroll>
            <WorkedSolution question={question} wrongTry={tries.at(-1)} />
          </BoardScroll>
        }
        controls={
          <Button
            variant="main"
            icon="arrow-right"
            label={translate('practice.next')}
            onPress={onNext}
          />
        }
      />
    );
  }
  return (
    <ResponseContext value={responseStore}>
      <BoardLayout
        board={<QuestionBoard {...boardProps} />}
        controls={
          <AnswerControls
            question={question}
            isAnswered={status === 'correct'}
            showsNumberWords={boardProps.showsNumberWords}
            onCheck={onCheck}
          />
        }
      />
    </ResponseContext>
  );
}
