// The vocabulary that generators are written in, so that each needs one import.
export * from '../figures/constructions';
export type { Diagram } from '../figures/diagrams';
export {
  createPlane,
  type CoordPlaneDiagram,
} from '../figures/diagrams/common/coordPlane/coordPlaneDiagram';
export { toCoordinates } from '../figures/diagrams/common/coordPlane/describeCoordPlane';
export type { ShapeDiagram } from '../figures/diagrams/common/shape/shapeDiagram';
export * from '../figures/vectors';
export type { Expression, Unit, Value } from '../math/expression';
export * from '../math/integers';
export * from '../math/notation';
export type { Random } from '../math/random';
export * from '../math/rational';
export * from '../math/values';
export type { ChalkColor } from '../types/chalk';
export type { Bilingual, Currency } from '../types/language';
export { MONEY_UNITS } from '../wording/money';
export { toDigitString, toNumberWords } from '../wording/numerals';
export { COUNTING_UNIT_NAMES, getPlaceName } from '../wording/placeNames';
export { toSymbol } from '../wording/spokenSymbols';
export * from '../wording/text';
export { UNITS } from '../wording/units';
export * from './answers';
export type { GeneratorContext, Problem, Step } from './problem';
export * from './props/countingUnits';
export * from './props/levels';
export * from './props/nouns';
export * from './props/people';
export * from './props/percents';
export * from './props/prompts';
export * from './props/units';
