import {
  createChoiceAnswer,
  createNumberAnswer,
  createRange,
  defineNoun,
  joinSentences,
  math,
  Random,
  text,
  toCoordinates,
  toQuantity,
  type GeneratorContext,
  type Problem,
  type Sentence,
  type ShapeDiagram,
  type Step,
} from '../../../authoring';
import { pickForm, pickOthers } from '../choosing';

interface Params {
  maxRadius: number;
  /** The probability that the prompt gives the diameter instead of the radius. */
  diameterProbability: number;
}

interface Setting {
  radius: number;
  /** From the center to the point or the line. */
  distance: number;
  isDiameterGiven: boolean;
}

/** For a distance less than, equal to and greater than the radius. */
const POSITIONS = [
  {
    sign: '<',
    commonPointCount: 2,
    point: { en: 'inside the circle', zh: '在圆内' },
    line: { en: 'cuts through the circle', zh: '相交' },
  },
  {
    sign: '=',
    commonPointCount: 1,
    point: { en: 'on the circle', zh: '在圆上' },
    line: { en: 'is tangent to the circle', zh: '相切' },
  },
  {
    sign: '>',
    commonPointCount: 0,
    point: { en: 'outside the circle', zh: '在圆外' },
    line: { en: 'misses the circle', zh: '相离' },
  },
];

const COMPARISON_HINT = {
  en: 'Compare the distance from the center with the radius.',
  zh: '比较到圆心的距离与半径的大小。',
};

function findPosition(distance: number, radius: number) {
  return POSITIONS[Math.sign(distance - radius) + 1];
}

function pickSetting(
  random: Random,
  { maxRadius, diameterProbability }: Params,
): Setting {
  const radius = random.pickInteger(4, maxRadius);
  const gap = random.pickInteger(1, Math.floor(radius / 2));
  return {
    radius,
    distance: radius + random.pickInteger(-1, 1) * gap,
    isDiameterGiven: random.pickBoolean(diameterProbability),
  };
}

function describeCircle({ radius, isDiameterGiven }: Setting): Sentence {
  return isDiameterGiven
    ? {
        en: text`A circle with center ${math`O`} has diameter ${2 * radius}.`,
        zh: text`${math`⊙O`}的直径是${2 * radius}，`,
      }
    : {
        en: text`A circle with center ${math`O`} has radius ${radius}.`,
        zh: text`${math`⊙O`}的半径是${radius}，`,
      };
}

function createFigure(
  { radius, distance }: Setting,
  hasLine: boolean,
): ShapeDiagram {
  const figure: ShapeDiagram = {
    type: 'shape',
    points: { O: [0, 0], P: [distance, 0] },
    circles: [{ center: 'O', radius }],
    segments: [{ ends: 'OP', label: distance, color: 'sky', isDashed: true }],
    dots: 'OP',
    description: {
      en: text`A circle with center ${math`O`} and radius ${radius}.`,
      zh: text`半径是${radius}的${math`⊙O`}。`,
    },
  };
  if (!hasLine) {
    return figure;
  }
  return {
    ...figure,
    points: {
      ...figure.points,
      s: [distance, -1.1 * radius],
      e: [distance, 1.1 * radius],
    },
    segments: [...(figure.segments ?? []), { ends: 'se', color: 'yellow' }],
    angles: [{ vertices: 'OPs', isRight: true }],
    notes: [{ at: 'e', label: math`l`, color: 'yellow' }],
  };
}

function explainComparison({
  radius,
  distance,
  isDiameterGiven,
}: Setting): Step[] {
  const comparison = {
    en: text`Compare the distance ${math`d = ${distance}`} with the radius ${math`r = ${radius}`}.`,
    zh: text`比较距离${math`d = ${distance}`}与半径${math`r = ${radius}`}。`,
    equation: math`d ${findPosition(distance, radius).sign} r`,
  };
  return isDiameterGiven
    ? [
        {
          en: 'The radius is half the diameter.',
          zh: '半径是直径的一半。',
          equation: math`r = ${2 * radius} ÷ 2 = ${radius}`,
        },
        comparison,
      ]
    : [comparison];
}

/** The position that results from comparing the distance with whichever length the prompt gives. */
function findUnconvertedPosition({
  radius,
  distance,
  isDiameterGiven,
}: Setting) {
  return findPosition(distance, isDiameterGiven ? 2 * radius : radius);
}

