import { createStore, type StoreApi } from 'zustand';
import { EMPTY_PROGRESS } from '../progress/accumulateProgress';
import { createLearner, type LearnerDetails } from '../progress/learners';
import { createUuid } from '../services/randomValues';
import type { Services } from '../services/Services';
import type { Language } from '../types/language';
import type { Learner, Progress } from '../types/records';
import type { NoticeState } from './noticeStore';

export interface LearnerState {
  status: 'loading' | 'ready' | 'failed';
  learners: Learner[];
  activeLearnerId?: string;
  /** The language of the screens that belong to no learner. */
  guestLanguage: Language;
  /** Absent while loading. */
  progressByLearnerId: Partial<Record<string, Progress | 'failed'>>;
  loadLearners: () => Promise<void>;
  loadProgress: (learnerId: string) => Promise<void>;
  setGuestLanguage: (language: Language) => void;
  selectLearner: (learnerId: string) => void;
  addLearner: (details: LearnerDetails) => void;
  updateLearner: (learnerId: string, changes: Partial<Learner>) => void;
  deleteLearner: (learnerId: string) => void;
  resetTopic: (learnerId: string, topicId: string) => Promise<void>;
}

export function selectActiveLearner({
  learners,
  activeLearnerId,
}: LearnerState): Learner | undefined {
  return learners.find(({ id }) => id === activeLearnerId);
}

/** Undefined while loading. Unreadable progress counts as none, so that a child can still practice. */
export function selectActiveProgress({
  progressByLearnerId,
  activeLearnerId = '',
}: LearnerState): Progress | undefined {
  const progress = progressByLearnerId[activeLearnerId];
  return progress === 'failed' ? EMPTY_PROGRESS : progress;
}

export function createLearnerStore(
  services: Services,
  noticeStore: StoreApi<NoticeState>,
): StoreApi<LearnerState> {
  const { repository, logError } = services;
  const { trackWrite, collectProblems } = noticeStore.getState();

  return createStore<LearnerState>((set, get) => ({
    status: 'loading',
    learners: [],
    guestLanguage: services.deviceLanguage,
    progressByLearnerId: {},

    async loadLearners() {
      try {
        const learners = await repository.listLearners();
        await trackWrite(repository.markActiveSessionsQuit());
        set({ status: 'ready', learners });
      } catch (error) {
        logError(error);
        set({ status: 'failed' });
      }
    },

    async loadProgress(learnerId) {
      const progress = await repository
        .progressFor({ id: learnerId })
        .catch(error => {
          logError(error);
          return 'failed' as const;
        });
      set({
        progressByLearnerId: {
          ...get().progressByLearnerId,
          [learnerId]: progress,
        },
      });
      collectProblems();
    },

    setGuestLanguage: guestLanguage => set({ guestLanguage }),

    selectLearner(learnerId) {
      set({ activeLearnerId: learnerId });
      get().loadProgress(learnerId);
    },

    addLearner(details) {
      const learner = createLearner(
        createUuid(),
        details,
        get().learners,
        new Date(),
      );
      set({
        learners: [...get().learners, learner],
        activeLearnerId: learner.id,
        progressByLearnerId: {
          ...get().progressByLearnerId,
          [learner.id]: EMPTY_PROGRESS,
        },
      });
      trackWrite(repository.saveLearner(learner));
    },

    updateLearner(learnerId, changes) {
      const current = get().learners.find(({ id }) => id === learnerId);
      if (current) {
        const updated = { ...current, ...changes };
        set({
          learners: get().learners.map(learner =>
            learner === current ? updated : learner,
          ),
        });
        trackWrite(repository.saveLearner(updated));
      }
    },

    deleteLearner(learnerId) {
      set({
        learners: get().learners.filter(({ id }) => id !== learnerId),
        progressByLearnerId: {
          ...get().progressByLearnerId,
          [learnerId]: undefined,
        },
      });
      trackWrite(repository.deleteLearner(learnerId));
    },

    async resetTopic(learnerId, topicId) {
      await trackWrite(repository.resetTopic(learnerId, topicId));
      await get().loadProgress(learnerId);
    },
  }));
}
