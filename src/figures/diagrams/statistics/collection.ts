import type { ChalkColor } from '../../../types/chalk';
import { joinAsList, type Sentence } from '../../../wording/text';
import { drawGlyph } from '../../draw';
import { createScene, type Scene } from '../../scene';
import type { PicturedNoun } from '../common/counters';

export interface CollectionItem {
  noun: PicturedNoun;
  color: ChalkColor;
  size?: 'big' | 'small';
  isUpsideDown?: boolean;
}

/** Unsorted things in rows. */
export interface CollectionDiagram {
  type: 'collection';
  items: readonly CollectionItem[];
}

const MAX_WIDTH = 288;
const MAX_HEIGHT = 150;
const MAX_CELL_SIZE = 84;
const MAX_COLUMN_COUNT = 7;
const SIZE_WORDS = {
  big: { en: 'big ', zh: '大的' },
  small: { en: 'small ', zh: '小的' },
};

function describeItem({ noun, size, isUpsideDown }: CollectionItem) {
  const sizeWord = size ? SIZE_WORDS[size] : { en: '', zh: '' };
  return {
    en: `${sizeWord.en}${isUpsideDown ? 'upside-down ' : ''}${noun.one}`,
    zh: `${sizeWord.zh}${isUpsideDown ? '倒着的' : ''}${noun.zh}`,
  };
}

export function drawCollection({ items }: CollectionDiagram): Scene {
  const rowCount = Math.ceil(items.length / MAX_COLUMN_COUNT);
  const columnCount = Math.ceil(items.length / rowCount);
  const cellSize = Math.min(
    MAX_CELL_SIZE,
    MAX_WIDTH / columnCount,
    MAX_HEIGHT / rowCount,
  );
  const kinds = items.map(item => describeItem(item).en);
  const glyphs = items.map(({ noun, color, size, isUpsideDown }, index) =>
    drawGlyph(
      noun.icon,
      [
        ((index % columnCount) + 0.5) * cellSize,
        (Math.floor(index / columnCount) + 0.5) * cellSize,
      ],
      cellSize * (size === 'small' ? 0.45 : 0.9),
      {
        color,
        rotation: isUpsideDown ? 180 : undefined,
        countGroup: items.length > 1 ? kinds.indexOf(kinds[index]) : undefined,
      },
    ),
  );
  return createScene(glyphs, {
    left: 0,
    top: 0,
    right: columnCount * cellSize,
    bottom: rowCount * cellSize,
  });
}

export function describeCollection({ items }: CollectionDiagram): Sentence {
  return joinAsList(items.map(describeItem));
}
