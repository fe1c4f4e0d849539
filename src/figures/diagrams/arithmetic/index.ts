import { describeArray, drawArray } from './array';

export const ARITHMETIC_RENDERERS = {
  array: { draw: drawArray, describe: describeArray },
};
