import { findUnique, listIntegers } from '../search';
import { createFormSolver } from '../wholeNumbers/forms';
import { addRepeatedly, findUnknown } from './unknowns';

const GAIN_PATTERN = /\b(more|got on|added|joined)\b/;
const LOSS_PATTERN =
  /\b(away|ate|used|off|picked up|bought|took out|borrowed|led)\b/;

function readNumber(sentence, unknown) {
  return Number(sentence.match(/\d+/)?.[0] ?? unknown);
}

function applyEvent(count, sentence, unknown) {
  const isGain = GAIN_PATTERN.test(sentence);
  if (isGain === LOSS_PATTERN.test(sentence)) {
    throw new Error(`Cannot classify event "${sentence}" as a gain or a loss`);
  }
  return count + (isGain ? 1 : -1) * readNumber(sentence, unknown);
}

/** The count after all `events`. A sentence without a number uses `unknown`. NaN if a count is negative. */
function simulateStory([opening, ...events], unknown) {
  return events.reduce(
    (count, sentence) => {
      const nextCount = applyEvent(count, sentence, unknown);
      return nextCount < 0 ? NaN : nextCount;
    },
    readNumber(opening, unknown),
  );
}

export function solveChangeStory({ text }) {
  const statements = text.split('. ').slice(0, -1);
  if (!statements.at(-1).startsWith('Now')) {
    return simulateStory(statements, NaN);
  }
  const finalCount = readNumber(statements.pop(), NaN);
  return findUnique(
    listIntegers(1, 100),
    unknown => simulateStory(statements, unknown) === finalCount,
  );
}

function countAllParts({ numbers }) {
  return numbers.flatMap(count => listIntegers(1, count)).length;
}

function solveMissingPart({ numbers: [total, ...parts] }) {
  return findUnique(
    listIntegers(1, total),
    part => countAllParts({ numbers: [...parts, part] }) === total,
  );
}

export const solvePictureStory = createFormSolver(
  { putTogether: countAllParts },
  solveChangeStory,
);

export const solvePartsAndWhole = createFormSolver({
  part: solveMissingPart,
  missingPart: solveMissingPart,
  partWithIrrelevantFact: ({ numbers }) =>
    solveMissingPart({ numbers: numbers.slice(1) }),
  whole: countAllParts,
  threeParts: countAllParts,
  threeEqualGroups: ({ numbers: [groupCount, groupSize] }) =>
    addRepeatedly(groupSize, groupCount),
});

/** The lower-case subject of a sentence such as "The corn is 8 cm tall". */
function readSubject(sentence) {
  return sentence
    .match(/^(.+?) (is|has|picked|jumped|made|scored) /)[1]
    .toLowerCase();
}

/** 1 if `comparison` makes `subject` the greater side, otherwise −1. */
function readDirection(comparison, subject) {
  const [leftSide] = comparison.toLowerCase().split(' than ');
  const isLeftGreater = /more|taller|longer/.test(leftSide);
  return leftSide.includes(subject) === isLeftGreater ? 1 : -1;
}

export function solveDifference({ text, numbers: [first, second] }) {
  const [opening, , question] = text.split('. ');
  const subject = readSubject(opening);
  const [beforeVerb, afterVerb] = question.toLowerCase().split(' need ');
  if (afterVerb) {
    const [current, target] = beforeVerb.includes(subject)
      ? [first, second]
      : [second, first];
    return findUnknown(increase => current + increase === target);
  }
  const direction = readDirection(question, subject);
  return findUnknown(difference => second + direction * difference === first);
}

export function solveComparedAmount({ text, numbers: [known, difference] }) {
  const [opening, comparison] = text.split('. ');
  const direction = readDirection(comparison, readSubject(opening));
  return findUnknown(amount => amount + direction * difference === known);
}
