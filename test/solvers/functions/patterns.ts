import { collectNumbers } from '../evaluate';
import { findUnique, listIntegers } from '../search';
import { solveRuleBoxes } from './tables';

const TERM_COUNT = 200;

function listTerms(first, getNext) {
  const terms = [first];
  while (terms.length < TERM_COUNT) {
    terms.push(getNext(terms.at(-1)));
  }
  return terms;
}

function listArithmeticTerms(first, difference) {
  return listTerms(first, term => term + difference);
}

/** Continues `givenTerms` by the one rule, adding or multiplying, that fits all of it. */
function extendSequence(givenTerms) {
  const [first, second] = givenTerms;
  return findUnique(
    [
      listArithmeticTerms(first, second - first),
      listTerms(first, term => (term * second) / first),
    ],
    terms => givenTerms.every((term, index) => term === terms[index]),
  );
}

export function solveSequence(view) {
  const { form, numbers, display } = view;
  if (form === 'difference') {
    const [firstPosition, firstTerm, secondPosition, secondTerm] = numbers;
    return findUnique(
      listIntegers(-30, 30),
      difference =>
        listArithmeticTerms(firstTerm, difference)[
          secondPosition - firstPosition
        ] === secondTerm,
    );
  }
  const terms = extendSequence(
    display ? collectNumbers(display) : view.diagramNumbers,
  );
  return ['position', 'figureNumber'].includes(form)
    ? terms.indexOf(numbers.at(-1)) + 1
    : terms[numbers.at(-1) - 1];
}

export function solvePairedPatterns(view) {
  if (view.form === 'multiple') {
    return solveRuleBoxes(view);
  }
  if (view.form === 'point') {
    const [x, y, xStep, yStep, stepCount] = view.numbers;
    return [
      listArithmeticTerms(x, xStep)[stepCount],
      listArithmeticTerms(y, yStep)[stepCount],
    ];
  }
  const [start, xStep, yStep, x] = view.numbers;
  const index = listArithmeticTerms(start, xStep).indexOf(x);
  return listArithmeticTerms(start, yStep)[index];
}
