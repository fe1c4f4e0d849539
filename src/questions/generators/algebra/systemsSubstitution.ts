import { substituteVariables } from '../../../math/substituteVariables';
import {
  algebra,
  createRational,
  exact,
  findGcd,
  math,
  text,
  type Expression,
  type GeneratorContext,
  type Problem,
  type Random,
  type Rational,
  type Step,
} from '../../authoring';
import {
  explainIsolating,
  type LinearEquation,
} from '../../common/equationSteps';
import { explainExpanding } from './expansionSteps';
import { createSystemQuestion, type SystemParams } from './linearSystems';
import { pickDistinctMagnitudes } from './pickers';
import {
  joinTerms,
  listTerms,
  scalePolynomial,
  writePolynomial,
} from './polynomials';

/** isolated = slope × kept + intercept, and keptCoefficient × kept + isolatedCoefficient × isolated = total. */
interface SubstitutionSystem {
  keptVariable: string;
  isolated: string;
  keptValue: number;
  isolatedValue: number;
  slope: number;
  intercept: number;
  keptCoefficient: number;
  isolatedCoefficient: number;
  total: number;
}

function pickSystem(
  random: Random,
  { maxCoefficient, maxSolution }: SystemParams,
): SubstitutionSystem {
  const [keptVariable, isolated] = random.shuffleItems(['x', 'y']);
  return random.pickWhere(
    () => {
      const [keptValue, isolatedValue] = pickDistinctMagnitudes(
        random,
        maxSolution,
        2,
      );
      const slope = random.pickNonZero(3);
      const coefficients = [
        random.pickInteger(2, maxCoefficient),
        random.pickNonZero(maxCoefficient),
      ];
      const [keptCoefficient, isolatedCoefficient] =
        keptVariable === 'x' ? coefficients : coefficients.reverse();
      return {
        keptVariable,
        isolated,
        keptValue,
        isolatedValue,
        slope,
        intercept: isolatedValue - slope * keptValue,
        keptCoefficient,
        isolatedCoefficient,
        total:
          keptCoefficient * keptValue + isolatedCoefficient * isolatedValue,
      };
    },
    ({ slope, intercept, keptCoefficient, isolatedCoefficient }) =>
      intercept !== 0 &&
      findGcd(keptCoefficient, isolatedCoefficient) === 1 &&
      Math.abs(intercept) < 10 &&
      keptCoefficient + isolatedCoefficient * slope !== 0,
  );
}

/** Reorders a [kept, isolated] pair as [x, y]. */
function orderByVariable<Item>(
  { keptVariable }: SubstitutionSystem,
  [first, second]: Item[],
): Item[] {
  return keptVariable === 'x' ? [first, second] : [second, first];
}

function writeStandardForm(
  system: SubstitutionSystem,
  [keptCoefficient, isolatedCoefficient, total]: number[],
): Expression {
  const terms = [
    algebra`${keptCoefficient}${system.keptVariable}`,
    algebra`${isolatedCoefficient}${system.isolated}`,
  ];
  return math`${joinTerms(orderByVariable(system, terms))} = ${total}`;
}

function explainSubstitution(
  system: SubstitutionSystem,
  replacement: Expression,
): Step[] {
  const {
    keptVariable,
    isolated,
    keptValue,
    isolatedValue,
    slope,
    intercept,
    keptCoefficient,
    isolatedCoefficient,
    total,
  } = system;
  const expanded = scalePolynomial([slope, intercept], isolatedCoefficient);
  const reduced: LinearEquation = {
    left: [keptCoefficient + expanded[0], expanded[1]],
    right: [0, total],
    variable: keptVariable,
  };
  const writeWithTerms = (terms: Expression[]) =>
    math`${joinTerms(orderByVariable(system, [[algebra`${keptCoefficient}${keptVariable}`], terms]).flat())} = ${total}`;
  const found = math`${keptVariable} = ${keptValue}`;
  return [
    {
      en: text`In the second equation, replace ${math`${isolated}`} with ${replacement}.`,
      zh: text`把${math`${isolated} = ${replacement}`}代入第二个方程。`,
      equation: writeWithTerms([
        algebra`${isolatedCoefficient}(${replacement})`,
      ]),
    },
    explainExpanding(
      writeWithTerms(listTerms(expanded, keptVariable)),
      reduced,
    ),
    ...explainIsolating(reduced),
    {
      en: text`Substitute ${found} to find ${math`${isolated}`}.`,
      zh: text`把${found}代入${math`${isolated} = ${replacement}`}。`,
      equation: math`${isolated} = ${substituteVariables(replacement, { [keptVariable]: keptValue })} = ${isolatedValue}`,
    },
  ];
}

/** The [x, y] reached when the coefficient is not multiplied into the intercept. */
function solveWithoutDistributing(system: SubstitutionSystem): Rational[] {
  const { slope, intercept, keptCoefficient, isolatedCoefficient, total } =
    system;
  const keptValue = createRational(
    total - Math.sign(isolatedCoefficient) * intercept,
    keptCoefficient + isolatedCoefficient * slope,
  );
  return orderByVariable(system, [
    keptValue,
    exact`${slope} × ${keptValue} + ${intercept}`,
  ]);
}

export function generateSystemsSubstitution(
  random: Random,
  params: SystemParams,
  { level }: GeneratorContext,
): Problem {
  const system = pickSystem(random, params);
  const { keptVariable, isolated, slope, intercept } = system;
  const replacement = writePolynomial([slope, intercept], keptVariable);
  const isolatedForm = math`${isolated} = ${replacement}`;
  const needsRearranging = level === 'full' && random.pickBoolean();
  const [xCoefficient] = orderByVariable(system, [-slope, 1]);
  const equations = [
    needsRearranging
      ? writeStandardForm(
          system,
          scalePolynomial([-slope, 1, intercept], Math.sign(xCoefficient)),
        )
      : isolatedForm,
    writeStandardForm(system, [
      system.keptCoefficient,
      system.isolatedCoefficient,
      system.total,
    ]),
  ];
  const rearrangement = {
    en: text`Solve the first equation for ${math`${isolated}`}.`,
    zh: text`把第一个方程变形，用含${math`${keptVariable}`}的式子表示${math`${isolated}`}。`,
    equation: isolatedForm,
  };
  const [x, y] = orderByVariable(system, [
    system.keptValue,
    system.isolatedValue,
  ]);
  return {
    form: needsRearranging ? 'rearrangeFirst' : `${isolated}Isolated`,
    ...createSystemQuestion(
      { en: 'Solve the system by substitution.', zh: '用代入法解方程组。' },
      equations,
      [x, y],
      [
        ...(needsRearranging ? [rearrangement] : []),
        ...explainSubstitution(system, replacement),
      ],
    ),
    hint: {
      en: text`Use the first equation to write ${math`${isolated}`} in terms of ${math`${keptVariable}`}. Put that into the second, in parentheses.`,
      zh: text`根据第一个方程，用含${math`${keptVariable}`}的式子表示${math`${isolated}`}，加上括号代入第二个方程。`,
    },
    slips: {
      swappedSystemUnknowns: [y, x],
      distributedToFirstTermOnly: solveWithoutDistributing(system),
    },
  };
}
