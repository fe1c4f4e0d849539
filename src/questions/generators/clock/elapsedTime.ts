import {
  BOX,
  createBoxesAnswer,
  createRange,
  exact,
  math,
  pickForLevel,
  pickPeople,
  text,
  toDigitalTime,
  toQuantity,
  toTime,
  UNITS,
  type GeneratorContext,
  type Problem,
  type Random,
  type Step,
  type Value,
} from '../../authoring';
import {
  appendResult,
  createMeasureAnswer,
} from '../../common/measures/measures';
import { toCompound } from '../../common/measures/mixedUnits';
import { toDigitalValue, toMinutes } from './clockTimes';
import { HOURS_TO_MINUTES } from './hoursMinutesSeconds';
import {
  ACTIVITIES,
  doesCrossHour,
  getSpanIdentity,
  pickTimeSpan,
  type SpanParams,
  type TimeSpan,
} from './timeSpans';

function explainDuration(span: TimeSpan): Step[] {
  const { start, end } = span;
  const [from, to, wholeHour] = [
    toDigitalValue(start),
    toDigitalValue(end),
    toDigitalTime(end.hour, 0),
  ];
  if (!doesCrossHour(span)) {
    return [
      {
        en: text`From ${from} to ${to}, the hour does not change.`,
        zh: text`从${from}到${to}，没有跨过整时。`,
      },
      {
        en: 'Subtract the minutes.',
        zh: '直接把分钟数相减。',
        equation: appendResult(
          math`${end.minute} - ${start.minute}`,
          UNITS.minute,
        ),
      },
    ];
  }
  return [
    {
      en: text`Count from ${from} up to ${wholeHour}.`,
      zh: text`算出从${from}到${wholeHour}的时间。`,
      equation: appendResult(math`60 - ${start.minute}`, UNITS.minute),
    },
    {
      en: text`Add the ${toMinutes(end.minute)} from ${wholeHour} to ${to}.`,
      zh: text`再加上从${wholeHour}到${to}的${toMinutes(end.minute)}。`,
      equation: appendResult(
        math`${60 - start.minute} + ${end.minute}`,
        UNITS.minute,
      ),
    },
  ];
}

function createDurationTask(span: TimeSpan): Omit<Problem, 'form' | 'prompt'> {
  const { start, end, duration } = span;
  return {
    answer: createMeasureAnswer(duration, UNITS.minute),
    hint: {
      en: 'Count on from the start time. If you reach a whole hour, pause there, then count the rest.',
      zh: '从开始的时刻往后数；如果跨过整时，就分成两段来算。',
    },
    steps: explainDuration(span),
    slips: {
      usedHundredMinuteHour: doesCrossHour(span) ? duration + 40 : undefined,
      ignoredHourChange: Math.abs(end.minute - start.minute),
      gaveEndMinutes: end.minute,
    },
    identity: getSpanIdentity(span),
  };
}

function askBetweenClocks(random: Random, params: SpanParams): Problem {
  const span = pickTimeSpan(random, params);
  const task = createDurationTask(span);
  const [from, to] = [span.start, span.end].map(toDigitalValue);
  return {
    ...task,
    form: 'betweenClocks',
    prompt: {
      en: 'How many minutes have passed?',
      zh: '从开始到结束，经过了多少分钟？',
    },
    diagram: { type: 'clockPair', start: span.start, end: span.end },
    steps: [
      {
        en: text`Read the clocks. The start is ${from} and the end is ${to}.`,
        zh: text`先看钟面：开始是${from}，结束是${to}。`,
      },
      ...task.steps,
    ],
  };
}

function askActivityLength(random: Random, params: SpanParams): Problem {
  const span = pickTimeSpan(random, params);
  const activity = random.pickOne(ACTIVITIES);
  const [from, to] = [span.start, span.end].map(toDigitalValue);
  return {
    form: 'activityLength',
    prompt: {
      en: text`${activity.en} runs from ${from} to ${to}. How many minutes long is it?`,
      zh: text`${activity.zh}${from}开始，${to}结束，一共用了多少分钟？`,
    },
    ...createDurationTask(span),
  };
}

