import { useEffect, useReducer } from 'react';
import { useGateStore } from './useRuntime';

const TICK_MS = 250;

/** The seconds for which the parent gate stays locked, counting down. */
export function useLockSeconds(): number {
  const { getLockSeconds } = useGateStore(state => state);
  const [, tick] = useReducer((tickCount: number) => tickCount + 1, 0);
  const lockSeconds = getLockSeconds();
  const isLocked = lockSeconds > 0;
  useEffect(() => {
    const interval = isLocked ? setInterval(tick, TICK_MS) : undefined;
    return () => clearInterval(interval);
  }, [isLocked]);
  return lockSeconds;
}
