import { describeMeasures } from '../../../figures/diagrams/common/describeMeasures';
import type { ShapeSegment } from '../../../figures/diagrams/common/shape/shapeDiagram';
import {
  DIMENSION_NAMES,
  SLANTED_SIDE_NAME,
} from '../../../figures/diagrams/common/solid/describeSolid';
import {
  applyColor,
  math,
  toQuantity,
  type Bilingual,
  type Expression,
  type Random,
  type ShapeDiagram,
  type Unit,
} from '../../authoring';

const MEASURE_NAMES = {
  ...DIMENSION_NAMES,
  side: { en: 'side', zh: '边长' },
  slantSide: SLANTED_SIDE_NAME,
  bottomBase: { en: 'bottom base', zh: '下底' },
  roofHeight: { en: 'height of the triangle', zh: '三角形的高' },
  top: { en: 'side opposite the length', zh: '与长相对的边' },
  shortSide: { en: 'side opposite the width', zh: '与宽相对的边' },
};

export interface Measure extends Omit<ShapeSegment, 'label'> {
  name: keyof typeof MEASURE_NAMES;
  /** Null marks the unknown. */
  amount: number | null;
}

export interface MeasuredFigure extends Omit<
  ShapeDiagram,
  'type' | 'description'
> {
  name: Bilingual;
  unit: Unit;
  measures: Measure[];
}

export const HEIGHT_STYLE = {
  isDashed: true,
  color: 'sky',
  weight: 'thin',
} as const;

export function pickOrientation(
  random: Random,
): Pick<ShapeDiagram, 'rotation' | 'isMirrored'> {
  return {
    rotation: random.pickOne([0, 0, 0, 180, 14, -14]),
    isMirrored: random.pickBoolean(),
  };
}

export function markRightAngles(
  ...angleNames: string[]
): ShapeDiagram['angles'] {
  return angleNames.map(vertices => ({ vertices, isRight: true }));
}

export function toMeasureLabel(amount: number | null, unit: Unit): Expression {
  return amount === null ? math`?` : toQuantity(amount, unit);
}

/** A bare length beside a diameter could be taken for the radius, so the label names it. */
function toDiameterLabel(amount: number | null, unit: Unit): Expression {
  return applyColor(
    math`d = ${toMeasureLabel(amount, unit)}`,
    amount === null ? 'yellow' : 'sky',
  );
}

/** A shape whose `measures` are both labeled in the picture and listed in its description. */
export function createMeasuredFigure({
  name,
  unit,
  measures,
  segments = [],
  ...parts
}: MeasuredFigure): ShapeDiagram {
  const labeled = measures.map(({ name: measureName, amount, ...segment }) => ({
    name: MEASURE_NAMES[measureName],
    value:
      measureName === 'diameter'
        ? toDiameterLabel(amount, unit)
        : toMeasureLabel(amount, unit),
    segment,
  }));
  return {
    type: 'shape',
    ...parts,
    segments: [
      ...segments,
      ...labeled.map(({ segment, value }) => ({ ...segment, label: value })),
    ],
    description: labeled.length === 0 ? name : describeMeasures(name, labeled),
  };
}
