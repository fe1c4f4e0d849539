import { useEffect, useState } from 'react';
import { useIsAppInForeground } from '../../hooks/useIsScreenActive';
import { useLearnerStore, useRuntime } from '../../hooks/useRuntime';
import { LoadFailure } from '../common/LoadFailure';
import { RenderGuard } from '../common/RenderGuard';
import { Screen } from '../layout/Screen';
import { AppNavigator } from './AppNavigator';
import { CrashScreen } from './CrashScreen';
import { DisplayProvider } from './DisplayProvider';

export function AppRoot() {
  const { services, gateStore, voiceQueue } = useRuntime();
  const status = useLearnerStore(state => state.status);
  const guestLanguage = useLearnerStore(state => state.guestLanguage);
  const loadLearners = useLearnerStore(state => state.loadLearners);
  const isInForeground = useIsAppInForeground();
  const [restartCount, setRestartCount] = useState(0);

  useEffect(() => {
    gateStore.getState().loadLock();
    loadLearners();
  }, [gateStore, loadLearners]);

  useEffect(
    () => gateStore.getState().revokePass(),
    [gateStore, isInForeground, restartCount],
  );

  useEffect(() => voiceQueue.flush(), [voiceQueue, isInForeground]);

  return (
    <DisplayProvider language={guestLanguage}>
      <RenderGuard
        key={restartCount}
        onError={services.logError}
        fallback={
          <CrashScreen onRestart={() => setRestartCount(restartCount + 1)} />
        }
      >
        {status === 'ready' && <AppNavigator />}
        {status === 'failed' && (
          <Screen>
            <LoadFailure onRetry={loadLearners} />
          </Screen>
        )}
      </RenderGuard>
    </DisplayProvider>
  );
}
