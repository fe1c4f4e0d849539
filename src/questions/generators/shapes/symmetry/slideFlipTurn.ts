import {
  createChoiceAnswer,
  findBounds,
  joinSentences,
  pickForLevel,
  Random,
  rotatePoint,
  type Bilingual,
  type ChalkColor,
  type GeneratorContext,
  type Point,
  type Problem,
  type ShapeDiagram,
} from '../../../authoring';
import { createOutlineFigure } from '../flat/flatFigures';
import { FLAT_SHAPES } from '../flat/flatShapes';
import { constructOutline, type FlatKind } from '../flat/outlines';
import {
  createUnletteredFigure,
  fillOutline,
  translateOutline,
} from '../unletteredFigure';
import { getHeading } from './headings';

type Motion = 'slide' | 'flip' | 'turn';

const MOTIONS: readonly Motion[] = ['slide', 'flip', 'turn'];

const MOTION_NAMES = {
  slide: { en: 'slide', zh: '平移' },
  flip: { en: 'flip', zh: '轴对称' },
  turn: { en: 'turn', zh: '旋转' },
};

const MOTION_RULES = {
  slide: {
    en: 'In a slide, a thing moves in a straight line and keeps facing the same way.',
    zh: '平移时，物体沿直线移动，朝向不变。',
  },
  flip: {
    en: 'A flip makes a mirror image: the two sides change places.',
    zh: '轴对称就像照镜子：沿一条直线翻折，两边正好重合。',
  },
  turn: {
    en: 'In a turn, a thing goes around a point and faces a new way.',
    zh: '旋转时，物体绕着一个点转动，朝向改变。',
  },
};

const EVERYDAY_REASON = {
  en: 'That is what happens here',
  zh: '这里正是这样',
};

const PICTURED_REASONS = {
  slide: {
    en: 'The two shapes face exactly the same way',
    zh: '两个图形的朝向完全一样，只是位置变了',
  },
  flip: {
    en: 'Folding the picture down the middle makes the two shapes match',
    zh: '沿着正中间对折，两个图形能完全重合',
  },
  turn: {
    en: 'The blue shape can spin into place without being flipped over',
    zh: '蓝色图形不用翻面，转一转就能和黄色图形重合',
  },
};

const EVERYDAY_MOTIONS: Record<Motion, Bilingual[]> = {
  slide: [
    { en: 'A drawer is pulled straight out.', zh: '把抽屉直直地拉出来。' },
    { en: 'An elevator goes up.', zh: '电梯直直地往上升。' },
    { en: 'A flag is raised up its pole.', zh: '旗子沿着旗杆升起。' },
    {
      en: 'A box rides along a straight conveyor belt.',
      zh: '箱子在笔直的传送带上移动。',
    },
    {
      en: 'A bead is pushed along an abacus rod.',
      zh: '把算盘上的珠子往上拨。',
    },
  ],
  flip: [
    { en: 'A mountain is reflected in a lake.', zh: '大山在湖面上映出倒影。' },
    {
      en: 'Wet paint on folded paper prints a second butterfly wing.',
      zh: '把纸对折，印出蝴蝶的另一只翅膀。',
    },
    {
      en: 'A left hand looks like a right hand in a mirror.',
      zh: '左手在镜子里看起来像右手。',
    },
  ],
  turn: [
    { en: 'The blades of a fan are moving.', zh: '电风扇的叶片在动。' },
    { en: 'The minute hand of a clock is moving.', zh: '钟面上的分针在走。' },
    { en: 'A pinwheel moves in the wind.', zh: '风吹动风车的叶片。' },
    { en: 'A driver moves the steering wheel.', zh: '司机在打方向盘。' },
    {
      en: 'The propeller of a parked plane starts up.',
      zh: '停着的飞机开动了螺旋桨。',
    },
  ],
};

/** These have no symmetry, so no image can come from two different motions. */
const ASYMMETRIC_KINDS: readonly FlatKind[] = ['flag', 'boot', 'rightTriangle'];

const MOTION_HINT = {
  en: 'Does it face the same way, go around a point, or look like a mirror image?',
  zh: '想一想：它是朝向不变，是绕着一个点转，还是像照镜子？',
};

/** The shape is turned counterclockwise, then mirrored left to right. */
interface Pose {
  kind: FlatKind;
  quarterTurns: number;
  isFlipped: boolean;
}

function applyMotion(pose: Pose, motion: Motion): Pose {
  return {
    kind: pose.kind,
    quarterTurns: pose.quarterTurns + (motion === 'turn' ? 1 : 0),
    isFlipped: pose.isFlipped !== (motion === 'flip'),
  };
}

