import {
  MONTH_NAMES,
  WEEKDAY_NAMES,
} from '../../../figures/diagrams/clock/calendar';
import {
  createChoiceAnswer,
  createRange,
  joinAsList,
  text,
  toOrdinal,
  toQuantity,
  UNITS,
  wrapNumber,
  type Bilingual,
  type Problem,
  type Random,
} from '../../authoring';
import { describeDate, pickCalendar } from './calendarDates';

function getWeekdayName(firstWeekday: number, day: number): Bilingual {
  return WEEKDAY_NAMES[wrapNumber(firstWeekday + day - 1, 7)];
}

export function askWeekdayOfDate(random: Random): Problem {
  const calendar = pickCalendar(random);
  const day = random.pickInteger(8, calendar.dayCount);
  const date = describeDate(calendar.month, day);
  const weekday = getWeekdayName(calendar.firstWeekday, day);
  return {
    form: 'weekdayOfDate',
    prompt: {
      en: text`What day of the week is ${date.en}?`,
      zh: text`${date.zh}是星期几？`,
    },
    diagram: calendar,
    answer: createChoiceAnswer(weekday, random.shuffleItems(WEEKDAY_NAMES)),
    hint: {
      en: 'Find the date, then look at the top of its column.',
      zh: '先找到这一天，再看这一列最上面写着什么。',
    },
    steps: [
      {
        en: text`Find ${day} on the calendar.`,
        zh: text`在月历上找到${day}。`,
      },
      {
        en: `Its column is headed ${weekday.en}.`,
        zh: `它在${weekday.zh}这一列。`,
      },
    ],
  };
}

export function askDateOfWeekday(random: Random): Problem {
  const calendar = pickCalendar(random);
  const firstDay = random.pickInteger(1, 7);
  const position = random.pickInteger(1, 4);
  const days = createRange(firstDay, calendar.dayCount, 7);
  const dates = days.map(day => describeDate(calendar.month, day));
  const date = dates[position - 1];
  const weekday = getWeekdayName(calendar.firstWeekday, firstDay);
  const dayList = joinAsList(days);
  return {
    form: 'dateOfWeekday',
    prompt: {
      en: text`What date is the ${toOrdinal(position)} ${weekday.en} of this month?`,
      zh: text`这个月的${toOrdinal(position)}个${weekday.zh}是几月几日？`,
    },
    diagram: calendar,
    answer: createChoiceAnswer(date, dates),
    hint: {
      en: `Count the dates down the ${weekday.en} column. Skip any blank.`,
      zh: `在${weekday.zh}这一列从上往下数，空格不算。`,
    },
    steps: [
      {
        en: text`The ${weekday.en} column has ${dayList.en}.`,
        zh: text`${weekday.zh}这一列有${dayList.zh}。`,
      },
      {
        en: text`The ${toOrdinal(position)} of them is ${date.en}.`,
        zh: text`其中${toOrdinal(position)}个是${date.zh}。`,
      },
    ],
  };
}

export function askWeekdayNextMonth(random: Random): Problem {
  const calendar = pickCalendar(random);
  const { month, dayCount, firstWeekday } = calendar;
  const day = random.pickInteger(2, 6);
  const date = describeDate((month % 12) + 1, day);
  const monthName = MONTH_NAMES[month - 1];
  const lastWeekday = getWeekdayName(firstWeekday, dayCount);
  const weekday = getWeekdayName(firstWeekday, dayCount + day);
  return {
    form: 'weekdayNextMonth',
    prompt: {
      en: text`What day of the week will ${date.en} be?`,
      zh: text`根据这张月历推算，${date.zh}是星期几？`,
    },
    diagram: calendar,
    answer: createChoiceAnswer(weekday, random.shuffleItems(WEEKDAY_NAMES)),
    hint: {
      en: 'Find the last day of this month and count on from there.',
      zh: '先找到这个月的最后一天，再接着往后数。',
    },
    steps: [
      {
        en: `The last day of ${monthName.en} is a ${lastWeekday.en}.`,
        zh: `${monthName.zh}的最后一天是${lastWeekday.zh}。`,
      },
      {
        en: text`Count on ${toQuantity(day, UNITS.day)} to reach ${weekday.en}.`,
        zh: text`再往后数${toQuantity(day, UNITS.day)}，是${weekday.zh}。`,
      },
    ],
    slips: {
      miscountedEndDay: getWeekdayName(firstWeekday, dayCount + day - 1),
    },
  };
}
