import { openSync } from 'fontkit';
import { FONTS } from '../../../src/config/theme';
import { splitFontRuns } from '../../../src/wording/fontRuns';

function readCharacters(postScriptName) {
  return new Set(
    openSync(`assets/fonts/${postScriptName}.ttf`).characterSet.map(codePoint =>
      String.fromCodePoint(codePoint),
    ),
  );
}

const LATIN_CHARACTERS = readCharacters(FONTS.regular);
const CHINESE_CHARACTERS = readCharacters(FONTS.chinese);

/** The characters of `text` that the font chosen for them lacks. */
export function findMissingCharacters(text) {
  return splitFontRuns(text).flatMap(run =>
    [...run.text].filter(
      character =>
        !(run.isChineseFont ? CHINESE_CHARACTERS : LATIN_CHARACTERS).has(
          character,
        ),
    ),
  );
}
