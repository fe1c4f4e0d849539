import { substituteVariables } from '../../../math/substituteVariables';
import {
  algebra,
  createBoxesAnswer,
  createRange,
  math,
  pickForLevel,
  text,
  toSystem,
  type Diagram,
  type GeneratorContext,
  type Problem,
  type Random,
  type Step,
} from '../../authoring';
import {
  explainCheck,
  explainIsolating,
  writeLinearEquation,
  type LinearEquation,
} from '../../common/equationSteps';
import {
  pickBasketballSituation,
  pickQuizSituation,
  pickRiverSituation,
  pickSnackSituation,
  pickTicketSituation,
  pickTruckSituation,
  type SystemSituation,
} from './systemSituations';

/** The first equation as a bar model: a total of parts, or a difference of two bars. */
function createFirstFactBars({
  solution: { x, y },
  firstCoefficient,
}: SystemSituation): Diagram {
  const [xPart, yPart] = [
    { size: x, label: math`x` },
    { size: y, label: math`y`, color: 'coral' as const },
  ];
  const bars =
    firstCoefficient < 0
      ? [
          { parts: [xPart, { size: y - x, label: y - x, isDashed: true }] },
          { parts: [yPart] },
        ]
      : [
          {
            parts: [
              ...createRange(1, firstCoefficient).map(() => xPart),
              yPart,
            ],
            braces: [{ label: firstCoefficient * x + y }],
          },
        ];
  return { type: 'barModel', bars };
}

function explainSystem(situation: SystemSituation): Step[] {
  const {
    solution,
    firstCoefficient,
    secondCoefficients: [a, b],
  } = situation;
  const { x, y } = solution;
  const firstTotal = firstCoefficient * x + y;
  const secondTotal = a * x + b * y;
  const isolated = algebra`${firstTotal} - ${firstCoefficient}x`;
  const first =
    firstCoefficient < 0
      ? algebra`y + ${firstCoefficient}x = ${firstTotal}`
      : algebra`${firstCoefficient}x + y = ${firstTotal}`;
  const second = algebra`${a}x + ${b}y = ${secondTotal}`;
  const combined: LinearEquation = {
    left: [a - b * firstCoefficient, b * firstTotal],
    right: [0, secondTotal],
  };
  return [
    {
      ...situation.facts,
      equation: toSystem(first, second),
      diagram: createFirstFactBars(situation),
    },
    {
      en: text`The first equation gives ${math`y = ${isolated}`}. Substitute that into the second.`,
      zh: text`由第一个方程得${math`y = ${isolated}`}，代入第二个方程。`,
      equation: algebra`${a}x ${b < 0 ? '-' : '+'} ${Math.abs(b)}(${isolated}) = ${secondTotal}`,
    },
    {
      en: 'Expand and combine like terms.',
      zh: '去括号，合并同类项。',
      equation: writeLinearEquation(combined),
    },
    ...explainIsolating(combined),
    {
      en: text`Use ${math`x = ${x}`} to find ${math`y`}.`,
      zh: text`把${math`x = ${x}`}代回，求出${math`y`}。`,
      equation: math`y = ${substituteVariables(isolated, { x })} = ${y}`,
    },
    explainCheck(second, solution),
  ];
}

export function generateSystemStories(
  random: Random,
  _params: object,
  { level, currency }: GeneratorContext,
): Problem {
  const pickSituation = pickForLevel(
    random,
    level,
    [pickTicketSituation, pickBasketballSituation, pickRiverSituation],
    [pickSnackSituation, pickTruckSituation, pickQuizSituation],
  );
  const situation = pickSituation(random, currency);
  const { x, y } = situation.solution;

  return {
    form: situation.form,
    prompt: situation.prompt,
    answer: createBoxesAnswer([x, y], { layout: math`x = □, y = □` }),
    hint: {
      en: 'The story gives two facts. Write an equation for each, then substitute one into the other.',
      zh: '题中有两个等量关系，各列一个方程，再用代入法消元。',
    },
    steps: explainSystem(situation),
    slips: { swappedSystemUnknowns: [y, x] },
  };
}
