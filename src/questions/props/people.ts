import type { Expression } from '../../math/expression';
import type { Random } from '../../math/random';

export interface Person {
  /** Interpolates into either language. */
  name: Expression;
  /** "she" or "he". */
  subject: string;
  /** "her" or "his". */
  possessive: string;
  /** 她 or 他. */
  pronounZh: string;
}

const GIRL = { subject: 'she', possessive: 'her', pronounZh: '她' };
const BOY = { subject: 'he', possessive: 'his', pronounZh: '他' };
const CHILDREN = [
  { en: 'Mia', zh: '小米', ...GIRL },
  { en: 'Lily', zh: '丽丽', ...GIRL },
  { en: 'Anna', zh: '安安', ...GIRL },
  { en: 'Mei', zh: '小梅', ...GIRL },
  { en: 'Nina', zh: '妮妮', ...GIRL },
  { en: 'Leo', zh: '乐乐', ...BOY },
  { en: 'Kai', zh: '小凯', ...BOY },
  { en: 'Ming', zh: '小明', ...BOY },
  { en: 'Ben', zh: '贝贝', ...BOY },
  { en: 'Tom', zh: '涛涛', ...BOY },
];

/** Distinct children for a story. */
export function pickPeople(random: Random, count: number): Person[] {
  return random.pickMany(CHILDREN, count).map(({ en, zh, ...pronouns }) => ({
    name: { kind: 'word', written: { en, zh }, isName: true },
    ...pronouns,
  }));
}
