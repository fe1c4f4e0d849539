// Rebuilds assets/fonts. Usage: npm run fonts -- [path to LXGWWenKai-Bold.ttf]
// Without the path, the Chinese font is left as it is.
import { readFileSync, writeFileSync } from 'node:fs';
import { createFont } from 'fonteditor-core';
import subsetFont from 'subset-font';
import {
  listIconNames,
  readSourceText,
  toIconCharacter,
} from './support/sourceText';

const GOOGLE_FONTS = 'node_modules/@expo-google-fonts';
const LATIN_ASCENT = 1.17;
const LATIN_DESCENT = 0.34;
const LATIN_SYMBOLS = '–—‘’“”…−≠≤≥≈π′″\u2060';
const CHINESE_SYMBOLS =
  '，。、；：？！（）《》【】“”‘’…—～·∠△⊥∥⊙□○≌≅∽∴∵√Δ①②③④⑤⑥→←↑↓′″';

function getCharacterRange(first, last) {
  const codePoints = Array.from(
    { length: last - first + 1 },
    (_, offset) => first + offset,
  );
  return String.fromCodePoint(...codePoints);
}

/** GB 2312 level 1, so that most learner names render in the chalk font. */
function getCommonChineseCharacters() {
  const bytes = [];
  for (let row = 0xb0; row <= 0xd7; row++) {
    for (let cell = 0xa1; cell <= 0xfe; cell++) {
      bytes.push(row, cell);
    }
  }
  return new TextDecoder('gbk').decode(Uint8Array.from(bytes));
}

/** Skipping layout closure drops contextual alternates, so a digit has one shape. */
function createSubset(sourcePath, characters) {
  return subsetFont(
    readFileSync(sourcePath),
    [...new Set(characters)].join(''),
    {
      targetFormat: 'truetype',
      noLayoutClosure: true,
    },
  );
}

/** Equal line metrics keep mixed fonts on one baseline. `glyphScale` evens out their x-heights. */
function matchLatinMetrics({ head, hhea, 'OS/2': os2 }, glyphScale) {
  head.unitsPerEm = Math.round(head.unitsPerEm / glyphScale);
  const ascent = Math.round(LATIN_ASCENT * head.unitsPerEm);
  const descent = Math.round(LATIN_DESCENT * head.unitsPerEm);
  Object.assign(hhea, { ascent, descent: -descent, lineGap: 0 });
  Object.assign(os2, {
    sTypoAscender: ascent,
    sTypoDescender: -descent,
    sTypoLineGap: 0,
    usWinAscent: ascent,
    usWinDescent: descent,
  });
}

/** The font is renamed, because the OFL forbids a modified font from using its reserved names. */
function deriveFont(buffer, postScriptName, glyphScale = 1) {
  const font = createFont(buffer, { type: 'ttf', hinting: false });
  matchLatinMetrics(font.get(), glyphScale);
  const { name } = font.get();
  font.get().name = {
    copyright: name.copyright,
    version: name.version,
    fontFamily: postScriptName,
    fontSubFamily: 'Regular',
    uniqueSubFamily: postScriptName,
    fullName: postScriptName,
    postScriptName,
  };
  return font.write({ type: 'ttf', toBuffer: true });
}

const [chineseFontPath] = process.argv.slice(2);

const latinCharacters =
  getCharacterRange(0x20, 0x17f) +
  getCharacterRange(0x1cd, 0x1dc) +
  LATIN_SYMBOLS;
const sourceText = readSourceText();
const chineseCharacters =
  getCommonChineseCharacters() +
  CHINESE_SYMBOLS +
  sourceText.replace(/[ -~]/g, '');

const fonts = {
  'PlaypenSans-Regular': await createSubset(
    `${GOOGLE_FONTS}/playpen-sans/400Regular/PlaypenSans_400Regular.ttf`,
    latinCharacters,
  ),
  'PlaypenSans-SemiBold': await createSubset(
    `${GOOGLE_FONTS}/playpen-sans/600SemiBold/PlaypenSans_600SemiBold.ttf`,
    latinCharacters,
  ),
  'ChalktrailMath-Italic': deriveFont(
    await createSubset(
      `${GOOGLE_FONTS}/stix-two-text/500Medium_Italic/STIXTwoText_500Medium_Italic.ttf`,
      getCharacterRange(0x61, 0x7a) + 'αβθI',
    ),
    'ChalktrailMath-Italic',
    1.2,
  ),
  ...(chineseFontPath && {
    'ChalktrailKai-Bold': deriveFont(
      await createSubset(chineseFontPath, chineseCharacters),
      'ChalktrailKai-Bold',
    ),
  }),
  MaterialDesignIcons: await createSubset(
    'node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf',
    listIconNames(sourceText).map(toIconCharacter),
  ),
};

for (const [postScriptName, buffer] of Object.entries(fonts)) {
  writeFileSync(`assets/fonts/${postScriptName}.ttf`, buffer);
  console.log(`${postScriptName}.ttf: ${Math.round(buffer.length / 1024)} KB`);
}
