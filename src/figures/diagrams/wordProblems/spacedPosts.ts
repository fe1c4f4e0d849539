import type { Value } from '../../../math/expression';
import { createRange } from '../../../math/integers';
import type { Language } from '../../../types/language';
import { joinSentences, text, type Sentence } from '../../../wording/text';
import {
  drawBrace,
  drawCircle,
  drawDot,
  drawGlyph,
  drawLabel,
  drawLine,
  drawValueLabel,
} from '../../draw';
import { createScene, type Scene, type SceneElement } from '../../scene';
import { movePoint } from '../../vectors';
import type { PicturedNoun } from '../common/counters';

export type PostLayout = 'bothEnds' | 'oneEnd' | 'noEnds' | 'loop';

/** A sketch of evenly spaced posts (植树问题). The middle is elided, so the posts cannot be counted. */
export interface SpacedPostsDiagram {
  type: 'spacedPosts';
  noun: PicturedNoun;
  layout: PostLayout;
  spacing: Value;
  length: Value;
}

const GLYPH_SIZE = 28;
const GAP_WIDTH = 38;
const LAST_INDEX = 7;
const ELIDED_INDEX = 4;
const LOOP_RADIUS = 38;
const LAYOUT_DESCRIPTIONS: Record<PostLayout, Sentence> = {
  bothEnds: {
    en: 'along a line, with one at each end',
    zh: '排成一行，两端都有',
  },
  oneEnd: {
    en: 'along a line, with one at one end only',
    zh: '排成一行，只有一端有',
  },
  noEnds: {
    en: 'along a line, with none at the ends',
    zh: '排成一行，两端都没有',
  },
  loop: { en: 'around a loop', zh: '围成一圈' },
};

function drawRow(
  { noun, layout, spacing, length }: SpacedPostsDiagram,
  language: Language,
): SceneElement[] {
  const width = LAST_INDEX * GAP_WIDTH;
  const indexes = createRange(
    layout === 'noEnds' ? 1 : 0,
    layout === 'bothEnds' ? LAST_INDEX : LAST_INDEX - 1,
  );
  return [
    drawLine([
      [0, 0],
      [width, 0],
    ]),
    drawDot([0, 0]),
    drawDot([width, 0]),
    ...indexes.map(index =>
      index === ELIDED_INDEX
        ? drawLabel('…', [index * GAP_WIDTH, -16], language)
        : drawGlyph(noun.icon, [index * GAP_WIDTH, -16], GLYPH_SIZE, {
            color: 'mint',
          }),
    ),
    drawBrace([GAP_WIDTH, -33], [2 * GAP_WIDTH, -33]),
    drawValueLabel(spacing, [1.5 * GAP_WIDTH, -53], language),
    drawBrace([width, 7], [0, 7]),
    drawValueLabel(length, [width / 2, 28], language),
  ];
}

function drawLoop(
  { noun, spacing, length }: SpacedPostsDiagram,
  language: Language,
): SceneElement[] {
  const locatePost = (angle: number) =>
    movePoint([0, 0], angle, LOOP_RADIUS + 13);
  return [
    drawCircle([0, 0], LOOP_RADIUS),
    ...createRange(-180, 20, 40).map(angle =>
      drawGlyph(noun.icon, locatePost(angle), 22, { color: 'mint' }),
    ),
    drawLabel('…', locatePost(55), language),
    drawLabel('…', locatePost(145), language),
    drawBrace([64, -18], [64, 18]),
    drawValueLabel(spacing, [78, 0], language, { align: 'left' }),
    drawLabel(
      { en: 'around', zh: '周长' },
      [0, language === 'en' ? 10 : -10],
      language,
      { color: 'dim', fontSize: 13 },
    ),
    drawValueLabel(length, [0, language === 'en' ? -8 : 8], language),
  ];
}

export function drawSpacedPosts(
  diagram: SpacedPostsDiagram,
  language: Language,
): Scene {
  return createScene(
    diagram.layout === 'loop'
      ? drawLoop(diagram, language)
      : drawRow(diagram, language),
  );
}

export function describeSpacedPosts({
  noun,
  layout,
  spacing,
  length,
}: SpacedPostsDiagram): Sentence {
  const { en, zh } = LAYOUT_DESCRIPTIONS[layout];
  return joinSentences([
    {
      en: text`Some ${noun.other} stand ${en}.`,
      zh: text`一些${noun.zh}${zh}。`,
    },
    {
      en: text`One gap is labeled ${spacing} and the whole length is labeled ${length}.`,
      zh: text`一个间隔标着${spacing}，全长标着${length}。`,
    },
  ]);
}
