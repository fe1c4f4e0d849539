import {
  createChoiceAnswer,
  createNumberAnswer,
  createRange,
  listArcPoints,
  listRectCorners,
  math,
  Random,
  text,
  toQuantity,
  UNITS,
  type Bilingual,
  type Point,
  type Problem,
  type ShapeDiagram,
  type Step,
} from '../../../authoring';
import { toPoints } from '../flat/outlines';
import { createParallelogramFigure } from '../polygons/markedQuadrilateral';
import { createUnletteredFigure, fillOutline } from '../unletteredFigure';
import { createSolidFigure, getKindName, type SolidKind } from './solidCatalog';

/** A flat shape to the right of a vertical axis, and the solid that it sweeps out. */
interface Revolution {
  kind: SolidKind;
  profile: Point[];
  profileName: Bilingual;
}

const SPIN_HINT = {
  en: 'Picture the shape together with its mirror image across the axis, then make it round.',
  zh: '先想象这个图形关于轴对称的另一半，再让它转起来。',
};
const SPIN_RULE = {
  en: 'As the shape spins, each of its points travels in a circle around the axis.',
  zh: '面动成体：旋转时，图形上的每个点都绕轴画出一个圆。',
};

function listRevolutions(): Revolution[] {
  return [
    {
      kind: 'cylinder',
      profile: listRectCorners(0, 0, 1, 2),
      profileName: { en: 'rectangle', zh: '长方形' },
    },
    {
      kind: 'cone',
      profile: toPoints([0, 0, 1.1, 0, 0, 2]),
      profileName: { en: 'right triangle', zh: '直角三角形' },
    },
    {
      kind: 'sphere',
      profile: listArcPoints([0, 1], 1, -90, 90),
      profileName: { en: 'half circle', zh: '半圆' },
    },
    {
      kind: 'hemisphere',
      profile: [[0, 0], ...listArcPoints([0, 0], 2, 0, 90)],
      profileName: { en: 'quarter circle', zh: '四分之一圆' },
    },
  ];
}

function createProfileFigure({
  profile,
  profileName,
}: Revolution): ShapeDiagram {
  return createUnletteredFigure({
    polygons: [fillOutline(profile, 'sky')],
    segments: [
      { ends: toPoints([0, -0.45, 0, 2.45]), color: 'yellow', isDashed: true },
    ],
    size: [104, 78],
    description: {
      en: `a ${profileName.en} with its upright side on the axis`,
      zh: `竖直边与轴重合的${profileName.zh}`,
    },
  });
}

function explainRevolution({ kind, profileName }: Revolution): Step[] {
  const name = getKindName(kind);
  return [
    SPIN_RULE,
    {
      en: `The ${profileName.en} sweeps out a ${name.en}.`,
      zh: `${profileName.zh}这样旋转一周，得到${name.zh}。`,
    },
  ];
}

export function askSpunSolid(random: Random): Problem {
  const [revolution, ...others] = random.shuffleItems(listRevolutions());
  const correct = createSolidFigure(revolution.kind);
  return {
    form: 'spunSolid',
    prompt: {
      en: 'This shape spins around the dashed axis. Which solid does it make?',
      zh: '这个图形绕虚线旋转一周，得到哪个立体图形？',
    },
    diagram: createProfileFigure(revolution),
    answer: createChoiceAnswer(
      correct,
      others.map(({ kind }) => createSolidFigure(kind)),
    ),
    hint: SPIN_HINT,
    steps: explainRevolution(revolution),
  };
}

export function askProfile(random: Random): Problem {
  const [revolution, ...others] = random.shuffleItems(listRevolutions());
  const correct = createProfileFigure(revolution);
  return {
    form: 'profile',
    prompt: {
      en: 'Which shape makes this solid when it spins around the dashed axis?',
      zh: '哪个图形绕虚线旋转一周，能得到这个立体图形？',
    },
    diagram: createSolidFigure(revolution.kind),
    answer: createChoiceAnswer(correct, others.map(createProfileFigure)),
    hint: SPIN_HINT,
    steps: explainRevolution(revolution),
  };
}

export function askSpunDiameter(random: Random): Problem {
  const [ab, bc] = random.pickMany(createRange(3, 8), 2);
  const { axis, arm, radius, height } = random.pickOne([
    { axis: 'CD', arm: 'BC', radius: bc, height: ab },
    { axis: 'AD', arm: 'AB', radius: ab, height: bc },
  ]);
  return {
    form: 'spunDiameter',
    prompt: {
      en: text`The rectangle spins around side ${math`${axis}`} to make a cylinder. Find the diameter of its base.`,
      zh: text`长方形绕${math`${axis}`}边旋转一周，得到一个圆柱。求圆柱的底面直径。`,
    },
    diagram: createParallelogramFigure(ab, bc, 90, [
      { ends: 'AB', label: toQuantity(ab, UNITS.centimeter) },
      { ends: 'BC', label: toQuantity(bc, UNITS.centimeter) },
      { ends: axis, color: 'yellow', weight: 'bold' },
    ]),
    answer: createNumberAnswer(2 * radius, { unit: UNITS.centimeter }),
    hint: {
      en: 'The side on the axis stays still. Which side sweeps out the base?',
      zh: '轴上的那条边不动。哪条边转出了底面的圆？',
    },
    steps: [
      {
        en: text`${math`${arm}`} is perpendicular to the axis, so it becomes the radius.`,
        zh: text`${math`${arm}`}与轴垂直，它的长就是底面半径。`,
        diagram: {
          type: 'solid',
          shape: 'cylinder',
          radius,
          height,
          labels: { radius, height },
        },
      },
      {
        en: 'The diameter is twice the radius.',
        zh: '直径是半径的两倍。',
        equation: math`2 × ${radius} = ${2 * radius}`,
      },
    ],
    slips: { gaveSpunRadius: radius, spunAroundWrongSide: 2 * height },
  };
}
