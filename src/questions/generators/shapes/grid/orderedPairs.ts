import {
  addPoints,
  algebra,
  createPlane,
  createPointAnswer,
  createRange,
  pickForLevel,
  pickPeople,
  Random,
  text,
  toCoordinates,
  type GeneratorContext,
  type Point,
  type Problem,
} from '../../../authoring';
import { pickOthers } from '../selection';
import {
  createPairAnswer,
  describeMove,
  GRID_CELL,
  type GridParams,
} from './gridPoints';
import { askPlot, askRead } from './plotPoints';

function pickPair(random: Random, limit: number): Point {
  const [x, y] = random.pickMany(createRange(1, limit), 2);
  return [x, y];
}

function askPosition(random: Random, { limit }: GridParams): Problem {
  return random.pickOne([askPlot, askRead])(
    pickPair(random, limit),
    createPlane(0, limit),
  );
}

function askAfterMove(random: Random, { limit }: GridParams): Problem {
  const start = pickPair(random, limit);
  const axisIndex = random.pickInteger(0, 1);
  const [coordinate] = pickOthers(
    random,
    createRange(1, limit),
    start[axisIndex],
  );
  const distance = coordinate - start[axisIndex];
  const shifts: Point[] = [
    [distance, 0],
    [0, distance],
  ];
  const end = addPoints(start, shifts[axisIndex]);
  const move = describeMove(axisIndex, distance, GRID_CELL);
  const plane = createPlane(0, limit);
  return {
    form: 'afterMove',
    prompt: {
      en: text`A game piece starts at ${toCoordinates(start)} and moves ${move.en}. Tap where it lands.`,
      zh: text`一枚棋子从${toCoordinates(start)}${move.zh}。描出它现在的位置。`,
    },
    diagram: plane,
    answer: createPointAnswer(end),
    hint: {
      en: 'Find the starting point first: across, then up. Count the move from there.',
      zh: '先列后行，找到起点，再从起点开始数格子。',
    },
    steps: [
      {
        ...(axisIndex === 0
          ? {
              en: 'Moving left or right changes only the first number.',
              zh: '左右平移，列数改变，行数不变。',
            }
          : {
              en: 'Moving up or down changes only the second number.',
              zh: '上下平移，行数改变，列数不变。',
            }),
        equation: algebra`${start[axisIndex]} + ${distance} = ${coordinate}`,
      },
      {
        en: text`The piece lands at ${toCoordinates(end)}.`,
        zh: text`棋子现在的位置是${toCoordinates(end)}。`,
        diagram: {
          ...plane,
          points: [{ at: start }, { at: end, color: 'mint' }],
          paths: [{ vertices: [start, end], hasArrow: true }],
        },
      },
    ],
    slips: { movedAlongWrongAxis: addPoints(start, shifts[1 - axisIndex]) },
  };
}

function askSeat(random: Random, { limit }: GridParams): Problem {
  const [first, second, third] = pickPeople(random, 3).map(({ name }) => name);
  const [column, row, otherColumn, otherRow] = random.pickMany(
    createRange(1, limit),
    4,
  );
  const [firstSeat, secondSeat] = [
    toCoordinates([column, otherRow]),
    toCoordinates([otherColumn, row]),
  ];
  return {
    form: 'seat',
    prompt: {
      en: text`Seats are named by column, then row. ${first} sits at ${firstSeat} and ${second} at ${secondSeat}. ${third} is in the same column as ${first} and the same row as ${second}. Where is that?`,
      zh: text`座位按先列后行表示。${first}的位置是${firstSeat}，${second}的位置是${secondSeat}。${third}和${first}在同一列，和${second}在同一行。用数对表示${third}的位置。`,
    },
    answer: createPairAnswer([column, row]),
    hint: {
      en: 'The first number is the column. The second is the row.',
      zh: '数对的第一个数表示列，第二个数表示行。',
    },
    steps: [
      {
        en: text`The column is the first number of ${firstSeat}, which is ${column}.`,
        zh: text`同一列，第一个数和${firstSeat}的相同，是${column}。`,
      },
      {
        en: text`The row is the second number of ${secondSeat}, which is ${row}.`,
        zh: text`同一行，第二个数和${secondSeat}的相同，是${row}。`,
      },
      {
        en: text`So ${third} sits at ${toCoordinates([column, row])}.`,
        zh: text`所以${third}的位置是${toCoordinates([column, row])}。`,
      },
    ],
    slips: {
      swappedCoordinates: [row, column],
      confusedColumnsAndRows: [otherColumn, otherRow],
    },
  };
}

export function generateOrderedPairs(
  random: Random,
  params: GridParams,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askPosition],
    [askAfterMove, askSeat],
  )(random, params);
}
