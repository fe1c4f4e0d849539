import { useCallback, useLayoutEffect, useRef } from 'react';

/** A function that never changes identity and calls the latest `callback`, for memoized children. */
export function useStableCallback<Argument>(
  callback: (argument: Argument) => void,
): (argument: Argument) => void {
  const latestCallback = useRef(callback);
  useLayoutEffect(() => {
    latestCallback.current = callback;
  });
  return useCallback(argument => latestCallback.current(argument), []);
}
