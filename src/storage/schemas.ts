import { GRADE_IDS } from '../types/curriculum';
import { LANGUAGES } from '../types/language';
import {
  AVATAR_COLORS,
  type GateLock,
  type Learner,
  type Progress,
  type SessionAttempt,
  type SessionLog,
  type Tally,
  type TopicProgress,
} from '../types/records';
import type { Validator } from './DocumentFiles';

export interface Profile {
  learner: Learner;
  /** Lets a launch skip the history of every learner who left no session open. */
  hasActiveSession: boolean;
  /** Set while a reset rewrites the history, so that an interrupted reset is finished later. */
  resettingTopicId: string | null;
}

/** The cache of everything in the full segments. */
export interface Summary {
  segmentCount: number;
  progress: Progress;
  /** By topic id, the indexes of the latest segments that hold a miss. */
  missSegments: Record<string, number[]>;
}

type Check = (value: unknown) => boolean;

const isString: Check = value => typeof value === 'string';
const isNumber: Check = value => typeof value === 'number';
const isBoolean: Check = value => typeof value === 'boolean';

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function allowNull(check: Check): Check {
  return value => value === null || check(value);
}

function matchOneOf(options: readonly unknown[]): Check {
  return value => options.includes(value);
}

function matchRecord(check: Check): Check {
  return value => isObject(value) && Object.values(value).every(check);
}

function matchArray<Item>(check: Check): Validator<Item[]> {
  return (value): value is Item[] => Array.isArray(value) && value.every(check);
}

function matchFields<Data>(checks: Record<keyof Data, Check>): Validator<Data> {
  const fields = Object.keys(checks) as (keyof Data & string)[];
  return (value): value is Data =>
    isObject(value) && fields.every(field => checks[field](value[field]));
}

const isTally = matchFields<Tally>({ attempts: isNumber, correct: isNumber });

const isLearner = matchFields<Learner>({
  id: isString,
  name: isString,
  grade: matchOneOf(GRADE_IDS),
  language: matchOneOf(LANGUAGES),
  voiceOn: isBoolean,
  speechRate: isNumber,
  numberWords: isBoolean,
  bothLanguages: isBoolean,
  avatarColor: matchOneOf(AVATAR_COLORS),
  createdAt: isString,
  lastTopicId: allowNull(isString),
});

const isAttempt = matchFields<SessionAttempt>({
  id: isString,
  questionSeed: isNumber,
  level: matchOneOf(['easy', 'full']),
  fingerprint: isString,
  response: isObject,
  correct: isBoolean,
  tries: isNumber,
  slipIds: matchArray(isString),
  answeredAt: isString,
  localDate: isString,
});

const isSessionLog = matchFields<SessionLog>({
  id: isString,
  learnerId: isString,
  topicId: isString,
  grade: matchOneOf(GRADE_IDS),
  currency: matchOneOf(['CNY', 'USD']),
  startedAt: isString,
  endedAt: allowNull(isString),
  correctCount: isNumber,
  total: isNumber,
  bestStreak: isNumber,
  status: matchOneOf(['active', 'completed', 'quit']),
  attempts: matchArray(isAttempt),
});

const isTopicProgress = matchFields<TopicProgress>({
  learnerId: isString,
  topicId: isString,
  attempts: isNumber,
  correct: isNumber,
  accuracy: isNumber,
  firstTryCorrect: isNumber,
  stars: isNumber,
  lastPracticedAt: isString,
  lastPracticedDate: isString,
  slipCounts: matchRecord(isNumber),
  trend: matchArray(
    matchFields({ date: isString, attempts: isNumber, correct: isNumber }),
  ),
});

export const isProfile = matchFields<Profile>({
  learner: isLearner,
  hasActiveSession: isBoolean,
  resettingTopicId: allowNull(isString),
});

export const isSegment = matchArray<SessionLog>(isSessionLog);

export const isSummary = matchFields<Summary>({
  segmentCount: isNumber,
  progress: matchFields<Progress>({
    topics: matchRecord(isTopicProgress),
    days: matchRecord(isTally),
  }),
  missSegments: matchRecord(matchArray(isNumber)),
});

export const isGateLock = matchFields<GateLock>({
  wrongCount: isNumber,
  lockedAt: allowNull(isNumber),
});

export const isStringList = matchArray<string>(isString);
