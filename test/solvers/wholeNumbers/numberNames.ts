import { evaluate } from '../evaluate';

const WORD_VALUES = new Map([
  ...'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'
    .split(' ')
    .map((word, index) => [word, index]),
  ...'twenty thirty forty fifty sixty seventy eighty ninety'
    .split(' ')
    .map((word, index) => [word, 20 + 10 * index]),
]);

const PERIOD_VALUES = { thousand: 1e3, million: 1e6, billion: 1e9 };

/** Parses a number name ("sixty-five") or a place name ("hundred thousands"). */
export function parseNumberName(name) {
  let total = 0;
  let periodValue = 0;
  for (const word of name.replace(/s$/, '').split(/[ -]/)) {
    if (WORD_VALUES.has(word)) {
      periodValue += WORD_VALUES.get(word);
    } else if (word === 'hundred') {
      periodValue = (periodValue || 1) * 100;
    } else if (word in PERIOD_VALUES) {
      total += (periodValue || 1) * PERIOD_VALUES[word];
      periodValue = 0;
    } else {
      throw new Error(`Unknown number word "${word}" in "${name}"`);
    }
  }
  return total + periodValue;
}

export function solveNamedNumeral({ text }) {
  return parseNumberName(text.match(/(?:the number|digits:) ([a-z -]+)\.$/)[1]);
}

/** The value of a display that is a word node, because it is spoken digit by digit. */
export function parseDisplayedNumber({ written }) {
  return Number(written.en.replaceAll(',', ''));
}

export function solveNumberName({ display }) {
  return choice =>
    parseNumberName(choice.text) === parseDisplayedNumber(display);
}

export function solveSameNumeral({ display }) {
  return evaluate(display);
}
