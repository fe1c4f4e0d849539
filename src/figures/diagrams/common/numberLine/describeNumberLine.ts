import type { Value } from '../../../../math/expression';
import { toQuantity } from '../../../../math/values';
import {
  joinAsList,
  joinSentences,
  text,
  type Sentence,
} from '../../../../wording/text';
import { toLabelSentence } from '../../../draw';
import {
  countSteps,
  listTickLabels,
  type NumberLineDiagram,
  type NumberLineJump,
  type NumberLineMark,
} from './numberLineDiagram';

const STEP = { one: 'step', other: 'steps', measureWord: '格', zh: '' };

/** Names the tick label at `value` if there is one, and otherwise counts steps. */
function describePosition(diagram: NumberLineDiagram, value: Value): Sentence {
  const stepCount = countSteps(diagram, value);
  const tick = listTickLabels(diagram).find(
    ({ at }) => countSteps(diagram, at) === stepCount,
  );
  if (tick) {
    const { en, zh } = toLabelSentence(tick.label);
    return { en: text`at ${en}`, zh: text`${zh}处` };
  }
  if (stepCount === 0) {
    return { en: 'at the left end', zh: '最左端' };
  }
  const wholeSteps = Math.floor(stepCount);
  return wholeSteps === stepCount
    ? {
        en: text`${toQuantity(stepCount, STEP)} from the left end`,
        zh: text`从左端往右${toQuantity(stepCount, STEP)}处`,
      }
    : {
        en: text`partway through step ${wholeSteps + 1} from the left end`,
        zh: text`左起第${wholeSteps + 1}格内`,
      };
}

function describeMark(
  diagram: NumberLineDiagram,
  { at, label, isOpen, ray }: NumberLineMark,
): Sentence {
  const position = describePosition(diagram, at);
  const name = label === undefined ? undefined : toLabelSentence(label);
  return {
    en: text`${isOpen ? 'An open' : 'A solid'} dot${name ? text` labeled ${name.en}` : ''} is ${position.en}${ray ? `, with an arrow going ${ray}` : ''}.`,
    zh: text`${position.zh}有一个${isOpen ? '空心圆圈' : '实心圆点'}${name ? text`，标着${name.zh}` : ''}${ray ? `，箭头向${ray === 'left' ? '左' : '右'}` : ''}。`,
  };
}

function describeJump(
  diagram: NumberLineDiagram,
  { from, to, label }: NumberLineJump,
): Sentence {
  const stepCount = countSteps(diagram, to) - countSteps(diagram, from);
  const direction =
    stepCount > 0 ? { en: 'right', zh: '右' } : { en: 'left', zh: '左' };
  const name = label === undefined ? undefined : toLabelSentence(label);
  const isSingleStep = !name && Math.abs(stepCount) === 1;
  return {
    en: text`A jump${name ? text` labeled ${name.en}` : ''} goes ${isSingleStep ? 'one step ' : ''}${direction.en}.`,
    zh: text`一个箭头向${direction.zh}跳${isSingleStep ? '一格' : ''}${name ? text`，标着${name.zh}` : ''}。`,
  };
}

/** Applies where only some of the ticks have labels. */
function describeLabelPositions(diagram: NumberLineDiagram): Sentence[] {
  const stepCounts = listTickLabels(diagram).map(({ at }) =>
    countSteps(diagram, at),
  );
  const isFullyLabeled =
    stepCounts.length > countSteps(diagram, diagram.maximum);
  if (
    isFullyLabeled ||
    stepCounts.length === 0 ||
    !stepCounts.every(Number.isInteger)
  ) {
    return [];
  }
  const { en, zh } = joinAsList(stepCounts);
  return [
    {
      en: text`Steps from the left end to each label: ${en}.`,
      zh: text`从最左端到各个标记的格数是：${zh}。`,
    },
  ];
}

export function describeNumberLine(diagram: NumberLineDiagram): Sentence {
  const { marks = [], jumps = [] } = diagram;
  const tickCount = Math.floor(countSteps(diagram, diagram.maximum));
  const labels = joinAsList(
    listTickLabels(diagram).map(({ label }) => toLabelSentence(label)),
  );
  return joinSentences([
    {
      en: text`A number line of ${tickCount} equal steps is labeled ${labels.en}.`,
      zh: text`一条数线上画有${toQuantity(tickCount, STEP)}，每格一样长，依次标着${labels.zh}。`,
    },
    ...describeLabelPositions(diagram),
    ...marks.map(mark => describeMark(diagram, mark)),
    ...jumps.map(jump => describeJump(diagram, jump)),
  ]);
}