/** Centered on the origin, with its longer dimension 1. */
function constructPose({ kind, quarterTurns, isFlipped }: Pose): Point[] {
  const outline = constructOutline(kind).map(point =>
    rotatePoint(point, 90 * quarterTurns),
  );
  const { left, right, top, bottom } = findBounds(outline);
  const extent = Math.max(right - left, bottom - top);
  return outline.map(([x, y]) => [
    ((x - (left + right) / 2) * (isFlipped ? -1 : 1)) / extent,
    (y - (top + bottom) / 2) / extent,
  ]);
}

function describePose({ kind, quarterTurns, isFlipped }: Pose): Bilingual {
  const { name } = FLAT_SHAPES[kind];
  const [tip, top] = [quarterTurns, quarterTurns + 1].map(heading =>
    getHeading(isFlipped ? 2 - heading : heading),
  );
  return {
    en: `a ${name.en} with its top facing ${top.en} and its tip facing ${tip.en}`,
    zh: `顶部朝${top.zh}、尖头朝${tip.zh}的${name.zh}`,
  };
}

function pickPose(random: Random): Pose {
  return {
    kind: random.pickOne(ASYMMETRIC_KINDS),
    quarterTurns: random.pickOne([0, 0, 1, 2, 3]),
    isFlipped: random.pickBoolean(),
  };
}

function createMotionFigure(pose: Pose, motion: Motion): ShapeDiagram {
  const image = applyMotion(pose, motion);
  const [before, after] = [describePose(pose), describePose(image)];
  return createUnletteredFigure({
    polygons: [
      fillOutline(constructPose(pose), 'sky'),
      fillOutline(translateOutline(constructPose(image), [1.45, 0]), 'yellow'),
    ],
    size: [230, 96],
    description: {
      en: `Blue: ${before.en}. Yellow: ${after.en}.`,
      zh: `蓝色是${before.zh}，黄色是${after.zh}。`,
    },
  });
}

function createNamingProblem(motion: Motion, reason: Bilingual) {
  const name = MOTION_NAMES[motion];
  return {
    answer: createChoiceAnswer(name, Object.values(MOTION_NAMES)),
    hint: MOTION_HINT,
    steps: [
      MOTION_RULES[motion],
      {
        en: `${reason.en}, so it is a ${name.en}.`,
        zh: `${reason.zh}，所以是${name.zh}。`,
      },
    ],
    slips: {
      confusedFlipAndTurn:
        motion === 'slide'
          ? undefined
          : MOTION_NAMES[motion === 'flip' ? 'turn' : 'flip'],
    },
  };
}

function askEverydayMotion(random: Random, motion: Motion): Problem {
  return {
    form: 'everydayMotion',
    prompt: joinSentences([
      random.pickOne(EVERYDAY_MOTIONS[motion]),
      { en: 'Is that like a slide, a flip or a turn?', zh: '这属于哪种现象？' },
    ]),
    ...createNamingProblem(motion, EVERYDAY_REASON),
  };
}

function askPicturedMotion(random: Random, motion: Motion): Problem {
  return {
    form: 'picturedMotion',
    prompt: {
      en: 'Which move takes the blue shape onto the yellow shape?',
      zh: '蓝色图形经过怎样的运动，能和黄色图形重合？',
    },
    diagram: createMotionFigure(pickPose(random), motion),
    ...createNamingProblem(motion, PICTURED_REASONS[motion]),
  };
}

function askImage(random: Random, motion: Motion): Problem {
  const pose = pickPose(random);
  const name = MOTION_NAMES[motion];
  const createPoseFigure = (shown: Pose, color: ChalkColor) =>
    createOutlineFigure(constructPose(shown), describePose(shown), {
      color,
      size: [66, 66],
    });
  const createOption = (option: Motion) =>
    createPoseFigure(applyMotion(pose, option), 'yellow');
  return {
    form: 'image',
    prompt: {
      en: `Which picture shows this shape after one ${name.en}?`,
      zh: `这个图形经过一次${name.zh}，能得到哪个图形？`,
    },
    diagram: createPoseFigure(pose, 'sky'),
    answer: createChoiceAnswer(createOption(motion), MOTIONS.map(createOption)),
    hint: MOTION_RULES[motion],
    steps: [
      MOTION_RULES[motion],
      {
        en: `Here is the shape before and after the ${name.en}.`,
        zh: `${name.zh}前后的图形是这样的。`,
        diagram: createMotionFigure(pose, motion),
      },
    ],
  };
}

export function generateSlideFlipTurn(
  random: Random,
  _params: object,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askEverydayMotion, askPicturedMotion],
    [askImage],
  )(random, random.pickOne(MOTIONS));
}
