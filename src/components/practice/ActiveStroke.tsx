import { useStore } from 'zustand';
import type { ScratchpadStore } from '../../stores/scratchpadStore';
import { InkLayer } from './InkLayer';

interface ActiveStrokeProps {
  store: ScratchpadStore;
}

/** The only part that a moving finger renders again, however many strokes are finished. */
export function ActiveStroke({ store }: ActiveStrokeProps) {
  const activeStroke = useStore(store, state => state.activeStroke);
  return <InkLayer strokes={[activeStroke]} />;
}
