import { MIN_SIGNIFICANT_ATTEMPTS } from '../config/practice';
import { TOPICS } from '../curriculum/catalog';
import { createRange, sumNumbers } from '../math/integers';
import { isSlipId, type SlipId } from '../questions/slips';
import {
  GRADE_IDS,
  MODES,
  type GradeId,
  type Mode,
  type Topic,
} from '../types/curriculum';
import type { Progress, Tally, TopicProgress } from '../types/records';
import { findDayTally } from './dailyTotals';
import { addDays } from './dates';

export interface Totals extends Tally {
  firstTryCorrect: number;
}

export interface PracticedTopic extends TopicProgress {
  topic: Topic;
}

export interface ModeTotals extends Totals {
  mode: Mode;
}

export interface FrequentSlip {
  slipId: SlipId;
  count: number;
  /** Where the slip happened most. */
  topic: Topic;
}

/** Every figure on the Progress screen and in the exported report. */
export interface Overview {
  totals: Totals;
  topicCount: number;
  lastPracticedDate?: string;
  /** Most accurate first. */
  modes: ModeTotals[];
  strongestMode?: ModeTotals;
  weakestMode?: ModeTotals;
  focusTopic?: PracticedTopic;
  slips: FrequentSlip[];
  /** A day without practice has no tally. */
  days: { date: string; tally?: Tally }[];
  /** The highest grade first, and in each the least accurate topic first. */
  grades: { gradeId: GradeId; topics: PracticedTopic[] }[];
}

const CHART_DAY_COUNT = 30;
const MAX_SLIP_COUNT = 3;

/** Rounds the exact quotient, where rounding a float times 100 would turn 28.5% into 28%. */
export function roundToPercent(count: number, total: number): number {
  return Math.floor((200 * count + total) / (2 * total));
}

export function getAccuracyPercent({ correct, attempts }: Tally): number {
  return roundToPercent(correct, attempts);
}

export function getFirstTryPercent({
  firstTryCorrect,
  attempts,
}: Totals): number {
  return roundToPercent(firstTryCorrect, attempts);
}

export function isSignificant({ attempts }: Tally): boolean {
  return attempts >= MIN_SIGNIFICANT_ATTEMPTS;
}

function compareAccuracy(left: Tally, right: Tally): number {
  return left.correct * right.attempts - right.correct * left.attempts;
}

function sumTotals(topics: readonly Totals[]): Totals {
  return {
    attempts: sumNumbers(topics.map(({ attempts }) => attempts)),
    correct: sumNumbers(topics.map(({ correct }) => correct)),
    firstTryCorrect: sumNumbers(
      topics.map(({ firstTryCorrect }) => firstTryCorrect),
    ),
  };
}

export function listFrequentSlips(
  topics: readonly PracticedTopic[],
): FrequentSlip[] {
  const occurrences = topics
    .flatMap(({ topic, slipCounts }) =>
      Object.keys(slipCounts)
        .filter(isSlipId)
        .map(slipId => ({ slipId, topic, count: slipCounts[slipId] })),
    )
    .sort((left, right) => right.count - left.count);
  const slipsById = new Map<SlipId, FrequentSlip>();
  for (const occurrence of occurrences) {
    const known = slipsById.get(occurrence.slipId);
    slipsById.set(
      occurrence.slipId,
      known ? { ...known, count: known.count + occurrence.count } : occurrence,
    );
  }
  return [...slipsById.values()]
    .sort((left, right) => right.count - left.count)
    .slice(0, MAX_SLIP_COUNT);
}

function findFocusTopic(
  topics: readonly PracticedTopic[],
): PracticedTopic | undefined {
  return topics
    .filter(
      topic => isSignificant(topic) && topic.firstTryCorrect < topic.attempts,
    )
    .sort(
      (left, right) =>
        compareAccuracy(left, right) ||
        getFirstTryPercent(left) - getFirstTryPercent(right),
    )[0];
}

/** Topics that the catalog no longer has are left out of the topic figures. */
export function createOverview(progress: Progress, today: string): Overview {
  const topics = TOPICS.filter(({ id }) => progress.topics[id]).map(topic => ({
    ...progress.topics[topic.id],
    topic,
  }));
  const modes = MODES.map(mode => ({
    mode,
    ...sumTotals(topics.filter(({ topic }) => topic.mode === mode)),
  }))
    .filter(({ attempts }) => attempts > 0)
    .sort((left, right) => compareAccuracy(right, left));
  const rankedModes = modes.filter(isSignificant);
  const hasRanking = new Set(rankedModes.map(getAccuracyPercent)).size > 1;
  const lastOffset = findDayTally(progress.days, addDays(today, 1)) ? 1 : 0;
  const dates = createRange(lastOffset + 1 - CHART_DAY_COUNT, lastOffset).map(
    offset => addDays(today, offset),
  );
  // Advice comes from recent topics where there are any, so that last year's slips do not hide today's.
  const recentTopics = topics.filter(
    ({ lastPracticedDate }) => lastPracticedDate >= dates[0],
  );
  const adviceTopics = recentTopics.length > 0 ? recentTopics : topics;
  return {
    totals: sumTotals(topics),
    topicCount: topics.length,
    lastPracticedDate: topics
      .map(topic => topic.lastPracticedDate)
      .sort()
      .at(-1),
    modes,
    strongestMode: hasRanking ? rankedModes[0] : undefined,
    weakestMode: hasRanking ? rankedModes.at(-1) : undefined,
    focusTopic: findFocusTopic(adviceTopics),
    slips: listFrequentSlips(adviceTopics),
    days: dates.map(date => ({
      date,
      tally: findDayTally(progress.days, date),
    })),
    grades: GRADE_IDS.map(gradeId => ({
      gradeId,
      topics: topics
        .filter(({ topic }) => topic.gradeId === gradeId)
        .sort(compareAccuracy),
    }))
      .filter(grade => grade.topics.length > 0)
      .reverse(),
  };
}
