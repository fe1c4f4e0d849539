import {
  createChoiceAnswer,
  exact,
  math,
  text,
  type ChoiceContent,
  type Diagram,
  type Expression,
  type Problem,
  type Random,
  type Step,
} from '../../authoring';
import {
  REVERSED_SIGNS,
  type LinearEquation,
} from '../../common/equationSteps';
import { pickMultiplier } from './pickers';

export const INEQUALITY_SIGNS = ['<', '≤', '>', '≥'] as const;

type InequalitySign = (typeof INEQUALITY_SIGNS)[number];

/** The solution set x `sign` `boundary`. */
export interface Ray {
  sign: InequalitySign;
  boundary: number;
}

const TOGGLED_SIGNS = { '<': '≤', '≤': '<', '>': '≥', '≥': '>' } as const;

export function isStrict({ sign }: Ray): boolean {
  return sign === '<' || sign === '>';
}

/** 1 when the solutions lie to the right of the boundary, and −1 when they lie to the left. */
export function getDirection({ sign }: Ray): number {
  return sign === '>' || sign === '≥' ? 1 : -1;
}

export function reverseRay(ray: Ray): Ray {
  return { ...ray, sign: REVERSED_SIGNS[ray.sign] };
}

export function toggleEndpoint(ray: Ray): Ray {
  return { ...ray, sign: TOGGLED_SIGNS[ray.sign] };
}

/** The integer solution nearest the boundary. */
export function findNearestSolution(ray: Ray): number {
  return ray.boundary + (isStrict(ray) ? getDirection(ray) : 0);
}

export function writeRay({ sign, boundary }: Ray, variable = 'x'): Expression {
  return math`${variable} ${sign} ${boundary}`;
}

export function createRayGraph(rays: readonly Ray[], margin = 3): Diagram {
  const boundaries = rays.map(({ boundary }) => boundary);
  return {
    type: 'numberLine',
    minimum: Math.min(...boundaries) - margin,
    maximum: Math.max(...boundaries) + margin,
    marks: rays.map((ray, index) => ({
      at: ray.boundary,
      isOpen: isStrict(ray),
      ray: getDirection(ray) > 0 ? 'right' : 'left',
      color: index === 0 ? 'yellow' : 'sky',
    })),
  };
}

export function explainEndpoint(ray: Ray): Step {
  return isStrict(ray)
    ? {
        en: text`The number ${ray.boundary} itself is not a solution, so its dot is open.`,
        zh: text`解集不包括${ray.boundary}，这一点画空心圆圈。`,
      }
    : {
        en: text`The number ${ray.boundary} itself is a solution, so its dot is solid.`,
        zh: text`解集包括${ray.boundary}，这一点画实心圆点。`,
      };
}

/** An inequality whose solution set is `ray`. */
export function pickInequality(
  random: Random,
  { sign, boundary }: Ray,
  hasVariableOnRight: boolean,
): LinearEquation {
  const difference = pickMultiplier(random, 4);
  const rightCoefficient = hasVariableOnRight
    ? random.pickWhere(
        () => random.pickInteger(1, 6),
        candidate => candidate + difference !== 0,
      )
    : 0;
  const constant = random.pickNonZero(9);
  return {
    left: [rightCoefficient + difference, constant],
    right: [rightCoefficient, difference * boundary + constant],
    sign: difference < 0 ? REVERSED_SIGNS[sign] : sign,
  };
}

/** Whether solving `inequality` ends with a division by a negative number. */
export function needsReversal({ left, right }: LinearEquation): boolean {
  return exact`${left[0]} - ${right[0]}`.numerator < 0;
}

/** The four inequality signs at the boundary of `ray`, which is the correct option. */
export function createRayOptions(
  ray: Ray,
  toOption: (variant: Ray) => ChoiceContent,
): Pick<Problem, 'answer' | 'slips'> {
  return {
    answer: createChoiceAnswer(toOption(ray), [
      toOption(toggleEndpoint(reverseRay(ray))),
    ]),
    slips: {
      reversedInequalityDirection: toOption(reverseRay(ray)),
      misjudgedInequalityEndpoint: toOption(toggleEndpoint(ray)),
    },
  };
}
