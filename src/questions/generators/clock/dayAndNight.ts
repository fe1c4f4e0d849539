import {
  capitalizeText,
  createChoiceAnswer,
  pickForLevel,
  type Bilingual,
  type Diagram,
  type GeneratorContext,
  type Problem,
  type Random,
} from '../../authoring';

const DAY_PARTS = [
  {
    name: { en: 'morning', zh: '早晨' },
    sky: { type: 'sky', view: 'risingSun' },
    fact: {
      en: 'In the morning, the sun comes up.',
      zh: '早晨，太阳刚刚升起来。',
    },
    activities: [
      { en: 'eat breakfast', zh: '吃早饭' },
      { en: 'wake up to start the day', zh: '起床迎接新的一天' },
      { en: 'say good morning', zh: '说“早上好”' },
      { en: 'change out of our pajamas', zh: '换下睡衣准备出门' },
    ],
  },
  {
    name: { en: 'noon', zh: '中午' },
    sky: { type: 'sky', view: 'highSun' },
    fact: {
      en: 'At noon, the sun is high in the sky.',
      zh: '中午，太阳高高挂在天上。',
    },
    activities: [
      { en: 'eat lunch', zh: '吃午饭' },
      { en: 'wash our hands for lunch', zh: '洗手准备吃午饭' },
    ],
  },
  {
    name: { en: 'night', zh: '晚上' },
    sky: { type: 'sky', view: 'moonAndStars' },
    fact: {
      en: 'At night, it is dark and the stars come out.',
      zh: '晚上，天黑了，星星出来了。',
    },
    activities: [
      { en: 'say good night', zh: '说“晚安”' },
      { en: 'go to bed until tomorrow', zh: '上床一觉睡到天亮' },
      { en: 'look for fireflies in the dark', zh: '能看到萤火虫一闪一闪' },
      { en: 'need a flashlight outside', zh: '出门要打手电筒' },
      { en: 'watch fireworks', zh: '看烟花' },
    ],
  },
] as const;

const MORNING_INDEX = 0;
const NIGHT_INDEX = 2;

const HINT = {
  en: 'Think about the sun. Is it coming up, high up, or gone?',
  zh: '想一想：那时太阳是刚升起、高高挂着，还是已经下山了？',
};

function createSkyAnswer(correct: Diagram): Problem['answer'] {
  return createChoiceAnswer(
    correct,
    DAY_PARTS.map(({ sky }) => sky),
  );
}

function listSkySlips(correct: Diagram): Problem['slips'] {
  const [morning, noon, night] = DAY_PARTS;
  return correct === night.sky
    ? { confusedDayAndNight: noon.sky }
    : {
        confusedMorningAndNoon: correct === noon.sky ? morning.sky : noon.sky,
        confusedDayAndNight: night.sky,
      };
}

function askNamedSky(random: Random): Problem {
  const { name, sky, fact } = random.pickOne(DAY_PARTS);
  return {
    form: 'namedSky',
    prompt: {
      en: `Tap the picture that shows ${name.en}.`,
      zh: `哪幅图是${name.zh}？点一点。`,
    },
    answer: createSkyAnswer(sky),
    hint: HINT,
    steps: [fact],
    slips: listSkySlips(sky),
  };
}

function askActivityTime(random: Random): Problem {
  const { name, sky, fact, activities } = random.pickOne(DAY_PARTS);
  const activity = random.pickOne<Bilingual>(activities);
  return {
    form: 'activityTime',
    prompt: {
      en: `When do we ${activity.en}?`,
      zh: `我们什么时候${activity.zh}？`,
    },
    answer: createSkyAnswer(sky),
    hint: HINT,
    steps: [
      {
        en: `${capitalizeText(name.en)} is when we ${activity.en}.`,
        zh: `我们${name.zh}${activity.zh}。`,
      },
      fact,
    ],
    slips: listSkySlips(sky),
  };
}

function askNextDayPart(random: Random): Problem {
  // Noon is excluded: the sunrise picture could be read as the sunset that follows it.
  const index = random.pickOne([MORNING_INDEX, NIGHT_INDEX]);
  const [current, next, previous] = [0, 1, 2].map(
    offset => DAY_PARTS[(index + offset) % DAY_PARTS.length],
  );
  return {
    form: 'nextDayPart',
    prompt: {
      en: `${capitalizeText(current.name.en)} is over. Which of these comes next?`,
      zh: `${current.name.zh}过去了，紧接着是什么时候？`,
    },
    answer: createSkyAnswer(next.sky),
    hint: {
      en: 'Tell the story of your day, from waking up to waking up again.',
      zh: '从起床开始，按顺序说一说你的一天。',
    },
    steps: [
      {
        en: 'A day goes morning, noon, night. Then a new morning comes.',
        zh: '先是早晨，再到中午，再到晚上，然后又是新的早晨。',
      },
      next.fact,
    ],
    slips: { reversedOrderOfDay: previous.sky },
  };
}

export function generateDayAndNight(
  random: Random,
  _params: unknown,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askNamedSky, askActivityTime],
    [askNextDayPart],
  )(random);
}
