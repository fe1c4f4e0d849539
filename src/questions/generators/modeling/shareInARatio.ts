import type { ModelBar } from '../../../figures/diagrams/common/barModel';
import {
  createNumberAnswer,
  createRange,
  createRational,
  defineNoun,
  joinSentences,
  joinValues,
  math,
  sumNumbers,
  text,
  toQuantity,
  type GeneratorContext,
  type Problem,
  type Random,
  type Sentence,
  type Step,
} from '../../authoring';
import { equateToValue } from '../../common/fractions/calculations';
import { createUnitParts } from '../../common/fractions/fractionDiagrams';
import { RATIO_SITUATIONS, type RatioSituation } from './ratioSituations';

interface Params {
  maxTermCount: number;
}

interface Sharing {
  situation: RatioSituation;
  terms: number[];
  partSize: number;
  askedIndex: number;
}

const PART = defineNoun('part', '份', '');

/** The question and its last step, which are the same however the size of one part is found. */
function createShareQuestion(
  { situation, terms, partSize, askedIndex }: Sharing,
  given: Sentence,
  partSteps: Step[],
): Pick<Problem, 'prompt' | 'answer' | 'steps'> {
  const name = situation.names[askedIndex];
  const term = terms[askedIndex];
  return {
    prompt: joinSentences([
      situation.describeStory(joinValues(terms, ':')),
      given,
      situation.askShare(name),
    ]),
    answer: createNumberAnswer(term * partSize, { unit: situation.unit }),
    steps: [
      ...partSteps,
      {
        en: text`The share we need is ${toQuantity(term, PART)}.`,
        zh: text`要求的量占${toQuantity(term, PART)}。`,
        equation: equateToValue(math`${partSize} × ${term}`),
      },
    ],
  };
}

function createBars({ situation, terms }: Sharing): ModelBar[] {
  return terms.map((term, index) => ({
    name: situation.names[index],
    parts: createUnitParts(term),
  }));
}

function askFromTotal(sharing: Sharing): Problem {
  const { situation, terms, partSize, askedIndex } = sharing;
  const partCount = sumNumbers(terms);
  const total = partCount * partSize;
  const totalQuantity = toQuantity(total, situation.unit);
  return {
    form: 'shareFromTotal',
    ...createShareQuestion(sharing, situation.describeTotal(totalQuantity), [
      {
        en: 'Count the equal parts in all.',
        zh: '先求总份数。',
        equation: equateToValue(joinValues(terms, '+')),
      },
      {
        en: 'Find the size of one part.',
        zh: '再求每份是多少。',
        equation: math`${total} ÷ ${partCount} = ${partSize}`,
      },
    ]),
    diagram: {
      type: 'barModel',
      bars: createBars(sharing),
      total: totalQuantity,
    },
    hint: {
      en: 'How many equal parts are there in all? Find one part first.',
      zh: '一共有几份？先求出每份是多少。',
    },
    slips: {
      stoppedAtOneShare: partSize,
      gaveTheOtherPart: total - terms[askedIndex] * partSize,
      dividedByWrongPartCount: createRational(total, terms[askedIndex]),
    },
  };
}

function askFromOtherShare(sharing: Sharing, knownIndex: number): Problem {
  const { situation, terms, partSize, askedIndex } = sharing;
  const known = terms[knownIndex] * partSize;
  const knownQuantity = toQuantity(known, situation.unit);
  const knownParts = toQuantity(terms[knownIndex], PART);
  return {
    form: 'shareFromOtherShare',
    ...createShareQuestion(
      sharing,
      situation.describeShare(situation.names[knownIndex], knownQuantity),
      [
        {
          en: text`The share of ${knownQuantity} is ${knownParts}. Find the size of one part.`,
          zh: text`${knownQuantity}对应${knownParts}，先求每份是多少。`,
          equation: math`${known} ÷ ${terms[knownIndex]} = ${partSize}`,
        },
      ],
    ),
    diagram: {
      type: 'barModel',
      bars: createBars(sharing).map((bar, index) =>
        index === knownIndex
          ? { ...bar, braces: [{ label: knownQuantity, isBelow: index > 0 }] }
          : bar,
      ),
    },
    hint: {
      en: 'The amount you know is one share, not the total. How many parts is it?',
      zh: '已知的不是总数。先看它对应几份，求出每份是多少。',
    },
    slips: {
      stoppedAtOneShare: partSize,
      dividedByWrongPartCount: createRational(
        known * terms[askedIndex],
        sumNumbers(terms),
      ),
    },
  };
}

export function generateShareInARatio(
  random: Random,
  { maxTermCount }: Params,
  { level }: GeneratorContext,
): Problem {
  const situation = random.pickOne(
    RATIO_SITUATIONS.filter(({ names }) => names.length <= maxTermCount),
  );
  const terms = random.pickOne(situation.ratios);
  const [askedIndex, knownIndex] = random.pickMany(
    createRange(0, terms.length - 1),
    2,
  );
  const sharing = {
    situation,
    terms,
    askedIndex,
    partSize: random.pickOne(situation.partSizes),
  };
  return level === 'full' && random.pickBoolean(0.35)
    ? askFromOtherShare(sharing, knownIndex)
    : askFromTotal(sharing);
}
