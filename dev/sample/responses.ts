import type { Rational } from '../../src/math/rational';
import { gradeResponse } from '../../src/practice/grading';
import { applyKey } from '../../src/practice/keypadEntry';
import type { Answer, KeypadAnswer } from '../../src/questions/answers';
import type { Question } from '../../src/questions/question';
import type { Response } from '../../src/types/records';
import { formatLine } from '../../src/wording/plainText';

/** The keys that a learner presses to copy each shown value into its box. */
export function listAnswerKeys({ values }: KeypadAnswer): string[][] {
  return values.map(value => [...formatLine(value, 'zh').replace('−', '-')]);
}

/** Some pieces that total `cents`, or undefined when the denominations cannot make it. */
function findPieces(
  cents: number,
  denominations: readonly number[],
): number[] | undefined {
  const largestFirst = [...denominations].sort((left, right) => right - left);
  const piecesByTotal = new Map<number, number[]>([[0, []]]);
  for (let total = 1; total <= cents; total++) {
    const piece = largestFirst.find(value => piecesByTotal.has(total - value));
    if (piece) {
      piecesByTotal.set(total, [
        piece,
        ...(piecesByTotal.get(total - piece) ?? []),
      ]);
    }
  }
  return piecesByTotal.get(cents);
}

/** The shown answer, entered with the question's own input. */
export function createCorrectResponse(answer: Answer): Response {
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
    case 'point':
      return { point: answer.point };
  }
}

function formatEntry({ numerator, denominator }: Rational): string {
  return denominator === 1 ? String(numerator) : `${numerator}/${denominator}`;
}

/** A wrong response: the question's first slip where that can be typed or chosen. */
export function createWrongResponse(question: Question): Response {
  const { answer, slips } = question;
  switch (answer.kind) {
    case 'keypad': {
      const slipResponse = { entries: slips[0]?.values.map(formatEntry) };
      return gradeResponse(question, slipResponse).kind === 'wrong'
        ? slipResponse
        : { entries: answer.values.map((_, index) => String(9871 + index)) };
    }
    case 'choice':
      return {
        choiceIndex:
          slips[0]?.values[0].numerator ??
          (answer.correctIndex + 1) % answer.choices.length,
      };
    case 'time':
      return { time: { hour: (answer.hour % 12) + 1, minute: answer.minute } };
    case 'money':
      return {
        pieces: [
          answer.denominations[0],
          ...(findPieces(answer.cents, answer.denominations) ?? []),
        ],
      };
    case 'point':
      return { point: [answer.point[0] === 0 ? 1 : 0, answer.point[1]] };
  }
}
