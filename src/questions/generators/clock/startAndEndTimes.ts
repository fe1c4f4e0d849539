import {
  createTimeAnswer,
  math,
  pickForLevel,
  pickPeople,
  text,
  toDigitalTime,
  UNITS,
  type GeneratorContext,
  type Problem,
  type Random,
  type Step,
} from '../../authoring';
import { appendResult } from '../../common/measures/measures';
import {
  addMinutes,
  createClock,
  toDigitalValue,
  toMinutes,
  toSlipResult,
} from './clockTimes';
import {
  ACTIVITIES,
  doesCrossHour,
  getSpanIdentity,
  pickTimeSpan,
  type SpanParams,
  type TimeSpan,
} from './timeSpans';

const DIRECTIONS = {
  forward: {
    known: 'start',
    unknown: 'end',
    sign: 1,
    operator: '+',
    en: 'on',
    zh: '往后',
  },
  backward: {
    known: 'end',
    unknown: 'start',
    sign: -1,
    operator: '-',
    en: 'back',
    zh: '往前',
  },
} as const;

type Direction = (typeof DIRECTIONS)[keyof typeof DIRECTIONS];

function explainCounting(span: TimeSpan, direction: Direction): Step[] {
  const { duration } = span;
  const [known, unknown] = [span[direction.known], span[direction.unknown]];
  const [from, to] = [known, unknown].map(toDigitalValue);
  const diagram = createClock(unknown);
  if (!doesCrossHour(span)) {
    return [
      {
        en: text`Count ${direction.en} ${toMinutes(duration)} from ${from}.`,
        zh: text`从${from}${direction.zh}推${toMinutes(duration)}。`,
        equation: appendResult(
          math`${known.minute} ${direction.operator} ${duration}`,
        ),
      },
      {
        en: text`The hour stays the same, so it is ${to}.`,
        zh: text`没有跨过整时，所以是${to}。`,
        diagram,
      },
    ];
  }
  const wholeHour = toDigitalTime(span.end.hour, 0);
  const firstPart = direction.sign > 0 ? 60 - known.minute : known.minute;
  const remainder = toMinutes(duration - firstPart);
  return [
    {
      en: text`Count ${direction.en} ${toMinutes(firstPart)} from ${from} to ${wholeHour}. Find how many minutes are left.`,
      zh: text`从${from}${direction.zh}推${toMinutes(firstPart)}是${wholeHour}，算一算还剩几分钟。`,
      equation: appendResult(math`${duration} - ${firstPart}`, UNITS.minute),
    },
    {
      en: text`Count ${direction.en} ${remainder} more to reach ${to}.`,
      zh: text`再${direction.zh}推${remainder}，是${to}。`,
      diagram,
    },
  ];
}

function createCountingTask(
  span: TimeSpan,
  direction: Direction,
): Omit<Problem, 'form' | 'prompt'> {
  const [known, unknown] = [span[direction.known], span[direction.unknown]];
  return {
    answer: createTimeAnswer(unknown.hour, unknown.minute, 5),
    hint: {
      en: `Set the time you know. Then count ${direction.en} by fives with the long hand.`,
      zh: `先拨出已知的时刻，再五分五分地${direction.zh}推。`,
    },
    steps: explainCounting(span, direction),
    slips: {
      movedTimeWrongWay: toSlipResult(
        addMinutes(known, -direction.sign * span.duration),
      ),
      ignoredHourChange: [known.hour, unknown.minute],
      keptStartingTime: toSlipResult(known),
    },
    identity: getSpanIdentity(span),
  };
}

function askEndTime(random: Random, params: SpanParams): Problem {
  const span = pickTimeSpan(random, params);
  const activity = random.pickOne(ACTIVITIES);
  const [start, duration] = [
    toDigitalValue(span.start),
    toMinutes(span.duration),
  ];
  return {
    form: 'endTime',
    prompt: {
      en: text`${activity.en} starts at ${start} and lasts ${duration}. Show when it ends.`,
      zh: text`${activity.zh}${start}开始，进行了${duration}。请拨出结束的时刻。`,
    },
    ...createCountingTask(span, DIRECTIONS.forward),
  };
}

function askStartTime(random: Random, params: SpanParams): Problem {
  const span = pickTimeSpan(random, params);
  const activity = random.pickOne(ACTIVITIES);
  const [end, duration] = [toDigitalValue(span.end), toMinutes(span.duration)];
  return {
    form: 'startTime',
    prompt: {
      en: text`${activity.en} ended at ${end} after ${duration}. Show when it started.`,
      zh: text`${activity.zh}进行了${duration}，${end}结束。请拨出开始的时刻。`,
    },
    ...createCountingTask(span, DIRECTIONS.backward),
  };
}

function askLatestDeparture(random: Random, params: SpanParams): Problem {
  const span = pickTimeSpan(random, params);
  const [{ name }] = pickPeople(random, 1);
  const [end, duration] = [toDigitalValue(span.end), toMinutes(span.duration)];
  return {
    form: 'latestDeparture',
    prompt: {
      en: text`${name} must arrive by ${end}. The trip takes ${duration}. Show the latest time to leave.`,
      zh: text`${name}要在${end}到达，路上要用${duration}。请拨出最晚的出发时刻。`,
    },
    ...createCountingTask(span, DIRECTIONS.backward),
  };
}

export function generateStartAndEndTimes(
  random: Random,
  params: SpanParams,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askEndTime, askStartTime],
    [askLatestDeparture],
  )(random, params);
}
