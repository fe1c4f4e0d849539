import { ResponseContext } from '../../hooks/useResponse';
import { selectTryToExplain } from '../../practice/round';
import type { ResponseStore } from '../../stores/responseStore';
import { AnswerControls } from '../answers/AnswerControls';
import { BoardScroll } from '../board/BoardScroll';
import { Button } from '../common/Button';
import { PulsingPointer } from '../feedback/PulsingPointer';
import { BoardLayout } from '../layout/BoardLayout';
import { QuestionBoard, type QuestionBoardProps } from './QuestionBoard';
import { WorkedSolution } from './WorkedSolution';

interface QuestionViewProps extends QuestionBoardProps {
  responseStore: ResponseStore;
  /** Points at the input, for a young learner who hesitates. */
  showsPointer?: boolean;
  onCheck: () => void;
  nextLabel: string;
  onNext: () => void;
}

/** The board and controls of one round. */
export function QuestionView({
  responseStore,
  showsPointer,
  onCheck,
  nextLabel,
  onNext,
  ...boardProps
}: QuestionViewProps) {
  const { question, status } = boardProps.round;
  if (status === 'revealed') {
    return (
      <BoardLayout
        board={
          <BoardScroll>
            <WorkedSolution
              question={question}
              wrongTry={selectTryToExplain(boardProps.round)}
            />
          </BoardScroll>
        }
        controls={
          <Button
            variant="main"
            icon="arrow-right"
            label={nextLabel}
            onPress={onNext}
          />
        }
      />
    );
  }
  return (
    <ResponseContext value={responseStore}>
      <BoardLayout
        board={<QuestionBoard key={question.id} {...boardProps} />}
        controls={
          <>
            <AnswerControls
              question={question}
              isAnswered={status === 'correct'}
              showsNumberWords={boardProps.showsNumberWords}
              onCheck={onCheck}
            />
            {showsPointer && <PulsingPointer />}
          </>
        }
      />
    </ResponseContext>
  );
}
