import {
  toDialNumeral,
  type ClockDiagram,
  type ClockTime,
} from '../../../figures/diagrams/common/clock';
import {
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

export const HANDS_HINT = {
  en: 'The short hand shows the hour. The long hand shows the minutes.',
  zh: '短针是时针，表示几时；长针是分针，表示几分。',
};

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
    return {
      en: text`Count by fives. The long hand on ${fives} means ${toMinutes(minute)}.`,
      zh: text`分针走一大格是${5}分，指向${fives}就是${minute}分。`,
      equation: math`${fives} × 5 = ${minute}`,
    };
  }
  return {
    en: text`The long hand ${ones} small ${ones === 1 ? 'mark' : 'marks'} past ${toDialNumeral(fives)} means ${toMinutes(minute)}.`,
    zh: text`分针走过${toDialNumeral(fives)}又${ones}小格，是${minute}分。`,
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
