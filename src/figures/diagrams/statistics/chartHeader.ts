import { createRange } from '../../../math/integers';
import type { Bilingual, Language } from '../../../types/language';
import { joinAsList, text, type Sentence } from '../../../wording/text';
import { drawLabel, toLabelSentence } from '../../draw';
import type { LabelContent, SceneElement } from '../../scene';
import type { Point } from '../../vectors';
import {
  AXIS_FONT_SIZE,
  drawChartTitle,
  PLOT_HEIGHT,
  PLOT_WIDTH,
} from './axes';

interface HeadedChart {
  title?: Sentence;
  series: readonly { name?: LabelContent }[];
}

const LEGEND_Y = -PLOT_HEIGHT - 18;
const SWATCH_WIDTH = 26;

export const TITLE_Y = LEGEND_Y - 20;

/** The title, and a legend of the named series that ends at the plot's right edge. */
export function drawChartHeader(
  { title, series }: HeadedChart,
  language: Language,
  drawSwatch: (center: Point, seriesIndex: number) => SceneElement[],
): SceneElement[] {
  const elements = drawChartTitle(title, TITLE_Y, language);
  let right = PLOT_WIDTH;
  for (let index = series.length - 1; index >= 0; index--) {
    const { name } = series[index];
    if (name !== undefined) {
      const label = drawLabel(name, [right, LEGEND_Y], language, {
        fontSize: AXIS_FONT_SIZE,
        align: 'right',
      });
      right -= label.width + SWATCH_WIDTH;
      elements.push(
        label,
        ...drawSwatch([right + SWATCH_WIDTH / 2, LEGEND_Y], index),
      );
      right -= 6;
    }
  }
  return elements;
}

export function describeHeading(
  chartName: Bilingual,
  title: LabelContent | undefined,
): Sentence {
  if (title === undefined) {
    return { en: `${chartName.en}.`, zh: `${chartName.zh}。` };
  }
  const { en, zh } = toLabelSentence(title);
  return {
    en: text`${chartName.en}: ${en}.`,
    zh: text`${chartName.zh}：${zh}。`,
  };
}

export function describeAxisTitles(
  horizontalTitle: LabelContent | undefined,
  verticalTitle?: LabelContent,
): Sentence[] {
  return [
    { name: { en: 'Horizontal axis', zh: '横轴' }, title: horizontalTitle },
    { name: { en: 'Vertical axis', zh: '纵轴' }, title: verticalTitle },
  ]
    .filter(({ title }) => title !== undefined)
    .map(({ name, title }) => describeHeading(name, title));
}

/** "Monday is 4" and "周一是4". */
export function describeEntry(
  key: LabelContent,
  value: LabelContent,
): Sentence {
  const [keySentence, valueSentence] = [key, value].map(toLabelSentence);
  return {
    en: text`${keySentence.en} is ${valueSentence.en}`,
    zh: text`${keySentence.zh}是${valueSentence.zh}`,
  };
}

export function describeSeries(
  name: LabelContent | undefined,
  entries: readonly LabelContent[],
): Sentence {
  const heading = toLabelSentence(name ?? { en: 'Data', zh: '数据' });
  const list = joinAsList(entries.map(toLabelSentence));
  return {
    en: text`${heading.en}: ${list.en}.`,
    zh: text`${heading.zh}：${list.zh}。`,
  };
}

/** Names each mark in turn, so that a listener counts as a viewer would. */
export function describeMarks(
  name: LabelContent,
  mark: Sentence,
  count: number,
  trailingMarks: readonly Sentence[] = [],
): Sentence {
  const marks = [...createRange(1, count).map(() => mark), ...trailingMarks];
  return describeSeries(
    name,
    marks.length > 0 ? marks : [{ en: 'nothing', zh: '没有' }],
  );
}
