import {
  accumulateProgress,
  EMPTY_PROGRESS,
} from '../../src/progress/accumulateProgress';
import {
  createOverview,
  getAccuracyPercent,
  getFirstTryPercent,
  roundToPercent,
} from '../../src/progress/overview';
import { createReport } from '../../src/progress/report';
import { createTestLearner, createTestSessionLog } from '../fakes/records';

const TODAY = '2027-01-08';
const OVERVIEW = createOverview(
  accumulateProgress(EMPTY_PROGRESS, [
    createTestSessionLog('perimeter', '1111122xxx', {
      localDate: '2027-01-06',
    }),
    createTestSessionLog('name-fractions', '11xxx', {
      slipIds: ['combinedDenominators'],
    }),
    createTestSessionLog('time-to-the-minute', 'xx'),
    createTestSessionLog('a-removed-topic', '11111', {
      slipIds: ['aRemovedSlip'],
    }),
  ]),
  TODAY,
);

test('a percent is rounded from the exact quotient', () => {
  expect(roundToPercent(57, 200)).toBe(29);
});

test('a second try counts for accuracy but not for first-try accuracy', () => {
  const perimeter = OVERVIEW.grades[0].topics.at(-1);
  expect([
    getAccuracyPercent(perimeter),
    getFirstTryPercent(perimeter),
  ]).toEqual([70, 50]);
});

test('topics are listed least accurate first, without those that the catalog no longer has', () => {
  expect(OVERVIEW.grades[0].topics.map(({ topicId }) => topicId)).toEqual([
    'time-to-the-minute',
    'name-fractions',
    'perimeter',
  ]);
});

test('a topic with under five attempts is not judged', () => {
  expect([OVERVIEW.focusTopic.topicId, OVERVIEW.weakestMode.mode]).toEqual([
    'name-fractions',
    'numberSense',
  ]);
});

test('a day without practice is a gap', () => {
  expect(OVERVIEW.days.slice(-3).map(({ tally }) => tally?.attempts)).toEqual([
    10,
    undefined,
    12,
  ]);
});

describe('the report', () => {
  const createText = (fields, includesName) =>
    createReport(OVERVIEW, {
      learner: createTestLearner(fields),
      today: TODAY,
      includesName,
    });

  test("is in the learner's language", () => {
    expect(createText({ language: 'zh' })).toContain(
      '共10题，正确率70%，一次答对50%，最近练习于2027年1月6日',
    );
  });

  test('holds no name or id by default', () => {
    expect(createText({})).not.toMatch(
      /Mia|learner-1|name-fractions|combinedDenominators/,
    );
  });

  test('holds the name as typed when asked to', () => {
    expect(createText({ name: '{{count}} $&' }, true)).toContain(
      '{{count}} $& · Grade 3',
    );
  });
});
