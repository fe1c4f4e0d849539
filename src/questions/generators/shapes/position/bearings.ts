import {
  createChoiceAnswer,
  createNumberAnswer,
  math,
  pickForLevel,
  Random,
  text,
  toQuantity,
  toWord,
  UNITS,
  wrapNumber,
  type GeneratorContext,
  type Problem,
  type Sentence,
} from '../../../authoring';
import {
  createBearingFigure,
  MAIN_HEADINGS,
  type Bearing,
} from './bearingFigure';
import { abbreviateHeading, getHeadingName } from './compass';

interface Params {
  angleStep: number;
}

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

/** Short enough for two options a row: "30° E of N" is spoken in full. */
function abbreviateBearing({ base, toward, degrees }: Bearing): Sentence {
  const [start, end] = [base, toward].map(heading =>
    toWord(abbreviateHeading(heading), getHeadingName(heading)),
  );
  return {
    ...describeBearing({ base, toward, degrees }),
    en: text`${math`${degrees}°`} ${end} of ${start}`,
  };
}

function reverseBearing({ base, toward, degrees }: Bearing): Bearing {
  return {
    base: wrapNumber(base + 4, 8),
    toward: wrapNumber(toward + 4, 8),
    degrees,
  };
}

function createBearingChoices(bearing: Bearing) {
  const { base, toward } = bearing;
  return {
    answer: createChoiceAnswer(abbreviateBearing(bearing), [
      abbreviateBearing(
        reverseBearing({ ...bearing, base: toward, toward: base }),
      ),
    ]),
    slips: {
      measuredFromWrongDirection: abbreviateBearing({
        ...bearing,
        base: toward,
        toward: base,
      }),
      reversedViewpoint: abbreviateBearing(reverseBearing(bearing)),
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
      en: text`A path runs ${direction.en}. Each part of it is ${scale}. How far is ${math`B`} from ${math`A`}?`,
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
  return pickForLevel(
    random,
    level,
    [askBearing, askBearing, askDistance],
    [askReverseBearing, askReverseBearing],
  )(random, pickBearing(random, params));
}
