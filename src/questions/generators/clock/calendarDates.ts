import {
  MONTH_NAMES,
  type CalendarDiagram,
} from '../../../figures/diagrams/clock/calendar';
import { spellEachDigit, spellInteger } from '../../../wording/numerals';
import {
  text,
  toOrdinal,
  toWord,
  type Expression,
  type Random,
  type Sentence,
} from '../../authoring';

export function countDaysInMonth(year: number, month: number): number {
  // Day 0 of the next month is the last day of this one.
  return new Date(Date.UTC(year, month, 0)).getUTCDate();
}

export function pickYear(random: Random): number {
  return random.pickInteger(2020, 2036);
}

export function pickCalendar(random: Random): CalendarDiagram {
  const [year, month] = [pickYear(random), random.pickInteger(1, 12)];
  return {
    type: 'calendar',
    month,
    dayCount: countDaysInMonth(year, month),
    firstWeekday: new Date(Date.UTC(year, month - 1, 1)).getUTCDay(),
  };
}

/** A year has no thousands separator, and Chinese reads it digit by digit. */
export function toYear(year: number): Expression {
  return toWord(String(year), {
    en: spellInteger(year, 'en'),
    zh: spellEachDigit(String(year), 'zh'),
  });
}

export function describeDate(month: number, day: number): Sentence {
  return {
    en: text`${MONTH_NAMES[month - 1].en} ${toOrdinal(day)}`,
    zh: text`${month}月${day}日`,
  };
}
