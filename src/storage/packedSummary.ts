// The stored form of a summary. It has no field names, because a phone decodes files
// in JavaScript, and Home waits for this one.
import type { Progress, TopicProgress } from '../types/records';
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
  /** By YYYY-MM: the attempts and the correct count of day 1, then of day 2, and so on. */
  months: Record<string, number[]>;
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

function packDays(days: Progress['days']): PackedSummary['months'] {
  const months: PackedSummary['months'] = {};
  for (const [date, { attempts, correct }] of Object.entries(days)) {
    const month = date.slice(0, 7);
    const offset = 2 * (Number(date.slice(8)) - 1);
    months[month] ??= new Array(2 * 31).fill(0);
    months[month].splice(offset, 2, attempts, correct);
  }
  return months;
}

function unpackDays(months: PackedSummary['months']): Progress['days'] {
  const days: Progress['days'] = {};
  for (const [month, counts] of Object.entries(months)) {
    for (let offset = 0; offset < counts.length; offset += 2) {
      if (counts[offset] > 0) {
        const day = String(offset / 2 + 1).padStart(2, '0');
        days[`${month}-${day}`] = {
          attempts: counts[offset],
          correct: counts[offset + 1],
        };
      }
    }
  }
  return days;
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
  return { segmentCount, topics, months: packDays(progress.days) };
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
    progress: { topics, days: unpackDays(packed.months) },
    segmentsByTopicId,
  };
}
