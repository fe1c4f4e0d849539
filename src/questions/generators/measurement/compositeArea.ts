import {
  listRectCorners,
  math,
  namePoints,
  pickForLevel,
  text,
  toDecimal,
  toQuantity,
  type Expression,
  type GeneratorContext,
  type Problem,
  type Random,
  type Step,
  type Unit,
} from '../../authoring';
import {
  appendResult,
  createMeasureAnswer,
  pickUnits,
} from '../../common/measures/measures';
import {
  createCutFigure,
  pickCutRectangle,
  restoreCorner,
} from './cutRectangles';
import {
  createMeasuredFigure,
  HEIGHT_STYLE,
  markRightAngles,
} from './measuredFigure';
import { explainRectangleArea, type SideParams } from './rectangles';

const SUBTRACTION_HINT = {
  en: 'Find the area of the whole rectangle, then take away the missing piece.',
  zh: '先算完整的长方形的面积，再减去缺少的部分。',
};

function explainSubtraction(difference: Expression, unit: Unit): Step {
  return {
    en: 'Take the missing piece from the whole.',
    zh: '用长方形的面积减去缺少的部分。',
    equation: appendResult(difference, unit),
  };
}

function askCutCorner(
  random: Random,
  params: SideParams,
  cut: 'rectangle' | 'triangle',
): Problem {
  const shape = pickCutRectangle(random, params);
  const { length, width, top, shortSide, units } = shape;
  const [cutLength, cutWidth] = [length - top, width - shortSide];
  const corner =
    cut === 'rectangle'
      ? math`${cutLength} × ${cutWidth}`
      : math`${cutLength} × ${cutWidth} ÷ 2`;
  const area = math`${length * width} - ${toDecimal(corner)}`;
  const diagram = {
    ...createCutFigure(shape, cut, 'lilac'),
    rotation: random.pickOne([0, 180]),
    isMirrored: random.pickBoolean(),
  };
  return {
    form: cut === 'rectangle' ? 'lShape' : 'cutCorner',
    prompt: { en: 'Find the shaded area.', zh: '求阴影部分的面积。' },
    diagram,
    answer: createMeasureAnswer(area, units.area),
    hint: SUBTRACTION_HINT,
    steps: [
      {
        en: 'Fill in the corner to make a whole rectangle.',
        zh: '把缺的角补上，得到一个长方形。',
        equation: appendResult(math`${length} × ${width}`, units.area),
        diagram: restoreCorner(diagram),
      },
      {
        en: `Find two sides of the missing ${cut}, then its area.`,
        zh:
          cut === 'rectangle'
            ? '求出补上的小长方形的两条边，再算它的面积。'
            : '求出补上的三角形的两条直角边，再算它的面积。',
        equation: [
          appendResult(math`${length} - ${top}`),
          appendResult(math`${width} - ${shortSide}`),
          appendResult(corner, units.area),
        ],
      },
      explainSubtraction(area, units.area),
    ],
    slips: {
      includedUnshadedArea: length * width,
      forgotHalfInAreaFormula:
        cut === 'triangle' ? length * width - cutLength * cutWidth : undefined,
    },
  };
}

function askLShape(random: Random, params: SideParams): Problem {
  return askCutCorner(random, params, 'rectangle');
}

function askSlicedCorner(random: Random, params: SideParams): Problem {
  return askCutCorner(random, params, 'triangle');
}

function askHouse(random: Random, { maxSide }: SideParams): Problem {
  const length = random.pickInteger(8, maxSide + 2, 2);
  const width = random.pickInteger(
    Math.ceil(length / 5),
    Math.floor(length / 3),
  );
  const roofHeight = random.pickInteger(Math.ceil(length / 3), length / 2);
  const units = pickUnits(random);
  const roof = math`${length} × ${roofHeight} ÷ 2`;
  const area = math`${length * width} + ${toDecimal(roof)}`;
  return {
    form: 'house',
    prompt: {
      en: 'Find the area of the whole figure.',
      zh: '求这个组合图形的面积。',
    },
    diagram: createMeasuredFigure({
      name: {
        en: 'rectangle with a triangle along its length',
        zh: '长方形，沿着长接了一个三角形',
      },
      unit: units.length,
      points: {
        ...namePoints('abcd', listRectCorners(0, 0, length, width)),
        e: [length / 2, width + roofHeight],
        h: [length / 2, width],
      },
      polygons: [{ vertices: 'abced' }],
      segments: [{ ends: 'dc', isDashed: true, weight: 'thin' }],
      angles: markRightAngles('dab', 'abc', 'ehd'),
      measures: [
        { ends: 'ab', name: 'length', amount: length },
        { ends: 'bc', name: 'width', amount: width },
        { ends: 'eh', name: 'roofHeight', amount: roofHeight, ...HEIGHT_STYLE },
      ],
      size: [230, 155],
    }),
    answer: createMeasureAnswer(area, units.area),
    hint: {
      en: 'Split the figure into a rectangle and a triangle.',
      zh: '把图形分成一个长方形和一个三角形。',
    },
    steps: [
      explainRectangleArea({ length, width, units }),
      {
        en: 'The base of the triangle is the length of the rectangle.',
        zh: '三角形的底就是长方形的长。',
        equation: appendResult(roof, units.area),
      },
      {
        en: 'Add the two areas.',
        zh: '把两部分的面积相加。',
        equation: appendResult(area, units.area),
      },
    ],
    slips: {
      forgotHalfInAreaFormula: length * (width + roofHeight),
      stoppedAfterFirstStep: length * width,
    },
  };
}

function askSquareHole(random: Random, params: SideParams): Problem {
  const { length, width, units } = pickCutRectangle(random, params);
  const side = random.pickInteger(
    Math.ceil(width / 2),
    Math.floor(width * 0.7),
  );
  const outline = listRectCorners(0, 0, length, width);
  const hole = listRectCorners(
    (length - side) / 2,
    (width - side) / 2,
    side,
    side,
  );
  const area = math`${length * width} - ${side * side}`;
  return {
    form: 'squareHole',
    prompt: {
      en: text`A square with sides of ${toQuantity(side, units.length)} is cut out of this rectangle. Find the shaded area.`,
      zh: text`长方形中间挖去了一个边长${toQuantity(side, units.length)}的正方形，求阴影部分的面积。`,
    },
    diagram: createMeasuredFigure({
      name: {
        en: 'rectangle with a square hole',
        zh: '中间有正方形洞的长方形',
      },
      unit: units.length,
      points: namePoints('abcdefgh', [...outline, ...hole]),
      polygons: [{ vertices: 'abcd' }, { vertices: 'efgh' }],
      regions: [{ rings: [outline, hole], color: 'lilac' }],
      measures: [
        { ends: 'ab', name: 'length', amount: length },
        { ends: 'bc', name: 'width', amount: width },
      ],
    }),
    answer: createMeasureAnswer(area, units.area),
    hint: SUBTRACTION_HINT,
    steps: [
      explainRectangleArea({ length, width, units }),
      explainRectangleArea({ length: side, width: side, units }),
      explainSubtraction(area, units.area),
    ],
    slips: {
      includedUnshadedArea: length * width,
      confusedAreaAndPerimeter: length * width - 4 * side,
    },
  };
}

export function generateCompositeArea(
  random: Random,
  params: SideParams,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askLShape, askHouse],
    [askSlicedCorner, askSquareHole],
  )(random, params);
}
