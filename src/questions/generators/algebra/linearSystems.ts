import { substituteVariables } from '../../../math/substituteVariables';
import {
  createBoxesAnswer,
  math,
  text,
  toSystem,
  type Expression,
  type Problem,
  type Sentence,
  type Step,
} from '../../authoring';
import { describeBindings } from '../../common/equationSteps';

export interface SystemParams {
  maxCoefficient: number;
  maxSolution: number;
}

/** Poses `equations`, and follows `steps` with a check of the solution in both. */
export function createSystemQuestion(
  prompt: Sentence,
  equations: Expression[],
  [x, y]: readonly number[],
  steps: Step[],
): Pick<Problem, 'prompt' | 'display' | 'answer' | 'steps'> {
  const values = describeBindings({ x, y });
  return {
    prompt,
    display: toSystem(...equations),
    answer: createBoxesAnswer([x, y], { layout: math`x = □, y = □` }),
    steps: [
      ...steps,
      {
        en: text`Check: with ${values.en}, both equations are true.`,
        zh: text`检验：把${values.zh}代入，两个方程都成立。`,
        equation: equations.map(equation =>
          substituteVariables(equation, { x, y }),
        ),
      },
    ],
  };
}
