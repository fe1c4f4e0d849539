const DIGITS = '零一二三四五六七八九';
const SCALES = [
  { size: 1e8, name: '亿' },
  { size: 1e4, name: '万' },
  { size: 1e3, name: '千' },
  { size: 100, name: '百' },
  { size: 10, name: '十' },
];

function spellMagnitude(value: number): string {
  const scale = SCALES.find(({ size }) => value >= size);
  if (!scale) {
    return DIGITS[value];
  }
  const count = Math.floor(value / scale.size);
  const leading =
    (count === 2 && scale.size >= 1000 ? '两' : spellMagnitude(count)) +
    scale.name;
  const remainder = value % scale.size;
  if (remainder === 0) {
    return leading;
  }
  const hasInnerZero = remainder < scale.size / 10;
  return leading + (hasInnerZero ? '零' : '') + spellMagnitude(remainder);
}

/** As read aloud: groups of four digits, inner zeros as one 零, and 两 before 千, 万 and 亿. */
export function integerInChinese(value: number): string {
  const magnitude = spellMagnitude(Math.abs(value)).replace(/^一十/, '十');
  return value < 0 ? `负${magnitude}` : magnitude;
}
