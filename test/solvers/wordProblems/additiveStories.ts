import { createFormSolver } from '../forms';
import { addRepeatedly } from '../integers';
import { findUnique, listIntegers } from '../search';
import { findUnknown } from './unknowns';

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

/** The opening sentence states the irrelevant fact, so its number is skipped. */
function solvePartAfterIrrelevantFact({ text }) {
  const story = text.slice(text.indexOf('. '));
  return solveMissingPart({ numbers: story.match(/\d+/g).map(Number) });
}

export const solvePartsAndWhole = createFormSolver({
  missingPart: solveMissingPart,
  part: solveMissingPart,
  partWithIrrelevantFact: solvePartAfterIrrelevantFact,
  whole: countAllParts,
  threeParts: countAllParts,
  threeEqualGroups: ({ numbers: [groupCount, groupSize] }) =>
    addRepeatedly(0, groupSize, groupCount),
});

/** Counts the drawn items. Throws unless the groups have the sizes that the story states. */
function countDrawnItems({ numbers, diagram }) {
  const groupSizes = diagram.groups.map(({ count }) => count);
  if (groupSizes.join() !== numbers.join()) {
    throw new Error(`Expected group sizes ${numbers}, found ${groupSizes}`);
  }
  return countAllParts({ numbers: groupSizes });
}

export const solvePictureStory = createFormSolver(
  { putTogether: countDrawnItems },
  solveChangeStory,
);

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

function solveMoreOrFewer({ text, numbers: [first, second] }) {
  const [opening, , question] = text.split('. ');
  const direction = readDirection(question, readSubject(opening));
  return findUnknown(difference => second + direction * difference === first);
}

/** The increase that takes the question's subject to the other subject's amount. */
function solveIncreaseToMatch({ text, numbers }) {
  const sentences = text.split('. ');
  const [subjectClause] = sentences.at(-1).toLowerCase().split(' need');
  const index = findUnique([0, 1], candidate =>
    subjectClause.includes(readSubject(sentences[candidate])),
  );
  return findUnknown(
    increase => numbers[index] + increase === numbers[1 - index],
  );
}

export const solveDifference = createFormSolver({
  howManyFewer: solveMoreOrFewer,
  howManyMore: solveMoreOrFewer,
  howManyToMatch: solveIncreaseToMatch,
});

export function solveComparedAmount({ text, numbers: [known, difference] }) {
  const [opening, comparison] = text.split('. ');
  const direction = readDirection(comparison, readSubject(opening));
  return findUnknown(amount => amount + direction * difference === known);
}
