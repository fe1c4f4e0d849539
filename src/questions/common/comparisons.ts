import {
  applyColor,
  createChoiceAnswer,
  exact,
  joinValues,
  math,
  sortAscending,
  text,
  toNumber,
  toSymbol,
  type ChoiceAnswerDraft,
  type Expression,
  type Problem,
  type Step,
  type Value,
} from '../authoring';

type ComparisonSign = '<' | '=' | '>';

const COMPARISON_SIGNS: ComparisonSign[] = ['<', '=', '>'];

export const SIGN_PROMPT = {
  en: 'Which sign goes in the circle?',
  zh: '比一比，圆圈里应该填什么符号？',
};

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

export function createSignAnswer(left: Value, right: Value): ChoiceAnswerDraft {
  return createChoiceAnswer(
    toSignOption(left, right),
    COMPARISON_SIGNS.map(toSymbol),
  );
}

export function createSignQuestion(
  left: Value,
  right: Value,
): Pick<Problem, 'prompt' | 'display' | 'answer'> {
  return {
    prompt: SIGN_PROMPT,
    display: math`${applyColor(left, 'sky')} ○ ${applyColor(right, 'coral')}`,
    answer: createSignAnswer(left, right),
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
