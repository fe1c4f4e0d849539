import { useEffect, useState } from 'react';
import { useIsAppInForeground } from '../../hooks/useIsScreenActive';
import { useLearnerStore, useRuntime } from '../../hooks/useRuntime';
import { LoadFailure } from '../common/LoadFailure';
import { RenderGuard } from '../common/RenderGuard';
import { Screen } from '../layout/Screen';
import { AppDisplayProvider } from './AppDisplayProvider';
import { AppNavigator } from './AppNavigator';
import { CrashScreen } from './CrashScreen';

export function AppRoot() {
  const { services, gateStore, voiceQueue } = useRuntime();
  const status = useLearnerStore(state => state.status);
  const guestLanguage = useLearnerStore(state => state.guestLanguage);
  const loadLearners = useLearnerStore(state => state.loadLearners);
  const isInForeground = useIsAppInForeground();
  const [hasCrashed, setCrashed] = useState(false);

  useEffect(
    () => gateStore.getState().revokePass(),
    [gateStore, isInForeground, hasCrashed],
  );

  useEffect(() => voiceQueue.flush(), [voiceQueue, isInForeground]);

  useEffect(
    () => services.subscribeToFatalErrors(() => setCrashed(true)),
    [services],
  );

  function handleRenderError(error: unknown) {
    services.logError(error);
    setCrashed(true);
  }

  return (
    <AppDisplayProvider language={guestLanguage}>
      {hasCrashed ? (
        <CrashScreen onRestart={() => setCrashed(false)} />
      ) : (
        <RenderGuard onError={handleRenderError} fallback={null}>
          {status === 'failed' && (
            <Screen>
              <LoadFailure onRetry={loadLearners} />
            </Screen>
          )}
          {status === 'ready' && <AppNavigator />}
        </RenderGuard>
      )}
    </AppDisplayProvider>
  );
}
