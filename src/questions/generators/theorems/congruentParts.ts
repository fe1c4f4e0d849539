import {
  addPoints,
  constructTriangleFromAngles,
  constructTriangleFromSides,
  createRange,
  math,
  namePoints,
  pickForLevel,
  text,
  type GeneratorContext,
  type Problem,
  type Random,
  type Sentence,
} from '../../authoring';
import { createFigure, markAngle, markLength } from './figureMarks';
import { createAngleQuestion, createLengthQuestion } from './figureQuestions';
import type { AngleParams, LengthParams } from './params';
import { explainTriangleSum } from './theoremStatements';
import { constructTrianglePair, pickScaleneSides } from './triangles';

type Params = AngleParams & LengthParams;

const IMAGE_NAMES = ['DEF', 'EFD', 'FDE', 'DFE', 'PQR', 'QRP'];

const HINT = {
  en: 'The order of the letters in the congruence tells you which vertices match.',
  zh: '记两个三角形全等时，对应顶点的字母写在对应的位置上。',
};

const CORRESPONDING_SIDES = {
  en: 'Corresponding sides of congruent triangles are equal.',
  zh: '全等三角形的对应边相等。',
};

function describeCongruence(image: string): Sentence {
  return {
    en: text`${math`△ABC ≌ △${image}`}.`,
    zh: text`${math`△ABC ≌ △${image}`}。`,
  };
}

function askMatchingSide(random: Random, { maxLength }: Params): Problem {
  const [ab, ca, bc] = pickScaleneSides(random, maxLength);
  const image = random.pickOne(IMAGE_NAMES);
  const sides = [
    { name: 'AB', match: image[0] + image[1], length: ab },
    { name: 'BC', match: image[1] + image[2], length: bc },
    { name: 'AC', match: image[0] + image[2], length: ca },
  ];
  const [side, other] = random.shuffleItems(sides);
  const figure = createFigure(random, {
    ...constructTrianglePair(
      random,
      constructTriangleFromSides(ab, bc, ca),
      image,
    ),
    segments: sides.map(({ name, length }) => markLength(name, length)),
    description: describeCongruence(image),
  });
  return {
    form: 'matchingSide',
    ...createLengthQuestion(figure, side.match, side.length),
    hint: HINT,
    steps: [
      {
        en: text`In ${math`△ABC ≌ △${image}`}, the letters ${math`${side.match}`} are in the same positions as ${math`${side.name}`}.`,
        zh: text`由${math`△ABC ≌ △${image}`}中字母的位置可知，${math`${side.match}`}的对应边是${math`${side.name}`}。`,
      },
      {
        ...CORRESPONDING_SIDES,
        equation: math`${side.match} = ${side.name} = ${side.length}`,
      },
    ],
    slips: { mismatchedCorrespondingParts: other.length },
    identity: `side ${ab} ${bc} ${ca} ${side.name}`,
  };
}

function askMatchingAngle(random: Random, { angleStep }: Params): Problem {
  // With closer angles, a mirrored triangle looks unmirrored and the labels seem to disagree.
  const [angleB, angleC] = random.pickWhere(
    () => random.pickMany(createRange(45, 75, angleStep), 2),
    ([first, second]) => Math.abs(first - second) >= 15,
  );
  const angleA = 180 - angleB - angleC;
  const image = random.pickOne(IMAGE_NAMES);
  const [imageA, imageB, imageC] = image;
  const figure = createFigure(random, {
    ...constructTrianglePair(
      random,
      constructTriangleFromAngles(angleB, angleC),
      image,
    ),
    angles: [
      markAngle('ABC', angleB),
      markAngle(imageA + imageC + imageB, angleC),
    ],
    description: describeCongruence(image),
  });
  return {
    form: 'matchingAngle',
    ...createAngleQuestion(figure, 'BAC', angleA, 'A'),
    hint: HINT,
    steps: [
      {
        en: 'Corresponding angles of congruent triangles are equal.',
        zh: '全等三角形的对应角相等。',
        equation: math`∠C = ∠${imageC} = ${angleC}°`,
      },
      explainTriangleSum(
        math`∠A = 180° - ${angleB}° - ${angleC}° = ${angleA}°`,
      ),
    ],
    slips: {
      mismatchedCorrespondingParts: angleC,
      stoppedAtKnownAngleSum: angleB + angleC,
    },
    identity: `angle ${angleB} ${angleC}`,
  };
}

function askOverlap(random: Random, { maxLength }: Params): Problem {
  const side = random.pickInteger(5, maxLength);
  const shift = random.pickInteger(
    Math.ceil(side / 3),
    Math.floor((2 * side) / 3),
  );
  const overlap = side - shift;
  const triangle = constructTriangleFromAngles(65, 45, side);
  const image = namePoints(
    'DEF',
    [triangle.A, triangle.B, triangle.C].map(point =>
      addPoints(point, [shift, 0]),
    ),
  );
  const figure = createFigure(random, {
    points: { ...triangle, ...image },
    polygons: [{ vertices: 'ABC' }, { vertices: 'DEF' }],
    segments: [markLength('EC', overlap)],
    arrangement: {
      en: text`${math`B`}, ${math`E`}, ${math`C`} and ${math`F`} lie in that order.`,
      zh: text`点${math`B`}，${math`E`}，${math`C`}，${math`F`}依次排列。`,
    },
    description: {
      en: text`${math`△ABC ≌ △DEF`}, with ${math`B`}, ${math`E`}, ${math`C`} and ${math`F`} on one line. ${math`BC = ${side}`} and ${math`EC = ${overlap}`}.`,
      zh: text`${math`△ABC ≌ △DEF`}，点${math`B`}，${math`E`}，${math`C`}，${math`F`}在同一条直线上，${math`BC = ${side}`}，${math`EC = ${overlap}`}。`,
    },
  });
  return {
    form: 'overlap',
    ...createLengthQuestion(figure, 'CF', shift),
    hint: {
      en: text`Which side of ${math`△DEF`} is as long as ${math`BC`}?`,
      zh: text`${math`△DEF`}中哪条边与${math`BC`}相等？`,
    },
    steps: [
      {
        ...CORRESPONDING_SIDES,
        equation: math`EF = BC = ${side}`,
      },
      {
        en: text`Take away the shared part ${math`EC`}.`,
        zh: text`减去公共部分${math`EC`}。`,
        equation: math`CF = ${side} - ${overlap} = ${shift}`,
      },
    ],
    slips: { gaveIntermediateLength: side },
  };
}

export function generateCongruentParts(
  random: Random,
  params: Params,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askMatchingSide, askMatchingAngle],
    [askOverlap],
  )(random, params);
}
