import { DOUBLE_TAP_MS } from '../config/practice';
import type { Question } from '../questions/question';
import type { SlipId } from '../questions/slips';
import { gradeResponse, type Verdict } from './grading';
import type { Response } from '../types/records';

export interface Try {
  response: Response;
  slipId?: SlipId;
}

/** One question being answered. */
export interface Round {
  question: Question;
  status: 'answering' | 'correct' | 'revealed';
  tries: readonly Try[];
  lastCheck?: { verdict: Verdict; response: Response; timestamp: number };
}

const MAX_TRIES = 2;

export function startRound(question: Question): Round {
  return { question, status: 'answering', tries: [] };
}

export function isWithinDoubleTap(
  firstTime: number,
  secondTime: number,
): boolean {
  return Math.abs(secondTime - firstTime) < DOUBLE_TAP_MS;
}

function isDoubleTap(
  { lastCheck }: Round,
  response: Response,
  timestamp: number,
): boolean {
  return (
    lastCheck !== undefined &&
    isWithinDoubleTap(lastCheck.timestamp, timestamp) &&
    JSON.stringify(lastCheck.response) === JSON.stringify(response)
  );
}

/** Returns the same `round` when the check is ignored. */
export function submitResponse(
  round: Round,
  response: Response,
  timestamp: number,
): Round {
  if (round.status !== 'answering' || isDoubleTap(round, response, timestamp)) {
    return round;
  }
  const verdict = gradeResponse(round.question, response);
  const checked = { ...round, lastCheck: { verdict, response, timestamp } };
  if (verdict.kind === 'nudge') {
    return checked;
  }
  if (verdict.kind === 'correct') {
    return {
      ...checked,
      status: 'correct',
      tries: [...round.tries, { response }],
    };
  }
  const tries = [...round.tries, { response, slipId: verdict.slipId }];
  return {
    ...checked,
    tries,
    status: tries.length < MAX_TRIES ? 'answering' : 'revealed',
  };
}

/** The wrong try to show with a solution: the last one that matched a slip, or else the last one. */
export function selectTryToExplain({ tries }: Round): Try | undefined {
  return tries.filter(({ slipId }) => slipId).at(-1) ?? tries.at(-1);
}
