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
interface Lineup extends QueueSituation {
  name: Expression;
  otherName: Expression;
  aheadCount: number;
  behindCount: number;
}

function createLine({ noun }: Lineup, sections: LineSection[]): Diagram {
  return { type: 'waitingLine', noun, sections };
}

function createVisibleLine(lineup: Lineup): Diagram {
  return createLine(lineup, [
    { kind: 'visible', count: lineup.aheadCount },
    { kind: 'highlighted', label: lineup.name },
    { kind: 'visible', count: lineup.behindCount },
  ]);
}

function askTotalFromNeighbors(lineup: Lineup): Problem {
  const { name, unit, aheadCount, behindCount } = lineup;
  const member = lineup.nameMember(name);
  const total = aheadCount + 1 + behindCount;
  return {
    form: 'totalFromNeighbors',
    prompt: lineup.tellNeighbors(name, aheadCount, behindCount),
    diagram: createLine(lineup, [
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
        diagram: createVisibleLine(lineup),
      },
    ],
    slips: { leftNamedChildOut: total - 1 },
  };
}

function askTotalFromPositions(lineup: Lineup): Problem {
  const { name, unit, aheadCount, behindCount } = lineup;
  const member = lineup.nameMember(name);
  const [fromFront, fromBack] = [aheadCount + 1, behindCount + 1];
  const total = fromFront + fromBack - 1;
  return {
    form: 'totalFromPositions',
    prompt: lineup.tellPositions(
      name,
      toOrdinal(fromFront),
      toOrdinal(fromBack),
    ),
    diagram: createLine(lineup, [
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
        diagram: createVisibleLine(lineup),
      },
    ],
    slips: { countedNamedChildExtra: total + 1 },
  };
}

function askCountBehind(lineup: Lineup): Problem {
  const { name, unit, aheadCount, behindCount } = lineup;
  const member = lineup.nameMember(name);
  const position = aheadCount + 1;
  const total = position + behindCount;
  return {
    form: 'countBehind',
    prompt: lineup.tellBehind(name, total, toOrdinal(position)),
    diagram: createLine(lineup, [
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
        diagram: createVisibleLine(lineup),
      },
    ],
    slips: {
      countedNamedChildExtra: behindCount + 1,
      confusedPositionWithCountAhead: behindCount - 1,
    },
  };
}

function askCountBetween(lineup: Lineup): Problem {
  const { name, otherName, unit, behindCount: betweenCount } = lineup;
  const lastMember = lineup.nameMember(otherName);
  const start = lineup.aheadCount + 1;
  const end = start + betweenCount + 1;
  const between = joinAsList(
    createRange(start + 1, end - 1).map(position => toOrdinal(position)),
  );
  return {
    form: 'countBetween',
    prompt: lineup.tellBetween(
      [name, otherName],
      toOrdinal(start),
      toOrdinal(end),
    ),
    diagram: createLine(lineup, [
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
