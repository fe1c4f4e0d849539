import {
  createChoiceAnswer,
  createPointAnswer,
  joinSentences,
  math,
  pickForLevel,
  text,
  toQuantity,
  type Diagram,
  type GeneratorContext,
  type Problem,
  type Random,
  type Sentence,
  type Step,
  type Unit,
} from '../../authoring';
import {
  createGrid,
  markSolution,
  pickGridPoint,
  type CoefficientParams,
} from './graphs';
import {
  expandParabola,
  formatVertexForm,
  plotParabola,
  type Parabola,
} from './parabolas';

interface Params extends CoefficientParams {
  /** How far the original vertex may be from the origin along each axis. */
  maxStartOffset: number;
}

interface Translation {
  original: Parabola;
  image: Parabola;
  dx: number;
  dy: number;
}

const GRID_UNIT: Unit = {
  one: 'unit',
  other: 'units',
  measureWord: '个',
  zh: '单位',
};

const HINT = {
  en: 'Follow the vertex. The shape of the parabola does not change.',
  zh: '抓住顶点的移动，抛物线的形状不变。',
};

function shiftParabola(
  { a, h, k }: Parabola,
  dx: number,
  dy: number,
): Parabola {
  return { a, h: h + dx, k: k + dy };
}

function pickTranslation(
  random: Random,
  { maxCoefficient, maxStartOffset }: Params,
): Translation {
  const pickOffset = () => random.pickInteger(-maxStartOffset, maxStartOffset);
  const original = {
    a: random.pickNonZero(maxCoefficient),
    h: pickOffset(),
    k: pickOffset(),
  };
  const [dx, dy] = random.pickWhere(
    () => pickGridPoint(random),
    ([x, y]) =>
      Math.max(Math.abs(original.h + x), Math.abs(original.k + y)) <= 4,
  );
  return { original, image: shiftParabola(original, dx, dy), dx, dy };
}

function describeShift(dx: number, dy: number): Sentence {
  return {
    en: text`${dx > 0 ? 'right' : 'left'} ${Math.abs(dx)} and ${dy > 0 ? 'up' : 'down'} ${Math.abs(dy)}`,
    zh: text`向${dx > 0 ? '右' : '左'}平移${toQuantity(Math.abs(dx), GRID_UNIT)}，再向${dy > 0 ? '上' : '下'}平移${toQuantity(Math.abs(dy), GRID_UNIT)}`,
  };
}

function plotTranslation({ original, image }: Translation): Diagram {
  return markSolution(
    createGrid({
      curves: [
        {
          kind: 'parabola',
          ...expandParabola(original),
          color: 'dim',
          isDashed: true,
        },
        { kind: 'parabola', ...expandParabola(image) },
      ],
    }),
    [image.h, image.k],
  );
}

function explainNewVertex(translation: Translation): Step[] {
  const { original, image, dx, dy } = translation;
  const shift = describeShift(dx, dy);
  return [
    {
      en: text`The vertex starts at ${math`(${original.h}, ${original.k})`}.`,
      zh: text`原抛物线的顶点是${math`(${original.h}, ${original.k})`}。`,
    },
    {
      en: text`Moving ${shift.en} takes it to ${math`(${image.h}, ${image.k})`}.`,
      zh: text`顶点${shift.zh}，到达${math`(${image.h}, ${image.k})`}。`,
      diagram: plotTranslation(translation),
    },
  ];
}

function describeTranslation({ dx, dy }: Translation): Sentence {
  const shift = describeShift(dx, dy);
  return {
    en: text`Move this parabola ${shift.en}.`,
    zh: text`把这条抛物线${shift.zh}。`,
  };
}

function askEquation(random: Random, params: Params): Problem {
  const translation = pickTranslation(random, params);
  const { original, image, dx, dy } = translation;
  const formatShifted = (x: number, y: number) =>
    formatVertexForm(shiftParabola(original, x, y));
  return {
    form: 'equation',
    prompt: joinSentences([
      describeTranslation(translation),
      { en: 'What is the new equation?', zh: '所得抛物线的解析式是什么？' },
    ]),
    display: formatVertexForm(original),
    answer: createChoiceAnswer(formatVertexForm(image), [
      formatShifted(dx, -dy),
      formatShifted(-dx, -dy),
    ]),
    hint: HINT,
    steps: [
      ...explainNewVertex(translation),
      {
        en: text`A parabola with vertex ${math`(h, k)`} is ${math`y = a(x - h)^2 + k`}, and ${math`a`} stays the same.`,
        zh: text`顶点为${math`(h, k)`}的抛物线是${math`y = a(x - h)^2 + k`}，平移时${math`a`}不变。`,
        equation: formatVertexForm(image),
      },
    ],
    slips: { reversedHorizontalShift: formatShifted(-dx, dy) },
  };
}

function askNewVertex(random: Random, params: Params): Problem {
  const translation = pickTranslation(random, params);
  const { original, image, dx } = translation;
  return {
    form: 'newVertex',
    prompt: joinSentences([
      describeTranslation(translation),
      { en: 'Tap the new vertex.', zh: '点出新的顶点。' },
    ]),
    diagram: plotParabola(original),
    answer: createPointAnswer([image.h, image.k]),
    hint: HINT,
    steps: explainNewVertex(translation),
    slips: { reversedHorizontalShift: [original.h - dx, image.k] },
  };
}

function askShift(random: Random, params: Params): Problem {
  const translation = pickTranslation(random, params);
  const { original, image, dx, dy } = translation;
  const shift = describeShift(dx, dy);
  return {
    form: 'shift',
    prompt: {
      en: text`Which move takes ${formatVertexForm(original)} to ${formatVertexForm(image)}?`,
      zh: text`怎样平移抛物线${formatVertexForm(original)}，能得到${formatVertexForm(image)}？`,
    },
    answer: createChoiceAnswer(shift, [
      describeShift(dx, -dy),
      describeShift(-dx, -dy),
    ]),
    hint: HINT,
    steps: [
      {
        en: text`The vertex goes from ${math`(${original.h}, ${original.k})`} to ${math`(${image.h}, ${image.k})`}.`,
        zh: text`顶点从${math`(${original.h}, ${original.k})`}移到了${math`(${image.h}, ${image.k})`}。`,
        diagram: plotTranslation(translation),
      },
      {
        en: text`Subtract the coordinates. The move is ${shift.en}.`,
        zh: text`坐标分别相减，可知是${shift.zh}。`,
        equation: [
          math`${image.h} - ${original.h} = ${dx}`,
          math`${image.k} - ${original.k} = ${dy}`,
        ],
      },
    ],
    slips: { reversedHorizontalShift: describeShift(-dx, dy) },
  };
}

export function generateShiftParabolas(
  random: Random,
  params: Params,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askEquation, askNewVertex],
    [askShift],
  )(random, params);
}
