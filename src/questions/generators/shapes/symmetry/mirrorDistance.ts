import {
  createNumberAnswer,
  math,
  Random,
  text,
  toQuantity,
  UNITS,
  type Problem,
} from '../../../authoring';

export function askMirrorDistance(random: Random): Problem {
  const distance = random.pickInteger(2, 12);
  const height = distance * 0.75;
  return {
    form: 'mirrorDistance',
    prompt: {
      en: text`The dashed line is a line of symmetry. Point ${math`A`} is ${toQuantity(distance, UNITS.centimeter)} from it. How far is ${math`A`} from its matching point ${math`A′`}?`,
      zh: text`虚线是对称轴，点${math`A`}到它的距离是${toQuantity(distance, UNITS.centimeter)}。点${math`A`}和它的对称点${math`A′`}相距多远？`,
    },
    diagram: {
      type: 'shape',
      points: {
        A: [-distance, 0],
        'A′': [distance, 0],
        t: [0, height * 0.6],
        b: [0, -height],
        u: [0, height * 0.85],
        d: [0, -height * 1.25],
        m: [0, 0],
      },
      polygons: [{ vertices: 'AtA′b' }],
      segments: [
        { ends: 'ud', isDashed: true, color: 'yellow' },
        {
          ends: 'AA′',
          color: 'sky',
          weight: 'thin',
        },
      ],
      angles: [{ vertices: 'Amt', isRight: true }],
      size: [200, 112],
      description: {
        en: 'A kite with two matching corners on opposite sides of a dashed line.',
        zh: '一个风筝形，两个对称点分别在虚线两侧。',
      },
    },
    answer: createNumberAnswer(2 * distance, { unit: UNITS.centimeter }),
    hint: {
      en: 'How far is the matching point from the line?',
      zh: '先想一想：对称点到对称轴的距离是多少？',
    },
    steps: [
      {
        en: 'Matching points are the same distance from the line of symmetry.',
        zh: '对称点到对称轴的距离相等。',
      },
      {
        en: 'Add the distances on the two sides.',
        zh: '把两边的距离加起来。',
        equation: math`${distance} + ${distance} = ${2 * distance}`,
      },
    ],
  };
}
