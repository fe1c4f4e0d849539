import { SESSION_LENGTH } from '../config/practice';
import { toLocalDate } from '../progress/dates';
import {
  pickNextQuestion,
  type QuestionSource,
} from '../questions/pickQuestion';
import { getFingerprint } from '../questions/question';
import type { Topic } from '../types/curriculum';
import type { Attempt, Learner, Response, Session } from '../types/records';
import { startRound, submitResponse, type Round } from './round';

export interface PracticeSession extends QuestionSource {
  id: string;
  learnerId: string;
  /** The last round is the one on the board. */
  rounds: readonly Round[];
}

export function createSession(
  id: string,
  learner: Learner,
  topic: Topic,
  seed: number,
): PracticeSession {
  const source: QuestionSource = {
    topic,
    seed,
    learnerGrade: learner.grade,
    currency: learner.language === 'zh' ? 'CNY' : 'USD',
  };
  return {
    ...source,
    id,
    learnerId: learner.id,
    rounds: [startRound(pickNextQuestion(source, []))],
  };
}

export function getCurrentRound({ rounds }: PracticeSession): Round {
  return rounds[rounds.length - 1];
}

export function isSessionFinished(session: PracticeSession): boolean {
  return (
    session.rounds.length === SESSION_LENGTH &&
    getCurrentRound(session).status !== 'answering'
  );
}

/** Returns the same `session` when the check is ignored. */
export function submitToSession(
  session: PracticeSession,
  response: Response,
  timestamp: number,
): PracticeSession {
  const round = submitResponse(getCurrentRound(session), response, timestamp);
  return round === getCurrentRound(session)
    ? session
    : { ...session, rounds: [...session.rounds.slice(0, -1), round] };
}

export function advanceSession(session: PracticeSession): PracticeSession {
  if (
    getCurrentRound(session).status === 'answering' ||
    isSessionFinished(session)
  ) {
    return session;
  }
  const question = pickNextQuestion(
    session,
    session.rounds.map(round => round.question),
  );
  return { ...session, rounds: [...session.rounds, startRound(question)] };
}

/** A question that is open after one miss counts as wrong here, which is what resets the streak. */
export function listOutcomes({
  rounds,
}: PracticeSession): Pick<Attempt, 'correct' | 'tries'>[] {
  return rounds
    .filter(({ tries }) => tries.length > 0)
    .map(({ status, tries }) => ({
      correct: status === 'correct',
      tries: tries.length,
    }));
}

export function createSessionRecord(
  { id, learnerId, topic, learnerGrade, currency }: PracticeSession,
  now: Date,
): Session {
  return {
    id,
    learnerId,
    topicId: topic.id,
    grade: learnerGrade,
    currency,
    startedAt: now.toISOString(),
    endedAt: null,
    correctCount: 0,
    total: 0,
    bestStreak: 0,
    status: 'active',
  };
}

/** The record of the current round, which must be over. */
export function createAttemptRecord(
  session: PracticeSession,
  now: Date,
): Attempt {
  const { question, status, tries } = getCurrentRound(session);
  return {
    id: `${session.id}-${session.rounds.length}`,
    sessionId: session.id,
    learnerId: session.learnerId,
    topicId: question.topicId,
    questionSeed: question.seed,
    level: question.level,
    fingerprint: getFingerprint(question),
    response: tries[tries.length - 1].response,
    correct: status === 'correct',
    tries: tries.length,
    slipIds: [...new Set(tries.flatMap(({ slipId }) => slipId ?? []))],
    answeredAt: now.toISOString(),
    localDate: toLocalDate(now),
  };
}
