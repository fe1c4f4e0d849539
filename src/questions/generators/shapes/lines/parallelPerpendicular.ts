import type { ShapeSegment } from '../../../../figures/diagrams/common/shape/shapeDiagram';
import {
  createChoiceAnswer,
  math,
  namePoints,
  pickForLevel,
  Random,
  text,
  type GeneratorContext,
  type Problem,
  type ShapeDiagram,
} from '../../../authoring';
import { toPoints } from '../flat/outlines';
import { createUnletteredFigure, FIGURE_SIZES } from '../unletteredFigure';
import {
  RELATION_DEFINITIONS,
  RELATION_NAMES,
  RELATIONS,
} from './lineRelations';
import { askThirdLine } from './threeLines';

interface Params {
  rotations: number[];
}

const RELATION_HINT = {
  en: 'Imagine making the lines longer. Would they meet? At what kind of angle?',
  zh: '想象把线延长：它们会相交吗？相交成什么角？',
};

/** Each has the ends of its two lines as x, y, x, y. */
const LINE_PAIRS = {
  parallel: {
    lines: [
      [-4, 1, 4, 1],
      [-4, -1.5, 4, -1.5],
    ],
    en: 'two lines that stay the same distance apart',
    zh: '距离处处相等的两条直线',
  },
  perpendicular: {
    lines: [
      [-4, 0, 4, 0],
      [1, -3, 1, 4],
    ],
    en: 'two lines that cross at a square corner',
    zh: '相交成直角的两条直线',
  },
  oblique: {
    lines: [
      [-4, 0, 4, 0],
      [-3, -3, 3, 3],
    ],
    en: 'two lines that cross on a slant',
    zh: '斜着相交的两条直线',
  },
  converging: {
    lines: [
      [-4, 2.6, 4, 0],
      [-4, -1.3, 4, -1.3],
    ],
    en: 'two lines that get closer at one end',
    zh: '一头宽、一头窄的两条直线',
  },
};

function askPair(random: Random, { rotations }: Params): Problem {
  const [relation, otherRelation] = random.shuffleItems(RELATIONS);
  const rotation = random.pickOne(rotations);
  const createOption = (
    pair: keyof typeof LINE_PAIRS,
    degrees = random.pickOne(rotations),
  ) => {
    const { lines, ...description } = LINE_PAIRS[pair];
    return createUnletteredFigure({
      segments: lines.map(line => ({ ends: toPoints(line), color: 'sky' })),
      rotation: degrees,
      size: FIGURE_SIZES.option,
      description,
    });
  };
  const [correct, oblique, converging] = [
    createOption(relation, rotation),
    createOption('oblique'),
    createOption('converging'),
  ];
  const name = RELATION_NAMES[relation];
  return {
    form: 'pair',
    prompt: {
      en: `Which two lines are ${name.en}?`,
      zh: `哪一组的两条直线${name.zh}？`,
    },
    answer: createChoiceAnswer(correct, [oblique, converging]),
    hint: RELATION_HINT,
    steps: [
      RELATION_DEFINITIONS[relation],
      {
        en: 'Only this pair does that.',
        zh: '只有这一组符合。',
      },
    ],
    slips: {
      swappedParallelAndPerpendicular: createOption(otherRelation),
      tookConvergingLinesForParallel:
        relation === 'parallel' ? converging : undefined,
    },
    identity: `pair ${relation} ${rotation}`,
  };
}

function askSide(random: Random, { rotations }: Params): Problem {
  const relation = random.pickOne(RELATIONS);
  const offset = random.pickInteger(0, 4);
  const names = 'ABCDEABCDE'.slice(offset, offset + 5);
  // A rectangle with one corner cut off: sides 0 and 3 are parallel, as are sides 1 and 4.
  const [bottom, right, slanted, top, left] = [...names].map(
    (name, index) => name + names[(index + 1) % 5],
  );
  const [given, parallel, perpendicular] = random.pickOne([
    [bottom, top, left],
    [top, bottom, left],
    [right, left, bottom],
    [left, right, top],
  ]);
  const [correct, confused] =
    relation === 'parallel'
      ? [parallel, perpendicular]
      : [perpendicular, parallel];
  const name = RELATION_NAMES[relation];
  const diagram: ShapeDiagram = {
    type: 'shape',
    points: namePoints(names, toPoints([0, 0, 8, 0, 8, 2.6, 5, 5, 0, 5])),
    polygons: [{ vertices: names }],
    angles: [left + names[1], bottom + names[2], top + names[0]].map(
      vertices => ({ vertices, isRight: true }),
    ),
    rotation: random.pickOne(rotations),
    description: {
      en: text`A pentagon ${math`ABCDE`}.`,
      zh: text`五边形${math`ABCDE`}。`,
    },
  };
  return {
    form: 'side',
    prompt: {
      en: text`Which of these sides is ${name.en} to ${math`${given}`}?`,
      zh: text`下面哪条边和${math`${given}`}${name.zh}？`,
    },
    diagram,
    answer: createChoiceAnswer(math`${correct}`, [math`${slanted}`]),
    hint: RELATION_HINT,
    steps: [
      RELATION_DEFINITIONS[relation],
      {
        en: 'The two yellow sides do that.',
        zh: '两条黄色的边正是这样。',
        equation: math`${correct} ${relation === 'parallel' ? '∥' : '⊥'} ${given}`,
        diagram: {
          ...diagram,
          segments: [given, correct].map(ends => ({
            ends,
            color: 'yellow',
            weight: 'bold',
          })),
        },
      },
    ],
    slips: { swappedParallelAndPerpendicular: math`${confused}` },
  };
}

function askShortestPath(random: Random): Problem {
  const names = [...'ABCD'];
  const footIndex = random.pickInteger(0, 3);
  const foot = names[footIndex];
  const diagram: ShapeDiagram = {
    type: 'shape',
    points: {
      P: [footIndex, 1.7],
      s: [-0.6, 0],
      e: [3.6, 0],
      ...namePoints(
        'ABCD',
        names.map((_, index) => [index, 0]),
      ),
    },
    segments: [
      { ends: 'se' },
      ...names.map<ShapeSegment>(name => ({
        ends: `P${name}`,
        color: 'sky',
        weight: 'thin',
      })),
    ],
    angles: [
      { vertices: `P${foot}${footIndex === 0 ? 'B' : 'A'}`, isRight: true },
    ],
    dots: 'P',
    rotation: random.pickOne([0, 15, -15]),
    description: {
      en: text`Paths join ${math`P`} to four points on a straight road.`,
      zh: text`从点${math`P`}到一条笔直的公路有四条小路。`,
    },
  };
  const shortest = math`P${foot}`;
  return {
    form: 'shortestPath',
    prompt: {
      en: text`Which path from ${math`P`} to the road is the shortest?`,
      zh: text`从点${math`P`}到公路，走哪条小路最近？`,
    },
    diagram,
    answer: createChoiceAnswer(
      shortest,
      names.map(name => math`P${name}`),
    ),
    hint: {
      en: 'Look at the angle that each path makes with the road.',
      zh: '看一看每条小路和公路相交成什么角。',
    },
    steps: [
      {
        en: 'The shortest path from a point to a line is the perpendicular one.',
        zh: '从直线外一点到这条直线所画的线段中，垂直线段最短。',
      },
      {
        en: text`${shortest} meets the road at a right angle, so it is the shortest.`,
        zh: text`${shortest}和公路互相垂直，所以它最短。`,
      },
    ],
  };
}

export function generateParallelPerpendicular(
  random: Random,
  params: Params,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askPair, askSide],
    [askShortestPath, askThirdLine],
  )(random, params);
}
