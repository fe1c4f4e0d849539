import {
  algebra,
  createRange,
  math,
  text,
  type CoordPlaneDiagram,
  type Expression,
  type Random,
  type Step,
} from '../../authoring';
import { substituteInto } from './equationSteps';
import { createGrid, pickGridPoint } from './graphs';

/** y = a(x − h)² + k */
export interface Parabola {
  a: number;
  h: number;
  k: number;
}

/** Two non-zero integers of different sizes. */
export function pickRoots(random: Random, maxRoot: number): number[] {
  return random
    .pickMany(createRange(1, maxRoot), 2)
    .map(size => random.pickSign() * size);
}

export function pickParabola(random: Random, maxCoefficient: number): Parabola {
  const [h, k] = pickGridPoint(random);
  return { a: random.pickNonZero(maxCoefficient), h, k };
}

export function expandParabola({
  a,
  h,
  k,
}: Parabola): Record<'a' | 'b' | 'c', number> {
  return { a, b: -2 * a * h, c: a * h * h + k };
}

export function formatVertexForm({ a, h, k }: Parabola): Expression {
  return algebra`y = ${a}(x - ${h})^2 + ${k}`;
}

export function formatStandardForm(parabola: Parabola): Expression {
  const { a, b, c } = expandParabola(parabola);
  return algebra`y = ${a}x^2 + ${b}x + ${c}`;
}

export function plotParabola(parabola: Parabola): CoordPlaneDiagram {
  return createGrid({
    curves: [{ kind: 'parabola', ...expandParabola(parabola) }],
  });
}

export function explainAxis(parabola: Parabola): Step {
  const { a, b } = expandParabola(parabola);
  return {
    en: text`The axis of symmetry is ${math`x = -b/(2a)`}.`,
    zh: text`抛物线的对称轴是直线${math`x = -b/(2a)`}。`,
    equation: math`x = -(${b})/(2 × ${a}) = ${parabola.h}`,
  };
}

export function explainVertexValue(parabola: Parabola): Step {
  const { a, b, c } = expandParabola(parabola);
  return {
    en: text`Substitute ${math`x = ${parabola.h}`} to find ${math`y`} at the vertex.`,
    zh: text`把${math`x = ${parabola.h}`}代入，求出顶点的纵坐标。`,
    equation: math`y = ${substituteInto([a, b, c], parabola.h)} = ${parabola.k}`,
  };
}
