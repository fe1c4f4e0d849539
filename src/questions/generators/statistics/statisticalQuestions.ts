import {
  createChoiceAnswer,
  type Bilingual,
  type GeneratorContext,
  type Problem,
  type Random,
  type Step,
} from '../../authoring';
import { QUESTION_PAIRS } from './statisticalQuestionBank';

type QuestionKind = 'statistical' | 'factual';

const HINT = {
  en: 'Imagine collecting the data. Would you get many different values, or just one?',
  zh: '想象去收集数据：会得到许多不同的结果，还是只有一个？',
};
const VERDICTS = {
  statistical: {
    en: 'Statistical: the data will vary',
    zh: '是统计问题，因为数据各不相同',
  },
  factual: {
    en: 'Not statistical: it has one answer',
    zh: '不是统计问题，因为答案只有一个',
  },
};
const FALSE_VERDICTS = [
  { en: 'Statistical: it has one answer', zh: '是统计问题，因为答案只有一个' },
  {
    en: 'Not statistical: the data will vary',
    zh: '不是统计问题，因为数据各不相同',
  },
];

function explainKind({ en, zh }: Bilingual, kind: QuestionKind): Step[] {
  return [
    {
      en: 'A statistical question is answered by collecting data that vary.',
      zh: '统计问题要收集一组有差异的数据才能回答。',
    },
    kind === 'statistical'
      ? {
          en: `“${en}” gives many different values, so it is statistical.`,
          zh: `“${zh}”会得到许多不同的数据，是统计问题。`,
        }
      : {
          en: `“${en}” has just one answer, so it is not statistical.`,
          zh: `“${zh}”只有一个确定的答案，不是统计问题。`,
        },
  ];
}

function askWhichQuestion(
  random: Random,
  kind: QuestionKind,
  otherKind: QuestionKind,
): Problem {
  const [pair, ...otherPairs] = random.pickMany(QUESTION_PAIRS, 4);
  const isStatistical = kind === 'statistical';
  return {
    form: isStatistical ? 'whichIsStatistical' : 'whichIsNotStatistical',
    prompt: {
      en: `Which one is ${isStatistical ? '' : 'not '}a statistical question?`,
      zh: `下面哪个问题${isStatistical ? '' : '不'}是统计问题？`,
    },
    answer: createChoiceAnswer(
      pair[kind],
      otherPairs.map(other => other[otherKind]),
    ),
    hint: HINT,
    steps: explainKind(pair[kind], kind),
    slips: { overlookedVariability: otherPairs[0][otherKind] },
  };
}

function askVerdict(
  random: Random,
  kind: QuestionKind,
  otherKind: QuestionKind,
): Problem {
  const question = random.pickOne(QUESTION_PAIRS)[kind];
  return {
    form: 'verdictWithReason',
    prompt: {
      en: `“${question.en}” What kind of question is this, and why?`,
      zh: `“${question.zh}”关于这个问题，哪种说法正确？`,
    },
    answer: createChoiceAnswer(VERDICTS[kind], FALSE_VERDICTS),
    hint: HINT,
    steps: explainKind(question, kind),
    slips: { overlookedVariability: VERDICTS[otherKind] },
  };
}

export function generateStatisticalQuestions(
  random: Random,
  _params: object,
  { level }: GeneratorContext,
): Problem {
  if (level === 'easy') {
    return askWhichQuestion(random, 'statistical', 'factual');
  }
  const [kind, otherKind] = random.shuffleItems<QuestionKind>([
    'statistical',
    'factual',
  ]);
  return random.pickOne([askWhichQuestion, askVerdict])(
    random,
    kind,
    otherKind,
  );
}
