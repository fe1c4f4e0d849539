import { findPositiveInput } from '../bisection';
import { evaluate, isClose } from '../evaluate';
import { findUnique, listIntegers } from '../search';
import { solveDisplayBox } from './equations';

const DECIMAL_PLACE_COUNTS = {
  whole: 0,
  tenth: 1,
  hundredth: 2,
  thousandth: 3,
};

/** The value for the answer box, which may carry a percent sign, of a hundredths grid or a conversion. */
export function solveGridOrDisplay(view) {
  return view.display
    ? solveDisplayBox(view)
    : findPositiveInput(
        box => evaluate(view.layout, { box }),
        view.diagram.shadedCount / 100,
      );
}

export function solveDecimalPlaceValue(view) {
  if (view.form !== 'digitValue') {
    return solveGridOrDisplay(view);
  }
  const [digit, numeral] = view.numbers.map(String);
  const onlyMatch = findUnique([...numeral], character => character === digit);
  return Number(numeral) - Number(numeral.replace(onlyMatch, '0'));
}

/** Rounds on the written digits, so that float error cannot decide a tie. */
function roundByDigits(value, decimalPlaceCount) {
  const [whole, decimals] = value.toFixed(8).split('.');
  const truncatedUnits = Number(whole + decimals.slice(0, decimalPlaceCount));
  const carry = Number(decimals[decimalPlaceCount]) >= 5 ? 1 : 0;
  return (truncatedUnits + carry) / 10 ** decimalPlaceCount;
}

export function solveRounding({ text, numbers, display, choices }) {
  const decimalPlaceCount = DECIMAL_PLACE_COUNTS[/nearest (\w+)/.exec(text)[1]];
  if (display) {
    return roundByDigits(evaluate(display.items[0]), decimalPlaceCount);
  }
  const rounded = numbers.at(-1);
  const isSource = value =>
    isClose(roundByDigits(value, decimalPlaceCount), rounded);
  if (choices) {
    return ({ value }) => isSource(value);
  }
  const scale = 10 ** numbers[0];
  const sources = listIntegers(-100, 100)
    .map(offset => (Math.round(rounded * scale) + offset) / scale)
    .filter(value => value >= 0 && isSource(value));
  return text.includes('greatest') ? sources.at(-1) : sources[0];
}
