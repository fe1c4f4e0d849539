import { useEffect, useEffectEvent, useState } from 'react';
import { HESITATION_DELAY_MS } from '../config/practice';
import type { ResponseStore } from '../stores/responseStore';

/** Calls `onHesitate` the first time that the input rests too long. True from then until it changes. */
export function useHesitation(
  responseStore: ResponseStore,
  isEnabled: boolean,
  onHesitate: () => void,
): boolean {
  const [latest, setLatest] = useState<{
    store: ResponseStore;
    isOver: boolean;
  }>();
  const hasHesitated = latest?.store === responseStore;
  const handleHesitation = useEffectEvent(() => {
    setLatest({ store: responseStore, isOver: false });
    onHesitate();
  });

  useEffect(() => {
    if (hasHesitated) {
      return responseStore.subscribe(() =>
        setLatest(known =>
          known?.isOver ? known : { store: responseStore, isOver: true },
        ),
      );
    }
    let timeout: ReturnType<typeof setTimeout> | undefined;
    function restartTimeout() {
      clearTimeout(timeout);
      timeout = isEnabled
        ? setTimeout(() => handleHesitation(), HESITATION_DELAY_MS)
        : undefined;
    }
    restartTimeout();
    const unsubscribe = responseStore.subscribe(restartTimeout);
    return () => {
      clearTimeout(timeout);
      unsubscribe();
    };
  }, [responseStore, isEnabled, hasHesitated]);

  return isEnabled && hasHesitated && !latest.isOver;
}
