import { findUnique, listIntegers } from '../search';
import { createFormSolver } from '../wholeNumbers/forms';

function listPermutations(items) {
  if (items.length === 0) {
    return [[]];
  }
  return items.flatMap(first =>
    listPermutations(items.filter(item => item !== first)).map(rest => [
      first,
      ...rest,
    ]),
  );
}

function includesWord(sentence, word) {
  return new RegExp(`\\b${word}\\b`, 'i').test(sentence);
}

function satisfiesClue(pairs, clue) {
  const { item } = findUnique(pairs, ({ name }) => includesWord(clue, name));
  return includesWord(clue, item) !== includesWord(clue, 'not');
}

function solveMatching({ text, diagram }) {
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

const LOW_RANK_PATTERN = /short|slow|young|later|last/;

function solveRanking({ text, choices }) {
  const clues = text.split('. ');
  const question = clues.pop();
  const ranking = findUnique(
    listPermutations(choices.map(choice => choice.text)),
    names =>
      clues.every(clue => {
        const words = clue.split(' ');
        const isSubjectLower =
          names.indexOf(words[0]) > names.indexOf(words.at(-1));
        return isSubjectLower === LOW_RANK_PATTERN.test(clue);
      }),
  );
  return LOW_RANK_PATTERN.test(question) ? ranking.at(-1) : ranking[0];
}

export const solveLogicClues = createFormSolver({
  whichChild: solveMatching,
  whichItem: solveMatching,
  ranking: solveRanking,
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

export const solveTwoKinds = createFormSolver({
  countOfFirstKind: view => findKindCounts(view)[0],
  countOfSecondKind: view => findKindCounts(view)[1],
  missesWithPenalty: ({ numbers: [reward, penalty, count, score] }) =>
    findKindCounts({ numbers: [reward, -penalty, count, score] })[1],
});
