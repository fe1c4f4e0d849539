import {
  createNumberAnswer,
  createRange,
  defineNoun,
  joinAsList,
  joinValues,
  listRectCorners,
  math,
  pickForLevel,
  Random,
  text,
  toQuantity,
  type GeneratorContext,
  type Point,
  type Problem,
  type ShapeDiagram,
} from '../../../authoring';
import {
  createUnletteredFigure,
  fillOutline,
  translateOutline,
  type FigureParts,
  type FigurePolygon,
} from '../unletteredFigure';
import { BASIC_KINDS, describeFeatures, type BasicKind } from './basicShapes';
import { FLAT_SHAPES } from './flatShapes';
import { constructCircle, toPoints } from './outlines';

interface Params {
  maxColumnCount: number;
}

interface Piece {
  kind: BasicKind;
  outline: Point[];
}

const CAR_SPACING = 3.6;
const WALL_ROW_COUNT = 4;

/** A rectangle on two wheels, with one or two loads that do not touch each other. */
function pickTrainCar(random: Random, carIndex: number): Piece[] {
  const left = carIndex * CAR_SPACING;
  const loads = random.pickOne([[1], [0.25, 1.75]]).map<Piece>(offset => {
    const kind = random.pickOne([
      'triangle',
      'triangle',
      'square',
      'square',
      'circle',
    ]);
    const outlines = {
      triangle: toPoints([0, 0, 1.2, 0, 0.6, 1.2]),
      square: listRectCorners(0, 0, 1.2, 1.2),
      circle: constructCircle([0.6, 0.6], 0.6),
    };
    return {
      kind,
      outline: translateOutline(outlines[kind], [left + offset, 1.45]),
    };
  });
  return [
    { kind: 'rectangle', outline: listRectCorners(left, 0, 3.2, 1.3) },
    ...[0.75, 2.45].map<Piece>(offset => ({
      kind: 'circle',
      outline: constructCircle([left + offset, -0.62], 0.5),
    })),
    ...loads,
  ];
}

function createTrainFigure(
  pieces: Piece[],
  highlightedKind?: BasicKind,
): ShapeDiagram {
  const names = joinAsList(pieces.map(({ kind }) => FLAT_SHAPES[kind].name));
  return createUnletteredFigure({
    polygons: pieces.map(({ kind, outline }) =>
      kind === highlightedKind
        ? fillOutline(outline, 'yellow')
        : { outline, color: 'sky' },
    ),
    size: [280, 96],
    description: {
      en: text`A train made of shapes: ${names.en}.`,
      zh: text`用图形拼成的小火车：${names.zh}。`,
    },
  });
}

function askPieceCount(random: Random, { maxColumnCount }: Params): Problem {
  const pieces = createRange(1, random.pickInteger(2, maxColumnCount)).flatMap(
    index => pickTrainCar(random, index),
  );
  // Rectangles are never asked for, because the squares are rectangles too.
  const kind = random.pickOne(
    BASIC_KINDS.filter(
      other =>
        other !== 'rectangle' && pieces.some(piece => piece.kind === other),
    ),
  );
  const { name } = FLAT_SHAPES[kind];
  const count = pieces.filter(piece => piece.kind === kind).length;
  const total = toQuantity(count, defineNoun(name.en, '个', name.zh));
  return {
    form: 'pieceCount',
    prompt: {
      en: `How many ${name.en}s are in this train?`,
      zh: `这列小火车里有几个${name.zh}？`,
    },
    diagram: createTrainFigure(pieces),
    answer: createNumberAnswer(count),
    hint: {
      en: 'Go car by car, and touch each one as you count it.',
      zh: '一节一节地找，找到一个就点着数一个。',
    },
    steps: [
      describeFeatures(kind),
      {
        en: text`The train has ${total}.`,
        zh: text`小火车里一共有${total}。`,
        diagram: createTrainFigure(pieces, kind),
      },
    ],
    slips: { countedEveryShape: pieces.length },
  };
}

