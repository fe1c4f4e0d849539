import { collectNodes, evaluate } from './evaluate';

// Base units: meter, square meter, liter, gram, minute, month and cent.
const UNIT_SCALES = {
  millimeter: 0.001,
  centimeter: 0.01,
  decimeter: 0.1,
  kilometer: 1000,
  'square centimeter': 1e-4,
  'square decimeter': 0.01,
  hectare: 1e4,
  'square kilometer': 1e6,
  'cubic centimeter': 0.001,
  milliliter: 0.001,
  'cubic meter': 1000,
  kilogram: 1000,
  'metric ton': 1e6,
  second: 1 / 60,
  hour: 60,
  day: 1440,
  week: 10080,
  year: 12,
  yuan: 100,
  jiao: 10,
  dollar: 100,
};

export function getUnitScale(unit) {
  return UNIT_SCALES[unit.one] ?? 1;
}

export function evaluateInBaseUnits(node, bindings = {}) {
  return evaluate(node, { ...bindings, getUnitScale });
}

export function listQuantities(value) {
  return collectNodes(value).filter(({ kind }) => kind === 'quantity');
}
