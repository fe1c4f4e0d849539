import type { PicturedNoun } from '../../../figures/diagrams/common/counters';
import { Random, type Diagram, type GeneratorContext } from '../../authoring';

/** Picks among `easyForms`, and at the full level among `harderForms` too. */
export function pickForm<Form>(
  random: Random,
  level: GeneratorContext['level'],
  easyForms: readonly Form[],
  harderForms: readonly Form[],
): Form {
  return random.pickOne(
    level === 'easy' ? easyForms : [...easyForms, ...harderForms],
  );
}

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
