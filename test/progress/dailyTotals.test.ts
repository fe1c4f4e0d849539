import { createRange } from '../../src/math/integers';
import { Random } from '../../src/math/random';
import {
  addToDailyTotals,
  countConsecutiveDays,
  findDayTally,
} from '../../src/progress/dailyTotals';
import { addDays } from '../../src/progress/dates';

/** Two years, with a leap day. */
const DATES = createRange(0, 730).map(offset => addDays('2027-01-01', offset));

function createAttempts(dates) {
  return dates.map(localDate => ({ localDate, correct: true }));
}

test('the tally of each day counts the attempts of that day', () => {
  const random = new Random(1);
  const attempts = createRange(1, 1500).map(() => ({
    localDate: random.pickOne(DATES),
    correct: random.pickBoolean(),
  }));
  const totals = addToDailyTotals(
    addToDailyTotals({}, attempts.slice(0, 700)),
    attempts.slice(700),
  );
  const expectedTallies = DATES.map(date => {
    const ofDay = attempts.filter(({ localDate }) => localDate === date);
    const correct = ofDay.filter(attempt => attempt.correct).length;
    return ofDay.length > 0 ? { attempts: ofDay.length, correct } : undefined;
  });
  expect(DATES.map(date => findDayTally(totals, date))).toEqual(
    expectedTallies,
  );
});

test('adding attempts does not change the earlier totals', () => {
  const earlier = addToDailyTotals({}, createAttempts(['2027-01-08']));
  addToDailyTotals(earlier, createAttempts(['2027-01-08']));
  expect(findDayTally(earlier, '2027-01-08')).toEqual({
    attempts: 1,
    correct: 1,
  });
});

test('a run of days crosses months, years and a leap day', () => {
  const totals = addToDailyTotals({}, createAttempts(DATES));
  expect(countConsecutiveDays(totals, '2028-12-31')).toBe(731);
});

test.each([
  ['2028-02-28', 3],
  ['2028-02-29', 2],
  ['2028-03-01', 1],
  ['2028-03-02', 0],
])(
  'without %s, the run that ends on 2028-03-02 has %i days',
  (skippedDate, expectedCount) => {
    const totals = addToDailyTotals(
      {},
      createAttempts(DATES.filter(date => date !== skippedDate)),
    );
    expect(countConsecutiveDays(totals, '2028-03-02')).toBe(expectedCount);
  },
);
