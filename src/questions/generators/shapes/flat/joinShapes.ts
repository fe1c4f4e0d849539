import {
  addArticle,
  createChoiceAnswer,
  pickForLevel,
  Random,
  type GeneratorContext,
  type Problem,
  type ShapeDiagram,
  type Step,
} from '../../../authoring';
import {
  createUnletteredFigure,
  FIGURE_SIZES,
  fillOutline,
  translateOutline,
  type FigureSize,
} from '../unletteredFigure';
import { listDissections, type Dissection } from './dissections';
import { createOutlineFigure, createSmallOption } from './flatFigures';
import { FLAT_SHAPES } from './flatShapes';
import { constructOutline, type FlatKind } from './outlines';

const WHOLE_KINDS: readonly FlatKind[] = [
  'square',
  'rectangle',
  'triangle',
  'circle',
  'hexagon',
  'house',
  'heart',
];

function describePair({ pieceName }: Dissection) {
  return { en: `two ${pieceName.en}s`, zh: `两个${pieceName.zh}` };
}

function createPiecesFigure(
  dissection: Dissection,
  size: FigureSize,
  gap = 0.7,
): ShapeDiagram {
  const [left, right] = dissection.pieces;
  return createUnletteredFigure({
    polygons: [
      fillOutline(left, 'coral'),
      fillOutline(translateOutline(right, [gap, 0]), 'mint'),
    ],
    size,
    description: describePair(dissection),
  });
}

function canComposeShape(
  { whole, rearrangements }: Dissection,
  kind: FlatKind,
): boolean {
  return kind === whole || rearrangements.includes(kind);
}

function explainJoin(dissection: Dissection): Step[] {
  const { name } = FLAT_SHAPES[dissection.whole];
  const pair = describePair(dissection);
  return [
    {
      en: `Push the ${pair.en} together. They make ${addArticle(name.en)}.`,
      zh: `把${pair.zh}推到一起，就拼成了${name.zh}。`,
      diagram: createPiecesFigure(dissection, FIGURE_SIZES.compact, 0),
    },
  ];
}

function pickUnrelatedDissections(
  random: Random,
  { whole }: Dissection,
): Dissection[] {
  return random.pickMany(
    listDissections().filter(other => !canComposeShape(other, whole)),
    3,
  );
}

function askWhole(random: Random, dissection: Dissection): Problem {
  const otherKinds = random.shuffleItems(
    WHOLE_KINDS.filter(kind => !canComposeShape(dissection, kind)),
  );
  const isSquarePair =
    dissection.whole === 'rectangle' && otherKinds.includes('square');
  return {
    form: 'whole',
    prompt: {
      en: 'Push the two pieces together. What do they make?',
      zh: '把这两块推到一起，能拼成哪个图形？',
    },
    diagram: createPiecesFigure(dissection, [170, 70]),
    answer: createChoiceAnswer(
      createSmallOption(dissection.whole),
      otherKinds.map(createSmallOption),
    ),
    hint: {
      en: 'Imagine the gap closing. Trace around the outside of both pieces.',
      zh: '想象两块紧紧挨在一起，再用手指沿着外边画一圈。',
    },
    steps: explainJoin(dissection),
    slips: {
      chosePieceNotWhole: isSquarePair
        ? createSmallOption('square')
        : undefined,
    },
  };
}

function askPieces(random: Random, dissection: Dissection): Problem {
  const createOption = (option: Dissection) =>
    createPiecesFigure(option, FIGURE_SIZES.smallOption);
  return {
    form: 'pieces',
    prompt: {
      en: 'Which two pieces make this shape?',
      zh: '哪两块能拼成这个图形？',
    },
    diagram: createSmallOption(dissection.whole),
    answer: createChoiceAnswer(
      createOption(dissection),
      pickUnrelatedDissections(random, dissection).map(createOption),
    ),
    hint: {
      en: 'Imagine pushing each pair together.',
      zh: '想一想：把每组的两块推到一起，会是什么样子？',
    },
    steps: explainJoin(dissection),
  };
}

function askMissingPiece(random: Random, dissection: Dissection): Problem {
  const { name } = FLAT_SHAPES[dissection.whole];
  const createOption = ({ pieces, pieceName }: Dissection) =>
    createOutlineFigure(
      pieces[1],
      { en: addArticle(pieceName.en), zh: pieceName.zh },
      { size: FIGURE_SIZES.smallOption },
    );
  // Options are not drawn to one scale, so every distractor has another vertex count than the gap.
  const vertexCount = dissection.pieces[1].length;
  const others = listDissections().filter(
    ({ pieces }) => pieces[1].length !== vertexCount,
  );
  // A whole square would duplicate the square piece among `others`.
  const isWholeOffered =
    dissection.whole !== 'square' &&
    constructOutline(dissection.whole).length !== vertexCount;
  return {
    form: 'missingPiece',
    prompt: {
      en: `Which piece fills the gap in the ${name.en}?`,
      zh: `这个${name.zh}缺了哪一块？`,
    },
    diagram: createUnletteredFigure({
      polygons: [
        { outline: dissection.pieces[1], color: 'yellow', isDashed: true },
        fillOutline(dissection.pieces[0], 'sky'),
      ],
      size: [170, 64],
      description: {
        en: `The gap is shaped like ${addArticle(dissection.pieceName.en)}.`,
        zh: `缺的部分是一个${dissection.pieceName.zh}。`,
      },
    }),
    answer: createChoiceAnswer(
      createOption(dissection),
      random.pickMany(others, 3).map(createOption),
    ),
    hint: {
      en: 'Trace the dashed line. Which piece has that shape?',
      zh: '沿着虚线画一画，哪一块和它形状一样？',
    },
    steps: explainJoin(dissection),
    slips: {
      choseWholeNotPiece: isWholeOffered
        ? createSmallOption(dissection.whole)
        : undefined,
    },
    hidesNumberWords: true,
  };
}

export function generateJoinShapes(
  random: Random,
  _params: object,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askWhole, askMissingPiece],
    [askPieces],
  )(random, random.pickOne(listDissections()));
}
