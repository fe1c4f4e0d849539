import type { Services } from '../services/Services';
import { waitWithTimeout } from './waitWithTimeout';

interface RejectionTracking {
  enablePromiseRejectionTracker?(options: {
    allRejections: boolean;
    onUnhandled: (rejectionId: number, error: unknown) => void;
  }): void;
}

const LOG_TIMEOUT_MS = 1000;

/**
 * Sends uncaught exceptions and unhandled promise rejections to `logError`.
 * Returns the subscription with which the app takes over fatal errors.
 */
export function handleUncaughtErrors(
  logError: (error: unknown) => Promise<void>,
): Services['subscribeToFatalErrors'] {
  let fatalErrorListener: (() => void) | undefined;
  const defaultHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    // In development, the default handler shows the stack instead.
    if (isFatal && fatalErrorListener && !__DEV__) {
      logError(error);
      fatalErrorListener();
      return;
    }
    // The default handler ends the process on a fatal error, so the entry is written first.
    const forwardError = () => defaultHandler(error, isFatal);
    waitWithTimeout(logError(error), LOG_TIMEOUT_MS).then(
      forwardError,
      forwardError,
    );
  });

  // Hermes has one tracker. React Native takes it for LogBox in development, and sets none in a release.
  if (!__DEV__) {
    const hermes: RejectionTracking | null = HermesInternal;
    hermes?.enablePromiseRejectionTracker?.({
      allRejections: true,
      onUnhandled: (_, error) => logError(error),
    });
  }

  return listener => {
    fatalErrorListener = listener;
    return () => {
      fatalErrorListener = undefined;
    };
  };
}
