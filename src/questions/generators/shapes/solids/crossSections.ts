import {
  describeSlicedSolid,
  type Cut,
  type SlicedSolidDiagram,
} from '../../../../figures/diagrams/shapes/slicedSolid';
import {
  addArticle,
  createChoiceAnswer,
  joinSentences,
  pickForLevel,
  Random,
  text,
  type Bilingual,
  type GeneratorContext,
  type Problem,
} from '../../../authoring';
import { pickOthers } from '../selection';
import {
  createSolidFigure,
  getKindName,
  SOLIDS,
  type SolidKind,
} from './solidCatalog';
import {
  askProfile,
  askSpunDiameter,
  askSpunSolid,
} from './solidsOfRevolution';

type SectionKind = keyof typeof SECTION_NAMES;

interface Slice {
  kind: SolidKind;
  cut: Cut;
  section: SectionKind;
  /** A face of the solid that the section resembles but is not. */
  similarFace?: SectionKind;
  reason: Bilingual;
}

const SECTION_NAMES = {
  circle: { en: 'circle', zh: '圆' },
  ellipse: { en: 'stretched oval', zh: '椭圆' },
  triangle: { en: 'triangle', zh: '三角形' },
  square: { en: 'square', zh: '正方形' },
  rectangle: { en: 'rectangle', zh: '长方形' },
  pentagon: { en: 'pentagon', zh: '五边形' },
  hexagon: { en: 'hexagon', zh: '六边形' },
  heptagon: { en: 'heptagon', zh: '七边形' },
  octagon: { en: 'octagon', zh: '八边形' },
};

const COPY_OF_BASE = {
  en: 'A cut parallel to the base is a copy of the base.',
  zh: '平行于底面的截面，和底面的形状、大小都相同。',
};

const SLICES: readonly Slice[] = [
  {
    kind: 'cylinder',
    cut: 'horizontal',
    section: 'circle',
    reason: COPY_OF_BASE,
  },
  { kind: 'cube', cut: 'horizontal', section: 'square', reason: COPY_OF_BASE },
  {
    kind: 'cuboid',
    cut: 'horizontal',
    section: 'rectangle',
    reason: COPY_OF_BASE,
  },
  {
    kind: 'cone',
    cut: 'horizontal',
    section: 'circle',
    reason: {
      en: 'A cut parallel to the base is a smaller copy of the base.',
      zh: '平行于底面的截面，和底面形状相同，只是小一些。',
    },
  },
  {
    kind: 'cylinder',
    cut: 'vertical',
    section: 'rectangle',
    reason: {
      en: 'The cut crosses each base along a diameter and runs straight down both sides.',
      zh: '截面与两个底面交于直径，与侧面交于两条竖直的线段。',
    },
  },
  {
    kind: 'cone',
    cut: 'vertical',
    section: 'triangle',
    reason: {
      en: 'The cut runs straight from the tip to both ends of a diameter.',
      zh: '截面由底面直径和从顶点到直径两端的线段围成。',
    },
  },
  {
    kind: 'cylinder',
    cut: 'slanted',
    section: 'ellipse',
    similarFace: 'circle',
    reason: {
      en: 'The cut meets only the curved side, and the slant stretches it one way.',
      zh: '截面只与侧面相交，边界是曲线，并且沿倾斜的方向被拉长。',
    },
  },
  {
    kind: 'cube',
    cut: 'corner',
    section: 'triangle',
    reason: {
      en: 'The cut crosses three faces, and each face gives it one side.',
      zh: '平面与三个面相交，每个面上得到一条边。',
    },
  },
  {
    kind: 'cube',
    cut: 'diagonal',
    section: 'rectangle',
    similarFace: 'square',
    reason: {
      en: 'Two sides are edges of the cube. They meet two longer diagonals at right angles.',
      zh: '截面的两条边是棱，另两条边是更长的对角线，四个角都是直角。',
    },
  },
  {
    kind: 'cube',
    cut: 'allFaces',
    section: 'hexagon',
    reason: {
      en: 'The cut crosses all six faces, and each face gives it one side.',
      zh: '平面与六个面都相交，每个面上得到一条边。',
    },
  },
];

