import {
  GRADE_IDS,
  type Grade,
  type GradeId,
  type Stage,
  type StageId,
  type Topic,
} from '../types/curriculum';
import type { Language } from '../types/language';
import structure from './stages.json';
import { UNSORTED_TOPICS } from './topics';

const GRADES = structure.grades as Grade[];

export const STAGES = structure.stages as Stage[];

export function getGrade(gradeId: GradeId): Grade {
  return GRADES[GRADE_IDS.indexOf(gradeId)];
}

export function compareGrades(left: GradeId, right: GradeId): number {
  return getGrade(left).order - getGrade(right).order;
}

/** Pre-K to grade 1, who get larger targets and spoken menus. */
export function isYoungGrade(gradeId: GradeId): boolean {
  return compareGrades(gradeId, 'G1') <= 0;
}

/** In teaching order: by grade, then by difficulty. */
export const TOPICS: readonly Topic[] = [...UNSORTED_TOPICS].sort(
  (left, right) =>
    compareGrades(left.gradeId, right.gradeId) || left.order - right.order,
);

const TOPICS_BY_ID = new Map(TOPICS.map(topic => [topic.id, topic]));

/** Undefined for a stored id that the catalog no longer has. */
export function findTopic(topicId: string): Topic | undefined {
  return TOPICS_BY_ID.get(topicId);
}

export function getTopic(topicId: string): Topic {
  const topic = findTopic(topicId);
  if (!topic) {
    throw new Error(`Unknown topicId "${topicId}"`);
  }
  return topic;
}

export function listTopics(gradeId: GradeId): Topic[] {
  return TOPICS.filter(topic => topic.gradeId === gradeId);
}

export function listGradeIds(stageId: StageId): GradeId[] {
  return GRADES.filter(grade => grade.stageId === stageId).map(
    grade => grade.id,
  );
}

export function getTitle(
  { titleZh, titleEn }: Topic | Stage,
  language: Language,
): string {
  return language === 'zh' ? titleZh : titleEn;
}
