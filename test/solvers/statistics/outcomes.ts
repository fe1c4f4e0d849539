import { isClose } from '../evaluate';
import { createFormSolver } from '../forms';
import { listCartesianProduct, sumValues } from '../lists';
import { findByPhrase, findMaximum, findUnique, listIntegers } from '../search';
import { expandFrequencies } from './data';

function computeProbability(outcomes, predicate) {
  return outcomes.filter(predicate).length / outcomes.length;
}

function listTwoDigitNumbers(digits) {
  return listIntegers(10, 99).filter(number => {
    const [tens, ones] = [...String(number)].map(Number);
    return tens !== ones && digits.includes(tens) && digits.includes(ones);
  });
}

export const solveArrangements = createFormSolver({
  countAbove: ({ numbers }) =>
    listTwoDigitNumbers(numbers.slice(0, -1)).filter(
      number => number > numbers.at(-1),
    ).length,
  greatestNumber: ({ numbers }) => Math.max(...listTwoDigitNumbers(numbers)),
  smallestNumber: ({ numbers }) => Math.min(...listTwoDigitNumbers(numbers)),
  numberCount: ({ numbers }) => listTwoDigitNumbers(numbers).length,
  everyPair: ({ numbers: [count] }) => {
    const members = listIntegers(1, count);
    return listCartesianProduct([members, members]).filter(
      ([first, second]) => first < second,
    ).length;
  },
  oneOfEach: ({ numbers }) =>
    listCartesianProduct(numbers.map(count => listIntegers(1, count))).length,
});

function computeShapeProbability({ sectors }, shape) {
  return computeProbability(sectors, ({ one }) => one === shape.toLowerCase());
}

export const solveLikelihood = createFormSolver({
  chanceWord: ({ text, diagram }) => {
    const [, shape] = text.match(/land on an? (\w+)/);
    const probability = computeShapeProbability(diagram, shape);
    const verdicts = {
      Impossible: probability === 0,
      'Unlikely, but possible': probability > 0 && probability < 0.5,
      'Likely, not certain': probability > 0.5 && probability < 1,
      Certain: probability === 1,
    };
    return choice => verdicts[choice.text];
  },
  fairSpinner: ({ text }) => {
    const [, first, second] = text.match(
      /wins on an? (\w+).*wins on an? (\w+)/,
    );
    return ({ diagram }) =>
      computeShapeProbability(diagram, first) ===
      computeShapeProbability(diagram, second);
  },
  leastLikely: ({ choices, diagram }) =>
    findMaximum(choices, ({ text }) => -computeShapeProbability(diagram, text))
      .text,
  mostLikely: ({ choices, diagram }) =>
    findMaximum(choices, ({ text }) => computeShapeProbability(diagram, text))
      .text,
});

const NUMBER_EVENTS = {
  'at least': (value, target) => value >= target,
  exactly: (value, target) => value === target,
  'greater than': (value, target) => value > target,
  'less than': (value, target) => value < target,
  'multiple of': (value, target) => value % target === 0,
  'odd number': value => value % 2 === 1,
};

/** The probability that one of the equally likely `values` meets the prompt's condition. */
function computeEventProbability({ text, numbers }, values) {
  const isInEvent = findByPhrase(NUMBER_EVENTS, text);
  return computeProbability(values, value => isInEvent(value, numbers.at(-1)));
}

function listBalls({ text, numbers }) {
  return expandFrequencies(text.match(/(?<=\d )(red|white|blue)/g), numbers);
}

function solveOneDraw(view) {
  const [, negation, color] = view.text.match(/it is (not )?(\w+)/);
  return computeProbability(listBalls(view), ball =>
    negation ? ball !== color : ball === color,
  );
}

export const solveSimpleProbability = createFormSolver(
  {
    bagColor: solveOneDraw,
    bagNotColor: solveOneDraw,
    totalFromProbability: ({ numbers: [redCount, probability] }) =>
      findUnique(listIntegers(redCount, 500), total =>
        isClose(redCount / total, probability),
      ),
  },
  view => computeEventProbability(view, view.diagram.sectors),
);

const COLOR_EVENTS = {
  'both are red': ([first, second]) => first === 'red' && second === 'red',
  'colors differ': ([first, second]) => first !== second,
  'colors match': ([first, second]) => first === second,
};

function solveTwoDraws(view) {
  const balls = listBalls(view);
  const indexes = [...balls.keys()];
  const isReplaced = view.text.includes('put it back');
  const draws = listCartesianProduct([indexes, indexes])
    .filter(([first, second]) => isReplaced || first !== second)
    .map(pair => pair.map(index => balls[index]));
  return computeProbability(draws, findByPhrase(COLOR_EVENTS, view.text));
}

export function solveCompoundProbability(view) {
  if (view.text.includes('bag')) {
    return solveTwoDraws(view);
  }
  const stages = view.text.includes('dice')
    ? Array(2).fill(listIntegers(1, 6))
    : Array(view.numbers[0]).fill([0, 1]);
  return computeEventProbability(
    view,
    listCartesianProduct(stages).map(sumValues),
  );
}
