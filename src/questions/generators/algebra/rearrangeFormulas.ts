import {
  algebra,
  createChoiceAnswer,
  math,
  pickForLevel,
  text,
  type Expression,
  type GeneratorContext,
  type Problem,
  type Random,
  type Sentence,
  type Step,
} from '../../authoring';
import { describeOperation } from '../../common/equationSteps';
import { pickMultiplier } from './pickers';

interface Rearrangement {
  form: string;
  formula: Expression;
  subject: string;
  result: Expression;
  /** Set where both sides are divided by an expression that could be zero. */
  divisor?: Expression;
  /** The first operation with the equation it gives, and the operation that gives `result`. */
  operations: [Step, Sentence];
  distractors: Expression[];
  slips: Problem['slips'];
}

/** The letters of y = ax + b, in that order. */
function pickLetters(random: Random): string[] {
  return [...random.pickOne(['yxb', 'vtu', 'pnq', 'mac', 'wrk'])];
}

function pickLinearFormula(random: Random): Rearrangement {
  const [output, subject, constant] = pickLetters(random);
  const factor = random.pickInteger(2, 9);
  const [operator, inverse] = random.shuffleItems(['+', '-'] as const);
  return {
    form: 'linear',
    formula: math`${output} = ${factor}${subject} ${operator} ${constant}`,
    subject,
    result: math`(${output} ${inverse} ${constant})/${factor}`,
    operations: [
      {
        ...describeOperation(inverse, math`${constant}`),
        equation: math`${output} ${inverse} ${constant} = ${factor}${subject}`,
      },
      describeOperation('÷', factor),
    ],
    distractors: [],
    slips: {
      movedTermKeepingSign: math`(${output} ${operator} ${constant})/${factor}`,
      dividedFirstTermOnly: math`${output}/${factor} ${inverse} ${constant}`,
      repeatedOperationWhenSolving: math`${factor}(${output} ${inverse} ${constant})`,
    },
  };
}

function pickQuotientFormula(random: Random): Rearrangement {
  const [output, subject, constant] = pickLetters(random);
  const divisor = random.pickInteger(2, 9);
  const [operator, inverse] = random.shuffleItems(['+', '-'] as const);
  return {
    form: 'quotient',
    formula: math`${output} = (${subject} ${operator} ${constant})/${divisor}`,
    subject,
    result: math`${divisor}${output} ${inverse} ${constant}`,
    operations: [
      {
        ...describeOperation('×', divisor),
        equation: math`${divisor}${output} = ${subject} ${operator} ${constant}`,
      },
      describeOperation(inverse, math`${constant}`),
    ],
    distractors: [math`${divisor}(${output} ${inverse} ${constant})`],
    slips: {
      movedTermKeepingSign: math`${divisor}${output} ${operator} ${constant}`,
      repeatedOperationWhenSolving: math`${output}/${divisor} ${inverse} ${constant}`,
    },
  };
}

/** The area of a triangle or rhombus, or the volume of a pyramid. */
function pickMeasureFormula(random: Random): Rearrangement {
  const [output, divisor, ...factors] = random.pickOne([
    ['A', 2, 'b', 'h'],
    ['A', 2, 'm', 'n'],
    ['V', 3, 'B', 'h'],
  ]);
  const [subject, other] = random.shuffleItems<string>(factors);
  const product = math`${factors.join(' ')}`;
  return {
    form: 'measure',
    formula: math`${output} = 1/${divisor} ${product}`,
    subject,
    result: math`${divisor}${output}/${other}`,
    divisor: math`${other}`,
    operations: [
      {
        ...describeOperation('×', divisor),
        equation: math`${divisor}${output} = ${product}`,
      },
      describeOperation('÷', math`${other}`),
    ],
    distractors: [math`${other}/(${divisor}${output})`],
    slips: {
      repeatedOperationWhenSolving: math`${output}/(${divisor}${other})`,
      subtractedToFindFactor: math`${divisor}${output} - ${other}`,
    },
  };
}

function pickRepeatedSubject(random: Random): Rearrangement {
  const [output, subject, coefficient] = random.pickOne(['yxa', 'pnk', 'wtb']);
  const constant = pickMultiplier(random, 7);
  const factor = algebra`${coefficient} + ${constant}`;
  return {
    form: 'repeatedSubject',
    formula: algebra`${output} = ${coefficient}${subject} + ${constant}${subject}`,
    subject,
    result: math`${output}/${factor}`,
    divisor: factor,
    operations: [
      {
        en: text`Factor out ${math`${subject}`}, so that it appears only once.`,
        zh: text`提取公因式${math`${subject}`}，使它只出现一次。`,
        equation: math`${output} = (${factor})${subject}`,
      },
      describeOperation('÷', math`(${factor})`),
    ],
    distractors: [
      algebra`${output}/(${coefficient} - ${constant})`,
      algebra`(${output} - ${constant})/${coefficient}`,
    ],
    slips: { repeatedOperationWhenSolving: math`${output}(${factor})` },
  };
}

export function generateRearrangeFormulas(
  random: Random,
  _params: unknown,
  { level }: GeneratorContext,
): Problem {
  const pickRearrangement = pickForLevel(
    random,
    level,
    [pickLinearFormula, pickQuotientFormula],
    [pickMeasureFormula, pickRepeatedSubject],
  );
  const {
    form,
    formula,
    subject,
    result,
    divisor,
    operations,
    distractors,
    slips,
  } = pickRearrangement(random);
  const letter = math`${subject}`;
  const condition = divisor && math`${divisor} ≠ 0`;
  return {
    form,
    prompt: {
      en: text`Rearrange the formula${condition ? text`, given ${condition}` : ''}. Which expression equals ${letter}?`,
      zh: text`${condition ? text`已知${condition}，` : ''}把公式变形，${letter}等于哪个式子？`,
    },
    display: formula,
    answer: createChoiceAnswer(result, distractors),
    hint: {
      en: text`Treat the other letters as known numbers, and solve for ${letter} as in any equation.`,
      zh: text`把其他字母看作已知数，像解方程那样求出${letter}。`,
    },
    steps: [
      operations[0],
      { ...operations[1], equation: math`${letter} = ${result}` },
    ],
    slips,
  };
}
