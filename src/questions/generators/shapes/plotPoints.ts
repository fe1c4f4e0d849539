import {
  createPlane,
  createPointAnswer,
  math,
  text,
  toCoordinates,
  type Problem,
  type Random,
} from '../../authoring';

interface Params {
  limit: number;
}

export function generateFourQuadrants(
  random: Random,
  { limit }: Params,
): Problem {
  const [x, y] = [random.pickNonZero(limit), random.pickNonZero(limit)];
  const plane = createPlane(-5, 5);
  return {
    form: 'plot',
    prompt: {
      en: text`Tap the point ${toCoordinates([x, y])}.`,
      zh: text`在坐标系中描出点${toCoordinates([x, y])}。`,
    },
    diagram: plane,
    answer: createPointAnswer([x, y]),
    hint: {
      en: 'The first number goes left or right. The second goes up or down.',
      zh: '先看横坐标，左右移动；再看纵坐标，上下移动。',
    },
    steps: [
      {
        en: text`The ${math`x`}-coordinate is ${x}, so go ${Math.abs(x)} ${x < 0 ? 'left' : 'right'} from the origin.`,
        zh: text`横坐标是${x}，从原点向${x < 0 ? '左' : '右'}移动${Math.abs(x)}个单位长度。`,
      },
      {
        en: text`The ${math`y`}-coordinate is ${y}, so go ${Math.abs(y)} ${y < 0 ? 'down' : 'up'}.`,
        zh: text`纵坐标是${y}，再向${y < 0 ? '下' : '上'}移动${Math.abs(y)}个单位长度。`,
        diagram: {
          ...plane,
          paths: [
            {
              vertices: [
                [0, 0],
                [x, 0],
                [x, y],
              ],
              hasArrow: true,
            },
          ],
          points: [{ at: [x, y], label: toCoordinates([x, y]), color: 'mint' }],
        },
      },
    ],
    slips: { swappedCoordinates: [y, x] },
  };
}
