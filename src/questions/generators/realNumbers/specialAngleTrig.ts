import {
  createChoiceAnswer,
  createNumberAnswer,
  exact,
  joinValues,
  math,
  multiplyRationals,
  text,
  toList,
  type GeneratorContext,
  type Problem,
  type Random,
  type Step,
} from '../../authoring';
import { explainFinalSum } from '../../common/fractions/calculations';
import {
  CALCULATE_PROMPT,
  excludeMixedNumbers,
} from '../../common/fractions/prompts';
import {
  COMPLEMENTS,
  explainRatioValue,
  getSquaredValue,
  hasRationalRoot,
  pickSpecialRatio,
  SPECIAL_ANGLES,
  toComplement,
  writeRatio,
  writeRatioValue,
  writeSquareRoot,
  type SpecialRatio,
} from './specialRatios';

const HINT = {
  en: 'Sketch half of an equilateral triangle or half of a square, and label its sides.',
  zh: '画出一副三角尺的形状，标上三边的比，再按定义来求。',
};

function askValue(random: Random): Problem {
  const ratio = pickSpecialRatio(random);
  const allValues = SPECIAL_ANGLES.flatMap(angle => [
    writeRatioValue({ name: 'sin', angle }),
    writeRatioValue({ name: 'tan', angle }),
  ]);
  return {
    form: 'value',
    hidesNumberWords: true,
    prompt: {
      en: text`What is the value of ${writeRatio(ratio)}?`,
      zh: text`${writeRatio(ratio)}的值是多少？`,
    },
    answer: createChoiceAnswer(
      writeRatioValue(ratio),
      random.shuffleItems(allValues),
    ),
    hint: HINT,
    steps: explainRatioValue(ratio),
    slips: { swappedThirtyAndSixty: writeRatioValue(toComplement(ratio)) },
  };
}

function askAngle(random: Random): Problem {
  const ratio = pickSpecialRatio(random);
  const given = math`${ratio.name} A = ${writeRatioValue(ratio)}`;
  return {
    form: 'angle',
    display: given,
    prompt: {
      en: text`Find the acute angle ${math`A`}.`,
      zh: text`根据下面的条件，求锐角${math`A`}的度数。`,
    },
    answer: createNumberAnswer(ratio.angle, { layout: math`∠A = □°` }),
    hint: HINT,
    steps: [
      ...explainRatioValue(ratio),
      {
        en: 'No other acute angle has this value.',
        zh: '只有这一个锐角符合条件。',
        equation: math`∠A = ${ratio.angle}°`,
      },
    ],
    slips: { swappedThirtyAndSixty: COMPLEMENTS[ratio.angle] },
  };
}

function askExpression(random: Random): Problem {
  const getSquaredProduct = (ratios: SpecialRatio[]) =>
    ratios.map(getSquaredValue).reduce(multiplyRationals);
  const factors = random.pickWhere(
    () => [pickSpecialRatio(random), pickSpecialRatio(random)],
    ratios =>
      ratios[0].name !== ratios[1].name &&
      hasRationalRoot(getSquaredProduct(ratios)) &&
      !hasRationalRoot(getSquaredValue(ratios[0])),
  );
  const term = random.pickWhere(
    () => pickSpecialRatio(random),
    ratio => hasRationalRoot(getSquaredValue(ratio)),
  );
  const operator = random.pickOne(['+', '-']);
  const product = writeSquareRoot(getSquaredProduct(factors));
  return {
    form: 'expression',
    prompt: excludeMixedNumbers(CALCULATE_PROMPT),
    display: math`${joinValues(factors.map(writeRatio), '×')} ${operator} ${writeRatio(term)}`,
    answer: createNumberAnswer(
      exact`${product} ${operator} ${writeRatioValue(term)}`,
    ),
    hint: {
      en: 'Replace each ratio with its exact value. The roots will multiply away.',
      zh: '先代入特殊角的三角函数值，根号在相乘时会消去。',
    },
    steps: [
      explainSubstitution([...factors, term]),
      {
        en: 'Multiply first.',
        zh: '先算乘法。',
        equation: math`${joinValues(factors.map(writeRatioValue), '×')} = ${product}`,
      },
      explainFinalSum(product, operator, writeRatioValue(term)),
    ],
  };
}

function explainSubstitution(ratios: SpecialRatio[]): Step {
  return {
    en: 'Write the exact values.',
    zh: '写出特殊角的三角函数值。',
    equation: ratios.map(
      ratio => math`${writeRatio(ratio)} = ${writeRatioValue(ratio)}`,
    ),
  };
}

function askThirdAngle(random: Random): Problem {
  const first = pickSpecialRatio(random);
  const second = random.pickWhere(
    () => pickSpecialRatio(random),
    ({ name }) => name !== first.name,
  );
  const givens = [
    math`${first.name} A = ${writeRatioValue(first)}`,
    math`${second.name} B = ${writeRatioValue(second)}`,
  ];
  const third = 180 - first.angle - second.angle;
  return {
    form: 'thirdAngle',
    display: toList(givens),
    prompt: {
      en: text`In ${math`△ABC`}, ${math`∠A`} and ${math`∠B`} are acute. Find ${math`∠C`}.`,
      zh: text`在${math`△ABC`}中，${math`∠A`}、${math`∠B`}都是锐角，且满足下面的条件，求${math`∠C`}的度数。`,
    },
    answer: createNumberAnswer(third, { layout: math`∠C = □°` }),
    hint: {
      en: 'Find the two special angles first, then use the angle sum of a triangle.',
      zh: '先由三角函数值求出两个角，再用三角形的内角和。',
    },
    steps: [
      {
        ...explainSubstitution([first, second]),
        en: text`These values give ${math`∠A = ${first.angle}°`} and ${math`∠B = ${second.angle}°`}.`,
        zh: text`由特殊角的三角函数值，得${math`∠A = ${first.angle}°`}，${math`∠B = ${second.angle}°`}。`,
      },
      {
        en: text`The angles of a triangle add up to ${math`180°`}.`,
        zh: text`三角形的内角和是${math`180°`}。`,
        equation: math`∠C = 180° - ${first.angle}° - ${second.angle}° = ${third}°`,
      },
    ],
    slips: { swappedThirtyAndSixty: first.angle + second.angle },
  };
}

export function generateSpecialAngleTrig(
  random: Random,
  _params: object,
  { level }: GeneratorContext,
): Problem {
  const askForm = random.pickOne(
    level === 'easy'
      ? [askValue, askValue, askAngle]
      : [askValue, askAngle, askExpression, askExpression, askThirdAngle],
  );
  return askForm(random);
}
