import { sumNumbers } from '../../../math/integers';
import { math } from '../../../math/notation';
import type { Language } from '../../../types/language';
import { joinSentences, type Sentence } from '../../../wording/text';
import { drawLabel, drawValueLabel } from '../../draw';
import { offsetLabel } from '../../placeLabel';
import { createScene, type Scene, type SceneElement } from '../../scene';
import { movePoint } from '../../vectors';
import { AXIS_FONT_SIZE, drawChartTitle } from './axes';
import { describeEntry, describeHeading, describeSeries } from './chartHeader';
import { CATEGORY_COLORS, CENTER, drawSector, TOP_ANGLE } from './sectors';

export interface PieChartDiagram {
  type: 'pieChart';
  title: Sentence;
  /** One `percent` may be `null`: that sector takes the remainder and is marked with a question mark. */
  sectors: readonly { name: Sentence; percent: number | null }[];
}

const RADIUS = 56;
const DEGREES_PER_PERCENT = 3.6;
const LINE_HEIGHT = 17;

export function drawPieChart(
  { title, sectors }: PieChartDiagram,
  language: Language,
): Scene {
  const remainder =
    100 - sumNumbers(sectors.map(({ percent }) => percent ?? 0));
  const elements: SceneElement[] = [];
  let startAngle = TOP_ANGLE;
  sectors.forEach(({ name, percent }, index) => {
    const color = CATEGORY_COLORS[index];
    const endAngle = startAngle + (percent ?? remainder) * DEGREES_PER_PERCENT;
    const direction = (startAngle + endAngle) / 2;
    const nameLabel = drawLabel(name, CENTER, language, {
      color,
      fontSize: AXIS_FONT_SIZE,
    });
    const percentLabel = drawValueLabel(
      percent === null ? '?' : math`${percent}%`,
      CENTER,
      language,
      { fontSize: AXIS_FONT_SIZE },
    );
    const size = {
      width: Math.max(nameLabel.width, percentLabel.width),
      height: 2 * LINE_HEIGHT,
    };
    const [x, y] = offsetLabel(
      movePoint(CENTER, direction, RADIUS),
      direction,
      size,
      4,
    );
    elements.push(
      ...drawSector(RADIUS, startAngle, endAngle, color),
      { ...nameLabel, center: [x, y - LINE_HEIGHT / 2] },
      { ...percentLabel, center: [x, y + LINE_HEIGHT / 2] },
    );
    startAngle = endAngle;
  });
  return createScene([
    ...elements,
    ...drawChartTitle(
      title,
      createScene(elements).bounds.top - 10,
      language,
      0,
    ),
  ]);
}

export function describePieChart({
  title,
  sectors,
}: PieChartDiagram): Sentence {
  return joinSentences([
    describeHeading({ en: 'A pie chart', zh: '扇形统计图' }, title),
    describeSeries(
      undefined,
      sectors.map(({ name, percent }) =>
        describeEntry(
          name,
          percent === null
            ? { en: 'not given', zh: '未知的' }
            : math`${percent}%`,
        ),
      ),
    ),
  ]);
}
