import {
  algebra,
  COUNTABLE_NOUNS,
  createChoiceAnswer,
  OBJECTS,
  text,
  toQuantity,
  type CountableNoun,
  type Diagram,
  type Expression,
  type GeneratorContext,
  type Problem,
  type Random,
  type Step,
} from '../../authoring';

interface Params {
  maxTotal: number;
}

/** `change` things join a group of `start`, or leave it when `change` is negative. */
type Action = readonly [start: number, change: number];

const MAX_OPTION_COUNTER_COUNT = 6;

function pickAction(random: Random, { maxTotal }: Params): Action {
  const total = random.pickInteger(3, maxTotal);
  const part = random.pickInteger(1, total - 1);
  return random.pickBoolean() ? [total - part, part] : [total, -part];
}

function isPossible([start, change]: Action): boolean {
  return (
    start > 0 && change !== 0 && start + change >= 0 && start + change <= 10
  );
}

/** Miscounts of one group, without the fact that swaps the crossed-out part and the rest. */
function pickMiscounts(random: Random, [start, change]: Action): Action[] {
  const candidates: Action[] = [-1, 1, -2, 2].flatMap(
    offset =>
      [
        [start + offset, change],
        [start, change + offset],
      ] as const,
  );
  return random.shuffleItems(
    candidates
      .filter(isPossible)
      .filter(
        ([, other]) =>
          other * change > 0 &&
          (other === change || other !== -(start + change)),
      )
      .slice(0, 4),
  );
}

function reverseAction([start, change]: Action): Action | undefined {
  const reversed: Action = change > start ? [change, -start] : [start, -change];
  return isPossible(reversed) ? reversed : undefined;
}

function writeSentence([start, change]: Action): Expression {
  return algebra`${start} + ${change} = ${start + change}`;
}

function createPicture([start, change]: Action, noun: CountableNoun): Diagram {
  return {
    type: 'counters',
    groups:
      change > 0
        ? [
            { noun, count: start, color: 'sky' },
            { noun, count: change, color: 'coral' },
          ]
        : [{ noun, count: start, color: 'sky', crossedOutCount: -change }],
  };
}

function explainAction(action: Action, noun: CountableNoun): Step[] {
  const [start, change] = action;
  const changed = toQuantity(Math.abs(change), noun);
  const changeSentence =
    change > 0
      ? {
          en: text`Bring ${change} more. That is adding.`,
          zh: text`和另外${changed}合起来，用加法。`,
        }
      : {
          en: text`Cross out ${changed}. That is taking away.`,
          zh: text`划掉${changed}，用减法。`,
        };
  return [
    {
      en: text`Start with ${toQuantity(start, noun)}.`,
      zh: text`原来有${toQuantity(start, noun)}。`,
    },
    { ...changeSentence, equation: writeSentence(action) },
  ];
}

function askSentence(
  random: Random,
  action: Action,
  noun: CountableNoun,
): Problem {
  const isAddition = action[1] > 0;
  const reversed = reverseAction(action);
  return {
    form: isAddition ? 'additionSentence' : 'subtractionSentence',
    prompt: isAddition
      ? {
          en: `Which one tells how many ${noun.other} there are in all?`,
          zh: `一共有几${noun.measureWord}${noun.zh}？选出算式。`,
        }
      : {
          en: `Which one tells how many ${noun.other} are left?`,
          zh: `还剩几${noun.measureWord}${noun.zh}？选出算式。`,
        },
    diagram: createPicture(action, noun),
    answer: createChoiceAnswer(
      writeSentence(action),
      pickMiscounts(random, action).map(writeSentence),
    ),
    hint: {
      en: 'Are two groups put together, or are some crossed out? Then count.',
      zh: '先看是把两部分合起来，还是划掉了一些，再数一数。',
    },
    steps: explainAction(action, noun),
    slips: { mismatchedPictureOperation: reversed && writeSentence(reversed) },
  };
}

function askPicture(
  random: Random,
  action: Action,
  noun: CountableNoun,
): Problem {
  const reversed = reverseAction(action);
  return {
    form: 'picture',
    prompt: { en: 'Which picture matches?', zh: '哪幅图和算式是一对？' },
    display: writeSentence(action),
    answer: createChoiceAnswer(
      createPicture(action, noun),
      pickMiscounts(random, action).map(other => createPicture(other, noun)),
    ),
    hint: {
      en: 'Plus puts two groups together. Minus crosses some out.',
      zh: '加号表示合起来，减号表示去掉一些。',
    },
    steps: explainAction(action, noun),
    slips: {
      mismatchedPictureOperation: reversed && createPicture(reversed, noun),
    },
  };
}

export function generatePictureToEquation(
  random: Random,
  params: Params,
  { level }: GeneratorContext,
): Problem {
  const action = pickAction(random, params);
  const [start, change] = action;
  const fitsOption =
    Math.max(start, start + change) <= MAX_OPTION_COUNTER_COUNT;
  const askForm =
    level === 'full' && fitsOption && random.pickBoolean(0.6)
      ? askPicture
      : askSentence;
  // The stroke that crosses out a counter would run along a pencil and be lost.
  const noun = random.pickOne(
    COUNTABLE_NOUNS.filter(candidate => candidate !== OBJECTS.pencil),
  );
  return {
    ...askForm(random, action, noun),
    identity: action.join(),
  };
}
