import {
  describePatternRow,
  type PatternItem,
  type PatternRowDiagram,
} from '../../../figures/diagrams/algebra/patternRow';
import {
  ANIMALS,
  createChoiceAnswer,
  OBJECTS,
  pickForLevel,
  text,
  type ChalkColor,
  type Diagram,
  type GeneratorContext,
  type Problem,
  type Random,
  type Step,
} from '../../authoring';

interface Params {
  /** Each repeating unit as motif indexes: [0, 0, 1] is the pattern AAB. */
  units: number[][];
}

interface Pattern {
  motifs: PatternItem[];
  unit: PatternItem[];
}

const MAX_ITEM_COUNT = 8;

const SHAPE_MOTIFS = [
  { icon: 'circle', one: 'circle', other: 'circles', zh: '圆形' },
  { icon: 'square', one: 'square', other: 'squares', zh: '正方形' },
  { icon: 'triangle', one: 'triangle', other: 'triangles', zh: '三角形' },
  { icon: 'heart', one: 'heart', other: 'hearts', zh: '爱心' },
] as const;

const HINT = {
  en: 'Say the pictures out loud from the start. Listen for the part that repeats.',
  zh: '从头开始一个一个说出来，听一听哪几个在重复。',
};

function pickPattern(random: Random, units: number[][]): Pattern {
  const nouns = random.pickOne<readonly PatternItem['noun'][]>([
    SHAPE_MOTIFS,
    Object.values(ANIMALS),
    Object.values(OBJECTS),
  ]);
  const colors = random.shuffleItems<ChalkColor>([
    'sky',
    'coral',
    'mint',
    'lilac',
  ]);
  const motifs = random
    .pickMany(nouns, colors.length)
    .map((noun, index) => ({ noun, color: colors[index] }));
  return { motifs, unit: random.pickOne(units).map(index => motifs[index]) };
}

function repeatUnit(unit: PatternItem[], length: number): PatternItem[] {
  return Array.from({ length }, (_, index) => unit[index % unit.length]);
}

function createRow(items: (PatternItem | null)[]): PatternRowDiagram {
  return { type: 'patternRow', items };
}

function createPicture(item: PatternItem): Diagram {
  return { type: 'picture', ...item };
}

function explainPattern(
  unit: PatternItem[],
  items: PatternItem[],
  missing: PatternItem[],
): Step[] {
  const unitNames = describePatternRow(createRow(unit));
  const missingNames = describePatternRow(createRow(missing));
  return [
    {
      en: text`This part repeats: ${unitNames.en}.`,
      zh: text`${unitNames.zh}是一组，一组一组地重复。`,
      diagram: { ...createRow(items), groupSize: unit.length },
    },
    {
      en: text`Keep saying it until you reach the gap: ${missingNames.en}!`,
      zh: text`照这样说下去，问号那里是${missingNames.zh}。`,
    },
  ];
}

function askItem(
  { motifs, unit }: Pattern,
  length: number,
  gapIndex: number,
): Problem {
  const items = repeatUnit(unit, length);
  const isLast = gapIndex === length - 1;
  return {
    form: isLast ? 'next' : 'missing',
    prompt: isLast
      ? { en: 'What comes next?', zh: '找规律，下一个是什么？' }
      : { en: 'Which one is missing?', zh: '找规律，中间少了哪一个？' },
    diagram: createRow(
      items.map((item, index) => (index === gapIndex ? null : item)),
    ),
    answer: createChoiceAnswer(
      createPicture(items[gapIndex]),
      motifs.map(createPicture),
    ),
    hint: HINT,
    steps: explainPattern(unit, items, [items[gapIndex]]),
    slips: { copiedPreviousPatternItem: createPicture(items[gapIndex - 1]) },
  };
}

function askNext(random: Random, { units }: Params): Problem {
  const pattern = pickPattern(random, units);
  const length = random.pickInteger(
    2 * pattern.unit.length + 1,
    MAX_ITEM_COUNT,
  );
  return askItem(pattern, length, length - 1);
}

function askMissing(random: Random, { units }: Params): Problem {
  // In a row this short, a gap in AAB or ABB would hide which part repeats.
  const pattern = pickPattern(
    random,
    units.filter(unit => new Set(unit).size === unit.length),
  );
  return askItem(
    pattern,
    MAX_ITEM_COUNT,
    random.pickInteger(4, MAX_ITEM_COUNT - 2),
  );
}

function askNextTwo(random: Random, { units }: Params): Problem {
  const { motifs, unit } = pickPattern(random, units);
  const items = repeatUnit(
    unit,
    random.pickInteger(2 * unit.length + 2, MAX_ITEM_COUNT),
  );
  const [first, second] = motifs;
  const pairs = [
    [first, second],
    [second, first],
    [first, first],
    [second, second],
  ];
  return {
    form: 'nextTwo',
    prompt: { en: 'Which two come next?', zh: '找规律，接下来是哪两个？' },
    diagram: createRow([...items.slice(0, -2), null, null]),
    answer: createChoiceAnswer(
      createRow(items.slice(-2)),
      pairs.map(createRow),
    ),
    hint: HINT,
    steps: explainPattern(unit, items, items.slice(-2)),
  };
}

export function generateRepeatingPatterns(
  random: Random,
  params: Params,
  { level }: GeneratorContext,
): Problem {
  const askForm = pickForLevel(
    random,
    level,
    [askNext],
    [askMissing, askNextTwo],
  );
  return askForm(random, params);
}
