import {
  createNumberAnswer,
  joinValues,
  math,
  pickForLevel,
  sumNumbers,
  text,
  type GeneratorContext,
  type Problem,
  type Random,
  type Step,
} from '../../authoring';
import {
  constructRays,
  createFigure,
  listSegments,
  markAngle,
  markRightAngle,
} from './figureMarks';
import {
  createFigurePrompt,
  createMarkedAngleQuestion,
} from './figureQuestions';
import type { AngleParams } from './params';

const SUBTRACTION_HINT = {
  en: 'How many degrees is the whole angle? Take away what you already know.',
  zh: '先想整个角是多少度，再去掉已知的部分。',
};

function explainRemainingAngle(whole: number, parts: number[]): Step {
  const difference = joinValues(
    [whole, ...parts].map(degrees => math`${degrees}°`),
    '-',
  );
  return {
    en: 'Subtract what you know from the whole.',
    zh: '从整个角里减去已知的部分。',
    equation: math`${difference} = ${whole - sumNumbers(parts)}°`,
  };
}

function askSum(random: Random, { angleStep }: AngleParams): Problem {
  const first = random.pickInteger(35, 80, angleStep);
  const second = random.pickInteger(35, 85, angleStep);
  const figure = createFigure(random, {
    points: constructRays({ A: 0, B: first, C: first + second }),
    segments: [
      { ends: 'OA', color: 'yellow' },
      { ends: 'OB' },
      { ends: 'OC', color: 'yellow' },
    ],
    angles: [markAngle('AOB', first), markAngle('BOC', second)],
    description: {
      en: 'Two angles join to make one large angle.',
      zh: '两个角拼成一个大角。',
    },
  });
  return {
    form: 'sum',
    ...createFigurePrompt(figure, {
      en: 'How many degrees is the large angle?',
      zh: '这个大角是多少度？',
    }),
    answer: createNumberAnswer(first + second, { layout: math`□°` }),
    hint: {
      en: 'The large angle is made of both small angles, with no gap and no overlap.',
      zh: '大角正好由两个小角拼成，没有空隙，也没有重叠。',
    },
    steps: [
      {
        en: text`The two parts are ${math`${first}°`} and ${math`${second}°`}, and they share a side.`,
        zh: text`两个小角分别是${math`${first}°`}和${math`${second}°`}，它们有一条公共边。`,
      },
      {
        en: 'Add the parts to get the whole.',
        zh: '把两部分相加，就是大角的度数。',
        equation: math`${first}° + ${second}° = ${first + second}°`,
      },
    ],
    slips: { subtractedAngleParts: Math.abs(first - second) },
  };
}

function askPartOfRightAngle(
  random: Random,
  { angleStep }: AngleParams,
): Problem {
  const known = random.pickInteger(30, 60, angleStep);
  const figure = createFigure(random, {
    points: constructRays({ A: 0, B: known, C: 90 }),
    segments: listSegments('OA', 'OB', 'OC'),
    angles: [markRightAngle('AOC'), markAngle('AOB', known)],
    description: {
      en: 'A right angle is split into two angles.',
      zh: '一个直角被分成两个角。',
    },
  });
  return {
    form: 'partOfRightAngle',
    ...createMarkedAngleQuestion(figure, 'BOC', 90 - known),
    hint: SUBTRACTION_HINT,
    steps: [
      {
        en: text`The two angles make a right angle, which is ${math`90°`}.`,
        zh: text`两个角合起来是直角，直角是${math`90°`}。`,
      },
      explainRemainingAngle(90, [known]),
    ],
    slips: { usedWrongAngleTotal: 180 - known },
  };
}

function askPartOfStraightAngle(
  random: Random,
  { angleStep }: AngleParams,
): Problem {
  const known = random.pickInteger(35, 145, angleStep);
  const figure = createFigure(random, {
    points: constructRays({ A: 0, B: known, C: 180 }),
    segments: listSegments('AC', 'OB'),
    angles: [markAngle('AOB', known)],
    description: {
      en: 'A straight angle is split into two angles.',
      zh: '一个平角被分成两个角。',
    },
  });
  return {
    form: 'partOfStraightAngle',
    ...createMarkedAngleQuestion(figure, 'BOC', 180 - known),
    hint: SUBTRACTION_HINT,
    steps: [
      {
        en: text`The two angles make a straight angle, which is ${math`180°`}.`,
        zh: text`两个角合起来是平角，平角是${math`180°`}。`,
      },
      explainRemainingAngle(180, [known]),
    ],
    slips: { usedWrongAngleTotal: (known < 90 ? 90 : 360) - known },
  };
}

function askThirdOnLine(random: Random, { angleStep }: AngleParams): Problem {
  const first = random.pickInteger(35, 70, angleStep);
  const second = random.pickInteger(35, 70, angleStep);
  const figure = createFigure(random, {
    points: constructRays({ A: 0, B: first, C: 180 - second, D: 180 }),
    segments: listSegments('AD', 'OB', 'OC'),
    angles: [markAngle('AOB', first), markAngle('COD', second)],
    description: {
      en: 'A straight angle is split into three angles.',
      zh: '一个平角被分成三个角。',
    },
  });
  return {
    form: 'thirdOnLine',
    ...createMarkedAngleQuestion(figure, 'BOC', 180 - first - second),
    hint: SUBTRACTION_HINT,
    steps: [
      {
        en: text`The three angles make a straight angle, which is ${math`180°`}.`,
        zh: text`三个角合起来是平角，平角是${math`180°`}。`,
      },
      explainRemainingAngle(180, [first, second]),
    ],
    slips: {
      stoppedAtKnownAngleSum: first + second,
      usedWrongAngleTotal: 360 - first - second,
    },
  };
}

function askPartOfFullTurn(
  random: Random,
  { angleStep }: AngleParams,
): Problem {
  const first = random.pickInteger(100, 150, angleStep);
  const second = random.pickInteger(100, 150, angleStep);
  // Three labels surround the vertex and leave no room for a letter, so no point is lettered.
  const { O: vertex, ...ends } = constructRays({
    a: 0,
    b: first,
    c: first + second,
  });
  const figure = createFigure(random, {
    points: { o: vertex, ...ends },
    segments: listSegments('oa', 'ob', 'oc'),
    angles: [markAngle('aob', first), markAngle('boc', second)],
    description: {
      en: text`Three angles make a full turn. Two are ${math`${first}°`} and ${math`${second}°`}.`,
      zh: text`三个角拼成一个周角，其中两个是${math`${first}°`}和${math`${second}°`}。`,
    },
  });
  return {
    form: 'partOfFullTurn',
    ...createMarkedAngleQuestion(figure, 'aoc', 360 - first - second),
    hint: SUBTRACTION_HINT,
    steps: [
      {
        en: text`A full turn is ${math`360°`}.`,
        zh: text`周角是${math`360°`}。`,
      },
      explainRemainingAngle(360, [first, second]),
    ],
    slips: { stoppedAtKnownAngleSum: first + second },
  };
}

export function generateAddAngles(
  random: Random,
  params: AngleParams,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askSum, askPartOfRightAngle, askPartOfStraightAngle],
    [askThirdOnLine, askPartOfFullTurn],
  )(random, params);
}