/** `impossible` lists the polygons that have more sides than the solid has faces. */
const POLYHEDRA: readonly {
  kind: SolidKind;
  faceCount: number;
  possible: SectionKind[];
  impossible: SectionKind[];
}[] = [
  {
    kind: 'cube',
    faceCount: 6,
    possible: ['triangle', 'rectangle', 'hexagon'],
    impossible: ['heptagon', 'octagon'],
  },
  {
    kind: 'cuboid',
    faceCount: 6,
    possible: ['triangle', 'rectangle', 'hexagon'],
    impossible: ['heptagon', 'octagon'],
  },
  {
    kind: 'triangularPrism',
    faceCount: 5,
    possible: ['triangle', 'rectangle'],
    impossible: ['hexagon', 'heptagon'],
  },
  {
    kind: 'squarePyramid',
    faceCount: 5,
    possible: ['triangle', 'square'],
    impossible: ['hexagon', 'octagon'],
  },
];

function askSection(random: Random): Problem {
  const { kind, cut, section, similarFace, reason } = random.pickOne(SLICES);
  const diagram: SlicedSolidDiagram = {
    type: 'slicedSolid',
    solid: SOLIDS[kind],
    cut,
  };
  const name = SECTION_NAMES[section];
  // A square is a rectangle, so that name is never offered against one.
  const distractors = pickOthers<SectionKind>(
    random,
    ['circle', 'ellipse', 'triangle', 'rectangle', 'pentagon'],
    section === 'square' ? 'rectangle' : section,
  );
  return {
    form: 'section',
    prompt: joinSentences([
      describeSlicedSolid(diagram),
      { en: 'What shape is the cut?', zh: '截面是什么形状？' },
    ]),
    diagram,
    answer: createChoiceAnswer(
      name,
      distractors.map(other => SECTION_NAMES[other]),
    ),
    hint: {
      en: 'Imagine lifting off one piece and looking straight at the cut face.',
      zh: '想象拿走截下的一块，正对着切口看。',
    },
    steps: [
      reason,
      {
        en: `So the cross-section is a ${name.en}.`,
        zh: `所以截面是${name.zh}。`,
      },
    ],
    slips: {
      choseForeshortenedShape:
        section === 'circle' ? SECTION_NAMES.ellipse : undefined,
      assumedSectionMatchesFace: similarFace && SECTION_NAMES[similarFace],
    },
  };
}

function askImpossibleSection(random: Random): Problem {
  const { kind, faceCount, possible, impossible } = random.pickOne(POLYHEDRA);
  const section = random.pickOne([...impossible, 'circle']);
  const [solidName, name] = [getKindName(kind), SECTION_NAMES[section]];
  return {
    form: 'impossibleSection',
    prompt: {
      en: `Which shape can never be a cross-section of a ${solidName.en}?`,
      zh: `用一个平面去截${solidName.zh}，截面不可能是什么形状？`,
    },
    diagram: createSolidFigure(kind),
    answer: createChoiceAnswer(
      name,
      random.shuffleItems(possible).map(other => SECTION_NAMES[other]),
    ),
    hint: {
      en: 'Each side of a cross-section lies on a different face of the solid.',
      zh: '截面的每一条边，都在几何体的一个不同的面上。',
    },
    steps: [
      {
        en: text`A ${solidName.en} has ${faceCount} flat faces. A cut makes at most one straight side on each.`,
        zh: text`${solidName.zh}有${faceCount}个平的面，每个面上最多截出一条直的边。`,
      },
      {
        en: text`So a cross-section is a polygon with at most ${faceCount} sides, never ${addArticle(name.en)}.`,
        zh: text`所以截面是最多有${faceCount}条边的多边形，不可能是${name.zh}。`,
      },
    ],
    slips: { assumedSectionMatchesFace: SECTION_NAMES.pentagon },
  };
}

export function generateCrossSections(
  random: Random,
  _params: object,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askSection, askSection, askSpunSolid],
    [askImpossibleSection, askProfile, askSpunDiameter],
  )(random);
}
