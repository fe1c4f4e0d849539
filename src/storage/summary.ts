import { createRange } from '../math/integers';
import {
  accumulateProgress,
  EMPTY_PROGRESS,
} from '../progress/accumulateProgress';
import { subtractFromDailyTotals } from '../progress/dailyTotals';
import { MAX_RECENT_MISSES, TREND_LENGTH } from '../progress/topicHistory';
import type { Progress, SessionLog } from '../types/records';

/** The indexes of the segments that hold a topic. */
interface TopicSegments {
  /** Every session of the topic, even one without attempts, is from `first` to `last`. */
  first: number;
  last: number;
  /** One index for each session that the topic's history shows. */
  latest: number[];
  withMisses: number[];
}

/** The cache of everything in the full segments. */
export interface Summary {
  segmentCount: number;
  progress: Progress;
  segmentsByTopicId: Record<string, TopicSegments>;
}

export const SUMMARY_NAME = 'summary.json';

export const EMPTY_SUMMARY: Summary = {
  segmentCount: 0,
  progress: EMPTY_PROGRESS,
  segmentsByTopicId: {},
};

function addSessionToSegments(
  segments: TopicSegments | undefined,
  { correctCount, total }: SessionLog,
  segmentIndex: number,
): TopicSegments {
  const { first = segmentIndex, latest = [], withMisses = [] } = segments ?? {};
  return {
    first,
    last: segmentIndex,
    latest: total > 0 ? [...latest, segmentIndex].slice(-TREND_LENGTH) : latest,
    withMisses:
      correctCount < total
        ? [...withMisses, segmentIndex].slice(-MAX_RECENT_MISSES)
        : withMisses,
  };
}

export function appendSegment(
  summary: Summary,
  sessions: readonly SessionLog[],
): Summary {
  const segmentIndex = summary.segmentCount;
  const segmentsByTopicId = { ...summary.segmentsByTopicId };
  for (const session of sessions) {
    segmentsByTopicId[session.topicId] = addSessionToSegments(
      segmentsByTopicId[session.topicId],
      session,
      segmentIndex,
    );
  }
  return {
    segmentCount: segmentIndex + 1,
    progress: accumulateProgress(summary.progress, sessions),
    segmentsByTopicId,
  };
}

/** Undefined when `sessions` are not all that the summary has counted for the topic. */
export function subtractTopic(
  summary: Summary,
  topicId: string,
  sessions: readonly SessionLog[],
): Summary | undefined {
  const attempts = sessions.flatMap(session => session.attempts);
  const topics = { ...summary.progress.topics };
  const segmentsByTopicId = { ...summary.segmentsByTopicId };
  if (attempts.length !== (topics[topicId]?.attempts ?? 0)) {
    return undefined;
  }
  delete topics[topicId];
  delete segmentsByTopicId[topicId];
  const days = subtractFromDailyTotals(summary.progress.days, attempts);
  return { ...summary, progress: { topics, days }, segmentsByTopicId };
}

/** Every full segment that may hold the topic. */
export function listTopicSegments(summary: Summary, topicId: string): number[] {
  const segments = summary.segmentsByTopicId[topicId];
  return segments ? createRange(segments.first, segments.last) : [];
}

/** The full segments with the topic's trend and misses, in ascending order, without repeats. */
export function listHistorySegments(
  summary: Summary,
  topicId: string,
): number[] {
  const { latest = [], withMisses = [] } =
    summary.segmentsByTopicId[topicId] ?? {};
  return [...new Set([...latest, ...withMisses])].sort(
    (left, right) => left - right,
  );
}
