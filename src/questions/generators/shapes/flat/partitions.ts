import {
  createRange,
  listArcPoints,
  listRectCorners,
  Random,
  rotatePoint,
  text,
  type Point,
  type ShapeDiagram,
} from '../../../authoring';
import {
  createUnletteredFigure,
  FIGURE_SIZES,
  type FigureSize,
} from '../unletteredFigure';
import { FLAT_SHAPES } from './flatShapes';
import { toPoints } from './outlines';

export type PartitionStyle =
  'sectors' | 'columns' | 'rows' | 'diagonals' | 'grid';

interface Partition {
  style: PartitionStyle;
  partCount: number;
  isEqual: boolean;
  shadedCount?: number;
}

/** Where the cuts of a clearly unequal partition fall, as ratios of the whole, by part count. */
const UNEQUAL_CUTS: Record<number, number[]> = {
  2: [0, 0.36, 1],
  3: [0, 0.16, 0.44, 1],
  4: [0, 0.12, 0.3, 0.58, 1],
};

const WHOLE_KINDS = {
  sectors: 'circle',
  columns: 'rectangle',
  rows: 'square',
  diagonals: 'square',
  grid: 'rectangle',
} as const;

/** The styles that can cut a shape into `partCount` parts. */
export function listPartitionStyles(
  partCount: number,
  isEqual: boolean,
): PartitionStyle[] {
  const styles: PartitionStyle[] = ['sectors', 'columns', 'rows'];
  return isEqual && partCount % 2 === 0
    ? [...styles, 'diagonals', 'grid']
    : styles;
}

function listPartOutlines({ style, partCount, isEqual }: Partition): Point[][] {
  const cuts = isEqual
    ? createRange(0, partCount).map(index => index / partCount)
    : UNEQUAL_CUTS[partCount];
  return cuts.slice(1).map((end, index): Point[] => {
    const start = cuts[index];
    switch (style) {
      case 'sectors':
        return [
          [0, 0],
          ...listArcPoints([0, 0], 1, 90 + 360 * start, 90 + 360 * end),
        ];
      case 'columns':
        return listRectCorners(start, 0, end - start, 0.55);
      case 'rows':
        return listRectCorners(0, start, 1, end - start);
      case 'diagonals':
        return toPoints(
          partCount === 2 ? [1, 1, -1, 1, -1, -1] : [1, 1, -1, 1, 0, 0],
        ).map(point => rotatePoint(point, 360 * start));
      case 'grid':
        return listRectCorners(
          Math.floor(index / 2) * 1.5,
          index % 2,
          6 / partCount,
          1,
        );
    }
  });
}

export function createPartitionFigure(
  partition: Partition,
  size: FigureSize = FIGURE_SIZES.option,
): ShapeDiagram {
  const { style, partCount, isEqual, shadedCount = 0 } = partition;
  const { name } = FLAT_SHAPES[WHOLE_KINDS[style]];
  const shading =
    shadedCount > 0
      ? {
          en: text`, with ${shadedCount} shaded`,
          zh: text`，其中${shadedCount}份涂色`,
        }
      : { en: '', zh: '' };
  return createUnletteredFigure({
    polygons: listPartOutlines(partition).map((outline, index) => ({
      outline,
      weight: 'thin',
      fill: index < shadedCount ? 'sky' : undefined,
    })),
    size,
    description: {
      en: text`a ${name.en} in ${partCount} parts of ${isEqual ? 'the same size' : 'different sizes'}${shading.en}`,
      zh: text`${name.zh}分成大小${isEqual ? '相同' : '不同'}的${partCount}份${shading.zh}`,
    },
  });
}

export function pickPartition(
  random: Random,
  partCount: number,
  isEqual: boolean,
  shadedCount?: number,
): Partition {
  return {
    style: random.pickOne(listPartitionStyles(partCount, isEqual)),
    partCount,
    isEqual,
    shadedCount,
  };
}

export const EQUAL_PARTS_HINT = {
  en: 'Count the parts, and check whether they are all the same size.',
  zh: '数一数分成了几份，再看看每份是不是一样大。',
};
