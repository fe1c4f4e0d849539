import {
  addPoints,
  createPointAnswer,
  math,
  pickForLevel,
  Random,
  text,
  toCoordinates,
  type CoordPlaneDiagram,
  type GeneratorContext,
  type Point,
  type Problem,
  type Step,
} from '../../../authoring';
import {
  createMarkedPlane,
  createPairAnswer,
  describeMove,
  describeShift,
  explainImage,
  isOnPlane,
  pickGeneralPoint,
  PLANE_LIMIT,
  scalePoint,
  subtractPoints,
  toNamedPoint,
  type GridParams,
} from './gridPoints';

interface Translation {
  start: Point;
  shift: Point;
  image: Point;
}

const SHIFT_HINT = {
  en: 'Right and up add to a coordinate. Left and down subtract.',
  zh: '左右平移，横坐标左减右加；上下平移，纵坐标上加下减。',
};

function pickTranslation(random: Random, { limit }: GridParams): Translation {
  return random.pickWhere(
    () => {
      const [start, shift] = [
        pickGeneralPoint(random, limit),
        pickGeneralPoint(random, limit),
      ];
      return { start, shift, image: addPoints(start, shift) };
    },
    ({ image }) => isOnPlane(image),
  );
}

function explainShift(start: Point, shift: Point): Step[] {
  return [
    { letter: math`x`, zh: '横坐标' },
    { letter: math`y`, zh: '纵坐标' },
  ].map(({ letter, zh }, axisIndex) => {
    const distance = shift[axisIndex];
    const move = describeMove(axisIndex, distance);
    return {
      en: text`Moving ${move.en} ${distance < 0 ? 'lowers' : 'raises'} the ${letter}-coordinate.`,
      zh: text`${move.zh}，${zh}${distance < 0 ? '减' : '加'}${Math.abs(distance)}。`,
      equation: math`${start[axisIndex]} ${distance < 0 ? '-' : '+'} ${Math.abs(distance)} = ${start[axisIndex] + distance}`,
    };
  });
}

function createRouteFigure({ start, image }: Translation): CoordPlaneDiagram {
  return createMarkedPlane({ A: start, 'A′': image }, [
    { vertices: [start, [image[0], start[1]], image], hasArrow: true },
  ]);
}

function askImage(_random: Random, translation: Translation): Problem {
  const { start, shift, image } = translation;
  const move = describeShift(shift);
  return {
    form: 'image',
    prompt: {
      en: text`Translate ${toNamedPoint('A', start)} by ${move.en}. Tap its image.`,
      zh: text`将点${toNamedPoint('A', start)}${move.zh}，描出对应点。`,
    },
    diagram: createMarkedPlane({ A: start }),
    answer: createPointAnswer(image),
    hint: SHIFT_HINT,
    steps: [
      ...explainShift(start, shift),
      explainImage(image, createRouteFigure(translation)),
    ],
    slips: {
      translatedInOppositeDirection: subtractPoints(start, shift),
      movedAlongWrongAxis: addPoints(start, [shift[1], shift[0]]),
    },
  };
}

function askPreimage(_random: Random, translation: Translation): Problem {
  const { start, shift, image } = translation;
  const move = describeShift(shift);
  return {
    form: 'preimage',
    prompt: {
      en: text`Point ${math`A`} moved ${move.en} to reach ${toNamedPoint('A′', image)}. Tap where it started.`,
      zh: text`点${math`A`}${move.zh}，得到${toNamedPoint('A′', image)}。描出点${math`A`}。`,
    },
    diagram: createMarkedPlane({ 'A′': image }),
    answer: createPointAnswer(start),
    hint: {
      en: 'Work backward: undo each move by going the opposite way.',
      zh: '倒着想：把每一步都向相反的方向移回去。',
    },
    steps: [
      {
        en: text`Start at ${math`A′`} and make the opposite moves.`,
        zh: text`从${math`A′`}出发，向相反的方向平移。`,
      },
      ...explainShift(image, scalePoint(shift, -1)),
      {
        en: text`So it started at ${toCoordinates(start)}.`,
        zh: text`所以点${math`A`}的坐标是${toCoordinates(start)}。`,
        diagram: createRouteFigure(translation),
      },
    ],
    slips: { translatedInOppositeDirection: addPoints(image, shift) },
  };
}

function askSecondImage(
  random: Random,
  { start, shift, image }: Translation,
): Problem {
  const other = random.pickWhere(
    () => pickGeneralPoint(random, PLANE_LIMIT),
    ([x]) => x !== start[0] && x !== image[0],
  );
  const otherImage = addPoints(other, shift);
  const move = describeShift(shift);
  const [first, firstImage, second] = [
    toNamedPoint('A', start),
    toNamedPoint('A′', image),
    toNamedPoint('B', other),
  ];
  return {
    form: 'secondImage',
    prompt: {
      en: text`A translation takes ${first} to ${firstImage}. Where does it take ${second}?`,
      zh: text`平移线段${math`AB`}，点${first}的对应点是${firstImage}。求点${second}的对应点的坐标。`,
    },
    answer: createPairAnswer(otherImage),
    hint: {
      en: text`Every point moves the same way. Work out how ${math`A`} moved.`,
      zh: text`图形上每个点的平移方式都相同。先看点${math`A`}是怎样平移的。`,
    },
    steps: [
      {
        en: text`Subtract to find the move: ${move.en}.`,
        zh: text`对应点的坐标相减，可知是${move.zh}。`,
        equation: shift.map(
          (distance, axisIndex) =>
            math`${image[axisIndex]} - ${start[axisIndex]} = ${distance}`,
        ),
      },
      ...explainShift(other, shift),
      explainImage(otherImage),
    ],
    slips: { translatedInOppositeDirection: subtractPoints(other, shift) },
  };
}

export function generateTranslatePoints(
  random: Random,
  params: GridParams,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askImage],
    [askPreimage, askSecondImage],
  )(random, pickTranslation(random, params));
}
