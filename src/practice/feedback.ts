import { translateMessage } from '../i18n/translate';
import { describeSlip } from '../questions/slips';
import type { Sentence } from '../wording/text';
import type { Round } from './round';

/** What to tell a learner who may still answer: a nudge, the slip's own feedback, or the hint. */
export function getRetryFeedback({
  question,
  status,
  lastCheck,
}: Round): Sentence | undefined {
  const verdict = status === 'answering' ? lastCheck?.verdict : undefined;
  if (verdict?.kind === 'nudge') {
    const key = `nudge.${verdict.reason}` as const;
    return { en: translateMessage('en', key), zh: translateMessage('zh', key) };
  }
  if (verdict?.kind === 'wrong') {
    return verdict.slipId
      ? describeSlip(verdict.slipId).feedback
      : question.hint;
  }
  return undefined;
}
