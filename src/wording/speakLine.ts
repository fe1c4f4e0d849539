import { readWholeNumber, type Expression } from '../math/expression';
import type { Language } from '../types/language';
import { spellDecimal } from './numerals';
import { speakExpression } from './speakExpression';
import { listParts, type Line } from './text';

const MEASURE_WORD_START =
  /^\s*(?:[个只条张本支根块颗朵辆架件份组排行列层倍位名人天周岁米元角步格段盒袋箱杯瓶碗盘棵种对双把头匹枚页票场局圈堆束捆筐台艘座粒片面边道项笔套节顶克吨升秒万亿千]|年(?!级)|次(?![方幂项])|小[时格段]|大格|分钟|厘米|分米|毫[米升]|平方|立方|美[元分])/;

/** "the exterior angle ∠ACD" says "angle" once. */
const REPEATED_SHAPE_NAME =
  /(angle|triangle|circle|arc|三角形|角|弧) ?\1(?= [A-Z])/g;

/** Spells the digits left in a line; Chinese says 两 for a 2 that counts something. */
function spellNumbers(words: string, language: Language): string {
  return words.replace(
    /\d+(?:,\d{3})*(?:\.\d+)?/g,
    (digits, offset: number) => {
      const isCountOfTwo =
        language === 'zh' &&
        digits === '2' &&
        !/第\s*$/.test(words.slice(0, offset)) &&
        MEASURE_WORD_START.test(words.slice(offset + 1));
      return isCountOfTwo
        ? '两'
        : spellDecimal(digits.replace(/,/g, ''), language);
    },
  );
}

function normalizeSpacing(words: string): string {
  return words
    .replace(/\s+/g, ' ')
    .replace(/ (?=[.,;:?!)，。、；：？！）]|-|['’]s\b)/g, '')
    .replace(
      /([\u3000-\u9fff\uff00-\uffef]) (?=[\u3000-\u9fff\uff00-\uffef])/g,
      '$1',
    )
    .trim();
}

/** The line as a speech engine should receive it: words and punctuation only. */
export function speakLine(line: Line | Expression, language: Language): string {
  const words = listParts(line).map(part => {
    if (typeof part === 'string') {
      return part;
    }
    // A bare integer stays in digits until the text after it is known.
    const spoken = String(
      readWholeNumber(part) ?? speakExpression(part, language),
    ).trim();
    return language === 'zh' ? ` ${spoken} ` : spoken;
  });
  return normalizeSpacing(spellNumbers(words.join(''), language)).replace(
    REPEATED_SHAPE_NAME,
    '$1',
  );
}
