import {
  createChoiceAnswer,
  createNumberAnswer,
  math,
  pickForLevel,
  text,
  type GeneratorContext,
  type Problem,
  type Random,
  type Step,
} from '../../authoring';

interface Params {
  angleStep: number;
}

const SCALES = [
  { en: 'inner', zh: '内圈', toDirection: (reading: number) => reading },
  { en: 'outer', zh: '外圈', toDirection: (reading: number) => 180 - reading },
];

type Scale = (typeof SCALES)[number];

const PROMPT = { en: 'How many degrees is the angle?', zh: '这个角是多少度？' };
const HINT = {
  en: 'Use the scale that has its zero on a ray. Count on from there by tens along the long marks.',
  zh: '角的一条边对着哪一圈的零刻度，就读哪一圈，沿着长刻度线十度十度地数。',
};

function pickAngle(random: Random, { angleStep }: Params): number {
  return random.pickWhere(
    () => random.pickInteger(20, 160, angleStep),
    angle => angle !== 90,
  );
}

function createDegreesAnswer(angle: number): Problem['answer'] {
  return createNumberAnswer(angle, { layout: math`□°` });
}

function explainScale({ en, zh }: Scale, angle: number): Step[] {
  const extra = angle % 30;
  const numbered = angle - extra;
  return [
    {
      en: text`One ray lies on ${0} of the ${en} scale, so read the ${en} scale.`,
      zh: text`一条边对着${zh}的${0}刻度线，所以读${zh}刻度。`,
    },
    extra === 0 || numbered === 0
      ? {
          en: text`The other ray goes through ${angle} on that scale.`,
          zh: text`另一条边对着${zh}刻度${angle}。`,
          equation: math`${angle}°`,
        }
      : {
          en: text`The other ray goes ${math`${extra}°`} past ${numbered} on that scale.`,
          zh: text`另一条边在${zh}刻度${numbered}再过${math`${extra}°`}的位置。`,
          equation: math`${numbered}° + ${extra}° = ${angle}°`,
        },
  ];
}

function askFromZero(random: Random, params: Params): Problem {
  const angle = pickAngle(random, params);
  const scale = random.pickOne(SCALES);
  return {
    form: 'fromZero',
    prompt: PROMPT,
    diagram: {
      type: 'angle',
      armDirections: [0, angle].map(scale.toDirection),
    },
    answer: createDegreesAnswer(angle),
    hint: HINT,
    steps: explainScale(scale, angle),
    slips: { readWrongProtractorScale: 180 - angle },
  };
}

function askBetweenRays(random: Random): Problem {
  const start = random.pickInteger(10, 90, 10);
  const end = random.pickInteger(start + 30, 170, 10);
  return {
    form: 'betweenRays',
    prompt: PROMPT,
    diagram: { type: 'angle', armDirections: [start, end] },
    answer: createDegreesAnswer(end - start),
    hint: {
      en: 'Neither ray is on zero. Read both on the same scale and find the difference.',
      zh: '两条边都没有对着零刻度，在同一圈上读出两个刻度，再求差。',
    },
    steps: [
      {
        en: text`The long marks are ${math`10°`} apart. On the inner scale, the rays are at ${start} and ${end}.`,
        zh: text`相邻的长刻度线相差${math`10°`}。两条边分别对着内圈刻度${start}和${end}。`,
      },
      {
        en: 'The angle is the difference.',
        zh: '两个刻度的差就是角的度数。',
        equation: math`${end}° - ${start}° = ${end - start}°`,
      },
    ],
    slips: {
      readOnlyOneRay: end,
      readWrongProtractorScale: Math.abs(180 - end - start),
    },
  };
}

function askPointForAngle(random: Random, params: Params): Problem {
  const scale = random.pickOne(SCALES);
  const [angle, otherAngle] = random.pickWhere(
    () => [pickAngle(random, params), pickAngle(random, params)],
    ([first, second]) =>
      Math.abs(first - second) >= 15 && Math.abs(first + second - 180) >= 15,
  );
  const directions = [angle, 180 - angle, otherAngle, 180 - otherAngle].sort(
    (left, right) => right - left,
  );
  const dots = directions.map((direction, index) => ({
    name: 'ABCD'[index],
    direction,
  }));
  const options = dots.map(({ name }) => math`${name}`);
  const findOption = (reading: number) =>
    options[directions.indexOf(scale.toDirection(reading))];
  return {
    form: 'pointForAngle',
    prompt: {
      en: text`To draw an angle of ${math`${angle}°`}, which point should the second ray go through?`,
      zh: text`要画一个${math`${angle}°`}的角，另一条边应该经过哪个点？`,
    },
    diagram: { type: 'angle', armDirections: [scale.toDirection(0)], dots },
    answer: createChoiceAnswer(findOption(angle), options),
    hint: HINT,
    steps: [
      ...explainScale(scale, angle),
      {
        en: text`That is point ${findOption(angle)}.`,
        zh: text`这个位置是点${findOption(angle)}。`,
        diagram: {
          type: 'angle',
          armDirections: [0, angle].map(scale.toDirection),
          dots,
        },
      },
    ],
    slips: { readWrongProtractorScale: findOption(180 - angle) },
  };
}

export function generateProtractor(
  random: Random,
  params: Params,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askFromZero],
    [askBetweenRays, askPointForAngle],
  )(random, params);
}
