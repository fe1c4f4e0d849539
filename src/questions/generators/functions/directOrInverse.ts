import {
  createChoiceAnswer,
  createNumberAnswer,
  createRational,
  math,
  pickForLevel,
  sortAscending,
  text,
  type Expression,
  type GeneratorContext,
  type Problem,
  type Random,
  type Sentence,
  type Step,
} from '../../authoring';
import { createValueTable } from './graphs';
import { SITUATIONS, type Relation } from './proportionSituations';

interface Params {
  maxConstant: number;
}

const NAMES: Record<Relation, Sentence> = {
  direct: { en: 'Direct proportion', zh: '成正比例' },
  inverse: { en: 'Inverse proportion', zh: '成反比例' },
  neither: { en: 'Neither direct nor inverse', zh: '不成比例' },
};

const CONCLUSIONS: Record<Relation, Sentence> = {
  direct: {
    en: 'The ratio stays the same, so this is direct proportion.',
    zh: '比值一定，所以成正比例。',
  },
  inverse: {
    en: 'The product stays the same, so this is inverse proportion.',
    zh: '乘积一定，所以成反比例。',
  },
  neither: {
    en: 'The ratio and the product both change, so this is neither direct nor inverse proportion.',
    zh: '比值和乘积都在变化，所以不成比例。',
  },
};

const HINT = {
  en: 'Check what stays the same: the ratio, the product, or neither.',
  zh: '是比值一定，乘积一定，还是都在变化？',
};

function pickColumns(random: Random, relation: Relation, maxConstant: number) {
  const xValues = sortAscending(random.pickMany([1, 2, 3, 4, 6, 12], 4));
  const factor = random.pickInteger(2, maxConstant);
  const constant = {
    direct: factor,
    inverse: 12 * factor,
    neither: 12 + factor,
  }[relation];
  const slope = random.pickSign();
  const yValues = xValues.map(
    x =>
      ({
        direct: constant * x,
        inverse: constant / x,
        neither: constant + slope * x,
      })[relation],
  );
  return { xValues, yValues, constant };
}

function createClassification(
  relation: Relation,
  isIncreasing: boolean,
): Pick<Problem, 'answer' | 'hint' | 'slips'> {
  return {
    answer: createChoiceAnswer(NAMES[relation], Object.values(NAMES)),
    hint: HINT,
    slips:
      relation === 'neither'
        ? { assumedProportion: NAMES[isIncreasing ? 'direct' : 'inverse'] }
        : {
            swappedDirectAndInverse:
              NAMES[relation === 'direct' ? 'inverse' : 'direct'],
          },
  };
}

function explainRatios(equation: Expression[]): Step {
  return {
    en: text`Compare the ratios of ${math`y`} to ${math`x`}.`,
    zh: text`算出${math`y`}与${math`x`}的比值，比一比。`,
    equation,
  };
}

function explainProducts(equation: Expression[]): Step {
  return {
    en: text`Compare the products of ${math`x`} and ${math`y`}.`,
    zh: text`算出${math`x`}与${math`y`}的乘积，比一比。`,
    equation,
  };
}

function askTableRelation(random: Random, { maxConstant }: Params): Problem {
  const relation = random.pickOne(['direct', 'inverse', 'neither']);
  const { xValues, yValues } = pickColumns(random, relation, maxConstant);
  const ratios = xValues.map(
    (x, index) =>
      math`${yValues[index]} ÷ ${x} = ${createRational(yValues[index], x)}`,
  );
  const products = xValues.map(
    (x, index) => math`${x} × ${yValues[index]} = ${x * yValues[index]}`,
  );
  const comparisons = {
    direct: [explainRatios(ratios)],
    inverse: [explainProducts(products)],
    neither: [
      explainRatios(ratios.slice(0, 2)),
      explainProducts(products.slice(0, 2)),
    ],
  };
  return {
    form: 'table',
    prompt: {
      en: text`How are ${math`x`} and ${math`y`} related?`,
      zh: text`表中的${math`x`}和${math`y`}是什么关系？`,
    },
    diagram: createValueTable(xValues, yValues),
    ...createClassification(relation, yValues[1] > yValues[0]),
    steps: [...comparisons[relation], CONCLUSIONS[relation]],
  };
}

function askSituationRelation(random: Random): Problem {
  const { relation, isIncreasing, quantities, reason } =
    random.pickOne(SITUATIONS);
  return {
    form: 'situation',
    prompt: {
      en: text`Think about ${quantities.en}. How are they related?`,
      zh: text`${quantities.zh}是否成比例？成什么比例？`,
    },
    ...createClassification(relation, isIncreasing),
    steps: [reason, CONCLUSIONS[relation]],
  };
}

function askMissingValue(random: Random, { maxConstant }: Params): Problem {
  const relation = random.pickOne(['direct', 'inverse']);
  const { xValues, yValues, constant } = pickColumns(
    random,
    relation,
    maxConstant,
  );
  const [, firstX, secondX] = xValues;
  const [, firstY, secondY] = yValues;
  const isDirect = relation === 'direct';
  return {
    form: `${relation}Value`,
    prompt: {
      en: text`${math`x`} and ${math`y`} are in ${relation} proportion. Find the missing number.`,
      zh: text`表中的${math`x`}和${math`y`}${NAMES[relation].zh}，问号处应该填几？`,
    },
    diagram: createValueTable([firstX, secondX], [firstY, math`?`]),
    answer: createNumberAnswer(secondY),
    hint: {
      en: 'Use the complete column to find what stays the same: the ratio or the product.',
      zh: '先用完整的一列求出不变的量：是比值，还是乘积？',
    },
    steps: isDirect
      ? [
          {
            en: 'In direct proportion, the ratio stays the same.',
            zh: '成正比例的两个量，比值一定。',
            equation: math`${firstY} ÷ ${firstX} = ${constant}`,
          },
          {
            en: text`Multiply the new ${math`x`} by that ratio.`,
            zh: text`用新的${math`x`}乘这个比值。`,
            equation: math`${secondX} × ${constant} = ${secondY}`,
          },
        ]
      : [
          {
            en: 'In inverse proportion, the product stays the same.',
            zh: '成反比例的两个量，乘积一定。',
            equation: math`${firstX} × ${firstY} = ${constant}`,
          },
          {
            en: text`Divide that product by the new ${math`x`}.`,
            zh: text`用这个乘积除以新的${math`x`}。`,
            equation: math`${constant} ÷ ${secondX} = ${secondY}`,
          },
        ],
    slips: {
      swappedDirectAndInverse: isDirect
        ? createRational(firstX * firstY, secondX)
        : createRational(firstY * secondX, firstX),
      usedDifferenceForRatio: firstY + (isDirect ? 1 : -1) * (secondX - firstX),
    },
  };
}

export function generateDirectOrInverse(
  random: Random,
  params: Params,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askTableRelation],
    [askSituationRelation, askMissingValue],
  )(random, params);
}
