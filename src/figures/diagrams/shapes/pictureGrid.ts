import type { ChalkColor } from '../../../types/chalk';
import type { Language } from '../../../types/language';
import {
  joinAsList,
  joinSentences,
  text,
  type Sentence,
} from '../../../wording/text';
import { drawArrow, drawGlyph, drawLabel } from '../../draw';
import { createScene, type Scene, type SceneElement } from '../../scene';
import type { PicturedNoun } from '../common/counters';

/** Pictured things in rows, from top to bottom and left to right. */
interface PictureGridDiagram {
  type: 'pictureGrid';
  rows: PicturedNoun[][];
  /** Adds each thing's name and an arrow that points north. */
  isMap?: boolean;
}

const MAP_COLORS: readonly ChalkColor[] = [
  'yellow',
  'sky',
  'coral',
  'mint',
  'lilac',
];
const MAP_CELL = { width: 72, height: 66, glyphSize: 30 };
const PLAIN_CELL = { width: 58, height: 50, glyphSize: 44 };

function drawNorthArrow(x: number, language: Language): SceneElement[] {
  return [
    drawLabel({ en: 'N', zh: '北' }, [x, -6], language),
    ...drawArrow([
      [x, 44],
      [x, 8],
    ]),
  ];
}

export function drawPictureGrid(
  { rows, isMap }: PictureGridDiagram,
  language: Language,
): Scene {
  const { width, height, glyphSize } = isMap ? MAP_CELL : PLAIN_CELL;
  const cells = rows.flatMap((row, rowIndex) =>
    row.map((noun, columnIndex) => ({
      noun,
      x: columnIndex * width,
      y: rowIndex * height,
    })),
  );
  const glyphs = cells.map(({ noun, x, y }, index) =>
    drawGlyph(noun.icon, [x, y], glyphSize, {
      color: isMap ? MAP_COLORS[index % MAP_COLORS.length] : undefined,
    }),
  );
  if (!isMap) {
    return createScene(glyphs);
  }
  return createScene([
    ...glyphs,
    ...cells.map(({ noun, x, y }) =>
      drawLabel({ en: noun.one, zh: noun.zh }, [x, y + 25], language, {
        fontSize: 13,
      }),
    ),
    ...drawNorthArrow((rows[0].length - 0.25) * width, language),
  ]);
}

export function describePictureGrid({
  rows,
  isMap,
}: PictureGridDiagram): Sentence {
  const listNames = (nouns: PicturedNoun[]) =>
    joinAsList(nouns.map(({ one, zh }) => ({ en: one, zh })));
  if (rows[0].length === 1) {
    const names = listNames(rows.flat());
    return {
      en: text`From top to bottom: ${names.en}.`,
      zh: text`从上到下依次是${names.zh}。`,
    };
  }
  const rowDescriptions = rows.map(listNames).map(names => ({
    en: text`From left to right: ${names.en}.`,
    zh: text`从左到右依次是${names.zh}。`,
  }));
  return joinSentences(
    isMap
      ? [
          {
            en: 'A map with north at the top, row by row from the top.',
            zh: '一张平面图，上方是北。从上往下一行一行看。',
          },
          ...rowDescriptions,
        ]
      : rowDescriptions,
  );
}
