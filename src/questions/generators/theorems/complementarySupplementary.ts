import {
  createNumberAnswer,
  math,
  pickForLevel,
  text,
  type GeneratorContext,
  type Problem,
  type Random,
} from '../../authoring';
import {
  constructRays,
  createFigure,
  listSegments,
  markAngle,
  markRightAngle,
} from './figureMarks';
import { createAngleQuestion } from './figureQuestions';
import type { AngleParams } from './params';

const HINT = {
  en: 'Complementary angles make a right angle. Supplementary angles make a straight angle.',
  zh: '互余的两个角能拼成直角，互补的两个角能拼成平角。',
};

const RELATIONS = [
  {
    form: 'complement',
    total: 90,
    noun: { en: 'complement', zh: '余角' },
    pair: { en: 'Complementary angles', zh: '互余的两个角' },
  },
  {
    form: 'supplement',
    total: 180,
    noun: { en: 'supplement', zh: '补角' },
    pair: { en: 'Supplementary angles', zh: '互补的两个角' },
  },
];

function askRelatedAngle(random: Random, { angleStep }: AngleParams): Problem {
  const [{ form, total, noun, pair }, other] = random.shuffleItems(RELATIONS);
  const known = random.pickInteger(25, total - 10, angleStep);
  return {
    form,
    prompt: {
      en: text`${math`∠AOB = ${known}°`}. How many degrees is its ${noun.en}?`,
      zh: text`已知${math`∠AOB = ${known}°`}，它的${noun.zh}是多少度？`,
    },
    diagram: createFigure(random, {
      points: constructRays({ A: 0, B: known }),
      segments: listSegments('OA', 'OB'),
      angles: [markAngle('AOB', known)],
      description: {
        en: text`An angle with vertex ${math`O`}.`,
        zh: text`一个顶点为${math`O`}的角。`,
      },
    }),
    answer: createNumberAnswer(total - known, { layout: math`□°` }),
    hint: HINT,
    steps: [
      {
        en: text`${pair.en} add up to ${math`${total}°`}.`,
        zh: text`${pair.zh}的和是${math`${total}°`}。`,
      },
      {
        en: 'Subtract the known angle.',
        zh: '减去已知角。',
        equation: math`${total}° - ${known}° = ${total - known}°`,
      },
    ],
    slips: {
      swappedComplementAndSupplement:
        other.total > known ? other.total - known : undefined,
    },
  };
}

function askOnLine(random: Random, { angleStep }: AngleParams): Problem {
  const known = random.pickInteger(30, 60, angleStep);
  const figure = createFigure(random, {
    points: constructRays({ A: 0, C: known, D: known + 90, B: 180 }),
    segments: listSegments('AB', 'OC', 'OD'),
    angles: [markAngle('AOC', known), markRightAngle('COD')],
    arrangement: {
      en: text`${math`C`} and ${math`D`} are on the same side of ${math`AB`}.`,
      zh: text`点${math`C`}，${math`D`}在直线${math`AB`}的同侧。`,
    },
    description: {
      en: text`${math`O`} is on line ${math`AB`}, and ${math`∠COD = 90°`}.`,
      zh: text`点${math`O`}在直线${math`AB`}上，${math`∠COD = 90°`}。`,
    },
  });
  return {
    form: 'rightAngleOnLine',
    ...createAngleQuestion(figure, 'BOD', 90 - known),
    hint: {
      en: 'Take the right angle out of the straight angle. What is left for the other two?',
      zh: '从平角里去掉直角，剩下的两个角有什么关系？',
    },
    steps: [
      {
        en: text`${math`∠AOB`} is a straight angle and ${math`∠COD`} is a right angle, so the other two are complementary.`,
        zh: text`${math`∠AOB`}是平角，${math`∠COD`}是直角，所以剩下的两个角互余。`,
        equation: math`∠AOC + ∠BOD = 90°`,
      },
      {
        en: 'Subtract the known angle.',
        zh: '减去已知角。',
        equation: math`∠BOD = 90° - ${known}° = ${90 - known}°`,
      },
    ],
    slips: { omittedRightAngle: 180 - known },
  };
}

function askSupplementFromComplement(
  random: Random,
  { angleStep }: AngleParams,
): Problem {
  const complement = random.pickInteger(10, 80, angleStep);
  const angle = 90 - complement;
  return {
    form: 'supplementFromComplement',
    prompt: {
      en: text`The complement of an angle is ${math`${complement}°`}. How many degrees is the supplement of that angle?`,
      zh: text`一个角的余角是${math`${complement}°`}，这个角的补角是多少度？`,
    },
    answer: createNumberAnswer(180 - angle, { layout: math`□°` }),
    hint: {
      en: 'Find the angle itself first.',
      zh: '先求出这个角本身的度数。',
    },
    steps: [
      {
        en: text`An angle and its complement add up to ${math`90°`}.`,
        zh: text`一个角与它的余角的和是${math`90°`}。`,
        equation: math`90° - ${complement}° = ${angle}°`,
      },
      {
        en: text`An angle and its supplement add up to ${math`180°`}.`,
        zh: text`一个角与它的补角的和是${math`180°`}。`,
        equation: math`180° - ${angle}° = ${180 - angle}°`,
      },
    ],
    slips: { gaveIntermediateAngle: angle },
  };
}

function askFromDifference(random: Random): Problem {
  const { form, total, noun } = random.pickOne(RELATIONS);
  const angle = random.pickInteger(15, total / 2 - 5);
  const difference = total - 2 * angle;
  return {
    form: `${form}Difference`,
    prompt: {
      en: text`An angle is ${math`${difference}°`} smaller than its ${noun.en}. How many degrees is the angle?`,
      zh: text`一个角比它的${noun.zh}小${math`${difference}°`}，这个角是多少度？`,
    },
    answer: createNumberAnswer(angle, { layout: math`□°` }),
    hint: {
      en: text`Call the angle ${math`x°`}. Write its ${noun.en} using ${math`x`}, then write an equation.`,
      zh: text`设这个角为${math`x°`}，用${math`x`}表示它的${noun.zh}，再列方程。`,
    },
    steps: [
      {
        en: text`If the angle is ${math`x°`}, its ${noun.en} is ${math`(${total} - x)°`}.`,
        zh: text`设这个角为${math`x°`}，则${noun.zh}为${math`(${total} - x)°`}。`,
      },
      {
        en: text`The angle plus ${math`${difference}°`} equals its ${noun.en}.`,
        zh: text`这个角加上${math`${difference}°`}等于它的${noun.zh}。`,
        equation: math`x + ${difference} = ${total} - x`,
      },
      {
        en: text`Add ${math`x`} to both sides and subtract ${difference}.`,
        zh: '移项，合并同类项。',
        equation: math`2x = ${2 * angle}`,
      },
      {
        en: text`Divide both sides by ${2}.`,
        zh: text`两边同时除以${2}。`,
        equation: math`x = ${angle}`,
      },
    ],
    slips: { gaveIntermediateAngle: total - angle },
  };
}

export function generateComplementarySupplementary(
  random: Random,
  params: AngleParams,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askRelatedAngle],
    [askOnLine, askSupplementFromComplement, askFromDifference],
  )(random, params);
}
