import {
  createChoiceAnswer,
  joinAsList,
  pickForLevel,
  Random,
  text,
  type Bilingual,
  type GeneratorContext,
  type Problem,
  type Step,
} from '../../../authoring';
import { FLAT_SHAPES } from '../flat/flatShapes';
import {
  QUADRILATERAL_DEFINITIONS,
  type ParallelogramKind,
} from './markedQuadrilateral';

type Family = ParallelogramKind | 'quadrilateral';

const FAMILIES: readonly Family[] = [
  'quadrilateral',
  'parallelogram',
  'rectangle',
  'rhombus',
  'square',
];

const PROPERTIES = {
  fourSides: { en: 'four straight sides', zh: '有四条直的边' },
  parallelSides: { en: 'two pairs of parallel sides', zh: '两组对边分别平行' },
  rightAngles: { en: 'four right angles', zh: '四个角都是直角' },
  equalSides: { en: 'four equal sides', zh: '四条边都相等' },
};

type Property = keyof typeof PROPERTIES;

/** Every property that all members of the family have. */
const FAMILY_PROPERTIES: Record<Family, Property[]> = {
  quadrilateral: ['fourSides'],
  parallelogram: ['fourSides', 'parallelSides'],
  rectangle: ['fourSides', 'parallelSides', 'rightAngles'],
  rhombus: ['fourSides', 'parallelSides', 'equalSides'],
  square: ['fourSides', 'parallelSides', 'rightAngles', 'equalSides'],
};

const FREQUENCIES = {
  always: { en: 'always', zh: '一定是' },
  sometimes: { en: 'only sometimes', zh: '有的是，有的不是' },
  never: { en: 'never', zh: '一定不是' },
};

/** Quadrilaterals that are described by a property they lack. */
const EXCLUDED_SHAPES: readonly (Bilingual & { lacks: Property })[] = [
  {
    en: 'quadrilateral with exactly one pair of parallel sides',
    zh: '只有一组对边平行的四边形',
    lacks: 'parallelSides',
  },
  {
    en: 'parallelogram with an acute angle',
    zh: '有一个角是锐角的平行四边形',
    lacks: 'rightAngles',
  },
  {
    en: 'rectangle that is longer than it is wide',
    zh: '长和宽不相等的长方形',
    lacks: 'equalSides',
  },
];

const FAMILY_HINT = {
  en: 'List what each shape must have. A shape belongs to every family whose rules it meets.',
  zh: '想一想每种图形必须具备哪些特征。具备了全部特征，就属于那一类。',
};

function getName(family: Family): Bilingual {
  return FLAT_SHAPES[family].name;
}

/** What a `member` may lack that every `family` has. Empty when each `member` is one. */
function listMissingProperties(member: Family, family: Family): Property[] {
  return FAMILY_PROPERTIES[family].filter(
    property => !FAMILY_PROPERTIES[member].includes(property),
  );
}

function listPairs(isAlways: boolean): Family[][] {
  return FAMILIES.flatMap(member =>
    FAMILIES.filter(
      family =>
        family !== member &&
        (listMissingProperties(member, family).length === 0) === isAlways,
    ).map(family => [member, family]),
  );
}

function explainMembership(member: Family, family: Family): Step[] {
  const [name, familyName] = [getName(member), getName(family)];
  const missing = listMissingProperties(member, family).map(
    property => PROPERTIES[property],
  );
  return [
    QUADRILATERAL_DEFINITIONS[family],
    missing.length === 0
      ? {
          en: `Every ${name.en} fits that, so it is always a ${familyName.en}.`,
          zh: `${name.zh}都具备这些特征，所以它一定是${familyName.zh}。`,
        }
      : {
          en: `A ${name.en} is a ${familyName.en} only when it has ${missing.map(({ en }) => en).join(' and ')}. Some do and some do not.`,
          zh: `${name.zh}只有在${missing.map(({ zh }) => zh).join('、')}时才是${familyName.zh}，所以有的是，有的不是。`,
        },
  ];
}

