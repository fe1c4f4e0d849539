import type { GradeId, Level } from './curriculum';
import type { Currency, Language } from './language';

export const AVATAR_COLORS = [
  'sky',
  'coral',
  'lilac',
  'mint',
  'yellow',
] as const;

export type AvatarColor = (typeof AVATAR_COLORS)[number];

export interface Learner {
  id: string;
  name: string;
  grade: GradeId;
  language: Language;
  voiceOn: boolean;
  speechRate: number;
  numberWords: boolean;
  bothLanguages: boolean;
  avatarColor: AvatarColor;
  createdAt: string;
  lastTopicId: string | null;
}

export interface Session {
  id: string;
  learnerId: string;
  topicId: string;
  /** The learner's grade when the session started. */
  grade: GradeId;
  currency: Currency;
  startedAt: string;
  endedAt: string | null;
  correctCount: number;
  total: number;
  bestStreak: number;
  status: 'active' | 'completed' | 'quit';
}

/** What the learner has entered. Only the field for the question's kind of input is set. */
export interface Response {
  /** The text in each keypad box. */
  entries?: readonly string[];
  choiceIndex?: number;
  time?: { hour: number; minute: number };
  /** The value of each coin or note paid. */
  pieces?: readonly number[];
  point?: readonly [x: number, y: number];
}

export interface Attempt {
  id: string;
  sessionId: string;
  learnerId: string;
  topicId: string;
  questionSeed: number;
  level: Level;
  fingerprint: string;
  /** The response of the last try. */
  response: Response;
  correct: boolean;
  tries: number;
  slipIds: string[];
  answeredAt: string;
  /** The device's date when the answer was given, as YYYY-MM-DD. */
  localDate: string;
}

/** An attempt stored inside its session, which holds the fields that they share. */
export type SessionAttempt = Omit<
  Attempt,
  'sessionId' | 'learnerId' | 'topicId'
>;

export interface SessionLog extends Session {
  attempts: SessionAttempt[];
}

export interface MissedAttempt extends SessionAttempt {
  currency: Currency;
}

export interface Tally {
  attempts: number;
  correct: number;
}

export interface TopicProgress extends Tally {
  learnerId: string;
  topicId: string;
  accuracy: number;
  firstTryCorrect: number;
  stars: number;
  lastPracticedAt: string;
  lastPracticedDate: string;
  lastSession: Tally;
  slipCounts: Record<string, number>;
}

export interface TopicHistory {
  /** The latest sessions, oldest first. */
  trend: { date: string; tally: Tally }[];
  /** The latest misses, newest first. */
  misses: MissedAttempt[];
}

/**
 * By local YYYY-MM: the attempts and the correct count of day 1, then of day 2, and so on.
 * Ten years are then 120 entries to load and copy. Read it through `progress/dailyTotals`.
 */
export type DailyTotals = Partial<Record<string, readonly number[]>>;

/** Derived from the session logs, and rebuilt from them when needed. */
export interface Progress {
  topics: Record<string, TopicProgress>;
  days: DailyTotals;
}

export interface GateLock {
  wrongCount: number;
  /** Milliseconds since the epoch, or null when the gate is not locked. */
  lockedAt: number | null;
}
