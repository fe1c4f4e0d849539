import { createRange, sumNumbers } from '../../../math/integers';
import type { Language } from '../../../types/language';
import { joinAsList, text, type Sentence } from '../../../wording/text';
import {
  drawGlyph,
  drawPolygon,
  drawValueLabel,
  toLabelSentence,
  translateElements,
} from '../../draw';
import {
  createScene,
  type LabelContent,
  type Scene,
  type SceneElement,
} from '../../scene';
import { listRectCorners } from '../../vectors';

export type LineSection =
  /** One highlighted child, with a label underneath. */
  | { kind: 'child'; label: LabelContent }
  /** Children who can be counted. */
  | { kind: 'visible'; count: number }
  /** Children behind a screen. */
  | { kind: 'hidden'; label?: LabelContent };

/** Children in a line, listed from the front, which a flag marks. */
export interface WaitingLineDiagram {
  type: 'waitingLine';
  sections: readonly LineSection[];
}

const LINE_WIDTH = 276;
const MAX_CELL_WIDTH = 30;
const HIDDEN_CELL_COUNT = 2.4;
const SCREEN_HEIGHT = 38;

function countCells(section: LineSection): number {
  if (section.kind === 'visible') {
    return section.count;
  }
  return section.kind === 'child' ? 1 : HIDDEN_CELL_COUNT;
}

function drawSection(
  section: LineSection,
  cellWidth: number,
  language: Language,
): SceneElement[] {
  // The figure fills less than half of its glyph's width, so neighboring glyphs may overlap.
  const glyphSize = Math.min(48, cellWidth * 2);
  const width = countCells(section) * cellWidth;
  switch (section.kind) {
    case 'visible':
      return createRange(0, section.count - 1).map(index =>
        drawGlyph('human-male', [(index + 0.5) * cellWidth, 0], glyphSize, {
          color: 'sky',
        }),
      );
    case 'child':
      return [
        drawGlyph('human-male', [width / 2, 0], glyphSize, { color: 'coral' }),
        drawValueLabel(
          section.label,
          [width / 2, glyphSize / 2 + 11],
          language,
          { color: 'coral', fontSize: 14 },
        ),
      ];
    case 'hidden':
      return [
        drawPolygon(
          listRectCorners(3, -SCREEN_HEIGHT / 2, width - 6, SCREEN_HEIGHT),
          { color: 'sky', weight: 'thin', isDashed: true },
        ),
        drawValueLabel(section.label ?? '…', [width / 2, 0], language, {
          fontSize: 18,
        }),
      ];
  }
}

export function drawWaitingLine(
  { sections }: WaitingLineDiagram,
  language: Language,
): Scene {
  const cellCounts = sections.map(countCells);
  const cellWidth = Math.min(
    MAX_CELL_WIDTH,
    LINE_WIDTH / sumNumbers(cellCounts),
  );
  return createScene([
    drawGlyph('flag-variant', [-12, 0], 24, { color: 'mint' }),
    ...sections.flatMap((section, index) =>
      translateElements(drawSection(section, cellWidth, language), [
        sumNumbers(cellCounts.slice(0, index)) * cellWidth,
        0,
      ]),
    ),
  ]);
}

function describeSection(section: LineSection): Sentence {
  if (section.kind === 'visible') {
    return joinAsList(
      createRange(1, section.count).map(() => ({ en: 'child', zh: '小朋友' })),
    );
  }
  if (section.label === undefined) {
    return { en: 'some children', zh: '一些小朋友' };
  }
  const { en, zh } = toLabelSentence(section.label);
  return section.kind === 'child'
    ? { en: text`a child labeled ${en}`, zh: text`标着${zh}的小朋友` }
    : { en: text`a hidden group labeled ${en}`, zh: text`标着${zh}的一组人` };
}

export function describeWaitingLine({
  sections,
}: WaitingLineDiagram): Sentence {
  const { en, zh } = joinAsList(sections.map(describeSection));
  return {
    en: text`A line, from the front: ${en}.`,
    zh: text`一支队伍，从前往后是：${zh}。`,
  };
}
