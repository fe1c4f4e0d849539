import { GRADE_IDS } from '../types/curriculum';
import { LANGUAGES } from '../types/language';
import {
  AVATAR_COLORS,
  type GateLock,
  type Learner,
  type SessionAttempt,
  type SessionLog,
} from '../types/records';
import type { Validator } from './DocumentFiles';
import type { PackedSummary } from './packedSummary';

export interface Profile {
  learner: Learner;
  /** Lets a launch skip the history of every learner who left no session open. */
  hasActiveSession: boolean;
  /** Set while a reset rewrites the history, so that an interrupted reset is finished later. */
  resettingTopicId: string | null;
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

function matchTuple(checks: Check[]): Check {
  return value =>
    Array.isArray(value) && checks.every((check, index) => check(value[index]));
}

function matchFields<Data>(checks: Record<keyof Data, Check>): Validator<Data> {
  const fields = Object.keys(checks) as (keyof Data & string)[];
  return (value): value is Data =>
    isObject(value) && fields.every(field => checks[field](value[field]));
}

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

const isNumberList = matchArray(isNumber);

const isPackedTotals = matchTuple([
  isNumber,
  isNumber,
  isNumber,
  isNumber,
  isString,
  isString,
  isNumber,
  isNumber,
  matchRecord(isNumber),
]);

const isPackedTopic = matchTuple([
  allowNull(isPackedTotals),
  isNumber,
  isNumber,
  isNumberList,
  isNumberList,
]);

export const isProfile = matchFields<Profile>({
  learner: isLearner,
  hasActiveSession: isBoolean,
  resettingTopicId: allowNull(isString),
});

export const isSegment = matchArray<SessionLog>(isSessionLog);

export const isPackedSummary = matchFields<PackedSummary>({
  segmentCount: isNumber,
  topics: matchRecord(isPackedTopic),
  months: matchRecord(isNumberList),
});

export const isGateLock = matchFields<GateLock>({
  wrongCount: isNumber,
  lockedAt: allowNull(isNumber),
});

export const isStringList = matchArray<string>(isString);
