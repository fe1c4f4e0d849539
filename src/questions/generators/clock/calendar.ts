import { MONTH_NAMES } from '../../../figures/diagrams/clock/calendar';
import {
  createChoiceAnswer,
  createRange,
  defineNoun,
  joinValues,
  math,
  pickForLevel,
  text,
  toDecimal,
  toQuantity,
  UNITS,
  type GeneratorContext,
  type Problem,
  type Random,
  type Step,
} from '../../authoring';
import type { UnitPair } from '../../common/measures/conversions';
import {
  appendResult,
  createMeasureAnswer,
} from '../../common/measures/measures';
import { askFromCompound } from '../../common/measures/mixedUnits';
import {
  countDaysInMonth,
  describeDate,
  pickYear,
  toYear,
} from './calendarDates';
import {
  askDateOfWeekday,
  askWeekdayNextMonth,
  askWeekdayOfDate,
} from './readTheCalendar';

const FEBRUARY = 2;
const PAIRS: UnitPair[] = [
  {
    large: UNITS.year,
    small: defineNoun('month', '个', '月'),
    rate: 12,
    mistakenRate: 10,
  },
  { large: UNITS.week, small: UNITS.day, rate: 7, mistakenRate: 5 },
];

function explainMonthLength(year: number, month: number): Step {
  const name = MONTH_NAMES[month - 1];
  const dayCount = countDaysInMonth(year, month);
  const days = toQuantity(dayCount, UNITS.day);
  if (month !== FEBRUARY) {
    return {
      en: text`${name.en} has ${days}.`,
      zh: text`${name.zh}是${dayCount === 31 ? '大' : '小'}月，有${days}。`,
    };
  }
  const isLeapYear = dayCount === 29;
  return {
    en: text`${toYear(year)} ${isLeapYear ? 'divides' : 'does not divide'} evenly by ${4}, so it is ${isLeapYear ? 'a' : 'not a'} leap year. February has ${days}.`,
    zh: text`${year}除以${4}${isLeapYear ? '没有' : '有'}余数，这一年是${isLeapYear ? '闰' : '平'}年，二月有${days}。`,
  };
}

function askDaysInTwoMonths(random: Random): Problem {
  const year = pickYear(random);
  const month = random.pickBoolean(0.4)
    ? random.pickInteger(1, FEBRUARY)
    : random.pickInteger(3, 11);
  const months = [month, month + 1];
  const [first, second] = months.map(value => MONTH_NAMES[value - 1]);
  const total = joinValues(
    months.map(value => countDaysInMonth(year, value)),
    '+',
  );
  const wrongFebruaryLength = countDaysInMonth(year, FEBRUARY) === 29 ? 28 : 29;
  return {
    form: 'daysInTwoMonths',
    prompt: {
      en: text`How many days are in ${first.en} and ${second.en} of ${toYear(year)} together?`,
      zh: text`${toYear(year)}年的${first.zh}和${second.zh}一共有多少天？`,
    },
    answer: createMeasureAnswer(total, UNITS.day),
    hint: {
      en: 'Use your knuckles to find the long and short months. February depends on the year.',
      zh: '用拳头记一记大月和小月；二月的天数要看是平年还是闰年。',
    },
    steps: [
      ...months.map(value => explainMonthLength(year, value)),
      {
        en: 'Add the two months.',
        zh: '把两个月的天数加起来。',
        equation: appendResult(total, UNITS.day),
      },
    ],
    slips: {
      misjudgedLeapYear: months.includes(FEBRUARY)
        ? 31 + wrongFebruaryLength
        : undefined,
      usedWrongMonthLength: 60,
    },
    identity: `months ${month} ${months.includes(FEBRUARY) ? year : ''}`,
  };
}

function askLeapYear(random: Random): Problem {
  const [leapYear, ...otherLeapYears] = random.pickMany(
    createRange(2004, 2048, 4),
    4,
  );
  const [firstOddYear, evenYear, secondOddYear] = otherLeapYears.map(
    (year, index) => toYear(year + index + 1),
  );
  return {
    form: 'leapYear',
    prompt: { en: 'Which of these is a leap year?', zh: '下面哪一年是闰年？' },
    answer: createChoiceAnswer(toYear(leapYear), [firstOddYear, secondOddYear]),
    hint: {
      en: text`Divide each year by ${4} and look at the remainder.`,
      zh: text`用年份除以${4}，看看有没有余数。`,
    },
    steps: [
      {
        en: text`Only one of these years divides evenly by ${4}.`,
        zh: text`这几个年份中，只有一个除以${4}没有余数。`,
        equation: appendResult(math`${leapYear} ÷ 4`),
      },
      {
        en: text`So ${toYear(leapYear)} is the leap year.`,
        zh: text`所以${toYear(leapYear)}年是闰年。`,
      },
    ],
    slips: { misjudgedLeapYear: evenYear },
  };
}

function askDaysBetweenDates(random: Random): Problem {
  const [year, month] = [pickYear(random), random.pickInteger(3, 11)];
  const [firstDay, lastDay] = [
    random.pickInteger(18, 28),
    random.pickInteger(2, 15),
  ];
  const [start, end] = [
    describeDate(month, firstDay),
    describeDate(month + 1, lastDay),
  ];
  const dayCount = countDaysInMonth(year, month);
  const nextMonth = MONTH_NAMES[month];
  const firstMonthDays = math`${dayCount} - ${firstDay} + 1`;
  const total = math`${toDecimal(firstMonthDays)} + ${lastDay}`;
  return {
    form: 'daysBetweenDates',
    prompt: {
      en: text`An art show runs from ${start.en} through ${end.en}. Counting both of those days, how many days does it run?`,
      zh: text`画展从${start.zh}开始，到${end.zh}结束。首尾两天都算，一共展出多少天？`,
    },
    answer: createMeasureAnswer(total, UNITS.day),
    hint: {
      en: 'Count the days in each month separately, then add.',
      zh: '分成两个月，分别算出天数，再相加。',
    },
    steps: [
      explainMonthLength(year, month),
      {
        en: text`Count from ${start.en} to the end of that month, including the first day.`,
        zh: text`从${start.zh}到月底，开始的那一天也要算上。`,
        equation: appendResult(firstMonthDays, UNITS.day),
      },
      {
        en: `Add the days in ${nextMonth.en}.`,
        zh: `再加上${nextMonth.zh}展出的天数。`,
        equation: appendResult(total, UNITS.day),
      },
    ],
    slips: {
      miscountedEndDay: math`${total} - 1`,
      usedWrongMonthLength: dayCount === 30 ? math`${total} + 1` : undefined,
    },
  };
}

function askCalendarUnits(random: Random): Problem {
  const pair = random.pickOne(PAIRS);
  return askFromCompound(pair, {
    largeCount: random.pickInteger(2, 5),
    smallCount: random.pickInteger(1, pair.rate - 1),
  });
}

export function generateCalendar(
  random: Random,
  _params: unknown,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askWeekdayOfDate, askDateOfWeekday, askDaysInTwoMonths, askCalendarUnits],
    [askLeapYear, askDaysBetweenDates, askWeekdayNextMonth],
  )(random);
}
