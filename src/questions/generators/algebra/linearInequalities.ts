import { mapChildren } from '../../../math/expression';
import { substituteVariables } from '../../../math/substituteVariables';
import {
  createChoiceAnswer,
  createNumberAnswer,
  pickForLevel,
  text,
  toExpression,
  toRational,
  type ChoiceContent,
  type GeneratorContext,
  type Problem,
  type Random,
  type Step,
} from '../../authoring';
import {
  explainIsolating,
  writeLinearEquation,
  type LinearEquation,
} from '../../common/equationSteps';
import {
  createRayGraph,
  explainEndpoint,
  findNearestSolution,
  getDirection,
  INEQUALITY_SIGNS,
  isStrict,
  needsReversal,
  pickInequality,
  reverseRay,
  toggleEndpoint,
  writeRay,
  type Ray,
} from './inequalities';

function explainSolving(inequality: LinearEquation, ray: Ray): Step[] {
  const x = ray.boundary + getDirection(ray);
  const substituted = substituteVariables(writeLinearEquation(inequality), {
    x,
  });
  return [
    ...explainIsolating(inequality),
    {
      en: text`Check with one of the solutions, such as ${x}.`,
      zh: text`检验：从解集中取一个数${x}代入，不等式成立。`,
      equation: [
        substituted,
        mapChildren(substituted, side => toExpression(toRational(side))),
      ],
    },
  ];
}

const HINT = {
  en: 'Solve it like an equation. If you multiply or divide by a negative number, reverse the inequality sign.',
  zh: '像解方程那样求解。两边乘或除以同一个负数时，不等号的方向要改变。',
};

function getReversalSlip(
  inequality: LinearEquation,
  option: ChoiceContent,
): Problem['slips'] {
  return needsReversal(inequality)
    ? { keptSignAfterNegativeDivision: option }
    : { reversedInequalityDirection: option };
}

function askSolutionSet(inequality: LinearEquation, ray: Ray): Problem {
  const opposite = { ...ray, boundary: -ray.boundary };
  return {
    form: 'solve',
    prompt: { en: 'Solve the inequality.', zh: '解不等式。' },
    display: writeLinearEquation(inequality),
    answer: createChoiceAnswer(writeRay(ray), [
      writeRay(opposite),
      writeRay(reverseRay(opposite)),
    ]),
    hint: HINT,
    steps: explainSolving(inequality, ray),
    slips: getReversalSlip(inequality, writeRay(reverseRay(ray))),
  };
}

function askGraph(inequality: LinearEquation, ray: Ray): Problem {
  const toOption = (variant: Ray) => createRayGraph([variant], 2);
  return {
    form: 'graph',
    prompt: {
      en: 'Which number line shows the solutions?',
      zh: '这个不等式的解集在数轴上怎样表示？',
    },
    display: writeLinearEquation(inequality),
    answer: createChoiceAnswer(toOption(ray), [
      toOption(toggleEndpoint(reverseRay(ray))),
    ]),
    hint: HINT,
    steps: [
      ...explainSolving(inequality, ray),
      { ...explainEndpoint(ray), diagram: toOption(ray) },
    ],
    slips: {
      ...getReversalSlip(inequality, toOption(reverseRay(ray))),
      misjudgedInequalityEndpoint: toOption(toggleEndpoint(ray)),
    },
  };
}

function askExtremeInteger(inequality: LinearEquation, ray: Ray): Problem {
  const extreme =
    getDirection(ray) > 0
      ? { en: 'least', zh: '最小' }
      : { en: 'greatest', zh: '最大' };
  const solution = findNearestSolution(ray);
  return {
    form: `${extreme.en}Integer`,
    prompt: {
      en: `What is the ${extreme.en} integer that makes this true?`,
      zh: `求这个不等式的${extreme.zh}整数解。`,
    },
    display: writeLinearEquation(inequality),
    answer: createNumberAnswer(solution),
    hint: {
      en: 'Solve the inequality first. Then decide whether the boundary number itself is a solution.',
      zh: '先求出解集，再看分界点上的数在不在解集里。',
    },
    steps: [
      ...explainSolving(inequality, ray),
      {
        en: text`The boundary is ${isStrict(ray) ? 'left out' : 'included'}, so the ${extreme.en} integer is ${solution}.`,
        zh: text`解集${isStrict(ray) ? '不' : ''}包括${ray.boundary}，所以${extreme.zh}整数解是${solution}。`,
        diagram: createRayGraph([ray]),
      },
    ],
    slips: {
      misjudgedInequalityEndpoint: findNearestSolution(toggleEndpoint(ray)),
    },
  };
}

export function generateLinearInequalities(
  random: Random,
  { maxBoundary }: { maxBoundary: number },
  { level }: GeneratorContext,
): Problem {
  const ray = {
    sign: random.pickOne(INEQUALITY_SIGNS),
    boundary: random.pickNonZero(maxBoundary),
  };
  const inequality = pickInequality(
    random,
    ray,
    level === 'full' && random.pickBoolean(),
  );
  return pickForLevel(
    random,
    level,
    [askSolutionSet],
    [askGraph, askExtremeInteger],
  )(inequality, ray);
}
