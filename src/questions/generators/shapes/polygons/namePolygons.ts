import {
  addArticle,
  constructRegularPolygon,
  createChoiceAnswer,
  createNumberAnswer,
  math,
  pickForLevel,
  pickPeople,
  Random,
  text,
  type GeneratorContext,
  type Point,
  type Problem,
  type Step,
} from '../../../authoring';
import {
  createCountedFigure,
  createPolygonFigure,
  pickPolygonFigure,
} from '../flat/flatFigures';
import { pickIrregularOutline } from '../flat/outlines';
import { FIGURE_SIZES, SHAPE_COLORS } from '../unletteredFigure';
import { explainPolygonName, POLYGON_NAMES } from './polygonNames';

interface Params {
  sideCounts: number[];
}

const CONFUSED_SIDE_COUNTS: Record<number, number | undefined> = {
  5: 6,
  6: 5,
  8: 6,
};

const CORNERS_HINT = {
  en: 'A polygon is named for its number of sides. It has as many corners as sides.',
  zh: '多边形是按边的条数来命名的，角的个数和边的条数一样多。',
};

const PICTURE_HINT = {
  en: 'Count the sides. In these names, tri means three, quad four, penta five, hexa six and octa eight.',
  zh: '按顺序数一数有几条边。多边形是按边的条数来命名的。',
};

function createNameChoices([sideCount, ...otherCounts]: number[]) {
  const confusedCount = CONFUSED_SIDE_COUNTS[sideCount];
  return {
    answer: createChoiceAnswer(
      POLYGON_NAMES[sideCount],
      otherCounts.map(count => POLYGON_NAMES[count]),
    ),
    slips: {
      confusedPolygonNames: confusedCount && POLYGON_NAMES[confusedCount],
    },
  };
}

function explainSideCount(outline: Point[]): Step {
  return {
    en: text`This shape has ${outline.length} sides.`,
    zh: text`这个图形有${outline.length}条边。`,
    diagram: createCountedFigure(outline, 'side'),
  };
}

function askName(random: Random, sideCounts: number[]): Problem {
  const outline = pickIrregularOutline(random, sideCounts[0]);
  return {
    form: 'name',
    prompt: { en: 'What is this polygon called?', zh: '这个图形叫什么？' },
    diagram: createPolygonFigure(
      outline,
      random.pickOne(SHAPE_COLORS),
      FIGURE_SIZES.question,
    ),
    ...createNameChoices(sideCounts),
    hint: PICTURE_HINT,
    steps: [explainSideCount(outline), explainPolygonName(outline.length)],
  };
}

function askPicture(
  random: Random,
  [sideCount, ...otherCounts]: number[],
): Problem {
  const name = POLYGON_NAMES[sideCount];
  const outline = pickIrregularOutline(random, sideCount);
  return {
    form: 'picture',
    prompt: {
      en: `Which shape is ${addArticle(name.en)}?`,
      zh: `哪个图形是${name.zh}？`,
    },
    answer: createChoiceAnswer(
      createPolygonFigure(outline, random.pickOne(SHAPE_COLORS)),
      otherCounts.map(count => pickPolygonFigure(random, count)),
    ),
    hint: PICTURE_HINT,
    steps: [explainPolygonName(sideCount), explainSideCount(outline)],
  };
}

function askFromCorners(random: Random, sideCounts: number[]): Problem {
  const [sideCount] = sideCounts;
  const [person] = pickPeople(random, 1);
  return {
    form: 'fromCorners',
    prompt: {
      en: text`${person.name} draws a closed shape with straight sides and ${sideCount} corners. What is it called?`,
      zh: text`${person.name}用线段围成了一个有${sideCount}个角的图形。它叫什么？`,
    },
    ...createNameChoices(sideCounts),
    hint: CORNERS_HINT,
    steps: [
      explainSideCount(constructRegularPolygon(sideCount)),
      explainPolygonName(sideCount),
    ],
  };
}

function askTotalSides(
  _random: Random,
  [firstCount, secondCount]: number[],
): Problem {
  const [first, second] = [
    POLYGON_NAMES[firstCount],
    POLYGON_NAMES[secondCount],
  ];
  const total = firstCount + secondCount;
  return {
    form: 'totalSides',
    prompt: {
      en: `How many sides do ${addArticle(first.en)} and ${addArticle(second.en)} have in all?`,
      zh: `一个${first.zh}和一个${second.zh}一共有多少条边？`,
    },
    answer: createNumberAnswer(total),
    hint: {
      en: 'Each name tells you a number of sides. Add the two numbers.',
      zh: '先想每个图形各有几条边，再加起来。',
    },
    steps: [
      explainPolygonName(firstCount),
      explainPolygonName(secondCount),
      {
        en: 'Add the sides.',
        zh: '把边数加起来。',
        equation: math`${firstCount} + ${secondCount} = ${total}`,
      },
    ],
  };
}

export function generateNamePolygons(
  random: Random,
  { sideCounts }: Params,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askName, askPicture],
    [askFromCorners, askTotalSides],
  )(random, random.shuffleItems(sideCounts));
}
