import {
  createCorrectResponse,
  createWrongResponse,
} from '../../dev/sample/responses';
import { getTopic } from '../../src/curriculum/catalog';
import { getRetryFeedback } from '../../src/practice/feedback';
import { rebuildMiss } from '../../src/practice/rebuildMiss';
import {
  advanceSession,
  createAttemptRecord,
  createSession,
  getCurrentRound,
  listOutcomes,
  submitToSession,
} from '../../src/practice/session';
import { measureStreaks } from '../../src/progress/sessionLog';
import { describeSlip } from '../../src/questions/slips';
import { createTestLearner } from '../fakes/records';

const TOPIC = getTopic('add-unlike-fractions');

/** Each character of `tries` is one check: + for a right response and - for a wrong one. */
function playTries(tries, intervalMs = 5000) {
  let session = createSession(
    'session-1',
    createTestLearner({ grade: 'G5' }),
    TOPIC,
    11,
  );
  [...tries].forEach((outcome, index) => {
    session = advanceSession(session);
    const { question } = getCurrentRound(session);
    const response =
      outcome === '+'
        ? createCorrectResponse(question.answer)
        : createWrongResponse(question);
    session = submitToSession(session, response, index * intervalMs);
  });
  return session;
}

test('any wrong try resets the streak', () => {
  expect(measureStreaks(listOutcomes(playTries('++-')))).toEqual({
    streak: 0,
    bestStreak: 2,
  });
});

test('a right second try makes the streak 1', () => {
  expect(measureStreaks(listOutcomes(playTries('++-+'))).streak).toBe(1);
});

test('a right second try is recorded as correct, with the slip that was met', () => {
  const session = playTries('-+');
  const slipIds = [getCurrentRound(session).question.slips[0].id];
  expect(createAttemptRecord(session, new Date())).toMatchObject({
    correct: true,
    tries: 2,
    slipIds,
  });
});

test("a miss that matches a slip gets that slip's feedback", () => {
  const round = getCurrentRound(playTries('-'));
  expect(getRetryFeedback(round)).toBe(
    describeSlip(round.question.slips[0].id).feedback,
  );
});

test('a double tap on the same wrong response counts once', () => {
  expect(getCurrentRound(playTries('--', 200)).status).toBe('answering');
});

test('checking the same wrong response later is the second try', () => {
  expect(getCurrentRound(playTries('--')).status).toBe('revealed');
});

test('a session ends after ten questions', () => {
  expect(playTries('+'.repeat(12)).rounds).toHaveLength(10);
});

describe('a stored miss', () => {
  const session = playTries('--');
  const attempt = JSON.parse(
    JSON.stringify({
      ...createAttemptRecord(session, new Date()),
      currency: session.currency,
    }),
  );

  test('is rebuilt from its seed', () => {
    expect(rebuildMiss(TOPIC, attempt).question).toEqual(
      getCurrentRound(session).question,
    );
  });

  test('is left out when the topic would now give another question', () => {
    expect(
      rebuildMiss(
        {
          ...TOPIC,
          easyParams: { denominators: [7, 11], maxCommonDenominator: 77 },
        },
        attempt,
      ),
    ).toBeUndefined();
  });
});
