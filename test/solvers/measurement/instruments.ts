import { findUnique, listIntegers } from '../search';
import { searchInput } from './numeric';

const PARTS_PER_INCH = { half: 2, quarter: 4 };

/** In the ruler's units, or in blocks. */
export function measureObject({ objects, ticksPerUnit = 1 }, index = 0) {
  const { start, end } = objects[index];
  return listIntegers(start + 1, end).length / ticksPerUnit;
}

export function solveObjectLength({ diagram }) {
  return measureObject(diagram);
}

export function solveLengthDifference({ text, diagram, diagramText }) {
  const colors = diagramText.match(/\w+(?= (pencil|crayon|ribbon|nail))/g);
  const longerIndex = colors.indexOf(text.match(/longer is the (\w+)/)[1]);
  return searchInput(
    difference => measureObject(diagram, 1 - longerIndex) + difference,
    measureObject(diagram, longerIndex),
  );
}

export function solveMillimeters({ diagram }) {
  return searchInput(millimeters => millimeters / 10, measureObject(diagram));
}

export function solveInchParts({ text, diagram }) {
  const partCount = PARTS_PER_INCH[text.match(/half|quarter/)[0]];
  return searchInput(count => count / partCount, measureObject(diagram));
}

export function solveMixedInches({ diagram }) {
  const { ticksPerUnit } = diagram;
  const length = measureObject(diagram);
  const whole = Math.floor(length);
  const numerator = searchInput(count => whole + count / ticksPerUnit, length);
  return [whole, numerator, ticksPerUnit];
}

function measureAngle(firstDirection, secondDirection) {
  const [first, second] = [firstDirection, secondDirection].map(
    degrees => (degrees * Math.PI) / 180,
  );
  const dotProduct =
    Math.cos(first) * Math.cos(second) + Math.sin(first) * Math.sin(second);
  return Math.round((Math.acos(dotProduct) * 180) / Math.PI);
}

export function solveProtractor({ numbers, diagram: { armDirections, dots } }) {
  const [firstArm, secondArm] = armDirections;
  return dots
    ? findUnique(
        dots,
        ({ direction }) => measureAngle(firstArm, direction) === numbers[0],
      ).name
    : measureAngle(firstArm, secondArm);
}
