import {
  joinSentences,
  text,
  type Expression,
  type Sentence,
} from '../../authoring';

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

export const PARENTHESES_HINT = {
  en: 'Remove the parentheses first. A number in front multiplies every term inside, and a minus sign changes every sign.',
  zh: '先去括号：括号前的数要乘括号里的每一项；括号前是负号时，每一项都要变号。',
};

export const NO_SOLUTION = { en: 'No solution', zh: '无解' };

/** Asks for the value of the display, given two equations. */
export function createGivenValuesPrompt(
  first: Expression,
  second: Expression,
): Sentence {
  return {
    en: text`Given ${first} and ${second}, find the value.`,
    zh: text`已知${first}，${second}，求下面式子的值。`,
  };
}

/** For layouts such as □x + □, where the sign of a term is typed into its box. */
export function addNegativeNote(prompt: Sentence): Sentence {
  return joinSentences([
    prompt,
    { en: 'A box can take a negative number.', zh: '方框里可以填负数。' },
  ]);
}
