import { useEffect, useEffectEvent, useState } from 'react';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useDisplay } from '../../hooks/useDisplay';
import { useLearner } from '../../hooks/useLearner';
import { ResponseContext } from '../../hooks/useResponse';
import { useResponseInput } from '../../hooks/useResponseInput';
import { useSimilarQuestion } from '../../hooks/useSimilarQuestion';
import { useSpeech } from '../../hooks/useSpeech';
import { listExampleFrames } from '../../practice/example';
import { stateAnswer } from '../../practice/feedback';
import { gradeResponse } from '../../practice/grading';
import { getFullStep, speakPrompt } from '../../questions/questionText';
import type { Response } from '../../types/records';
import { speakLine } from '../../wording/speakLine';
import { AnswerBox } from '../answers/AnswerBox';
import { BoardScroll } from '../board/BoardScroll';
import type { BoxRenderer } from '../board/MathRow';
import { StepList } from '../board/StepList';
import { ChalkText } from '../common/ChalkText';
import { LanguageButton } from '../common/LanguageButton';
import { BoardLayout } from '../layout/BoardLayout';
import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { QuestionScope } from '../practice/QuestionScope';
import { QuestionStatement } from '../practice/QuestionStatement';
import { ReplayButton } from '../practice/ReplayButton';
import { RevealedAnswer } from '../practice/RevealedAnswer';
import { ExampleControls } from './ExampleControls';

/** A try is never called wrong: some steps have more than one right value. */
const VERDICT_NOTES = {
  correct: 'example.matched',
  wrong: 'example.compare',
  nudge: undefined,
} as const;

const renderAnswerBox: BoxRenderer = (index, font) => (
  <AnswerBox index={index} font={font} isCorrect={false} />
);

export function ExampleScreen({ route }: ScreenProps<'Example'>) {
  const { language, translate } = useDisplay();
  const { grade } = useLearner();
  const { speakNow } = useSpeech();
  const question = useSimilarQuestion(route.params);
  const [frames] = useState(() =>
    listExampleFrames(question, grade !== 'PreK'),
  );
  const [{ frameIndex, verdictKind }, setPosition] = useState<{
    frameIndex: number;
    verdictKind?: keyof typeof VERDICT_NOTES;
  }>({ frameIndex: 0 });
  const [openTermId, setOpenTermId] = useState<string>();
  const frame = frames[frameIndex];
  const answer = frame.challenge ?? question.answer;
  const noteKey = frame.challenge
    ? 'example.yourTurn'
    : verdictKind && VERDICT_NOTES[verdictKind];

  function revealResult(response: Response) {
    setPosition({
      frameIndex: frameIndex + 1,
      verdictKind: gradeResponse({ answer, slips: [] }, response).kind,
    });
  }
  const { responseStore, checkResponse } = useResponseInput(
    answer,
    frame.challenge !== undefined,
    revealResult,
  );

  function speakFrame() {
    const step = frame.steps.at(-1);
    const sentence = frame.showsAnswer
      ? stateAnswer(question)
      : step && getFullStep(step);
    const praise =
      verdictKind === 'correct' ? `${translate('example.matched')} ` : '';
    speakNow(
      sentence
        ? praise + speakLine(sentence[language], language)
        : speakPrompt(question, language),
    );
  }
  const speakOnShowing = useEffectEvent(speakFrame);
  useEffect(() => speakOnShowing(), [frame, language]);

  return (
    <Screen isFullWidth>
      <QuestionScope openTermId={openTermId} onOpenTerm={setOpenTermId}>
        <ResponseContext value={responseStore}>
          <BoardLayout
            header={
              <ScreenHeader
                title={translate('example.title')}
                subtitle={translate('review.notScored')}
              >
                <LanguageButton />
              </ScreenHeader>
            }
            board={
              <>
                <ReplayButton onPress={speakFrame} />
                <BoardScroll followsEnd={frameIndex > 0}>
                  <QuestionStatement question={question} />
                  <StepList
                    steps={frame.steps}
                    renderBox={frame.challenge && renderAnswerBox}
                  />
                  {noteKey && (
                    <ChalkText
                      size={14}
                      color={verdictKind === 'correct' ? 'mint' : 'yellow'}
                      isCentered
                    >
                      {translate(noteKey)}
                    </ChalkText>
                  )}
                  {frame.showsAnswer && <RevealedAnswer question={question} />}
                </BoardScroll>
              </>
            }
            controls={
              <ExampleControls
                frame={frame}
                nextFrame={frames.at(frameIndex + 1)}
                onCheck={checkResponse}
                onNext={() => setPosition({ frameIndex: frameIndex + 1 })}
              />
            }
          />
        </ResponseContext>
      </QuestionScope>
    </Screen>
  );
}
