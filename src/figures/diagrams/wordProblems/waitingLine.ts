import { createRange, sumNumbers } from '../../../math/integers';
import type { ChalkColor } from '../../../types/chalk';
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
import type { PicturedNoun } from '../common/counters';

export type LineSection =
  /** One member, with a label underneath. */
  | { kind: 'highlighted'; label: LabelContent }
  /** Members that can be counted. */
  | { kind: 'visible'; count: number }
  /** Members behind a screen. */
  | { kind: 'hidden'; label?: LabelContent };

/** Members of a line, listed from the front, which a flag marks. */
export interface WaitingLineDiagram {
  type: 'waitingLine';
  noun: PicturedNoun;
  sections: readonly LineSection[];
}

const LINE_WIDTH = 276;
const MAX_CELL_WIDTH = 44;
const HIDDEN_CELL_COUNT = 1.7;
const SCREEN_HEIGHT = 38;

function countCells(section: LineSection): number {
  if (section.kind === 'visible') {
    return section.count;
  }
  return section.kind === 'highlighted' ? 1 : HIDDEN_CELL_COUNT;
}

function drawSection(
  section: LineSection,
  { icon }: PicturedNoun,
  cellWidth: number,
  language: Language,
): SceneElement[] {
  // A standing person fills less than half of the glyph's width, so those glyphs may overlap.
  const glyphSize = Math.min(48, cellWidth * (icon === 'human-male' ? 2 : 1));
  const width = countCells(section) * cellWidth;
  // The icons face right, and the front of the line is at the left.
  const drawMember = (x: number, color: ChalkColor) =>
    drawGlyph(icon, [x, 0], glyphSize, { color, isMirrored: true });
  switch (section.kind) {
    case 'visible':
      return createRange(0, section.count - 1).map(index =>
        drawMember((index + 0.5) * cellWidth, 'sky'),
      );
    case 'highlighted':
      return [
        drawMember(width / 2, 'coral'),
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
  { noun, sections }: WaitingLineDiagram,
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
      translateElements(drawSection(section, noun, cellWidth, language), [
        sumNumbers(cellCounts.slice(0, index)) * cellWidth,
        0,
      ]),
    ),
  ]);
}

function describeSection(section: LineSection, noun: PicturedNoun): Sentence {
  if (section.kind === 'visible') {
    return joinAsList(
      createRange(1, section.count).map(() => ({ en: noun.one, zh: noun.zh })),
    );
  }
  if (section.label === undefined) {
    return { en: `some ${noun.other}`, zh: `一些${noun.zh}` };
  }
  const { en, zh } = toLabelSentence(section.label);
  return section.kind === 'highlighted'
    ? { en: text`a ${noun.one} labeled ${en}`, zh: text`标着${zh}的${noun.zh}` }
    : {
        en: text`a hidden group labeled ${en}`,
        zh: text`标着${zh}的一组${noun.zh}`,
      };
}

export function describeWaitingLine({
  noun,
  sections,
}: WaitingLineDiagram): Sentence {
  const { en, zh } = joinAsList(
    sections.map(section => describeSection(section, noun)),
  );
  return {
    en: text`A line, from the front: ${en}.`,
    zh: text`一支队伍，从前往后是：${zh}。`,
  };
}
