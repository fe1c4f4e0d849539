import { waitWithTimeout } from './waitWithTimeout';

interface RejectionTracking {
  enablePromiseRejectionTracker?(options: {
    allRejections: boolean;
    onUnhandled: (rejectionId: number, error: unknown) => void;
  }): void;
}

const LOG_TIMEOUT_MS = 1000;

/** Sends uncaught exceptions and unhandled promise rejections to `logError`. */
export function logUncaughtErrors(
  logError: (error: unknown) => Promise<void>,
): void {
  const defaultHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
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
}
