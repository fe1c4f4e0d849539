import { TALLY_GROUP_SIZE } from '../../../figures/diagrams/statistics/tallyChart';
import {
  createRange,
  text,
  type GeneratorContext,
  type Problem,
  type Random,
  type Step,
} from '../../authoring';
import { createSumEquation } from './dataSets';
import { askAboutSurvey, explainCounts } from './surveyQuestions';
import { pickSurvey, toHeading, type SurveyEntry } from './surveys';

interface Params {
  maxCount: number;
}

function countBundles(count: number): number {
  return Math.floor(count / TALLY_GROUP_SIZE);
}

function explainTally(entry: SurveyEntry): Step {
  const groupSizes = createRange(0, entry.count - 1, TALLY_GROUP_SIZE).map(
    start => Math.min(TALLY_GROUP_SIZE, entry.count - start),
  );
  return {
    ...explainCounts([entry]),
    equation: groupSizes.length > 1 ? createSumEquation(groupSizes) : undefined,
  };
}

export function generateTallyCharts(
  random: Random,
  { maxCount }: Params,
  context: GeneratorContext,
): Problem {
  const survey = pickSurvey(
    random,
    random.pickMany(createRange(3, maxCount), context.level === 'easy' ? 3 : 4),
  );
  return askAboutSurvey(
    random,
    {
      survey,
      diagram: {
        type: 'tallyChart',
        title: survey.title,
        rows: survey.entries.map(({ name, count }) => ({
          name: toHeading(name),
          count,
        })),
      },
      hint: {
        en: 'Count the crossed bundles by fives. Then count on the single marks.',
        zh: '先五个五个地数完整的“正”字，再接着数剩下的笔画。',
      },
      explainReading: entries => [
        {
          en: text`Each mark is one student, so a crossed bundle is ${TALLY_GROUP_SIZE}.`,
          zh: text`一画表示一人，一个“正”字表示${TALLY_GROUP_SIZE}人。`,
        },
        ...entries.map(explainTally),
      ],
      listMisreadings: solve => ({
        countedTallyBundleAsFour: solve(count => count - countBundles(count)),
        countedTallyBundleAsOne: solve(
          count => countBundles(count) + (count % TALLY_GROUP_SIZE),
        ),
      }),
    },
    context,
  );
}
