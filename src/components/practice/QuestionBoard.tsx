import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useDisplay } from '../../hooks/useDisplay';
import { useResponse, useResponseStore } from '../../hooks/useResponse';
import {
  getRetryFeedback,
  wasResponseUnfinished,
} from '../../practice/feedback';
import { isEntryFull, MAX_ENTRY_LENGTH } from '../../practice/keypadEntry';
import type { Round } from '../../practice/round';
import { createScratchpadStore } from '../../stores/scratchpadStore';
import { BoardScroll } from '../board/BoardScroll';
import { MathText } from '../board/MathText';
import { ChalkTick } from '../feedback/ChalkTick';
import { FeedbackNote } from '../feedback/FeedbackNote';
import { PopIn } from '../feedback/PopIn';
import { Wobble } from '../feedback/Wobble';
import { BoardToolbar } from './BoardToolbar';
import { QuestionBody } from './QuestionBody';
import { Scratchpad } from './Scratchpad';

export interface QuestionBoardProps {
  round: Round;
  /** Shown once the round is answered correctly. */
  praise: string;
  showsNumberWords: boolean;
  showsBothLanguages: boolean;
  showsVoiceNote?: boolean;
  onReplay: () => void;
  onShowExample?: () => void;
}

export function QuestionBoard({
  round,
  praise,
  showsNumberWords,
  showsBothLanguages,
  showsVoiceNote,
  onReplay,
  onShowExample,
}: QuestionBoardProps) {
  const { language, translate, isLandscape } = useDisplay();
  const responseStore = useResponseStore();
  const [scratchpad] = useState(createScratchpadStore);
  const [isScratchpadOpen, setScratchpadOpen] = useState(false);
  const [inkedHeight, setInkedHeight] = useState<number>();
  const content = useRef<View>(null);
  const hasStaleNudge = useResponse(
    ({ response }) =>
      wasResponseUnfinished(round) && response !== round.lastCheck?.response,
  );
  const isBoxFull = useResponse(({ response, activeBoxIndex }) =>
    isEntryFull(response.entries?.[activeBoxIndex] ?? ''),
  );
  const isCorrect = round.status === 'correct';
  const feedback =
    (hasStaleNudge ? undefined : getRetryFeedback(round)?.[language]) ??
    (isBoxFull && !isCorrect
      ? translate('keypad.full', { count: MAX_ENTRY_LENGTH })
      : undefined);
  const feedbackColor =
    round.lastCheck?.verdict.kind === 'wrong' ? 'coral' : 'sky';

  function toggleScratchpad() {
    // Holding the height keeps the question under the ink when feedback takes room from the board.
    setInkedHeight(inkedHeight ?? content.current?.offsetHeight);
    setScratchpadOpen(!isScratchpadOpen);
  }

  // The open scratchpad covers the answer boxes, so it closes when the learner starts to answer.
  useEffect(
    () =>
      isScratchpadOpen
        ? responseStore.subscribe(() => setScratchpadOpen(false))
        : undefined,
    [responseStore, isScratchpadOpen],
  );
  useEffect(() => setInkedHeight(undefined), [isLandscape]);

  return (
    <>
      <BoardToolbar
        praise={isCorrect ? praise : undefined}
        showsVoiceNote={showsVoiceNote}
        scratchpad={scratchpad}
        isScratchpadOpen={isScratchpadOpen}
        onToggleScratchpad={toggleScratchpad}
        onShowExample={onShowExample}
        onReplay={onReplay}
      />
      <Wobble
        playCount={round.tries.length - (isCorrect ? 1 : 0)}
        style={styles.content}
      >
        <View ref={content} collapsable={false} style={styles.content}>
          <BoardScroll
            isCompact
            minContentHeight={inkedHeight}
            followsEnd={feedback !== undefined}
          >
            <QuestionBody
              question={round.question}
              isCorrect={isCorrect}
              showsNumberWords={showsNumberWords}
              showsBothLanguages={showsBothLanguages}
            />
            <Scratchpad
              store={scratchpad}
              isOpen={isScratchpadOpen && !isCorrect}
            />
          </BoardScroll>
        </View>
      </Wobble>
      {feedback !== undefined && (
        <ScrollView alwaysBounceVertical={false} style={styles.feedback}>
          <FeedbackNote color={feedbackColor}>
            <MathText
              line={feedback}
              size={14}
              color={feedbackColor}
              isCentered
            />
          </FeedbackNote>
        </ScrollView>
      )}
      {isCorrect && (
        <View testID="tick" style={styles.tick}>
          <PopIn>
            <ChalkTick />
          </PopIn>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  feedback: { flexGrow: 0, maxHeight: '42%', margin: 6, marginTop: 0 },
  tick: { position: 'absolute', right: 8, bottom: 8, pointerEvents: 'none' },
});
