import type { Expression } from '../math/expression';
import { sumNumbers } from '../math/integers';
import { math } from '../math/notation';
import { fillBoxes } from '../math/fillBoxes';
import type { Answer } from '../questions/answers';
import { describeAnswer } from '../questions/questionText';
import type { Response } from '../types/records';
import { toSentence, type Sentence } from '../wording/text';

/** Typesets a valid keypad entry as it was typed, without reducing it. */
function parseEntry(entry: string): Expression {
  return math`${entry.replace(/\B\./g, '0.').replace(/\.(?!\d)/g, '')}`;
}

/** Words a gradable response in the same way as the answer. */
export function describeResponse(answer: Answer, response: Response): Sentence {
  const {
    entries = [],
    choiceIndex = 0,
    time,
    pieces = [],
    point = [0, 0],
  } = response;
  switch (answer.kind) {
    case 'keypad':
      return toSentence(
        entries.length === 1
          ? parseEntry(entries[0])
          : fillBoxes(answer.layout, entries.map(parseEntry)),
      );
    case 'choice':
      return describeAnswer({
        answer: { ...answer, correctIndex: choiceIndex },
      });
    case 'time':
      return describeAnswer({ answer: { ...answer, ...time } });
    case 'money':
      return describeAnswer({
        answer: { ...answer, cents: sumNumbers(pieces) },
      });
    case 'point':
      return describeAnswer({ answer: { ...answer, point } });
  }
}
