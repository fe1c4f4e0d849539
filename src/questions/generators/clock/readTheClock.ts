import type { ClockTime } from '../../../figures/diagrams/common/clock';
import {
  createChoiceAnswer,
  createNumberAnswer,
  pickForLevel,
  text,
  toTime,
  UNITS,
  type Diagram,
  type GeneratorContext,
  type Problem,
  type Random,
} from '../../authoring';
import {
  addMinutes,
  createClock,
  describeHands,
  describeTimePast,
  explainMinuteHand,
  explainReading,
  pickTime,
  SAY_TIME_PROMPT,
  swapHands,
  toTimeValue,
  type ClockParams,
} from './clockTimes';

const READ_PROMPT = {
  en: 'What time does the clock show?',
  zh: '钟面上是什么时间？',
};

function createSmallClock(time: ClockTime): Diagram {
  return { ...createClock(time), isSmall: true };
}

function pickNearbyTimes(
  random: Random,
  time: ClockTime,
  { minuteStep }: ClockParams,
): ClockTime[] {
  // A finer difference than five minutes would test eyesight instead of clock reading.
  const offset = random.pickSign() * Math.max(5, minuteStep);
  return [
    offset,
    offset + 60,
    ...random.shuffleItems([60, -60, 120, -120]),
  ].map(minuteCount => addMinutes(time, minuteCount));
}

export function askReadClock(random: Random, params: ClockParams): Problem {
  const time = pickTime(random, params);
  const { hour, minute } = time;
  const countsMinutes = params.minuteStep < 30;
  const swapped = swapHands(time);
  return {
    form: 'readClock',
    prompt: READ_PROMPT,
    diagram: createClock(time),
    answer: createChoiceAnswer(
      toTimeValue(time),
      pickNearbyTimes(random, time, params).map(toTimeValue),
    ),
    hint: describeHands(time),
    steps: explainReading(time),
    slips: {
      readNextHour:
        minute >= 30 ? toTimeValue(addMinutes(time, 60)) : undefined,
      confusedNumeralWithMinutes: countsMinutes
        ? toTime(hour, Math.floor(minute / 5) + (minute % 5))
        : undefined,
      swappedClockHands:
        swapped && toTime(swapped.hour, countsMinutes ? swapped.minute : 0),
    },
  };
}

function askReadInWords(random: Random, params: ClockParams): Problem {
  const time = pickTime(random, params);
  const words = describeTimePast(time);
  const swapped = swapHands(time);
  return {
    form: 'readInWords',
    prompt: SAY_TIME_PROMPT,
    diagram: createClock(time),
    answer: createChoiceAnswer(
      words,
      pickNearbyTimes(random, time, params).map(describeTimePast),
    ),
    hint: describeHands(time),
    steps: [
      ...explainReading(time),
      { en: text`We say ${words.en}.`, zh: text`也可以说${words.zh}。` },
    ],
    slips: {
      readNextHour:
        time.minute > 0 ? describeTimePast(addMinutes(time, 60)) : undefined,
      swappedClockHands: swapped && describeTimePast({ ...swapped, minute: 0 }),
    },
  };
}

function askFindClock(random: Random, params: ClockParams): Problem {
  const time = pickTime(random, params);
  const swapped = swapHands(time);
  return {
    form: 'findClock',
    prompt: {
      en: text`Tap the clock that shows ${toTimeValue(time)}.`,
      zh: text`哪个钟面是${toTimeValue(time)}？点一点。`,
    },
    answer: createChoiceAnswer(
      createSmallClock(time),
      pickNearbyTimes(random, time, params).map(createSmallClock),
    ),
    hint: describeHands(time),
    steps: explainReading(time),
    slips: {
      swappedClockHands: swapped && createSmallClock(swapped),
      hourHandBeforeTheHour:
        time.minute >= 30 ? createSmallClock(addMinutes(time, -60)) : undefined,
    },
    hidesNumberWords: true,
  };
}

function askAdjacentHour(random: Random, params: ClockParams): Problem {
  const time = pickTime(random, params);
  const isLater = random.pickBoolean();
  const offset = isLater ? 60 : -60;
  const target = addMinutes(time, offset);
  return {
    form: isLater ? 'hourLater' : 'hourEarlier',
    prompt: isLater
      ? { en: 'What time will it be in one hour?', zh: '再过一小时是几时？' }
      : { en: 'What time was it one hour ago?', zh: '一小时以前是几时？' },
    diagram: createClock(time),
    answer: createChoiceAnswer(
      toTimeValue(target),
      pickNearbyTimes(random, target, params).map(toTimeValue),
    ),
    hint: {
      en: 'In one hour, the short hand moves from one number to the next.',
      zh: '每过一小时，时针就走到下一个数。',
    },
    steps: [
      ...explainReading(time),
      {
        en: text`Move the short hand ${isLater ? 'forward' : 'back'} one number to get ${toTimeValue(target)}.`,
        zh: text`时针${isLater ? '再走' : '退回'}一大格，是${toTimeValue(target)}。`,
      },
    ],
    slips: {
      keptStartingTime: toTimeValue(time),
      movedTimeWrongWay: toTimeValue(addMinutes(time, -offset)),
    },
  };
}

function askMinutesPast(random: Random, params: ClockParams): Problem {
  const time = pickTime(random, params);
  const { hour, minute } = time;
  return {
    form: 'minutesPast',
    prompt: {
      en: text`How many minutes past ${toTime(hour, 0)} is it?`,
      zh: text`从${toTime(hour, 0)}到现在，过了多少分钟？`,
    },
    diagram: createClock(time),
    answer: createNumberAnswer(minute, { unit: UNITS.minute }),
    hint: {
      en: 'Start at the top and count by fives to the long hand.',
      zh: '从最上面开始，五分五分地数到分针的位置。',
    },
    steps: [
      {
        en: 'The long hand shows the minutes.',
        zh: '过了多少分钟，要看较长的分针。',
      },
      explainMinuteHand(minute),
    ],
    slips: {
      confusedNumeralWithMinutes: minute / 5,
      swappedClockHands: swapHands(time)?.minute,
    },
  };
}

export function generateOclock(
  random: Random,
  params: ClockParams,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askReadClock, askFindClock],
    [askAdjacentHour],
  )(random, params);
}

export function generateReadHalfHour(
  random: Random,
  params: ClockParams,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askReadClock, askFindClock],
    [askReadInWords],
  )(random, params);
}

export function generateReadFiveMinutes(
  random: Random,
  params: ClockParams,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askReadClock, askMinutesPast],
    [askFindClock],
  )(random, params);
}
