import {
  createRange,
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
import { pickSurvey } from './surveys';

interface Params {
  maxCount: number;
  categoryCount: number;
}

const GRAPH_STYLES = [
  {
    createDiagram: createSurveyBarChart,
    hint: {
      en: 'Find each bar you need by its name. Which number is level with its top?',
      zh: '先按名称找到直条，再看它的顶端对着几。',
    },
    method: {
      en: 'Follow the top of a bar across to the numbers.',
      zh: '从直条的顶端向左看，读出对着的数。',
    },
  },
  {
    createDiagram: createSurveyPictureGraph,
    hint: {
      en: 'Find each row you need by its name, and count its stars.',
      zh: '先按名称找到那一行，再数一数星星。',
    },
    method: {
      en: 'Each star is one student, so count the stars.',
      zh: '一颗星星表示一人，有几颗就是几人。',
    },
  },
];

export function generatePictureAndBarGraphs(
  random: Random,
  { maxCount, categoryCount }: Params,
  context: GeneratorContext,
): Problem {
  const survey = pickSurvey(
    random,
    random.pickMany(createRange(1, maxCount), categoryCount),
  );
  const { createDiagram, hint, method } = random.pickOne(GRAPH_STYLES);
  return askAboutSurvey(
    random,
    {
      survey,
      diagram: createDiagram(survey, 1),
      hint,
      explainReading: entries => [method, explainCounts(entries)],
    },
    context,
  );
}
