import {
  createRange,
  joinValues,
  math,
  pickForLevel,
  sortAscending,
  sumNumbers,
  text,
  UNITS,
  type GeneratorContext,
  type Problem,
  type Random,
  type Step,
} from '../../authoring';
import {
  appendResult,
  createMeasureAnswer,
} from '../../common/measures/measures';
import { toMinutes } from './clockTimes';

interface Params {
  sideJobCount: number;
  maxPancakeCount: number;
}

/** Three jobs in a fixed order, of which the second needs no attention. */
const ROUTINES = [
  {
    jobs: [
      { en: 'Fill kettle', zh: '接水' },
      { en: 'Boil water', zh: '烧水' },
      { en: 'Pour tea', zh: '沏茶' },
    ],
    sideJobs: [
      { en: 'Wash cups', zh: '洗茶杯' },
      { en: 'Slice fruit', zh: '切水果' },
    ],
    waiting: { en: 'the water boils', zh: '烧水' },
    minWait: 7,
  },
  {
    jobs: [
      { en: 'Rinse rice', zh: '淘米' },
      { en: 'Cook rice', zh: '煮饭' },
      { en: 'Serve rice', zh: '盛饭' },
    ],
    sideJobs: [
      { en: 'Make salad', zh: '拌凉菜' },
      { en: 'Set table', zh: '摆餐桌' },
    ],
    waiting: { en: 'the rice cooks', zh: '煮饭' },
    minWait: 20,
  },
  {
    jobs: [
      { en: 'Load washer', zh: '放入衣服' },
      { en: 'Run washer', zh: '洗衣机洗衣' },
      { en: 'Hang clothes', zh: '晾衣服' },
    ],
    sideJobs: [
      { en: 'Sweep floor', zh: '扫地' },
      { en: 'Tidy desk', zh: '整理书桌' },
    ],
    waiting: { en: 'the washer runs', zh: '洗衣机洗衣' },
    minWait: 25,
  },
  {
    jobs: [
      { en: 'Load oven', zh: '放入面团' },
      { en: 'Bake rolls', zh: '烤面包' },
      { en: 'Serve rolls', zh: '装盘' },
    ],
    sideJobs: [
      { en: 'Wash bowls', zh: '洗碗' },
      { en: 'Make juice', zh: '榨果汁' },
    ],
    waiting: { en: 'the rolls bake', zh: '烤面包' },
    minWait: 14,
  },
];

function askOverlappingJobs(random: Random, { sideJobCount }: Params): Problem {
  const { jobs, sideJobs, waiting, minWait } = random.pickOne(ROUTINES);
  const wait = random.pickInteger(minWait, minWait + 6);
  const mainTimes = [random.pickInteger(1, 3), wait, random.pickInteger(1, 4)];
  const sideTimes = createRange(1, sideJobCount).map(() =>
    random.pickInteger(2, Math.floor(wait / 2)),
  );
  const times = [...mainTimes, ...sideTimes];
  const names = [...jobs, ...sideJobs];
  const total = joinValues(mainTimes, '+');
  const sideTotal = toMinutes(sumNumbers(sideTimes));
  return {
    form: 'overlappingJobs',
    prompt: {
      en: `Do the first three jobs in order. You are free only while ${waiting.en}. What is the least time for all the jobs?`,
      zh: `前三件事要按顺序做，只有${waiting.zh}时能同时做别的事。全部做完至少要多久？`,
    },
    diagram: {
      type: 'table',
      rows: times.map((time, index) => [names[index], toMinutes(time)]),
      headers: 'column',
    },
    answer: createMeasureAnswer(total, UNITS.minute),
    hint: {
      en: `A job done while ${waiting.en} takes no extra time.`,
      zh: `${waiting.zh}时同时做的事，不用另外花时间。`,
    },
    steps: [
      {
        en: text`The other work takes ${sideTotal}, so it fits in the ${toMinutes(wait)} while ${waiting.en}.`,
        zh: text`其余的事要${sideTotal}，可以在${waiting.zh}的${toMinutes(wait)}里同时做完。`,
      },
      {
        en: 'Add only the three jobs that go in order.',
        zh: '只把必须按顺序做的三件事的时间相加。',
        equation: appendResult(total, UNITS.minute),
      },
    ],
    slips: { didJobsOneAtATime: sumNumbers(times) },
  };
}

