import {
  joinValues,
  math,
  pickForLevel,
  text,
  toDecimal,
  UNITS,
  type Expression,
  type GeneratorContext,
  type Problem,
  type Random,
} from '../../authoring';
import {
  appendResult,
  CENTIMETERS,
  createMeasureAnswer,
  DECIMETERS,
  explainFormula,
} from '../../common/measures/measures';
import {
  createCubeFigure,
  createCuboidFigure,
  explainBaseArea,
  pickCuboid,
  type Cuboid,
} from './cuboids';
import { pickSquare, type SideParams } from './rectangles';

function calculateWallArea({ length, width, height }: Cuboid): Expression {
  return math`(${length} × ${height} + ${width} × ${height}) × 2`;
}

function askCuboid(random: Random, params: SideParams): Problem {
  const cuboid = pickCuboid(random, params);
  const { length, width, height, units } = cuboid;
  const faces = [
    math`${length} × ${width}`,
    math`${length} × ${height}`,
    math`${width} × ${height}`,
  ];
  const faceSum = joinValues(
    faces.map(face => toDecimal(face)),
    '+',
  );
  const area = math`${faceSum} × 2`;
  return {
    form: 'cuboid',
    prompt: {
      en: 'Find the surface area of the rectangular prism.',
      zh: '求这个长方体的表面积。',
    },
    diagram: createCuboidFigure(cuboid),
    answer: createMeasureAnswer(area, units.area),
    hint: {
      en: 'The six faces come in three matching pairs.',
      zh: '长方体有六个面，相对的两个面完全相同。',
    },
    steps: [
      {
        en: 'Find the areas of the top, the front and one side.',
        zh: '分别算出上面、前面和侧面的面积。',
        equation: faces.map(face => appendResult(face, units.area)),
      },
      {
        en: 'Each has a matching face opposite it, so double the sum.',
        zh: text`相对的面面积相等，所以把它们的和乘${2}。`,
        equation: appendResult(area, units.area),
      },
    ],
    slips: {
      miscountedSurfaceFaces: faceSum,
      confusedVolumeAndSurface: length * width * height,
    },
  };
}

function askCube(random: Random, params: SideParams): Problem {
  const { length: edge, units } = pickSquare(random, params);
  const area = math`${edge * edge} × 6`;
  return {
    form: 'cube',
    prompt: {
      en: 'Find the surface area of the cube.',
      zh: '求这个正方体的表面积。',
    },
    diagram: createCubeFigure(edge, units.length),
    answer: createMeasureAnswer(area, units.area),
    hint: {
      en: 'All the faces are the same square. Count the hidden ones too.',
      zh: '每个面都是相同的正方形，看不见的面也要算上。',
    },
    steps: [
      {
        en: 'Find the area of one face.',
        zh: '先算一个面的面积。',
        equation: appendResult(math`${edge} × ${edge}`, units.area),
      },
      {
        en: 'A cube has six of these faces.',
        zh: '正方体有六个这样的面。',
        equation: appendResult(area, units.area),
      },
    ],
    slips: {
      miscountedSurfaceFaces: 4 * edge ** 2,
      confusedVolumeAndSurface: edge ** 3,
      stoppedAfterFirstStep: edge ** 2,
    },
  };
}

function askOpenTank(random: Random, params: SideParams): Problem {
  const cuboid = { ...pickCuboid(random, params), units: DECIMETERS };
  const baseArea = cuboid.length * cuboid.width;
  const walls = calculateWallArea(cuboid);
  const area = math`${baseArea} + ${toDecimal(walls)}`;
  return {
    form: 'openTank',
    prompt: {
      en: 'This glass fish tank has no lid. How much glass is needed to make it?',
      zh: '做这样一个无盖的长方体鱼缸，至少需要多少玻璃？',
    },
    diagram: createCuboidFigure(cuboid),
    answer: createMeasureAnswer(area, UNITS.squareDecimeter),
    hint: {
      en: 'List the faces that are made of glass. The top is open.',
      zh: '想一想哪几个面要用玻璃：鱼缸没有上面。',
    },
    steps: [
      explainBaseArea(cuboid),
      {
        en: 'The four walls come in two matching pairs.',
        zh: '再算前、后、左、右四个面。',
        equation: appendResult(walls, UNITS.squareDecimeter),
      },
      {
        en: 'Add the base and the walls.',
        zh: '把这五个面加起来。',
        equation: appendResult(area, UNITS.squareDecimeter),
      },
    ],
    slips: {
      miscountedSurfaceFaces: math`${area} + ${baseArea}`,
      confusedVolumeAndSurface: baseArea * cuboid.height,
    },
  };
}

function askWrapper(random: Random, params: SideParams): Problem {
  const cuboid = { ...pickCuboid(random, params), units: CENTIMETERS };
  const baseArea = cuboid.length * cuboid.width;
  const walls = calculateWallArea(cuboid);
  return {
    form: 'wrapper',
    prompt: {
      en: 'A label covers the sides of this box, but not the top or bottom. What is the area of the label?',
      zh: '围着这个长方体盒子贴一圈商标纸（上、下面不贴），商标纸的面积至少是多少？',
    },
    diagram: createCuboidFigure(cuboid),
    answer: createMeasureAnswer(walls, UNITS.squareCentimeter),
    hint: {
      en: 'Only the front, back, left and right faces count.',
      zh: '只算前、后、左、右这几个面。',
    },
    steps: explainFormula(
      {
        en: 'The front and back are length times height. The left and right are width times height.',
        zh: '前、后两个面是长乘高，左、右两个面是宽乘高。',
      },
      walls,
      UNITS.squareCentimeter,
    ),
    slips: {
      miscountedSurfaceFaces: math`${walls} + ${2 * baseArea}`,
      confusedVolumeAndSurface: baseArea * cuboid.height,
    },
  };
}

export function generateCuboidSurfaceArea(
  random: Random,
  params: SideParams,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askCuboid, askCube],
    [askOpenTank, askWrapper],
  )(random, params);
}
