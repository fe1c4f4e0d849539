import {
  createNumberAnswer,
  createRange,
  math,
  OBJECTS,
  omitChineseNoun,
  text,
  type GeneratorContext,
  type Problem,
  type Random,
} from '../../authoring';
import {
  askAboutSurvey,
  createSurveyBarChart,
  createSurveyPictureGraph,
  explainCounts,
} from './surveyQuestions';
import { pickSurvey, type Survey } from './surveys';

interface Params {
  scales: number[];
}

const GRAPH_STYLES = [
  { createDiagram: createSurveyBarChart, mark: { en: 'grid step', zh: '格' } },
  {
    createDiagram: createSurveyPictureGraph,
    mark: { en: 'star', zh: '颗星星' },
  },
];

function askSymbolCount({ title, entries }: Survey, scale: number): Problem {
  const [{ name, count }, ...shownEntries] = entries;
  return {
    form: 'symbolCount',
    prompt: {
      en: text`Another ${count} students chose ${name.en}. How many stars should their new row have?`,
      zh: text`还有${count}人选${name.zh}。给他们添上一行，应该画几颗星星？`,
    },
    diagram: createSurveyPictureGraph({ title, entries: shownEntries }, scale),
    answer: createNumberAnswer(count / scale, {
      unit: omitChineseNoun(OBJECTS.star),
      form: 'integer',
    }),
    hint: {
      en: 'Read the key under the graph. How many groups of that size can you make?',
      zh: '先看每颗星星表示几人，再想这些人能分成这样的几组。',
    },
    steps: [
      {
        en: text`Draw one star for every ${scale} students.`,
        zh: text`每${scale}人画一颗星星。`,
      },
      {
        en: text`Find how many groups of ${scale} are in ${count}.`,
        zh: text`求${count}里面有几个${scale}，用除法。`,
        equation: math`${count} ÷ ${scale} = ${count / scale}`,
      },
    ],
    slips: { ignoredGraphScale: count },
  };
}

export function generateScaledGraphs(
  random: Random,
  { scales }: Params,
  context: GeneratorContext,
): Problem {
  const scale = random.pickOne(scales);
  const survey = pickSurvey(
    random,
    random.pickMany(createRange(2 * scale, 7 * scale, scale), 4),
  );
  if (context.level === 'full' && random.pickBoolean(0.2)) {
    return askSymbolCount(survey, scale);
  }
  const { createDiagram, mark } = random.pickOne(GRAPH_STYLES);
  return askAboutSurvey(
    random,
    {
      survey,
      diagram: createDiagram(survey, scale),
      hint: {
        en: `First find how many students each ${mark.en} stands for.`,
        zh: `先看清每${mark.zh}表示几人。`,
      },
      explainReading: entries => [
        {
          en: text`Each ${mark.en} stands for ${scale} students, so multiply by ${scale}.`,
          zh: text`每${mark.zh}表示${scale}人，有几${mark.zh}就是几个${scale}。`,
        },
        {
          ...explainCounts(entries),
          equation: entries.map(
            ({ count }) => math`${count / scale} × ${scale} = ${count}`,
          ),
        },
      ],
      listMisreadings: solve => ({
        ignoredGraphScale: solve(count => count / scale),
      }),
    },
    context,
  );
}
