import {
  addPoints,
  createChoiceAnswer,
  createPointAnswer,
  findCentroid,
  math,
  pickForLevel,
  Random,
  rotatePoint,
  text,
  type GeneratorContext,
  type Problem,
  type Step,
} from '../../../authoring';
import { createFlatFigure } from '../flat/flatFigures';
import { constructOutline, type FlatKind } from '../flat/outlines';
import { pickCenter } from '../grid/centers';
import {
  createMarkedPlane,
  createPairAnswer,
  explainImage,
  pickGeneralPoint,
  PLANE_LIMIT,
  scalePoint,
  subtractPoints,
  toNamedPoint,
} from '../grid/gridPoints';
import {
  createUnletteredFigure,
  FIGURE_SIZES,
  fillOutline,
} from '../unletteredFigure';

const LINE_ONLY_KINDS: readonly FlatKind[] = [
  'trapezoid',
  'kite',
  'heart',
  'arrow',
  'isoscelesTriangle',
  'triangle',
  'pentagon',
  'star',
];
const POINT_ONLY_KINDS: readonly FlatKind[] = [
  'parallelogram',
  'zigzag',
  'pinwheel',
];
const LINE_AND_POINT_KINDS: readonly FlatKind[] = [
  'rectangle',
  'rhombus',
  'square',
  'hexagon',
  'octagon',
  'cross',
  'oval',
];

const DEFINITION = {
  en: 'A figure has point symmetry if a half turn about its center lands it on itself.',
  zh: '绕某一点旋转半周后能与自身重合的图形，是中心对称图形。',
};
const HALF_TURN_HINT = {
  en: 'Imagine turning each figure upside down. Does it look exactly the same?',
  zh: '想象把每个图形倒过来看，它和原来完全一样吗？',
};

function explainHalfTurn(kind: FlatKind, isSymmetric: boolean): Step {
  const outline = constructOutline(kind);
  const center = findCentroid(outline);
  return {
    ...(isSymmetric
      ? {
          en: 'After a half turn, shown dashed, this figure lands on itself.',
          zh: '这个图形旋转半周后（虚线）与自身重合。',
        }
      : {
          en: 'After a half turn, shown dashed, this figure does not land on itself.',
          zh: '这个图形旋转半周后（虚线）不能与自身重合。',
        }),
    diagram: createUnletteredFigure({
      polygons: [
        fillOutline(outline, 'sky'),
        {
          outline: outline.map(point => rotatePoint(point, 180, center)),
          color: 'yellow',
          isDashed: true,
        },
      ],
      dots: [center],
      size: FIGURE_SIZES.question,
      description: {
        en: 'The figure and its image after a half turn.',
        zh: '原图形和它旋转半周后的图形。',
      },
    }),
  };
}

function askSymmetricFigure(random: Random): Problem {
  const kind = random.pickOne([...POINT_ONLY_KINDS, ...LINE_AND_POINT_KINDS]);
  const [lineOnly, ...others] = random
    .pickMany(LINE_ONLY_KINDS, 2)
    .map(other => createFlatFigure(other));
  return {
    form: 'symmetricFigure',
    prompt: {
      en: 'Which figure has point symmetry?',
      zh: '下列图形中，哪个是中心对称图形？',
    },
    answer: createChoiceAnswer(createFlatFigure(kind), [
      ...others,
      createFlatFigure(random.pickOne(['propeller', 'rightTrapezoid'])),
    ]),
    hint: HALF_TURN_HINT,
    steps: [DEFINITION, explainHalfTurn(kind, true)],
    slips: { confusedLineAndPointSymmetry: lineOnly },
  };
}

function askAsymmetricFigure(random: Random): Problem {
  const kind = random.pickOne([...LINE_ONLY_KINDS, 'propeller']);
  return {
    form: 'asymmetricFigure',
    prompt: {
      en: 'Which figure does not have point symmetry?',
      zh: '下列图形中，哪个不是中心对称图形？',
    },
    answer: createChoiceAnswer(
      createFlatFigure(kind),
      random
        .pickMany(LINE_AND_POINT_KINDS, 2)
        .map(other => createFlatFigure(other)),
    ),
    hint: HALF_TURN_HINT,
    steps: [DEFINITION, explainHalfTurn(kind, false)],
    slips: {
      confusedLineAndPointSymmetry: createFlatFigure(
        random.pickOne(POINT_ONLY_KINDS),
      ),
    },
  };
}

