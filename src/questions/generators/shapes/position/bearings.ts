import {
  createChoiceAnswer,
  createNumberAnswer,
  createRange,
  interpolatePoints,
  math,
  movePoint,
  namePoints,
  Random,
  splitPointNames,
  text,
  toQuantity,
  UNITS,
  wrapNumber,
  type GeneratorContext,
  type Problem,
  type Sentence,
  type ShapeDiagram,
} from '../../../authoring';
import { pickForm } from '../choosing';
import { getCompassPoint, getHeadingName } from './compass';

interface Params {
  angleStep: number;
}

/** A direction `degrees` away from the main heading `base`, toward the main heading `toward`. */
interface Bearing {
  base: number;
  toward: number;
  degrees: number;
}

const MAIN_HEADINGS = [0, 2, 4, 6];
const ROUTE_LENGTH = 1.45;

function pickBearing(random: Random, { angleStep }: Params): Bearing {
  const base = random.pickOne(MAIN_HEADINGS);
  return {
    base,
    toward: wrapNumber(base + 2 * random.pickSign(), 8),
    degrees: random.pickWhere(
      () => random.pickInteger(30, 60, angleStep),
      degrees => degrees !== 45,
    ),
  };
}

function describeBearing({ base, toward, degrees }: Bearing): Sentence {
  const [start, end] = [getHeadingName(base), getHeadingName(toward)];
  return {
    en: text`${math`${degrees}°`} ${end.en} of ${start.en}`,
    zh: text`${start.zh}偏${end.zh}${math`${degrees}°`}`,
  };
}

function reverseBearing({ base, toward, degrees }: Bearing): Bearing {
  return {
    base: wrapNumber(base + 4, 8),
    toward: wrapNumber(toward + 4, 8),
    degrees,
  };
}

/** `route` names the observer, then the target. Dots divide it into `partCount` equal parts. */
function createBearingFigure(
  { base, toward, degrees }: Bearing,
  route = 'AB',
  partCount = 1,
): ShapeDiagram {
  const [observer, target] = splitPointNames(route);
  const isClockwise = wrapNumber(toward - base, 8) === 2;
  const end = movePoint(
    [0, 0],
    90 - 45 * base + (isClockwise ? -degrees : degrees),
    ROUTE_LENGTH,
  );
  const dividers = createRange(1, partCount - 1);
  const dividerNames = dividers.map(index => `d${index}`).join('');
  const [start, side] = [getHeadingName(base), getHeadingName(toward)];
  const parts =
    partCount > 1
      ? {
          en: text` It has ${partCount} equal parts.`,
          zh: text`它被平均分成${partCount}段。`,
        }
      : { en: '', zh: '' };
  return {
    type: 'shape',
    points: {
      ...namePoints(route, [[0, 0], end]),
      ...namePoints(
        'h0h2h4h6',
        MAIN_HEADINGS.map(heading => getCompassPoint(heading).offset),
      ),
      ...namePoints(
        dividerNames,
        dividers.map(index =>
          interpolatePoints([0, 0], end, index / partCount),
        ),
      ),
    },
    segments: [
      { ends: 'h0h4', color: 'dim', weight: 'thin' },
      { ends: 'h2h6', color: 'dim', weight: 'thin' },
      { ends: route, color: 'coral' },
    ],
    angles:
      partCount > 1
        ? []
        : [{ vertices: `h${base}${route}`, label: math`${degrees}°` }],
    dots: route + dividerNames,
    notes: MAIN_HEADINGS.map(heading => {
      const { en, zh } = getHeadingName(heading);
      return {
        at: `h${heading}`,
        label: { en: en[0].toUpperCase(), zh },
        color: 'dim',
      };
    }),
    size: [230, partCount > 1 ? 96 : 150],
    description: {
      en: text`The path from ${math`${observer}`} to ${math`${target}`} runs between ${start.en} and ${side.en}, at ${math`${degrees}°`} to the ${start.en} line.${parts.en}`,
      zh: text`从${math`${observer}`}到${math`${target}`}的路线在正${start.zh}和正${side.zh}之间，与正${start.zh}方向成${math`${degrees}°`}角。${parts.zh}`,
    },
  };
}

function createBearingChoices(bearing: Bearing) {
  const { base, toward } = bearing;
  return {
    answer: createChoiceAnswer(describeBearing(bearing), [
      describeBearing(
        reverseBearing({ ...bearing, base: toward, toward: base }),
      ),
    ]),
    slips: {
      measuredFromWrongDirection: describeBearing({
        ...bearing,
        base: toward,
        toward: base,
      }),
      reversedViewpoint: describeBearing(reverseBearing(bearing)),
    },
  };
}

