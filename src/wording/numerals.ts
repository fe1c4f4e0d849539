import type { Expression, ExpressionOf } from '../math/expression';
import { toWord } from '../math/values';
import type { Language } from '../types/language';
import { integerInChinese } from './chineseNumbers';
import { integerInEnglish } from './englishNumbers';

/** The digits of a number node, without grouping: "1250.50". */
export function formatDigits({
  value,
  places,
}: ExpressionOf<'number'>): string {
  const digits = String(
    value.numerator * (10 ** places / value.denominator),
  ).padStart(places + 1, '0');
  return places === 0
    ? digits
    : `${digits.slice(0, -places)}.${digits.slice(-places)}`;
}

/** English groups thousands with commas; Chinese uses no separator. */
export function groupDigits(digits: string, language: Language): string {
  return language === 'zh'
    ? digits
    : digits.replace(/^\d{4,}/, whole =>
        whole.replace(/\B(?=(\d{3})+$)/g, ','),
      );
}

export function spellInteger(value: number, language: Language): string {
  return language === 'zh' ? integerInChinese(value) : integerInEnglish(value);
}

export function spellEachDigit(digits: string, language: Language): string {
  return [...digits]
    .map(digit => spellInteger(Number(digit), language))
    .join(language === 'zh' ? '' : ' ');
}

/** Spells "3.14" as "three point one four" or "三点一四". */
export function spellDecimal(digits: string, language: Language): string {
  const [whole, fraction] = digits.split('.');
  const wholeWords = spellInteger(Number(whole), language);
  if (fraction === undefined) {
    return wholeWords;
  }
  return (
    wholeWords +
    (language === 'zh' ? '点' : ' point ') +
    spellEachDigit(fraction, language)
  );
}

/** An integer written out in words in both languages. */
export function toNumberWords(value: number): Expression {
  return toWord({ en: integerInEnglish(value), zh: integerInChinese(value) });
}

/** A code, written without grouping and spoken one digit at a time. */
export function toDigitString(digits: string): Expression {
  return toWord(digits, {
    en: spellEachDigit(digits, 'en'),
    zh: spellEachDigit(digits, 'zh'),
  });
}
