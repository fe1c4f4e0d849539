import {
  algebra,
  joinSentences,
  math,
  text,
  type Sentence,
  type Step,
} from '../../authoring';
import { describeOperation } from '../../common/equationSteps';

/** A story whose equation is equivalent to (x − `root`)(x − `rejectedRoot`) = 0. */
interface QuadraticModel {
  setup: Step;
  /** Of x² once the setup's equation is expanded. The default is 1. */
  leadingCoefficient?: number;
  root: number;
  rejectedRoot: number;
  rejection: Sentence;
}

export function createQuadraticStoryHint(setupHint: Sentence): Sentence {
  return joinSentences([
    setupHint,
    {
      en: 'Write an equation, and keep the root that fits the story.',
      zh: '列方程求解，再检验哪个根符合题意。',
    },
  ]);
}

export function explainQuadraticStory({
  setup,
  leadingCoefficient = 1,
  root,
  rejectedRoot,
  rejection,
}: QuadraticModel): Step[] {
  const writeStandardForm = (scale: number) =>
    algebra`${scale}x^2 + ${-scale * (root + rejectedRoot)}x + ${scale * root * rejectedRoot} = 0`;
  const division = {
    ...describeOperation('÷', leadingCoefficient),
    equation: writeStandardForm(1),
  };
  return [
    setup,
    {
      en: 'Expand, and simplify to standard form.',
      zh: '整理成一般形式。',
      equation: writeStandardForm(leadingCoefficient),
    },
    ...(leadingCoefficient === 1 ? [] : [division]),
    {
      en: text`Factor: ${-root} and ${-rejectedRoot} have a product of ${root * rejectedRoot} and a sum of ${-root - rejectedRoot}.`,
      zh: text`${-root}与${-rejectedRoot}的积是${root * rejectedRoot}，和是${-root - rejectedRoot}，据此分解因式。`,
      equation: algebra`(x - ${root})(x - ${rejectedRoot}) = 0`,
    },
    {
      en: 'Set each factor equal to zero.',
      zh: '解得方程的两个根。',
      equation: math`x_1 = ${root}, x_2 = ${rejectedRoot}`,
    },
    {
      en: text`${rejection.en}, so reject ${rejectedRoot}.`,
      zh: text`${rejection.zh}，${rejectedRoot}不合题意，舍去。`,
      equation: math`x = ${root}`,
    },
  ];
}
