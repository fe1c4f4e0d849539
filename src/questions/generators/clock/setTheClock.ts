import type { ClockTime } from '../../../figures/diagrams/common/clock';
import {
  createTimeAnswer,
  math,
  pickForLevel,
  pickPeople,
  text,
  toQuantity,
  toSentence,
  UNITS,
  type GeneratorContext,
  type Problem,
  type Random,
  type Sentence,
  type Step,
} from '../../authoring';
import { appendResult } from '../../common/measures/measures';
import {
  addMinutes,
  describeHands,
  describeTimePast,
  explainSetting,
  pickTime,
  swapHands,
  toDigitalValue,
  toMinutes,
  toSlipResult,
  toTimeValue,
  type ClockParams,
} from './clockTimes';
import { askReadClock } from './readTheClock';

const ROUTINES = [
  { en: 'eats breakfast', zh: '吃早饭', hours: [7, 8] },
  { en: 'goes to the library', zh: '去图书馆', hours: [9, 10, 2] },
  { en: 'eats lunch', zh: '吃午饭', hours: [11, 12] },
  { en: 'plays soccer', zh: '去踢足球', hours: [3, 4] },
  { en: 'eats dinner', zh: '吃晚饭', hours: [5, 6] },
  { en: 'goes to bed', zh: '上床睡觉', hours: [8, 9] },
];

function createSettingTask(
  time: ClockTime,
  { minuteStep }: ClockParams,
): Omit<Problem, 'form' | 'prompt'> {
  const { hour, minute } = time;
  const swapped = swapHands(time);
  return {
    answer: createTimeAnswer(hour, minute, minuteStep),
    hint: describeHands(time),
    steps: explainSetting(time),
    slips: {
      hourHandBeforeTheHour: minute >= 30 ? [hour - 1, minute] : undefined,
      confusedNumeralWithMinutes: minute < 12 ? [hour, minute * 5] : undefined,
      swappedClockHands: swapped && toSlipResult(swapped),
    },
    identity: `set ${hour}:${minute}`,
  };
}

function askSetFromDigits(random: Random, params: ClockParams): Problem {
  const time = pickTime(random, params);
  return {
    form: 'setFromDigits',
    prompt: {
      en: text`Set the clock to ${toTimeValue(time)}.`,
      zh: text`在钟面上拨出${toTimeValue(time)}。`,
    },
    ...createSettingTask(time, params),
  };
}

function askSetFromWords(random: Random, params: ClockParams): Problem {
  const time = pickTime(random, params);
  const words = describeTimePast(time);
  return {
    form: 'setFromWords',
    prompt: {
      en: text`Move the hands to ${words.en}.`,
      zh: text`拨一拨，让钟面显示${words.zh}。`,
    },
    ...createSettingTask(time, params),
  };
}

function askSetFromStory(random: Random, params: ClockParams): Problem {
  const [{ name }] = pickPeople(random, 1);
  const routine = random.pickOne(ROUTINES);
  const time = {
    ...pickTime(random, params),
    hour: random.pickOne(routine.hours),
  };
  return {
    form: 'setFromStory',
    prompt: {
      en: text`${name} ${routine.en} at ${toDigitalValue(time)}. Show that time.`,
      zh: text`${name}${toDigitalValue(time)}${routine.zh}。请拨出这个时间。`,
    },
    ...createSettingTask(time, params),
  };
}

function describeOffset(minuteCount: number): Sentence {
  if (minuteCount === 30) {
    return { en: 'half an hour', zh: '半小时' };
  }
  return toSentence(
    minuteCount === 60 ? toQuantity(1, UNITS.hour) : toMinutes(minuteCount),
  );
}

function explainAdvance({ minute }: ClockTime, minuteCount: number): Step[] {
  if (minuteCount === 30) {
    return [
      {
        en: 'In half an hour, the long hand goes halfway around the clock.',
        zh: '过半小时，分针走半圈。',
      },
    ];
  }
  if (minuteCount === 60) {
    return [
      {
        en: 'In one hour, the long hand goes all the way around the clock.',
        zh: '过一小时，分针正好走一圈。',
      },
    ];
  }
  const total = minute + minuteCount;
  const addition = {
    en: 'Add the minutes.',
    zh: '先把分钟数相加。',
    equation: appendResult(math`${minute} + ${minuteCount}`),
  };
  const carry = {
    en: text`${toMinutes(60)} make a whole hour, so move on to the next hour.`,
    zh: text`满${toMinutes(60)}是一小时，时数要加一。`,
    equation: appendResult(math`${total} - 60`),
  };
  return total < 60 ? [addition] : [addition, carry];
}

function askSetLater(random: Random, params: ClockParams): Problem {
  const { minuteStep } = params;
  const now = pickTime(random, params);
  const minuteCount =
    minuteStep * random.pickInteger(1, Math.min(4, 60 / minuteStep));
  const later = addMinutes(now, minuteCount);
  const offset = describeOffset(minuteCount);
  return {
    form: 'setLater',
    prompt: {
      en: text`It is ${toTimeValue(now)}. Show the time ${offset.en} later.`,
      zh: text`现在是${toTimeValue(now)}，请拨出${offset.zh}后的时间。`,
    },
    answer: createTimeAnswer(later.hour, later.minute, minuteStep),
    hint: {
      en: 'Set the time it is now. Then turn the long hand forward.',
      zh: '先拨出现在的时间，再顺着钟表走的方向拨动分针。',
    },
    steps: [
      ...explainAdvance(now, minuteCount),
      {
        en: text`The time ${offset.en} after ${toTimeValue(now)} is ${toTimeValue(later)}.`,
        zh: text`${toTimeValue(now)}再过${offset.zh}是${toTimeValue(later)}。`,
      },
      ...explainSetting(later),
    ],
    slips: {
      keptStartingTime: toSlipResult(now),
      movedTimeWrongWay: toSlipResult(addMinutes(now, -minuteCount)),
    },
  };
}

export function generateSetTheClock(
  random: Random,
  params: ClockParams,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askSetFromDigits, askSetFromStory],
    [askSetFromWords, askSetLater],
  )(random, params);
}

export function generateTimeToTheMinute(
  random: Random,
  params: ClockParams,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askSetFromDigits, askReadClock],
    [askSetFromWords, askSetLater],
  )(random, params);
}
