import type { Language } from '../../types/language';
import type { Sentence } from '../../wording/text';
import type { DiagramRenderer, Scene } from '../scene';
import { ALGEBRA_RENDERERS } from './algebra';
import { ARITHMETIC_RENDERERS } from './arithmetic';
import { CLOCK_RENDERERS } from './clock';
import { COMMON_RENDERERS } from './common';
import { FRACTIONS_RENDERERS } from './fractions';
import { FUNCTIONS_RENDERERS } from './functions';
import { MEASUREMENT_RENDERERS } from './measurement';
import { MONEY_RENDERERS } from './money';
import { SHAPES_RENDERERS } from './shapes';
import { STATISTICS_RENDERERS } from './statistics';
import { WHOLE_NUMBERS_RENDERERS } from './wholeNumbers';
import { WORD_PROBLEMS_RENDERERS } from './wordProblems';

const RENDERERS = {
  ...ALGEBRA_RENDERERS,
  ...ARITHMETIC_RENDERERS,
  ...CLOCK_RENDERERS,
  ...COMMON_RENDERERS,
  ...FRACTIONS_RENDERERS,
  ...FUNCTIONS_RENDERERS,
  ...MEASUREMENT_RENDERERS,
  ...MONEY_RENDERERS,
  ...SHAPES_RENDERERS,
  ...STATISTICS_RENDERERS,
  ...WHOLE_NUMBERS_RENDERERS,
  ...WORD_PROBLEMS_RENDERERS,
} satisfies Record<string, DiagramRenderer<never>>;

export type Diagram = Parameters<
  (typeof RENDERERS)[keyof typeof RENDERERS]['draw']
>[0];

function getRenderer({ type }: Diagram): DiagramRenderer<Diagram> {
  return RENDERERS[type] as DiagramRenderer<Diagram>;
}

export function drawDiagram(diagram: Diagram, language: Language): Scene {
  return getRenderer(diagram).draw(diagram, language);
}

export function describeDiagram(diagram: Diagram): Sentence {
  return getRenderer(diagram).describe(diagram);
}