function askBearing(_random: Random, bearing: Bearing): Problem {
  const [start, side] = [
    getHeadingName(bearing.base),
    getHeadingName(bearing.toward),
  ];
  const result = describeBearing(bearing);
  return {
    form: 'bearing',
    prompt: {
      en: text`In which direction is ship ${math`B`} from lighthouse ${math`A`}?`,
      zh: text`轮船${math`B`}在灯塔${math`A`}的什么方向上？`,
    },
    diagram: createBearingFigure(bearing),
    ...createBearingChoices(bearing),
    hint: {
      en: 'Which compass line does the marked angle touch? Which way does it open from there?',
      zh: '标出的角是从哪个正方向量起的？又偏向了哪一边？',
    },
    steps: [
      {
        en: text`At ${math`A`}, the angle starts on the ${start.en} line and opens toward the ${side.en}.`,
        zh: text`以${math`A`}为观测点，角从正${start.zh}方向量起，偏向${side.zh}。`,
      },
      {
        en: text`So ${math`B`} is ${result.en}.`,
        zh: text`所以${math`B`}在${math`A`}的${result.zh}方向上。`,
      },
    ],
  };
}

function askReverseBearing(random: Random, bearing: Bearing): Problem {
  const distance = toQuantity(random.pickInteger(200, 900, 100), UNITS.meter);
  const reversed = reverseBearing(bearing);
  const [given, result] = [describeBearing(bearing), describeBearing(reversed)];
  return {
    form: 'reverseBearing',
    prompt: {
      en: text`Camp ${math`B`} is ${distance} from camp ${math`A`}, in the direction ${given.en}. In which direction is ${math`A`} from ${math`B`}?`,
      zh: text`营地${math`B`}在营地${math`A`}的${given.zh}方向${distance}处。${math`A`}在${math`B`}的什么方向上？`,
    },
    ...createBearingChoices(reversed),
    hint: {
      en: text`Sketch the path, then draw a new compass at ${math`B`}.`,
      zh: text`先画出路线，再以${math`B`}为观测点画一个方向标。`,
    },
    steps: [
      {
        en: 'Looking back, both directions change to their opposites. The angle stays the same.',
        zh: '交换观测点后，方向相反，角度和距离不变。',
      },
      {
        en: text`So from ${math`B`}, camp ${math`A`} is ${result.en}.`,
        zh: text`所以${math`A`}在${math`B`}的${result.zh}方向上。`,
        diagram: createBearingFigure(reversed, 'BA'),
      },
    ],
    identity: `reverse ${bearing.base} ${bearing.toward} ${bearing.degrees}`,
  };
}

function askDistance(random: Random, bearing: Bearing): Problem {
  const partCount = random.pickInteger(2, 5);
  const partLength = random.pickOne([20, 50, 100, 150, 200, 300, 500]);
  const scale = toQuantity(partLength, UNITS.meter);
  const direction = describeBearing(bearing);
  const distance = partCount * partLength;
  return {
    form: 'distance',
    prompt: {
      en: text`From ${math`A`}, point ${math`B`} is ${direction.en}. Each part of the path is ${scale}. How far away is it?`,
      zh: text`${math`B`}在${math`A`}的${direction.zh}方向上，图中每一小段表示${scale}。两地相距多远？`,
    },
    diagram: createBearingFigure(bearing, 'AB', partCount),
    answer: createNumberAnswer(distance, { unit: UNITS.meter }),
    hint: {
      en: 'Count the parts between the dots, not the dots.',
      zh: '数一数有几小段，注意数的是段，不是点。',
    },
    steps: [
      {
        en: text`The path has ${partCount} equal parts.`,
        zh: text`路线一共有${partCount}小段。`,
      },
      {
        en: 'Multiply by the length of one part.',
        zh: '用每段表示的距离乘段数。',
        equation: math`${partLength} × ${partCount} = ${distance}`,
      },
    ],
    slips: { countedDotsNotParts: (partCount + 1) * partLength },
    identity: `distance ${partCount} ${partLength}`,
  };
}

export function generateBearingsAndDistance(
  random: Random,
  params: Params,
  { level }: GeneratorContext,
): Problem {
  return pickForm(
    random,
    level,
    [askBearing, askBearing, askDistance],
    [askReverseBearing, askReverseBearing],
  )(random, pickBearing(random, params));
}
