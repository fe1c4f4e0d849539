import {
  isNumeral,
  listChildren,
  listNodes,
  type Expression,
} from '../math/expression';
import { toFloat } from '../math/rational';
import { speakLine } from './speakLine';
import { listParts, type Line } from './text';

const MAX_SPELLED_VALUE = 999_999;
/** Two lines on the narrowest phone. */
const MAX_LINE_LENGTH = 84;
const SEPARATOR = ' · ';

function findNumerals(node: Expression): Expression[] {
  if (node.kind === 'power') {
    return findNumerals(node.base);
  }
  // In −1.5x the sign belongs to the coefficient.
  if (node.kind === 'signed' && node.operand.kind === 'operation') {
    const { left, right } = node.operand;
    return [{ ...node, operand: left }, right].flatMap(findNumerals);
  }
  const isPercent =
    node.kind === 'suffix' && node.symbol === '%' && isNumeral(node.operand);
  const isReadAsOneNumber =
    isNumeral(node) ||
    isPercent ||
    node.kind === 'money' ||
    node.kind === 'time';
  return isReadAsOneNumber ? [node] : listChildren(node).flatMap(findNumerals);
}

function isWithinRange(numeral: Expression): boolean {
  return listNodes(numeral).every(
    node => node.kind !== 'number' || toFloat(node.value) <= MAX_SPELLED_VALUE,
  );
}

/** The English words for the distinct numbers of a line, as "one third · two fifths". */
export function createWordLine(line: Line | Expression): string {
  const words = listParts(line)
    .flatMap(part => (typeof part === 'string' ? [] : findNumerals(part)))
    .filter(isWithinRange)
    .map(numeral => speakLine(numeral, 'en'));
  let wordLine = '';
  for (const word of new Set(words)) {
    const extended = wordLine === '' ? word : wordLine + SEPARATOR + word;
    if (extended.length > MAX_LINE_LENGTH) {
      break;
    }
    wordLine = extended;
  }
  return wordLine;
}
