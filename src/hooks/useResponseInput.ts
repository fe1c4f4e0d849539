import { useMemo } from 'react';
import type { Answer } from '../questions/answers';
import {
  createResponseStore,
  findNextEmptyBox,
  type ResponseStore,
} from '../stores/responseStore';
import type { Response } from '../types/records';
import { useHardwareKeys } from './useHardwareKeys';

interface ResponseInput {
  responseStore: ResponseStore;
  /** Moves to the next empty box, or submits when there is none. */
  checkResponse: () => void;
}

/** Returns whether the key applies to this kind of answer. */
function applyHardwareKey(
  store: ResponseStore,
  answer: Answer,
  key: string,
): boolean {
  const { activeBoxIndex, pressKey, selectBox, setResponse } = store.getState();
  if (answer.kind === 'choice' && answer.choices[Number(key) - 1]) {
    setResponse({ choiceIndex: Number(key) - 1 });
    return true;
  }
  if (answer.kind !== 'keypad') {
    return false;
  }
  if (key === 'left' || key === 'right') {
    const boxCount = answer.values.length;
    selectBox(
      (activeBoxIndex + (key === 'right' ? 1 : boxCount - 1)) % boxCount,
    );
  } else {
    pressKey(key);
  }
  return true;
}

/** A fresh input for each `answer`, driven by the screen and by a hardware keyboard. */
export function useResponseInput(
  answer: Answer,
  isEnabled: boolean,
  onSubmit: (response: Response) => void,
): ResponseInput {
  const responseStore = useMemo(() => createResponseStore(answer), [answer]);

  function checkResponse() {
    const state = responseStore.getState();
    const nextBoxIndex = findNextEmptyBox(state);
    if (nextBoxIndex === -1) {
      onSubmit(state.response);
    } else {
      state.selectBox(nextBoxIndex);
    }
  }

  useHardwareKeys(key => {
    if (isEnabled && key === 'enter') {
      checkResponse();
      return true;
    }
    return isEnabled && applyHardwareKey(responseStore, answer, key);
  });

  return { responseStore, checkResponse };
}
