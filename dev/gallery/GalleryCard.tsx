import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { BoardScroll } from '../../src/components/board/BoardScroll';
import { Chalkboard } from '../../src/components/board/Chalkboard';
import { MathText } from '../../src/components/board/MathText';
import { FeedbackNote } from '../../src/components/feedback/FeedbackNote';
import { QuestionView } from '../../src/components/practice/QuestionView';
import { WorkedSolution } from '../../src/components/practice/WorkedSolution';
import { TOUCH_SIZE } from '../../src/config/theme';
import { getTopic, isYoungGrade } from '../../src/curriculum/catalog';
import { createDisplay, DisplayContext } from '../../src/hooks/useDisplay';
import { startRound, submitResponse } from '../../src/practice/round';
import type { Question } from '../../src/questions/question';
import { createResponseStore } from '../../src/stores/responseStore';
import type { Language } from '../../src/types/language';

interface GalleryCardProps {
  question: Question;
  language: Language;
  showsSolution: boolean;
  isLandscape: boolean;
}

const SMALL_PHONE = { width: 360, height: 640 };
const LANDSCAPE_PHONE = { width: 740, height: 360 };

export function GalleryCard({
  question,
  language,
  showsSolution,
  isLandscape,
}: GalleryCardProps) {
  const [display] = useState(() =>
    createDisplay(
      isLandscape ? LANDSCAPE_PHONE : SMALL_PHONE,
      language,
      isYoungGrade(getTopic(question.topicId).gradeId),
    ),
  );
  const [responseStore] = useState(() => createResponseStore(question.answer));
  const [round, setRound] = useState(() => startRound(question));
  const restartRound = () => setRound(startRound(question));
  return (
    <figure className={isLandscape ? 'card landscape' : 'card'}>
      <figcaption>{`${question.topicId} / ${question.form} / ${question.seed} / ${language}`}</figcaption>
      <DisplayContext value={display}>
        {showsSolution ? (
          <Chalkboard>
            <BoardScroll>
              <WorkedSolution question={question} />
              <FeedbackNote color="coral">
                <MathText
                  line={question.hint[language]}
                  size={14}
                  color="coral"
                  isCentered
                />
              </FeedbackNote>
            </BoardScroll>
          </Chalkboard>
        ) : (
          <div className="question">
            <GestureHandlerRootView style={styles.root}>
              <QuestionView
                header={isLandscape && <View style={styles.headerSpace} />}
                round={round}
                responseStore={responseStore}
                praise=""
                showsNumberWords={language === 'en'}
                showsBothLanguages={false}
                onCheck={() =>
                  setRound(
                    submitResponse(
                      round,
                      responseStore.getState().response,
                      Date.now(),
                    ),
                  )
                }
                nextLabel={display.translate('summary.retry')}
                onNext={restartRound}
                onReplay={restartRound}
              />
            </GestureHandlerRootView>
          </div>
        )}
      </DisplayContext>
    </figure>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  headerSpace: { height: TOUCH_SIZE.standard },
});
