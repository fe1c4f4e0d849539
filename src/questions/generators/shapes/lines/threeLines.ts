import {
  createChoiceAnswer,
  joinSentences,
  math,
  Random,
  text,
  type Problem,
} from '../../../authoring';
import { toPoints } from '../flat/outlines';
import { createUnletteredFigure, FIGURE_SIZES } from '../unletteredFigure';
import {
  RELATION_DEFINITIONS,
  RELATION_NAMES,
  RELATIONS,
  type Relation,
} from './lineRelations';

export function askThirdLine(random: Random): Problem {
  const [first, second] = [
    random.pickOne(RELATIONS),
    random.pickOne(RELATIONS),
  ];
  const [relation, otherRelation] =
    first === second ? RELATIONS : [...RELATIONS].reverse();
  const [a, b, c] = [math`a`, math`b`, math`c`];
  const constructLine = (toMiddle: Relation, offset: number) =>
    toPoints(
      toMiddle === 'parallel'
        ? [-3, offset, 3, offset]
        : [offset, -2, offset, 2],
    );
  const lines = [
    constructLine(first, 1.2),
    constructLine('parallel', 0),
    constructLine(second, -1.2),
  ];
  return {
    form: 'thirdLine',
    prompt: {
      en: text`Three lines are drawn on a page. Line ${a} is ${first} to line ${b}, and line ${c} is ${second} to line ${b}. How are lines ${a} and ${c} related?`,
      zh: text`同一平面内有三条直线，${a}和${b}${RELATION_NAMES[first].zh}，${c}和${b}${RELATION_NAMES[second].zh}。${a}和${c}是什么关系？`,
    },
    answer: createChoiceAnswer(RELATION_NAMES[relation], [
      RELATION_NAMES[otherRelation],
      { en: 'crossing on a slant', zh: '相交但不垂直' },
    ]),
    hint: {
      en: text`Sketch line ${b} first, then add the other two.`,
      zh: text`先画直线${b}，再按要求画另外两条。`,
    },
    steps: [
      {
        en: 'Sketch the three lines.',
        zh: '按题意画出三条直线。',
        diagram: createUnletteredFigure({
          segments: lines.map((ends, index) => ({
            ends,
            color: index === 1 ? 'chalk' : 'yellow',
          })),
          notes: [a, b, c].map((label, index) => ({
            at: lines[index][1],
            label,
          })),
          size: FIGURE_SIZES.question,
          description: {
            en: 'The three lines of the question.',
            zh: '题目中的三条直线。',
          },
        }),
      },
      joinSentences([
        RELATION_DEFINITIONS[relation],
        {
          en: text`So lines ${a} and ${c} are ${relation}.`,
          zh: text`所以${a}和${c}${RELATION_NAMES[relation].zh}。`,
        },
      ]),
    ],
  };
}
