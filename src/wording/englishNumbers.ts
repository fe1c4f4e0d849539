const ONES = (
  'zero one two three four five six seven eight nine ten eleven twelve ' +
  'thirteen fourteen fifteen sixteen seventeen eighteen nineteen'
).split(' ');
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const SCALES = [
  { size: 1e15, name: 'quadrillion' },
  { size: 1e12, name: 'trillion' },
  { size: 1e9, name: 'billion' },
  { size: 1e6, name: 'million' },
  { size: 1e3, name: 'thousand' },
  { size: 100, name: 'hundred' },
];
const IRREGULAR_ORDINALS: Record<string, string> = {
  one: 'first',
  two: 'second',
  three: 'third',
  five: 'fifth',
  eight: 'eighth',
  nine: 'ninth',
  twelve: 'twelfth',
};

/** US style: "negative", hyphenated tens and no "and". */
export function integerInEnglish(value: number): string {
  if (value < 0) {
    return `negative ${integerInEnglish(-value)}`;
  }
  const scale = SCALES.find(({ size }) => value >= size);
  if (scale) {
    const leading = `${integerInEnglish(Math.floor(value / scale.size))} ${scale.name}`;
    const remainder = value % scale.size;
    return remainder === 0
      ? leading
      : `${leading} ${integerInEnglish(remainder)}`;
  }
  if (value < 20) {
    return ONES[value];
  }
  const tens = TENS[Math.floor(value / 10) - 2];
  return value % 10 === 0 ? tens : `${tens}-${ONES[value % 10]}`;
}

export function spellEnglishOrdinal(position: number): string {
  return integerInEnglish(position).replace(
    /[a-z]+$/,
    lastWord =>
      IRREGULAR_ORDINALS[lastWord] ?? `${lastWord.replace(/y$/, 'ie')}th`,
  );
}

export function spellEnglishFraction(
  numerator: number,
  denominator: number,
): string {
  const count = integerInEnglish(numerator);
  if (denominator === 2) {
    return `${count} ${numerator === 1 ? 'half' : 'halves'}`;
  }
  const isPowerOfTen = /^10+$/.test(String(denominator));
  if (denominator < 2 || (denominator > 100 && !isPowerOfTen)) {
    return `${count} over ${integerInEnglish(denominator)}`;
  }
  const part = spellEnglishOrdinal(denominator).replace(/^one /, '');
  return `${count} ${part}${numerator === 1 ? '' : 's'}`;
}
