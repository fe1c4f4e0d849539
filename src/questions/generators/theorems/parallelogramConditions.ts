import {
  createChoiceAnswer,
  math,
  text,
  type Problem,
  type Random,
} from '../../authoring';

export function askCondition(random: Random): Problem {
  const [pair, otherPair] = random.shuffleItems([
    ['AB', 'DC'],
    ['AD', 'BC'],
  ]);
  const [sign, otherSign] = random.shuffleItems(['∥', '=']);
  const usesSamePair = random.pickBoolean();
  const given = math`${pair.join(sign)}`;
  const correct = math`${usesSamePair ? pair.join(otherSign) : otherPair.join(sign)}`;
  const trapezoidCondition = math`${otherPair.join(otherSign)}`;
  const bothPairs =
    sign === '='
      ? { en: 'both pairs of opposite sides equal', zh: '两组对边分别相等' }
      : { en: 'both pairs of opposite sides parallel', zh: '两组对边分别平行' };
  const test = usesSamePair
    ? {
        en: 'one pair of opposite sides both parallel and equal',
        zh: '一组对边平行且相等',
      }
    : bothPairs;
  return {
    form: 'condition',
    prompt: {
      en: text`In quadrilateral ${math`ABCD`}, ${given}. Which extra fact proves that it is a parallelogram?`,
      zh: text`在四边形${math`ABCD`}中，${given}。添加哪个条件，能判定它是平行四边形？`,
    },
    answer: createChoiceAnswer(
      correct,
      random.shuffleItems([math`AC = BD`, math`AB = BC`, math`AC ⊥ BD`]),
    ),
    hint: {
      en: 'Sketch each case. Could the shape still be something else?',
      zh: '逐个画一画：添加条件后，还可能是别的四边形吗？',
    },
    steps: [
      {
        en: text`Adding ${trapezoidCondition} is not enough: the shape could be an isosceles trapezoid.`,
        zh: text`添加${trapezoidCondition}不能判定，因为它还可能是等腰梯形。`,
      },
      {
        en: text`A quadrilateral with ${test.en} is a parallelogram.`,
        zh: text`${test.zh}的四边形是平行四边形。`,
      },
      {
        en: text`You already have ${given}, so add this.`,
        zh: text`已有${given}，所以添加这个条件。`,
        equation: correct,
      },
    ],
    slips: { mixedParallelogramConditions: trapezoidCondition },
  };
}
