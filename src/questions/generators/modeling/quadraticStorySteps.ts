import { algebra, math, text, type Sentence, type Step } from '../../authoring';

/** A story whose equation is equivalent to (x − `root`)(x − `rejectedRoot`) = 0. */
interface QuadraticModel {
  setup: Step;
  root: number;
  rejectedRoot: number;
  rejection: Sentence;
}

export const QUADRATIC_STORY_HINT = {
  en: text`Call the unknown ${math`x`} and write an equation. It has two roots: check which one fits the story.`,
  zh: text`设所求的量为${math`x`}，列出方程。方程有两个根，要检验哪个符合题意。`,
};

export function explainQuadraticStory({
  setup,
  root,
  rejectedRoot,
  rejection,
}: QuadraticModel): Step[] {
  return [
    setup,
    {
      en: 'Expand, and simplify to standard form.',
      zh: '整理成一般形式。',
      equation: algebra`x^2 + ${-root - rejectedRoot}x + ${root * rejectedRoot} = 0`,
    },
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
