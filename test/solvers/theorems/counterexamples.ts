import { collectNodes, evaluate, isSatisfied } from '../evaluate';

function readAssignments({ expression }) {
  return Object.fromEntries(
    collectNodes(expression)
      .filter(({ kind }) => kind === 'relation')
      .map(({ items: [variable, value] }) => [variable.name, evaluate(value)]),
  );
}

/** The truth of the statement's [hypothesis, conclusion] for one option. */
function evaluateStatement({ form, numbers, values }, choice) {
  switch (form) {
    case 'multiple':
      return numbers.map(divisor => choice.value % divisor === 0);
    case 'acuteSum': {
      const [first, second] = choice.numbers;
      const sum = first + second;
      return [first < 90 && second < 90, sum > 90 && sum < 180];
    }
    default:
      return values.map(clause => isSatisfied(clause, readAssignments(choice)));
  }
}

export function solveCounterexample(view) {
  return choice => {
    const [hypothesis, conclusion] = evaluateStatement(view, choice);
    return hypothesis && !conclusion;
  };
}
