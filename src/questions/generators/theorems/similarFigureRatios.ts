import {
  constructTriangleFromSides,
  createNumberAnswer,
  createRational,
  exact,
  math,
  pickForLevel,
  text,
  type GeneratorContext,
  type Problem,
  type Random,
  type Step,
} from '../../authoring';
import { createFigure, markLength } from './figureMarks';
import {
  createAreaQuestion,
  createLengthQuestion,
  createPerimeterQuestion,
} from './figureQuestions';
import { explainProportion, pickRatio, type RatioParams } from './proportions';
import { constructTrianglePair, pickScaleneSides } from './triangles';

const AREA_THEOREM = {
  en: 'The ratio of the areas of similar triangles is the square of the ratio of their sides.',
  zh: '相似三角形面积的比等于相似比的平方。',
};

function explainScaleFactor(bc: number, ef: number): Step {
  return {
    en: 'Compare corresponding sides.',
    zh: '求对应边的比。',
    equation: math`EF/BC = ${ef}/${bc} = ${createRational(ef, bc)}`,
  };
}

function askSide(random: Random, { maxTerm }: RatioParams): Problem {
  const [from, to] = random.shuffleItems(pickRatio(random, maxTerm));
  const [short, middle, long] = pickScaleneSides(random, 7);
  const [ab, bc, de, ef] = [short * from, long * from, short * to, long * to];
  const figure = createFigure(random, {
    ...constructTrianglePair(
      random,
      constructTriangleFromSides(short, long, middle),
      'DEF',
      to / from,
    ),
    segments: [
      markLength('AB', ab),
      markLength('BC', bc),
      markLength('DE', de),
    ],
    description: {
      en: text`${math`△ABC ∽ △DEF`}.`,
      zh: text`${math`△ABC ∽ △DEF`}。`,
    },
  });
  return {
    form: 'side',
    ...createLengthQuestion(figure, 'EF', ef),
    hint: {
      en: 'Find a pair of corresponding sides that are both known.',
      zh: '先找一组长度都已知的对应边，求出相似比。',
    },
    steps: [
      {
        en: 'Corresponding sides of similar triangles are proportional.',
        zh: '相似三角形的对应边成比例。',
        equation: math`AB/DE = BC/EF`,
      },
      explainProportion(ab, de, bc, 'EF'),
    ],
    slips: {
      scaledLengthsByAdding: bc + de - ab,
      mismatchedCorrespondingParts: createRational(bc * from, to),
    },
    identity: `side ${ab} ${bc} ${de}`,
  };
}

function askPerimeter(random: Random, { maxTerm }: RatioParams): Problem {
  const [from, to] = random.shuffleItems(pickRatio(random, maxTerm));
  const [short, middle, long] = pickScaleneSides(random, 7);
  const [known, unknown] = [from, to].map(
    scale => scale * (short + middle + long),
  );
  const factor = createRational(to, from);
  const figure = createFigure(random, {
    ...constructTrianglePair(
      random,
      constructTriangleFromSides(short, long, middle),
      'DEF',
      to / from,
    ),
    segments: [markLength('BC', long * from), markLength('EF', long * to)],
    description: {
      en: text`${math`△ABC ∽ △DEF`}, and ${math`△ABC`} has perimeter ${known}.`,
      zh: text`${math`△ABC ∽ △DEF`}，${math`△ABC`}的周长是${known}。`,
    },
  });
  return {
    form: 'perimeter',
    ...createPerimeterQuestion(figure, 'DEF', unknown),
    hint: {
      en: 'Every side is scaled by the same factor. What happens to their sum?',
      zh: '每条边都按相同的比放大或缩小，周长会怎样变化？',
    },
    steps: [
      explainScaleFactor(long * from, long * to),
      {
        en: 'The perimeters of similar triangles have the same ratio as their sides.',
        zh: '相似三角形周长的比等于相似比。',
        equation: math`${known} × ${factor} = ${unknown}`,
      },
    ],
    slips: {
      scaledLengthsByAdding: known + long * (to - from),
      confusedLengthAndAreaRatio: exact`${unknown} × ${factor}`,
    },
    identity: `perimeter ${known} ${long * from} ${long * to}`,
  };
}

