import { createRange } from '../../../math/integers';
import type { ChalkColor } from '../../../types/chalk';
import { toQuantity } from '../../../math/values';
import { joinSentences, text, type Sentence } from '../../../wording/text';
import { drawGlyph, drawLine } from '../../draw';
import { createScene, type Scene } from '../../scene';
import { measureDirection, movePoint, type Point } from '../../vectors';
import type { PicturedNoun } from '../common/counters';
import { CENTER, TOP_ANGLE } from './sectors';

/** Things to be paired (连线): one group in a ring, or two groups in rows. */
export interface LinkGraphDiagram {
  type: 'linkGraph';
  groups: readonly { noun: PicturedNoun; count: number }[];
  /** Draws a line for every possible pair. */
  showsLinks?: boolean;
}

interface Layout {
  positions: Point[][];
  /** The lines that start at each member of the first group. */
  linksByMember: Point[][][];
}

/** Members of a group share an icon, so color tells them apart. */
const MEMBER_COLORS: ChalkColor[] = [
  'sky',
  'coral',
  'mint',
  'lilac',
  'chalk',
  'yellow',
];
const GLYPH_SIZE = 34;
const GLYPH_CLEARANCE = 21;
const RING_RADIUS = 58;
const ROW_SPACING = 90;
const COLUMN_SPACING = 56;

function layOutRing(count: number): Layout {
  const ring = createRange(0, count - 1).map(index =>
    movePoint(CENTER, TOP_ANGLE + (360 * index) / count, RING_RADIUS),
  );
  const anchors = ring.map(point =>
    movePoint(point, measureDirection(point, CENTER), GLYPH_CLEARANCE),
  );
  return {
    positions: [ring],
    linksByMember: anchors.map((start, index) =>
      anchors.slice(index + 1).map(end => [start, end]),
    ),
  };
}

function layOutRows(counts: number[]): Layout {
  const positions = counts.map((count, rowIndex) =>
    createRange(0, count - 1).map<Point>(index => [
      (index - (count - 1) / 2) * COLUMN_SPACING,
      rowIndex * ROW_SPACING,
    ]),
  );
  const linksByMember = positions[0].map(([topX]) =>
    positions[1].map<Point[]>(([bottomX]) => [
      [topX, GLYPH_CLEARANCE],
      [bottomX, ROW_SPACING - GLYPH_CLEARANCE],
    ]),
  );
  return { positions, linksByMember };
}

export function drawLinkGraph({ groups, showsLinks }: LinkGraphDiagram): Scene {
  const counts = groups.map(({ count }) => count);
  const { positions, linksByMember } =
    counts.length === 1 ? layOutRing(counts[0]) : layOutRows(counts);
  return createScene([
    ...(showsLinks
      ? linksByMember.flatMap((links, index) =>
          links.map(link =>
            drawLine(link, { color: MEMBER_COLORS[index], weight: 'thin' }),
          ),
        )
      : []),
    ...groups.flatMap(({ noun }, index) =>
      positions[index].map((position, memberIndex) =>
        drawGlyph(noun.icon, position, GLYPH_SIZE, {
          color: MEMBER_COLORS[memberIndex],
        }),
      ),
    ),
  ]);
}

export function describeLinkGraph({
  groups,
  showsLinks,
}: LinkGraphDiagram): Sentence {
  return joinSentences([
    ...groups.map(({ noun, count }) => ({
      en: text`A group of ${toQuantity(count, noun)}.`,
      zh: text`图中有${toQuantity(count, noun)}。`,
    })),
    ...(showsLinks
      ? [{ en: 'A line joins each possible pair.', zh: '每种搭配连一条线。' }]
      : []),
  ]);
}
