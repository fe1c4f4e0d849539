import type { Expression } from '../../../../math/expression';
import { createRange } from '../../../../math/integers';
import { math } from '../../../../math/notation';
import { createDecimal } from '../../../../math/values';
import {
  joinAsList,
  joinSentences,
  text,
  type Sentence,
} from '../../../../wording/text';
import { toLabelSentence } from '../../../draw';
import type { Point } from '../../../vectors';
import type { CoordPlaneDiagram, Curve } from './coordPlaneDiagram';
import { evaluateCurve, isOnAxis } from './curves';

const CURVE_NAMES = {
  line: { en: 'line', zh: '直线' },
  parabola: { en: 'parabola', zh: '抛物线' },
  hyperbola: { en: 'hyperbola', zh: '双曲线' },
};

/** "(2, −3)", to at most two decimal places. */
export function toCoordinates([x, y]: Point): Expression {
  return math`(${createDecimal(Math.round(x * 100), 2)}, ${createDecimal(Math.round(y * 100), 2)})`;
}

function describeCurve(
  { xAxis, yAxis }: CoordPlaneDiagram,
  curve: Curve,
): Sentence {
  const gridPoints = createRange(xAxis.minimum, xAxis.maximum, xAxis.step)
    .map<Point>(x => [x, evaluateCurve(curve, x)])
    .filter(
      ([, y]) => isOnAxis(yAxis, y) && Math.abs(y - Math.round(y)) < 1e-9,
    );
  const { en, zh } = CURVE_NAMES[curve.kind];
  const name = curve.isDashed
    ? { en: `A dashed ${en}`, zh: `一条用虚线画的${zh}` }
    : { en: `A ${en}`, zh: `一条${zh}` };
  if (gridPoints.length === 0) {
    return { en: `${name.en} is drawn.`, zh: `画有${name.zh}。` };
  }
  const points = joinAsList(
    gridPoints.slice(0, curve.kind === 'line' ? 2 : 3).map(toCoordinates),
  );
  return {
    en: text`${name.en} passes through ${points.en}.`,
    zh: text`${name.zh}经过${points.zh}。`,
  };
}

export function describeCoordPlane(diagram: CoordPlaneDiagram): Sentence {
  const { points = [], curves = [], paths = [], description } = diagram;
  return (
    description ??
    joinSentences([
      { en: 'A coordinate grid.', zh: '一张带坐标轴的方格图。' },
      ...points.map(({ at, label }) => {
        const name = label === undefined ? undefined : toLabelSentence(label);
        return {
          en: text`${name ? text`Point ${name.en}` : 'A point'} is at ${toCoordinates(at)}.`,
          zh: text`${name ? text`点${name.zh}` : '一个点'}在${toCoordinates(at)}处。`,
        };
      }),
      ...curves.map(curve => describeCurve(diagram, curve)),
      ...paths.map(({ vertices }) => {
        const corners = joinAsList(vertices.map(toCoordinates));
        return {
          en: text`These points are joined in order: ${corners.en}.`,
          zh: text`依次连接${corners.zh}。`,
        };
      }),
    ])
  );
}
