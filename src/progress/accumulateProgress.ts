import type { Progress, SessionLog, TopicProgress } from '../types/records';
import { addToDailyTotals } from './dailyTotals';
import { countFirstTryCorrect, countStars } from './sessionLog';

export const EMPTY_PROGRESS: Progress = { topics: {}, days: {} };

function accumulateTopic(
  previous: TopicProgress | undefined,
  session: SessionLog,
): TopicProgress {
  const { answeredAt, localDate } =
    session.attempts[session.attempts.length - 1];
  const attempts = (previous?.attempts ?? 0) + session.total;
  const correct = (previous?.correct ?? 0) + session.correctCount;
  const slipCounts = { ...previous?.slipCounts };
  for (const slipId of session.attempts.flatMap(({ slipIds }) => slipIds)) {
    slipCounts[slipId] = (slipCounts[slipId] ?? 0) + 1;
  }
  return {
    learnerId: session.learnerId,
    topicId: session.topicId,
    attempts,
    correct,
    accuracy: correct / attempts,
    firstTryCorrect:
      (previous?.firstTryCorrect ?? 0) + countFirstTryCorrect(session.attempts),
    stars: Math.max(
      previous?.stars ?? 0,
      session.status === 'completed' ? countStars(session.attempts) : 0,
    ),
    lastPracticedAt: answeredAt,
    lastPracticedDate: localDate,
    lastSession: { attempts: session.total, correct: session.correctCount },
    slipCounts,
  };
}

/** Adds `sessions`, oldest first, to `progress`. */
export function accumulateProgress(
  progress: Progress,
  sessions: readonly SessionLog[],
): Progress {
  const topics = { ...progress.topics };
  for (const session of sessions.filter(
    ({ attempts }) => attempts.length > 0,
  )) {
    topics[session.topicId] = accumulateTopic(topics[session.topicId], session);
  }
  const days = addToDailyTotals(
    progress.days,
    sessions.flatMap(({ attempts }) => attempts),
  );
  return { topics, days };
}
