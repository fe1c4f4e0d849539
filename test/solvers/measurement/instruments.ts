import { measureAngleBetween, rotatePoint } from '../geometry';
import { findUnique, listIntegers, searchInput } from '../search';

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

function measureArmAngle(firstDirection, secondDirection) {
  const arms = [firstDirection, secondDirection].map(degrees =>
    rotatePoint([1, 0], degrees),
  );
  return Math.round(measureAngleBetween(...arms));
}

export function solveProtractor({ numbers, diagram: { armDirections, dots } }) {
  const [firstArm, secondArm] = armDirections;
  return dots
    ? findUnique(
        dots,
        ({ direction }) => measureArmAngle(firstArm, direction) === numbers[0],
      ).name
    : measureArmAngle(firstArm, secondArm);
}
