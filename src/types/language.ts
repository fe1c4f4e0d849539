export const LANGUAGES = ['zh', 'en'] as const;

export type Language = (typeof LANGUAGES)[number];

export type Bilingual<Content = string> = Readonly<Record<Language, Content>>;

export type Currency = 'CNY' | 'USD';
