import { memo, useState } from 'react';
import { useDisplay } from '../../hooks/useDisplay';
import { useIsVoiceMissing } from '../../hooks/useIsVoiceMissing';
import { useLearner } from '../../hooks/useLearner';
import { useRuntime } from '../../hooks/useRuntime';
import { useSession } from '../../hooks/useSession';
import {
  getCurrentRound,
  isSessionFinished,
  listOutcomes,
} from '../../practice/session';
import { measureStreaks } from '../../progress/sessionLog';
import { getPraiseKey } from '../../voice/praise';
import { PracticeHeader } from './PracticeHeader';
import { RoundPlayer } from './RoundPlayer';

interface SessionPlayerProps {
  isPaused: boolean;
  onFinish: () => void;
}

/** Plays the current session's rounds in turn. */
export const SessionPlayer = memo(function SessionPlayer({
  isPaused,
  onFinish,
}: SessionPlayerProps) {
  const { language, translate } = useDisplay();
  const { voiceOn } = useLearner();
  const session = useSession();
  const { submitResponse, showNextQuestion } =
    useRuntime().sessionStore.getState();
  const isFinished = isSessionFinished(session);
  const position = session.rounds.length;
  const { streak } = measureStreaks(listOutcomes(session));

  // The note shows once a session, on the question where the voice is first found missing.
  const isVoiceMissing = useIsVoiceMissing(language) || !voiceOn;
  const [voiceNotePosition, setVoiceNotePosition] = useState<number>();
  if (isVoiceMissing && voiceNotePosition === undefined) {
    setVoiceNotePosition(position);
  }

  return (
    <RoundPlayer
      header={<PracticeHeader rounds={session.rounds} streak={streak} />}
      round={getCurrentRound(session)}
      praise={translate(
        getPraiseKey(streak, session.learnerGrade, session.seed + position),
        { streak },
      )}
      nextLabel={translate(isFinished ? 'practice.finish' : 'practice.next')}
      showsVoiceNote={isVoiceMissing && voiceNotePosition === position}
      isPaused={isPaused}
      onSubmit={submitResponse}
      onNext={isFinished ? onFinish : showNextQuestion}
    />
  );
});
