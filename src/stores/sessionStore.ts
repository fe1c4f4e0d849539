import { createStore, type StoreApi } from 'zustand';
import {
  advanceSession,
  createAttemptRecord,
  createSession,
  createSessionRecord,
  getCurrentRound,
  isSessionFinished,
  listOutcomes,
  submitToSession,
  type PracticeSession,
} from '../practice/session';
import { listNewStickers, type Sticker } from '../progress/rewards';
import { countStars } from '../progress/sessionLog';
import { createUuid } from '../services/randomValues';
import type { Services } from '../services/Services';
import type { Topic } from '../types/curriculum';
import type { Learner, Response } from '../types/records';
import type { LearnerState } from './learnerStore';
import type { NoticeState } from './noticeStore';

export interface SessionState {
  /** The session on the board, or the last one for its summary. */
  session?: PracticeSession;
  newStickers: Sticker[];
  startSession: (learner: Learner, topic: Topic) => void;
  submitResponse: (response: Response) => void;
  showNextQuestion: () => void;
  quitSession: () => void;
}

export function createSessionStore(
  { repository, createSeed }: Services,
  learnerStore: StoreApi<LearnerState>,
  noticeStore: StoreApi<NoticeState>,
): StoreApi<SessionState> {
  const { trackWrite } = noticeStore.getState();
  const { updateLearner, loadProgress } = learnerStore.getState();

  function endSession(
    { id, learnerId }: PracticeSession,
    status: 'completed' | 'quit',
  ) {
    trackWrite(
      repository.completeSession({
        id,
        learnerId,
        status,
        endedAt: new Date().toISOString(),
      }),
    );
    loadProgress(learnerId);
  }

  /** Must run before the session's own result is loaded into the learner's progress. */
  function findNewStickers(session: PracticeSession): Sticker[] {
    const previous =
      learnerStore.getState().progressByLearnerId[session.learnerId];
    return typeof previous === 'object'
      ? listNewStickers(
          previous,
          session.topic.id,
          countStars(listOutcomes(session)),
        )
      : [];
  }

  return createStore<SessionState>((set, get) => ({
    newStickers: [],

    startSession(learner, topic) {
      const session = createSession(createUuid(), learner, topic, createSeed());
      set({ session, newStickers: [] });
      updateLearner(learner.id, { lastTopicId: topic.id });
      trackWrite(
        repository.startSession(createSessionRecord(session, new Date())),
      );
    },

    submitResponse(response) {
      const previous = get().session;
      const session =
        previous && submitToSession(previous, response, Date.now());
      if (!session || session === previous) {
        return;
      }
      set({ session });
      if (getCurrentRound(session).status !== 'answering') {
        trackWrite(
          repository.recordAttempt(createAttemptRecord(session, new Date())),
        );
      }
      if (isSessionFinished(session)) {
        set({ newStickers: findNewStickers(session) });
        endSession(session, 'completed');
      }
    },

    showNextQuestion: () =>
      set(({ session }) => ({ session: session && advanceSession(session) })),

    quitSession() {
      const { session } = get();
      if (session && !isSessionFinished(session)) {
        endSession(session, 'quit');
      }
    },
  }));
}
