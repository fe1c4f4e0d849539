import type { PicturedNoun } from '../../../figures/diagrams/common/counters';
import { Random, type Diagram } from '../../authoring';

/** The items that are not in `excluded`, in random order. */
export function pickOthers<Item>(
  random: Random,
  items: readonly Item[],
  ...excluded: (Item | undefined)[]
): Item[] {
  return random.shuffleItems(items.filter(item => !excluded.includes(item)));
}

export function toPicture(noun: PicturedNoun): Diagram {
  return { type: 'picture', noun };
}
