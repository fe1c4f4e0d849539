import {
  applyColor,
  createNumberAnswer,
  math,
  text,
  type Problem,
  type Random,
  type Step,
} from '../../authoring';
import { createTeenGrid } from './counting';
import { askPlaceDigits } from './placeValueForms';
import { reverseDigits, toCountingUnits } from './places';

interface Params {
  maxValue: number;
}

function explainTeen(value: number): Step[] {
  const ones = value - 10;
  return [
    {
      en: text`A full frame is ${10}. Then count ${ones} more.`,
      zh: text`左边放满了，是${toCountingUnits(1, 1)}，还有${toCountingUnits(ones, 0)}。`,
      diagram: createTeenGrid(value),
    },
    {
      en: text`Ten and ${ones} more is ${value}.`,
      zh: text`${toCountingUnits(1, 1)}和${toCountingUnits(ones, 0)}合起来是${value}。`,
      equation: math`${applyColor(10, 'sky')} + ${applyColor(ones, 'coral')} = ${value}`,
    },
  ];
}

function askPicturedNumber(value: number): Problem {
  return {
    form: 'readTenGrid',
    prompt: {
      en: 'A full ten and some more. How many dots in all?',
      zh: '左边正好是十个，一共有多少个圆点？',
    },
    diagram: createTeenGrid(value),
    answer: createNumberAnswer(value),
    hint: {
      en: 'The full frame is ten. Count on from ten.',
      zh: '左边是一个十，从十接着往后数。',
    },
    steps: explainTeen(value),
    slips: {
      countedOneGroupOnly: value - 10,
      reversedDigits: reverseDigits(value),
    },
  };
}

function askSum(value: number): Problem {
  const ones = value - 10;
  return {
    form: 'tenPlusOnes',
    prompt: {
      en: text`What number is ${toCountingUnits(1, 1)} and ${toCountingUnits(ones, 0)}?`,
      zh: text`${toCountingUnits(1, 1)}和${toCountingUnits(ones, 0)}合起来是多少？`,
    },
    diagram: {
      type: 'baseTen',
      numbers: [
        { tens: 1, color: 'sky' },
        { ones, color: 'coral' },
      ],
    },
    answer: createNumberAnswer(value),
    hint: {
      en: 'The tower is ten cubes. Count on from ten.',
      zh: '一条是十个小方块，从十接着往后数。',
    },
    steps: explainTeen(value),
    slips: {
      countedTensAsOnes: ones + 1,
      reversedDigits: reverseDigits(value),
      wroteEachPartInFull: 100 + ones,
    },
  };
}

function askExtraOnes(value: number): Problem {
  return {
    form: 'missingOnes',
    prompt: {
      en: text`${value} is ten and how many more?`,
      zh: text`${value}可以分成十和几？`,
    },
    display: math`${value} = ${applyColor(10, 'sky')} + □`,
    answer: createNumberAnswer(value - 10),
    hint: {
      en: text`Count on from ten to ${value}. Put up a finger each time.`,
      zh: text`从十接着数到${value}，数一个数伸一根手指。`,
    },
    steps: explainTeen(value),
    slips: { addedWholeAndPart: value + 10 },
  };
}

export function generateTeenNumbers(
  random: Random,
  { maxValue }: Params,
): Problem {
  return random.pickOne([
    askPicturedNumber,
    askSum,
    askExtraOnes,
    askPlaceDigits,
  ])(random.pickInteger(11, maxValue));
}
