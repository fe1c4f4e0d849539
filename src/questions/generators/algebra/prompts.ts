import { joinSentences, type Sentence } from '../../authoring';

export const SOLVE_PROMPT = { en: 'Solve the equation.', zh: '解方程。' };

export const SIMPLIFY_PROMPT = {
  en: 'Simplify the expression.',
  zh: '化简下面的式子。',
};

export const FACTOR_PROMPT = { en: 'Factor completely.', zh: '分解因式。' };

export const EXPAND_PROMPT = {
  en: 'Expand and simplify.',
  zh: '计算并化简。',
};

export const NO_SOLUTION = { en: 'No solution', zh: '无解' };

/** For layouts such as □x + □, where the sign of a term is typed into its box. */
export function addNegativeNote(prompt: Sentence): Sentence {
  return joinSentences([
    prompt,
    { en: 'A box can take a negative number.', zh: '方框里可以填负数。' },
  ]);
}
