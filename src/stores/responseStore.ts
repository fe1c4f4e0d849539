import { createStore, type StoreApi } from 'zustand';
import { applyKey, type KeypadKey } from '../practice/keypadEntry';
import type { Response } from '../types/records';
import type { Answer } from '../questions/answers';

export interface ResponseState {
  response: Response;
  activeBoxIndex: number;
  /** The next digit or sign replaces the active box's entry, as if it were selected. */
  isEntrySelected: boolean;
  setResponse: (response: Response) => void;
  selectBox: (index: number) => void;
  pressKey: (key: KeypadKey) => void;
}

export type ResponseStore = StoreApi<ResponseState>;

/** One question's input, kept outside React state so that a key press redraws only its box. */
export function createResponseStore(answer: Answer): ResponseStore {
  return createStore<ResponseState>(set => ({
    response:
      answer.kind === 'keypad' ? { entries: answer.values.map(() => '') } : {},
    activeBoxIndex: 0,
    isEntrySelected: false,
    setResponse: response => set({ response }),
    selectBox: activeBoxIndex => set({ activeBoxIndex, isEntrySelected: true }),
    pressKey: key =>
      set(({ response, activeBoxIndex, isEntrySelected }) => {
        const entries = response.entries?.map((entry, index) =>
          index === activeBoxIndex
            ? applyKey(isEntrySelected && /[\d.-]/.test(key) ? '' : entry, key)
            : entry,
        );
        return { response: { entries }, isEntrySelected: false };
      }),
  }));
}

/** The empty box to move to before checking, or -1 when the response is ready. */
export function findNextEmptyBox({
  response: { entries = [] },
  activeBoxIndex,
}: ResponseState): number {
  return entries[activeBoxIndex] ? entries.indexOf('') : -1;
}
