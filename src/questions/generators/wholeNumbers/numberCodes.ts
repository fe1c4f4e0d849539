import {
  createChoiceAnswer,
  createNumberAnswer,
  joinAsList,
  joinSentences,
  text,
  toDigitString,
  type Expression,
  type GeneratorContext,
  type Problem,
  type Random,
  type Sentence,
  type Step,
} from '../../authoring';
import { CODE_SCHEMES, type CodeField, type CodeScheme } from './codeSchemes';

const FIELD_LENGTH = 2;
const HINT = {
  en: 'Cut the code into pairs of digits. Each pair tells one thing.',
  zh: '把编码每两位分成一段，每一段表示一项信息。',
};

function formatField(value: number): string {
  return String(value).padStart(FIELD_LENGTH, '0');
}

function toCode(values: readonly number[]): Expression {
  return toDigitString(values.map(formatField).join(''));
}

function describeScheme({ name, fields }: CodeScheme): Sentence {
  const [first, second, third] = fields.map(field => field.name);
  return {
    en: `A ${name.en} gives the ${first.en}, ${second.en} and ${third.en} in that order, with two digits each.`,
    zh: `${name.zh}依次表示${first.zh}、${second.zh}和${third.zh}，每项各占两位。`,
  };
}

function describeField({ name }: CodeField, value: number): Sentence {
  return { en: text`${name.en} ${value}`, zh: text`${name.zh}是${value}` };
}

function explainFields(
  { fields }: CodeScheme,
  values: readonly number[],
): Step {
  return {
    en: 'Each part takes two digits. A one-digit number gets a zero in front.',
    zh: '每项占两位，不满两位的在前面补零。',
    diagram: {
      type: 'table',
      headers: 'row',
      rows: [
        fields.map(({ name }) => name),
        values.map(value => toCode([value])),
      ],
    },
  };
}

function listReorderedCodes([
  first,
  second,
  third,
]: readonly number[]): Expression[] {
  return [
    [second, third, first],
    [third, first, second],
  ].map(toCode);
}

function askField(
  random: Random,
  scheme: CodeScheme,
  values: number[],
): Problem {
  const index = random.pickInteger(0, values.length - 1);
  const { name } = scheme.fields[index];
  return {
    form: 'readField',
    prompt: joinSentences([
      describeScheme(scheme),
      {
        en: `What is the ${name.en} number here?`,
        zh: `这个编码中的${name.zh}是多少？`,
      },
    ]),
    display: toCode(values),
    answer: createNumberAnswer(values[index]),
    hint: HINT,
    steps: [
      explainFields(scheme, values),
      {
        en: text`The ${name.en} number is ${values[index]}.`,
        zh: text`${name.zh}是${values[index]}。`,
      },
    ],
    slips: { mixedUpCodeParts: values[(index + 1) % values.length] },
  };
}

function askCode(
  random: Random,
  scheme: CodeScheme,
  values: number[],
): Problem {
  const [first, second, third] = values;
  const facts = joinAsList(
    scheme.fields.map((field, index) => describeField(field, values[index])),
  );
  const paddedOnRight = toDigitString(
    values.map(value => String(value).padEnd(FIELD_LENGTH, '0')).join(''),
  );
  return {
    form: 'buildCode',
    prompt: joinSentences([
      describeScheme(scheme),
      {
        en: text`Which is the code for ${facts.en}?`,
        zh: text`${facts.zh}，编码是哪一个？`,
      },
    ]),
    answer: createChoiceAnswer(toCode(values), [
      paddedOnRight,
      ...listReorderedCodes(values),
    ]),
    hint: {
      en: 'Write the parts in order, and make each one two digits long.',
      zh: '按顺序写出每一项，每项都要写满两位。',
    },
    steps: [
      explainFields(scheme, values),
      {
        en: text`Join the parts in order: ${toCode(values)}.`,
        zh: text`按顺序连起来是${toCode(values)}。`,
      },
    ],
    slips: {
      droppedLeadingZeroInCode: toDigitString(values.join('')),
      mixedUpCodeParts: toCode(
        random.pickOne([
          [first, third, second],
          [second, first, third],
        ]),
      ),
    },
  };
}

function askMatchingCode(
  random: Random,
  scheme: CodeScheme,
  values: number[],
): Problem {
  const index = random.pickInteger(0, values.length - 1);
  const fact = describeField(scheme.fields[index], values[index]);
  const [reordered, ...otherCodes] = listReorderedCodes(values);
  const neighborCode = toCode(
    values.map((value, fieldIndex) =>
      fieldIndex === index ? value + 1 : value,
    ),
  );
  return {
    form: 'findMatchingCode',
    prompt: joinSentences([
      describeScheme(scheme),
      {
        en: text`Which code has ${fact.en}?`,
        zh: text`哪个编码中的${fact.zh}？`,
      },
    ]),
    answer: createChoiceAnswer(toCode(values), [...otherCodes, neighborCode]),
    hint: HINT,
    steps: [
      explainFields(scheme, values),
      {
        en: text`Only ${toCode(values)} has ${fact.en}.`,
        zh: text`只有${toCode(values)}的${fact.zh}。`,
      },
    ],
    slips: { mixedUpCodeParts: reordered },
  };
}

export function generateNumberCodes(
  random: Random,
  _params: object,
  { level }: GeneratorContext,
): Problem {
  const scheme = random.pickOne(CODE_SCHEMES);
  const values = random.pickWhere(
    () => scheme.fields.map(({ maxValue }) => random.pickInteger(1, maxValue)),
    candidates => new Set(candidates).size === candidates.length,
  );
  const forms =
    level === 'easy'
      ? [askField, askField, askCode]
      : [askField, askCode, askMatchingCode];
  return random.pickOne(forms)(random, scheme, values);
}
