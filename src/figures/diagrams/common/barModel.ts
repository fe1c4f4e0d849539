import { sumNumbers } from '../../../math/integers';
import type { ChalkColor } from '../../../types/chalk';
import type { Language } from '../../../types/language';
import {
  joinAsList,
  joinSentences,
  text,
  type Sentence,
} from '../../../wording/text';
import {
  drawBrace,
  drawLabel,
  drawPolygon,
  drawValueLabel,
  fillPolygon,
  toLabelSentence,
  translateElements,
} from '../../draw';
import { offsetLabel, placeLabel } from '../../placeLabel';
import {
  createScene,
  getElementBounds,
  type LabelContent,
  type Scene,
  type SceneElement,
} from '../../scene';
import { listRectCorners, type Point } from '../../vectors';

export interface BarPart {
  /** Drawn to scale against every other part. */
  size: number;
  label?: LabelContent;
  color?: ChalkColor;
  /** A dashed outline, for an amount that is missing or taken away. */
  isDashed?: boolean;
}

interface BarBrace {
  label: LabelContent;
  /** The indexes of the first and last part under the brace; the whole bar by default. */
  span?: readonly [first: number, last: number];
  isBelow?: boolean;
}

export interface ModelBar {
  name?: LabelContent;
  parts: BarPart[];
  braces?: BarBrace[];
}

/** A bar model (线段图). */
export interface BarModelDiagram {
  type: 'barModel';
  bars: ModelBar[];
  /** Labels a brace at the right that spans all bars. */
  total?: LabelContent;
}

const MODEL_WIDTH = 290;
const BAR_HEIGHT = 26;
const BAR_GAP = 8;
const BAR_COLORS: ChalkColor[] = ['sky', 'coral', 'lilac'];

function drawBarBrace(
  { label: content, span, isBelow }: BarBrace,
  edges: number[],
  language: Language,
): SceneElement[] {
  const [first, last] = span ?? [0, edges.length - 2];
  const y = isBelow ? BAR_HEIGHT + 3 : -3;
  const start: Point = [edges[first], y];
  const end: Point = [edges[last + 1], y];
  const label = drawValueLabel(content, [0, 0], language);
  return [
    isBelow ? drawBrace(end, start) : drawBrace(start, end),
    {
      ...label,
      center: offsetLabel(
        [(start[0] + end[0]) / 2, y],
        isBelow ? 90 : -90,
        label,
        12,
      ),
    },
  ];
}

/** Draws one bar with its top left corner at the origin. */
function drawBar(
  { name, parts, braces = [] }: ModelBar,
  scale: number,
  barColor: ChalkColor,
  language: Language,
): SceneElement[] {
  const edges = [
    0,
    ...parts.map(
      (_, index) =>
        sumNumbers(parts.slice(0, index + 1).map(({ size }) => size)) * scale,
    ),
  ];
  const elements: SceneElement[] = [
    ...parts.flatMap(({ color = barColor, isDashed }, index) => {
      const corners = listRectCorners(
        edges[index],
        0,
        edges[index + 1] - edges[index],
        BAR_HEIGHT,
      );
      return isDashed
        ? [drawPolygon(corners, { color: 'dim', weight: 'thin', isDashed })]
        : [
            fillPolygon(corners, color, 'tint'),
            drawPolygon(corners, { color }),
          ];
    }),
    ...braces.flatMap(brace => drawBarBrace(brace, edges, language)),
    ...(name === undefined
      ? []
      : [
          drawLabel(name, [-BAR_GAP, BAR_HEIGHT / 2], language, {
            align: 'right',
            fontSize: 14,
          }),
        ]),
  ];
  parts.forEach(({ label: content }, index) => {
    if (content !== undefined) {
      const x = (edges[index] + edges[index + 1]) / 2;
      const label = drawValueLabel(content, [x, BAR_HEIGHT / 2], language);
      const outsidePositions = [4, 22, 40].flatMap(gap => [
        offsetLabel([x, BAR_HEIGHT], 90, label, gap),
        offsetLabel([x, 0], -90, label, gap),
      ]);
      elements.push(
        placeLabel(label, [label.center, ...outsidePositions], elements),
      );
    }
  });
  return elements;
}

