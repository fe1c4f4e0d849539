import {
  algebra,
  createBoxesAnswer,
  createRational,
  exact,
  math,
  negateRational,
  text,
  type Expression,
  type GeneratorContext,
  type Problem,
  type Random,
  type Sentence,
  type Step,
} from '../../authoring';
import { describeOperation } from '../../common/equationSteps';
import { pickFactorPair } from './factorPairs';
import { multiplyPolynomials, type Polynomial } from './polynomials';
import { addNegativeNote } from './prompts';
import {
  createRootsQuestion,
  explainDiscriminant,
  explainRadicalRootCheck,
  findDiscriminant,
  isSquareFree,
  pickQuadratic,
  writeQuadraticEquation,
} from './quadraticRoots';

interface Params {
  maxLeadingCoefficient: number;
}

const INSTRUCTION = {
  en: 'Solve with the quadratic formula.',
  zh: '用公式法解方程。',
};

function writeFormula(): Expression {
  return math`x = (-b ± sqrt(b^2 - 4ac))/(2a)`;
}

function createHint(needsRearranging = false): Sentence {
  return needsRearranging
    ? {
        en: text`Make the right side zero, then use ${writeFormula()}.`,
        zh: text`先化成一般形式，再代入${writeFormula()}。`,
      }
    : {
        en: text`Read each coefficient with its sign, then use ${writeFormula()}.`,
        zh: text`连同符号写出各项系数，再代入${writeFormula()}。`,
      };
}

function explainFormula(quadratic: Polynomial): Step[] {
  const [a, b] = quadratic;
  return [
    ...explainDiscriminant(quadratic),
    {
      en: text`Substitute into ${writeFormula()}.`,
      zh: text`代入求根公式${writeFormula()}。`,
      equation: math`x = (${-b} ± sqrt(${findDiscriminant(quadratic)}))/${2 * a}`,
    },
  ];
}

function askRationalRoots(
  random: Random,
  { maxLeadingCoefficient }: Params,
  needsRearranging: boolean,
): Problem {
  const quadratic = multiplyPolynomials(
    ...pickFactorPair(random, random.pickInteger(2, maxLeadingCoefficient), 4),
  );
  const [a, b, c] = quadratic;
  const squareRoot = Math.sqrt(findDiscriminant(quadratic));
  const roots = [squareRoot, -squareRoot].map(offset =>
    createRational(-b + offset, 2 * a),
  );
  const standardForm = writeQuadraticEquation(quadratic);
  const rearrangement = {
    ...describeOperation(b > 0 ? '+' : '-', algebra`${Math.abs(b)}x`),
    equation: standardForm,
  };
  return {
    form: needsRearranging ? 'rearrangeFirst' : 'rationalRoots',
    ...createRootsQuestion(
      INSTRUCTION,
      needsRearranging ? algebra`${a}x^2 + ${c} = ${-b}x` : standardForm,
      roots,
      [
        ...(needsRearranging ? [rearrangement] : []),
        ...explainFormula(quadratic),
        {
          en: 'Work out the root for each sign.',
          zh: '分别取加号和减号，求出两个根。',
          equation: [
            math`x_1 = (${-b} + ${squareRoot})/${2 * a} = ${roots[0]}`,
            math`x_2 = (${-b} - ${squareRoot})/${2 * a} = ${roots[1]}`,
          ],
        },
      ],
    ),
    hint: createHint(needsRearranging),
    slips: {
      reversedSignsOfRoots: roots.map(negateRational),
      misreadFormulaDenominator: roots.map(root => exact`${root} × ${a}`),
    },
  };
}

function askRadicalRoots(
  random: Random,
  { maxLeadingCoefficient }: Params,
): Problem {
  const quadratic = pickQuadratic(
    random,
    maxLeadingCoefficient,
    candidate =>
      findDiscriminant(candidate) < 100 &&
      isSquareFree(findDiscriminant(candidate)),
  );
  const [a, b, c] = quadratic;
  const discriminant = findDiscriminant(quadratic);
  return {
    form: 'radicalRoots',
    prompt: addNegativeNote(INSTRUCTION),
    display: writeQuadraticEquation(quadratic),
    answer: createBoxesAnswer([-b, discriminant, 2 * a], {
      layout: math`x = (□ ± sqrt(□))/□`,
      equivalents: 'accept',
    }),
    hint: createHint(),
    steps: [
      ...explainFormula(quadratic),
      explainRadicalRootCheck(quadratic, -b, discriminant, 2 * a),
    ],
    slips: {
      reversedSignsOfRoots: [b, discriminant, 2 * a],
      mistookSignInDiscriminant: [-b, findDiscriminant([a, b, -c]), 2 * a],
      misreadFormulaDenominator: [-b, discriminant, 2],
    },
  };
}

export function generateQuadraticFormula(
  random: Random,
  params: Params,
  { level }: GeneratorContext,
): Problem {
  return random.pickBoolean(0.45)
    ? askRadicalRoots(random, params)
    : askRationalRoots(
        random,
        params,
        level === 'full' && random.pickBoolean(),
      );
}
