import { useEffect, useEffectEvent, useState } from 'react';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useDisplay } from '../../hooks/useDisplay';
import { useIsVoiceMissing } from '../../hooks/useIsVoiceMissing';
import { useLearner } from '../../hooks/useLearner';
import { useLeaveConfirmation } from '../../hooks/useLeaveConfirmation';
import { useRuntime } from '../../hooks/useRuntime';
import { useSession } from '../../hooks/useSession';
import { useSpeech } from '../../hooks/useSpeech';
import {
  getCurrentRound,
  isSessionFinished,
  listOutcomes,
} from '../../practice/session';
import { measureStreaks } from '../../progress/sessionLog';
import { getPraiseKey } from '../../voice/praise';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { Screen } from '../layout/Screen';
import { PracticeHeader } from './PracticeHeader';
import { RoundPlayer } from './RoundPlayer';

export function PracticeScreen({ navigation }: ScreenProps<'Practice'>) {
  const { language, translate, isYoung } = useDisplay();
  const { speakNow } = useSpeech();
  const { voiceOn } = useLearner();
  const session = useSession();
  const { submitResponse, showNextQuestion, quitSession } =
    useRuntime().sessionStore.getState();
  const isFinished = isSessionFinished(session);
  const leaving = useLeaveConfirmation(true);
  const position = session.rounds.length;
  const { streak } = measureStreaks(listOutcomes(session));

  // The note shows once a session, on the question where the voice is first found missing.
  const isVoiceMissing = useIsVoiceMissing(language) || !voiceOn;
  const [voiceNotePosition, setVoiceNotePosition] = useState<number>();
  if (isVoiceMissing && voiceNotePosition === undefined) {
    setVoiceNotePosition(position);
  }

  function showSummary() {
    if (navigation.isFocused()) {
      leaving.allowLeaving();
      navigation.replace('Summary');
    }
  }

  const handleLeaveRequest = useEffectEvent(() => {
    if (isFinished) {
      showSummary();
    } else if (isYoung) {
      speakNow(translate('practice.quitTitle'));
    }
  });
  useEffect(
    () => (leaving.isAsking ? handleLeaveRequest() : undefined),
    [leaving.isAsking],
  );

  function confirmQuit() {
    quitSession();
    leaving.confirmLeaving();
  }

  return (
    <Screen isFullWidth>
      <RoundPlayer
        header={<PracticeHeader rounds={session.rounds} streak={streak} />}
        round={getCurrentRound(session)}
        praise={translate(
          getPraiseKey(streak, session.learnerGrade, session.seed + position),
          { streak },
        )}
        nextLabel={translate(isFinished ? 'practice.finish' : 'practice.next')}
        showsVoiceNote={isVoiceMissing && voiceNotePosition === position}
        isPaused={leaving.isAsking}
        onSubmit={submitResponse}
        onNext={isFinished ? showSummary : showNextQuestion}
      />
      {leaving.isAsking && !isFinished && (
        <ConfirmDialog
          favorsCancel
          title={translate('practice.quitTitle')}
          message={translate('practice.quitMessage')}
          confirmLabel={translate('practice.quit')}
          cancelLabel={translate('practice.keepGoing')}
          onConfirm={confirmQuit}
          onCancel={leaving.cancelLeaving}
        />
      )}
    </Screen>
  );
}
