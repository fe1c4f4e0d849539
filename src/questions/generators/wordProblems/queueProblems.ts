import type { LineSection } from '../../../figures/diagrams/wordProblems/waitingLine';
import {
  createNumberAnswer,
  createRange,
  joinAsList,
  joinSentences,
  math,
  pickPeople,
  text,
  toOrdinal,
  type Diagram,
  type Expression,
  type GeneratorContext,
  type Problem,
  type Random,
} from '../../authoring';
import { CHILD } from './story';

interface Params {
  maxGroupSize: number;
}

/** `aheadCount` children, then the first named child, then `behindCount` children. */
interface Lineup {
  names: Expression[];
  aheadCount: number;
  behindCount: number;
}

const SETTINGS = [
  { en: 'Children line up for lunch.', zh: '小朋友排队打饭。' },
  { en: 'Children wait for the slide.', zh: '小朋友排队玩滑梯。' },
  { en: 'Children are running a race.', zh: '小朋友正在赛跑。' },
  { en: 'Children hike in single file.', zh: '小朋友排成一队去爬山。' },
  { en: 'Children do a dragon dance.', zh: '小朋友排成一队舞龙。' },
  { en: 'Children line up for the bus.', zh: '小朋友排队上校车。' },
];

function createLine(...sections: LineSection[]): Diagram {
  return { type: 'waitingLine', sections };
}

function createVisibleLine({
  names: [name],
  aheadCount,
  behindCount,
}: Lineup): Diagram {
  return createLine(
    { kind: 'visible', count: aheadCount },
    { kind: 'child', label: name },
    { kind: 'visible', count: behindCount },
  );
}

function askTotalFromNeighbors(lineup: Lineup): Problem {
  const {
    names: [name],
    aheadCount,
    behindCount,
  } = lineup;
  const total = aheadCount + 1 + behindCount;
  return {
    form: 'totalFromNeighbors',
    prompt: {
      en: text`${aheadCount} are ahead of ${name} and ${behindCount} are behind. How many are there in all?`,
      zh: text`${name}前面有${aheadCount}人，后面有${behindCount}人。一共有多少人？`,
    },
    diagram: createLine(
      { kind: 'hidden', label: aheadCount },
      { kind: 'child', label: name },
      { kind: 'hidden', label: behindCount },
    ),
    answer: createNumberAnswer(total, { unit: CHILD }),
    hint: {
      en: text`Is ${name} in either of the two groups?`,
      zh: text`前面的人和后面的人里，有没有${name}自己？`,
    },
    steps: [
      {
        en: text`Add those ahead, ${name}, and those behind.`,
        zh: text`前面的人数，加上${name}自己，再加后面的人数。`,
        equation: math`${aheadCount} + 1 + ${behindCount} = ${total}`,
        diagram: createVisibleLine(lineup),
      },
    ],
    slips: { leftNamedChildOut: total - 1 },
  };
}

function askTotalFromPositions(lineup: Lineup): Problem {
  const {
    names: [name],
    aheadCount,
    behindCount,
  } = lineup;
  const [fromFront, fromBack] = [aheadCount + 1, behindCount + 1];
  const total = fromFront + fromBack - 1;
  return {
    form: 'totalFromPositions',
    prompt: {
      en: text`${name} is ${toOrdinal(fromFront)} from the front and ${toOrdinal(fromBack)} from the back. How many are there in all?`,
      zh: text`从前面数，${name}排${toOrdinal(fromFront)}；从后面数，排${toOrdinal(fromBack)}。一共有多少人？`,
    },
    diagram: createLine(
      { kind: 'hidden' },
      { kind: 'child', label: name },
      { kind: 'hidden' },
    ),
    answer: createNumberAnswer(total, { unit: CHILD }),
    hint: {
      en: text`When you count from both ends, how many times is ${name} counted?`,
      zh: text`从前数一次，从后数一次，${name}被数了几次？`,
    },
    steps: [
      {
        en: text`Both counts include ${name}, so take one away.`,
        zh: text`${name}被数了两次，要减去一次。`,
        equation: math`${fromFront} + ${fromBack} - 1 = ${total}`,
        diagram: createVisibleLine(lineup),
      },
    ],
    slips: { countedNamedChildExtra: total + 1 },
  };
}

