import type { ChalkColor, IconName } from '../types/chalk';
import type { Mode } from '../types/curriculum';

export const MODE_STYLES: Record<Mode, { icon: IconName; color: ChalkColor }> =
  {
    numberSense: { icon: 'numeric', color: 'coral' },
    arithmetic: { icon: 'plus-minus-variant', color: 'mint' },
    clock: { icon: 'clock-outline', color: 'sky' },
    money: { icon: 'cash', color: 'mint' },
    shapes: { icon: 'shape-outline', color: 'lilac' },
    measurement: { icon: 'ruler', color: 'yellow' },
    theorems: { icon: 'angle-acute', color: 'lilac' },
    algebra: { icon: 'variable', color: 'sky' },
    functions: { icon: 'chart-bell-curve-cumulative', color: 'coral' },
    statistics: { icon: 'chart-bar', color: 'yellow' },
    wordProblems: { icon: 'book-open-page-variant-outline', color: 'sky' },
  };
