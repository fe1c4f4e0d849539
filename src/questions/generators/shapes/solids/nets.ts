import {
  createChoiceAnswer,
  math,
  pickForLevel,
  Random,
  text,
  type GeneratorContext,
  type Problem,
  type Step,
} from '../../../authoring';
import { createPatternFigure, mirrorRows } from './cubeStacks';
import { createNetFigure, pickNet, type Net, type NetKind } from './netFigures';
import { createSolidFigure, getKindName } from './solidCatalog';

/** Each solid that has a net here, with the solid on the same base that it is confused with. */
const NET_SOLIDS: readonly { kind: NetKind; counterpart?: NetKind }[] = [
  { kind: 'cuboid', counterpart: 'squarePyramid' },
  { kind: 'squarePyramid', counterpart: 'cuboid' },
  { kind: 'cylinder', counterpart: 'cone' },
  { kind: 'cone', counterpart: 'cylinder' },
  { kind: 'triangularPrism', counterpart: 'triangularPyramid' },
  { kind: 'triangularPyramid', counterpart: 'triangularPrism' },
  { kind: 'pentagonalPrism', counterpart: 'pentagonalPyramid' },
  { kind: 'pentagonalPyramid', counterpart: 'pentagonalPrism' },
  { kind: 'hexagonalPrism' },
];

/** The 11 nets of a cube, with "/" between rows. Squares with the same letter fold to opposite faces. */
const CUBE_NETS = [
  'r.../pqpq/r...',
  'r.../pqpq/.r..',
  'r.../pqpq/..r.',
  'r.../pqpq/...r',
  '.r../pqpq/.r..',
  '.r../pqpq/..r.',
  'qr../.pqp/.r..',
  'qr../.pqp/..r.',
  'qr../.pqp/...r',
  'qr../.pq./..rp',
  'pqp../..rqr',
];

/** Six joined squares of which two overlap when folded. */
const FALSE_CUBE_NETS = [
  '##../####',
  '.#.../#####',
  '#..#/####',
  '.##./####',
  '#.#./####',
  '###./..##/..#.',
  '###./..##/...#',
  '#../###/.##',
  '.#../.#../####',
];

const NET_OPTION_SIZE = [130, 98] as const;
const BASE_HINT = {
  en: 'How many bases are there, and what shape are they? What shape are the other faces?',
  zh: '想一想：有几个底面？是什么形状？侧面又是什么形状？',
};

function pickRows(random: Random, net: string): string[] {
  const rows = random.pickBoolean() ? net.split('/') : net.split('/').reverse();
  return random.pickBoolean() ? rows : mirrorRows(rows);
}

function explainNet(kind: NetKind, { bases, faces }: Net): Step[] {
  const diagram = createSolidFigure(kind);
  const name = getKindName(kind);
  return [
    { en: text`The net has ${faces.en}.`, zh: text`展开图由${faces.zh}组成。` },
    bases.length === 2
      ? {
          en: `The two shaded faces are the bases, and the rest wraps around them. That makes a ${name.en}.`,
          zh: `涂色的两个面是底面，其余部分围成侧面，得到${name.zh}。`,
          diagram,
        }
      : {
          en: `The shaded face is the base, and the rest closes to a point. That makes a ${name.en}.`,
          zh: `涂色的面是底面，其余部分围起来交于一个顶点，得到${name.zh}。`,
          diagram,
        },
  ];
}

function askSolid(random: Random): Problem {
  const [{ kind, counterpart }, ...others] = random.shuffleItems(NET_SOLIDS);
  const net = pickNet(random, kind);
  return {
    form: 'solid',
    prompt: {
      en: 'Which solid does this net fold into?',
      zh: '这是哪个立体图形的展开图？',
    },
    diagram: createNetFigure(net, [230, 150]),
    answer: createChoiceAnswer(
      getKindName(kind),
      others.map(other => getKindName(other.kind)),
    ),
    hint: BASE_HINT,
    steps: explainNet(kind, net),
    slips: { miscountedBases: counterpart && getKindName(counterpart) },
    identity: `solid ${kind}`,
  };
}

