import { useEffect, useEffectEvent } from 'react';

/** Calls `callback` once `isEnabled` has been true for `delayMs`. */
export function useTimeout(
  callback: () => void,
  delayMs: number,
  isEnabled: boolean,
): void {
  const handleTimeout = useEffectEvent(callback);
  useEffect(() => {
    const timeout = isEnabled
      ? setTimeout(() => handleTimeout(), delayMs)
      : undefined;
    return () => clearTimeout(timeout);
  }, [delayMs, isEnabled]);
}