function askArea(random: Random, { maxTerm }: RatioParams): Problem {
  const [from, to] = random.shuffleItems(pickRatio(random, maxTerm));
  const [base, height] = random.pickOne([
    [2, 2],
    [3, 2],
    [4, 2],
    [4, 3],
    [5, 4],
  ]);
  const [known, unknown] = [from, to].map(
    scale => (scale ** 2 * base * height) / 2,
  );
  const factor = createRational(to, from);
  const figure = createFigure(random, {
    ...constructTrianglePair(
      random,
      { A: [base / 3, height], B: [0, 0], C: [base, 0] },
      'DEF',
      to / from,
    ),
    segments: [markLength('BC', base * from), markLength('EF', base * to)],
    description: {
      en: text`${math`△ABC ∽ △DEF`}, and ${math`△ABC`} has area ${known}.`,
      zh: text`${math`△ABC ∽ △DEF`}，${math`△ABC`}的面积是${known}。`,
    },
  });
  return {
    form: 'area',
    ...createAreaQuestion(figure, 'DEF', unknown),
    hint: {
      en: 'The base and the height are both scaled by the same factor. What happens to the area?',
      zh: '底和高都按相似比变化，面积会怎样变化？',
    },
    steps: [
      explainScaleFactor(base * from, base * to),
      { ...AREA_THEOREM, equation: math`${known} × ${factor}^2 = ${unknown}` },
    ],
    slips: { confusedLengthAndAreaRatio: exact`${known} × ${factor}` },
    identity: `area ${known} ${base * from} ${base * to}`,
  };
}

function askSideFromAreas(random: Random, { maxTerm }: RatioParams): Problem {
  const [small, large] = pickRatio(random, maxTerm);
  const areaScale = random.pickInteger(2, 6);
  const sideScale = random.pickInteger(2, 4);
  const [smallArea, largeArea] = [small, large].map(
    term => areaScale * term ** 2,
  );
  const [bc, ef] = [small * sideScale, large * sideScale];
  const factor = createRational(large, small);
  return {
    form: 'sideFromAreas',
    prompt: {
      en: text`${math`△ABC ∽ △DEF`}. Their areas are ${smallArea} and ${largeArea}, in that order, and ${math`BC = ${bc}`}. Find ${math`EF`}.`,
      zh: text`${math`△ABC ∽ △DEF`}，它们的面积分别是${smallArea}和${largeArea}，${math`BC = ${bc}`}。求${math`EF`}的长。`,
    },
    answer: createNumberAnswer(ef, { layout: math`EF = □` }),
    hint: {
      en: 'Simplify the ratio of the areas, then work back to the ratio of the sides.',
      zh: '先化简面积比，再由面积比求相似比。',
    },
    steps: [
      {
        ...AREA_THEOREM,
        equation: math`(EF/BC)^2 = ${largeArea}/${smallArea} = ${createRational(largeArea, smallArea)}`,
      },
      {
        en: 'Take the positive square root.',
        zh: '取算术平方根，得到对应边的比。',
        equation: math`EF/BC = ${factor}`,
      },
      {
        en: text`Scale ${math`BC`} by that ratio.`,
        zh: text`按这个比求出${math`EF`}。`,
        equation: math`EF = ${bc} × ${factor} = ${ef}`,
      },
    ],
    slips: { confusedLengthAndAreaRatio: exact`${ef} × ${factor}` },
  };
}

export function generateSimilarFigureRatios(
  random: Random,
  params: RatioParams,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askSide, askPerimeter],
    [askArea, askSideFromAreas],
  )(random, params);
}
