import {
  createNumberAnswer,
  createRange,
  joinSentences,
  math,
  pickForLevel,
  text,
  type Diagram,
  type GeneratorContext,
  type Problem,
  type Random,
  type Sentence,
  type Step,
  type Value,
} from '../../authoring';
import { OVERLAP_SITUATIONS, type OverlapSituation } from './overlapSituations';
import { CHILD } from './story';

interface Params {
  maxRegionSize: number;
}

interface Overlap extends OverlapSituation {
  first: number;
  second: number;
  bothCount: number;
  unionCount: number;
  neitherCount: number;
}

const HINT = {
  en: 'When you add the two groups, who gets counted twice?',
  zh: '把两部分的人数相加时，哪些人被算了两次？',
};

function createRings(
  { names, first, second }: Overlap,
  overlapSize: Value,
  outsideSize?: Value,
): Diagram {
  return {
    type: 'overlappingSets',
    sets: [
      { name: names[0], size: first },
      { name: names[1], size: second },
    ],
    overlapSize,
    outsideSize,
  };
}

function describeOverlap(
  { describeGroups, first, second, both, bothCount }: Overlap,
  question: Sentence,
): Sentence {
  return joinSentences([
    describeGroups(first, second),
    {
      en: text`Of these, ${bothCount} ${both.en}.`,
      zh: text`其中${both.zh}的有${bothCount}人。`,
    },
    question,
  ]);
}

function explainDoubleCount({ first, second }: Overlap): Step {
  return {
    en: 'Add the two groups. This counts the overlap twice.',
    zh: '把两部分相加，重叠的人被算了两次。',
    equation: math`${first} + ${second} = ${first + second}`,
  };
}

function explainUnion(overlap: Overlap): Step[] {
  const { names, first, second, bothCount, unionCount } = overlap;
  return [
    explainDoubleCount(overlap),
    {
      en: 'Subtract the overlap once.',
      zh: '减去重复算的一次。',
      equation: math`${first + second} - ${bothCount} = ${unionCount}`,
      diagram: {
        type: 'overlappingSets',
        sets: [
          { name: names[0], exclusiveSize: first - bothCount },
          { name: names[1], exclusiveSize: second - bothCount },
        ],
        overlapSize: bothCount,
      },
    },
  ];
}

function askUnion(overlap: Overlap): Problem {
  const { bothCount, unionCount } = overlap;
  return {
    form: 'union',
    prompt: describeOverlap(overlap, {
      en: 'How many different children is that?',
      zh: '这些同学一共有多少人？',
    }),
    diagram: createRings(overlap, bothCount),
    answer: createNumberAnswer(unionCount, { unit: CHILD }),
    hint: HINT,
    steps: explainUnion(overlap),
    slips: {
      countedOverlapTwice: unionCount + bothCount,
      treatedOverlapAsExtraGroup: unionCount + 2 * bothCount,
    },
  };
}

function askOverlap(overlap: Overlap): Problem {
  const { describeGroups, first, second, both, bothCount, unionCount } =
    overlap;
  return {
    form: 'overlap',
    prompt: joinSentences([
      describeGroups(first, second),
      {
        en: text`That is ${unionCount} different children. How many ${both.en}?`,
        zh: text`这些同学一共是${unionCount}人。${both.zh}的有几人？`,
      },
    ]),
    diagram: createRings(overlap, math`?`),
    answer: createNumberAnswer(bothCount, { unit: CHILD }),
    hint: HINT,
    steps: [
      explainDoubleCount(overlap),
      {
        en: 'The amount over the real total is the overlap.',
        zh: '比实际人数多出来的，就是重叠的人数。',
        equation: math`${first + second} - ${unionCount} = ${bothCount}`,
      },
    ],
    slips: {
      stoppedAfterFirstStep: first + second,
      leftOutOneGroup: unionCount - first,
    },
  };
}

function askNeither(overlap: Overlap): Problem {
  const { neither, bothCount, unionCount, neitherCount } = overlap;
  const total = unionCount + neitherCount;
  return {
    form: 'neither',
    prompt: describeOverlap(overlap, {
      en: text`How many of the class of ${total} ${neither.en}?`,
      zh: text`全班${total}人中，${neither.zh}的有几人？`,
    }),
    diagram: createRings(overlap, bothCount, math`?`),
    answer: createNumberAnswer(neitherCount, { unit: CHILD }),
    hint: {
      en: 'First find how many children are inside the two rings.',
      zh: '先求两个圈里一共有多少人。',
    },
    steps: [
      ...explainUnion(overlap),
      {
        en: 'The rest of the class is outside both rings.',
        zh: '从全班人数里去掉圈里的人数。',
        equation: math`${total} - ${unionCount} = ${neitherCount}`,
      },
    ],
    slips: {
      stoppedAfterFirstStep: unionCount,
      countedOverlapTwice:
        neitherCount >= bothCount ? neitherCount - bothCount : undefined,
    },
  };
}

export function generateOverlappingGroups(
  random: Random,
  { maxRegionSize }: Params,
  { level }: GeneratorContext,
): Problem {
  const [firstOnly, secondOnly, bothCount, neitherCount] = random.pickMany(
    createRange(2, maxRegionSize),
    4,
  );
  const askForm = pickForLevel(
    random,
    level,
    [askUnion],
    [askOverlap, askNeither],
  );
  return askForm({
    ...random.pickOne(OVERLAP_SITUATIONS),
    first: firstOnly + bothCount,
    second: secondOnly + bothCount,
    bothCount,
    unionCount: firstOnly + secondOnly + bothCount,
    neitherCount,
  });
}
