import { useStore } from 'zustand';
import type { ScratchpadStore } from '../../stores/scratchpadStore';
import { PanSurface } from '../answers/PanSurface';
import { ActiveStroke } from './ActiveStroke';
import { InkLayer } from './InkLayer';

interface ScratchpadProps {
  store: ScratchpadStore;
  isOpen: boolean;
}

export function Scratchpad({ store, isOpen }: ScratchpadProps) {
  const strokes = useStore(store, state => state.strokes);
  const { startStroke, extendStroke, finishStroke } = store.getState();
  return (
    (isOpen || strokes.length > 0) && (
      <PanSurface
        testID="scratchpad"
        isEnabled={isOpen}
        onStart={startStroke}
        onMove={extendStroke}
        onEnd={finishStroke}
      >
        <InkLayer strokes={strokes} />
        <ActiveStroke store={store} />
      </PanSurface>
    )
  );
}
