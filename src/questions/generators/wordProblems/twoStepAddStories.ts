import {
  createNumberAnswer,
  createRange,
  joinSentences,
  math,
  omitChineseNoun,
  toQuantity,
  type Diagram,
  type GeneratorContext,
  type Problem,
  type Random,
} from '../../authoring';
import {
  createKnownAmount,
  createUnknownAmount,
  type Amount,
} from './barModels';
import {
  createCurrentCountQuestion,
  describeUnknownStart,
  LARGE_CHANGES,
  type ChangeSituation,
} from './changeSituations';

interface Params {
  maxStart: number;
  maxChange: number;
}

interface Changes {
  start: number;
  gain: number;
  loss: number;
  end: number;
}

/** The start and the gain together are as long as the end and the loss. */
function createModel(
  { gain, loss }: Changes,
  start: Amount,
  end: Amount,
): Diagram {
  return {
    type: 'barModel',
    bars: [
      {
        braces: [{ label: { en: 'at first', zh: '原来' }, span: [0, 0] }],
        parts: [start, { ...createKnownAmount(gain), color: 'mint' }],
      },
      {
        braces: [
          { label: { en: 'now', zh: '现在' }, span: [0, 0], isBelow: true },
        ],
        parts: [end, { ...createKnownAmount(loss), isDashed: true }],
      },
    ],
  };
}

function askEnd(
  situation: ChangeSituation,
  changes: Changes,
  isGainFirst: boolean,
): Problem {
  const { noun, describeStart, describeGain, describeLoss } = situation;
  const { start, gain, loss, end } = changes;
  const gainEvent = {
    sentence: describeGain(gain),
    operator: '+',
    count: gain,
    en: 'add the new ones',
    zh: '算增加以后有多少',
  };
  const lossEvent = {
    sentence: describeLoss(loss),
    operator: '-',
    count: loss,
    en: 'subtract the ones that are gone',
    zh: '算减少以后有多少',
  };
  const [first, second] = isGainFirst
    ? [gainEvent, lossEvent]
    : [lossEvent, gainEvent];
  const middle = isGainFirst ? start + gain : start - loss;
  return {
    form: isGainFirst ? 'gainThenLoss' : 'lossThenGain',
    prompt: joinSentences([
      describeStart(toQuantity(start, noun)),
      first.sentence,
      second.sentence,
      createCurrentCountQuestion(noun),
    ]),
    diagram: createModel(
      changes,
      createKnownAmount(start),
      createUnknownAmount(end),
    ),
    answer: createNumberAnswer(end, { unit: omitChineseNoun(noun) }),
    hint: {
      en: 'Take one change at a time. Does it make more, or fewer?',
      zh: '一步一步想：每次是变多了，还是变少了？',
    },
    steps: [
      {
        en: `First ${first.en}.`,
        zh: `先${first.zh}。`,
        equation: math`${start} ${first.operator} ${first.count} = ${middle}`,
      },
      {
        en: `Then ${second.en}.`,
        zh: `再${second.zh}。`,
        equation: math`${middle} ${second.operator} ${second.count} = ${end}`,
      },
    ],
    slips: {
      stoppedAfterFirstStep: middle,
      choseOppositeStoryOperation: start + gain + loss,
    },
  };
}

function askStart(situation: ChangeSituation, changes: Changes): Problem {
  const { start, gain, loss, end } = changes;
  return {
    form: 'startBeforeGainAndLoss',
    prompt: describeUnknownStart(
      situation,
      [situation.describeGain(gain), situation.describeLoss(loss)],
      end,
    ),
    diagram: createModel(
      changes,
      createUnknownAmount(start),
      createKnownAmount(end),
    ),
    answer: createNumberAnswer(start, {
      unit: omitChineseNoun(situation.noun),
    }),
    hint: {
      en: 'Work backward from the end, and undo each change.',
      zh: '从现在的数量倒着想，把每次变化还原回去。',
    },
    steps: [
      {
        en: 'First put back the ones that are gone.',
        zh: '先把减少的加回来。',
        equation: math`${end} + ${loss} = ${end + loss}`,
      },
      {
        en: 'Then take away the new ones.',
        zh: '再把增加的去掉。',
        equation: math`${end + loss} - ${gain} = ${start}`,
      },
    ],
    slips: {
      stoppedAfterFirstStep: end + loss,
      choseOppositeStoryOperation: Math.abs(end + gain - loss),
    },
  };
}

export function generateTwoStepAddStories(
  random: Random,
  { maxStart, maxChange }: Params,
  { level }: GeneratorContext,
): Problem {
  const situation = random.pickOne(LARGE_CHANGES);
  const [gain, loss] = random.pickMany(createRange(5, maxChange), 2);
  const start = random.pickInteger(loss + 10, maxStart);
  const changes = { start, gain, loss, end: start + gain - loss };
  return level === 'full' && random.pickBoolean(0.25)
    ? askStart(situation, changes)
    : askEnd(situation, changes, random.pickBoolean());
}
