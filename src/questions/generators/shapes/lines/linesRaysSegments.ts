import {
  describeStraightFigure,
  type StraightFigureDiagram,
} from '../../../../figures/diagrams/shapes/straightFigure';
import {
  createChoiceAnswer,
  createNumberAnswer,
  joinAsList,
  joinSentences,
  joinValues,
  math,
  pickForLevel,
  Random,
  sumNumbers,
  text,
  type GeneratorContext,
  type Problem,
} from '../../../authoring';
import { pickOthers } from '../selection';

/** `extensions` says whether the figure continues past its first and its second point. */
const FIGURE_KINDS = [
  {
    name: { en: 'segment', zh: '线段' },
    extensions: [false, false],
    rule: {
      en: 'A segment has two endpoints, so it can be measured.',
      zh: '线段有两个端点，可以量出长度。',
    },
    arrows: { en: 'no arrows', zh: '两端都没有箭头' },
  },
  {
    name: { en: 'ray', zh: '射线' },
    extensions: [false, true],
    rule: {
      en: 'A ray has one endpoint and goes on forever in one direction.',
      zh: '射线只有一个端点，向一端无限延伸。',
    },
    arrows: { en: 'an arrow at just one end', zh: '只有一端有箭头' },
  },
  {
    name: { en: 'line', zh: '直线' },
    extensions: [true, true],
    rule: {
      en: 'A line has no endpoints and goes on forever in both directions.',
      zh: '直线没有端点，向两端无限延伸。',
    },
    arrows: { en: 'arrows at both ends', zh: '两端都有箭头' },
  },
];
const [SEGMENT, RAY, LINE] = FIGURE_KINDS;

type FigureKind = typeof SEGMENT;

const CLUES = [
  {
    kind: SEGMENT,
    en: 'Which figure has two endpoints?',
    zh: '哪种图形有两个端点？',
  },
  {
    kind: SEGMENT,
    en: 'Which figure has a length that can be measured?',
    zh: '哪种图形可以量出长度？',
  },
  {
    kind: SEGMENT,
    en: 'A string is pulled tight between two nails. Which figure is it most like?',
    zh: '两颗钉子之间拉紧的一根线，可以看成什么？',
  },
  {
    kind: RAY,
    en: 'Which figure has exactly one endpoint?',
    zh: '哪种图形只有一个端点？',
  },
  {
    kind: RAY,
    en: 'A laser beam shines out into space. Which figure is it most like?',
    zh: '射向太空的一束激光，可以看成什么？',
  },
  {
    kind: RAY,
    en: 'A segment is extended forever past just one end. What does it become?',
    zh: '把线段向一端无限延伸，得到什么？',
  },
  {
    kind: LINE,
    en: 'Which figure has no endpoints?',
    zh: '哪种图形没有端点？',
  },
  {
    kind: LINE,
    en: 'A segment is extended forever past both ends. What does it become?',
    zh: '把线段向两端无限延伸，得到什么？',
  },
];

const ARROW_RULE = {
  en: 'An arrow shows that a figure keeps going.',
  zh: '箭头表示可以向这一端一直延伸。',
};

const ENDPOINT_HINT = {
  en: 'Think about each end: does it stop, or go on forever?',
  zh: '想一想它的两端：是到此为止，还是无限延伸？',
};

function pickPointNames(random: Random): string {
  return random.pickOne(['AB', 'CD', 'MN', 'PQ', 'EF']);
}

function pickFigure(
  random: Random,
  names: string,
  extensions: boolean[],
): StraightFigureDiagram {
  return {
    type: 'straightFigure',
    points: random.shuffleItems(
      extensions.map((isExtended, index) => ({
        name: names[index],
        isExtended,
      })),
    ),
    rotation: random.pickInteger(-20, 20, 10),
  };
}

function createNamingProblem(kind: FigureKind) {
  return {
    answer: createChoiceAnswer(
      kind.name,
      FIGURE_KINDS.map(({ name }) => name),
    ),
    hint: ENDPOINT_HINT,
    steps: [
      kind.rule,
      {
        en: `That fits here, so it is a ${kind.name.en}.`,
        zh: `正好符合，所以是${kind.name.zh}。`,
      },
    ],
    slips: { calledAnyStraightFigureLine: LINE.name },
  };
}

