import { createContext, useContext } from 'react';
import { EMPTY_PROGRESS } from '../progress/accumulateProgress';
import type { Learner, Progress } from '../types/records';
import { useLearnerStore } from './useRuntime';

export const LearnerContext = createContext<Learner | null>(null);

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

/** Undefined while loading. Unreadable progress counts as none, so that a child can still practice. */
export function useLearnerProgress(): Progress | undefined {
  const { id } = useLearner();
  const progress = useLearnerStore(state => state.progressByLearnerId[id]);
  return progress === 'failed' ? EMPTY_PROGRESS : progress;
}
