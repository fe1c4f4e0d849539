import type { ClockTime } from '../../../figures/diagrams/common/clock';
import {
  createChoiceAnswer,
  createRange,
  createTimeAnswer,
  math,
  pickForLevel,
  text,
  toDigitalTime,
  type GeneratorContext,
  type Problem,
  type Random,
  type Sentence,
  type Step,
} from '../../authoring';
import { appendResult } from '../../common/measures/measures';
import {
  createClock,
  explainReading,
  explainSetting,
  toDigitalValue,
} from './clockTimes';

interface Params {
  minuteStep: number;
}

const TO_TWELVE_HOUR_HINT = {
  en: 'After noon, the hours keep counting on from twelve. How many hours past noon is this?',
  zh: '中午是十二时。想一想，这个时刻比中午晚几小时？',
};

function pickAfternoonTime(random: Random, { minuteStep }: Params): ClockTime {
  return {
    hour: random.pickInteger(13, 23),
    minute: random.pickInteger(0, 55, minuteStep),
  };
}

function toDialTime({ hour, minute }: ClockTime): ClockTime {
  return { hour: hour % 12, minute };
}

function getChinesePeriod(hour: number): string {
  if (hour < 12) {
    return hour < 6 ? '凌晨' : '上午';
  }
  return hour < 18 ? '下午' : '晚上';
}

function describeTwelveHourTime(time: ClockTime): Sentence {
  const digits = toDigitalValue(toDialTime(time));
  return {
    en: text`${digits} ${time.hour < 12 ? 'AM' : 'PM'}`,
    zh: text`${getChinesePeriod(time.hour)}${digits}`,
  };
}

function pickOtherTimes(random: Random, { minute }: ClockTime): ClockTime[] {
  return random
    .pickMany(createRange(13, 23), 4)
    .map(hour => ({ hour, minute }));
}

function explainToTwelveHour(time: ClockTime): Step {
  const words = describeTwelveHourTime(time);
  return {
    en: text`Take ${12} from the hour. ${toDigitalValue(time)} is ${words.en}.`,
    zh: text`用时数减去${12}，${toDigitalValue(time)}就是${words.zh}。`,
    equation: appendResult(math`${time.hour} - 12`),
  };
}

function askSetClock(random: Random, params: Params): Problem {
  const time = pickAfternoonTime(random, params);
  const event = random.pickOne([
    { en: 'A train leaves', zh: '火车的发车时间' },
    { en: 'A plane takes off', zh: '飞机的起飞时间' },
    { en: 'A movie starts', zh: '电影的开场时间' },
  ]);
  return {
    form: 'setFromTwentyFourHour',
    prompt: {
      en: text`${event.en} at ${toDigitalValue(time)}. Show that time on the clock.`,
      zh: text`${event.zh}是${toDigitalValue(time)}，请在钟面上拨出来。`,
    },
    answer: createTimeAnswer(time.hour - 12, time.minute, 5),
    hint: TO_TWELVE_HOUR_HINT,
    steps: [explainToTwelveHour(time), ...explainSetting(toDialTime(time))],
    slips: { shiftedByTenHours: [time.hour - 10, time.minute] },
    identity: `set ${time.hour}:${time.minute}`,
  };
}

function askToTwelveHour(random: Random, params: Params): Problem {
  const time = pickAfternoonTime(random, params);
  const { hour, minute } = time;
  return {
    form: 'toTwelveHour',
    prompt: {
      en: text`Which is the same time as ${toDigitalValue(time)}?`,
      zh: text`${toDigitalValue(time)}用普通计时法怎样表示？`,
    },
    answer: createChoiceAnswer(
      describeTwelveHourTime(time),
      pickOtherTimes(random, time).map(describeTwelveHourTime),
    ),
    hint: TO_TWELVE_HOUR_HINT,
    steps: [
      {
        en: text`${hour} is more than ${12}, so it is after noon.`,
        zh: text`${hour}比${12}大，说明已经过了中午。`,
      },
      explainToTwelveHour(time),
    ],
    slips: {
      confusedHalvesOfDay: describeTwelveHourTime(toDialTime(time)),
      shiftedByTenHours:
        hour < 22
          ? describeTwelveHourTime({ hour: hour + 2, minute })
          : undefined,
    },
  };
}

function askToTwentyFourHour(random: Random, time: ClockTime): Problem {
  const { hour, minute } = time;
  const words = describeTwelveHourTime(time);
  const isAfterNoon = hour > 12;
  return {
    form: 'toTwentyFourHour',
    prompt: {
      en: text`In ${24}-hour time, what is ${words.en}?`,
      zh: text`${words.zh}用${24}时计时法怎样表示？`,
    },
    answer: createChoiceAnswer(toDigitalValue(time), [
      toDigitalTime(hour - 2, minute),
      ...pickOtherTimes(random, time).map(toDigitalValue),
    ]),
    hint: {
      en: 'Is it before or after noon? Only after noon do the hours count on from twelve.',
      zh: '先看是中午以前还是中午以后。过了中午，时数要从十二接着数。',
    },
    steps: [
      isAfterNoon
        ? {
            en: text`It is after noon, so add ${12} to the hour.`,
            zh: text`已经过了中午，时数要加${12}。`,
            equation: appendResult(math`${hour - 12} + 12`),
          }
        : {
            en: 'It is before noon, so the hour stays the same.',
            zh: '还没到中午，时数不变。',
          },
      {
        en: text`The minutes do not change. It is ${toDigitalValue(time)}.`,
        zh: text`分钟数不变，写作${toDigitalValue(time)}。`,
      },
    ],
    slips: {
      confusedHalvesOfDay: toDigitalTime((hour + 12) % 24, minute),
      shiftedByTenHours: isAfterNoon
        ? toDigitalTime(hour - 2, minute)
        : undefined,
    },
  };
}

function askFromWords(random: Random, params: Params): Problem {
  const time = pickAfternoonTime(random, params);
  return askToTwentyFourHour(
    random,
    random.pickBoolean(0.25)
      ? { ...time, hour: random.pickInteger(7, 11) }
      : time,
  );
}

function askFromClock(random: Random, params: Params): Problem {
  const time = pickAfternoonTime(random, params);
  const conversion = askToTwentyFourHour(random, time);
  return {
    ...conversion,
    form: 'clockToTwentyFourHour',
    prompt: {
      en: text`It is ${time.hour < 18 ? 'afternoon' : 'evening'}. What is this in ${24}-hour time?`,
      zh: text`现在是${getChinesePeriod(time.hour)}，这个时刻用${24}时计时法怎样表示？`,
    },
    diagram: createClock(toDialTime(time)),
    steps: [...explainReading(toDialTime(time)), ...conversion.steps],
  };
}

export function generateTwentyFourHourTime(
  random: Random,
  params: Params,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askSetClock, askToTwelveHour, askFromWords],
    [askFromClock],
  )(random, params);
}
