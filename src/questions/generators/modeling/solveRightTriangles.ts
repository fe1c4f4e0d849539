import {
  countDecimalPlaces,
  createDecimal,
  createNumberAnswer,
  createRational,
  decimal,
  exact,
  joinAsList,
  joinSentences,
  math,
  movePoint,
  text,
  toDecimal,
  toExpression,
  toQuantity,
  UNITS,
  type Diagram,
  type Expression,
  type GeneratorContext,
  type Problem,
  type Random,
} from '../../authoring';
import { TRIG_RATIOS, type RatioName } from '../../common/trigRatios';
import { pickMultiple } from './storyUnits';
import {
  TRIG_SITUATIONS,
  TRIPLES_BY_ANGLE,
  type SideName,
  type TrigSituation,
  type TripleAngle,
} from './trigSituations';

const SIDE_ENDS = { opposite: 'BC', adjacent: 'AC', hypotenuse: 'AB' };
const SIDE_NAMES = {
  opposite: { en: 'opposite side', zh: '对边' },
  adjacent: { en: 'adjacent side', zh: '邻边' },
  hypotenuse: { en: 'hypotenuse', zh: '斜边' },
};
const RATIO_NAMES = ['sin', 'cos', 'tan'] as const;

function writeTripleRatio(name: RatioName, angle: TripleAngle): Expression {
  const { numeratorSide, denominatorSide } = TRIG_RATIOS[name];
  const value = createRational(
    TRIPLES_BY_ANGLE[angle][numeratorSide],
    TRIPLES_BY_ANGLE[angle][denominatorSide],
  );
  return countDecimalPlaces(value) === null
    ? toExpression(value)
    : toDecimal(value);
}

function doesRatioUse(name: RatioName, side: SideName): boolean {
  return (
    TRIG_RATIOS[name].numeratorSide === side ||
    TRIG_RATIOS[name].denominatorSide === side
  );
}

function createFigure(
  { known, asked }: TrigSituation,
  angle: TripleAngle,
  length: Expression,
): Diagram {
  const apex = movePoint([0, 0], angle, 1);
  return {
    type: 'shape',
    points: { A: [0, 0], B: apex, C: [apex[0], 0] },
    polygons: [{ vertices: 'ABC' }],
    segments: [
      { ends: SIDE_ENDS[known], label: length },
      { ends: SIDE_ENDS[asked], label: math`?`, color: 'yellow' },
    ],
    angles: [
      { vertices: 'BAC', label: math`${angle}°` },
      { vertices: 'ACB', isRight: true },
    ],
    size: [220, 90],
    description: {
      en: text`${math`AC`} is horizontal and ${math`BC`} is vertical.`,
      zh: text`${math`AC`}是水平的，${math`BC`}是竖直的。`,
    },
  };
}

export function generateSolveRightTriangles(
  random: Random,
  _params: object,
  { level }: GeneratorContext,
): Problem {
  const situation = random.pickOne(
    TRIG_SITUATIONS.filter(
      ({ asked }) => level === 'full' || asked !== 'hypotenuse',
    ),
  );
  const { known, asked, range, places } = situation;
  const angle = random.pickOne(situation.angles);
  const triple = TRIPLES_BY_ANGLE[angle];
  const length = createDecimal(
    pickMultiple(
      random,
      [range[0] * 10 ** places, range[1] * 10 ** places],
      triple[known],
    ),
    places,
  );
  const result = decimal`${length} × ${triple[asked]} ÷ ${triple[known]}`;
  const candidates = RATIO_NAMES.filter(candidate =>
    doesRatioUse(candidate, known),
  );
  const [name, otherName] = doesRatioUse(candidates[0], asked)
    ? candidates
    : [...candidates].reverse();
  const givens = joinAsList(
    (level === 'easy' ? [name] : candidates).map(
      given => math`${given} ${angle}° ≈ ${writeTripleRatio(given, angle)}`,
    ),
  );
  const { numeratorSide, denominatorSide, en, zh } = TRIG_RATIOS[name];
  const [operator, inverseOperator] =
    asked === numeratorSide ? ['×', '÷'] : ['÷', '×'];
  const ratio = writeTripleRatio(name, angle);
  const knownSide = math`${SIDE_ENDS[known]}`;
  const askedSide = math`${SIDE_ENDS[asked]}`;
  const measure = toQuantity(length, UNITS.meter);
  return {
    form: situation.form,
    prompt: joinSentences([
      situation.describeStory(measure, math`${angle}°`),
      { en: text`Use ${givens.en}.`, zh: text`（取${givens.zh}）` },
    ]),
    diagram: createFigure(situation, angle, measure),
    answer: createNumberAnswer(result, { unit: UNITS.meter }),
    hint: {
      en: 'Seen from the marked angle, which side do you know and which do you need? Choose the ratio that links them.',
      zh: '已知的边和要求的边，分别是这个角的对边、邻边还是斜边？选用联系这两条边的三角函数。',
    },
    steps: [
      {
        en: text`Seen from ${math`∠A`}, we know the ${SIDE_NAMES[known].en} ${knownSide} and need the ${SIDE_NAMES[asked].en} ${askedSide}.`,
        zh: text`对${math`∠A`}来说，已知${SIDE_NAMES[known].zh}${knownSide}，要求${SIDE_NAMES[asked].zh}${askedSide}。`,
      },
      {
        en,
        zh,
        equation: math`${name} ${angle}° = ${SIDE_ENDS[numeratorSide]}/${SIDE_ENDS[denominatorSide]}`,
      },
      {
        en: text`Solve for ${askedSide}.`,
        zh: text`用已知的边表示${askedSide}。`,
        equation: math`${askedSide} = ${knownSide} ${operator} ${name} ${angle}°`,
      },
      {
        en: 'Substitute the given values.',
        zh: '代入数据计算。',
        equation: math`${askedSide} ≈ ${length} ${operator} ${ratio} = ${result}`,
      },
    ],
    slips: {
      choseUnrelatedTrigRatio: exact`${length} ${operator} ${writeTripleRatio(otherName, angle)}`,
      invertedTrigRatio: exact`${length} ${inverseOperator} ${ratio}`,
    },
  };
}
