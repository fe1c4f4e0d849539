// Evaluates an expression of whole numbers one operation at a time.
import {
  listNodes,
  mapChildren,
  type ExpressionOf,
} from '../../../../math/expression';
import {
  exact,
  math,
  toExpression,
  toRational,
  type Bilingual,
  type Expression,
  type Problem,
  type Rational,
  type Sentence,
  type Step,
} from '../../../authoring';

type Operation = ExpressionOf<'operation'>;

type Bracket = ExpressionOf<'group'>['bracket'];

/** The numbers in reading order, and the operators between them, without brackets. */
interface FlatExpression {
  numbers: Expression[];
  operators: string[];
}

const OPERATION_NAMES: Record<string, Bilingual> = {
  '+': { en: 'add', zh: '加法' },
  '−': { en: 'subtract', zh: '减法' },
  '×': { en: 'multiply', zh: '乘法' },
  '÷': { en: 'divide', zh: '除法' },
};

function isOperation(node: Expression): node is Operation {
  return node.kind === 'operation';
}

function isMultiplicative({ operator }: Operation): boolean {
  return operator === '×' || operator === '÷';
}

export function listGroups(expression: Expression): ExpressionOf<'group'>[] {
  return listNodes(expression).filter(node => node.kind === 'group');
}

function findInnermostGroup(
  expression: Expression,
): ExpressionOf<'group'> | undefined {
  return listGroups(expression).find(
    ({ operand }) => listGroups(operand).length === 0,
  );
}

/** The operations whose operands are both numbers already. */
export function listLeafOperations(expression: Expression): Operation[] {
  return listNodes(expression)
    .filter(isOperation)
    .filter(
      ({ left, right }) => left.kind === 'number' && right.kind === 'number',
    );
}

function findNextOperation(expression: Expression): Operation {
  const leafOperations = listLeafOperations(
    findInnermostGroup(expression) ?? expression,
  );
  return leafOperations.find(isMultiplicative) ?? leafOperations[0];
}

/** Replaces `operation` with its value, and drops brackets that then hold only a number. */
function applyOperation(node: Expression, operation: Operation): Expression {
  if (node === operation) {
    return toExpression(toRational(operation));
  }
  const reduced = mapChildren(node, child => applyOperation(child, operation));
  return reduced.kind === 'group' && reduced.operand.kind === 'number'
    ? reduced.operand
    : reduced;
}

/** `previousBracket` is the kind that the step before worked inside. */
function describeRule(
  expression: Expression,
  previousBracket?: Bracket,
): Sentence {
  const group = findInnermostGroup(expression);
  const operations = listNodes(group ?? expression).filter(isOperation);
  const hasMixedPrecedence =
    operations.some(isMultiplicative) && !operations.every(isMultiplicative);
  if (group) {
    const name =
      group.bracket === '('
        ? { en: 'parentheses', zh: '小括号' }
        : { en: 'brackets', zh: '中括号' };
    if (group.bracket === previousBracket) {
      return {
        en: `There is still work to do inside ${name.en}.`,
        zh: `接着算${name.zh}里面的。`,
      };
    }
    return {
      en: `Work inside the ${name.en}${hasMixedPrecedence ? ', multiplying or dividing first' : ' before anything outside them'}.`,
      zh: `有${name.zh}，要先算${name.zh}里面的${hasMixedPrecedence ? '，里面也是先乘除、后加减' : ''}。`,
    };
  }
  if (operations.length === 1) {
    const { en, zh } = OPERATION_NAMES[operations[0].operator];
    return { en: `Last, ${en}.`, zh: `最后算${zh}。` };
  }
  return hasMixedPrecedence
    ? {
        en: 'Multiply or divide before you add or subtract.',
        zh: '先算乘除法，后算加减法。',
      }
    : {
        en: 'These operations have equal priority, so go from left to right.',
        zh: '同级运算，从左往右按顺序算。',
      };
}

export function explainEvaluation(
  expression: Expression,
  previousBracket?: Bracket,
): Step[] {
  if (expression.kind === 'number') {
    return [];
  }
  const operation = findNextOperation(expression);
  return [
    {
      ...describeRule(expression, previousBracket),
      equation: math`${operation} = ${toRational(operation)}`,
    },
    ...explainEvaluation(
      applyOperation(expression, operation),
      findInnermostGroup(expression)?.bracket,
    ),
  ];
}

export function flattenExpression(node: Expression): FlatExpression {
  if (node.kind === 'group') {
    return flattenExpression(node.operand);
  }
  if (!isOperation(node)) {
    return { numbers: [node], operators: [] };
  }
  const [left, right] = [node.left, node.right].map(flattenExpression);
  return {
    numbers: [...left.numbers, ...right.numbers],
    operators: [...left.operators, node.operator, ...right.operators],
  };
}

export function listOrderSlips(expression: Expression): Problem['slips'] {
  const { numbers, operators } = flattenExpression(expression);
  return {
    ignoredBrackets: exact(['', ...operators, ''], ...numbers),
    calculatedLeftToRight: operators.reduce<Rational>(
      (value, operator, index) =>
        exact`${value} ${operator} ${numbers[index + 1]}`,
      toRational(numbers[0]),
    ),
    stoppedAfterFirstStep: toRational(findNextOperation(expression)),
  };
}
