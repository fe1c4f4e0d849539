import { substituteVariables } from '../../../math/substituteVariables';
import {
  algebra,
  createNumberAnswer,
  findLcm,
  joinValues,
  math,
  pickForLevel,
  text,
  toSystem,
  type Expression,
  type GeneratorContext,
  type Problem,
  type Random,
  type Step,
} from '../../authoring';
import {
  describeOperation,
  explainIsolating,
  writeLinearEquation,
  type LinearEquation,
} from '../../common/equationSteps';
import { createSystemQuestion, type SystemParams } from './linearSystems';
import { pickDistinctMagnitudes } from './pickers';
import { addPolynomials, pickBinomial, scalePolynomial } from './polynomials';

/** [a, b, c] is ax + by = c. */
type Row = readonly number[];

const PROMPT = {
  en: 'Solve the system by elimination.',
  zh: '用加减法解方程组。',
};
const VARIABLES = ['x', 'y'];

const ORDINALS = [
  { en: 'first', zh: '第一' },
  { en: 'second', zh: '第二' },
];

/** Indexed by the number of equations that must be multiplied. */
const FORMS = ['direct', 'scaleOne', 'scaleBoth'];

function writeRow([a, b, c]: Row): Expression {
  return algebra`${a}x + ${b}y = ${c}`;
}

function createRow([a, b]: number[], [x, y]: number[]): Row {
  return [a, b, a * x + b * y];
}

/** The least multipliers that give the variable in `column` coefficients of equal magnitude. */
function findMultipliers(rows: Row[], column: number): number[] {
  const common = findLcm(rows[0][column], rows[1][column]);
  return rows.map(row => common / Math.abs(row[column]));
}

function countScaledRows(rows: Row[], column: number): number {
  return findMultipliers(rows, column).filter(multiplier => multiplier > 1)
    .length;
}

/** The column that takes less multiplying to eliminate. */
function chooseColumn(rows: Row[]): number {
  return countScaledRows(rows, 0) < countScaledRows(rows, 1) ? 0 : 1;
}

function explainElimination(rows: Row[], column: number): Step[] {
  const multipliers = findMultipliers(rows, column);
  const scaled = rows.map((row, index) =>
    scalePolynomial(row, multipliers[index]),
  );
  const areOpposite = scaled[0][column] !== scaled[1][column];
  const combined = addPolynomials(
    scaled[0],
    scalePolynomial(scaled[1], areOpposite ? 1 : -1),
  );
  const eliminated = math`${VARIABLES[column]}`;
  const operator = areOpposite ? '+' : '-';
  const keptTerms = scaled.map(
    row => algebra`${row[1 - column]}${VARIABLES[1 - column]}`,
  );
  const totals = scaled.map(([, , total]) => total);
  const scalingSteps = ORDINALS.map((ordinal, index) => ({
    en: text`Multiply both sides of the ${ordinal.en} equation by ${multipliers[index]}.`,
    zh: text`${ordinal.zh}个方程两边同时乘${multipliers[index]}。`,
    equation: writeRow(scaled[index]),
  }));
  return [
    ...scalingSteps.filter((_, index) => multipliers[index] > 1),
    {
      en: text`The ${eliminated} terms are ${areOpposite ? 'opposites, so add the two equations' : 'equal, so subtract the second equation from the first'}.`,
      zh: text`${eliminated}的系数${areOpposite ? '互为相反数，把两个方程相加' : '相等，用第一个方程减第二个方程'}，消去${eliminated}。`,
      equation: [
        math`${joinValues(keptTerms, operator)} = ${joinValues(totals, operator)}`,
        writeRow(combined),
      ],
    },
    ...explainIsolating({
      left: [combined[1 - column], 0],
      right: [0, combined[2]],
      variable: VARIABLES[1 - column],
    }),
  ];
}

