import { useEffect, type ReactNode } from 'react';
import { isYoungGrade } from '../../curriculum/catalog';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFrozenWhileCovered } from '../../hooks/useFrozenWhileCovered';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import { LearnerContext, ProgressContext } from '../../hooks/useLearner';
import { useLearnerStore, useRuntime } from '../../hooks/useRuntime';
import {
  selectActiveLearner,
  selectActiveProgress,
} from '../../stores/learnerStore';
import { ScreenDisplayProvider } from './ScreenDisplayProvider';

interface LearnerScopeProps {
  children: ReactNode;
  /** Keeps standard sizes whatever the learner's age. */
  isForAdult?: boolean;
}

/** Gives a screen the active learner, in that learner's language. Returns to Profiles once the learner is deleted. */
export function LearnerScope({ children, isForAdult }: LearnerScopeProps) {
  const learner = useFrozenWhileCovered(useLearnerStore(selectActiveLearner));
  const progress = useFrozenWhileCovered(useLearnerStore(selectActiveProgress));
  const { voiceQueue } = useRuntime();
  const navigation = useAppNavigation();
  const isActive = useIsScreenActive();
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
        <ProgressContext value={progress}>
          <ScreenDisplayProvider
            language={learner.language}
            isYoung={!isForAdult && isYoungGrade(learner.grade)}
          >
            {children}
          </ScreenDisplayProvider>
        </ProgressContext>
      </LearnerContext>
    )
  );
}
