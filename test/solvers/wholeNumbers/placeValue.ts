import { createFormSolver } from '../forms';
import { sumValues } from '../lists';
import { findUnique, listIntegers, searchBox } from '../search';
import { parseDisplayedNumber, parseNumberName } from './numberNames';

/** Each digit of `value` with the value of its place, starting from the ones. */
function listPlaces(value) {
  return [...String(value)].reverse().map((character, index) => ({
    digit: Number(character),
    placeValue: 10 ** index,
  }));
}

function findPlaceValue(digit, value) {
  return findUnique(listPlaces(value), place => place.digit === digit)
    .placeValue;
}

export function solveEquation({ display }) {
  return searchBox(display, 0, 10000);
}

export function solveBlocks({ diagram }) {
  return sumValues(
    diagram.numbers.flatMap(blocks =>
      ['thousands', 'hundreds', 'tens', 'ones'].flatMap(name =>
        Array(blocks[name] ?? 0).fill(parseNumberName(name)),
      ),
    ),
  );
}

function solveAbacus({ diagram }) {
  return Number(diagram.beadCounts.join(''));
}

export function solveDigits({ numbers: [value] }) {
  return [...String(value)].map(Number);
}

export function solveComposition({ text }) {
  return sumValues(
    [...text.matchAll(/(\d+) ([a-z ]+?)(?=,| and |\?)/g)].map(
      ([, count, placeName]) => count * parseNumberName(placeName),
    ),
  );
}

export function solveDigitValue({ numbers: [digit, value] }) {
  return digit * findPlaceValue(digit, value);
}

export function solveDigitInPlace({ text, display }) {
  const placeValue = parseNumberName(text.match(/in the (.+) place/)[1]);
  return findUnique(
    listPlaces(parseDisplayedNumber(display)),
    place => place.placeValue === placeValue,
  ).digit;
}

export function solvePlaceName({ numbers: [digit], display }) {
  const placeValue = findPlaceValue(digit, parseDisplayedNumber(display));
  return choice => parseNumberName(choice.text) === placeValue;
}

export function solveUnitCount({ text, numbers: [total] }) {
  const placeValue = parseNumberName(text.match(/How many (.+) make/)[1]);
  return findUnique(
    listIntegers(1, 10000),
    count => count * placeValue === total,
  );
}

export const solvePlaceValue = createFormSolver({
  composeFromPlaces: solveComposition,
  digitValue: solveDigitValue,
  readAbacus: solveAbacus,
  readBlocks: solveBlocks,
  splitIntoPlaces: solveDigits,
});
