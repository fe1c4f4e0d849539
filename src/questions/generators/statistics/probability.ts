import {
  createRational,
  findGcd,
  math,
  toFraction,
  type Step,
} from '../../authoring';

export function explainProbability(
  favorableCount: number,
  outcomeCount: number,
): Step {
  const fraction = toFraction(favorableCount, outcomeCount);
  return {
    en: 'Divide the favorable outcomes by all the equally likely outcomes.',
    zh: '用符合条件的结果数除以所有等可能的结果数。',
    equation:
      findGcd(favorableCount, outcomeCount) === 1
        ? math`P = ${fraction}`
        : math`P = ${fraction} = ${createRational(favorableCount, outcomeCount)}`,
  };
}
