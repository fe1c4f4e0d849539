import { describeDiagram } from '../../../src/figures/diagrams';
import { describeChoice } from '../../../src/questions/choices';
import {
  describeAnswer,
  getFullPrompt,
  getFullStep,
} from '../../../src/questions/questionText';
import { describeSlip } from '../../../src/questions/slips';
import { LANGUAGES } from '../../../src/types/language';
import { formatRuns } from '../../../src/wording/plainText';
import { speakLine } from '../../../src/wording/speakLine';
import { typesetLine } from '../../../src/wording/typeset';
import { getScene, listDiagrams } from './content';
import { findMissingCharacters } from './fontCoverage';

const NON_PLURALS =
  'is|was|has|as|its|this|thus|plus|minus|times|equals|gives|makes|leaves|means|goes|does|comes|becomes|stays|lies|shows|tells|needs|uses|fits|moves|gets|takes|remains|works|stands|belongs|passes|meets|crosses|appears|matches|lands|adds|ends|starts|keeps|always|sits|counts|rounds|carries|divides|satisfies|reaches|joins|holds|occurs|turns|opens|falls|rises|follows|changes|says|splits|repeats|fails';
const WRITTEN_FAULTS = {
  'float noise': /\.\d*(0{7}|9{7})\d*[1-8]\d|\de[+-]\d/,
  'adjacent signs': /[+−×÷] [+−]/,
  'a coefficient of 1': /(?<![\d.,/^_√])1[a-z](?![a-z])/,
  'a letter over 1': /\b[a-z]\/1(?![\d.,])/,
  'a programming value': /undefined|NaN|Infinity|\bnull\b|\[object/,
  'an identifier': /\b[a-z]{3,}[A-Z][a-z]{2}/,
  'a plural after 1': new RegExp(
    `(?<![\\d.,/^:−∠_]|[+−×÷=] |(?:and|or|to|by) )\\b1 (?!(?:${NON_PLURALS})\\b)[a-z]*[a-rt-z]s\\b`,
  ),
  'a hyphen for a minus sign': /(^|[ (])-\d|\d - \d/,
  'stray spacing or punctuation': / {2}|^ | $| [.,]( |$)|[.,]{2}|[。，？]{2}/,
};
const PROSE_FAULTS = {
  en: { 'Chinese in English': /[\u3000-\u9fff\uff00-\uffef]/ },
  zh: {
    'English in Chinese': /[a-z]{2}/,
    'English punctuation in Chinese': /[\u4e00-\u9fff][,.?!:;]/,
  },
};
const UNSPEAKABLE_CHARACTER =
  /[^\p{Script=Latin}\p{Script=Han} .,;:?!'’"“”()\-，。、；：？！（）]/u;
const validatedTexts = new Set();

function listTextRuns(runs) {
  return runs.flatMap(run =>
    'text' in run
      ? [run]
      : listTextRuns(
          [run.numerator, run.denominator, run.content, run.rows]
            .flat(2)
            .filter(Boolean),
        ),
  );
}

function* checkRuns(runs, language, spoken = '') {
  const written = formatRuns(runs);
  const cacheKey = language + written + spoken;
  if (validatedTexts.has(cacheKey)) {
    return;
  }
  const textRuns = listTextRuns(runs);
  const prose = textRuns
    .filter(run => run.isProse)
    .map(run => run.text)
    .join('|');
  const missingCharacters = findMissingCharacters(
    textRuns.map(run => run.text).join(''),
  );
  const faults = [
    ...Object.keys(WRITTEN_FAULTS).filter(name =>
      WRITTEN_FAULTS[name].test(written),
    ),
    ...Object.keys(PROSE_FAULTS[language]).filter(name =>
      PROSE_FAULTS[language][name].test(prose),
    ),
    ...(missingCharacters.length > 0
      ? [`no glyph for ${missingCharacters.join('')}`]
      : []),
    ...(UNSPEAKABLE_CHARACTER.test(spoken)
      ? [`raw symbol ${UNSPEAKABLE_CHARACTER.exec(spoken)} in speech`]
      : []),
  ];
  if (faults.length === 0) {
    validatedTexts.add(cacheKey);
  }
  yield* faults.map(fault => `${fault}: ${written}`);
}

function* checkSentence(sentence) {
  for (const language of LANGUAGES) {
    yield* checkRuns(
      typesetLine(sentence[language], language),
      language,
      speakLine(sentence[language], language),
    );
  }
}

export function* checkWording(question) {
  const diagrams = listDiagrams(question);
  const sentences = [
    getFullPrompt(question),
    question.hint,
    describeAnswer(question),
    ...question.steps.map(getFullStep),
    ...question.slips.map(({ id }) => describeSlip(id).feedback),
    ...(question.answer.choices ?? []).map(describeChoice),
    ...diagrams.map(describeDiagram),
  ];
  for (const sentence of sentences) {
    yield* checkSentence(sentence);
  }
  for (const language of LANGUAGES) {
    const labels = diagrams
      .flatMap(diagram => getScene(diagram, language).elements)
      .filter(({ kind }) => kind === 'label');
    for (const { runs } of labels) {
      yield* checkRuns(runs, language);
    }
  }
}
