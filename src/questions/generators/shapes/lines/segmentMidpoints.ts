import {
  createNumberAnswer,
  createRange,
  joinLines,
  math,
  pickForLevel,
  Random,
  text,
  toSentence,
  type Diagram,
  type GeneratorContext,
  type Problem,
  type Sentence,
  type Step,
  type Value,
} from '../../../authoring';

interface Params {
  maxPartLength: number;
}

function describeMidpoint(point: string, segment: string): Sentence {
  return {
    en: text`${math`${point}`} is the midpoint of ${math`${segment}`}`,
    zh: text`${math`${point}`}是${math`${segment}`}的中点`,
  };
}

function explainHalf(
  point: string,
  segment: string,
  half: string,
  length: number,
): Step {
  const { en, zh } = describeMidpoint(point, segment);
  return {
    en: text`${en}, so take half of ${math`${segment}`}.`,
    zh: text`因为${zh}，所以取${math`${segment}`}的一半。`,
    equation: math`${half} = ${length} ÷ 2 = ${length / 2}`,
  };
}

/** The prompt states `facts`, and the figure marks the segment `unknown` in yellow. */
function createLengthQuestion(
  positions: Record<string, number>,
  facts: (Sentence | Value)[],
  unknown: string,
) {
  const sentences = facts.map(toSentence);
  return {
    prompt: {
      en: text`${joinLines(
        sentences.slice(0, -1).map(({ en }) => en),
        ', ',
      )} and ${sentences[sentences.length - 1].en}. Find ${math`${unknown}`}.`,
      zh: text`如图，${joinLines(
        sentences.map(({ zh }) => zh),
        '，',
      )}。求${math`${unknown}`}的长。`,
    },
    diagram: {
      type: 'dividedSegment',
      positions,
      unknownSpan: unknown,
    } satisfies Diagram,
    answer: createNumberAnswer(positions[unknown[1]] - positions[unknown[0]], {
      layout: math`${unknown} = □`,
      form: 'integer',
    }),
  };
}

/** Two unequal lengths, close enough in size that every point keeps room for its letter. */
function pickParts(random: Random, { maxPartLength }: Params): number[] {
  return random.pickWhere(
    () => random.pickMany(createRange(2, maxPartLength), 2),
    parts => Math.max(...parts) <= 3 * Math.min(...parts),
  );
}

function askWhole(random: Random, params: Params): Problem {
  const [half, remainder] = pickParts(random, params);
  const total = 2 * half + remainder;
  return {
    form: 'whole',
    ...createLengthQuestion(
      { A: 0, M: half, C: 2 * half, B: total },
      [
        math`AM = ${half}`,
        math`CB = ${remainder}`,
        describeMidpoint('M', 'AC'),
      ],
      'AB',
    ),
    hint: {
      en: text`Use the midpoint to find ${math`AC`} first.`,
      zh: text`先利用中点求出${math`AC`}。`,
    },
    steps: [
      {
        en: 'A midpoint makes two equal parts.',
        zh: '中点把线段分成相等的两段。',
        equation: math`AC = 2 × ${half} = ${2 * half}`,
      },
      {
        en: text`Add ${math`AC`} and ${math`CB`}.`,
        zh: text`把${math`AC`}和${math`CB`}相加。`,
        equation: math`AB = ${2 * half} + ${remainder} = ${total}`,
      },
    ],
    slips: {
      ignoredMidpoint: half + remainder,
      gaveIntermediateLength: 2 * half,
    },
  };
}

function askHalfOfRemainder(random: Random, params: Params): Problem {
  const [first, half] = pickParts(random, params);
  const total = first + 2 * half;
  return {
    form: 'halfOfRemainder',
    ...createLengthQuestion(
      { A: 0, C: first, M: first + half, B: total },
      [math`AB = ${total}`, math`AC = ${first}`, describeMidpoint('M', 'CB')],
      'MB',
    ),
    hint: {
      en: text`Find ${math`CB`} first.`,
      zh: text`先求出${math`CB`}的长。`,
    },
    steps: [
      {
        en: text`Subtract ${math`AC`} from ${math`AB`}.`,
        zh: text`用${math`AB`}减去${math`AC`}。`,
        equation: math`CB = ${total} - ${first} = ${2 * half}`,
      },
      explainHalf('M', 'CB', 'MB', 2 * half),
    ],
    slips: { ignoredMidpoint: 2 * half },
  };
}

function askNestedMidpoints(
  random: Random,
  { maxPartLength }: Params,
): Problem {
  const quarter = random.pickInteger(2, maxPartLength);
  return {
    form: 'nestedMidpoints',
    ...createLengthQuestion(
      { A: 0, M: 2 * quarter, N: 3 * quarter, B: 4 * quarter },
      [
        math`AB = ${4 * quarter}`,
        describeMidpoint('M', 'AB'),
        describeMidpoint('N', 'MB'),
      ],
      'AN',
    ),
    hint: {
      en: text`Split ${math`AN`} into ${math`AM`} and ${math`MN`}.`,
      zh: text`把${math`AN`}看成${math`AM`}与${math`MN`}的和。`,
    },
    steps: [
      explainHalf('M', 'AB', 'AM = MB', 4 * quarter),
      explainHalf('N', 'MB', 'MN', 2 * quarter),
      {
        en: text`Add ${math`AM`} and ${math`MN`}.`,
        zh: text`把${math`AM`}和${math`MN`}相加。`,
        equation: math`AN = ${2 * quarter} + ${quarter} = ${3 * quarter}`,
      },
    ],
    slips: { gaveIntermediateLength: quarter },
  };
}

function askBetweenMidpoints(random: Random, params: Params): Problem {
  const [left, right] = pickParts(random, params);
  const total = 2 * (left + right);
  return {
    form: 'betweenMidpoints',
    ...createLengthQuestion(
      { A: 0, M: left, C: 2 * left, N: 2 * left + right, B: total },
      [
        math`AC = ${2 * left}`,
        math`CB = ${2 * right}`,
        describeMidpoint('M', 'AC'),
        describeMidpoint('N', 'CB'),
      ],
      'MN',
    ),
    hint: {
      en: text`Split ${math`MN`} into ${math`MC`} and ${math`CN`}.`,
      zh: text`把${math`MN`}看成${math`MC`}与${math`CN`}的和。`,
    },
    steps: [
      explainHalf('M', 'AC', 'MC', 2 * left),
      explainHalf('N', 'CB', 'CN', 2 * right),
      {
        en: text`Add ${math`MC`} and ${math`CN`}.`,
        zh: text`把${math`MC`}和${math`CN`}相加。`,
        equation: math`MN = ${left} + ${right} = ${left + right}`,
      },
    ],
    slips: { ignoredMidpoint: total },
  };
}

export function generateSegmentMidpoints(
  random: Random,
  params: Params,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askWhole, askHalfOfRemainder],
    [askNestedMidpoints, askBetweenMidpoints],
  )(random, params);
}
