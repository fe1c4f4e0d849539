import { MIN_SIGNIFICANT_ATTEMPTS } from '../config/practice';
import { listTopics, TOPICS } from '../curriculum/catalog';
import type { GradeId, Topic } from '../types/curriculum';
import type { Progress } from '../types/records';

export interface Recommendation {
  topic: Topic;
  reason: 'weakest' | 'unpracticed' | 'leastPracticed';
}

/** Ties go to the earliest topic. */
function findLowest(
  topics: readonly Topic[],
  getScore: (topic: Topic) => number,
): Topic {
  return topics.reduce((lowest, topic) =>
    getScore(topic) < getScore(lowest) ? topic : lowest,
  );
}

export function findNextUnpracticed(
  gradeId: GradeId,
  progress: Progress,
): Topic | undefined {
  return listTopics(gradeId).find(topic => !progress.topics[topic.id]);
}

export function recommendTopic(
  gradeId: GradeId,
  progress: Progress,
): Recommendation {
  const topics = listTopics(gradeId);
  const countAttempts = (topic: Topic) =>
    progress.topics[topic.id]?.attempts ?? 0;
  const significantTopics = topics.filter(
    topic => countAttempts(topic) >= MIN_SIGNIFICANT_ATTEMPTS,
  );
  if (significantTopics.length > 0) {
    return {
      topic: findLowest(
        significantTopics,
        topic => progress.topics[topic.id].accuracy,
      ),
      reason: 'weakest',
    };
  }
  const unpracticed = findNextUnpracticed(gradeId, progress);
  return unpracticed
    ? { topic: unpracticed, reason: 'unpracticed' }
    : { topic: findLowest(topics, countAttempts), reason: 'leastPracticed' };
}

/** Undefined after the last topic of grade 9. */
export function findNextTopic(topic: Topic): Topic | undefined {
  return TOPICS[TOPICS.indexOf(topic) + 1];
}
