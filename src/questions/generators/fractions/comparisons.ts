import {
  applyColor,
  createChoiceAnswer,
  exact,
  joinValues,
  math,
  text,
  toFloat,
  toRational,
  toSymbol,
  type Expression,
  type Problem,
  type Step,
  type Value,
} from '../../authoring';

type ComparisonSign = '<' | '=' | '>';

export function toNumber(value: Value): number {
  return toFloat(toRational(value));
}

export function findComparisonSign(left: Value, right: Value): ComparisonSign {
  const { numerator } = exact`${left} - ${right}`;
  if (numerator === 0) {
    return '=';
  }
  return numerator < 0 ? '<' : '>';
}

/** The true statement that compares `left` with `right`. */
export function toComparison(left: Value, right: Value): Expression {
  return math`${left} ${findComparisonSign(left, right)} ${right}`;
}

export function toSignOption(left: Value, right: Value): Expression {
  return toSymbol(findComparisonSign(left, right));
}

export function createSignQuestion(
  left: Value,
  right: Value,
): Pick<Problem, 'prompt' | 'display' | 'answer'> {
  return {
    prompt: {
      en: 'Which sign belongs in the circle?',
      zh: '比一比，圆圈里应该填哪个符号？',
    },
    display: math`${applyColor(left, 'sky')} ○ ${applyColor(right, 'coral')}`,
    answer: createChoiceAnswer(toSignOption(left, right), [
      toSymbol('<'),
      toSymbol('='),
      toSymbol('>'),
    ]),
  };
}

/** The first of `items` with the greatest or the least key. */
export function findExtreme<Item>(
  items: readonly Item[],
  isGreatest: boolean,
  getKey: (item: Item) => number,
): Item {
  const keys = items.map(getKey);
  return items[
    keys.indexOf(isGreatest ? Math.max(...keys) : Math.min(...keys))
  ];
}

export function sortAscending(values: readonly Value[]): Value[] {
  return [...values].sort((left, right) => toNumber(left) - toNumber(right));
}

/** Asks for the greatest or least of distinct `values`. The steps follow `method` with the ordered list. */
export function createExtremeQuestion(
  values: readonly Value[],
  isGreatest: boolean,
  method: Step,
): Omit<Problem, 'hint'> {
  const sorted = sortAscending(values);
  const extreme = findExtreme(values, isGreatest, toNumber);
  const name = isGreatest
    ? { en: 'greatest', zh: '最大' }
    : { en: 'least', zh: '最小' };
  return {
    form: name.en,
    prompt: {
      en: `Which number is the ${name.en}?`,
      zh: `下面哪个数${name.zh}？`,
    },
    answer: createChoiceAnswer(extreme, values),
    steps: [
      method,
      {
        en: text`Put the numbers in order. The ${name.en} is ${extreme}.`,
        zh: text`从小到大排一排，${name.zh}的是${extreme}。`,
        equation: joinValues(sorted, '<'),
      },
    ],
    identity: [name.en, ...sorted.map(toNumber)].join(),
  };
}
