import { createRange } from '../../../math/integers';
import { joinAsList, text, type Sentence } from '../../../wording/text';
import { drawDot, drawLine } from '../../draw';
import { createScene, type Scene } from '../../scene';

/** A square of dots split into L-shaped layers of 1, 3, 5, … dots. */
interface LayeredSquareDiagram {
  type: 'layeredSquare';
  layerCount: number;
}

const DOT_SPACING = 24;
const DOT_RADIUS = 6;
const LAYER_COLORS = ['yellow', 'sky', 'coral', 'mint'] as const;

export function drawLayeredSquare({ layerCount }: LayeredSquareDiagram): Scene {
  const indexes = createRange(0, layerCount - 1);
  const dots = indexes.flatMap(row =>
    indexes.map(column =>
      drawDot(
        [(column + 0.5) * DOT_SPACING, -(row + 0.5) * DOT_SPACING],
        LAYER_COLORS[Math.max(row, column) % LAYER_COLORS.length],
        DOT_RADIUS,
      ),
    ),
  );
  const dividers = indexes.slice(1).map(index => {
    const offset = index * DOT_SPACING;
    return drawLine(
      [
        [0, -offset],
        [offset, -offset],
        [offset, 0],
      ],
      { color: 'dim', weight: 'thin' },
    );
  });
  return createScene([...dots, ...dividers]);
}

export function describeLayeredSquare({
  layerCount,
}: LayeredSquareDiagram): Sentence {
  const sizes = joinAsList(createRange(1, 2 * layerCount - 1, 2));
  return {
    en: text`A square is built out from one corner in layers of ${sizes.en} dots.`,
    zh: text`一个正方形点阵从一个角开始一层层向外扩大，各层的点数依次是${sizes.zh}。`,
  };
}
