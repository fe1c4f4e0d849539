import {
  addArticle,
  createChoiceAnswer,
  Random,
  text,
  type Bilingual,
  type Problem,
  type Step,
} from '../../../authoring';
import {
  createCountedFigure,
  createCurvedSideFigure,
  createOpenFigure,
  createPolygonFigure,
  pickPolygonFigure,
} from '../flat/flatFigures';
import { FLAT_SHAPES } from '../flat/flatShapes';
import { pickIrregularOutline } from '../flat/outlines';
import { SHAPE_COLORS } from '../unletteredFigure';

/** By side count. */
export const POLYGON_NAMES: Record<number, Bilingual> = {
  3: FLAT_SHAPES.triangle.name,
  4: FLAT_SHAPES.quadrilateral.name,
  5: FLAT_SHAPES.pentagon.name,
  6: FLAT_SHAPES.hexagon.name,
  8: FLAT_SHAPES.octagon.name,
};

export function explainPolygonName(sideCount: number): Step {
  const name = POLYGON_NAMES[sideCount];
  return {
    en: text`A closed shape with ${sideCount} straight sides and ${sideCount} corners is ${addArticle(name.en)}.`,
    zh: text`由${sideCount}条直边围成、有${sideCount}个角的图形是${name.zh}。`,
  };
}

/** Sets a polygon against figures that are open, are curved or have another side count. */
export function askTruePolygon(random: Random, sideCount: number): Problem {
  const name = POLYGON_NAMES[sideCount];
  const colors = random.shuffleItems(SHAPE_COLORS);
  const pickOutline = () => pickIrregularOutline(random, sideCount);
  const outline = pickOutline();
  return {
    form: 'truePolygon',
    prompt: {
      en: `Which one is ${addArticle(name.en)}?`,
      zh: `下面哪个图形是${name.zh}？`,
    },
    answer: createChoiceAnswer(createPolygonFigure(outline, colors[0]), [
      pickPolygonFigure(random, sideCount + 1),
    ]),
    hint: {
      en: 'Check each one. Is it closed? Are all its sides straight? How many are there?',
      zh: '一个一个看：有没有缺口？边是不是都是直的？有几条边？',
    },
    steps: [
      explainPolygonName(sideCount),
      {
        en: 'Only this shape is like that.',
        zh: '只有这个图形符合。',
        diagram: createCountedFigure(outline, 'side'),
      },
    ],
    slips: {
      acceptedOpenShape: createOpenFigure(pickOutline(), colors[1]),
      acceptedCurvedSide: createCurvedSideFigure(pickOutline(), colors[2]),
    },
    hidesNumberWords: true,
  };
}
