import {
  createChoiceAnswer,
  joinSentences,
  pickForLevel,
  Random,
  type Bilingual,
  type GeneratorContext,
  type Problem,
  type ShapeDiagram,
} from '../../../authoring';
import { createUnletteredFigure } from '../unletteredFigure';
import {
  createHeightPlan,
  createStackViewChoice,
  pickStack,
  pickUnpicturedStack,
  type StackParams,
} from './cubeStacks';
import { createSolidFigure, getKindName } from './solidCatalog';
import {
  constructView,
  createViewChoice,
  getViewName,
  listBasicViews,
  SOLID_VIEWS,
  type SolidViews,
} from './solidViews';

const VIEWPOINTS = ['front', 'left', 'top'] as const;

const VIEW_TITLES = {
  front: { en: 'front view', zh: '主视图' },
  left: { en: 'left view', zh: '左视图' },
  top: { en: 'top view', zh: '俯视图' },
};

const VIEW_SPACING = 4.4;

const POINT_LIGHTS = [
  { en: 'a street lamp', zh: '路灯' },
  { en: 'a candle', zh: '蜡烛' },
  { en: 'a desk lamp', zh: '台灯' },
  { en: 'a bare light bulb', zh: '白炽灯泡' },
];

function createThreeViewsFigure(views: SolidViews): ShapeDiagram {
  const panels = VIEWPOINTS.map((viewpoint, index) =>
    constructView(views[viewpoint], [index * VIEW_SPACING, 0]),
  );
  return createUnletteredFigure({
    polygons: panels.flatMap(({ polygons }) => polygons),
    segments: panels.flatMap(({ segments }) => segments),
    dots: panels.flatMap(({ dots }) => dots),
    notes: VIEWPOINTS.map((viewpoint, index) => ({
      at: [index * VIEW_SPACING, -2.4],
      label: VIEW_TITLES[viewpoint],
      color: 'dim',
    })),
    size: [260, 110],
    description: joinSentences(
      VIEWPOINTS.map(viewpoint => describeView(views, viewpoint)),
    ),
  });
}

function describeView(
  views: SolidViews,
  viewpoint: keyof typeof VIEW_TITLES,
): Bilingual {
  const [title, name] = [VIEW_TITLES[viewpoint], getViewName(views[viewpoint])];
  return {
    en: `The ${title.en} is ${name.en}.`,
    zh: `${title.zh}是${name.zh}。`,
  };
}

function askSolid(random: Random): Problem {
  const [views, ...others] = random.shuffleItems(SOLID_VIEWS);
  const name = getKindName(views.kind);
  // A cube is a cuboid, so that name is never offered against one.
  const distractors = others.filter(
    ({ kind }) => !(views.kind === 'cube' && kind === 'cuboid'),
  );
  const partialMatch = distractors.find(other =>
    VIEWPOINTS.some(viewpoint => other[viewpoint] === views[viewpoint]),
  );
  return {
    form: 'solid',
    prompt: {
      en: 'Which solid has these three views?',
      zh: '一个几何体的三视图如图所示，它是什么几何体？',
    },
    diagram: createThreeViewsFigure(views),
    answer: createChoiceAnswer(
      name,
      distractors.map(({ kind }) => getKindName(kind)),
    ),
    hint: {
      en: 'The top view shows the base. The other two show whether the solid comes to a point.',
      zh: '由俯视图想底面的形状，由主视图和左视图判断是柱体、锥体还是球。',
    },
    steps: [
      joinSentences(
        VIEWPOINTS.map(viewpoint => describeView(views, viewpoint)),
      ),
      {
        en: `Only the ${name.en} fits all three.`,
        zh: `三个视图都符合的只有${name.zh}。`,
        diagram: createSolidFigure(views.kind),
      },
    ],
    slips: { usedOnlyOneView: partialMatch && getKindName(partialMatch.kind) },
  };
}

function askViewOfSolid(random: Random): Problem {
  const viewpoint = random.pickOne(VIEWPOINTS);
  const title = VIEW_TITLES[viewpoint];
  // Prisms and pyramids are drawn turned, and a cuboid's depth is foreshortened, so those views cannot be read.
  const views = random.pickOne(
    listBasicViews().filter(
      ({ kind }) => kind !== 'cuboid' || viewpoint !== 'left',
    ),
  );
  const name = getKindName(views.kind);
  return {
    form: 'viewOfSolid',
    prompt: {
      en: `Which is the ${title.en} of this ${name.en}?`,
      zh: `这个${name.zh}的${title.zh}是哪一个？`,
    },
    ...createViewChoice(views, viewpoint),
  };
}

function askViewOfStack(random: Random, params: StackParams): Problem {
  const heights = pickStack(random, params);
  const viewpoint = random.pickOne(VIEWPOINTS);
  const title = VIEW_TITLES[viewpoint];
  return {
    form: 'viewOfStack',
    prompt: {
      en: `Which is the ${title.en} of this solid?`,
      zh: `这个几何体的${title.zh}是哪一个？`,
    },
    diagram: { type: 'cubeStack', heights },
    ...createStackViewChoice(random, heights, viewpoint, params),
  };
}

function askViewFromPlan(random: Random, params: StackParams): Problem {
  const heights = pickUnpicturedStack(random, params);
  const viewpoint = random.pickOne(['front', 'left']);
  const title = VIEW_TITLES[viewpoint];
  return {
    form: 'viewFromPlan',
    prompt: {
      en: `This top view gives the cubes in each stack, with the front row at the bottom. Which is the ${title.en}?`,
      zh: `如图是几何体的俯视图，数字表示该位置小正方体的个数。它的${title.zh}是哪一个？`,
    },
    diagram: createHeightPlan(heights),
    ...createStackViewChoice(random, heights, viewpoint, params),
    hint: {
      en: 'Along each line of sight, only the largest number matters.',
      zh: '沿着视线的方向看，每一条线上只需要看最大的数。',
    },
  };
}

function askParallelProjection(random: Random): Problem {
  return {
    form: 'parallelProjection',
    prompt: {
      en: 'Which light casts a shadow that is a parallel projection?',
      zh: '下列哪种光源形成的投影是平行投影？',
    },
    answer: createChoiceAnswer(
      { en: 'the noon sun', zh: '太阳' },
      random.shuffleItems(POINT_LIGHTS),
    ),
    hint: {
      en: 'Do the rays spread out from a nearby point, or arrive side by side?',
      zh: '想一想：光线是从附近的一点发散出来的，还是互相平行的？',
    },
    steps: [
      {
        en: 'Rays that spread from a nearby point make a central projection.',
        zh: '由同一点发出的光线形成的投影是中心投影。',
      },
      {
        en: 'The sun is so far away that its rays are parallel. They make a parallel projection.',
        zh: '太阳光线可以看成平行光线，形成的投影是平行投影。',
      },
    ],
  };
}

export function generateThreeViews(
  random: Random,
  params: StackParams,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askSolid, askViewOfSolid, askViewOfStack],
    [askViewFromPlan, askViewFromPlan, askParallelProjection],
  )(random, params);
}
