import { solveUnitEquation } from '../conversions';
import { createFormSolver } from '../forms';
import { findUnique, listIntegers } from '../search';

const MONTHS = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];
const WEEKDAYS = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];

function listMonthIndexes(text) {
  return text
    .match(new RegExp(MONTHS.join('|'), 'g'))
    .map(name => MONTHS.indexOf(name));
}

function listDates(year, monthIndex) {
  return listIntegers(1, 31)
    .map(day => new Date(year, monthIndex, day))
    .filter(date => date.getMonth() === monthIndex);
}

/** A real year with the calendar's page. Every possible page occurs within 28 years. */
function findYear({ month, dayCount, firstWeekday }) {
  return listIntegers(2001, 2028).find(year => {
    const dates = listDates(year, month - 1);
    return dates.length === dayCount && dates[0].getDay() === firstWeekday;
  });
}

function solveWeekday({ text, numbers: [day], diagram }) {
  const [monthIndex] = listMonthIndexes(text);
  const year = findYear(diagram) + (monthIndex < diagram.month - 1 ? 1 : 0);
  return WEEKDAYS[new Date(year, monthIndex, day).getDay()];
}

function solveDateOfWeekday({ text, numbers: [position], diagram }) {
  const dates = listDates(findYear(diagram), diagram.month - 1).filter(date =>
    text.includes(WEEKDAYS[date.getDay()]),
  );
  return choice =>
    choice.text.startsWith(MONTHS[diagram.month - 1]) &&
    choice.numbers[0] === dates[position - 1].getDate();
}

/** No year is stated, so a common year and a leap year must agree. */
function solveDaysBetween({ text, numbers: [firstDay, lastDay] }) {
  const [firstMonth, lastMonth] = listMonthIndexes(text);
  const dayCounts = [2023, 2024].map(
    year =>
      listIntegers(firstMonth, lastMonth)
        .flatMap(monthIndex => listDates(year, monthIndex))
        .filter(
          date =>
            date >= new Date(year, firstMonth, firstDay) &&
            date <= new Date(year, lastMonth, lastDay),
        ).length,
  );
  return findUnique([...new Set(dayCounts)], dayCount => dayCount > 0);
}

function solveDaysInMonths({ text }) {
  const year = Number(text.match(/\d{4}/)[0]);
  return listMonthIndexes(text).flatMap(monthIndex =>
    listDates(year, monthIndex),
  ).length;
}

export const solveCalendar = createFormSolver({
  dateOfWeekday: solveDateOfWeekday,
  daysBetweenDates: solveDaysBetween,
  daysInTwoMonths: solveDaysInMonths,
  fromCompound: solveUnitEquation,
  leapYear: () => choice => listDates(Number(choice.text), 1).length === 29,
  weekdayNextMonth: solveWeekday,
  weekdayOfDate: solveWeekday,
});
