import { evaluate } from '../evaluate';
import { createFormSolver } from '../forms';
import { sumValues } from '../lists';
import { findMaximum, findUnique, listIntegers } from '../search';
import { includesLabel } from './data';

/** The `{ label, count }` of each category of a tally chart, picture graph or bar chart. */
function listCategories(diagram) {
  if (diagram.type === 'barChart') {
    return diagram.xAxis.categories.map((name, index) => ({
      label: name.en,
      count: diagram.series[0].values[index],
    }));
  }
  return diagram.rows.map(row => ({
    label: row.name.en,
    count: row.count ?? row.symbolCount * evaluate(diagram.symbolValue),
  }));
}

function countMentionedVotes({ text, diagram }) {
  return sumValues(
    listCategories(diagram)
      .filter(({ label }) => includesLabel(text, label))
      .map(({ count }) => count),
  );
}

export const solveSurveyChart = createFormSolver({
  count: countMentionedVotes,
  pairTotal: countMentionedVotes,
  difference: ({ text, diagram }) => {
    const [first, second] = text
      .split(' than ')
      .map(clause => countMentionedVotes({ text: clause, diagram }));
    return text.includes('fewer') ? second - first : first - second;
  },
  total: ({ diagram }) =>
    sumValues(listCategories(diagram).map(({ count }) => count)),
  symbolCount: ({ numbers: [voteCount], diagram }) =>
    findUnique(
      listIntegers(0, voteCount),
      count => count * evaluate(diagram.symbolValue) === voteCount,
    ),
});

function listCountColumns({ rows: [header, boyRow, girlRow] }) {
  return listIntegers(1, header.length - 1).map(index => ({
    label: header[index].en,
    boys: boyRow[index],
    girls: girlRow[index],
  }));
}

function findMentionedColumn({ text, diagram }) {
  return findUnique(listCountColumns(diagram), ({ label }) =>
    includesLabel(text, label),
  );
}

function sumColumn({ boys, girls }) {
  return boys + girls;
}

export const solveCountTable = createFormSolver({
  columnGap: view => {
    const [, larger, smaller] = view.text.match(/more (\w+) than (\w+)/);
    const column = findMentionedColumn(view);
    return column[larger] - column[smaller];
  },
  columnTotal: view => sumColumn(findMentionedColumn(view)),
  mostPopular: ({ diagram }) =>
    findMaximum(listCountColumns(diagram), sumColumn).label,
  rowTotal: ({ text, diagram }) => {
    const [group] = text.match(/boys|girls/);
    return sumValues(listCountColumns(diagram).map(column => column[group]));
  },
});

function readSectorPercent({ text, diagram }) {
  return findUnique(diagram.sectors, ({ name }) => includesLabel(text, name.en))
    .percent;
}

export const solvePieChart = createFormSolver({
  centralAngle: view => readSectorPercent(view) * 3.6,
  missingPercent: view =>
    readSectorPercent(view) ??
    findUnique(
      listIntegers(1, 99),
      candidate =>
        sumValues(
          view.diagram.sectors.map(({ percent }) => percent ?? candidate),
        ) === 100,
    ),
  sectorCount: view => {
    const [total] = view.numbers;
    const percent = readSectorPercent(view);
    return findUnique(
      listIntegers(0, total),
      count => count * 100 === total * percent,
    );
  },
  totalFromSector: view => {
    const [count] = view.numbers;
    const percent = readSectorPercent(view);
    return findUnique(
      listIntegers(count, count * 20),
      total => count * 100 === total * percent,
    );
  },
});

// How a prompt refers to each row or column header of a two-way table.
const HEADER_PATTERNS = {
  Cats: /prefer cats/,
  Dogs: /prefer dogs/,
  Pet: /have a pet/,
  'No pet': /have no pet/,
  'Can swim': /can swim/,
  Cannot: /cannot swim/,
  City: /in the city/,
  Suburb: /in a suburb/,
  Band: /are in the band/,
  'No band': /not in the band/,
  Sport: /play a sport/,
  'No sport': /play no sport/,
  Bike: /own a bike/,
  'No bike': /own no bike/,
  Bus: /take the bus/,
  Walk: /walk to school/,
};

/** Counts the students who have every attribute that `clause` mentions. */
function countStudents({ rows: [[, ...columnHeaders], ...rows] }, clause) {
  const requiredAttributes = [
    ...columnHeaders,
    ...rows.map(([header]) => header),
  ]
    .map(header => header.en)
    .filter(attribute => HEADER_PATTERNS[attribute].test(clause));
  const students = rows.flatMap(([rowHeader, ...counts]) =>
    counts.flatMap((count, index) =>
      Array(count).fill([rowHeader.en, columnHeaders[index].en]),
    ),
  );
  return students.filter(attributes =>
    requiredAttributes.every(attribute => attributes.includes(attribute)),
  ).length;
}

export function solveRelativeFrequency({ text, diagram }) {
  const [condition] = text.split(/what percent/i);
  return (
    (100 * countStudents(diagram, text)) / countStudents(diagram, condition)
  );
}
