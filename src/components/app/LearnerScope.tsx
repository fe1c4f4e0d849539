import { useDeferredValue, useEffect, type ReactNode } from 'react';
import { isYoungGrade } from '../../curriculum/catalog';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import { LearnerContext } from '../../hooks/useLearner';
import { useLearnerStore, useRuntime } from '../../hooks/useRuntime';
import { DisplayProvider } from './DisplayProvider';

interface LearnerScopeProps {
  children: ReactNode;
  /** Keeps standard sizes whatever the learner's age. */
  isForAdult?: boolean;
}

/** Gives a screen the active learner, in that learner's language. Returns to Profiles once the learner is deleted. */
export function LearnerScope({ children, isForAdult }: LearnerScopeProps) {
  const activeLearner = useLearnerStore(({ learners, activeLearnerId }) =>
    learners.find(({ id }) => id === activeLearnerId),
  );
  const { voiceQueue } = useRuntime();
  const navigation = useAppNavigation();
  const isActive = useIsScreenActive();
  // A covered screen catches up after the top one has painted.
  const deferredLearner = useDeferredValue(activeLearner);
  const learner = isActive ? activeLearner : deferredLearner;
  // Cleanups run before effects, so this stops the old screen's speech before the new screen speaks.
  useEffect(
    () => (isActive ? () => voiceQueue.flushOnLeavingScreen() : undefined),
    [isActive, voiceQueue],
  );
  useEffect(() => {
    if (isActive && !learner) {
      navigation.popToTop();
    }
  }, [isActive, learner, navigation]);
  return (
    learner && (
      <LearnerContext value={learner}>
        <DisplayProvider
          language={learner.language}
          isYoung={!isForAdult && isYoungGrade(learner.grade)}
        >
          {children}
        </DisplayProvider>
      </LearnerContext>
    )
  );
}
