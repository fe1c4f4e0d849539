import {
  createChoiceAnswer,
  createNumberAnswer,
  createRange,
  createRational,
  math,
  pickForLevel,
  text,
  toList,
  type GeneratorContext,
  type Problem,
  type Random,
  type Step,
} from '../../authoring';
import { markLength } from './figureMarks';
import type { LengthParams } from './params';
import { createRightTriangle, pickTriple } from './rightTriangles';

const HINT = {
  en: 'Compare the square of the longest side with the sum of the squares of the other two.',
  zh: '比较最长边的平方与另外两边的平方和。',
};

function isRightTriangle([a, b, c]: number[]): boolean {
  return a * a + b * b === c * c;
}

/** Ascending sides near `sides` that make a triangle with no right angle. */
function pickNonRightSides(random: Random, sides: number[]): number[] {
  return random.pickWhere(
    () => sides.map(side => side + random.pickInteger(-1, 1)),
    ([a, b, c]) => a < b && b < c && a + b > c && !isRightTriangle([a, b, c]),
  );
}

function explainSquares([a, b, c]: number[]): Step {
  return {
    en: text`Add the squares of ${a} and ${b}, and compare with the square of the longest side, ${c}.`,
    zh: text`算出${a}与${b}的平方和，再与最长边${c}的平方比较。`,
    equation: [
      math`${a}^2 + ${b}^2 = ${a * a + b * b}`,
      math`${c}^2 = ${c * c}`,
    ],
  };
}

function askSideSet(random: Random, { maxLength }: LengthParams): Problem {
  const sides = pickTriple(random, maxLength);
  const start = random.pickInteger(4, 9);
  const distractors = createRange(1, 5).map(() =>
    toList(pickNonRightSides(random, pickTriple(random, maxLength))),
  );
  return {
    form: 'sideSet',
    prompt: {
      en: 'Which three lengths make a right triangle?',
      zh: '以下列各组数为边长，哪一组能组成直角三角形？',
    },
    answer: createChoiceAnswer(toList(sides), distractors),
    hint: HINT,
    steps: [
      explainSquares(sides),
      {
        en: 'They are equal, so by the converse of the Pythagorean theorem this is a right triangle. The other sets fail this test.',
        zh: '两者相等，由勾股定理的逆定理，这是直角三角形。其余各组都不相等。',
      },
    ],
    slips: { assumedRightTriangle: toList([start, start + 1, start + 2]) },
  };
}

function askRightAngle(random: Random, { maxLength }: LengthParams): Problem {
  const triple = pickTriple(random, maxLength);
  const sides = random.pickBoolean(0.75)
    ? triple
    : pickNonRightSides(random, triple);
  const vertices = random.shuffleItems(['A', 'B', 'C']);
  const [bc, ac, ab] = ['A', 'B', 'C'].map(
    vertex => sides[vertices.indexOf(vertex)],
  );
  const [smallest, middle, largest] = vertices.map(vertex => math`∠${vertex}`);
  const none = { en: 'None of them', zh: '没有直角' };
  const isRight = isRightTriangle(sides);
  return {
    form: 'rightAngle',
    prompt: {
      en: text`In ${math`△ABC`}, ${math`AB = ${ab}`}, ${math`BC = ${bc}`} and ${math`AC = ${ac}`}. Which angle, if any, is a right angle?`,
      zh: text`在${math`△ABC`}中，${math`AB = ${ab}`}，${math`BC = ${bc}`}，${math`AC = ${ac}`}。它有直角吗？如果有，是哪个角？`,
    },
    answer: createChoiceAnswer(isRight ? largest : none, [
      smallest,
      middle,
      largest,
      none,
    ]),
    hint: HINT,
    steps: [
      explainSquares(sides),
      isRight
        ? {
            en: text`They are equal. By the converse of the Pythagorean theorem, ${largest}, opposite the longest side, is a right angle.`,
            zh: text`两者相等，由勾股定理的逆定理，最长边所对的${largest}是直角。`,
          }
        : {
            en: 'They are not equal, so the triangle has no right angle.',
            zh: '两者不相等，所以这个三角形没有直角。',
          },
    ],
    slips: isRight
      ? { misidentifiedHypotenuse: middle }
      : { assumedRightTriangle: largest },
  };
}

function askArea(random: Random, { maxLength }: LengthParams): Problem {
  const sides = pickTriple(random, maxLength);
  const [a, b, c] = sides;
  const [first, second, third] = random.shuffleItems(sides);
  const workedFigure = createRightTriangle(random, a, b, [
    markLength('BC', a),
    markLength('AC', b),
    markLength('AB', c),
  ]);
  return {
    form: 'area',
    prompt: {
      en: text`A triangle has sides ${first}, ${second} and ${third}. What is its area?`,
      zh: text`一个三角形的三边长分别是${first}，${second}，${third}，它的面积是多少？`,
    },
    answer: createNumberAnswer((a * b) / 2),
    hint: {
      en: 'Test whether it is a right triangle first.',
      zh: '先判断它是不是直角三角形。',
    },
    steps: [
      explainSquares(sides),
      {
        en: text`By the converse of the Pythagorean theorem, it is a right triangle with legs ${a} and ${b}.`,
        zh: text`由勾股定理的逆定理，它是直角三角形，两条直角边是${a}和${b}。`,
        diagram: workedFigure,
      },
      {
        en: 'The legs are a base and its height.',
        zh: '两条直角边就是底和高。',
        equation: math`1/2 × ${a} × ${b} = ${(a * b) / 2}`,
      },
    ],
    slips: {
      forgotHalfInAreaFormula: a * b,
      misidentifiedHypotenuse: createRational(a * c, 2),
    },
    identity: `area ${sides}`,
  };
}

export function generatePythagoreanConverse(
  random: Random,
  params: LengthParams,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askSideSet, askRightAngle],
    [askArea],
  )(random, params);
}
