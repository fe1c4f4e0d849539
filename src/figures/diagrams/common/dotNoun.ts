import type { PicturedNoun } from './counters';

export const DOT = {
  icon: 'circle',
  one: 'dot',
  other: 'dots',
  measureWord: '个',
  zh: '圆点',
} satisfies PicturedNoun;
