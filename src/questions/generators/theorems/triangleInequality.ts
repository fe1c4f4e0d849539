import {
  createBoxesAnswer,
  createChoiceAnswer,
  createNumberAnswer,
  math,
  pickForLevel,
  text,
  toList,
  type GeneratorContext,
  type Problem,
  type Random,
  type Step,
} from '../../authoring';
import type { LengthParams } from './params';

const THEOREM = {
  en: 'Any two sides of a triangle add up to more than the third.',
  zh: '三角形两边的和大于第三边。',
};

const RANGE_HINT = {
  en: 'Compare the third side with the sum and the difference of the other two.',
  zh: '把第三边与另外两边的和、差比一比。',
};

function pickTwoSides(random: Random, maxLength: number): number[] {
  const short = random.pickInteger(2, maxLength - 3);
  return [short, random.pickInteger(short + 3, maxLength)];
}

function explainRange(short: number, long: number): Step[] {
  return [
    {
      en: 'The third side is shorter than the sum of the other two.',
      zh: '三角形两边的和大于第三边。',
      equation: math`${long} + ${short} = ${long + short}`,
    },
    {
      en: 'It is longer than their difference.',
      zh: '三角形两边的差小于第三边。',
      equation: math`${long} - ${short} = ${long - short}`,
    },
  ];
}

function askThirdSide(random: Random, { maxLength }: LengthParams): Problem {
  const [short, long] = pickTwoSides(random, maxLength);
  const [minimum, maximum] = [long - short, long + short];
  const third = random.pickInteger(minimum + 1, maximum - 1);
  return {
    form: 'thirdSide',
    prompt: {
      en: text`Two sides of a triangle are ${short} and ${long}. Which could be the third side?`,
      zh: text`三角形的两边长分别是${short}和${long}，第三边的长可能是多少？`,
    },
    answer: createChoiceAnswer(
      third,
      random.shuffleItems([minimum - 2, minimum - 1, maximum + 1, maximum + 2]),
    ),
    hint: RANGE_HINT,
    steps: [
      ...explainRange(short, long),
      {
        en: text`Only ${third} is strictly between them.`,
        zh: text`只有${third}在这个范围内。`,
        equation: math`${minimum} < ${third} < ${maximum}`,
      },
    ],
    slips: { acceptedFlatTriangle: random.pickOne([minimum, maximum]) },
  };
}

function askSideSet(random: Random, { maxLength }: LengthParams): Problem {
  const [valid, degenerate, ...tooShort] = [
    -random.pickInteger(1, 2),
    0,
    1,
    random.pickInteger(2, 3),
  ].map(excess => {
    const short = random.pickInteger(3, maxLength - 2);
    const middle = random.pickInteger(short, maxLength);
    return [short, middle, short + middle + excess];
  });
  return {
    form: 'sideSet',
    prompt: {
      en: 'Which three lengths can make a triangle?',
      zh: '下列长度的三条线段，哪一组能组成三角形？',
    },
    answer: createChoiceAnswer(toList(valid), tooShort.map(toList)),
    hint: {
      en: 'Add the two shorter lengths and compare with the longest.',
      zh: '把较短的两条加起来，与最长的一条比一比。',
    },
    steps: [
      THEOREM,
      {
        en: 'In these sets, the two shorter lengths are not enough.',
        zh: '这三组中，较短两条的和不大于第三条。',
        equation: [degenerate, ...tooShort].map(
          ([a, b, c]) => math`${a} + ${b} ${a + b === c ? '=' : '<'} ${c}`,
        ),
      },
      {
        en: 'Only this set passes.',
        zh: '只有这一组符合。',
        equation: math`${valid[0]} + ${valid[1]} > ${valid[2]}`,
      },
    ],
    slips: {
      acceptedFlatTriangle: toList(degenerate),
      acceptedShortSides: toList(tooShort[0]),
    },
  };
}

function askRange(random: Random, { maxLength }: LengthParams): Problem {
  const [short, long] = pickTwoSides(random, maxLength);
  return {
    form: 'range',
    prompt: {
      en: text`A triangle has sides ${short}, ${long} and ${math`x`}. Give the full range of possible values of ${math`x`}.`,
      zh: text`三角形的三边长分别是${short}，${long}，${math`x`}，求${math`x`}的取值范围。`,
    },
    answer: createBoxesAnswer([long - short, long + short], {
      layout: math`□ < x < □`,
    }),
    hint: RANGE_HINT,
    steps: [
      ...explainRange(short, long),
      {
        en: 'Put the two limits together.',
        zh: '合起来就是取值范围。',
        equation: math`${long - short} < x < ${long + short}`,
      },
    ],
    slips: { boundedThirdSideByGivenSides: [short, long] },
  };
}

function askIsoscelesPerimeter(
  random: Random,
  { maxLength }: LengthParams,
): Problem {
  const base = random.pickInteger(2, Math.floor(maxLength / 2));
  const leg = random.pickInteger(2 * base, maxLength);
  return {
    form: 'isoscelesPerimeter',
    prompt: {
      en: text`An isosceles triangle has a side of ${base} and a side of ${leg}. What is its perimeter?`,
      zh: text`等腰三角形的两边长分别是${base}和${leg}，它的周长是多少？`,
    },
    answer: createNumberAnswer(2 * leg + base),
    hint: {
      en: 'Either length might be the repeated one. Check whether each case makes a triangle.',
      zh: '分两种情况讨论哪条边是腰，再检验能否组成三角形。',
    },
    steps: [
      {
        en: text`Two sides of ${base} cannot make a triangle with ${leg}.`,
        zh: text`若腰长为${base}，两腰的和不大于底边，不能组成三角形。`,
        equation: math`${base} + ${base} ${2 * base === leg ? '=' : '<'} ${leg}`,
      },
      {
        en: text`So the equal sides are both ${leg}. Add the three sides.`,
        zh: text`所以腰长为${leg}，把三边相加。`,
        equation: math`${leg} + ${leg} + ${base} = ${2 * leg + base}`,
      },
    ],
    slips: { acceptedShortSides: 2 * base + leg },
  };
}

export function generateTriangleInequality(
  random: Random,
  params: LengthParams,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askThirdSide, askSideSet],
    [askRange, askIsoscelesPerimeter],
  )(random, params);
}
