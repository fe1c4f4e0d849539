import {
  createNumberAnswer,
  createRange,
  math,
  text,
  type Problem,
  type Value,
} from '../../authoring';
import {
  explainLinearEquation,
  solveLinearEquation,
  writeLinearEquation,
} from '../../common/equationSteps';
import type { Polynomial } from './polynomials';

function listPanItems([coefficient, constant]: Polynomial): { label: Value }[] {
  const unknowns = createRange(1, coefficient).map(() => ({ label: math`x` }));
  return constant === 0 ? unknowns : [...unknowns, { label: constant }];
}

/** Pictures ax + b = cx + d. No coefficient or constant may be negative. */
export function askBalance(
  left: readonly [number, number],
  right: readonly [number, number],
): Problem {
  const equation = { left, right };
  return {
    form: 'balance',
    prompt: {
      en: text`The pans balance. Find ${math`x`}.`,
      zh: text`天平平衡，求${math`x`}的值。`,
    },
    diagram: {
      type: 'balance',
      left: listPanItems(left),
      right: listPanItems(right),
    },
    answer: createNumberAnswer(solveLinearEquation(equation), {
      layout: math`x = □`,
      form: 'integer',
    }),
    hint: {
      en: 'Write an equation for the two pans. They stay balanced when you do the same to both.',
      zh: '先根据天平列出方程。两边做同样的运算，天平仍然平衡。',
    },
    steps: [
      {
        en: 'The two pans weigh the same.',
        zh: '天平两边一样重，列出方程。',
        equation: writeLinearEquation(equation),
      },
      ...explainLinearEquation(equation),
    ],
  };
}