function askCountBehind(lineup: Lineup): Problem {
  const {
    names: [name],
    aheadCount,
    behindCount,
  } = lineup;
  const position = aheadCount + 1;
  const total = position + behindCount;
  return {
    form: 'countBehind',
    prompt: {
      en: text`There are ${total} in all. ${name} is ${toOrdinal(position)} from the front. How many are behind ${name}?`,
      zh: text`一共有${total}人，从前面数，${name}排${toOrdinal(position)}。${name}后面有几人？`,
    },
    diagram: createLine(
      { kind: 'hidden' },
      { kind: 'child', label: toOrdinal(position) },
      { kind: 'hidden', label: math`?` },
    ),
    answer: createNumberAnswer(behindCount, { unit: CHILD }),
    hint: {
      en: text`How many children have you counted when you reach ${name}?`,
      zh: text`从前面数到${name}，一共数了几人？`,
    },
    steps: [
      {
        en: text`The first ${position} children include ${name}. The rest are behind.`,
        zh: text`数到${name}一共是${position}人，剩下的都在后面。`,
        equation: math`${total} - ${position} = ${behindCount}`,
        diagram: createVisibleLine(lineup),
      },
    ],
    slips: {
      countedNamedChildExtra: behindCount + 1,
      confusedPositionWithCountAhead: behindCount - 1,
    },
  };
}

function askCountBetween({
  names: [name, otherName],
  aheadCount,
  behindCount: betweenCount,
}: Lineup): Problem {
  const start = aheadCount + 1;
  const end = start + betweenCount + 1;
  const between = joinAsList(createRange(start + 1, end - 1));
  return {
    form: 'countBetween',
    prompt: {
      en: text`${name} is ${toOrdinal(start)} and ${otherName} is ${toOrdinal(end)}. How many are between them?`,
      zh: text`${name}排${toOrdinal(start)}，${otherName}排${toOrdinal(end)}。两人之间有几人？`,
    },
    diagram: createLine(
      { kind: 'hidden' },
      { kind: 'child', label: toOrdinal(start) },
      { kind: 'hidden', label: math`?` },
      { kind: 'child', label: toOrdinal(end) },
    ),
    answer: createNumberAnswer(betweenCount, { unit: CHILD }),
    hint: {
      en: 'Say the numbers that come between their two places.',
      zh: '数一数这两个数之间有哪些数。',
    },
    steps: [
      {
        en: text`The places between them are ${between.en}.`,
        zh: text`两人之间的是第${between.zh}。`,
      },
      {
        en: text`You can also subtract, and then leave out ${otherName}.`,
        zh: text`也可以先相减，再去掉${otherName}自己。`,
        equation: math`${end} - ${start} - 1 = ${betweenCount}`,
      },
    ],
    slips: { countedNamedChildExtra: betweenCount + 1 },
  };
}

export function generateQueueProblems(
  random: Random,
  { maxGroupSize }: Params,
  { level }: GeneratorContext,
): Problem {
  const [aheadCount, behindCount] = [
    random.pickInteger(2, maxGroupSize),
    random.pickInteger(2, maxGroupSize),
  ];
  const askForm = random.pickOne(
    level === 'easy'
      ? [askTotalFromNeighbors, askCountBetween]
      : [
          askTotalFromNeighbors,
          askCountBetween,
          askTotalFromPositions,
          askCountBehind,
        ],
  );
  const problem = askForm({
    names: pickPeople(random, 2).map(({ name }) => name),
    aheadCount,
    behindCount,
  });
  return {
    ...problem,
    prompt: joinSentences([random.pickOne(SETTINGS), problem.prompt]),
    identity: `${problem.form}:${aheadCount}:${behindCount}`,
  };
}
