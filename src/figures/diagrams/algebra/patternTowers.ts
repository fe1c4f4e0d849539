import { createRange } from '../../../math/integers';
import { toQuantity } from '../../../math/values';
import type { Language } from '../../../types/language';
import { joinAsList, type Sentence } from '../../../wording/text';
import { drawPolygon, fillPolygon } from '../../draw';
import { createScene, type Scene, type SceneElement } from '../../scene';
import { listRectCorners } from '../../vectors';
import { drawGap, GAP_NAME } from './patternGap';

interface PatternTowersDiagram {
  type: 'patternTowers';
  /** The blocks in each tower. Null is a missing tower. */
  heights: (number | null)[];
  /** Reserves room for this many blocks, so that options stand on one baseline. */
  frameHeight?: number;
}

export const BLOCK = {
  one: 'block',
  other: 'blocks',
  measureWord: '块',
  zh: '积木',
};

const BLOCK_WIDTH = 30;
const BLOCK_HEIGHT = 20;
const TOWER_SPACING = 58;
const GAP_SIZE = 36;

function drawTower(height: number, centerX: number): SceneElement[] {
  return createRange(1, height).flatMap(level => {
    const corners = listRectCorners(
      centerX - BLOCK_WIDTH / 2,
      -level * BLOCK_HEIGHT,
      BLOCK_WIDTH,
      BLOCK_HEIGHT,
    );
    return [
      fillPolygon(corners, 'sky', 'tint'),
      drawPolygon(corners, { color: 'sky', weight: 'thin' }),
    ];
  });
}

export function drawPatternTowers(
  { heights, frameHeight = 0 }: PatternTowersDiagram,
  language: Language,
): Scene {
  return createScene(
    heights.flatMap((height, index) =>
      height === null
        ? drawGap([index * TOWER_SPACING, -GAP_SIZE / 2], GAP_SIZE, language)
        : drawTower(height, index * TOWER_SPACING),
    ),
    { left: 0, right: 0, top: -frameHeight * BLOCK_HEIGHT, bottom: 0 },
  );
}

export function describePatternTowers({
  heights,
}: PatternTowersDiagram): Sentence {
  return joinAsList(
    heights.map(height =>
      height === null ? GAP_NAME : toQuantity(height, BLOCK),
    ),
  );
}
