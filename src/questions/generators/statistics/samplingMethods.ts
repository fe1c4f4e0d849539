import {
  createChoiceAnswer,
  createNumberAnswer,
  math,
  pickForLevel,
  text,
  type GeneratorContext,
  type Problem,
  type Random,
  type Sentence,
} from '../../authoring';
import { CENSUS_TASKS, SAMPLING_TASKS, STUDIES } from './samplingScenarios';

const METHODS = [
  {
    form: 'needsCensus',
    method: { en: 'a full census instead of a sample', zh: '全面调查' },
    tasks: CENSUS_TASKS,
  },
  {
    form: 'needsSample',
    method: { en: 'a sample', zh: '抽样调查' },
    tasks: SAMPLING_TASKS,
  },
];
const SAMPLE_STORIES: ((
  population: number,
  groupCount: number,
  groupSize: number,
) => Sentence)[] = [
  (population, groupCount, groupSize) => ({
    en: text`To study the eyesight of ${population} students, a nurse picks ${groupCount} classes and tests ${groupSize} students from each.`,
    zh: text`为了解${population}名学生的视力，校医抽取了${groupCount}个班，每班检查${groupSize}人。`,
  }),
  (population, groupCount, groupSize) => ({
    en: text`To check a batch of ${population} batteries, an inspector opens ${groupCount} boxes and tests ${groupSize} batteries from each.`,
    zh: text`为检测${population}节电池的质量，质检员打开${groupCount}箱，每箱抽测${groupSize}节。`,
  }),
  (population, groupCount, groupSize) => ({
    en: text`To study the heights of ${population} young trees, a ranger picks ${groupCount} plots and measures ${groupSize} trees in each.`,
    zh: text`为了解${population}棵树苗的高度，护林员选了${groupCount}块地，每块测量${groupSize}棵。`,
  }),
];

function askFairSample(random: Random): Problem {
  const { subject, fairSample, biasedSamples } = random.pickOne(STUDIES);
  return {
    form: 'fairSample',
    prompt: {
      en: `You want to know ${subject.en}. Which sample is best?`,
      zh: `要了解${subject.zh}，哪种抽样方法最合理？`,
    },
    answer: createChoiceAnswer(fairSample, biasedSamples),
    hint: {
      en: 'For each sample, ask who or what could never be picked.',
      zh: '想一想：每种方法会不会漏掉某一类对象？',
    },
    steps: [
      {
        en: 'A fair sample gives every member of the population a chance to be picked.',
        zh: '样本要有代表性，总体中的每个个体都应有机会被抽到。',
      },
      {
        en: `Only “${fairSample.en}” does that. The others favor one part of the population.`,
        zh: `只有“${fairSample.zh}”能做到，其他方法都偏向某一部分。`,
      },
    ],
    slips: { choseBiasedSample: biasedSamples[0] },
  };
}

function askSurveyMethod(random: Random): Problem {
  const [{ form, method, tasks }, other] = random.shuffleItems(METHODS);
  const { name, reason } = random.pickOne(tasks);
  const distractors = random.pickMany(other.tasks, 3).map(task => task.name);
  return {
    form,
    prompt: {
      en: `Which job is best done with ${method.en}?`,
      zh: `下列调查中，最适合采用${method.zh}的是哪一项？`,
    },
    answer: createChoiceAnswer(name, distractors),
    hint: {
      en: 'Could you check every one? Would you need to? Would checking ruin it?',
      zh: '想一想：能不能逐一调查？有没有必要？调查有没有破坏性？',
    },
    steps: [
      {
        en: 'Use a census for a small group or when none can be missed. Use a sample when the group is huge or testing ruins it.',
        zh: '范围小或不容遗漏时用全面调查；范围很大或有破坏性时用抽样调查。',
      },
      {
        en: `“${name.en}” fits, because ${reason.en}.`,
        zh: `“${name.zh}”${reason.zh}，适合${method.zh}。`,
      },
    ],
    slips: { confusedCensusWithSample: distractors[0] },
  };
}

function askSampleSize(random: Random): Problem {
  const [population, groupCount, groupSize] = [
    random.pickInteger(800, 3000, 200),
    random.pickInteger(4, 9),
    random.pickInteger(10, 25, 5),
  ];
  const story = random.pickOne(SAMPLE_STORIES)(
    population,
    groupCount,
    groupSize,
  );
  return {
    form: 'sampleSize',
    prompt: {
      en: text`${story.en} What is the sample size?`,
      zh: text`${story.zh}样本容量是多少？`,
    },
    answer: createNumberAnswer(groupCount * groupSize),
    hint: {
      en: 'The sample is only the part that is actually checked.',
      zh: '样本容量是样本中个体的数目。',
    },
    steps: [
      {
        en: text`The population has ${population} members, but only some are checked.`,
        zh: text`总体中有${population}个个体，被抽到的那部分才是样本。`,
      },
      {
        en: 'Count the ones that are checked.',
        zh: '算出被抽到的个体数。',
        equation: math`${groupCount} × ${groupSize} = ${groupCount * groupSize}`,
      },
    ],
    slips: { confusedSampleWithPopulation: population },
    identity: `sampleSize:${groupCount}:${groupSize}`,
  };
}

export function generateSamplingMethods(
  random: Random,
  _params: object,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askFairSample, askSurveyMethod],
    [askSampleSize],
  )(random);
}
