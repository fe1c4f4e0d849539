import {
  accumulateProgress,
  EMPTY_PROGRESS,
} from '../progress/accumulateProgress';
import { MAX_RECENT_MISSES, TREND_LENGTH } from '../progress/topicHistory';
import type { Progress, SessionLog } from '../types/records';

/** The indexes of the segments that a topic's history is read from, one for each session. */
export interface TopicSegments {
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

const NO_SEGMENTS: TopicSegments = { latest: [], withMisses: [] };

export function appendSegment(
  summary: Summary,
  sessions: readonly SessionLog[],
): Summary {
  const segmentIndex = summary.segmentCount;
  const segmentsByTopicId = { ...summary.segmentsByTopicId };
  for (const { topicId, correctCount, total } of sessions) {
    if (total > 0) {
      const { latest, withMisses } = segmentsByTopicId[topicId] ?? NO_SEGMENTS;
      segmentsByTopicId[topicId] = {
        latest: [...latest, segmentIndex].slice(-TREND_LENGTH),
        withMisses:
          correctCount < total
            ? [...withMisses, segmentIndex].slice(-MAX_RECENT_MISSES)
            : withMisses,
      };
    }
  }
  return {
    segmentCount: segmentIndex + 1,
    progress: accumulateProgress(summary.progress, sessions),
    segmentsByTopicId,
  };
}

/** In ascending order, without repeats. */
export function listTopicSegments(summary: Summary, topicId: string): number[] {
  const { latest, withMisses } =
    summary.segmentsByTopicId[topicId] ?? NO_SEGMENTS;
  return [...new Set([...latest, ...withMisses])].sort(
    (left, right) => left - right,
  );
}
