import { evaluate } from '../evaluate';
import { addRepeatedly } from '../integers';
import { findUnique } from '../search';

// The operator comes from the story's wording, not from the form name.
const OPERATOR_PATTERNS = {
  '+': /in all\?|have now\?/,
  '−': /left\?|still up\?|How many more|How much heavier/,
  '×': /with [\d,]+ \w+ [io]n each|a (day|minute)\.|Each box holds|What is its area|One meter of/,
  '÷': /equally|fill\?|has an area of|per (meter|minute)\?/,
};

export function solveStory({ text, numbers: [left, right] }) {
  const operator = findUnique(Object.keys(OPERATOR_PATTERNS), candidate =>
    OPERATOR_PATTERNS[candidate].test(text),
  );
  return evaluate({ kind: 'operation', operator, left, right });
}

export function solveChainStory({ text, numbers: [start, ...changes] }) {
  const clauses = text.match(/First, (.*)\. Then (.*)\./).slice(1);
  return changes.reduce(
    (count, change, index) =>
      / (on|in)$/.test(clauses[index]) ? count + change : count - change,
    start,
  );
}

export function solveEqualGroupsStory({ text, numbers }) {
  const [start, groupCount, groupSize] = numbers;
  const change = text.includes('in all') ? groupSize : -groupSize;
  return addRepeatedly(start, change, groupCount);
}
