import type { Step } from '../questions/problem';
import type { KeypadAnswer } from '../questions/answers';
import type { Question } from '../questions/question';
import { createStepChallenge } from './stepChallenge';

/** One state of a worked example. */
export interface ExampleFrame {
  steps: Step[];
  /** Set while the last step's result is hidden for the learner to try. */
  challenge?: KeypadAnswer;
  showsAnswer?: boolean;
}

/** The question alone, then each step, then the answer. */
export function listExampleFrames(
  { steps }: Question,
  allowsChallenges: boolean,
): ExampleFrame[] {
  const stepFrames = steps.flatMap<ExampleFrame>((step, index) => {
    const revealed = { steps: steps.slice(0, index + 1) };
    const challenge = allowsChallenges ? createStepChallenge(step) : undefined;
    return challenge
      ? [
          {
            steps: [...steps.slice(0, index), challenge.step],
            challenge: challenge.answer,
          },
          revealed,
        ]
      : [revealed];
  });
  return [{ steps: [] }, ...stepFrames, { steps, showsAnswer: true }];
}
