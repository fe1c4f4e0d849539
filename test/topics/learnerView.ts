import { describeDiagram } from '../../src/figures/diagrams';
import {
  describeChoice,
  readChoiceExpression,
} from '../../src/questions/choices';
import { formatLine } from '../../src/wording/plainText';
import { listParts } from '../../src/wording/text';
import { collectNumbers, evaluate } from '../solvers/evaluate';

// A power of two, so that scaling adds no rounding error.
const SHAPE_SCALE = 2;

function scalePoint(point) {
  return point.map(coordinate => coordinate * SHAPE_SCALE);
}

/** A shape's coordinate unit is not visible, so it is changed to stop a solver from reading lengths from it. */
function rescaleShape(diagram) {
  if (diagram?.type !== 'shape') {
    return diagram;
  }
  return {
    ...diagram,
    points: Object.fromEntries(
      Object.entries(diagram.points).map(([name, point]) => [
        name,
        scalePoint(point),
      ]),
    ),
    circles: diagram.circles?.map(circle => ({
      ...circle,
      radius: circle.radius * SHAPE_SCALE,
    })),
    regions: diagram.regions?.map(region => ({
      ...region,
      rings: region.rings.map(ring => ring.map(scalePoint)),
    })),
  };
}

function createChoiceView(choice) {
  const expression = readChoiceExpression(choice);
  const line = describeChoice(choice).en;
  return {
    text: formatLine(line, 'en'),
    numbers: collectNumbers(line),
    expression,
    value: expression ? evaluate(expression) : NaN,
    diagram: rescaleShape(choice.diagram),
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
    diagram: rescaleShape(diagram),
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
