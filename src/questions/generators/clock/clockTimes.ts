import {
  toDialNumeral,
  type ClockDiagram,
  type ClockTime,
} from '../../../figures/diagrams/common/clock';
import {
  createRange,
  joinAsList,
  math,
  text,
  toDigitalTime,
  toQuantity,
  toTime,
  UNITS,
  wrapNumber,
  type Expression,
  type Random,
  type Sentence,
  type Step,
} from '../../authoring';

export interface ClockParams {
  minuteStep: number;
  maxMinute: number;
}

export const SAY_TIME_PROMPT = {
  en: 'How do you say this time?',
  zh: '钟面上的时间怎么说？',
};

/** Whole hours are left out where the step is finer than half an hour, because they skip the skill. */
export function pickTime(
  random: Random,
  { minuteStep, maxMinute }: ClockParams,
): ClockTime {
  return {
    hour: random.pickInteger(1, 12),
    minute: random.pickInteger(
      minuteStep < 30 ? minuteStep : 0,
      maxMinute,
      minuteStep,
    ),
  };
}

/** The result is on the 12-hour dial. */
export function addMinutes(
  { hour, minute }: ClockTime,
  minuteCount: number,
): ClockTime {
  const total = wrapNumber(hour * 60 + minute + minuteCount, 12 * 60);
  return { hour: toDialNumeral(Math.floor(total / 60)), minute: total % 60 };
}

/** The time shown when the hands exchange numerals. Undefined when both are at the same numeral. */
export function swapHands({ hour, minute }: ClockTime): ClockTime | undefined {
  const minuteNumeral = toDialNumeral(Math.floor(minute / 5));
  return minuteNumeral === hour
    ? undefined
    : { hour: minuteNumeral, minute: (hour % 12) * 5 };
}

export function toTimeValue({ hour, minute }: ClockTime): Expression {
  return toTime(hour, minute);
}

export function toDigitalValue({ hour, minute }: ClockTime): Expression {
  return toDigitalTime(hour, minute);
}

export function toMinutes(count: number): Expression {
  return toQuantity(count, UNITS.minute);
}

export function toSlipResult({ hour, minute }: ClockTime): number[] {
  return [hour, minute];
}

export function createClock(time: ClockTime): ClockDiagram {
  return { type: 'clock', ...time };
}

/** "3 o'clock", "half past 3" or "20 minutes past 3". */
export function describeTimePast({ hour, minute }: ClockTime): Sentence {
  const wholeHour = toTime(hour, 0);
  switch (minute) {
    case 0:
      return { en: text`${hour} o'clock`, zh: text`${wholeHour}整` };
    case 30:
      return { en: text`half past ${hour}`, zh: text`${wholeHour}半` };
    default:
      return {
        en: text`${toMinutes(minute)} past ${hour}`,
        // Chinese uses 过 only for times shortly after the hour.
        zh:
          minute < 30
            ? text`${wholeHour}过${minute}分`
            : text`${toTime(hour, minute)}`,
      };
  }
}

/** The hint for reading or setting a time. */
export function describeHands({ minute }: ClockTime): Sentence {
  if (minute === 0) {
    return {
      en: 'The short hand shows the hour. The long hand shows the minutes.',
      zh: '短针是时针，长针是分针。时针指向几，就是几时。',
    };
  }
  if (minute === 30) {
    return {
      en: 'The hour is the number the short hand just passed. The long hand shows the minutes.',
      zh: '短针是时针，走过几就是几时多；长针是分针。',
    };
  }
  const hasOnes = minute % 5 > 0;
  return {
    en: `The hour is the last number the short hand passed. For the long hand, count by fives${hasOnes ? ', then by ones' : ''}.`,
    zh: `较短的时针走过几，就是几时多；分针走一大格是五分${hasOnes ? '，一小格是一分' : ''}。`,
  };
}

export function explainMinuteHand(minute: number): Step {
  if (minute === 0) {
    return {
      en: text`On the hour, the long hand points to ${12}.`,
      zh: text`整时，分针指向${12}。`,
    };
  }
  if (minute === 30) {
    return {
      en: text`The long hand on ${6} means half past, or ${toMinutes(30)}.`,
      zh: text`分针指向${6}是半时，也就是${30}分。`,
    };
  }
  const [fives, ones] = [Math.floor(minute / 5), minute % 5];
  if (ones === 0) {
    // Counted, not multiplied: grade 2 has not met 11 × 5.
    const counts = joinAsList(createRange(5, minute, 5));
    return {
      en: text`Count by fives${fives > 1 ? text`: ${counts.en}` : ''}. The long hand on ${fives} means ${toMinutes(minute)}.`,
      zh: text`分针走一大格是${5}分${fives > 1 ? text`，数一数：${counts.zh}` : ''}。指向${fives}就是${minute}分。`,
    };
  }
  const numeral = toDialNumeral(fives);
  return {
    en: text`The long hand is ${ones} small ${ones === 1 ? 'mark' : 'marks'} past ${numeral}. That means ${toMinutes(minute)}.`,
    zh: text`分针过了${numeral}，又走了${ones}小格，是${minute}分。`,
    equation: fives > 0 ? math`${fives} × 5 + ${ones} = ${minute}` : undefined,
  };
}

function explainHourHand({ hour, minute }: ClockTime): Step {
  const [time, nextHour] = [toTime(hour, minute), toDialNumeral(hour + 1)];
  return minute === 0
    ? {
        en: text`The short hand points to ${hour}. That is ${time}.`,
        zh: text`时针指向${hour}，就是${time}。`,
      }
    : {
        en: text`The short hand is past ${hour} but not yet at ${nextHour}. That is ${time}.`,
        zh: text`时针走过${hour}，还没到${nextHour}，就是${time}。`,
      };
}

export function explainReading(time: ClockTime): Step[] {
  return [explainMinuteHand(time.minute), explainHourHand(time)];
}

export function explainSetting(time: ClockTime): Step[] {
  return [
    explainMinuteHand(time.minute),
    { ...explainHourHand(time), diagram: createClock(time) },
  ];
}