/** How an odd `count` keeps the pan full. */
function explainTakingTurns(count: number): Step {
  const prefix =
    count > 3
      ? {
          en: 'Cook pairs until three are left. Those take turns',
          zh: '两张两张地烙，剩下三张时轮换着烙',
        }
      : { en: 'The three take turns', zh: '三张饼轮换着烙' };
  return {
    en: `${prefix.en}: first and second, then first and third, then second and third.`,
    zh: `${prefix.zh}：先烙第一、二张，再烙第一、三张，最后烙第二、三张，每次各烙一面。`,
  };
}

function askPancakes(random: Random, { maxPancakeCount }: Params): Problem {
  const count = random.pickInteger(3, maxPancakeCount);
  const sideTime = random.pickInteger(2, 4);
  const total = math`${count} × ${sideTime}`;
  const isOdd = count % 2 === 1;
  return {
    form: 'pancakes',
    prompt: {
      en: text`A pan holds ${2} flatbreads. Each one needs ${toMinutes(sideTime)} on each side and may rest between sides. What is the least time to cook ${count} flatbreads?`,
      zh: text`一口锅每次最多烙${2}张饼，两面都要烙，每面${toMinutes(sideTime)}。烙${count}张饼至少要多少分钟？`,
    },
    answer: createMeasureAnswer(total, UNITS.minute),
    hint: {
      en: 'Count all the sides, and keep the pan full every round.',
      zh: '先算一共要烙几个面，每次都别让锅里有空位。',
    },
    steps: [
      {
        en: 'Count the sides to cook.',
        zh: '先算一共要烙几个面。',
        equation: appendResult(math`${count} × 2`),
      },
      ...(isOdd ? [explainTakingTurns(count)] : []),
      {
        en: 'A full pan cooks two sides in each round. Count the rounds.',
        zh: '锅里不留空位，每次烙两个面，算出要烙几次。',
        equation: appendResult(math`${2 * count} ÷ 2`),
      },
      {
        en: 'Multiply by the time for one round.',
        zh: '再乘每次用的时间。',
        equation: appendResult(total, UNITS.minute),
      },
    ],
    slips: {
      didJobsOneAtATime: 2 * count * sideTime,
      leftPanHalfEmpty: isOdd ? (count + 1) * sideTime : undefined,
    },
  };
}

function askQueueOrder(random: Random): Problem {
  const times = random.pickMany(createRange(2, 9), 3);
  const [shortest, middle, longest] = sortAscending(times);
  const total = joinValues(
    [shortest, shortest + middle, sumNumbers(times)],
    '+',
  );
  const [first, second, third] = times.map(toMinutes);
  return {
    form: 'queueOrder',
    prompt: {
      en: text`Three people take turns at one faucet. They need ${first}, ${second} and ${third}. Add up each person's waiting and filling time. What is the least possible total?`,
      zh: text`三人同时到一个水龙头前接水，分别要${first}、${second}和${third}。三人等候和接水的时间总和最少是多少？`,
    },
    answer: createMeasureAnswer(total, UNITS.minute),
    hint: {
      en: 'Everyone waits for the first person. Who should go first?',
      zh: '排在前面的人接水时，后面的人都在等。想一想该让谁先接。',
    },
    steps: [
      {
        en: text`Go from quickest to slowest. The first person is done after ${toMinutes(shortest)}.`,
        zh: text`用时少的先接。第一个人用了${toMinutes(shortest)}。`,
      },
      {
        en: 'The other two also wait for everyone ahead of them.',
        zh: '后面两人还要加上等候的时间。',
        equation: [
          appendResult(math`${shortest} + ${middle}`),
          appendResult(math`${shortest} + ${middle} + ${longest}`),
        ],
      },
      {
        en: 'Add the times of all three people.',
        zh: '把三个人的时间加起来。',
        equation: appendResult(total, UNITS.minute),
      },
    ],
    slips: {
      leftOutWaitingTime: sumNumbers(times),
      servedSlowerFirst: 3 * longest + 2 * middle + shortest,
    },
  };
}

export function generateBestSchedule(
  random: Random,
  params: Params,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askOverlappingJobs, askPancakes],
    [askQueueOrder],
  )(random, params);
}
