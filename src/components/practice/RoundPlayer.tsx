import { useEffect, useState, type ReactNode } from 'react';
import { NEXT_QUESTION_DELAY_MS } from '../../config/practice';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDisplay } from '../../hooks/useDisplay';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { useHardwareKeys } from '../../hooks/useHardwareKeys';
import { useHesitation } from '../../hooks/useHesitation';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import { useLearner } from '../../hooks/useLearner';
import { useResponseInput } from '../../hooks/useResponseInput';
import { useRoundSpeech } from '../../hooks/useRoundSpeech';
import { useRuntime } from '../../hooks/useRuntime';
import { useTimeout } from '../../hooks/useTimeout';
import { wasResponseUnfinished } from '../../practice/feedback';
import type { Round } from '../../practice/round';
import { isUntouched } from '../../stores/responseStore';
import type { Response } from '../../types/records';
import { QuestionScope } from './QuestionScope';
import { QuestionView } from './QuestionView';

interface RoundPlayerProps {
  header: ReactNode;
  round: Round;
  praise: string;
  nextLabel: string;
  showsVoiceNote?: boolean;
  /** Stops the timers and the keyboard, as while a dialog is open. */
  isPaused?: boolean;
  onSubmit: (response: Response) => void;
  onNext: () => void;
}

/** Plays a round with speech, timers and the keyboard. */
export function RoundPlayer({
  header,
  round,
  praise,
  nextLabel,
  showsVoiceNote,
  isPaused,
  onSubmit,
  onNext,
}: RoundPlayerProps) {
  const { question, status, tries } = round;
  const { language, isYoung } = useDisplay();
  const { numberWords, bothLanguages } = useLearner();
  const navigation = useAppNavigation();
  const { voiceQueue } = useRuntime();
  const replaySpeech = useRoundSpeech(round, praise);
  // Check and Next take each other's place.
  const isSecondTap = useDoubleTapGuard(status === 'revealed');
  const [openTermId, setOpenTermId] = useState<string>();
  const isRunning =
    useIsScreenActive() && !isPaused && openTermId === undefined;
  const { responseStore, checkResponse } = useResponseInput(
    question.answer,
    isRunning && status === 'answering',
    onSubmit,
  );

  const showsPointer = useHesitation(
    responseStore,
    isYoung && isRunning && tries.length === 0,
    replaySpeech,
  );

  function leaveSolution() {
    if (!isSecondTap()) {
      voiceQueue.flush();
      onNext();
    }
  }

  function checkUnlessDoubleTap() {
    if (!(isSecondTap() && isUntouched(responseStore))) {
      checkResponse();
    }
  }

  function showExample() {
    const { topicId, seed, level, currency } = question;
    navigation.navigate('Example', { topicId, seed, level, currency });
  }

  useTimeout(onNext, NEXT_QUESTION_DELAY_MS, isRunning && status === 'correct');
  useHardwareKeys(key => {
    const isNextKey = key === 'enter' && isRunning && status === 'revealed';
    if (isNextKey) {
      leaveSolution();
    }
    return isNextKey;
  });
  const rejectedCheck = wasResponseUnfinished(round)
    ? undefined
    : round.lastCheck;
  useEffect(() => {
    // The entry stays, and typing replaces it instead of adding to it.
    if (rejectedCheck) {
      responseStore.setState({ replacement: '' });
    }
  }, [responseStore, rejectedCheck]);

  return (
    <QuestionScope
      openQuestion={status === 'answering' ? question : undefined}
      openTermId={openTermId}
      onOpenTerm={setOpenTermId}
    >
      <QuestionView
        header={header}
        round={round}
        responseStore={responseStore}
        praise={praise}
        nextLabel={nextLabel}
        showsNumberWords={numberWords && language === 'en'}
        showsBothLanguages={bothLanguages}
        showsVoiceNote={showsVoiceNote}
        showsPointer={showsPointer}
        onCheck={checkUnlessDoubleTap}
        onNext={leaveSolution}
        onReplay={replaySpeech}
        onShowExample={showExample}
      />
    </QuestionScope>
  );
}
