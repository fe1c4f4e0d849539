import { compareGrades, getTopic } from '../../../src/curriculum/catalog';
import {
  findNearestGridPoint,
  toScenePoint,
} from '../../../src/figures/diagrams/common/coordPlane/coordPlaneDiagram';
import { countBoxes, isNumeral } from '../../../src/math/expression';
import { gradeResponse } from '../../../src/practice/grading';
import {
  describeChoice,
  readChoiceExpression,
} from '../../../src/questions/choices';
import { LANGUAGES } from '../../../src/types/language';
import { formatLine } from '../../../src/wording/plainText';
import { isClose } from '../../solvers/evaluate';
import { evaluateInBaseUnits } from '../../solvers/units';
import {
  createCorrectResponse,
  listAnswerKeys,
} from '../../../dev/sample/responses';

const LETTER_BINDINGS = Object.fromEntries(
  [...'abcdefghijklmnopqrstuvwxyz'].map((letter, index) => [
    letter,
    Math.sqrt(index + 2.1),
  ]),
);

function* checkKeypad(answer, gradeId) {
  if (gradeId === 'PreK') {
    yield 'Pre-K has no keypad';
  }
  if (countBoxes(answer.layout) !== answer.values.length) {
    yield `${countBoxes(answer.layout)} boxes for ${answer.values.length} values`;
  }
  const availableKeys =
    compareGrades(gradeId, 'G2') <= 0 ? /^\d+$/ : /^[\d./-]+$/;
  for (const keys of listAnswerKeys(answer).map(list => list.join(''))) {
    if (!availableKeys.test(keys)) {
      yield `the ${gradeId} keypad cannot type ${keys}`;
    }
  }
}

function* checkChoices({ choices, correctIndex }, gradeId, { comparesTwo }) {
  if (choices.length < (comparesTwo ? 2 : 3) || choices.length > 4) {
    yield `${choices.length} choices`;
  }
  for (const language of LANGUAGES) {
    const texts = choices.map(choice =>
      formatLine(describeChoice(choice)[language], language),
    );
    // Wrong pictures may look alike, as in "find the odd one out".
    const isRepeated = (text, index) =>
      texts.filter(other => other === text).length > 1 &&
      (choices[index].kind === 'text' || index === correctIndex);
    if (texts.some(isRepeated)) {
      yield `choices read alike: ${texts.join(' | ')}`;
    }
  }
  const expressions = choices.map(readChoiceExpression);
  const values = expressions.map(expression =>
    expression ? evaluateInBaseUnits(expression, LETTER_BINDINGS) : NaN,
  );
  if (
    values.some((value, index) =>
      values.slice(index + 1).some(other => isClose(value, other)),
    )
  ) {
    yield `choices are equal in value: ${values.join(' | ')}`;
  }
  const isReadable = (choice, index) =>
    choice.kind === 'picture' ||
    (expressions[index] && (gradeId === 'K' || isNumeral(expressions[index])));
  if (compareGrades(gradeId, 'K') <= 0 && !choices.every(isReadable)) {
    yield `${gradeId} options must be pictures or numerals`;
  }
}

export function* checkInput(question, exemptions) {
  const { answer, diagram } = question;
  const { gradeId } = getTopic(question.topicId);
  if (answer.kind === 'keypad') {
    yield* checkKeypad(answer, gradeId);
  }
  if (answer.kind === 'choice') {
    yield* checkChoices(answer, gradeId, exemptions);
  }
  if (answer.kind === 'time' && answer.minute % answer.minuteStep !== 0) {
    yield `minute ${answer.minute} is not a multiple of minuteStep ${answer.minuteStep}`;
  }
  if (
    answer.kind === 'point' &&
    findNearestGridPoint(
      diagram,
      toScenePoint(diagram, answer.point),
    ).join() !== answer.point.join()
  ) {
    yield `(${answer.point}) is not a point of the grid`;
  }
  const verdict = gradeResponse(question, createCorrectResponse(answer));
  if (verdict.kind !== 'correct') {
    yield `the shown answer is graded ${JSON.stringify(verdict)}`;
  }
}
