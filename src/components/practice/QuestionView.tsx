import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDisplay } from '../../hooks/useDisplay';
import { ResponseContext } from '../../hooks/useResponse';
import { selectTryToExplain } from '../../practice/round';
import { isUntouched, type ResponseStore } from '../../stores/responseStore';
import { AnswerControls } from '../answers/AnswerControls';
import { BoardScroll } from '../board/BoardScroll';
import { Chalkboard } from '../board/Chalkboard';
import { StepList } from '../board/StepList';
import { Button } from '../common/Button';
import { PulsingPointer } from '../feedback/PulsingPointer';
import { BoardLayout } from '../layout/BoardLayout';
import { KEY_GAP } from '../layout/boardMetrics';
import { QuestionBoard, type QuestionBoardProps } from './QuestionBoard';
import { ReplayButton } from './ReplayButton';
import { WorkedSolution } from './WorkedSolution';

interface QuestionViewProps extends QuestionBoardProps {
  header?: ReactNode;
  responseStore: ResponseStore;
  /** Points at the input, for a young learner who hesitates. */
  showsPointer?: boolean;
  onCheck: () => void;
  nextLabel: string;
  onNext: () => void;
}

/** The board and controls of one round. */
export function QuestionView({
  header,
  responseStore,
  showsPointer,
  onCheck,
  nextLabel,
  onNext,
  ...boardProps
}: QuestionViewProps) {
  const { round, onReplay } = boardProps;
  const { question, status } = round;
  const { isLandscape } = useDisplay();
  const isRevealed = status === 'revealed';
  return (
    <ResponseContext value={responseStore}>
      <BoardLayout
        header={header}
        board={
          isRevealed ? (
            <>
              <ReplayButton onPress={onReplay} />
              <BoardScroll>
                <WorkedSolution
                  question={question}
                  wrongTry={selectTryToExplain(round)}
                  omitsSteps={isLandscape}
                />
              </BoardScroll>
            </>
          ) : (
            <QuestionBoard key={question.id} {...boardProps} />
          )
        }
        controls={
          <>
            {/* Hidden instead of unmounted, so that the next question reuses the keys. */}
            <View style={isRevealed ? styles.hidden : styles.input}>
              <AnswerControls
                question={question}
                isAnswered={status !== 'answering'}
                showsNumberWords={boardProps.showsNumberWords}
                onCheck={onCheck}
              />
            </View>
            {isRevealed && isLandscape && (
              <Chalkboard style={styles.stepBoard}>
                <BoardScroll>
                  <StepList steps={question.steps} />
                </BoardScroll>
              </Chalkboard>
            )}
            {isRevealed && (
              <Button
                variant="main"
                icon="arrow-right"
                label={nextLabel}
                onPress={onNext}
              />
            )}
            {showsPointer && (
              <PulsingPointer
                target={isUntouched(responseStore) ? 'input' : 'check'}
              />
            )}
          </>
        }
      />
    </ResponseContext>
  );
}

const styles = StyleSheet.create({
  input: { gap: KEY_GAP },
  stepBoard: { flexGrow: 1, height: 0 },
  hidden: { display: 'none' },
});
