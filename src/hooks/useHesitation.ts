import { useEffect, useEffectEvent, useState } from 'react';
import { HESITATION_DELAY_MS } from '../config/practice';
import type { ResponseStore } from '../stores/responseStore';

/** Calls `onHesitate` once if the input stays untouched. True from then until the learner touches it. */
export function useHesitation(
  responseStore: ResponseStore,
  isEnabled: boolean,
  onHesitate: () => void,
): boolean {
  const [latest, setLatest] = useState<{
    store: ResponseStore;
    isHesitating: boolean;
  }>();
  const isWaiting = latest?.store !== responseStore;
  const isHesitating = !isWaiting && latest.isHesitating;
  const handleHesitation = useEffectEvent(onHesitate);

  useEffect(() => {
    if (!isEnabled || !(isWaiting || isHesitating)) {
      return undefined;
    }
    function startHesitating() {
      setLatest({ store: responseStore, isHesitating: true });
      handleHesitation();
    }
    const timeout = isWaiting
      ? setTimeout(startHesitating, HESITATION_DELAY_MS)
      : undefined;
    const unsubscribe = responseStore.subscribe(() =>
      setLatest({ store: responseStore, isHesitating: false }),
    );
    return () => {
      clearTimeout(timeout);
      unsubscribe();
    };
  }, [responseStore, isEnabled, isWaiting, isHesitating]);

  return isEnabled && isHesitating;
}
