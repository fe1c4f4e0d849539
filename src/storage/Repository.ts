import type {
  Attempt,
  GateLock,
  Learner,
  Progress,
  Session,
  TopicHistory,
} from '../types/records';

export type StorageProblem = 'damaged' | 'unreadable' | 'newerFormat';

export interface SessionEnd extends Pick<Session, 'id' | 'learnerId'> {
  status: 'completed' | 'quit';
  endedAt: string;
}

/** A write that rejects keeps its data in memory, and the next write stores all of it. */
export interface Repository {
  /** Oldest first. */
  listLearners(): Promise<Learner[]>;
  saveLearner(learner: Learner): Promise<void>;
  /** Also removes the learner's sessions, attempts and progress. */
  deleteLearner(learnerId: string): Promise<void>;
  /** Marks any session that the learner still has open as quit. */
  startSession(session: Session): Promise<void>;
  /** Ignored unless the attempt belongs to the learner's active session. */
  recordAttempt(attempt: Attempt): Promise<void>;
  completeSession(end: SessionEnd): Promise<void>;
  markActiveSessionsQuit(): Promise<void>;
  progressFor(learner: Pick<Learner, 'id'>): Promise<Progress>;
  resetTopic(learnerId: string, topicId: string): Promise<void>;
  loadTopicHistory(learnerId: string, topicId: string): Promise<TopicHistory>;
  loadGateLock(): Promise<GateLock>;
  saveGateLock(lock: GateLock): Promise<void>;
  /** The kinds of problem met since the last call. */
  takeProblems(): StorageProblem[];
}

export const OPEN_GATE: GateLock = { wrongCount: 0, lockedAt: null };
