import { DOT } from '../../../figures/diagrams/common/dotNoun';
import { MAX_FACE } from '../../../figures/diagrams/wholeNumbers/dice';
import {
  createChoiceAnswer,
  createNumberAnswer,
  createRange,
  omitChineseNoun,
  text,
  toQuantity,
  type Problem,
  type Random,
  type Step,
} from '../../authoring';
import { explainCountingOn, listCountingSlips } from './counting';

interface Params {
  maxWhole: number;
}

function explainBond(left: number, right: number): Step {
  return {
    en: text`${left} and ${right} make ${left + right}.`,
    zh: text`${left}和${right}组成${left + right}。`,
    diagram: { type: 'numberBond', whole: left + right, parts: [left, right] },
  };
}

function askPart(random: Random, whole: number): Problem {
  const known = random.pickInteger(1, whole - 1);
  const missing = whole - known;
  const parts = random.shuffleItems([known, null]);
  const [left, right] = parts.map(part => part ?? missing);
  return {
    form: 'missingPart',
    identity: `missingPart:${whole}:${known}`,
    prompt: {
      en: text`${whole} splits into ${known} and how many?`,
      zh: text`${whole}可以分成${known}和几？`,
    },
    diagram: { type: 'numberBond', whole, parts },
    answer: createNumberAnswer(missing),
    hint: {
      en: text`Cover ${known} of the dots at the top. Count the rest.`,
      zh: text`把上面的圆点遮住${toQuantity(known, omitChineseNoun(DOT))}，数一数剩下的。`,
    },
    steps: [
      {
        en: text`Take ${toQuantity(whole, DOT)} and set ${known} aside. Count the rest: ${missing}.`,
        zh: text`${toQuantity(whole, DOT)}，先分出${toQuantity(known, omitChineseNoun(DOT))}，还剩${toQuantity(missing, omitChineseNoun(DOT))}。`,
        diagram: {
          type: 'tenGrid',
          groups: [
            { count: left, color: 'sky' },
            { count: right, color: 'coral' },
          ],
        },
      },
      explainBond(left, right),
    ],
    slips: { addedWholeAndPart: whole + known },
  };
}

function askWhole(random: Random, whole: number): Problem {
  const left = random.pickInteger(1, whole - 1);
  const right = whole - left;
  return {
    form: 'missingWhole',
    prompt: {
      en: text`What number do ${left} and ${right} make together?`,
      zh: text`${left}和${right}合起来是几？`,
    },
    diagram: { type: 'numberBond', whole: null, parts: [left, right] },
    answer: createNumberAnswer(whole),
    hint: {
      en: 'Put the two parts together and count all the dots.',
      zh: '把两部分合起来，数一数一共有几个圆点。',
    },
    steps: [
      explainCountingOn(Math.max(left, right), whole),
      explainBond(left, right),
    ],
    slips: listCountingSlips(whole),
  };
}

function pickFaces(random: Random, total: number): number[] {
  const left = random.pickInteger(
    Math.max(1, total - MAX_FACE),
    Math.min(MAX_FACE, total - 1),
  );
  return [left, total - left];
}

function askPair(random: Random, whole: number): Problem {
  const [left, right] = pickFaces(random, whole);
  const otherTotals = createRange(Math.max(2, whole - 2), whole + 2).filter(
    total => total !== whole,
  );
  return {
    form: 'findPair',
    prompt: {
      en: text`Which two dice make ${whole}?`,
      zh: text`哪两张点子图合起来是${whole}？`,
    },
    answer: createChoiceAnswer(
      { type: 'dice', faces: [left, right] },
      random
        .shuffleItems(otherTotals)
        .map(total => ({ type: 'dice', faces: pickFaces(random, total) })),
    ),
    hint: {
      en: 'For each pair, count the dots on both dice.',
      zh: '把每一组的两张图合起来数一数。',
    },
    steps: [
      explainCountingOn(Math.max(left, right), whole),
      explainBond(left, right),
    ],
  };
}

export function generateNumberBonds(
  random: Random,
  { maxWhole }: Params,
): Problem {
  return random.pickOne([askPart, askPart, askWhole, askPair])(
    random,
    random.pickInteger(3, maxWhole),
  );
}
