import {
  AVATAR_COLORS,
  type AvatarColor,
  type Learner,
} from '../types/records';

export const MAX_NAME_LENGTH = 20;

export type LearnerDetails = Pick<Learner, 'name' | 'grade' | 'language'>;

/** Zero-width spaces at the ends, which pasted text often has, are trimmed too. */
export function normalizeName(name: string): string {
  return name
    .normalize('NFC')
    .replace(/^[\s\u200b]+/, '')
    .replace(/\u200b+$/, '')
    .trimEnd();
}

/** Counts code points, so that 𠮷 is one character. */
export function countNameCharacters(name: string): number {
  return [...normalizeName(name)].length;
}

export function findNameProblem(name: string): 'empty' | 'tooLong' | undefined {
  const characterCount = countNameCharacters(name);
  if (characterCount === 0) {
    return 'empty';
  }
  return characterCount > MAX_NAME_LENGTH ? 'tooLong' : undefined;
}

function findLeastUsedColor(learners: readonly Learner[]): AvatarColor {
  const countUses = (color: AvatarColor) =>
    learners.filter(({ avatarColor }) => avatarColor === color).length;
  return AVATAR_COLORS.reduce((leastUsed, color) =>
    countUses(color) < countUses(leastUsed) ? color : leastUsed,
  );
}

export function createLearner(
  id: string,
  { name, grade, language }: LearnerDetails,
  others: readonly Learner[],
  now: Date,
): Learner {
  return {
    id,
    name: normalizeName(name),
    grade,
    language,
    voiceOn: true,
    speechRate: 1,
    numberWords: true,
    bothLanguages: false,
    avatarColor: findLeastUsedColor(others),
    createdAt: now.toISOString(),
    lastTopicId: null,
  };
}
