import { readFileSync } from 'node:fs';
import { createFont } from 'fonteditor-core';
import { toIconCharacter } from '../../../scripts/support/sourceText';
import { FONTS } from '../../../src/config/theme';
import { splitFontRuns } from '../../../src/wording/fontRuns';

function readCharacters(postScriptName) {
  // The subset skips parsing the outlines; the character map is still read whole.
  const { cmap } = createFont(
    readFileSync(`assets/fonts/${postScriptName}.ttf`),
    { type: 'ttf', subset: [0x20] },
  ).get();
  return new Set(
    Object.keys(cmap).map(codePoint => String.fromCodePoint(codePoint)),
  );
}

const LATIN_CHARACTERS = readCharacters(FONTS.regular);
const CHINESE_CHARACTERS = readCharacters(FONTS.chinese);
const ICON_CHARACTERS = readCharacters(FONTS.icons);

export function findMissingIcons(iconNames) {
  return iconNames.filter(name => !ICON_CHARACTERS.has(toIconCharacter(name)));
}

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