function askName(random: Random): Problem {
  const kind = random.pickOne(FIGURE_KINDS);
  const naming = createNamingProblem(kind);
  return {
    form: 'name',
    prompt: { en: 'What is this figure?', zh: '图中画的是什么？' },
    diagram: pickFigure(random, pickPointNames(random), kind.extensions),
    ...naming,
    hint: joinSentences([ARROW_RULE, ENDPOINT_HINT]),
    steps: [
      joinSentences([
        ARROW_RULE,
        {
          en: `This one has ${kind.arrows.en}.`,
          zh: `图中${kind.arrows.zh}。`,
        },
      ]),
      ...naming.steps,
    ],
    identity: `name ${kind.name.en}`,
  };
}

function askFromClue(random: Random): Problem {
  const { kind, ...prompt } = random.pickOne(CLUES);
  return { form: 'fromClue', prompt, ...createNamingProblem(kind) };
}

function askPicture(random: Random): Problem {
  const kind = random.pickOne([SEGMENT, RAY, RAY, LINE]);
  const names = pickPointNames(random);
  const pickOption = (extensions: boolean[]) => ({
    ...pickFigure(random, names, extensions),
    isSmall: true,
  });
  const correct = pickOption(kind.extensions);
  const reversedRay = pickOption([true, false]);
  const path = describeStraightFigure(correct);
  return {
    form: 'picture',
    prompt: {
      en: text`Which picture shows ${kind.name.en} ${math`${names}`}?`,
      zh: text`哪幅图画的是${kind.name.zh}${math`${names}`}？`,
    },
    answer: createChoiceAnswer(correct, [
      reversedRay,
      ...pickOthers(random, FIGURE_KINDS, kind).map(({ extensions }) =>
        pickOption(extensions),
      ),
    ]),
    hint: ENDPOINT_HINT,
    steps: [
      kind.rule,
      ...(kind === RAY
        ? [
            {
              en: 'The first letter of a ray names its endpoint.',
              zh: '表示射线时，端点的字母写在前面。',
            },
          ]
        : []),
      {
        en: text`Look for ${path.en}.`,
        zh: text`要找的是${path.zh}。`,
      },
    ],
    slips: { reversedRayName: kind === RAY ? reversedRay : undefined },
    identity: `picture ${kind.name.en} ${names}`,
  };
}

function askSegmentCount(random: Random): Problem {
  const names = [...'ABCDE'.slice(0, random.pickInteger(3, 5))];
  const groups = names
    .slice(0, -1)
    .map((start, index) =>
      names.slice(index + 1).map(end => math`${start + end}`),
    );
  const counts = groups.map(group => group.length);
  const total = sumNumbers(counts);
  return {
    form: 'segmentCount',
    prompt: {
      en: 'How many different segments have two of these points as endpoints?',
      zh: '数一数，图中一共有几条线段？',
    },
    diagram: {
      type: 'dividedSegment',
      positions: Object.fromEntries(
        names.map((name, index) => [
          name,
          3 * index + random.pickInteger(0, 1),
        ]),
      ),
    },
    answer: createNumberAnswer(total),
    hint: {
      en: 'Count the segments that start at the first point, then at the second, and so on. Long ones count too.',
      zh: '从左往右，先数从第一个点出发的，再数从第二个点出发的。别漏掉长的线段。',
    },
    steps: [
      ...groups.map(joinAsList).map((group, index) => ({
        en: text`Going right from ${math`${names[index]}`}: ${group.en}.`,
        zh: text`从点${math`${names[index]}`}往右：${group.zh}。`,
      })),
      {
        en: 'Add them up.',
        zh: '把条数加起来。',
        equation: math`${joinValues(counts, '+')} = ${total}`,
      },
    ],
    slips: { countedOnlyShortSegments: names.length - 1 },
    identity: `count ${names.length}`,
  };
}

export function generateLinesRaysSegments(
  random: Random,
  _params: object,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askName, askFromClue],
    [askPicture, askPicture, askSegmentCount],
  )(random);
}
