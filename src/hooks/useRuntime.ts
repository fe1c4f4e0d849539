import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { AppRuntime } from '../stores/appRuntime';
import type { GateState } from '../stores/gateStore';
import type { LearnerState } from '../stores/learnerStore';
import type { SessionState } from '../stores/sessionStore';

export const RuntimeContext = createContext<AppRuntime | null>(null);

export function useRuntime(): AppRuntime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) {
    throw new Error('useRuntime requires a RuntimeContext provider');
  }
  return runtime;
}

export function useLearnerStore<Selected>(
  select: (state: LearnerState) => Selected,
): Selected {
  return useStore(useRuntime().learnerStore, select);
}

export function useSessionStore<Selected>(
  select: (state: SessionState) => Selected,
): Selected {
  return useStore(useRuntime().sessionStore, select);
}

export function useGateStore<Selected>(
  select: (state: GateState) => Selected,
): Selected {
  return useStore(useRuntime().gateStore, select);
}
