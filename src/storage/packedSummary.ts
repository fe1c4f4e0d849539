// The stored form of a summary. It has no field names, because a phone decodes files
// in JavaScript, and Home waits for this one.
import type { DailyTotals, Progress, TopicProgress } from '../types/records';
import type { Summary, TopicSegments } from './summary';

type PackedTopic = [
  attempts: number,
  correct: number,
  firstTryCorrect: number,
  stars: number,
  lastPracticedAt: string,
  lastPracticedDate: string,
  lastSessionAttempts: number,
  lastSessionCorrect: number,
  slipCounts: Record<string, number>,
  latestSegments: number[],
  segmentsWithMisses: number[],
];

export interface PackedSummary {
  segmentCount: number;
  topics: Record<string, PackedTopic>;
  months: DailyTotals;
}

function packTopic(
  topic: TopicProgress,
  { latest, withMisses }: TopicSegments,
): PackedTopic {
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
    latest,
    withMisses,
  ];
}

function unpackTopic(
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
    latest,
    withMisses,
  ]: PackedTopic,
): [TopicProgress, TopicSegments] {
  const topic = {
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
  return [topic, { latest, withMisses }];
}

export function packSummary({
  segmentCount,
  progress,
  segmentsByTopicId,
}: Summary): PackedSummary {
  const topics = Object.fromEntries(
    Object.entries(progress.topics).map(([topicId, topic]) => [
      topicId,
      packTopic(topic, segmentsByTopicId[topicId]),
    ]),
  );
  return { segmentCount, topics, months: progress.days };
}

export function unpackSummary(
  packed: PackedSummary,
  learnerId: string,
): Summary {
  const topics: Progress['topics'] = {};
  const segmentsByTopicId: Summary['segmentsByTopicId'] = {};
  for (const [topicId, packedTopic] of Object.entries(packed.topics)) {
    const [topic, segments] = unpackTopic(learnerId, topicId, packedTopic);
    topics[topicId] = topic;
    segmentsByTopicId[topicId] = segments;
  }
  return {
    segmentCount: packed.segmentCount,
    progress: { topics, days: packed.months },
    segmentsByTopicId,
  };
}
