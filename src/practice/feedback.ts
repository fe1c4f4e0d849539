import { translateMessage, type MessageKey } from '../i18n/translate';
import type { Question } from '../questions/question';
import { describeAnswer, getFullStep } from '../questions/questionText';
import { describeSlip } from '../questions/slips';
import { joinSentences, text, type Sentence } from '../wording/text';
import type { Round } from './round';

function translateToBoth(key: MessageKey): Sentence {
  return { en: translateMessage('en', key), zh: translateMessage('zh', key) };
}

export function stateAnswer(question: Question): Sentence {
  const introduction = translateToBoth('practice.correctAnswer');
  const answer = describeAnswer(question);
  return {
    en: text`${introduction.en}: ${answer.en}`,
    zh: text`${introduction.zh}：${answer.zh}`,
  };
}

/** What is said after the second miss: the answer, then each step. */
export function listSolutionSentences(question: Question): Sentence[] {
  return [stateAnswer(question), ...question.steps.map(getFullStep)];
}

/** What to tell a learner who may still answer: a nudge, the slip's own feedback, or the hint. */
export function getRetryFeedback({
  question,
  status,
  lastCheck,
}: Round): Sentence | undefined {
  const verdict = status === 'answering' ? lastCheck?.verdict : undefined;
  if (verdict?.kind === 'nudge') {
    return translateToBoth(`nudge.${verdict.reason}`);
  }
  if (verdict?.kind === 'wrong') {
    return verdict.slipId
      ? describeSlip(verdict.slipId).feedback
      : joinSentences([translateToBoth('practice.notQuite'), question.hint]);
  }
  return undefined;
}

const UNFINISHED_REASONS = [
  'emptyBox',
  'incompleteNumber',
  'noChoice',
  'noTime',
  'noMoney',
  'noPoint',
];

/** Whether the last check asked the learner to finish the response, rather than to give another. */
export function wasResponseUnfinished({ lastCheck }: Round): boolean {
  return (
    lastCheck?.verdict.kind === 'nudge' &&
    UNFINISHED_REASONS.includes(lastCheck.verdict.reason)
  );
}
