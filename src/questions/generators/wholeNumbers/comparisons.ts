import {
  createChoiceAnswer,
  createRange,
  getDigit,
  getPlaceName,
  listDigits,
  math,
  text,
  type Problem,
  type Random,
  type Sentence,
  type Step,
} from '../../authoring';
import { findComparisonSign } from '../../common/comparisons';
import { concatenateNumbers, listPlaces } from './places';

interface Extreme extends Pick<Problem, 'form' | 'prompt' | 'answer'> {
  target: number;
  opposite: number;
  conclusion: Step;
}

export function describeComparingMethod(values: readonly number[]): Sentence {
  return values.every(value => listDigits(value).length === 2)
    ? {
        en: 'Compare the tens first. If they match, compare the ones.',
        zh: '先比十位，十位相同再比个位。',
      }
    : {
        en: 'A number with more digits is greater. Otherwise compare digits from the left.',
        zh: '先看位数，位数多的数大；位数相同，就从最高位比起。',
      };
}

/** `count` distinct numbers that have the first digit of `value` and its other digits in any order. */
export function pickRearrangements(
  random: Random,
  value: number,
  count: number,
): number[] {
  const [leading, ...rest] = listDigits(value);
  return random.pickWhere(
    () =>
      createRange(1, count).map(() =>
        concatenateNumbers([leading, ...random.shuffleItems(rest)]),
      ),
    values => new Set(values).size === count,
  );
}

export function explainComparison(left: number, right: number): Step {
  const [leftPlaces, rightPlaces] = [listPlaces(left), listPlaces(right)];
  const equation = math`${left} ${findComparisonSign(left, right)} ${right}`;
  if (leftPlaces.length !== rightPlaces.length) {
    const greater = Math.max(left, right);
    return {
      en: text`${greater} has more digits, so it is greater.`,
      zh: text`${greater}的位数多，所以它大。`,
      equation,
    };
  }
  const index = leftPlaces.findIndex(
    ({ digit, exponent }) => digit !== getDigit(right, exponent),
  );
  if (index === -1) {
    return {
      en: 'Every digit matches, so they are equal.',
      zh: '每一位上的数都相同，两边相等。',
      equation,
    };
  }
  const place = getPlaceName(leftPlaces[index].exponent);
  const [leftDigit, rightDigit] = [
    leftPlaces[index].digit,
    rightPlaces[index].digit,
  ];
  return {
    en: text`${index === 0 ? 'Compare' : 'The higher places match, so compare'} the ${place.en}: ${leftDigit} is ${left > right ? 'greater' : 'less'} than ${rightDigit}.`,
    zh: text`${index === 0 ? '先比' : '前面的数位相同，再比'}${place.zh}，${leftDigit}比${rightDigit}${left > right ? '大' : '小'}。`,
    equation,
  };
}

export function describeExtreme(
  values: readonly number[],
  isGreatest: boolean,
): Extreme {
  const [least, greatest] = [Math.min(...values), Math.max(...values)];
  const [target, opposite] = isGreatest ? [greatest, least] : [least, greatest];
  const word = isGreatest
    ? { en: 'greatest', zh: '最大' }
    : { en: 'least', zh: '最小' };
  return {
    form: word.en,
    prompt: { en: `Which number is the ${word.en}?`, zh: `哪个数${word.zh}？` },
    answer: createChoiceAnswer(target, values),
    target,
    opposite,
    conclusion: {
      en: text`${target} is the ${word.en}.`,
      zh: text`${word.zh}的数是${target}。`,
    },
  };
}

export function askExtremeNumber(
  random: Random,
  values: readonly number[],
): Problem {
  const { target, opposite, conclusion, ...task } = describeExtreme(
    values,
    random.pickBoolean(),
  );
  // The farthest first, so that the steps go from the highest place down.
  const comparisons = values
    .filter(value => value !== target)
    .sort((left, right) => Math.abs(right - target) - Math.abs(left - target))
    .map(value => explainComparison(target, value));
  return {
    ...task,
    hint: describeComparingMethod(values),
    steps: [...comparisons, conclusion],
    slips: { confusedGreaterAndLess: opposite },
  };
}
