import type { ClockTime } from '../figures/diagrams/common/clock';
import type { Point } from '../figures/vectors';
import type { Expression } from '../math/expression';
import { sumNumbers } from '../math/integers';
import { math } from '../math/notation';
import { fillBoxes } from '../math/fillBoxes';
import type { Answer } from '../questions/answers';
import { describeAnswer } from '../questions/questionText';
import { toSentence, type Sentence } from '../wording/text';

/** What the learner has entered. Only the field for the question's kind of input is set. */
export interface Response {
  /** The text in each keypad box. */
  entries?: readonly string[];
  choiceIndex?: number;
  time?: ClockTime;
  /** The value of each coin or note paid. */
  pieces?: readonly number[];
  point?: Point;
}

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
