// Calculations that an operation law turns into mental arithmetic (简便计算).
import {
  math,
  text,
  type Expression,
  type Problem,
  type Random,
  type Sentence,
} from '../../../authoring';
import {
  calculateInteger,
  pickAdditiveOperator,
  pickNonRoundNumber,
} from '../calculation';

export interface Shortcut extends Pick<Problem, 'hint' | 'slips'> {
  expression: Expression;
  /** Names the law that gives `rewritten`. */
  reason: Sentence;
  rewritten: Expression;
  /** `rewritten` with its easy parts worked out. */
  simplified: Expression;
}

export type ShortcutKind = keyof typeof SHORTCUT_PICKERS;

const ROUND_FACTOR_PAIRS = [
  [25, 4],
  [125, 8],
  [50, 2],
  [20, 5],
  [25, 8],
];

function pickAddendPairing(random: Random): Shortcut {
  const roundSum = random.pickInteger(100, 500, 100);
  const first = pickNonRoundNumber(random, [21, roundSum - 21]);
  const middle = random.pickWhere(
    () => pickNonRoundNumber(random, [23, 289]),
    value => value % 10 !== first % 10 && (value + first) % 10 !== 0,
  );
  const last = roundSum - first;
  return {
    expression: math`${first} + ${middle} + ${last}`,
    hint: {
      en: 'Look for two numbers that add up to whole hundreds.',
      zh: '找一找，哪两个数能凑成整百数？',
    },
    reason: {
      en: text`Numbers can be added in any order, so pair ${first} with ${last}.`,
      zh: text`运用加法交换律和结合律，先把${first}和${last}凑整。`,
    },
    rewritten: math`(${first} + ${last}) + ${middle}`,
    simplified: math`${roundSum} + ${middle}`,
  };
}

function pickSubtrahendPairing(random: Random): Shortcut {
  const roundSum = random.pickInteger(100, 300, 100);
  const first = pickNonRoundNumber(random, [21, roundSum - 21]);
  const second = roundSum - first;
  const minuend = roundSum + pickNonRoundNumber(random, [25, 480]);
  return {
    expression: math`${minuend} - ${first} - ${second}`,
    hint: {
      en: 'How much is taken away in all?',
      zh: '两个减数合起来是多少？',
    },
    reason: {
      en: 'Taking away two numbers is the same as taking away their sum.',
      zh: '连续减去两个数，等于减去这两个数的和。',
    },
    rewritten: math`${minuend} - (${first} + ${second})`,
    simplified: math`${minuend} - ${roundSum}`,
    slips: { subtractedTheSubtrahends: minuend - Math.abs(first - second) },
  };
}

function pickFactorPairing(random: Random): Shortcut {
  const [first, last] = random.shuffleItems(random.pickOne(ROUND_FACTOR_PAIRS));
  const middle = pickNonRoundNumber(random, [7, 49]);
  return {
    expression: math`${first} × ${middle} × ${last}`,
    hint: {
      en: 'Look for two factors whose product is a round number.',
      zh: '找一找，哪两个数相乘能得到整百或整千数？',
    },
    reason: {
      en: text`Numbers can be multiplied in any order, so pair ${first} with ${last}.`,
      zh: text`运用乘法交换律和结合律，先把${first}和${last}相乘。`,
    },
    rewritten: math`(${first} × ${last}) × ${middle}`,
    simplified: math`${first * last} × ${middle}`,
  };
}

function pickCommonFactor(random: Random): Shortcut {
  const factor = pickNonRoundNumber(random, [12, 89]);
  const operator = pickAdditiveOperator(random);
  const second = pickNonRoundNumber(random, [11, 79]);
  const first = operator === '+' ? 100 - second : 100 + second;
  return {
    expression: math`${factor} × ${first} ${operator} ${factor} × ${second}`,
    hint: {
      en: 'Both products share a factor. Combine the other two numbers first.',
      zh: '两个积里有相同的因数，想一想乘法分配律。',
    },
    reason: {
      en: text`Use the distributive property to multiply by ${factor} only once.`,
      zh: text`运用乘法分配律，把相同的因数${factor}提出来。`,
    },
    rewritten: math`${factor} × (${first} ${operator} ${second})`,
    simplified: math`${factor} × 100`,
  };
}

function pickNearHundred(random: Random): Shortcut {
  const factor = pickNonRoundNumber(random, [12, 79]);
  const operator = pickAdditiveOperator(random);
  const offset = random.pickInteger(1, 3);
  const nearHundred = calculateInteger({ left: 100, operator, right: offset });
  const split = math`100 ${operator} ${offset}`;
  return {
    expression: math`${nearHundred} × ${factor}`,
    hint: {
      en: text`${nearHundred} is close to ${100}. Start from there.`,
      zh: text`${nearHundred}接近${100}，可以把它拆开再乘。`,
    },
    reason: {
      en: text`Write ${nearHundred} as ${split}, and multiply both parts by ${factor}.`,
      zh: text`把${nearHundred}看成${split}，运用乘法分配律。`,
    },
    rewritten: math`100 × ${factor} ${operator} ${offset} × ${factor}`,
    simplified: math`${100 * factor} ${operator} ${offset * factor}`,
    slips: {
      multipliedOnePartOnly: calculateInteger({
        left: 100 * factor,
        operator,
        right: offset,
      }),
    },
  };
}

const SHORTCUT_PICKERS = {
  addendPairing: pickAddendPairing,
  subtrahendPairing: pickSubtrahendPairing,
  factorPairing: pickFactorPairing,
  commonFactor: pickCommonFactor,
  nearHundred: pickNearHundred,
};

export function pickShortcut(random: Random, kinds: ShortcutKind[]): Shortcut {
  return SHORTCUT_PICKERS[random.pickOne(kinds)](random);
}
