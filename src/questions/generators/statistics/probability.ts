import {
  createRange,
  createRational,
  findGcd,
  math,
  text,
  toFraction,
  toList,
  type Expression,
  type Step,
  type Value,
} from '../../authoring';

/** A longer row of coin outcomes would wrap inside a word. */
const MATCHES_PER_ROW = 4;

function listInRows(matches: Value[]): Expression[] {
  return createRange(0, matches.length - 1, MATCHES_PER_ROW).map(start =>
    toList(matches.slice(start, start + MATCHES_PER_ROW)),
  );
}

/** Pass `matches` where no figure marks them. */
export function explainMatches(count: number, matches?: Value[]): Step {
  return {
    en: text`The event happens in ${count} of them${matches ? ':' : '.'}`,
    zh: text`其中符合条件的有${count}种${matches ? '：' : '。'}`,
    equation: matches && listInRows(matches),
  };
}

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
