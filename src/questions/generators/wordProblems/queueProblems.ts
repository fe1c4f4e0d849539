import type { LineSection } from '../../../figures/diagrams/wordProblems/waitingLine';
import {
  createNumberAnswer,
  createRange,
  joinAsList,
  math,
  pickForLevel,
  pickPeople,
  text,
  toOrdinal,
  toQuantity,
  type Diagram,
  type Expression,
  type GeneratorContext,
  type Problem,
  type Random,
} from '../../authoring';
import { QUEUE_SITUATIONS, type QueueSituation } from './queueSituations';

interface Params {
  maxGroupSize: number;
}

/** `aheadCount` members, then the member of `name`, then `behindCount` members. */
interface Queue extends QueueSituation {
  name: Expression;
  otherName: Expression;
  aheadCount: number;
  behindCount: number;
}

function createLine({ noun }: Queue, sections: LineSection[]): Diagram {
  return { type: 'waitingLine', noun, sections };
}

function createVisibleLine(queue: Queue): Diagram {
  return createLine(queue, [
    { kind: 'visible', count: queue.aheadCount },
    { kind: 'highlighted', label: queue.name },
    { kind: 'visible', count: queue.behindCount },
  ]);
}

function askTotalFromNeighbors(queue: Queue): Problem {
  const { name, unit, aheadCount, behindCount } = queue;
  const member = queue.nameMember(name);
  const total = aheadCount + 1 + behindCount;
  return {
    form: 'totalFromNeighbors',
    prompt: queue.describeNeighbors(name, aheadCount, behindCount),
    diagram: createLine(queue, [
      { kind: 'hidden', label: aheadCount },
      { kind: 'highlighted', label: name },
      { kind: 'hidden', label: behindCount },
    ]),
    answer: createNumberAnswer(total, { unit }),
    hint: {
      en: text`Is ${member.en} in either of the two groups?`,
      zh: text`前面的和后面的，包括${member.zh}吗？`,
    },
    steps: [
      {
        en: text`Add those ahead, ${member.en}, and those behind.`,
        zh: text`前面的，加上${member.zh}，再加上后面的。`,
        equation: math`${aheadCount} + 1 + ${behindCount} = ${total}`,
        diagram: createVisibleLine(queue),
      },
    ],
    slips: { leftNamedChildOut: total - 1 },
  };
}

function askTotalFromPositions(queue: Queue): Problem {
  const { name, unit, aheadCount, behindCount } = queue;
  const member = queue.nameMember(name);
  const [fromFront, fromBack] = [aheadCount + 1, behindCount + 1];
  const total = fromFront + fromBack - 1;
  return {
    form: 'totalFromPositions',
    prompt: queue.describePositions(
      name,
      toOrdinal(fromFront),
      toOrdinal(fromBack),
    ),
    diagram: createLine(queue, [
      { kind: 'hidden' },
      { kind: 'highlighted', label: name },
      { kind: 'hidden' },
    ]),
    answer: createNumberAnswer(total, { unit }),
    hint: {
      en: text`When you count from both ends, how many times is ${member.en} counted?`,
      zh: text`从前数一次，从后数一次，${member.zh}被数了几次？`,
    },
    steps: [
      {
        en: text`Both counts include ${member.en}, so take one away.`,
        zh: text`${member.zh}被数了两次，要减去一次。`,
        equation: math`${fromFront} + ${fromBack} - 1 = ${total}`,
        diagram: createVisibleLine(queue),
      },
    ],
    slips: { countedNamedChildExtra: total + 1 },
  };
}

function askCountBehind(queue: Queue): Problem {
  const { name, unit, aheadCount, behindCount } = queue;
  const member = queue.nameMember(name);
  const position = aheadCount + 1;
  const total = position + behindCount;
  return {
    form: 'countBehind',
    prompt: queue.describeBehind(name, total, toOrdinal(position)),
    diagram: createLine(queue, [
      { kind: 'hidden' },
      { kind: 'highlighted', label: toOrdinal(position) },
      { kind: 'hidden', label: math`?` },
    ]),
    answer: createNumberAnswer(behindCount, { unit }),
    hint: {
      en: text`How many ${unit.other} have you counted when you reach ${member.en}?`,
      zh: text`从前面数到${member.zh}，一共数了几${unit.zh}？`,
    },
    steps: [
      {
        en: text`The first ${toQuantity(position, unit)} include ${member.en}. The rest are behind.`,
        zh: text`数到${member.zh}一共是${toQuantity(position, unit)}，剩下的都在后面。`,
        equation: math`${total} - ${position} = ${behindCount}`,
        diagram: createVisibleLine(queue),
      },
    ],
    slips: {
      countedNamedChildExtra: behindCount + 1,
      confusedPositionWithCountAhead: behindCount - 1,
    },
  };
}

function askCountBetween(queue: Queue): Problem {
  const { name, otherName, unit, behindCount: betweenCount } = queue;
  const lastMember = queue.nameMember(otherName);
  const start = queue.aheadCount + 1;
  const end = start + betweenCount + 1;
  const between = joinAsList(
    createRange(start + 1, end - 1).map(position => toOrdinal(position)),
  );
  return {
    form: 'countBetween',
    prompt: queue.describeBetween(
      [name, otherName],
      toOrdinal(start),
      toOrdinal(end),
    ),
    diagram: createLine(queue, [
      { kind: 'hidden' },
      { kind: 'highlighted', label: toOrdinal(start) },
      { kind: 'hidden', label: math`?` },
      { kind: 'highlighted', label: toOrdinal(end) },
    ]),
    answer: createNumberAnswer(betweenCount, { unit }),
    hint: {
      en: 'Say the numbers that come between their two places.',
      zh: '数一数这两个数之间有哪些数。',
    },
    steps: [
      {
        en: text`The places between them are ${between.en}.`,
        zh: text`排在中间的是${between.zh}。`,
      },
      {
        en: text`You can also subtract, and then leave out ${lastMember.en}.`,
        zh: text`也可以先相减，再去掉${lastMember.zh}。`,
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
  const aheadCount = random.pickInteger(2, maxGroupSize);
  const behindCount = random.pickInteger(2, maxGroupSize);
  const [person, otherPerson] = pickPeople(random, 2);
  const askForm = pickForLevel(
    random,
    level,
    [askTotalFromNeighbors, askCountBetween],
    [askTotalFromPositions, askCountBehind],
  );
  const problem = askForm({
    ...random.pickOne(QUEUE_SITUATIONS),
    name: person.name,
    otherName: otherPerson.name,
    aheadCount,
    behindCount,
  });
  return {
    ...problem,
    identity: `${problem.form}:${aheadCount}:${behindCount}`,
  };
}