function createLineGuidance(setting: Setting, question: Sentence) {
  const { radius, distance } = setting;
  const { line, commonPointCount } = findPosition(distance, radius);
  const commonPoints = toQuantity(
    commonPointCount,
    defineNoun('point', '个', '公共点'),
  );
  return {
    prompt: joinSentences([
      describeCircle(setting),
      {
        en: text`The distance from ${math`O`} to line ${math`l`} is ${distance}.`,
        zh: text`圆心${math`O`}到直线${math`l`}的距离是${distance}。`,
      },
      question,
    ]),
    hint: COMPARISON_HINT,
    steps: [
      ...explainComparison(setting),
      {
        en: text`So the line ${line.en}. They have ${commonPoints} in common.`,
        zh: text`所以直线和圆${line.zh}，${commonPointCount === 0 ? '没有公共点' : text`有${commonPoints}`}。`,
        diagram: createFigure(setting, true),
      },
    ],
  };
}

function createLineAnswer({ distance, radius }: Setting) {
  return createChoiceAnswer(
    findPosition(distance, radius).line,
    POSITIONS.map(({ line }) => line),
  );
}

function askPointPosition(_random: Random, setting: Setting): Problem {
  const { point } = findPosition(setting.distance, setting.radius);
  const given = math`OP = ${setting.distance}`;
  return {
    form: 'pointPosition',
    prompt: joinSentences([
      describeCircle(setting),
      {
        en: text`If ${given}, where is point ${math`P`}?`,
        zh: text`${given}。点${math`P`}和圆有怎样的位置关系？`,
      },
    ]),
    answer: createChoiceAnswer(
      point,
      POSITIONS.map(position => position.point),
    ),
    hint: COMPARISON_HINT,
    steps: [
      ...explainComparison(setting),
      {
        en: text`So ${math`P`} is ${point.en}.`,
        zh: text`所以点${math`P`}${point.zh}。`,
        diagram: createFigure(setting, false),
      },
    ],
    slips: {
      comparedDistanceWithDiameter: findUnconvertedPosition(setting).point,
    },
  };
}

function askLinePosition(_random: Random, setting: Setting): Problem {
  return {
    form: 'linePosition',
    ...createLineGuidance(setting, {
      en: 'Which describes the line?',
      zh: '直线和圆有怎样的位置关系？',
    }),
    answer: createLineAnswer(setting),
    slips: {
      comparedDistanceWithDiameter: findUnconvertedPosition(setting).line,
      reversedDistanceTest: findPosition(setting.radius, setting.distance).line,
    },
  };
}

function askCommonPoints(_random: Random, setting: Setting): Problem {
  return {
    form: 'commonPoints',
    ...createLineGuidance(setting, {
      en: 'How many points do the line and the circle share?',
      zh: '直线和圆有几个公共点？',
    }),
    answer: createNumberAnswer(
      findPosition(setting.distance, setting.radius).commonPointCount,
    ),
    slips: {
      comparedDistanceWithDiameter:
        findUnconvertedPosition(setting).commonPointCount,
      reversedDistanceTest: findPosition(setting.radius, setting.distance)
        .commonPointCount,
    },
  };
}

function askAxisPosition(
  random: Random,
  { radius, distance }: Setting,
): Problem {
  const setting = { radius, distance, isDiameterGiven: false };
  const [otherDistance] = pickOthers(
    random,
    createRange(radius - 3, radius + 3),
    distance,
  );
  const [across, along] = [
    distance * random.pickSign(),
    otherDistance * random.pickSign(),
  ];
  const { axis, coordinate, zh, center } = random.pickOne([
    {
      axis: math`x`,
      coordinate: math`y`,
      zh: '纵坐标',
      center: toCoordinates([along, across]),
    },
    {
      axis: math`y`,
      coordinate: math`x`,
      zh: '横坐标',
      center: toCoordinates([across, along]),
    },
  ]);
  const { line } = findPosition(distance, radius);
  return {
    form: 'axisPosition',
    prompt: {
      en: text`A circle has center ${center} and radius ${radius}. Which describes the ${axis}-axis?`,
      zh: text`以点${center}为圆心、${radius}为半径的圆，与${axis}轴有怎样的位置关系？`,
    },
    answer: createLineAnswer(setting),
    hint: {
      en: 'Which coordinate tells how far the center is from that axis?',
      zh: '圆心到这条坐标轴的距离，要看哪个坐标？',
    },
    steps: [
      {
        en: text`The distance to the ${axis}-axis is the absolute value of the ${coordinate}-coordinate.`,
        zh: text`圆心到${axis}轴的距离是${zh}的绝对值。`,
        equation: math`d = abs(${across}) = ${distance}`,
      },
      ...explainComparison(setting),
      {
        en: text`So the ${axis}-axis ${line.en}.`,
        zh: text`所以圆与${axis}轴${line.zh}。`,
      },
    ],
    slips: { measuredFromWrongAxis: findPosition(otherDistance, radius).line },
  };
}

export function generateLineCirclePositions(
  random: Random,
  params: Params,
  { level }: GeneratorContext,
): Problem {
  return pickForm(
    random,
    level,
    [askPointPosition, askLinePosition],
    [askCommonPoints, askAxisPosition],
  )(random, pickSetting(random, params));
}
