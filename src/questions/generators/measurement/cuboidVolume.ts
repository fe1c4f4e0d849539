import {
  createDecimal,
  decimal,
  math,
  pickForLevel,
  text,
  toQuantity,
  UNITS,
  type GeneratorContext,
  type Problem,
  type Random,
  type Step,
} from '../../authoring';
import {
  appendResult,
  createMeasureAnswer,
  toQuantities,
} from '../../common/measures/measures';
import {
  createCubeFigure,
  createCuboidFigure,
  explainBaseArea,
  pickCuboid,
  type Cuboid,
} from './cuboids';
import { pickSquare, type SideParams } from './rectangles';
import { explainPrismVolume } from './solids';

const HINT = {
  en: 'Think of layers of unit cubes. How many are in one layer, and how many layers?',
  zh: '想象用体积单位去摆：一层能摆几个？能摆几层？',
};

function explainVolume(cuboid: Cuboid): Step[] {
  const { length, width, height, units } = cuboid;
  return [
    explainBaseArea(cuboid),
    explainPrismVolume(length * width, height, units.volume),
  ];
}

function askCuboid(random: Random, params: SideParams): Problem {
  const cuboid = pickCuboid(random, params);
  const { length, width, height, units } = cuboid;
  return {
    form: 'cuboid',
    prompt: {
      en: 'Find the volume of the rectangular prism.',
      zh: '求这个长方体的体积。',
    },
    diagram: createCuboidFigure(cuboid),
    answer: createMeasureAnswer(length * width * height, units.volume),
    hint: HINT,
    steps: explainVolume(cuboid),
    slips: {
      addedDimensions: length + width + height,
      stoppedAfterFirstStep: length * width,
      confusedVolumeAndSurface:
        2 * (length * width + length * height + width * height),
    },
  };
}

function askCube(random: Random, params: SideParams): Problem {
  const face = pickSquare(random, params);
  const { length: edge, units } = face;
  return {
    form: 'cube',
    prompt: { en: 'Find the volume of the cube.', zh: '求这个正方体的体积。' },
    diagram: createCubeFigure(edge, units.length),
    answer: createMeasureAnswer(edge ** 3, units.volume),
    hint: HINT,
    steps: [
      {
        en: 'The length, width and height of a cube are all the same.',
        zh: '正方体的长、宽、高都等于棱长。',
      },
      ...explainVolume({ ...face, height: edge }),
    ],
    slips: {
      addedDimensions: 3 * edge,
      stoppedAfterFirstStep: edge ** 2,
      confusedVolumeAndSurface: 6 * edge ** 2,
    },
  };
}

function askMissingHeight(random: Random, params: SideParams): Problem {
  const cuboid = pickCuboid(random, params);
  const { length, width, height, units } = cuboid;
  const volume = length * width * height;
  return {
    form: 'missingHeight',
    prompt: {
      en: text`The volume of this rectangular prism is ${toQuantity(volume, units.volume)}. Find its height.`,
      zh: text`这个长方体的体积是${toQuantity(volume, units.volume)}，它的高是多少？`,
    },
    diagram: createCuboidFigure(cuboid, true),
    answer: createMeasureAnswer(height, units.length),
    hint: {
      en: 'Volume is base area times height. Find the base area first.',
      zh: '体积等于底面积乘高，先求出底面积。',
    },
    steps: [
      explainBaseArea(cuboid),
      {
        en: 'Divide the volume by the base area.',
        zh: '用体积除以底面积，得到高。',
        equation: appendResult(
          math`${volume} ÷ ${length * width}`,
          units.length,
        ),
      },
    ],
    slips: {
      stoppedAfterFirstStep: width * height,
      subtractedToFindFactor: volume - length * width,
    },
  };
}

function askSubmergedStone(random: Random): Problem {
  const [length, width] = [
    random.pickInteger(20, 40, 5),
    random.pickInteger(10, 18, 2),
  ];
  const depth = random.pickInteger(8, 15);
  const rise = createDecimal(random.pickInteger(10, 30, 5), 1);
  const newDepth = decimal`${depth} + ${rise}`;
  const [givenLength, givenWidth, before, after] = toQuantities(
    [length, width, depth, newDepth],
    UNITS.centimeter,
  );
  const volume = math`${length} × ${width} × ${rise}`;
  return {
    form: 'submergedStone',
    prompt: {
      en: text`A rectangular tank is ${givenLength} long and ${givenWidth} wide inside. A stone sinks completely, and the water rises from ${before} to ${after}. What is the volume of the stone?`,
      zh: text`一个长方体水槽，从里面量长${givenLength}、宽${givenWidth}。一块石头完全浸没后，水面从${before}上升到${after}。石头的体积是多少？`,
    },
    answer: createMeasureAnswer(volume, UNITS.cubicCentimeter),
    hint: {
      en: 'The stone takes up as much space as the layer of water that it pushes up.',
      zh: '上升的那部分水的体积，就是石头的体积。',
    },
    steps: [
      {
        en: 'Find how far the water rose.',
        zh: '先求水面上升的高度。',
        equation: appendResult(math`${newDepth} - ${depth}`, UNITS.centimeter),
      },
      {
        en: 'The volume of that layer is the volume of the stone.',
        zh: '上升部分的水的体积等于石头的体积。',
        equation: appendResult(volume, UNITS.cubicCentimeter),
      },
    ],
    slips: {
      stoppedAfterFirstStep: math`${length} × ${width} × ${newDepth}`,
    },
  };
}

export function generateCuboidVolume(
  random: Random,
  params: SideParams,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askCuboid, askCube],
    [askMissingHeight, askSubmergedStone],
  )(random, params);
}