export function drawBarModel(
  { bars, total }: BarModelDiagram,
  language: Language,
): Scene {
  const measureLabel = (content: LabelContent | undefined, margin: number) =>
    content === undefined
      ? 0
      : drawLabel(content, [0, 0], language).width + margin;
  const barWidth =
    MODEL_WIDTH -
    Math.max(...bars.map(({ name }) => measureLabel(name, BAR_GAP))) -
    measureLabel(total, 20);
  const scale =
    barWidth /
    Math.max(
      ...bars.map(({ parts }) => sumNumbers(parts.map(({ size }) => size))),
    );
  const elements: SceneElement[] = [];
  const barTops: number[] = [];
  let nextTop = 0;
  bars.forEach((bar, index) => {
    const barElements = drawBar(
      bar,
      scale,
      BAR_COLORS[index % BAR_COLORS.length],
      language,
    );
    const rects = barElements.map(getElementBounds);
    const barTop = nextTop - Math.min(...rects.map(({ top }) => top));
    elements.push(...translateElements(barElements, [0, barTop]));
    barTops.push(barTop);
    nextTop = barTop + Math.max(...rects.map(({ bottom }) => bottom)) + BAR_GAP;
  });
  if (total !== undefined) {
    const [top, bottom] = [barTops[0], Math.max(...barTops) + BAR_HEIGHT];
    elements.push(
      drawBrace([barWidth + 5, top], [barWidth + 5, bottom]),
      drawValueLabel(total, [barWidth + 19, (top + bottom) / 2], language, {
        align: 'left',
      }),
    );
  }
  return createScene(elements);
}

/** False when every part is labeled and the labels differ: calling 5 and ? equal would reveal the unknown. */
function arePartsVisiblyEqual(parts: BarPart[]): boolean {
  const distinctLabels = new Set(
    parts.map(({ label }) => JSON.stringify(label)),
  );
  const isFullyLabeled = parts.every(({ label }) => label !== undefined);
  if (isFullyLabeled && distinctLabels.size > 1) {
    return false;
  }
  return parts.every(({ size }) => size === parts[0].size);
}

function describeDashedParts(parts: BarPart[]): Sentence[] {
  const dashedCount = parts.filter(({ isDashed }) => isDashed).length;
  if (dashedCount === 0) {
    return [];
  }
  if (dashedCount === parts.length) {
    return [{ en: 'It is dashed.', zh: '整条都是虚线。' }];
  }
  if (dashedCount === 1 && parts[0].isDashed) {
    return [{ en: 'The first part is dashed.', zh: '第一段是虚线。' }];
  }
  if (dashedCount === 1 && parts[parts.length - 1].isDashed) {
    return [{ en: 'The last part is dashed.', zh: '最后一段是虚线。' }];
  }
  return [{ en: 'Some of it is dashed.', zh: '其中一部分是虚线。' }];
}

function describeSpan({ span }: BarBrace): Sentence {
  if (!span) {
    return { en: 'all of it', zh: '整条线段' };
  }
  return span[0] === span[1]
    ? { en: 'a single part', zh: '其中一段' }
    : { en: 'several parts', zh: '其中几段' };
}

function describeBrace(brace: BarBrace): Sentence {
  const span = describeSpan(brace);
  const label = toLabelSentence(brace.label);
  return {
    en: text`A brace over ${span.en} is labeled ${label.en}.`,
    zh: text`括住${span.zh}的大括号标着${label.zh}。`,
  };
}

function describeBar({ name, parts, braces = [] }: ModelBar): Sentence[] {
  const title = name === undefined ? undefined : toLabelSentence(name);
  const subject = {
    en: title ? text`The bar for ${title.en}` : 'A bar',
    zh: title ? text`表示${title.zh}的线段` : '一条线段',
  };
  const areEqual = arePartsVisiblyEqual(parts);
  const division =
    parts.length === 1
      ? { en: 'is one piece', zh: '是一整段' }
      : {
          en: text`has ${parts.length} ${areEqual ? 'equal ' : ''}parts`,
          zh: text`${areEqual ? '平均' : ''}分成${parts.length}段`,
        };
  const labels = parts.flatMap(({ label }) =>
    label === undefined ? [] : [toLabelSentence(label)],
  );
  const labelList = joinAsList(labels);
  return [
    {
      en: text`${subject.en} ${division.en}${labels.length > 0 ? text`, labeled ${labelList.en}` : ''}.`,
      zh: text`${subject.zh}${division.zh}${labels.length > 0 ? text`，标着${labelList.zh}` : ''}。`,
    },
    ...describeDashedParts(parts),
    ...braces.map(describeBrace),
  ];
}

export function describeBarModel({ bars, total }: BarModelDiagram): Sentence {
  const sentences = bars.flatMap(describeBar);
  if (total !== undefined) {
    const { en, zh } = toLabelSentence(total);
    sentences.push({
      en: text`Together the bars are labeled ${en}.`,
      zh: text`几条线段合起来标着${zh}。`,
    });
  }
  return joinSentences(sentences);
}
