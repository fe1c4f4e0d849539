import { createContext, useContext } from 'react';
import type { Learner, Progress } from '../types/records';
import { useLearnerStore } from './useRuntime';

export const LearnerContext = createContext<Learner | null>(null);

export const ProgressContext = createContext<Progress | undefined>(undefined);

export function useLearner(): Learner {
  const learner = useContext(LearnerContext);
  if (!learner) {
    throw new Error('useLearner requires a LearnerContext provider');
  }
  return learner;
}

export function useUpdateLearner(): (changes: Partial<Learner>) => void {
  const { id } = useLearner();
  const updateLearner = useLearnerStore(state => state.updateLearner);
  return changes => updateLearner(id, changes);
}

/** Undefined while loading. */
export function useLearnerProgress(): Progress | undefined {
  return useContext(ProgressContext);
}
