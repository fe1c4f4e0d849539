import {
  toDialNumeral,
  type ClockTime,
} from '../../../figures/diagrams/common/clock';
import {
  createChoiceAnswer,
  createNumberAnswer,
  createTimeAnswer,
  math,
  pickForLevel,
  text,
  toTime,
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
  createClock,
  explainReading,
  explainSetting,
  SAY_TIME_PROMPT,
  toMinutes,
  toSlipResult,
  toTimeValue,
} from './clockTimes';

/** A time as it is said: `offset` minutes past `hour`, or to it when negative. */
interface SpokenTime {
  hour: number;
  offset: number;
}

const QUARTER = 15;

function pickQuarterTime(random: Random): SpokenTime {
  return {
    hour: random.pickInteger(1, 12),
    offset: random.pickSign() * QUARTER,
  };
}

function toClockTime({ hour, offset }: SpokenTime): ClockTime {
  return addMinutes({ hour, minute: 0 }, offset);
}

function describeSpokenTime({ hour, offset }: SpokenTime): Sentence {
  const wholeHour = toTime(hour, 0);
  switch (offset) {
    case QUARTER:
      return { en: text`quarter past ${hour}`, zh: text`${wholeHour}一刻` };
    case -QUARTER:
      return { en: text`quarter to ${hour}`, zh: text`差一刻${wholeHour}` };
    default:
      return {
        en: text`${toMinutes(-offset)} to ${hour}`,
        zh: text`差${-offset}分${wholeHour}`,
      };
  }
}

function describeOffsetWords({ offset }: SpokenTime): Sentence {
  return Math.abs(offset) === QUARTER
    ? {
        en: '"Past" is after the hour and "to" is before it. A quarter is one fourth of the way around.',
        zh: '一刻是十五分钟；“差”表示还没到那个整时。',
      }
    : {
        en: '"To" means before the hour. Set that hour, then turn the long hand back.',
        zh: '“差”表示还没到那个整时。先拨出整时，再把分针往回拨。',
      };
}

function explainWordsAsTime(spoken: SpokenTime): Step {
  const { hour, offset } = spoken;
  const words = describeSpokenTime(spoken);
  const [gap, wholeHour, time] = [
    toMinutes(Math.abs(offset)),
    toTime(hour, 0),
    toTimeValue(toClockTime(spoken)),
  ];
  return offset > 0
    ? {
        en: text`The time is ${gap} after ${wholeHour}, which is ${time}.`,
        zh: text`${words.zh}是${wholeHour}过了${gap}，也就是${time}。`,
      }
    : {
        en: text`The time is ${gap} before ${wholeHour}, which is ${time}.`,
        zh: text`${words.zh}是再过${gap}才到${wholeHour}，也就是${time}。`,
        equation: appendResult(math`60 - ${-offset}`),
      };
}

function explainQuarterInWords(spoken: SpokenTime): Step {
  const words = describeSpokenTime(spoken);
  const [gap, wholeHour] = [toMinutes(QUARTER), toTime(spoken.hour, 0)];
  return spoken.offset > 0
    ? {
        en: text`It is ${gap} after ${wholeHour}, so we say ${words.en}.`,
        zh: text`${gap}是一刻，所以说${words.zh}。`,
      }
    : {
        en: text`It is ${gap} before ${wholeHour}, so we say ${words.en}.`,
        zh: text`再过${gap}才到${wholeHour}，所以说${words.zh}。`,
        equation: appendResult(math`60 - ${60 - QUARTER}`, UNITS.minute),
      };
}

function askSetSpokenTime(form: string, spoken: SpokenTime): Problem {
  const time = toClockTime(spoken);
  const words = describeSpokenTime(spoken);
  return {
    form,
    prompt: {
      en: text`It is ${words.en}. Show that time on the clock.`,
      zh: text`现在是${words.zh}，请在钟面上拨出来。`,
    },
    answer: createTimeAnswer(time.hour, time.minute, 5),
    hint: describeOffsetWords(spoken),
    steps: [explainWordsAsTime(spoken), ...explainSetting(time)],
    slips: {
      confusedPastAndTo: toSlipResult(
        toClockTime({ ...spoken, offset: -spoken.offset }),
      ),
      passedTheNamedHour:
        spoken.offset < 0 ? [spoken.hour, time.minute] : undefined,
    },
  };
}

function askSetQuarter(random: Random): Problem {
  const spoken = pickQuarterTime(random);
  return askSetSpokenTime(
    spoken.offset > 0 ? 'setQuarterPast' : 'setQuarterTo',
    spoken,
  );
}

function askSetMinutesTo(random: Random): Problem {
  return askSetSpokenTime('setMinutesTo', {
    hour: random.pickInteger(1, 12),
    offset: -random.pickOne([5, 10, 20, 25]),
  });
}

function askReadQuarter(random: Random): Problem {
  const spoken = pickQuarterTime(random);
  const { hour, offset } = spoken;
  const time = toClockTime(spoken);
  const otherHour = toDialNumeral(hour + Math.sign(offset));
  return {
    form: 'readQuarter',
    prompt: SAY_TIME_PROMPT,
    diagram: createClock(time),
    answer: createChoiceAnswer(describeSpokenTime(spoken), [
      describeSpokenTime({ hour: otherHour, offset }),
      describeSpokenTime({ hour: otherHour, offset: -offset }),
    ]),
    hint: describeOffsetWords(spoken),
    steps: [...explainReading(time), explainQuarterInWords(spoken)],
    slips: { confusedPastAndTo: describeSpokenTime({ hour, offset: -offset }) },
  };
}

function askMinutesToHour(random: Random): Problem {
  const hour = random.pickInteger(1, 12);
  const gap = random.pickInteger(5, 25, 5);
  const time = toClockTime({ hour, offset: -gap });
  return {
    form: 'minutesToHour',
    prompt: {
      en: text`How many minutes until ${toTime(hour, 0)}?`,
      zh: text`还差多少分钟到${toTime(hour, 0)}？`,
    },
    diagram: createClock(time),
    answer: createNumberAnswer(gap, { unit: UNITS.minute }),
    hint: {
      en: 'Start at the long hand and count by fives to the top of the clock.',
      zh: '从分针的位置起，五分五分地数到整时。',
    },
    steps: [
      ...explainReading(time),
      {
        en: text`A whole hour is ${toMinutes(60)}.`,
        zh: text`一小时是${toMinutes(60)}。`,
        equation: appendResult(math`60 - ${time.minute}`, UNITS.minute),
      },
    ],
    slips: {
      confusedPastAndTo: time.minute,
      confusedNumeralWithMinutes: gap / 5,
    },
  };
}

export function generateQuarterPastAndTo(
  random: Random,
  _params: unknown,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askSetQuarter, askReadQuarter],
    [askSetMinutesTo, askMinutesToHour],
  )(random);
}
