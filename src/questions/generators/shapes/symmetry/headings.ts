import { wrapNumber, type Bilingual } from '../../../authoring';

const HEADINGS = [
  { en: 'right', zh: '右' },
  { en: 'up', zh: '上' },
  { en: 'left', zh: '左' },
  { en: 'down', zh: '下' },
];

/** `quarterTurns` counts counterclockwise from the right, and wraps around. */
export function getHeading(quarterTurns: number): Bilingual {
  return HEADINGS[wrapNumber(quarterTurns, HEADINGS.length)];
}
