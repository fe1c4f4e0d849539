import { createStore, type StoreApi } from 'zustand';
import { applyKey, type KeypadKey } from '../practice/keypadEntry';
import type { Response } from '../types/records';
import type { Answer } from '../questions/answers';

export interface ResponseState {
  response: Response;
  activeBoxIndex: number;
  /** Set while the active box's entry is selected: what the next digit is typed after, instead of the entry. */
  replacement?: string;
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
    setResponse: response => set({ response }),
    selectBox: activeBoxIndex => set({ activeBoxIndex, replacement: '' }),
    pressKey: key =>
      set(({ response, activeBoxIndex, replacement }) => {
        const isReplacing = replacement !== undefined && /[\d.]/.test(key);
        const entries = response.entries?.map((entry, index) =>
          index === activeBoxIndex
            ? applyKey(isReplacing ? replacement : entry, key)
            : entry,
        );
        // Minus on a selected entry may correct its sign or start a new number, so it does both.
        const staysSelected = replacement !== undefined && key === '-';
        return {
          response: { entries },
          replacement: staysSelected ? applyKey(replacement, key) : undefined,
        };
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

export function isUntouched(store: ResponseStore): boolean {
  return store.getState().response === store.getInitialState().response;
}
