export const GRADE_IDS = [
  'PreK',
  'K',
  'G1',
  'G2',
  'G3',
  'G4',
  'G5',
  'G6',
  'G7',
  'G8',
  'G9',
] as const;

export const MODES = [
  'numberSense',
  'arithmetic',
  'clock',
  'money',
  'shapes',
  'measurement',
  'theorems',
  'algebra',
  'functions',
  'statistics',
  'wordProblems',
] as const;

export type GradeId = (typeof GRADE_IDS)[number];

export type Mode = (typeof MODES)[number];

export type StageId = 'preschool' | 'elementary' | 'middle';

export type Level = 'easy' | 'full';

export interface Stage {
  id: StageId;
  titleZh: string;
  titleEn: string;
  order: number;
}

export interface Grade {
  id: GradeId;
  stageId: StageId;
  order: number;
}

export interface Topic {
  id: string;
  gradeId: GradeId;
  /** Teaching order within the grade. */
  order: number;
  mode: Mode;
  difficulty: number;
  titleZh: string;
  titleEn: string;
  generatorKey: string;
  params: Record<string, unknown>;
  /** Overrides `params` at the easy level. */
  easyParams?: Record<string, unknown>;
  ccss: string[];
  pep: string[];
}
