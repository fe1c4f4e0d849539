import { wrapNumber, type Bilingual, type Point } from '../../../authoring';

/** Clockwise from north, in steps of 45°. Each `offset` has y pointing north. */
const COMPASS_POINTS: readonly {
  name: Bilingual;
  mapSide: Bilingual;
  offset: Point;
}[] = [
  {
    name: { en: 'north', zh: '北' },
    mapSide: { en: 'straight up', zh: '正上方' },
    offset: [0, 1],
  },
  {
    name: { en: 'northeast', zh: '东北' },
    mapSide: { en: 'up and to the right', zh: '右上方' },
    offset: [1, 1],
  },
  {
    name: { en: 'east', zh: '东' },
    mapSide: { en: 'to the right', zh: '正右方' },
    offset: [1, 0],
  },
  {
    name: { en: 'southeast', zh: '东南' },
    mapSide: { en: 'down and to the right', zh: '右下方' },
    offset: [1, -1],
  },
  {
    name: { en: 'south', zh: '南' },
    mapSide: { en: 'straight down', zh: '正下方' },
    offset: [0, -1],
  },
  {
    name: { en: 'southwest', zh: '西南' },
    mapSide: { en: 'down and to the left', zh: '左下方' },
    offset: [-1, -1],
  },
  {
    name: { en: 'west', zh: '西' },
    mapSide: { en: 'to the left', zh: '正左方' },
    offset: [-1, 0],
  },
  {
    name: { en: 'northwest', zh: '西北' },
    mapSide: { en: 'up and to the left', zh: '左上方' },
    offset: [-1, 1],
  },
];

/** `heading` counts eighths of a turn clockwise from north, and wraps around. */
export function getCompassPoint(heading: number) {
  return COMPASS_POINTS[wrapNumber(heading, COMPASS_POINTS.length)];
}

export function getHeadingName(heading: number): Bilingual {
  return getCompassPoint(heading).name;
}

export function abbreviateHeading(heading: number): Bilingual {
  const { en, zh } = getHeadingName(heading);
  return { en: en[0].toUpperCase(), zh };
}
