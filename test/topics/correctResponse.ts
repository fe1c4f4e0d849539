import { applyKey } from '../../src/practice/keypadEntry';
import { formatLine } from '../../src/wording/plainText';

/** The keys that a learner presses to copy each shown value into its box. */
export function listAnswerKeys(answer) {
  return answer.values.map(value => [
    ...formatLine(value, 'zh').replace('−', '-'),
  ]);
}

/** Some pieces that total `cents`, or undefined when the denominations cannot make it. */
function findPieces(cents, denominations) {
  const piecesByTotal = [[]];
  for (let total = 1; total <= cents; total++) {
    const piece = [...denominations]
      .sort((left, right) => right - left)
      .find(value => piecesByTotal[total - value]);
    piecesByTotal[total] = piece && [piece, ...piecesByTotal[total - piece]];
  }
  return piecesByTotal[cents];
}

/** The shown answer, entered with the question's own input. */
export function createCorrectResponse(answer) {
  switch (answer.kind) {
    case 'keypad':
      return {
        entries: listAnswerKeys(answer).map(keys => keys.reduce(applyKey, '')),
      };
    case 'choice':
      return { choiceIndex: answer.correctIndex };
    case 'time':
      return { time: { hour: answer.hour % 12 || 12, minute: answer.minute } };
    case 'money':
      return { pieces: findPieces(answer.cents, answer.denominations) };
    default:
      return { point: answer.point };
  }
}
