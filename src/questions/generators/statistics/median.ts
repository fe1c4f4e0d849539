import {
  decimal,
  math,
  text,
  type Expression,
  type Step,
} from '../../authoring';

/** The middle value twice for an odd count, and the two middle values for an even count. */
export function findMiddlePair(values: readonly number[]): [number, number] {
  return [
    values[Math.floor((values.length - 1) / 2)],
    values[Math.floor(values.length / 2)],
  ];
}

/** The median when `values` is sorted. */
export function findMidpoint(values: readonly number[]): Expression {
  const [lower, upper] = findMiddlePair(values);
  return decimal`(${lower} + ${upper}) ÷ 2`;
}

export function createMidpointEquation(
  sortedValues: readonly number[],
): Expression {
  const [lower, upper] = findMiddlePair(sortedValues);
  return math`(${lower} + ${upper}) ÷ 2 = ${findMidpoint(sortedValues)}`;
}

export function explainMedian(sortedValues: readonly number[]): Step {
  const count = sortedValues.length;
  const median = findMidpoint(sortedValues);
  return count % 2 === 1
    ? {
        en: text`There are ${count} values, so the median is the middle one, ${median}.`,
        zh: text`一共有${count}个数据，最中间的${median}就是中位数。`,
      }
    : {
        en: text`There are ${count} values, so the median is halfway between the middle two.`,
        zh: text`一共有${count}个数据，中位数是中间两个数的平均数。`,
        equation: createMidpointEquation(sortedValues),
      };
}
