import type { DailyTotals, SessionAttempt, Tally } from '../types/records';
import { addDays } from './dates';

/** Each day has its attempts, then its correct count. */
const COUNTS_PER_DAY = 2;
const MAX_DAYS_PER_MONTH = 31;

function locateDate(date: string): { month: string; offset: number } {
  return {
    month: date.slice(0, 7),
    offset: COUNTS_PER_DAY * (Number(date.slice(8)) - 1),
  };
}

/** Undefined for a day without practice. */
export function findDayTally(
  totals: DailyTotals,
  date: string,
): Tally | undefined {
  const { month, offset } = locateDate(date);
  const counts = totals[month];
  return counts?.[offset]
    ? { attempts: counts[offset], correct: counts[offset + 1] }
    : undefined;
}

function changeDailyTotals(
  totals: DailyTotals,
  attempts: readonly SessionAttempt[],
  sign: 1 | -1,
): DailyTotals {
  const changedMonths: Record<string, number[]> = {};
  for (const { localDate, correct } of attempts) {
    const { month, offset } = locateDate(localDate);
    changedMonths[month] ??=
      totals[month]?.slice() ??
      new Array(COUNTS_PER_DAY * MAX_DAYS_PER_MONTH).fill(0);
    changedMonths[month][offset] += sign;
    changedMonths[month][offset + 1] += correct ? sign : 0;
  }
  return { ...totals, ...changedMonths };
}

export function addToDailyTotals(
  totals: DailyTotals,
  attempts: readonly SessionAttempt[],
): DailyTotals {
  return changeDailyTotals(totals, attempts, 1);
}

/** Drops the months that are left without attempts. */
export function subtractFromDailyTotals(
  totals: DailyTotals,
  attempts: readonly SessionAttempt[],
): DailyTotals {
  return Object.fromEntries(
    Object.entries(changeDailyTotals(totals, attempts, -1)).filter(
      ([, counts]) => counts?.some(count => count > 0),
    ),
  );
}

/** The length of the unbroken run of practice days that ends on `lastDate`. */
export function countConsecutiveDays(
  totals: DailyTotals,
  lastDate: string,
): number {
  const { month, offset: lastOffset } = locateDate(lastDate);
  const counts = totals[month] ?? [];
  let dayCount = 0;
  for (let offset = lastOffset; offset >= 0; offset -= COUNTS_PER_DAY) {
    if (!counts[offset]) {
      return dayCount;
    }
    dayCount++;
  }
  return dayCount + countConsecutiveDays(totals, addDays(lastDate, -dayCount));
}
