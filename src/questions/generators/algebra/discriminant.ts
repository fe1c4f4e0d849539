import {
  algebra,
  capitalizeText,
  createChoiceAnswer,
  createNumberAnswer,
  math,
  text,
  type Bilingual,
  type GeneratorContext,
  type Problem,
  type Random,
  type Sentence,
} from '../../authoring';
import {
  explainIsolating,
  REVERSED_SIGNS,
  writeLinearEquation,
  type LinearEquation,
} from '../../common/equationSteps';
import { createRayOptions, writeRay, type Ray } from './inequalities';
import { multiplyPolynomials, pickBinomial } from './polynomials';
import {
  explainDiscriminant,
  findDiscriminant,
  pickQuadratic,
  writeQuadraticEquation,
} from './quadraticRoots';

interface Params {
  maxLeadingCoefficient: number;
}

/** By the sign that compares the discriminant with zero. */
const ROOT_KINDS = {
  '>': { en: 'two different real roots', zh: '有两个不相等的实数根' },
  '=': { en: 'two equal real roots', zh: '有两个相等的实数根' },
  '<': { en: 'no real roots', zh: '没有实数根' },
};

function createHint(): Sentence {
  const formula = math`Δ = b^2 - 4ac`;
  return {
    en: text`Use ${formula}. Positive means two different roots, zero means equal roots, and negative means no real roots.`,
    zh: text`看${formula}：大于零有两个不相等的实数根，等于零有两个相等的实数根，小于零没有实数根。`,
  };
}

function askValue(random: Random, { maxLeadingCoefficient }: Params): Problem {
  // A discriminant of 4 would be among the numbers of the hint's formula.
  const quadratic = pickQuadratic(
    random,
    maxLeadingCoefficient,
    candidate => findDiscriminant(candidate) !== 4,
  );
  const [a, b, c] = quadratic;
  return {
    form: 'value',
    prompt: {
      en: 'Find the discriminant of the equation.',
      zh: '求这个方程的根的判别式的值。',
    },
    display: writeQuadraticEquation(quadratic),
    answer: createNumberAnswer(findDiscriminant(quadratic), {
      layout: math`Δ = □`,
    }),
    hint: {
      en: text`Use ${math`Δ = b^2 - 4ac`}. Each coefficient keeps its sign.`,
      zh: text`代入${math`Δ = b^2 - 4ac`}，各项系数都要带上符号。`,
    },
    steps: explainDiscriminant(quadratic),
    slips: { mistookSignInDiscriminant: findDiscriminant([a, b, -c]) },
  };
}

function askRootKind(
  random: Random,
  { maxLeadingCoefficient }: Params,
): Problem {
  const sign = random.pickOne(['>', '=', '<']);
  const binomial = pickBinomial(random, 3, 5);
  const quadratic =
    sign === '='
      ? multiplyPolynomials(binomial, binomial)
      : pickQuadratic(
          random,
          maxLeadingCoefficient,
          candidate =>
            Math.sign(findDiscriminant(candidate)) === (sign === '>' ? 1 : -1),
        );
  const kind = ROOT_KINDS[sign];
  const toOption = ({ en, zh }: Bilingual) => ({ en: capitalizeText(en), zh });
  return {
    form: 'rootKind',
    prompt: {
      en: 'Without solving, what kind of roots does this equation have?',
      zh: '不解方程，判断它的根的情况。',
    },
    display: writeQuadraticEquation(quadratic),
    answer: createChoiceAnswer(
      toOption(kind),
      Object.values(ROOT_KINDS).map(toOption),
    ),
    hint: createHint(),
    steps: [
      ...explainDiscriminant(quadratic),
      {
        en: text`${math`Δ ${sign} 0`}, so the equation has ${kind.en}.`,
        zh: text`因为${math`Δ ${sign} 0`}，所以方程${kind.zh}。`,
      },
    ],
  };
}

/** Poses ax² + bx + k = 0 with the given kind of roots, and solves the condition for k. */
function createConditionQuestion(
  a: number,
  b: number,
  sign: keyof typeof ROOT_KINDS,
  request: Sentence,
): Pick<Problem, 'prompt' | 'display' | 'hint' | 'steps'> {
  const kind = ROOT_KINDS[sign];
  const condition: LinearEquation = {
    left: [-4 * a, b * b],
    right: [0, 0],
    sign,
    variable: 'k',
  };
  return {
    prompt: {
      en: text`This equation has ${kind.en}. ${request.en}`,
      zh: text`这个关于${math`x`}的方程${kind.zh}，${request.zh}`,
    },
    display: algebra`${a}x^2 + ${b}x + k = 0`,
    hint: createHint(),
    steps: [
      {
        en: text`Having ${kind.en} means ${math`Δ ${sign} 0`}.`,
        zh: text`方程${kind.zh}，所以${math`Δ ${sign} 0`}。`,
        equation: [
          math`${b}^2 - 4 × ${a} × k ${sign} 0`,
          writeLinearEquation(condition),
        ],
      },
      ...explainIsolating(condition),
    ],
  };
}

function askParameter(
  random: Random,
  { maxLeadingCoefficient }: Params,
): Problem {
  const a = random.pickInteger(1, Math.min(3, maxLeadingCoefficient));
  const p = random.pickNonZero(a === 1 ? 7 : 3);
  const boundary = a * p * p;
  const sign = random.pickOne(['=', '=', '>', '<']);
  if (sign === '=') {
    return {
      form: 'equalRoots',
      ...createConditionQuestion(a, 2 * a * p, sign, {
        en: text`Find ${math`k`}.`,
        zh: text`求${math`k`}的值。`,
      }),
      answer: createNumberAnswer(boundary, { layout: math`k = □` }),
      slips: {
        mistookSignInDiscriminant: -boundary,
        stoppedBeforeIsolating: 4 * a * boundary,
      },
    };
  }
  const ray: Ray = { sign: REVERSED_SIGNS[sign], boundary };

  return {
    form: 'parameterRange',
    ...createConditionQuestion(a, 2 * a * p, sign, {
      en: text`Find all possible values of ${math`k`}.`,
      zh: text`求${math`k`}的取值范围。`,
    }),
    ...createRayOptions(ray, variant => writeRay(variant, 'k')),
  };
}

export function generateDiscriminant(
  random: Random,
  params: Params,
  { level }: GeneratorContext,
): Problem {
  return level === 'full' && random.pickBoolean()
    ? askParameter(random, params)
    : random.pickOne([askValue, askRootKind])(random, params);
}
