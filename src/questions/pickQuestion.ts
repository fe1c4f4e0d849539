import { compareGrades } from '../curriculum/catalog';
import { MAX_SEED, Random } from '../math/random';
import { toList } from '../math/values';
import type { GradeId, Level, Topic } from '../types/curriculum';
import type { Currency } from '../types/language';
import { formatLine } from '../wording/plainText';
import type { Sentence } from '../wording/text';
import type { Step } from './problem';
import { buildQuestion, getIdentity, type Question } from './question';
import { describeAnswer, getFullPrompt, getFullStep } from './questionText';

export interface QuestionSource {
  topic: Topic;
  learnerGrade: GradeId;
  currency: Currency;
  seed: number;
}

const MAX_DRAWS_PER_LEVEL = 60;
const EASY_COUNT_AT_GRADE = 4;
const EASY_COUNT_ABOVE_GRADE = 2;

/** The levels to draw from, the preferred one first. */
function listLevels(
  { topic, learnerGrade }: QuestionSource,
  questionIndex: number,
): Level[] {
  const gradeGap = compareGrades(learnerGrade, topic.gradeId);
  if (gradeGap < 0) {
    return ['easy'];
  }
  const easyCount =
    gradeGap === 0 ? EASY_COUNT_AT_GRADE : EASY_COUNT_ABOVE_GRADE;
  return questionIndex < easyCount ? ['easy', 'full'] : ['full'];
}

/** Picks an unasked question, or the least asked one when the topic's pool has run out. */
export function pickNextQuestion(
  source: QuestionSource,
  askedQuestions: readonly Question[],
): Question {
  const askedIdentities = askedQuestions.map(getIdentity);
  const random = new Random((askedQuestions.at(-1)?.seed ?? source.seed) + 1);
  const candidates: { question: Question; repeatCount: number }[] = [];
  for (const level of listLevels(source, askedQuestions.length)) {
    for (let drawCount = 0; drawCount < MAX_DRAWS_PER_LEVEL; drawCount++) {
      const seed = random.pickInteger(0, MAX_SEED);
      const question = buildQuestion(source.topic, {
        seed,
        level,
        currency: source.currency,
      });
      const identity = getIdentity(question);
      const repeatCount =
        identity === askedIdentities.at(-1)
          ? askedIdentities.length + 1
          : askedIdentities.filter(asked => asked === identity).length;
      if (repeatCount === 0) {
        return question;
      }
      candidates.push({ question, repeatCount });
    }
  }
  return candidates.sort(
    (left, right) => left.repeatCount - right.repeatCount,
  )[0].question;
}

function listNumbers(sentence: Sentence): string[] {
  return formatLine(sentence.zh, 'zh').match(/\d+(\.\d+)?/g) ?? [];
}

function formatAnswer({ answer }: Question): string {
  return formatLine(
    answer.kind === 'keypad'
      ? toList(answer.values)
      : describeAnswer({ answer }).en,
    'en',
  );
}

/** The predicate is true when an example has the answer of `original`, or a step with all of its numbers, as 3 + 3 = 6 has. */
function createRevealPredicate(
  original: Question,
): (example: Question) => boolean {
  const answer = formatAnswer(original);
  const numbers = [getFullPrompt(original), describeAnswer(original)].flatMap(
    listNumbers,
  );
  function hasAllNumbers(step: Step) {
    const stepNumbers = listNumbers(getFullStep(step));
    return numbers.every(number => stepNumbers.includes(number));
  }
  return example =>
    formatAnswer(example) === answer ||
    (numbers.length > 2 && example.steps.some(hasAllNumbers));
}

/** Picks a different question, of the same form and with another answer where the topic has one. */
export function pickSimilarQuestion(
  topic: Topic,
  original: Question,
  seed: number,
): Question {
  const random = new Random(seed);
  const originalIdentity = getIdentity(original);
  const doesRevealOriginal = createRevealPredicate(original);
  const candidates: { question: Question; penalty: number }[] = [];
  for (let drawCount = 0; drawCount < MAX_DRAWS_PER_LEVEL; drawCount++) {
    const question = buildQuestion(topic, {
      ...original,
      seed: random.pickInteger(0, MAX_SEED),
    });
    const penalty =
      (getIdentity(question) === originalIdentity ? 4 : 0) +
      (doesRevealOriginal(question) ? 2 : 0) +
      (question.form === original.form ? 0 : 1);
    if (penalty === 0) {
      return question;
    }
    candidates.push({ question, penalty });
  }
  return candidates.sort((left, right) => left.penalty - right.penalty)[0]
    .question;
}
