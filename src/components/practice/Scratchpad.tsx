import { useStore } from 'zustand';
import type { ScratchpadStore } from '../../stores/scratchpadStore';
import { PanSurface } from '../answers/PanSurface';
import { InkLayer } from './InkLayer';

interface ScratchpadProps {
  store: ScratchpadStore;
  isOpen: boolean;
}

/** Finished strokes have their own layer, so that drawing costs the same however many there are. */
export function Scratchpad({ store, isOpen }: ScratchpadProps) {
  const { strokes, activeStroke, startStroke, extendStroke, finishStroke } =
    useStore(store);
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
        <InkLayer strokes={[activeStroke]} />
      </PanSurface>
    )
  );
}
