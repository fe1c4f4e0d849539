import {
  createNumberAnswer,
  listRectCorners,
  math,
  namePoints,
  text,
  toQuantity,
  UNITS,
  type Problem,
  type Random,
} from '../../authoring';
import {
  createQuadraticStoryHint,
  explainQuadraticStory,
} from './quadraticStorySteps';

export function askLawnWidth(random: Random): Problem {
  const width = random.pickInteger(4, 12);
  const excess = random.pickInteger(2, 7);
  const length = width + excess;
  const area = toQuantity(width * length, UNITS.squareMeter);
  return {
    form: 'rectangleWidth',
    prompt: {
      en: text`A rectangular lawn is ${toQuantity(excess, UNITS.meter)} longer than it is wide. Its area is ${area}. How wide is it?`,
      zh: text`一块矩形草坪的长比宽多${toQuantity(excess, UNITS.meter)}，面积是${area}。它的宽是多少米？`,
    },
    diagram: {
      type: 'shape',
      points: {
        ...namePoints('abcd', listRectCorners(0, 0, length, width)),
        m: [length / 2, width / 2],
      },
      polygons: [{ vertices: 'abcd', color: 'mint' }],
      segments: [
        { ends: 'ab', label: math`x + ${excess}` },
        { ends: 'bc', label: math`x` },
      ],
      notes: [{ at: 'm', label: area }],
      size: [200, 90],
      description: {
        en: text`A rectangle is ${math`x`} wide and ${math`x + ${excess}`} long.`,
        zh: text`一个矩形，宽为${math`x`}，长为${math`x + ${excess}`}。`,
      },
    },
    answer: createNumberAnswer(width, { unit: UNITS.meter }),
    hint: createQuadraticStoryHint({
      en: 'The two sides multiply to give the area.',
      zh: '长乘宽等于面积。',
    }),
    steps: explainQuadraticStory({
      setup: {
        en: text`Let the width be ${math`x`} meters. Width times length is the area.`,
        zh: text`设宽为${math`x`}米，根据面积列方程。`,
        equation: math`x(x + ${excess}) = ${width * length}`,
      },
      root: width,
      rejectedRoot: -length,
      rejection: { en: 'A width cannot be negative', zh: '宽不能是负数' },
    }),
    slips: { keptImpossibleRoot: -length, answeredForOtherUnknown: length },
  };
}

export function askPenDepth(random: Random): Problem {
  const halfLength = random.pickInteger(3, 7);
  const depth = halfLength + random.pickInteger(1, 3);
  const length = 2 * halfLength;
  const fence = 2 * depth + length;
  // The other root, `halfLength`, needs a side of 2 × `depth` along the wall.
  const wallLength = random.pickInteger(length + 1, 2 * depth - 1);
  const [fenceQuantity, wall] = [fence, wallLength].map(meters =>
    toQuantity(meters, UNITS.meter),
  );
  const area = toQuantity(depth * length, UNITS.squareMeter);
  const overhang = (wallLength - length) / 2;
  return {
    form: 'fenceByWall',
    prompt: {
      en: text`A fence ${fenceQuantity} long makes three sides of a rectangular pen of ${area}, against a wall ${wall} long. Find ${math`x`}.`,
      zh: text`如图，一面靠墙（墙长${wall}），用${fenceQuantity}长的篱笆围成面积是${area}的矩形场地。求${math`x`}。`,
    },
    diagram: {
      type: 'shape',
      points: {
        ...namePoints('abcd', listRectCorners(0, 0, length, depth)),
        v: [-overhang, depth],
        w: [length + overhang, depth],
        m: [halfLength, depth],
      },
      segments: [
        { ends: 'vw', color: 'coral', weight: 'bold' },
        { ends: 'da', label: math`x` },
        { ends: 'ab' },
        { ends: 'bc', label: math`x` },
      ],
      notes: [
        {
          at: 'm',
          label: { en: text`wall, ${wall}`, zh: text`墙长${wall}` },
          color: 'coral',
        },
      ],
      size: [200, 85],
      description: {
        en: text`Each of the two sides that meet the wall is ${math`x`} meters long.`,
        zh: text`与墙垂直的两条边各长${math`x`}米。`,
      },
    },
    answer: createNumberAnswer(depth, { unit: UNITS.meter }),
    hint: createQuadraticStoryHint({
      en: text`After two sides of ${math`x`}, how much fence is left for the third?`,
      zh: text`围好两条长为${math`x`}的边，还剩多长的篱笆？`,
    }),
    steps: explainQuadraticStory({
      setup: {
        en: text`The side parallel to the wall is ${math`${fence} - 2x`} meters long.`,
        zh: text`与墙平行的一边长${math`(${fence} - 2x)`}米，根据面积列方程。`,
        equation: math`x(${fence} - 2x) = ${depth * length}`,
      },
      leadingCoefficient: -2,
      root: depth,
      rejectedRoot: halfLength,
      rejection: {
        en: text`With ${math`x = ${halfLength}`} the third side is ${toQuantity(2 * depth, UNITS.meter)}. That is longer than the wall`,
        zh: text`当${math`x = ${halfLength}`}时，与墙平行的一边长${2 * depth}米，超过了墙长`,
      },
    }),
    slips: { keptImpossibleRoot: halfLength, answeredForOtherUnknown: length },
  };
}

