import { createStore, type StoreApi } from 'zustand';
import { formatPoint } from '../figures/chalkPaths';
import type { Point } from '../figures/vectors';

interface ScratchpadState {
  /** SVG path data for each finished stroke. */
  strokes: readonly string[];
  activeStroke: string;
  startStroke: (point: Point) => void;
  extendStroke: (point: Point) => void;
  finishStroke: () => void;
  undoStroke: () => void;
  wipeStrokes: () => void;
}

export type ScratchpadStore = StoreApi<ScratchpadState>;

export function createScratchpadStore(): ScratchpadStore {
  return createStore<ScratchpadState>(set => ({
    strokes: [],
    activeStroke: '',
    // The tiny first segment makes a tap leave a dot.
    startStroke: point => set({ activeStroke: `M${formatPoint(point)}l0.1 0` }),
    extendStroke: point =>
      set(({ activeStroke }) => ({
        activeStroke: activeStroke && `${activeStroke}L${formatPoint(point)}`,
      })),
    finishStroke: () =>
      set(({ strokes, activeStroke }) => ({
        strokes: activeStroke ? [...strokes, activeStroke] : strokes,
        activeStroke: '',
      })),
    undoStroke: () => set(({ strokes }) => ({ strokes: strokes.slice(0, -1) })),
    wipeStrokes: () => set({ strokes: [] }),
  }));
}
