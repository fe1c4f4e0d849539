import { readChoiceExpression } from '../../../src/questions/choices';
import { evaluate, isClose } from '../../solvers/evaluate';

/** The numbers that the learner must produce. Empty for an option that is not a number. */
export function listAnswerNumbers(answer) {
  switch (answer.kind) {
    case 'keypad':
      return answer.values.map(value => evaluate(value));
    case 'choice': {
      const expression = readChoiceExpression(
        answer.choices[answer.correctIndex],
      );
      return expression ? [evaluate(expression)].filter(Number.isFinite) : [];
    }
    case 'time':
      return [answer.hour % 12 || 12, answer.minute];
    case 'money':
      return [answer.cents];
    default:
      return answer.point;
  }
}

export function includesNumber(numbers, expected) {
  return numbers.some(number => isClose(number, expected));
}
