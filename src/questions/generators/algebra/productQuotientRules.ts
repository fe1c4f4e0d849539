import {
  createNumberAnswer,
  math,
  pickForLevel,
  text,
  type Bilingual,
  type GeneratorContext,
  type Problem,
  type Random,
  type Sentence,
  type Step,
} from '../../authoring';

interface Params {
  scales: number[];
}

interface Change {
  operator: '×' | '÷';
  scale: number;
}

const PRODUCT_RULE = {
  en: 'When one factor is multiplied or divided by a number, so is the product.',
  zh: '一个因数不变，另一个因数乘几或除以几，积也乘几或除以几。',
};

const TRY_EXAMPLE_HINT = {
  en: 'Try the same change on a small example, and watch what happens to the result.',
  zh: '举一个简单的例子，照样变一变，看看结果怎样变化。',
};

function pickChange(random: Random, { scales }: Params): Change {
  return {
    operator: random.pickOne(['×', '÷']),
    scale: random.pickOne(scales),
  };
}

function invertChange({ operator, scale }: Change): Change {
  return { operator: operator === '×' ? '÷' : '×', scale };
}

function applyChange(value: number, { operator, scale }: Change): number {
  return operator === '×' ? value * scale : value / scale;
}

function describeChange({ operator, scale }: Change): Sentence {
  return operator === '×'
    ? { en: text`multiplied by ${scale}`, zh: text`乘${scale}` }
    : { en: text`divided by ${scale}`, zh: text`除以${scale}` };
}

function explainChange(
  subject: Bilingual,
  value: number,
  change: Change,
): Step {
  const words = describeChange(change);
  return {
    en: text`${subject.en} is ${words.en}.`,
    zh: text`${subject.zh}要${words.zh}。`,
    equation: math`${value} ${change.operator} ${change.scale} = ${applyChange(value, change)}`,
  };
}

function askOneFactor(random: Random, params: Params): Problem {
  const change = pickChange(random, params);
  const product = change.scale * random.pickInteger(6, 40, 2);
  const words = describeChange(change);
  return {
    form: 'oneFactor',
    prompt: {
      en: text`A product is ${product}. One factor stays the same and the other is ${words.en}. What is the new product?`,
      zh: text`两个数的积是${product}。一个因数不变，另一个因数${words.zh}，积是多少？`,
    },
    answer: createNumberAnswer(applyChange(product, change), {
      form: 'integer',
    }),
    hint: TRY_EXAMPLE_HINT,
    steps: [
      PRODUCT_RULE,
      explainChange({ en: 'So the product', zh: '所以积' }, product, change),
    ],
    slips: {
      assumedResultUnchanged: product,
      scaledResultOppositeWay: applyChange(product, invertChange(change)),
    },
  };
}

function askBothFactors(random: Random, params: Params): Problem {
  const [first, second] = [
    pickChange(random, params),
    pickChange(random, params),
  ];
  const product = first.scale * second.scale * random.pickInteger(2, 9);
  const halfway = applyChange(product, first);
  const [firstWords, secondWords] = [first, second].map(describeChange);
  return {
    form: 'bothFactors',
    prompt: {
      en: text`A product is ${product}. One factor is ${firstWords.en} and the other is ${secondWords.en}. What is the new product?`,
      zh: text`两个数的积是${product}。一个因数${firstWords.zh}，另一个因数${secondWords.zh}，积是多少？`,
    },
    answer: createNumberAnswer(applyChange(halfway, second), {
      form: 'integer',
    }),
    hint: {
      en: 'Change one factor at a time, and follow the product.',
      zh: '一次只变一个因数，看积怎样跟着变。',
    },
    steps: [
      PRODUCT_RULE,
      explainChange(
        { en: 'First the product', zh: '第一个因数变化，积' },
        product,
        first,
      ),
      explainChange(
        { en: 'Then it', zh: '第二个因数变化，积又' },
        halfway,
        second,
      ),
    ],
    slips: { appliedOnlyOneFactorChange: halfway },
  };
}

function askQuotient(random: Random, params: Params): Problem {
  const change = pickChange(random, params);
  const quotient = change.scale * random.pickInteger(2, 12);
  const changesDivisor = random.pickBoolean();
  const terms = [
    { en: 'dividend', zh: '被除数' },
    { en: 'divisor', zh: '除数' },
  ];
  const [fixed, changed] = changesDivisor ? terms : terms.reverse();
  const effect = changesDivisor ? invertChange(change) : change;
  const words = describeChange(change);
  return {
    form: changesDivisor ? 'changeDivisor' : 'changeDividend',
    prompt: {
      en: text`A quotient is ${quotient}. The ${fixed.en} stays the same and the ${changed.en} is ${words.en}. What is the new quotient?`,
      zh: text`两个数的商是${quotient}。${fixed.zh}不变，${changed.zh}${words.zh}，商是多少？`,
    },
    answer: createNumberAnswer(applyChange(quotient, effect), {
      form: 'integer',
    }),
    hint: TRY_EXAMPLE_HINT,
    steps: [
      changesDivisor
        ? {
            en: 'Multiplying the divisor divides the quotient. Dividing the divisor multiplies the quotient.',
            zh: '被除数不变，除数乘几，商反而除以几；除数除以几，商反而乘几。',
          }
        : {
            en: 'When the dividend is multiplied or divided by a number, so is the quotient.',
            zh: '除数不变，被除数乘几或除以几，商也乘几或除以几。',
          },
      explainChange({ en: 'So the quotient', zh: '所以商' }, quotient, effect),
    ],
    slips: {
      scaledResultOppositeWay: applyChange(quotient, invertChange(effect)),
      assumedResultUnchanged: quotient,
    },
  };
}

function askSameQuotient(random: Random, params: Params): Problem {
  const change = pickChange(random, params);
  const divisor =
    random.pickInteger(2, 9) * (change.operator === '÷' ? change.scale : 1);
  const dividend = divisor * random.pickInteger(3, 9);
  const [newDividend, newDivisor] = [dividend, divisor].map(value =>
    applyChange(value, change),
  );
  return {
    form: 'sameQuotient',
    prompt: {
      en: 'Fill the box so that the quotient stays the same.',
      zh: '要使商不变，方框里应填几？',
    },
    display: math`${dividend} ÷ ${divisor} = □ ÷ ${newDivisor}`,
    answer: createNumberAnswer(newDividend, { form: 'integer' }),
    hint: {
      en: 'What was the divisor multiplied or divided by? The dividend must change the same way.',
      zh: '先看除数乘了几或除以了几，被除数也要同样变化。',
    },
    steps: [
      {
        en: 'See how the divisor changed.',
        zh: '先看除数是怎样变化的。',
        equation: math`${divisor} ${change.operator} ${change.scale} = ${newDivisor}`,
      },
      explainChange(
        {
          en: 'To keep the quotient the same, the dividend',
          zh: '要使商不变，被除数也',
        },
        dividend,
        change,
      ),
    ],
    slips: {
      keptDifferenceNotQuotient: dividend + newDivisor - divisor,
      readEqualSignAsResult: dividend / divisor,
    },
  };
}

export function generateProductQuotientRules(
  random: Random,
  params: Params,
  { level }: GeneratorContext,
): Problem {
  const askForm = pickForLevel(
    random,
    level,
    [askOneFactor, askSameQuotient],
    [askBothFactors, askQuotient],
  );
  return askForm(random, params);
}
