import {
  algebra,
  BOX,
  createNumberAnswer,
  createRange,
  math,
  sumNumbers,
  text,
  toList,
  type Expression,
  type GeneratorContext,
  type Problem,
  type Random,
} from '../../authoring';

interface Params {
  differences: number[];
  maxTerm: number;
}

const TERM_COUNT = 5;

const PROMPT = {
  en: 'Find the pattern and fill the box.',
  zh: '找规律，填一填。',
};

function writeTerms(terms: number[], gapIndex: number): Expression {
  return toList(terms.map((term, index) => (index === gapIndex ? BOX : term)));
}

function askEqualJumps(
  random: Random,
  { differences, maxTerm }: Params,
  gapIndex: number,
): Problem {
  const jump = random.pickOne(differences);
  const span = jump * (TERM_COUNT - 1);
  const lowest = random.pickInteger(1, maxTerm - span);
  const isIncreasing = random.pickBoolean(0.65);
  const ascending = createRange(lowest, lowest + span, jump);
  const terms = isIncreasing ? ascending : ascending.reverse();
  const difference = terms[1] - terms[0];
  const previous = terms[gapIndex - 1];
  return {
    form: gapIndex === TERM_COUNT - 1 ? 'next' : 'missing',
    prompt: PROMPT,
    display: writeTerms(terms, gapIndex),
    answer: createNumberAnswer(terms[gapIndex]),
    hint: {
      en: 'Look at two numbers side by side. Do they go up or down, and by how much?',
      zh: '看看相邻的两个数：是变大还是变小？相差几？',
    },
    steps: [
      {
        en: text`The numbers go ${isIncreasing ? 'up' : 'down'} by ${jump} each time.`,
        zh: text`每个数都比前一个数${isIncreasing ? '多' : '少'}${jump}。`,
        equation: algebra`${terms[0]} + ${difference} = ${terms[1]}`,
      },
      {
        en: text`Make the same jump from ${previous}.`,
        zh: text`从${previous}接着算。`,
        equation: algebra`${previous} + ${difference} = ${terms[gapIndex]}`,
      },
    ],
    slips: {
      continuedPatternByOne: previous + Math.sign(difference),
      reversedPatternDirection: previous - difference,
    },
  };
}

function askGrowingJumps(random: Random): Problem {
  const start = random.pickInteger(1, 12);
  const firstJump = random.pickInteger(1, 3);
  const jumps = createRange(firstJump, firstJump + TERM_COUNT - 1);
  const terms = createRange(0, TERM_COUNT).map(
    index => start + sumNumbers(jumps.slice(0, index)),
  );
  const [previous, next] = terms.slice(-2);
  const lastJump = next - previous;
  return {
    form: 'growingJumps',
    prompt: PROMPT,
    display: writeTerms(terms, TERM_COUNT),
    answer: createNumberAnswer(next),
    hint: {
      en: 'Find the jump from each number to the next. The jumps have a pattern too.',
      zh: '算一算相邻两个数的差，这些差也有规律。',
    },
    steps: [
      {
        en: text`The jumps grow by ${1} each time.`,
        zh: text`相邻两个数的差，每次多${1}。`,
        equation: toList(jumps.slice(0, -1)),
      },
      {
        en: text`So the next jump is ${lastJump}.`,
        zh: text`所以下一次要加${lastJump}。`,
        equation: math`${previous} + ${lastJump} = ${next}`,
      },
    ],
    slips: { repeatedLastPatternJump: next - 1 },
  };
}

export function generateNumberPatterns(
  random: Random,
  params: Params,
  { level }: GeneratorContext,
): Problem {
  if (level === 'full' && random.pickBoolean(0.2)) {
    return askGrowingJumps(random);
  }
  const gapIndex = random.pickBoolean()
    ? TERM_COUNT - 1
    : random.pickInteger(2, TERM_COUNT - 2);
  return askEqualJumps(random, params, gapIndex);
}
