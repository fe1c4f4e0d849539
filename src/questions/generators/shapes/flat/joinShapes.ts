import {
  addArticle,
  createChoiceAnswer,
  Random,
  type GeneratorContext,
  type Problem,
  type ShapeDiagram,
  type Step,
} from '../../../authoring';
import { pickForm } from '../choosing';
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
import type { FlatKind } from './outlines';

const WHOLE_KINDS: readonly FlatKind[] = [
  'square',
  'rectangle',
  'triangle',
  'circle',
  'hexagon',
  'house',
  'heart',
];

function createPiecesFigure(
  { pieces: [left, right], pieceNames }: Dissection,
  size: FigureSize,
  gap = 0.7,
): ShapeDiagram {
  return createUnletteredFigure({
    polygons: [
      fillOutline(left, 'coral'),
      fillOutline(translateOutline(right, [gap, 0]), 'mint'),
    ],
    size,
    description: pieceNames,
  });
}

function canMake(
  { whole, rearrangements }: Dissection,
  kind: FlatKind,
): boolean {
  return kind === whole || rearrangements.includes(kind);
}

function explainJoin(dissection: Dissection): Step[] {
  const { name } = FLAT_SHAPES[dissection.whole];
  const { pieceNames } = dissection;
  return [
    {
      en: `Push the ${pieceNames.en} together. They make ${addArticle(name.en)}.`,
      zh: `把${pieceNames.zh}推到一起，就拼成了${name.zh}。`,
      diagram: createPiecesFigure(dissection, FIGURE_SIZES.compact, 0),
    },
  ];
}

function pickUnrelatedDissections(
  random: Random,
  { whole }: Dissection,
): Dissection[] {
  return random.pickMany(
    listDissections().filter(other => !canMake(other, whole)),
    3,
  );
}

function askWhole(random: Random, dissection: Dissection): Problem {
  const otherKinds = random.shuffleItems(
    WHOLE_KINDS.filter(kind => !canMake(dissection, kind)),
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
      zh: '想象中间的缝合上了，再用手指沿着外边画一圈。',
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
  const createOption = ({ pieces, pieceNames }: Dissection) =>
    createOutlineFigure(
      pieces[1],
      { en: `one of ${pieceNames.en}`, zh: `${pieceNames.zh}中的一个` },
      { size: FIGURE_SIZES.smallOption },
    );
  // A rectangle and a square are both halves of each other, so only pieces with other corner counts are offered.
  const others = listDissections().filter(
    ({ pieces }) => pieces[1].length !== dissection.pieces[1].length,
  );
  return {
    form: 'missingPiece',
    prompt: {
      en: `Which piece finishes the ${name.en}?`,
      zh: `补上哪一块，就能拼成${name.zh}？`,
    },
    diagram: createUnletteredFigure({
      polygons: [
        { outline: dissection.pieces[1], color: 'yellow', isDashed: true },
        fillOutline(dissection.pieces[0], 'sky'),
      ],
      size: [170, 64],
      description: {
        en: `One of ${dissection.pieceNames.en} is missing.`,
        zh: `${dissection.pieceNames.zh}少了一个。`,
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
      choseWholeNotPiece:
        dissection.whole === 'square'
          ? undefined
          : createSmallOption(dissection.whole),
    },
    hidesNumberWords: true,
  };
}

export function generateJoinShapes(
  random: Random,
  _params: object,
  { level }: GeneratorContext,
): Problem {
  return pickForm(
    random,
    level,
    [askWhole, askMissingPiece],
    [askPieces],
  )(random, random.pickOne(listDissections()));
}
