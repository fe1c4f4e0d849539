import { math, text, type Expression, type Step } from '../../authoring';
import {
  joinTerms,
  multiplyPolynomials,
  writeMonomial,
  writePolynomial,
  writeProduct,
  type Polynomial,
} from './polynomials';

/** Every product of a term of `left` with a term of `right`, before like terms are combined. */
export function writePartialProducts(
  left: Polynomial,
  right: Polynomial,
  variable = 'x',
): Expression {
  const degree = left.length + right.length - 2;
  return joinTerms(
    left.flatMap((first, leftIndex) =>
      right.map((second, rightIndex) =>
        writeMonomial(first * second, {
          [variable]: degree - leftIndex - rightIndex,
        }),
      ),
    ),
  );
}

export function explainFactorCheck(left: Polynomial, right: Polynomial): Step {
  return {
    en: 'Check by multiplying the factors out.',
    zh: '检验：把两个因式乘开，得到原来的多项式。',
    equation: [
      writePartialProducts(left, right),
      writePolynomial(multiplyPolynomials(left, right)),
    ],
  };
}

/** Finds the two binomial factors of their product by the cross method. */
export function explainFindingFactors(
  [a, p]: Polynomial,
  [b, q]: Polynomial,
): Step[] {
  const [leading, middle, constant] = multiplyPolynomials([a, p], [b, q]);
  if (leading === 1) {
    return [
      {
        en: text`Find two numbers whose product is ${constant} and whose sum is ${middle}.`,
        zh: text`找两个数，使它们的积是${constant}，和是${middle}。`,
        equation: [
          math`${p} × ${q} = ${constant}`,
          math`${p} + ${q} = ${middle}`,
        ],
      },
    ];
  }
  return [
    {
      en: 'Split the first coefficient and the constant into two factors each.',
      zh: '把二次项系数和常数项各分解成两个因数。',
      equation: [
        math`${a} × ${b} = ${leading}`,
        math`${p} × ${q} = ${constant}`,
      ],
    },
    {
      en: 'This pairing works, because its cross products add up to the middle coefficient.',
      zh: '交叉相乘再相加，正好等于一次项系数。',
      equation: math`${a} × ${q} + ${b} × ${p} = ${middle}`,
    },
  ];
}

export function explainCommonFactor(
  factor: number,
  quotient: Polynomial,
): Step {
  return {
    en: text`Take out the common factor ${factor}.`,
    zh: text`先提取公因式${factor}。`,
    equation: writeProduct([[factor], quotient]),
  };
}
