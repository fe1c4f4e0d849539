import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { ResponseState, ResponseStore } from '../stores/responseStore';

export const ResponseContext = createContext<ResponseStore | null>(null);

export function useResponseStore(): ResponseStore {
  const store = useContext(ResponseContext);
  if (!store) {
    throw new Error('useResponseStore requires a ResponseContext provider');
  }
  return store;
}

export function useResponse<Selected>(
  select: (state: ResponseState) => Selected,
): Selected {
  return useStore(useResponseStore(), select);
}
