import { toMoney } from '../../../math/values';
import type { ChalkColor } from '../../../types/chalk';
import type { Currency, Language } from '../../../types/language';
import { joinSentences, text, type Sentence } from '../../../wording/text';
import {
  drawDot,
  drawGlyph,
  drawLabel,
  drawPolygon,
  translateElements,
} from '../../draw';
import { createScene, type Scene, type SceneElement } from '../../scene';
import type { PicturedNoun } from '../common/counters';

export interface PricedItem {
  noun: PicturedNoun;
  cents: number;
}

/** One or two things for sale, each beside its price tag. */
export interface PriceTagsDiagram {
  type: 'priceTags';
  currency: Currency;
  items: PricedItem[];
}

const ITEM_COLORS: ChalkColor[] = ['sky', 'coral'];
const ICON_SIZE = 48;
const ROW_PITCH = 52;
const TAG_TIP_X = 32;
const LABEL_X = 58;
const TAG_HALF_HEIGHT = 19;

function drawItem(
  { noun, cents }: PricedItem,
  color: ChalkColor,
  currency: Currency,
  language: Language,
): SceneElement[] {
  const label = drawLabel(toMoney(cents, currency), [LABEL_X, 0], language, {
    fontSize: 20,
    align: 'left',
  });
  const [left, right] = [LABEL_X - 8, LABEL_X + label.width + 10];
  return [
    drawGlyph(noun.icon, [0, 0], ICON_SIZE, { color }),
    drawPolygon(
      [
        [TAG_TIP_X, 0],
        [left, -TAG_HALF_HEIGHT],
        [right, -TAG_HALF_HEIGHT],
        [right, TAG_HALF_HEIGHT],
        [left, TAG_HALF_HEIGHT],
      ],
      { color },
    ),
    drawDot([TAG_TIP_X + 13, 0], color, 2.5),
    label,
  ];
}

export function drawPriceTags(
  { items, currency }: PriceTagsDiagram,
  language: Language,
): Scene {
  return createScene(
    items.flatMap((item, index) =>
      translateElements(
        drawItem(item, ITEM_COLORS[index], currency, language),
        [0, index * ROW_PITCH],
      ),
    ),
  );
}

export function describePriceTags({
  items,
  currency,
}: PriceTagsDiagram): Sentence {
  return joinSentences(
    items.map(({ noun, cents }) => ({
      en: text`The ${noun.one} is marked ${toMoney(cents, currency)}.`,
      zh: text`${noun.zh}的标价是${toMoney(cents, currency)}。`,
    })),
  );
}
