import { countBoxes, isClose } from '../evaluate';
import {
  findByPattern,
  findUnique,
  listIntegers,
  substituteNumbers,
} from '../search';
import {
  areSameFunction,
  evaluatePoint,
  isOnGraph,
  listColumns,
  searchIntegers,
  toFunction,
} from './graphs';

const RULE_OPERATIONS = {
  Add: (x, amount) => x + amount,
  Subtract: (x, amount) => x - amount,
  'Multiply by': (x, amount) => x * amount,
  'Divide by': (x, amount) => x / amount,
};

const STORY_OPERATIONS = [
  [/older than|pears inside/, RULE_OPERATIONS.Add],
  [/Cutting off/, RULE_OPERATIONS.Subtract],
  [/a minute|a day/, RULE_OPERATIONS['Multiply by']],
  [/shares .* equally/, RULE_OPERATIONS['Divide by']],
];

/** A numeric model of each situation, with an arbitrary value for what is fixed. */
const SITUATION_MODELS = [
  [/at a steady speed/, time => 60 * time],
  [/trip of fixed length/, speed => 120 / speed],
  [/ages of a child and a parent/, age => age + 28],
  [/area and the side length of a square/, side => side * side],
  [/perimeter and the side length of a square/, side => 4 * side],
  [/tiles that cover the same floor/, tileArea => 600 / tileArea],
  [/rectangle with a fixed area/, length => 36 / length],
  [/pages read and the pages left/, pageCount => 200 - pageCount],
  [/fixed price for each pen/, penCount => 3 * penCount],
];

/** The table's columns as numbers, with `unknown` in the "?" cell. */
function readColumns(diagram, unknown = NaN) {
  return listColumns(diagram).map(column =>
    evaluatePoint(column).map(value => (Number.isNaN(value) ? unknown : value)),
  );
}

function searchUnknownCell(diagram, predicate) {
  return findUnique(listIntegers(0, 500), unknown =>
    predicate(readColumns(diagram, unknown)),
  );
}

export function solveInputOutputTable({ form, diagram }) {
  const rules = Object.entries(RULE_OPERATIONS).flatMap(
    ([name, applyOperation]) =>
      listIntegers(1, 50).map(amount => ({
        text: `${name} ${amount}`,
        fitsColumns: columns =>
          columns.every(([x, y]) => applyOperation(x, amount) === y),
      })),
  );
  const known = readColumns(diagram).filter(column => !column.includes(NaN));
  const rule = findUnique(rules, ({ fitsColumns }) => fitsColumns(known));
  return form === 'rule'
    ? rule.text
    : searchUnknownCell(diagram, rule.fitsColumns);
}

function fitsTable(equation, diagram) {
  return listColumns(diagram).every(column => isOnGraph(equation, column));
}

export function solveRuleBoxes({ layout, diagram }) {
  return searchIntegers(countBoxes(layout), 20, numbers =>
    fitsTable(substituteNumbers(layout, numbers), diagram),
  );
}

export function solveTwoVariableRule(view) {
  const { form, text, numbers, diagram } = view;
  if (form === 'completeRule') {
    return solveRuleBoxes(view);
  }
  if (form === 'table') {
    return ({ expression }) => fitsTable(expression, diagram);
  }
  const applyOperation = findByPattern(STORY_OPERATIONS, text);
  return ({ expression }) =>
    areSameFunction(toFunction(expression), x => applyOperation(x, numbers[0]));
}

function classifyProportion(columns) {
  const [[x0, y0]] = columns;
  if (columns.every(([x, y]) => isClose(y / y0, x / x0))) {
    return 'Direct proportion';
  }
  return columns.every(([x, y]) => isClose(y / y0, x0 / x))
    ? 'Inverse proportion'
    : 'Neither direct nor inverse';
}

export function solveDirectOrInverse({ form, text, diagram }) {
  if (form === 'table') {
    return classifyProportion(readColumns(diagram));
  }
  if (form === 'situation') {
    const model = findByPattern(SITUATION_MODELS, text);
    return classifyProportion([1, 2, 3].map(x => [x, model(x)]));
  }
  return searchUnknownCell(diagram, columns =>
    text.includes(classifyProportion(columns).toLowerCase()),
  );
}
