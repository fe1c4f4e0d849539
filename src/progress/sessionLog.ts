import type {
  Attempt,
  Session,
  SessionAttempt,
  SessionLog,
} from '../types/records';

type Outcome = Pick<Attempt, 'correct' | 'tries'>;

/** The first-try answers that one, two and three stars need. */
const STAR_THRESHOLDS = [1, 7, 9];

export const MAX_STARS = STAR_THRESHOLDS.length;

export function countFirstTryCorrect(outcomes: readonly Outcome[]): number {
  return outcomes.filter(({ correct, tries }) => correct && tries === 1).length;
}

export function countStars(outcomes: readonly Outcome[]): number {
  return STAR_THRESHOLDS.filter(
    threshold => countFirstTryCorrect(outcomes) >= threshold,
  ).length;
}

/** Any wrong try resets the streak, so a right second try makes it 1. */
export function measureStreaks(outcomes: readonly Outcome[]): {
  streak: number;
  bestStreak: number;
} {
  let streak = 0;
  let bestStreak = 0;
  for (const { correct, tries } of outcomes) {
    streak = correct ? (tries === 1 ? streak : 0) + 1 : 0;
    bestStreak = Math.max(bestStreak, streak);
  }
  return { streak, bestStreak };
}

/** Recording the same attempt again changes nothing. */
export function appendAttempt(
  session: SessionLog,
  { sessionId, learnerId, topicId, ...attempt }: Attempt,
): SessionLog {
  const isOwnAttempt =
    sessionId === session.id &&
    learnerId === session.learnerId &&
    topicId === session.topicId;
  if (
    !isOwnAttempt ||
    session.status !== 'active' ||
    session.attempts.some(({ id }) => id === attempt.id)
  ) {
    return session;
  }
  const attempts: SessionAttempt[] = [...session.attempts, attempt];
  return {
    ...session,
    attempts,
    total: attempts.length,
    correctCount: attempts.filter(({ correct }) => correct).length,
    bestStreak: measureStreaks(attempts).bestStreak,
  };
}

/** Without `endedAt`, the session is taken to have ended at its last answer. */
export function closeSession(
  session: SessionLog,
  status: Exclude<Session['status'], 'active'>,
  endedAt?: string,
): SessionLog {
  if (session.status !== 'active') {
    return session;
  }
  return {
    ...session,
    status,
    endedAt:
      endedAt ?? session.attempts.at(-1)?.answeredAt ?? session.startedAt,
  };
}
