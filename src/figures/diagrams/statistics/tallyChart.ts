import { createRange } from '../../../math/integers';
import type { Bilingual, Language } from '../../../types/language';
import { joinSentences, type Sentence } from '../../../wording/text';
import {
  drawLabel,
  drawLine,
  drawPolygon,
  translateElements,
} from '../../draw';
import { createScene, type Scene, type SceneElement } from '../../scene';
import { listRectCorners } from '../../vectors';
import {
  AXIS_STYLE,
  drawChartTitle,
  drawHorizontalLine,
  drawVerticalLine,
} from './axes';
import { describeHeading, describeMarks } from './chartHeader';

/** Tallies of up to 25, drawn as five-bar gates in English and as 正 in Chinese. */
export interface TallyChartDiagram {
  type: 'tallyChart';
  title: Sentence;
  rows: readonly { name: Sentence; count: number }[];
}

type Segment = readonly [x1: number, y1: number, x2: number, y2: number];

export const TALLY_GROUP_SIZE = 5;

const NAME_WIDTH = 88;
const TALLY_WIDTH = 196;
const ROW_HEIGHT = 37;
const GROUP_SPACING = 37;
const RULE_STYLE = { color: 'dim', weight: 'thin' } as const;
/** The strokes of one group, in writing order. */
const GROUP_STROKES: Bilingual<Segment[]> = {
  en: [
    [2, 0, 2, 22],
    [8, 0, 8, 22],
    [14, 0, 14, 22],
    [20, 0, 20, 22],
    [-2, 18, 24, 4],
  ],
  zh: [
    [2, 0, 22, 0],
    [12, 0, 12, 22],
    [12, 11, 21, 11],
    [4, 9, 4, 22],
    [-1, 22, 25, 22],
  ],
};

function drawTally(count: number, language: Language): SceneElement[] {
  return createRange(0, count - 1).map(index => {
    const left = Math.floor(index / TALLY_GROUP_SIZE) * GROUP_SPACING;
    const [x1, y1, x2, y2] = GROUP_STROKES[language][index % TALLY_GROUP_SIZE];
    return drawLine(
      [
        [left + x1, y1],
        [left + x2, y2],
      ],
      { color: 'yellow' },
    );
  });
}

export function drawTallyChart(
  { title, rows }: TallyChartDiagram,
  language: Language,
): Scene {
  const [width, height] = [NAME_WIDTH + TALLY_WIDTH, rows.length * ROW_HEIGHT];
  return createScene([
    ...drawChartTitle(title, -14, language, width / 2),
    drawPolygon(listRectCorners(0, 0, width, height), AXIS_STYLE),
    drawVerticalLine(NAME_WIDTH, 0, height, RULE_STYLE),
    ...createRange(1, rows.length - 1).map(index =>
      drawHorizontalLine(index * ROW_HEIGHT, 0, width, RULE_STYLE),
    ),
    ...rows.flatMap(({ name, count }, index) => [
      drawLabel(name, [NAME_WIDTH / 2, (index + 0.5) * ROW_HEIGHT], language, {
        color: 'sky',
        fontSize: 14,
      }),
      ...translateElements(drawTally(count, language), [
        NAME_WIDTH + 12,
        index * ROW_HEIGHT + 7.5,
      ]),
    ]),
  ]);
}

export function describeTallyChart({
  title,
  rows,
}: TallyChartDiagram): Sentence {
  return joinSentences([
    describeHeading({ en: 'A tally chart', zh: '用“正”字记录的统计表' }, title),
    ...rows.map(({ name, count }) =>
      describeMarks(
        name,
        { en: 'crossed bundle', zh: '一个“正”字' },
        Math.floor(count / TALLY_GROUP_SIZE),
        createRange(1, count % TALLY_GROUP_SIZE).map(() => ({
          en: 'single mark',
          zh: '一画',
        })),
      ),
    ),
  ]);
}
