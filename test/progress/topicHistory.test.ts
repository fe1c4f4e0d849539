import { createRange } from '../../src/math/integers';
import { addDays } from '../../src/progress/dates';
import { createTopicHistory } from '../../src/progress/topicHistory';
import { createTestSessionLog } from '../fakes/records';

const DATES = createRange(0, 11).map(offset => addDays('2027-01-01', offset));
const { trend, misses } = createTopicHistory(
  [
    ...DATES.map(localDate =>
      createTestSessionLog('slope', '11x', { localDate }),
    ),
    createTestSessionLog('slope', ''),
    createTestSessionLog('perimeter', 'xx'),
  ],
  'slope',
);

test('the trend has the last ten sessions of the topic that had an answer', () => {
  expect(trend).toEqual(
    DATES.slice(2).map(date => ({ date, tally: { attempts: 3, correct: 2 } })),
  );
});

test('the misses are the last five of the topic, newest first', () => {
  expect(misses.map(({ localDate }) => localDate)).toEqual(
    DATES.slice(7).reverse(),
  );
});
