import {
  createRange,
  findGcd,
  math,
  type Random,
  type Step,
} from '../../authoring';

export interface RatioParams {
  /** The largest term of a ratio in lowest terms. */
  maxTerm: number;
}

/** Coprime terms, ascending, at most 1 : 2 apart so that both figures can be labeled. */
export function pickRatio(random: Random, maxTerm: number): number[] {
  return random.pickWhere(
    () => random.pickMany(createRange(1, maxTerm), 2),
    ([small, large]) =>
      small < large && large <= 2 * small && findGcd(small, large) === 1,
  );
}

/** Solves first / second = third / unknown. */
export function explainProportion(
  first: number,
  second: number,
  third: number,
  unknown: string,
): Step {
  return {
    en: 'Substitute, then cross-multiply.',
    zh: '代入已知数，交叉相乘求解。',
    equation: [
      math`${first}/${second} = ${third}/${unknown}`,
      math`${unknown} = ${second} × ${third} ÷ ${first} = ${(second * third) / first}`,
    ],
  };
}
