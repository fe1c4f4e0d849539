import {
  createNumberAnswer,
  createRange,
  joinSentences,
  text,
  toList,
  type Diagram,
  type Problem,
  type Random,
  type Sentence,
  type Step,
} from '../../authoring';
import { highlightInList, replaceWithBox } from './numberLists';

export const TERM_COUNT = 4;

export function listTerms(first: number, step: number): number[] {
  return createRange(0, TERM_COUNT - 1).map(index => first + index * step);
}

/** Jumps from each term to the next. */
export function createJumpLine(terms: readonly number[]): Diagram {
  return {
    type: 'numberLine',
    minimum: Math.min(...terms),
    maximum: Math.max(...terms),
    step: Math.abs(terms[1] - terms[0]),
    jumps: terms.slice(1).map((to, index) => ({ from: terms[index], to })),
  };
}

function describeGap(step: number): Sentence {
  return step > 0
    ? { en: text`${step} more`, zh: text`多${step}` }
    : { en: text`${-step} less`, zh: text`少${-step}` };
}

export function explainTerm(
  terms: readonly number[],
  missingIndex: number,
): Step[] {
  const gap = describeGap(terms[1] - terms[0]);
  const [previous, term] = terms.slice(missingIndex - 1);
  return [
    {
      en: text`Each number is ${gap.en} than the one before.`,
      zh: text`每个数都比前一个数${gap.zh}。`,
      diagram: createJumpLine(terms),
    },
    {
      en: text`${gap.en} than ${previous} is ${term}.`,
      zh: text`比${previous}${gap.zh}的数是${term}。`,
      equation: highlightInList(terms, term),
    },
  ];
}

export function listTermSlips(
  terms: readonly number[],
  missingIndex: number,
): Problem['slips'] {
  const step = terms[1] - terms[0];
  const previous = terms[missingIndex - 1];
  return {
    switchedToCountingByOnes: previous + Math.sign(step),
    countedInWrongDirection: previous >= step ? previous - step : undefined,
  };
}

/** Hides any term but the first. `instruction` says how to count. */
export function askMissingTerm(
  random: Random,
  terms: readonly number[],
  instruction: Sentence,
): Problem {
  const isNext = random.pickBoolean();
  const missingIndex = isNext
    ? terms.length - 1
    : random.pickInteger(1, terms.length - 2);
  const gap = describeGap(terms[1] - terms[0]);
  const previous = terms[missingIndex - 1];
  const isGapTheAnswer = Math.abs(terms[1] - terms[0]) === terms[missingIndex];
  return {
    form: isNext ? 'nextTerm' : 'missingTerm',
    prompt: joinSentences([
      instruction,
      isNext
        ? { en: 'What comes next?', zh: '下一个数是多少？' }
        : { en: 'Which number is missing?', zh: '少了哪个数？' },
    ]),
    display: toList(replaceWithBox(terms, terms[missingIndex])),
    answer: createNumberAnswer(terms[missingIndex]),
    hint: isGapTheAnswer
      ? {
          en: 'Say the numbers aloud and keep going.',
          zh: '把这些数读出来，接着数下去。',
        }
      : {
          en: text`Say the numbers aloud. What is ${gap.en} than ${previous}?`,
          zh: text`把这些数读出来，想一想比${previous}${gap.zh}的数。`,
        },
    steps: explainTerm(terms, missingIndex),
    slips: listTermSlips(terms, missingIndex),
  };
}

export function askNeighbor(value: number, direction: 1 | -1): Problem {
  const neighbor = value + direction;
  const side =
    direction === 1
      ? { en: 'after', zh: '后面' }
      : { en: 'before', zh: '前面' };
  const gap = describeGap(direction);
  return {
    form: direction === 1 ? 'numberAfter' : 'numberBefore',
    prompt: {
      en: text`Which number comes right ${side.en} ${value}?`,
      zh: text`按从小到大的顺序数，${value}${side.zh}的一个数是多少？`,
    },
    answer: createNumberAnswer(neighbor),
    hint:
      direction === 1
        ? {
            en: text`Count up to ${value}, then say one more number.`,
            zh: text`数到${value}，再往后数一个。`,
          }
        : {
            en: text`Count up to ${value}. Listen for the number just before it.`,
            zh: text`从小一点的数开始数到${value}，听听它前面是哪个数。`,
          },
    steps: [
      {
        en: text`The number right ${side.en} ${value} is ${gap.en}: ${neighbor}.`,
        zh: text`${value}${side.zh}的一个数比它${gap.zh}，是${neighbor}。`,
        diagram: {
          type: 'numberLine',
          minimum: Math.max(0, value - 2),
          maximum: value + 2,
          jumps: [{ from: value, to: neighbor }],
        },
      },
    ],
    slips: {
      countedInWrongDirection:
        value >= direction ? value - direction : undefined,
    },
  };
}
