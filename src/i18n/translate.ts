import type { Language } from '../types/language';
import en from './locales/en.json';
import zh from './locales/zh.json';

type WithoutPlural<Key> = Key extends `${infer Base}_${'one' | 'other'}`
  ? Base
  : Key;

type KeyPaths<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string
    ? WithoutPlural<Key>
    : `${Key}.${KeyPaths<Tree[Key]>}`;
}[keyof Tree & string];

interface MessageTree {
  [key: string]: string | MessageTree | undefined;
}

export type MessageKey = KeyPaths<typeof en>;

export type MessageSlots = Record<string, string | number>;

export type Translate = (key: MessageKey, slots?: MessageSlots) => string;

const LOCALES: Record<Language, MessageTree> = { en, zh };

function findMessage(language: Language, key: string): string | undefined {
  let node: MessageTree[string] = LOCALES[language];
  for (const segment of key.split('.')) {
    node = typeof node === 'object' ? node[segment] : undefined;
  }
  return typeof node === 'string' ? node : undefined;
}

/** A `count` slot selects between the key's `_one` and `_other` messages. */
export function translateMessage(
  language: Language,
  key: MessageKey,
  slots: MessageSlots = {},
): string {
  const pluralKey = `${key}_${slots.count === 1 ? 'one' : 'other'}`;
  const message =
    findMessage(language, key) ?? findMessage(language, pluralKey) ?? key;
  return message.replace(/\{\{(\w+)\}\}/g, (_, name: string) =>
    String(slots[name]),
  );
}

export const TRANSLATORS: Record<Language, Translate> = {
  en: (key, slots) => translateMessage('en', key, slots),
  zh: (key, slots) => translateMessage('zh', key, slots),
};

export function getOtherLanguage(language: Language): Language {
  return language === 'en' ? 'zh' : 'en';
}
