import {
  buildQuestion,
  getFingerprint,
  type Question,
} from '../questions/question';
import type { Topic } from '../types/curriculum';
import type { MissedAttempt } from '../types/records';
import { gradeResponse } from './grading';
import type { Try } from './round';

export interface RebuiltMiss {
  attempt: MissedAttempt;
  question: Question;
  wrongTry: Try;
}

/** Undefined when this release builds a different question from the attempt's seed. */
export function rebuildMiss(
  topic: Topic,
  attempt: MissedAttempt,
): RebuiltMiss | undefined {
  const { questionSeed, level, currency, fingerprint, response } = attempt;
  const question = buildQuestion(topic, {
    seed: questionSeed,
    level,
    currency,
  });
  const verdict =
    getFingerprint(question) === fingerprint
      ? gradeResponse(question, response)
      : undefined;
  return verdict?.kind === 'wrong'
    ? { attempt, question, wrongTry: { response, slipId: verdict.slipId } }
    : undefined;
}
