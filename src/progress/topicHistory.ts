import type { SessionLog, TopicHistory } from '../types/records';

export const TREND_LENGTH = 10;

export const MAX_RECENT_MISSES = 5;

export const EMPTY_TOPIC_HISTORY: TopicHistory = { trend: [], misses: [] };

/** `sessions` are oldest first, and may be of any topic. */
export function createTopicHistory(
  sessions: readonly SessionLog[],
  topicId: string,
): TopicHistory {
  const topicSessions = sessions.filter(
    session => session.topicId === topicId && session.total > 0,
  );
  return {
    trend: topicSessions
      .slice(-TREND_LENGTH)
      .map(({ attempts, total, correctCount }) => ({
        date: attempts[attempts.length - 1].localDate,
        tally: { attempts: total, correct: correctCount },
      })),
    misses: topicSessions
      .flatMap(({ attempts, currency }) =>
        attempts
          .filter(({ correct }) => !correct)
          .map(attempt => ({ ...attempt, currency })),
      )
      .slice(-MAX_RECENT_MISSES)
      .reverse(),
  };
}