/** Other [hours, minutes] pairs of the same duration: [1, 90] and [2.5, 0] for [2, 30]. */
function listEqualDurations(hourCount: number, minuteCount: number): Value[][] {
  return [
    ...createRange(1, hourCount).map(count => [
      hourCount - count,
      minuteCount + 60 * count,
    ]),
    [exact`${hourCount} + ${minuteCount} ÷ 60`, 0],
  ];
}

function askJourneyLength(random: Random, params: SpanParams): Problem {
  const span = pickTimeSpan(random, params);
  const hourCount = random.pickInteger(1, 5);
  const departure = {
    hour: random.pickInteger(12, 16),
    minute: span.start.minute,
  };
  const start = { ...departure, hour: departure.hour + hourCount };
  const end = {
    hour: start.hour + (doesCrossHour(span) ? 1 : 0),
    minute: span.end.minute,
  };
  const [from, via, to] = [departure, start, end].map(toDigitalValue);
  const hours = toQuantity(hourCount, UNITS.hour);
  return {
    form: 'journeyLength',
    prompt: {
      en: text`A train leaves at ${from} and arrives at ${to} the same day. How long is the trip, in hours and minutes?`,
      zh: text`一列火车${from}出发，当天${to}到达。路上用了几小时几分钟？`,
    },
    answer: createBoxesAnswer([hourCount, span.duration], {
      layout: toCompound(HOURS_TO_MINUTES, BOX, BOX),
      alternatives: listEqualDurations(hourCount, span.duration),
    }),
    hint: {
      en: 'Count on in whole hours first. Then count the minutes that are left.',
      zh: '先数经过了几个整小时，再算剩下的分钟。',
    },
    steps: [
      {
        en: text`Count whole hours first. From ${from} to ${via} is ${hours}.`,
        zh: text`先数整小时：从${from}到${via}是${hours}。`,
      },
      ...explainDuration({ ...span, start, end }),
      {
        en: 'Put the hours and minutes together.',
        zh: '把两部分合起来。',
        equation: toCompound(HOURS_TO_MINUTES, hourCount, span.duration),
      },
    ],
    slips: {
      ignoredHourChange: [
        end.hour - departure.hour,
        Math.abs(end.minute - departure.minute),
      ],
      usedHundredMinuteHour: doesCrossHour(span)
        ? [hourCount, span.duration + 40]
        : undefined,
    },
  };
}

function askOvernightHours(random: Random): Problem {
  const [{ name, subject, pronounZh }] = pickPeople(random, 1);
  const [bedHour, wakeHour] = [
    random.pickInteger(8, 10),
    random.pickInteger(5, 7),
  ];
  const total = math`${12 - bedHour} + ${wakeHour}`;
  return {
    form: 'overnightHours',
    prompt: {
      en: text`${name} falls asleep at ${toTime(bedHour, 0)} at night and wakes at ${toTime(wakeHour, 0)} the next morning. How many hours does ${subject} sleep?`,
      zh: text`${name}晚上${toTime(bedHour, 0)}入睡，第二天早上${toTime(wakeHour, 0)}醒来。${pronounZh}睡了多少小时？`,
    },
    answer: createMeasureAnswer(total, UNITS.hour),
    hint: {
      en: 'Split the night at midnight.',
      zh: '分成两段来算：夜里十二时以前和十二时以后。',
    },
    steps: [
      {
        en: 'Count the hours up to midnight.',
        zh: '先算到夜里十二时睡了几小时。',
        equation: appendResult(math`12 - ${bedHour}`, UNITS.hour),
      },
      {
        en: 'Add the hours after midnight.',
        zh: '再加上第二天睡的时间。',
        equation: appendResult(total, UNITS.hour),
      },
    ],
    slips: { confusedHalvesOfDay: bedHour - wakeHour },
  };
}

export function generateElapsedTime(
  random: Random,
  params: SpanParams,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askBetweenClocks, askActivityLength],
    [askJourneyLength, askOvernightHours],
  )(random, params);
}