function askNet(random: Random): Problem {
  const [{ kind, counterpart }, ...others] = random.shuffleItems(NET_SOLIDS);
  const name = getKindName(kind);
  const net = pickNet(random, kind);
  const pickOption = (option: NetKind) =>
    createNetFigure(pickNet(random, option), NET_OPTION_SIZE);
  return {
    form: 'net',
    prompt: {
      en: `Which net folds into a ${name.en}?`,
      zh: `下面哪个是${name.zh}的展开图？`,
    },
    answer: createChoiceAnswer(
      createNetFigure(net, NET_OPTION_SIZE),
      others
        .filter(other => other.kind !== counterpart)
        .slice(0, 3)
        .map(other => pickOption(other.kind)),
    ),
    hint: BASE_HINT,
    steps: explainNet(kind, net),
    slips: { miscountedBases: counterpart && pickOption(counterpart) },
    identity: `net ${kind}`,
  };
}

function askCubeNet(random: Random): Problem {
  const net = random.pickOne(CUBE_NETS);
  const rows = pickRows(random, net);
  const [overlapping, ...distractors] = random
    .pickMany(FALSE_CUBE_NETS, 3)
    .map(other => createPatternFigure(pickRows(random, other)));
  return {
    form: 'cubeNet',
    prompt: {
      en: 'Which of these folds into a cube?',
      zh: '下面哪个图形能折成正方体？',
    },
    answer: createChoiceAnswer(
      createPatternFigure(rows.map(row => row.replace(/\w/g, '#'))),
      distractors,
    ),
    hint: {
      en: 'Choose one square as the bottom and fold the rest up in your mind. No two may overlap.',
      zh: '选一个面作底面，在脑子里把其余的面折起来，不能有重叠。',
    },
    steps: [
      {
        en: 'A cube has three pairs of opposite faces.',
        zh: '正方体有三组相对的面。',
      },
      {
        en: 'In this net, squares with the same number end up opposite each other, and none overlap.',
        zh: '这个图形折起来后，数字相同的两个面正好相对，没有重叠。',
        diagram: createPatternFigure(
          rows.map(row =>
            row.replace(/\w/g, pair => String('pqr'.indexOf(pair) + 1)),
          ),
        ),
      },
    ],
    slips: { acceptedOverlappingNet: overlapping },
    identity: net,
  };
}

function askOppositeFace(random: Random): Problem {
  const rows = pickRows(random, random.pickOne(CUBE_NETS));
  const faces = rows
    .flatMap((row, y) => [...row].map((pair, x) => ({ pair, x, y })))
    .filter(({ pair }) => pair !== '.')
    .map((face, index) => ({ ...face, letter: 'ABCDEF'[index] }));
  const [given, ...others] = random.shuffleItems(faces);
  const [opposite] = others.filter(({ pair }) => pair === given.pair);
  const [neighbor] = others.filter(
    ({ x, y }) => Math.abs(x - given.x) + Math.abs(y - given.y) === 1,
  );
  const [givenName, oppositeName] = [
    math`${given.letter}`,
    math`${opposite.letter}`,
  ];
  const isInLine = given.x === opposite.x || given.y === opposite.y;
  return {
    form: 'oppositeFace',
    prompt: {
      en: text`This net is folded into a cube. Which face is opposite face ${givenName}?`,
      zh: text`把这个展开图折成正方体，与${givenName}面相对的是哪个面？`,
    },
    diagram: createPatternFigure(
      rows.map((row, y) =>
        [...row]
          .map(
            (_, x) =>
              faces.find(face => face.x === x && face.y === y)?.letter ?? '.',
          )
          .join(''),
      ),
    ),
    answer: createChoiceAnswer(
      oppositeName,
      others.map(({ letter }) => math`${letter}`),
    ),
    hint: {
      en: 'Opposite faces never touch in the net, not even at a corner.',
      zh: '相对的两个面在展开图中不相邻，连顶点也不挨着。',
    },
    steps: [
      isInLine
        ? {
            en: 'Two squares in a straight line with one square between them fold to opposite faces.',
            zh: '同一行或同一列中，中间隔一个面的两个面是相对的面。',
          }
        : {
            en: 'Two squares attached to opposite sides of one straight strip fold to opposite faces.',
            zh: '分别连在同一长条两侧的两个面，折起来是相对的面。',
          },
      {
        en: text`${givenName} and ${oppositeName} lie like that, so they are opposite.`,
        zh: text`${givenName}面和${oppositeName}面正是这样，所以它们相对。`,
      },
    ],
    slips: { choseAdjacentFace: math`${neighbor.letter}` },
  };
}

export function generateNets(
  random: Random,
  _params: object,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askSolid, askNet],
    [askCubeNet, askOppositeFace],
  )(random);
}
