import {
  createChoiceAnswer,
  createNumberAnswer,
  createRange,
  defineNoun,
  joinSentences,
  math,
  pickForLevel,
  Random,
  text,
  toCoordinates,
  toQuantity,
  type GeneratorContext,
  type Problem,
  type Sentence,
} from '../../../authoring';
import { pickOthers } from '../selection';
import {
  CIRCLE_POSITIONS,
  createDistanceFigure,
  describeCircle,
  explainComparison,
  findPosition,
  type CircleSetting,
} from './circleDistance';

interface Params {
  maxRadius: number;
  /** The probability that the prompt gives the diameter instead of the radius. */
  diameterProbability: number;
}

const COMPARISON_HINT = {
  en: 'Compare the distance from the center with the radius.',
  zh: '比较到圆心的距离与半径的大小。',
};

function pickSetting(
  random: Random,
  { maxRadius, diameterProbability }: Params,
): CircleSetting {
  const radius = random.pickInteger(4, maxRadius);
  const gap = random.pickInteger(1, Math.floor(radius / 2));
  return {
    radius,
    distance: radius + random.pickInteger(-1, 1) * gap,
    isDiameterGiven: random.pickBoolean(diameterProbability),
  };
}

/** The position that results from comparing the distance with whichever length the prompt gives. */
function findUnconvertedPosition({
  radius,
  distance,
  isDiameterGiven,
}: CircleSetting) {
  return findPosition(distance, isDiameterGiven ? 2 * radius : radius);
}

function createLineGuidance(setting: CircleSetting, question: Sentence) {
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
        en: text`So the line is ${line.en}. They have ${commonPointCount === 0 ? 'no points' : commonPoints} in common.`,
        zh: text`所以直线和圆${line.zh}，${commonPointCount === 0 ? '没有公共点' : text`有${commonPoints}`}。`,
        diagram: createDistanceFigure(setting, true),
      },
    ],
  };
}

function createLineAnswer({ distance, radius }: CircleSetting) {
  return createChoiceAnswer(
    findPosition(distance, radius).line,
    CIRCLE_POSITIONS.map(({ line }) => line),
  );
}

function askPointPosition(_random: Random, setting: CircleSetting): Problem {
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
      CIRCLE_POSITIONS.map(position => position.point),
    ),
    hint: COMPARISON_HINT,
    steps: [
      ...explainComparison(setting),
      {
        en: text`So ${math`P`} is ${point.en}.`,
        zh: text`所以点${math`P`}${point.zh}。`,
        diagram: createDistanceFigure(setting, false),
      },
    ],
    slips: {
      comparedDistanceWithDiameter: findUnconvertedPosition(setting).point,
    },
  };
}

function askLinePosition(_random: Random, setting: CircleSetting): Problem {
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

function askCommonPoints(_random: Random, setting: CircleSetting): Problem {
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
  { radius, distance }: CircleSetting,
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
        en: text`So the ${axis}-axis is ${line.en}.`,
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
  return pickForLevel(
    random,
    level,
    [askPointPosition, askLinePosition],
    [askCommonPoints, askAxisPosition],
  )(random, pickSetting(random, params));
}
