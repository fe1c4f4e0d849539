import type { Value } from '../../../math/expression';
import type { Bilingual } from '../../../types/language';
import {
  addArticle,
  capitalizeText,
  joinAsList,
  text,
  type Sentence,
} from '../../../wording/text';

/** "A rectangle: length 8 cm, width 5 cm." */
export function describeMeasures(
  figureName: Bilingual,
  measures: readonly { name: Bilingual; value: Value }[],
): Sentence {
  const list = joinAsList(
    measures.map(({ name, value }) => ({
      en: text`${name.en} ${value}`,
      zh: text`${name.zh}${value}`,
    })),
  );
  return {
    en: text`${capitalizeText(addArticle(figureName.en))}: ${list.en}.`,
    zh: text`一个${figureName.zh}：${list.zh}。`,
  };
}
