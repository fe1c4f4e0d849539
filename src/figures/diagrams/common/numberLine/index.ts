export { describeNumberLine } from './describeNumberLine';
export { drawNumberLine } from './drawNumberLine';
export type { NumberLineDiagram, NumberLineMark } from './numberLineDiagram';
