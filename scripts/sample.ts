// Prints questions as practice draws them. The options are in docs/adding-a-topic.md.
import { parseArgs } from 'node:util';
import { SESSION_LENGTH } from '../src/config/practice';
import { describeDiagram } from '../src/figures/diagrams';
import { describeChoice } from '../src/questions/choices';
import { pickNextQuestion } from '../src/questions/pickQuestion';
import {
  getAnswerType,
  isAnsweredInDisplay,
  type Question,
} from '../src/questions/question';
import {
  describeAnswer,
  getFullPrompt,
  getFullStep,
  getWordLine,
  speakPrompt,
} from '../src/questions/questionText';
import type { Topic } from '../src/types/curriculum';
import type { Currency, Language } from '../src/types/language';
import { formatLine } from '../src/wording/plainText';
import { joinSentences, toSentence, type Sentence } from '../src/wording/text';
import { parseIntegerOption, runCommand } from './support/commandLine';
import { selectTopics, TOPIC_OPTIONS } from './support/selectTopics';

function pickQuestions(
  topic: Topic,
  count: number,
  seed: number,
  currency: Currency,
): Question[] {
  const questions: Question[] = [];
  while (questions.length < count) {
    const sessionStart = questions.length - (questions.length % SESSION_LENGTH);
    const source = {
      topic,
      learnerGrade: topic.gradeId,
      currency,
      seed: questions[sessionStart - 1]?.seed ?? seed,
    };
    questions.push(pickNextQuestion(source, questions.slice(sessionStart)));
  }
  return questions;
}

/** The prompt as the board shows it: with the answer's boxes where there are several. */
function getPrintedPrompt(question: Question): Sentence {
  const { answer } = question;
  const hasOwnLayout =
    answer.kind === 'keypad' &&
    answer.layout.kind !== 'box' &&
    !isAnsweredInDisplay(question);
  return hasOwnLayout
    ? joinSentences([
        getFullPrompt(question),
        { en: '', zh: ' ' },
        answer.layout,
      ])
    : getFullPrompt(question);
}

function createRecord(topic: Topic, question: Question) {
  const { answer, diagram, hint } = question;
  const format = (sentence: Sentence, language: Language) =>
    formatLine(sentence[language], language).replace(/ +/g, ' ');
  const formatSteps = (language: Language) =>
    question.steps.map(step => format(getFullStep(step), language));
  const formatChoices = (language: Language) =>
    answer.kind === 'choice'
      ? answer.choices.map(choice => format(describeChoice(choice), language))
      : null;
  const isSingleNumber = answer.kind === 'keypad' && answer.values.length === 1;
  return {
    topicId: topic.id,
    grade: topic.gradeId,
    mode: topic.mode,
    seed: question.seed,
    promptEn: format(getPrintedPrompt(question), 'en'),
    promptZh: format(getPrintedPrompt(question), 'zh'),
    spokenEn: speakPrompt(question, 'en'),
    spokenZh: speakPrompt(question, 'zh'),
    wordLine: getWordLine(question),
    hintEn: format(hint, 'en'),
    hintZh: format(hint, 'zh'),
    stepsEn: formatSteps('en'),
    stepsZh: formatSteps('zh'),
    choicesEn: formatChoices('en'),
    choicesZh: formatChoices('zh'),
    answerType: getAnswerType(question),
    answerEn: format(
      isSingleNumber ? toSentence(answer.values[0]) : describeAnswer(question),
      'en',
    ),
    diagram: diagram?.type ?? null,
    diagramEn: diagram ? format(describeDiagram(diagram), 'en') : null,
    slips: question.slips.map(({ id }) => id),
  };
}

function formatRecord(record: ReturnType<typeof createRecord>): string {
  const lines = Object.entries(record)
    .filter(([, value]) => value !== null && String(value) !== '')
    .map(([key, value]) => `${key}: ${[value].flat().join(' | ')}`);
  return `${lines.join('\n')}\n`;
}

runCommand(() => {
  const { values: options } = parseArgs({
    options: {
      ...TOPIC_OPTIONS,
      count: { type: 'string', default: '3' },
      seed: { type: 'string', default: '1' },
      yuan: { type: 'boolean' },
      json: { type: 'boolean' },
    },
  });
  const count = parseIntegerOption('count', options.count);
  const seed = parseIntegerOption('seed', options.seed);
  for (const topic of selectTopics(options)) {
    for (const question of pickQuestions(
      topic,
      count,
      seed,
      options.yuan ? 'CNY' : 'USD',
    )) {
      const record = createRecord(topic, question);
      console.log(options.json ? JSON.stringify(record) : formatRecord(record));
    }
  }
});
