import { collectNumbers, evaluate, isClose, isSatisfied } from '../evaluate';
import { listPermutations, sortAscending } from '../lists';
import { searchBox, substituteNumbers } from '../search';

export function solveMissingNumber({ display }) {
  return searchBox(display, 0, 200);
}

function listPictureEquations({ groups: [first, second] }) {
  if (!second) {
    const { count, crossedOutCount } = first;
    return [`${count} − ${crossedOutCount} = ${count - crossedOutCount}`];
  }
  const total = first.count + second.count;
  return [
    `${first.count} + ${second.count} = ${total}`,
    `${second.count} + ${first.count} = ${total}`,
  ];
}

export function solvePictureEquation({ display, diagram }) {
  if (diagram) {
    return choice => listPictureEquations(diagram).includes(choice.text);
  }
  const [left, right, result] = collectNumbers(display);
  const equation = `${left} ${display.items[0].operator} ${right} = ${result}`;
  return choice => listPictureEquations(choice.diagram).includes(equation);
}

function sortDescending(numbers) {
  return sortAscending(numbers).reverse();
}

export function solveFactFamily({ form, display, numbers }) {
  const family = sortDescending(numbers);
  switch (form) {
    case 'notInFamily':
      return choice => sortDescending(choice.numbers).join() !== family.join();
    case 'writeAddition':
    case 'writeSubtraction':
      return listPermutations(family).find(boxes =>
        isSatisfied(substituteNumbers(display, boxes)),
      );
    default:
      return solveMissingNumber({ display });
  }
}

export function solveTrueOrFalse({ text, display }) {
  if (display) {
    return solveMissingNumber({ display });
  }
  return choice => isSatisfied(choice.expression) === text.endsWith('true?');
}

/** Applies the stated changes to a concrete pair of operands. */
export function solveOperandChange({ text, display, numbers: [result] }) {
  if (display) {
    return searchBox(display, 1, 5000);
  }
  const applyChange = (operandName, value) => {
    const match = new RegExp(
      `${operandName} is (multiplied|divided) by (\\d+)`,
    ).exec(text);
    if (!match) {
      return value;
    }
    const amount = Number(match[2]);
    return match[1] === 'multiplied' ? value * amount : value / amount;
  };
  return text.startsWith('A product')
    ? applyChange('One factor', result / 7) * applyChange('the other', 7)
    : applyChange('dividend', result * 7) / applyChange('divisor', 7);
}

// Noun phrases come first because they are the operands of the verbs.
const PHRASE_OPERATIONS = [
  [/the sum of (\S+) and (\d+)/, (a, b) => a + b],
  [/the difference of (\S+) and (\d+)/, (a, b) => a - b],
  [/the product of (\S+) and (\d+)/, (a, b) => a * b],
  [/the quotient of (\S+) and (\d+)/, (a, b) => a / b],
  [/Add (\S+) to (\S+)/, (a, b) => b + a],
  [/Subtract (\S+) from (\S+)/, (a, b) => b - a],
  [/Multiply (\S+) by (\S+)/, (a, b) => a * b],
  [/Divide (\S+) by (\S+)/, (a, b) => a / b],
];

function evaluatePhrase(phrase) {
  return Number(
    PHRASE_OPERATIONS.reduce(
      (remaining, [pattern, operation]) =>
        remaining.replace(pattern, (_, a, b) =>
          operation(Number(a), Number(b)),
        ),
      phrase,
    ),
  );
}

export function solveNumericalExpression({ form, text, display, numbers }) {
  switch (form) {
    case 'combineSteps':
      return numbers.at(-1);
    case 'fromWords':
      return evaluatePhrase(text.split('. ')[0]);
    default:
      return choice => isClose(evaluatePhrase(choice.text), evaluate(display));
  }
}
