import { useEffect, useEffectEvent } from 'react';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useDisplay } from '../../hooks/useDisplay';
import { useLeaveConfirmation } from '../../hooks/useLeaveConfirmation';
import { useRuntime } from '../../hooks/useRuntime';
import { useSession } from '../../hooks/useSession';
import { useSpeech } from '../../hooks/useSpeech';
import { useStableCallback } from '../../hooks/useStableCallback';
import { isSessionFinished } from '../../practice/session';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { Screen } from '../layout/Screen';
import { SessionPlayer } from './SessionPlayer';

export function PracticeScreen({ navigation }: ScreenProps<'Practice'>) {
  const { translate, isYoung } = useDisplay();
  const { speakNow } = useSpeech();
  const { quitSession } = useRuntime().sessionStore.getState();
  const isFinished = isSessionFinished(useSession());
  const leaving = useLeaveConfirmation(true);

  const showSummary = useStableCallback<void>(() => {
    if (navigation.isFocused()) {
      leaving.allowLeaving();
      navigation.replace('Summary');
    }
  });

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
      <SessionPlayer isPaused={leaving.isAsking} onFinish={showSummary} />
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
