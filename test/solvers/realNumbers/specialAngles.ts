import { evaluate, isSatisfied } from '../evaluate';
import { findUnique, listIntegers } from '../search';
import { evaluateDisplay } from './calculations';

function findAcuteAngle(equation) {
  return findUnique(listIntegers(1, 89), degrees =>
    isSatisfied(equation, { A: degrees, B: degrees }),
  );
}

export function solveSpecialAngle(view) {
  switch (view.form) {
    case 'value':
      return evaluate(view.values[0]);
    case 'angle':
      return findAcuteAngle(view.display);
    case 'thirdAngle': {
      const [first, second] = view.display.items.map(findAcuteAngle);
      return 180 - first - second;
    }
    default:
      return evaluateDisplay(view);
  }
}