export function askCornerCut(random: Random): Problem {
  const cut = random.pickInteger(2, 4);
  const width = 2 * cut + random.pickInteger(4, 10, 2);
  const length = width + random.pickInteger(4, 10, 2);
  const [baseLength, baseWidth] = [length, width].map(side => side - 2 * cut);
  const [lengthLabel, widthLabel] = [length, width].map(side =>
    toQuantity(side, UNITS.centimeter),
  );
  const area = toQuantity(baseLength * baseWidth, UNITS.squareCentimeter);
  const rejectedRoot = (length + width) / 2 - cut;
  return {
    form: 'openBox',
    prompt: {
      en: text`Squares of side ${math`x`} are cut from the corners of a card, ${lengthLabel} by ${widthLabel}. It folds into a tray with a base of ${area}. Find ${math`x`}.`,
      zh: text`在长${lengthLabel}、宽${widthLabel}的纸板四角各剪去一个边长为${math`x`}的正方形，折成底面积是${area}的无盖纸盒。求${math`x`}。`,
    },
    diagram: {
      type: 'shape',
      points: {
        ...namePoints('abcd', listRectCorners(0, 0, length, width)),
        ...namePoints('efgh', listRectCorners(cut, cut, baseLength, baseWidth)),
        k: [0, cut],
      },
      polygons: [
        { vertices: 'abcd' },
        { vertices: 'efgh', isDashed: true, weight: 'thin' },
      ],
      regions: [0, length - cut].flatMap(left =>
        [0, width - cut].map(bottom => ({
          rings: [listRectCorners(left, bottom, cut, cut)],
          color: 'coral' as const,
        })),
      ),
      segments: [
        { ends: 'ab', label: lengthLabel },
        { ends: 'bc', label: widthLabel },
        { ends: 'ak', label: math`x`, color: 'yellow' },
      ],
      size: [200, 95],
      description: {
        en: text`A rectangle has a square of side ${math`x`} marked at each corner.`,
        zh: text`矩形的四个角上各有一个边长为${math`x`}的正方形。`,
      },
    },
    answer: createNumberAnswer(cut, { unit: UNITS.centimeter }),
    hint: createQuadraticStoryHint({
      en: text`Use ${math`x`} to write the length and width of the base.`,
      zh: text`先用含${math`x`}的式子表示盒底的长和宽。`,
    }),
    steps: explainQuadraticStory({
      setup: {
        en: text`Each side of the base is ${math`2x`} shorter than the card.`,
        zh: text`盒底的长和宽都比纸板少${math`2x`}。`,
        equation: math`(${length} - 2x)(${width} - 2x) = ${baseLength * baseWidth}`,
      },
      leadingCoefficient: 4,
      root: cut,
      rejectedRoot,
      rejection: {
        en: 'Two squares must fit across the card',
        zh: '正方形的边长要小于纸板宽的一半',
      },
    }),
    slips: { keptImpossibleRoot: rejectedRoot },
  };
}
