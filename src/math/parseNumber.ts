import { createRational, type Rational } from './rational';

/** Any 15-digit integer is a safe integer. */
const MAX_DIGIT_COUNT = 15;
const DECIMAL = String.raw`\d+\.?\d*|\.\d+`;
const NUMBER_PATTERN = new RegExp(
  String.raw`^([+-]?) ?(?:(\d+) (?=\d+ ?/))?(${DECIMAL})(?: ?/ ?([+-]?)(${DECIMAL}))?$`,
);
const GROUPED_INTEGER = /(^|[^\d.,])([1-9]\d{0,2}(?:,\d{3})+)(?![\d,])/g;

function normalizeText(text: string): string {
  return text
    .replace(/(\d)([¼-¾⅐-⅞])/g, '$1 $2')
    .replace(/[¼-¾⅐-⅞！-～]/g, character => character.normalize('NFKC'))
    .replace(/[−–—]/g, '-')
    .replace(/。/g, '.')
    .replace(/⁄/g, '/')
    .replace(
      GROUPED_INTEGER,
      (_, prefix: string, digits: string) => prefix + digits.replace(/,/g, ''),
    )
    .replace(/\s+/g, ' ')
    .trim();
}

function parseDecimal(text: string): { digits: number; scale: number } {
  const [whole, fraction = ''] = text.split('.');
  return { digits: Number(whole + fraction), scale: 10 ** fraction.length };
}

/**
 * Parses an integer, decimal, fraction or mixed number ("2 1/3").
 * Returns null for incomplete text, a zero denominator or more than 15 digits.
 */
export function parseNumber(text: string): Rational | null {
  const normalized = normalizeText(text);
  const match = NUMBER_PATTERN.exec(normalized);
  if (!match || normalized.replace(/\D/g, '').length > MAX_DIGIT_COUNT) {
    return null;
  }
  const [, sign, whole = '0', dividendText, divisorSign, divisorText = '1'] =
    match;
  const dividend = parseDecimal(dividendText);
  const divisor = parseDecimal(divisorText);
  if (divisor.digits === 0) {
    return null;
  }
  const denominator = divisor.digits * dividend.scale;
  const magnitude =
    Number(whole) * denominator + dividend.digits * divisor.scale;
  const isNegative = (sign === '-') !== (divisorSign === '-');
  return createRational(isNegative ? -magnitude : magnitude, denominator);
}