function askTriangleCount(random: Random, { maxColumnCount }: Params): Problem {
  const squares = createRange(1, random.pickInteger(2, maxColumnCount)).flatMap(
    column =>
      createRange(1, random.pickInteger(1, 2)).map(row =>
        listRectCorners(column, row, 1, 1),
      ),
  );
  const total = 2 * squares.length;
  const parts: FigureParts = {
    polygons: [
      ...squares.map(outline => ({ outline })),
      fillOutline(squares[0].slice(0, 3), 'yellow'),
    ],
    size: [200, 88],
    description: {
      en: text`A figure of ${squares.length} squares. A yellow triangle covers half of one square.`,
      zh: text`由${squares.length}个正方形拼成的图形，黄色三角形正好盖住半个正方形。`,
    },
  };
  return {
    form: 'triangleCount',
    prompt: {
      en: 'How many yellow triangles in all would cover this figure?',
      zh: '铺满整个图形，一共要用几个黄色三角形？',
    },
    diagram: createUnletteredFigure(parts),
    answer: createNumberAnswer(total),
    hint: {
      en: 'First think how many triangles cover one square.',
      zh: '先想一想：铺满一个正方形要用几个三角形？',
    },
    steps: [
      {
        en: 'Two triangles cover each square.',
        zh: '每个正方形要用两个三角形。',
        diagram: createUnletteredFigure({
          ...parts,
          segments: squares.slice(1).map(corners => ({
            ends: [corners[0], corners[2]],
            color: 'yellow',
          })),
        }),
      },
      {
        en: text`Add them up for all ${squares.length} squares.`,
        zh: text`把${squares.length}个正方形要用的加起来。`,
        equation: math`${joinValues(
          squares.map(() => 2),
          '+',
        )} = ${total}`,
      },
    ],
    slips: { countedSquaresNotTriangles: squares.length },
  };
}

function askMissingTiles(random: Random, { maxColumnCount }: Params): Problem {
  const columnCount = maxColumnCount + 3;
  const holes = [2, 1].map(row => ({
    row,
    start: random.pickInteger(1, 2),
    length: random.pickInteger(2, maxColumnCount),
  }));
  const cells = createRange(0, WALL_ROW_COUNT - 1).flatMap(row =>
    createRange(0, columnCount - 1).map(column => ({
      outline: listRectCorners(column, row, 1, 1),
      isMissing: holes.some(
        hole =>
          hole.row === row &&
          column >= hole.start &&
          column < hole.start + hole.length,
      ),
    })),
  );
  const [upper, lower] = holes.map(hole => hole.length);
  const tiles = cells
    .filter(cell => !cell.isMissing)
    .map(cell => fillOutline(cell.outline, 'coral'));
  const gaps = cells
    .filter(cell => cell.isMissing)
    .map<FigurePolygon>(({ outline }) => ({ outline, color: 'yellow' }));
  const description = {
    en: text`A wall of square tiles. A full row has ${columnCount}. The two middle rows have only ${columnCount - upper} and ${columnCount - lower}.`,
    zh: text`一面方砖墙，完整的一行有${columnCount}块，中间两行分别只有${columnCount - upper}块和${columnCount - lower}块。`,
  };
  const createWall = (polygons: FigurePolygon[]) =>
    createUnletteredFigure({ polygons, size: [220, 104], description });
  return {
    form: 'missingTiles',
    prompt: {
      en: 'How many square tiles are missing from the wall?',
      zh: '墙上缺了几块正方形的砖？',
    },
    diagram: createWall(tiles),
    answer: createNumberAnswer(upper + lower),
    hint: {
      en: 'Imagine the lines going on across the hole. Count row by row.',
      zh: '想象把砖缝接着画下去，再一行一行地数。',
    },
    steps: [
      {
        en: 'Draw in the missing tiles.',
        zh: '把缺的砖画出来。',
        diagram: createWall([...tiles, ...gaps]),
      },
      {
        en: 'Add the tiles missing from each row.',
        zh: '把每行缺的块数加起来。',
        equation: math`${upper} + ${lower} = ${upper + lower}`,
      },
    ],
  };
}

export function generateComposeShapes(
  random: Random,
  params: Params,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askPieceCount, askTriangleCount],
    [askMissingTiles],
  )(random, params);
}
