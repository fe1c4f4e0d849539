import type { BarPart } from '../../../figures/diagrams/common/barModel';
import type { LabelContent } from '../../../figures/scene';
import {
  createRange,
  type ChalkColor,
  type Diagram,
  type Rational,
} from '../../authoring';
import type { FractionTerms } from './pickFractions';

type ModelShape = 'bar' | 'pie';

/** One whole for each fraction, in the two operand colors. */
export function createFractionModel(
  shape: ModelShape,
  fractions: readonly FractionTerms[],
): Diagram {
  return {
    type: 'fractionModel',
    shape,
    wholes: fractions.map(({ numerator, denominator }, index) => ({
      partCount: denominator,
      shadedCount: numerator,
      color: index === 0 ? 'sky' : 'coral',
    })),
  };
}

/** As many wholes as it takes to shade `numerator` parts. */
export function createImproperModel(
  shape: ModelShape,
  { numerator, denominator }: FractionTerms,
): Diagram {
  return {
    type: 'fractionModel',
    shape,
    wholes: createRange(0, numerator - 1, denominator).map(shadedBefore => ({
      partCount: denominator,
      shadedCount: Math.min(denominator, numerator - shadedBefore),
    })),
  };
}

/** Equal parts of a bar model. */
export function createUnitParts(
  count: number,
  style: Omit<BarPart, 'size'> = {},
): BarPart[] {
  return createRange(1, count).map(() => ({ size: 1, ...style }));
}

const MAX_UNIT_PART_COUNT = 12;

/** A bar for a whole, with `share` of it marked underneath. `isDivided` draws its equal parts. */
export function createShareBar(
  { numerator, denominator }: Rational,
  wholeLabel: LabelContent,
  partLabel: LabelContent,
  { isDivided = denominator <= MAX_UNIT_PART_COUNT } = {},
): Diagram {
  const createParts = (size: number, color: ChalkColor) =>
    isDivided ? createUnitParts(size, { color }) : [{ size, color }];
  const marked = createParts(numerator, 'coral');
  return {
    type: 'barModel',
    bars: [
      {
        parts: [...marked, ...createParts(denominator - numerator, 'sky')],
        braces: [
          { label: wholeLabel },
          { label: partLabel, span: [0, marked.length - 1], isBelow: true },
        ],
      },
    ],
  };
}

const MAX_PIE_COUNT = 4;

/** `count` pies that each show `fraction`; undefined when that many would be too small to read. */
export function createRepeatedPies(
  { numerator, denominator }: FractionTerms,
  count: number,
): Diagram | undefined {
  if (count > MAX_PIE_COUNT) {
    return undefined;
  }
  return {
    type: 'fractionModel',
    shape: 'pie',
    wholes: createRange(1, count).map(() => ({
      partCount: denominator,
      shadedCount: numerator,
    })),
  };
}
