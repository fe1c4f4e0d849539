import { compareValues } from '../evaluate';
import { createFormSolver } from '../forms';
import { listPermutations, sumValues } from '../lists';
import { findUnique, listIntegers } from '../search';

function includesWord(sentence, word) {
  return new RegExp(`\\b${word}\\b`, 'i').test(sentence);
}

function satisfiesClue(pairs, clue) {
  const { item } = findUnique(pairs, ({ name }) => includesWord(clue, name));
  return includesWord(clue, item) !== includesWord(clue, 'not');
}

function solveAssignment({ text, diagram }) {
  const [[, ...headers], ...rows] = diagram.rows;
  const [, ...clues] = text.split('. ');
  const question = clues.pop();
  const assignments = listPermutations(headers).map(items =>
    rows.map(([name], index) => ({
      name: name.written.en,
      item: items[index].en,
    })),
  );
  const pairs = findUnique(assignments, candidate =>
    clues.every(clue => satisfiesClue(candidate, clue)),
  );
  return question.startsWith('Who')
    ? findUnique(pairs, ({ item }) => includesWord(question, item)).name
    : findUnique(pairs, ({ name }) => includesWord(question, name)).item;
}

const GREATER_PATTERN = /\b(older|taller|faster|later)\b/;
const MAXIMUM_PATTERN = /\b(oldest|tallest|fastest|last)\?/;

/** Searches for the only ascending order of the names that satisfies every comparison. */
function solveRanking({ text, choices }) {
  const comparisons = [...text.matchAll(/(\w+) \w+ (\w+) than (\w+)/g)];
  const ascendingNames = findUnique(
    listPermutations(choices.map(choice => choice.text)),
    names =>
      comparisons.every(([, subject, comparative, object]) =>
        compareValues(
          names.indexOf(subject),
          GREATER_PATTERN.test(comparative) ? '>' : '<',
          names.indexOf(object),
        ),
      ),
  );
  return ascendingNames.at(MAXIMUM_PATTERN.test(text) ? -1 : 0);
}

export const solveLogicClues = createFormSolver({
  ranking: solveRanking,
  whichChild: solveAssignment,
  whichItem: solveAssignment,
});

/** Builds two sets of ids that share `overlapSize` members, and counts their union. */
function countUnion([firstSize, secondSize, overlapSize]) {
  const firstIds = listIntegers(1, firstSize);
  const secondIds = listIntegers(1, secondSize).map(id =>
    id <= overlapSize ? id : -id,
  );
  return new Set([...firstIds, ...secondIds]).size;
}

export const solveOverlap = createFormSolver({
  union: ({ numbers }) => countUnion(numbers),
  overlap: ({ numbers: [firstSize, secondSize, unionSize] }) =>
    findUnique(
      listIntegers(0, Math.min(firstSize, secondSize)),
      overlapSize =>
        countUnion([firstSize, secondSize, overlapSize]) === unionSize,
    ),
  neither: ({ numbers }) => numbers[3] - countUnion(numbers),
});

function findKindCounts({
  numbers: [firstRate, secondRate, headCount, total],
}) {
  const splits = listIntegers(0, headCount).map(count => [
    count,
    headCount - count,
  ]);
  return findUnique(
    splits,
    ([first, second]) => first * firstRate + second * secondRate === total,
  );
}

/** Scores each possible number of misses attempt by attempt. */
function solveMissCount({ numbers: [reward, penalty, attemptCount, score] }) {
  const computeScore = missCount =>
    sumValues(
      listIntegers(1, attemptCount).map(attempt =>
        attempt <= missCount ? -penalty : reward,
      ),
    );
  return findUnique(
    listIntegers(0, attemptCount),
    missCount => computeScore(missCount) === score,
  );
}

export const solveTwoKinds = createFormSolver({
  countOfFirstKind: view => findKindCounts(view)[0],
  countOfSecondKind: view => findKindCounts(view)[1],
  missesWithPenalty: solveMissCount,
});
