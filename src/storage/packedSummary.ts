// The stored form of a summary. It has no field names, because a phone decodes files
// in JavaScript, and Home waits for this one.
import type { DailyTotals, Progress, TopicProgress } from '../types/records';
import type { Summary } from './summary';

type PackedTotals = [
  attempts: number,
  correct: number,
  firstTryCorrect: number,
  stars: number,
  lastPracticedAt: string,
  lastPracticedDate: string,
  lastSessionAttempts: number,
  lastSessionCorrect: number,
  slipCounts: Record<string, number>,
];

/** `totals` is null while the topic has only sessions without attempts. */
type PackedTopic = [
  totals: PackedTotals | null,
  firstSegment: number,
  lastSegment: number,
  latestSegments: number[],
  segmentsWithMisses: number[],
];

export interface PackedSummary {
  segmentCount: number;
  topics: Record<string, PackedTopic>;
  months: DailyTotals;
}

function packTotals(topic: TopicProgress): PackedTotals {
  return [
    topic.attempts,
    topic.correct,
    topic.firstTryCorrect,
    topic.stars,
    topic.lastPracticedAt,
    topic.lastPracticedDate,
    topic.lastSession.attempts,
    topic.lastSession.correct,
    topic.slipCounts,
  ];
}

function unpackTotals(
  learnerId: string,
  topicId: string,
  [
    attempts,
    correct,
    firstTryCorrect,
    stars,
    lastPracticedAt,
    lastPracticedDate,
    lastSessionAttempts,
    lastSessionCorrect,
    slipCounts,
  ]: PackedTotals,
): TopicProgress {
  return {
    learnerId,
    topicId,
    attempts,
    correct,
    accuracy: correct / attempts,
    firstTryCorrect,
    stars,
    lastPracticedAt,
    lastPracticedDate,
    lastSession: { attempts: lastSessionAttempts, correct: lastSessionCorrect },
    slipCounts,
  };
}

export function packSummary({
  segmentCount,
  progress,
  segmentsByTopicId,
}: Summary): PackedSummary {
  const topics: PackedSummary['topics'] = {};
  for (const [topicId, segments] of Object.entries(segmentsByTopicId)) {
    const { first, last, latest, withMisses } = segments;
    const topic = progress.topics[topicId];
    const totals = topic ? packTotals(topic) : null;
    topics[topicId] = [totals, first, last, latest, withMisses];
  }
  return { segmentCount, topics, months: progress.days };
}

export function unpackSummary(
  packed: PackedSummary,
  learnerId: string,
): Summary {
  const topics: Progress['topics'] = {};
  const segmentsByTopicId: Summary['segmentsByTopicId'] = {};
  for (const [topicId, packedTopic] of Object.entries(packed.topics)) {
    const [totals, first, last, latest, withMisses] = packedTopic;
    segmentsByTopicId[topicId] = { first, last, latest, withMisses };
    if (totals) {
      topics[topicId] = unpackTotals(learnerId, topicId, totals);
    }
  }
  return {
    segmentCount: packed.segmentCount,
    progress: { topics, days: packed.months },
    segmentsByTopicId,
  };
}