function explainBackSubstitution(
  row: Row,
  column: number,
  knownValue: number,
): Step[] {
  const knownVariable = VARIABLES[1 - column];
  const known = math`${knownVariable} = ${knownValue}`;
  const substituted = substituteVariables(writeRow(row), {
    [knownVariable]: knownValue,
  });
  const equation: LinearEquation = {
    left: [row[column], row[1 - column] * knownValue],
    right: [0, row[2]],
    variable: VARIABLES[column],
  };
  return [
    {
      en: text`Substitute ${known} into the first equation.`,
      zh: text`把${known}代入第一个方程。`,
      equation:
        Math.abs(row[1 - column]) === 1
          ? substituted
          : [substituted, writeLinearEquation(equation)],
    },
    ...explainIsolating(equation),
  ];
}

function askSolution(
  random: Random,
  { maxCoefficient }: SystemParams,
  solution: number[],
  scaledRowCount: number,
): Problem {
  const pickRow = () =>
    createRow(pickBinomial(random, maxCoefficient, maxCoefficient), solution);
  const rows = random.pickWhere(
    () => [pickRow(), pickRow()],
    ([first, second]) =>
      first[0] * second[1] !== first[1] * second[0] &&
      countScaledRows([first, second], chooseColumn([first, second])) ===
        scaledRowCount,
  );
  const column = chooseColumn(rows);
  return {
    form: FORMS[scaledRowCount],
    ...createSystemQuestion(PROMPT, rows.map(writeRow), solution, [
      ...explainElimination(rows, column),
      ...explainBackSubstitution(rows[0], column, solution[1 - column]),
    ]),
    hint:
      scaledRowCount === 0
        ? {
            en: 'Look for a variable with equal or opposite coefficients. Add or subtract the equations to remove it.',
            zh: '找一找哪个未知数的系数相等或互为相反数，把两个方程相减或相加来消去它。',
          }
        : {
            en: 'Multiply so that one variable has equal or opposite coefficients. Then add or subtract the equations.',
            zh: '先把方程两边乘适当的数，使同一个未知数的系数相等或互为相反数，再相减或相加。',
          },
    slips: { swappedSystemUnknowns: [solution[1], solution[0]] },
  };
}

/** Asks for x + y or x − y in a system whose coefficients mirror each other. */
function askCombination(random: Random, solution: number[]): Problem {
  const smaller = random.pickInteger(1, 3);
  const larger = smaller + random.pickInteger(2, 4);
  const rows = [
    createRow([larger, smaller], solution),
    createRow([smaller, larger], solution),
  ];
  const sign = random.pickSign();
  const combined = addPolynomials(rows[0], scalePolynomial(rows[1], sign));
  const target = algebra`x + ${sign}y`;
  const value = solution[0] + sign * solution[1];
  return {
    form: sign > 0 ? 'sumOfUnknowns' : 'differenceOfUnknowns',
    prompt: {
      en: text`Both equations are true. Find ${target}.`,
      zh: text`已知${math`x`}、${math`y`}满足下面的方程组，求${target}的值。`,
    },
    display: toSystem(...rows.map(writeRow)),
    answer: createNumberAnswer(value, { layout: math`${target} = □` }),
    hint: {
      en: 'There is no need to find each variable. Try adding or subtracting the whole equations.',
      zh: '不必分别求出两个未知数，试着把两个方程直接相加或相减。',
    },
    steps: [
      {
        en:
          sign > 0
            ? 'Add the two equations.'
            : 'Subtract the second equation from the first.',
        zh: sign > 0 ? '把两个方程相加。' : '用第一个方程减第二个方程。',
        equation: writeRow(combined),
      },
      {
        ...describeOperation('÷', combined[0]),
        equation: math`${target} = ${value}`,
      },
    ],
    slips: { stoppedBeforeIsolating: combined[2] },
  };
}

export function generateSystemsElimination(
  random: Random,
  params: SystemParams,
  { level }: GeneratorContext,
): Problem {
  const solution = pickDistinctMagnitudes(random, params.maxSolution, 2);
  return level === 'full' && random.pickBoolean(0.15)
    ? askCombination(random, solution)
    : askSolution(
        random,
        params,
        solution,
        pickForLevel(random, level, [0], [1, 2]),
      );
}
