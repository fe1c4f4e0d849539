import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { ResponseState, ResponseStore } from '../stores/responseStore';

export const ResponseContext = createContext<ResponseStore | null>(null);

export function useResponse<Selected>(
  select: (state: ResponseState) => Selected,
): Selected {
  const store = useContext(ResponseContext);
  if (!store) {
    throw new Error('useResponse requires a ResponseContext provider');
  }
  return useStore(store, select);
}
