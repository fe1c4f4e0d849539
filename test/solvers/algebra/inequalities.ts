import { compareValues, isSatisfied } from '../evaluate';
import {
  findByPhrase,
  HALF_INTEGERS,
  listIntegers,
  substituteNumbers,
} from '../search';
import { listSolutions } from './sampling';

const PHRASE_SIGNS = {
  'at least': '≥',
  'at most': '≤',
  above: '>',
  below: '<',
};

function isOnRay({ marks: [{ at, isOpen, ray }] }, x) {
  if (x === at) {
    return !isOpen;
  }
  return ray === 'right' ? x > at : x < at;
}

function isInChoiceSet({ text, diagram, expression }, x) {
  if (text === 'No solution') {
    return false;
  }
  return diagram ? isOnRay(diagram, x) : isSatisfied(expression, { x });
}

function isInQuestionSet({ text, display, diagram, numbers }, x) {
  if (display) {
    return isSatisfied(display, { x });
  }
  if (diagram) {
    return isOnRay(diagram, x);
  }
  return compareValues(x, findByPhrase(PHRASE_SIGNS, text), numbers[0]);
}

function findIntervalBounds({ display, layout }) {
  const solutions = listSolutions(display, HALF_INTEGERS);
  const bounds = [Math.floor(solutions[0]), Math.ceil(solutions.at(-1))];
  const interval = substituteNumbers(layout, bounds);
  if (listSolutions(interval, HALF_INTEGERS).join() !== solutions.join()) {
    throw new Error(`The layout's signs do not fit the bounds ${bounds}`);
  }
  return bounds;
}

export function solveInequality(view) {
  const listIntegerSolutions = () =>
    listSolutions(view.display, listIntegers(-100, 100));
  switch (view.form) {
    case 'chooseSolution':
      return choice => isInQuestionSet(view, choice.value);
    case 'greatestInteger':
      return listIntegerSolutions().at(-1);
    case 'leastInteger':
      return listIntegerSolutions()[0];
    case 'countIntegers':
      return listIntegerSolutions().length;
    case 'interval':
      return findIntervalBounds(view);
    default:
      return choice =>
        HALF_INTEGERS.every(
          x => isInChoiceSet(choice, x) === isInQuestionSet(view, x),
        );
  }
}
