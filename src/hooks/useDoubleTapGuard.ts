import { useLayoutEffect, useRef } from 'react';
import { isWithinDoubleTap } from '../practice/round';

/**
 * A button that appears under a finger would take the second half of its double tap.
 * The returned function is true for that long after mounting, and after `layoutKey` changes.
 */
export function useDoubleTapGuard(layoutKey?: unknown): () => boolean {
  const shownAt = useRef(0);
  useLayoutEffect(() => {
    shownAt.current = Date.now();
  }, [layoutKey]);
  return () => isWithinDoubleTap(shownAt.current, Date.now());
}