function askBothSymmetries(random: Random): Problem {
  const kind = random.pickOne(LINE_AND_POINT_KINDS);
  return {
    form: 'bothSymmetries',
    prompt: {
      en: 'Which figure has both line symmetry and point symmetry?',
      zh: '下列图形中，哪个既是轴对称图形，又是中心对称图形？',
    },
    answer: createChoiceAnswer(
      createFlatFigure(kind),
      random.pickMany(LINE_ONLY_KINDS, 2).map(other => createFlatFigure(other)),
    ),
    hint: {
      en: 'Give each figure two tests: fold it in half, and turn it upside down.',
      zh: '每个图形都试两次：对折能不能重合？倒过来是不是一样？',
    },
    steps: [
      DEFINITION,
      explainHalfTurn(kind, true),
      {
        en: 'Its left and right halves also match when folded, so it has both.',
        zh: '它左右对折也能重合，所以也是轴对称图形。',
      },
    ],
    slips: {
      confusedLineAndPointSymmetry: createFlatFigure(
        random.pickOne(POINT_ONLY_KINDS),
      ),
    },
  };
}

function askOppositePoint(random: Random): Problem {
  const point = pickGeneralPoint(random, PLANE_LIMIT);
  const image = scalePoint(point, -1);
  return {
    form: 'oppositePoint',
    prompt: {
      en: text`Which point is symmetric to ${toNamedPoint('A', point)} about the origin?`,
      zh: text`写出点${toNamedPoint('A', point)}关于原点对称的点的坐标。`,
    },
    answer: createPairAnswer(image),
    hint: {
      en: 'The origin is halfway between the two points.',
      zh: '原点是这两个点所连线段的中点。',
    },
    steps: [
      {
        en: 'Points symmetric about the origin have opposite coordinates, so change both signs.',
        zh: '两个点关于原点对称时，它们的横、纵坐标都互为相反数。',
      },
      explainImage(
        image,
        createMarkedPlane({ A: point, 'A′': image }, [
          { vertices: [point, image], isDashed: true },
        ]),
      ),
    ],
    slips: {
      reflectedInsteadOfRotating: [image[0], point[1]],
      swappedCoordinates: [image[1], image[0]],
    },
  };
}

function askCenter(random: Random): Problem {
  const offset = pickGeneralPoint(random, 3);
  const center = pickCenter(random, [offset, scalePoint(offset, -1)]);
  const [A, B] = [addPoints(center, offset), subtractPoints(center, offset)];
  return {
    form: 'center',
    prompt: {
      en: text`Points ${toNamedPoint('A', A)} and ${toNamedPoint('B', B)} are symmetric about ${math`P`}. Tap ${math`P`}.`,
      zh: text`点${toNamedPoint('A', A)}与点${toNamedPoint('B', B)}关于点${math`P`}中心对称。描出点${math`P`}。`,
    },
    diagram: createMarkedPlane({ A, B }),
    answer: createPointAnswer(center),
    hint: {
      en: 'Join the two points. Where on that segment must the center be?',
      zh: '连接这两个点，对称中心在这条线段的什么位置？',
    },
    steps: [
      {
        en: 'The center is the midpoint of the two points. Average their coordinates.',
        zh: '对称点所连线段被对称中心平分，所以求这条线段的中点。',
        equation: center.map(
          (coordinate, axisIndex) =>
            math`(${A[axisIndex]} + ${B[axisIndex]})/2 = ${coordinate}`,
        ),
      },
      {
        en: text`So the center is ${toNamedPoint('P', center)}.`,
        zh: text`所以对称中心是${toNamedPoint('P', center)}。`,
        diagram: createMarkedPlane({ A, B, P: center }, [
          { vertices: [A, B], isDashed: true },
        ]),
      },
    ],
    slips: { usedOriginAsCenter: [0, 0] },
  };
}

export function generatePointSymmetry(
  random: Random,
  _params: object,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askSymmetricFigure, askAsymmetricFigure, askOppositePoint],
    [askBothSymmetries, askCenter],
  )(random);
}
