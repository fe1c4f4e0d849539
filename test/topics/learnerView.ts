import { describeDiagram } from '../../src/figures/diagrams';
import {
  describeChoice,
  readChoiceExpression,
} from '../../src/questions/choices';
import { formatLine } from '../../src/wording/plainText';
import { listParts } from '../../src/wording/text';
import { collectNumbers, evaluate } from '../solvers/evaluate';

function createChoiceView(choice) {
  const expression = readChoiceExpression(choice);
  const line = describeChoice(choice).en;
  return {
    text: formatLine(line, 'en'),
    numbers: collectNumbers(line),
    expression,
    value: expression ? evaluate(expression) : NaN,
    diagram: choice.diagram,
  };
}

/** All that a second solver may use: what the learner sees, and never the answer. */
export function createLearnerView({
  form,
  prompt,
  display,
  diagram,
  answer,
  currency,
}) {
  return {
    form,
    text: formatLine(prompt.en, 'en'),
    values: listParts(prompt.en).filter(
      part => typeof part !== 'string' && !part.isName,
    ),
    numbers: collectNumbers(prompt.en),
    display,
    diagram,
    get diagramText() {
      return formatLine(describeDiagram(diagram).en, 'en');
    },
    get diagramNumbers() {
      return collectNumbers(describeDiagram(diagram).en);
    },
    layout: answer.layout,
    choices: answer.choices?.map(createChoiceView),
    currency,
  };
}
