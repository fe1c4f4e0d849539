import { createLearner } from '../../src/progress/learners';
import { appendAttempt } from '../../src/progress/sessionLog';

const TIMESTAMP = '2027-01-08T10:00:00.000Z';

export function createTestLearner(fields = {}) {
  return {
    ...createLearner(
      'learner-1',
      { name: 'Mia', grade: 'G3', language: 'en' },
      [],
      new Date(TIMESTAMP),
    ),
    ...fields,
  };
}

export function createTestSession(fields = {}) {
  return {
    id: 'session-1',
    learnerId: 'learner-1',
    topicId: 'perimeter',
    grade: 'G3',
    currency: 'USD',
    startedAt: TIMESTAMP,
    endedAt: null,
    correctCount: 0,
    total: 0,
    bestStreak: 0,
    status: 'active',
    ...fields,
  };
}

export function createTestAttempt(
  { id, learnerId, topicId },
  position,
  fields = {},
) {
  return {
    id: `${id}-${position}`,
    sessionId: id,
    learnerId,
    topicId,
    questionSeed: position,
    level: 'full',
    fingerprint: 'abc123',
    response: { entries: ['12'] },
    correct: true,
    tries: 1,
    slipIds: [],
    answeredAt: TIMESTAMP,
    localDate: TIMESTAMP.slice(0, 10),
    ...fields,
  };
}

/** `outcomes` has a character for each question: 1 and 2 are right on that try, and x is missed. */
export function createTestSessionLog(
  topicId,
  outcomes,
  { status = 'completed', ...attemptFields } = {},
) {
  const session = createTestSession({ topicId, attempts: [] });
  const attempts = [...outcomes].map((outcome, index) =>
    createTestAttempt(session, index, {
      correct: outcome !== 'x',
      tries: outcome === '1' ? 1 : 2,
      ...attemptFields,
    }),
  );
  return { ...attempts.reduce(appendAttempt, session), status };
}
