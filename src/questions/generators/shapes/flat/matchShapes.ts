import {
  addArticle,
  createChoiceAnswer,
  pickForLevel,
  Random,
  type GeneratorContext,
  type Problem,
  type Step,
} from '../../../authoring';
import {
  createUnletteredFigure,
  FIGURE_SIZES,
  SHAPE_COLORS,
} from '../unletteredFigure';
import {
  createFlatFigure,
  createSmallOption,
  SIMILAR_KINDS,
} from './flatFigures';
import { FLAT_SHAPES } from './flatShapes';
import { constructOutline, type FlatKind } from './outlines';

interface Params {
  kinds: FlatKind[];
  /** Whether the match has another color, and a similar shape is among the options. */
  hasSimilarDistractors: boolean;
}

const OUTLINE_HINT = {
  en: 'Trace around each shape with your finger. Is it round or pointy?',
  zh: '用手指沿着每个图形的边画一画，是圆圆的还是尖尖的？',
};

function explainMatch(kind: FlatKind): Step[] {
  const { name } = FLAT_SHAPES[kind];
  return [
    {
      en: `We need ${addArticle(name.en)}. This one is ${addArticle(name.en)}, so it matches.`,
      zh: `要找的是${name.zh}。这个也是${name.zh}，它们的形状一样。`,
    },
  ];
}

function askMatch(
  random: Random,
  { kinds, hasSimilarDistractors }: Params,
): Problem {
  const [kind, ...otherKinds] = random.pickMany(kinds, 4);
  const colors = random.shuffleItems(SHAPE_COLORS);
  const [sameColor, second, third, match] = [...otherKinds, kind].map(
    (optionKind, index) =>
      createFlatFigure(optionKind, {
        color: colors[hasSimilarDistractors ? index : 0],
        size: FIGURE_SIZES.smallOption,
      }),
  );
  return {
    form: 'match',
    prompt: {
      en: 'Tap the one with the same shape.',
      zh: '点一点和它形状一样的图形。',
    },
    diagram: createFlatFigure(kind, { color: colors[0] }),
    answer: createChoiceAnswer(match, [sameColor, second, third]),
    hint: OUTLINE_HINT,
    steps: explainMatch(kind),
    slips: {
      matchedColorNotShape: hasSimilarDistractors ? sameColor : undefined,
    },
    identity: `match ${kind}`,
  };
}

function askHole(
  random: Random,
  { kinds, hasSimilarDistractors }: Params,
): Problem {
  const [kind, ...otherKinds] = random.pickMany(kinds, 4);
  const similarKind = hasSimilarDistractors ? SIMILAR_KINDS[kind] : undefined;
  return {
    form: 'hole',
    prompt: {
      en: 'Which piece fits the hole?',
      zh: '哪一块正好能放进这个洞里？',
    },
    diagram: createUnletteredFigure({
      polygons: [{ outline: constructOutline(kind), isDashed: true }],
      size: FIGURE_SIZES.smallOption,
      description: FLAT_SHAPES[kind].appearance,
    }),
    answer: createChoiceAnswer(
      createSmallOption(kind),
      otherKinds.map(createSmallOption),
    ),
    hint: OUTLINE_HINT,
    steps: explainMatch(kind),
    slips: {
      confusedSimilarShapes: similarKind && createSmallOption(similarKind),
    },
    identity: `hole ${kind}`,
  };
}

function askOddOneOut(random: Random, { kinds }: Params): Problem {
  const [oddKind, commonKind] = random.pickMany(kinds, 2);
  const [oddColor, ...colors] = random.pickMany(SHAPE_COLORS, 4);
  const oddFigure = createFlatFigure(oddKind, { color: oddColor });
  const [odd, common] = [
    FLAT_SHAPES[oddKind].name,
    FLAT_SHAPES[commonKind].name,
  ];
  return {
    form: 'oddOneOut',
    prompt: {
      en: 'One shape is not like the others. Tap it.',
      zh: '有一个图形的形状和别的不一样，点一点它。',
    },
    answer: createChoiceAnswer(
      oddFigure,
      colors.map(color => createFlatFigure(commonKind, { color })),
    ),
    hint: OUTLINE_HINT,
    steps: [
      {
        en: `Each of the others is ${addArticle(common.en)}. The ${odd.en} is different.`,
        zh: `别的都是${common.zh}，只有这个是${odd.zh}。`,
      },
    ],
    identity: `odd ${oddKind} ${commonKind}`,
  };
}

export function generateMatchShapes(
  random: Random,
  params: Params,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askMatch, askHole],
    [askOddOneOut],
  )(random, params);
}
