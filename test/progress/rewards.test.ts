import { execFileSync } from 'node:child_process';
import {
  accumulateProgress,
  EMPTY_PROGRESS,
} from '../../src/progress/accumulateProgress';
import {
  countDaysInARow,
  countTotalStars,
  listNewStickers,
  STICKERS,
} from '../../src/progress/rewards';
import { createTestSessionLog } from '../fakes/records';

function createProgress(...sessions) {
  return accumulateProgress(EMPTY_PROGRESS, sessions);
}

/** Runs `toLocalDate` in a process of its own, because a running process cannot change its time zone under Jest. */
function getLocalDates(timeZone, instants) {
  const script = `console.log(${JSON.stringify(instants)}.map(instant => require('./src/progress/dates').toLocalDate(new Date(instant))).join())`;
  const output = execFileSync(
    process.execPath,
    ['--require', 'tsx/cjs', '--eval', script],
    { env: { ...process.env, TZ: timeZone } },
  );
  return String(output).trim().split(',');
}

function countRun(localDates, today = localDates.at(-1)) {
  return countDaysInARow(
    createProgress(
      ...localDates.map(localDate =>
        createTestSessionLog('perimeter', '1', { localDate }),
      ),
    ),
    today,
  );
}

test.each([
  ['111111111x', 3],
  ['1111111222', 2],
  ['1222222222', 1],
  ['2222222222', 0],
])('a finished session of %s earns %i stars', (outcomes, expected) => {
  expect(
    countTotalStars(
      createProgress(createTestSessionLog('perimeter', outcomes)),
    ),
  ).toBe(expected);
});

test('a session that was quit earns no stars', () => {
  expect(
    countTotalStars(
      createProgress(
        createTestSessionLog('perimeter', '111111111', { status: 'quit' }),
      ),
    ),
  ).toBe(0);
});

test('a worse session takes no stars away', () => {
  const progress = createProgress(
    createTestSessionLog('perimeter', '1111111111'),
    createTestSessionLog('perimeter', 'xxxxxxxxxx'),
  );
  expect(countTotalStars(progress)).toBe(3);
});

test('repeating the same stars earns no new sticker', () => {
  expect(
    listNewStickers(
      createProgress(createTestSessionLog('perimeter', '1111111111')),
      'perimeter',
      3,
    ),
  ).toEqual([]);
});

test('the album has at least 36 different stickers', () => {
  expect(new Set(STICKERS.map(({ icon }) => icon)).size).toBeGreaterThanOrEqual(
    36,
  );
});

describe('days in a row', () => {
  test('still count on a day not practiced yet', () => {
    expect(countRun(['2026-12-31', '2027-01-01'], '2027-01-02')).toBe(2);
  });

  test('start again after a gap', () => {
    expect(
      countRun([
        '2027-01-01',
        '2027-01-02',
        '2027-01-04',
        '2027-01-05',
        '2027-01-06',
      ]),
    ).toBe(3);
  });

  test('end when a whole day is skipped', () => {
    expect(countRun(['2026-12-31', '2027-01-01'], '2027-01-03')).toBe(0);
  });

  test('count two answers either side of local midnight as two days', () => {
    expect(
      countRun(
        getLocalDates('Asia/Shanghai', [
          '2027-01-08T15:59:59Z',
          '2027-01-08T16:00:01Z',
        ]),
      ),
    ).toBe(2);
  });

  test.each([
    ['starts', ['2027-03-14T07:30Z', '2027-03-15T06:30Z', '2027-03-15T07:30Z']],
    ['ends', ['2027-11-07T06:30Z', '2027-11-08T07:30Z', '2027-11-08T08:30Z']],
  ])('carry on when daylight saving %s', (_, instants) => {
    expect(countRun(getLocalDates('America/Vancouver', instants))).toBe(3);
  });

  test('survive a flight from Shanghai that lands in Vancouver the day before', () => {
    const inShanghai = getLocalDates('Asia/Shanghai', [
      '2027-01-07T02:00Z',
      '2027-01-08T02:00Z',
      '2027-01-08T17:00Z',
    ]);
    const inVancouver = getLocalDates('America/Vancouver', [
      '2027-01-09T05:00Z',
    ]);
    expect(countRun([...inShanghai, ...inVancouver])).toBe(3);
  });
});