function createFrequencyQuestion(
  subject: Bilingual,
  family: Family,
  frequency: Bilingual,
) {
  const name = getName(family);
  return {
    prompt: {
      en: `Is a ${subject.en} always, only sometimes or never a ${name.en}?`,
      zh: `${subject.zh}是${name.zh}吗？`,
    },
    answer: createChoiceAnswer(frequency, Object.values(FREQUENCIES)),
    hint: FAMILY_HINT,
  };
}

function askFrequency(random: Random): Problem {
  const isAlways = random.pickBoolean();
  const [member, family] = random.pickOne(listPairs(isAlways));
  return {
    form: 'frequency',
    ...createFrequencyQuestion(
      getName(member),
      family,
      isAlways ? FREQUENCIES.always : FREQUENCIES.sometimes,
    ),
    steps: explainMembership(member, family),
    slips: { allowedOnlyOneShapeName: FREQUENCIES.never },
  };
}

function askExcludedFrequency(random: Random): Problem {
  const subject = random.pickOne(EXCLUDED_SHAPES);
  const family = random.pickOne(
    FAMILIES.filter(other => FAMILY_PROPERTIES[other].includes(subject.lacks)),
  );
  const [name, property] = [getName(family), PROPERTIES[subject.lacks]];
  return {
    form: 'describedFrequency',
    ...createFrequencyQuestion(subject, family, FREQUENCIES.never),
    steps: [
      {
        en: `Every ${name.en} has ${property.en}.`,
        zh: `${name.zh}的${property.zh}。`,
      },
      {
        en: `A ${subject.en} does not, so it is never a ${name.en}.`,
        zh: `${subject.zh}不符合这一点，所以一定不是${name.zh}。`,
      },
    ],
  };
}

function askTrueStatement(random: Random): Problem {
  const [member, family] = random.pickOne(listPairs(true));
  const describeInclusion = (pair: Family[]) => {
    const [first, second] = pair.map(getName);
    return {
      en: `Every ${first.en} is a ${second.en}`,
      zh: `${first.zh}都是${second.zh}`,
    };
  };
  return {
    form: 'trueStatement',
    prompt: { en: 'Which statement is true?', zh: '下面哪种说法是正确的？' },
    answer: createChoiceAnswer(
      describeInclusion([member, family]),
      random.pickMany(listPairs(false), 3).map(describeInclusion),
    ),
    hint: FAMILY_HINT,
    steps: explainMembership(member, family),
    slips: { reversedShapeFamily: describeInclusion([family, member]) },
  };
}

function askExtraProperty(random: Random): Problem {
  const [wider, narrower] = random.pickOne(
    listPairs(false).filter(
      ([member, family]) => listMissingProperties(member, family).length === 1,
    ),
  );
  const property = PROPERTIES[listMissingProperties(wider, narrower)[0]];
  const [widerName, narrowerName] = [getName(wider), getName(narrower)];
  const listProperties = (family: Family): Step => {
    const list = joinAsList(
      FAMILY_PROPERTIES[family].map(key => PROPERTIES[key]),
    );
    return {
      en: text`Every ${getName(family).en} has: ${list.en}.`,
      zh: text`${getName(family).zh}的特征：${list.zh}。`,
    };
  };
  return {
    form: 'extraProperty',
    prompt: {
      en: `What does every ${narrowerName.en} have that a ${widerName.en} might not have?`,
      zh: `${narrowerName.zh}一定具有、而${widerName.zh}不一定具有的特征是什么？`,
    },
    answer: createChoiceAnswer(property, Object.values(PROPERTIES)),
    hint: {
      en: `Picture a ${widerName.en} that is not a ${narrowerName.en}. What is it missing?`,
      zh: `想一个不是${narrowerName.zh}的${widerName.zh}，它少了什么特征？`,
    },
    steps: [
      listProperties(narrower),
      listProperties(wider),
      {
        en: `Only the first list has ${property.en}.`,
        zh: `比较可知，多出的特征是${property.zh}。`,
      },
    ],
  };
}

export function generateShapeHierarchy(
  random: Random,
  _params: object,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askFrequency, askFrequency, askExtraProperty],
    [askTrueStatement, askExcludedFrequency],
  )(random);
}
