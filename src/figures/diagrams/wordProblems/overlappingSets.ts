import type { Value } from '../../../math/expression';
import type { Language } from '../../../types/language';
import { joinSentences, text, type Sentence } from '../../../wording/text';
import { drawLine, drawPolygon, drawValueLabel, fillPolygon } from '../../draw';
import { createScene, type Scene, type SceneElement } from '../../scene';
import { listArcPoints, listRectCorners, type Point } from '../../vectors';

interface NamedSet {
  name: Sentence;
  /** The size of the whole set, written beside its name. */
  size?: Value;
  /** Written in the part that the other set does not cover. */
  exclusiveSize?: Value;
}

/** A Venn diagram of two sets. */
export interface OverlappingSetsDiagram {
  type: 'overlappingSets';
  sets: readonly [NamedSet, NamedSet];
  overlapSize: Value;
  /** Adds a frame, with this written outside both sets. */
  outsideSize?: Value;
}

const RADIUS = 40;
const HORIZONTAL_STRETCH = 1.8;
const CENTER_OFFSET = 42;

function drawSet(
  { name, size, exclusiveSize }: NamedSet,
  index: number,
  language: Language,
): SceneElement[] {
  const side = index === 0 ? -1 : 1;
  const color = index === 0 ? 'sky' : 'coral';
  const outline = listArcPoints([0, 0], RADIUS).map<Point>(([x, y]) => [
    x * HORIZONTAL_STRETCH + side * CENTER_OFFSET,
    y,
  ]);
  const heading =
    size === undefined
      ? name
      : { en: text`${name.en}: ${size}`, zh: text`${name.zh}：${size}` };
  return [
    fillPolygon(outline, color, 'tint'),
    drawLine(outline, { color }),
    drawValueLabel(heading, [side * 66, -RADIUS - 14], language, {
      color,
      fontSize: 14,
    }),
    ...(exclusiveSize === undefined
      ? []
      : [drawValueLabel(exclusiveSize, [side * 70, 0], language)]),
  ];
}

export function drawOverlappingSets(
  { sets, overlapSize, outsideSize }: OverlappingSetsDiagram,
  language: Language,
): Scene {
  return createScene([
    ...sets.flatMap((set, index) => drawSet(set, index, language)),
    drawValueLabel(overlapSize, [0, 0], language),
    ...(outsideSize === undefined
      ? []
      : [
          drawPolygon(listRectCorners(-140, -70, 280, 120), {
            color: 'dim',
            weight: 'thin',
          }),
          drawValueLabel(outsideSize, [124, 35], language),
        ]),
  ]);
}

export function describeOverlappingSets({
  sets,
  overlapSize,
  outsideSize,
}: OverlappingSetsDiagram): Sentence {
  const regions = [
    ...sets.flatMap(({ name, size, exclusiveSize }) => [
      {
        en: text`The whole ${name.en} ring`,
        zh: text`表示${name.zh}的整个圈`,
        value: size,
      },
      {
        en: text`${name.en} only`,
        zh: text`只属于${name.zh}的部分`,
        value: exclusiveSize,
      },
    ]),
    { en: 'The overlap', zh: '重叠部分', value: overlapSize },
    {
      en: 'The space outside the rings',
      zh: '两个圈的外面',
      value: outsideSize,
    },
  ];
  return joinSentences([
    { en: 'Two rings overlap.', zh: '两个圈有一部分重叠。' },
    ...regions.flatMap(({ en, zh, value }) =>
      value === undefined
        ? []
        : [
            {
              en: text`${en} is labeled ${value}.`,
              zh: text`${zh}标着${value}。`,
            },
          ],
    ),
  ]);
}
