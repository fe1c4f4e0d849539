import type { Expression } from '../../../../math/expression';
import { joinValues, math } from '../../../../math/notation';
import {
  joinLines,
  joinSentences,
  text,
  type Sentence,
} from '../../../../wording/text';
import { isLettered, type ShapeDiagram } from './shapeDiagram';

const MARK_COUNTS = [1, 2, 3];

/** Relates the parts that carry the same number of marks, as "AB = AC". */
function relateMarkedParts(
  parts: { name: Expression; markCount?: number }[],
  sign: string,
): Expression[] {
  return MARK_COUNTS.map(count =>
    parts
      .filter(({ markCount }) => markCount === count)
      .map(({ name }) => name),
  )
    .filter(names => names.length > 1)
    .map(names => joinValues(names, sign));
}

function listMarkedFacts(diagram: ShapeDiagram): Expression[] {
  const segments = (diagram.segments ?? [])
    .filter(({ ends }) => isLettered(ends))
    .map(segment => ({ ...segment, name: math`${segment.ends}` }));
  const angles = (diagram.angles ?? [])
    .filter(({ vertices }) => isLettered(vertices))
    .map(angle => ({
      ...angle,
      name: math`∠${angle.vertices}`,
      label: angle.isRight ? math`90°` : angle.label,
    }));
  return [
    ...segments.flatMap(({ name, label }) =>
      label === undefined ? [] : [math`${name} = ${label}`],
    ),
    ...angles.flatMap(({ name, label }) => {
      if (label === undefined) {
        return [];
      }
      return [
        typeof label === 'number'
          ? math`${name} = ∠${String(label)}`
          : math`${name} = ${label}`,
      ];
    }),
    ...relateMarkedParts(
      segments.map(({ name, tickCount }) => ({ name, markCount: tickCount })),
      '=',
    ),
    ...relateMarkedParts(
      segments.map(({ name, arrowCount }) => ({ name, markCount: arrowCount })),
      '∥',
    ),
    ...relateMarkedParts(
      angles.map(({ name, arcCount }) => ({ name, markCount: arcCount })),
      '=',
    ),
  ];
}

export function describeShape(diagram: ShapeDiagram): Sentence {
  const { description, arrangement } = diagram;
  const configuration = arrangement
    ? joinSentences([description, arrangement])
    : description;
  const facts = listMarkedFacts(diagram);
  if (facts.length === 0) {
    return configuration;
  }
  return joinSentences([
    configuration,
    {
      en: text`Marked in the figure: ${joinLines(facts, ', ')}.`,
      zh: text`图中标出：${joinLines(facts, '，')}。`,
    },
  ]);
}
