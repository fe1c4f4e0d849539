import { listTopics, TOPICS } from '../../src/curriculum/catalog';
import { listPepUnitTitles } from '../../src/curriculum/standards';
import { TRANSLATORS } from '../../src/i18n/translate';
import {
  GRADE_IDS,
  type GradeId,
  type Topic,
} from '../../src/types/curriculum';

export const CURRICULUM_PAGE_PATH = 'docs/curriculum.md';

const INTRODUCTION = `# Curriculum

Chalktrail has ${TOPICS.length} topics, listed here in teaching order. Difficulty runs from 1 to 5 within each grade. \`npm run curriculum\` writes this page from \`src/curriculum/\`; to change it, see [Adding a topic](adding-a-topic.md).

The Common Core and 人教版 tags are model-labelled. A tag means that the topic practices part of that standard or unit; where a standard asks a pupil to draw, build or explain, the topic only asks them to recognize or compute. The K–8 Common Core codes come from easypublish/EasyPublish. The unit titles are those of the 2012 edition, from public transcriptions that include wuwangzhang1216/ChinaTextbookStudyFree.`;

function formatRow(topic: Topic): string {
  const { id, titleEn, titleZh, mode, difficulty, ccss } = topic;
  const cells = [
    titleEn,
    titleZh,
    TRANSLATORS.en(`modes.${mode}`),
    difficulty,
    ccss.join(', '),
    listPepUnitTitles(topic).join('、'),
    `\`${id}\``,
  ];
  return `| ${cells.join(' | ')} |`;
}

function formatGrade(gradeId: GradeId): string {
  return [
    `## ${TRANSLATORS.en(`grades.${gradeId}`)} · ${TRANSLATORS.zh(`grades.${gradeId}`)}`,
    '',
    '| Topic | 专题 | Mode | Difficulty | Common Core | 人教版 | Id |',
    '| --- | --- | --- | --- | --- | --- | --- |',
    ...listTopics(gradeId).map(formatRow),
  ].join('\n');
}

export function createCurriculumPage(): string {
  return `${[INTRODUCTION, ...GRADE_IDS.map(formatGrade)].join('\n\n')}\n`;
}
