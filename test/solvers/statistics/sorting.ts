import { createFormSolver } from '../forms';
import { sumValues } from '../lists';
import { findMaximum, findUnique, listIntegers } from '../search';
import { countOccurrences } from './data';

const CATEGORY_MEMBERS = {
  animals: ['cat', 'dog', 'elephant', 'penguin', 'rabbit', 'turtle'],
  fruit: ['apple', 'pear', 'pineapple', 'watermelon'],
  vehicles: ['airplane', 'boat', 'car', 'truck'],
};

function findCategory(noun) {
  return findUnique(Object.keys(CATEGORY_MEMBERS), category =>
    CATEGORY_MEMBERS[category].includes(noun),
  );
}

function listNouns({ items }) {
  return items.map(({ noun }) => noun.one);
}

export function solveOddOneOut({ form, choices }) {
  const getAttribute = ({ text }) =>
    form === 'differentCategory' ? findCategory(text) : text;
  const attributes = choices.map(getAttribute);
  return choice => countOccurrences(attributes, getAttribute(choice)) === 1;
}

export const solveSortAndCount = createFormSolver({
  countCategory: ({ text, diagram }) =>
    listNouns(diagram).filter(noun => text.includes(findCategory(noun))).length,
  countKind: ({ text, diagram }) =>
    listNouns(diagram).filter(noun =>
      text.includes(` ${noun.replace(/f$/, 've')}s `),
    ).length,
  countSize: ({ text, diagramText }) =>
    diagramText.split(', ').filter(item => text.includes(item)).length,
});

function createRowSolver(findRow) {
  return ({ diagram, numbers }) => findRow(diagram.rows, numbers).symbol.one;
}

export const solvePictureGraphRow = createFormSolver({
  most: createRowSolver(rows => findMaximum(rows, row => row.symbolCount)),
  fewest: createRowSolver(rows => findMaximum(rows, row => -row.symbolCount)),
  rowWithCount: createRowSolver((rows, [count]) =>
    findUnique(rows, row => row.symbolCount === count),
  ),
});

export const solveThreeGroups = createFormSolver({
  difference: ({ text, diagram }) => {
    const [, larger, smaller] = text.match(/more (\w+)s than (\w+)s/);
    const nouns = listNouns(diagram);
    return countOccurrences(nouns, larger) - countOccurrences(nouns, smaller);
  },
  largestGroup: ({ diagram }) => {
    const nouns = listNouns(diagram);
    return Math.max(...nouns.map(noun => countOccurrences(nouns, noun)));
  },
  missingGroup: ({ numbers: [total], diagram }) => {
    const knownCounts = diagram.rows[1].filter(Number.isInteger);
    return findUnique(
      listIntegers(0, total),
      count => sumValues([...knownCounts, count]) === total,
    );
  },
  tableTotal: ({ diagram }) => sumValues(diagram.rows[1]),
});
