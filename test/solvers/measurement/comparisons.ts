import { acceptExtremeChoice, findExtremeItem } from '../comparisons';
import { listPermutations } from '../lists';
import { findUnique } from '../search';
const FILLED_QUARTERS = { empty: 0, 'half full': 2, full: 4 };

export function solveSize(view) {
  if (view.text.includes('middle-sized')) {
    const sizes = view.choices.map(({ diagram }) => diagram.size);
    return ({ diagram }) =>
      sizes.filter(size => size < diagram.size).length ===
      sizes.filter(size => size > diagram.size).length;
  }
  return acceptExtremeChoice(view, ({ diagram }) => diagram.size);
}

export function solveLengthOrHeight(view) {
  return acceptExtremeChoice(
    view,
    ({ diagram: { height, objects } }) =>
      height ?? objects[0].end - objects[0].start,
  );
}

export function solveContainer(view) {
  const state = view.text.match(/that is (.+)\./)?.[1];
  if (state) {
    return ({ diagram }) => diagram.filledQuarters === FILLED_QUARTERS[state];
  }
  return view.text.includes('can hold')
    ? solveSize(view)
    : acceptExtremeChoice(view, ({ diagram }) => diagram.filledQuarters);
}

function listColoredLengths({ diagram, diagramText }) {
  const colors = diagramText.match(/\w+(?= (pencil|crayon|ribbon))/g);
  return diagram.objects.map(({ start, end }, index) => ({
    color: colors[index].toLowerCase(),
    length: end - start,
  }));
}

export function solveLengthOrder(view) {
  const sign = view.text.includes('from shortest') ? 1 : -1;
  return listColoredLengths(view)
    .sort((left, right) => sign * (left.length - right.length))
    .map(({ color }) => color)
    .join(', ');
}

export function solveExtremeOnGrid(view) {
  return findExtremeItem(
    view.text,
    listColoredLengths(view),
    ({ length }) => length,
  ).color;
}

export function solveLengthClues({ text, choices }) {
  const clues = [
    ...text.toLowerCase().matchAll(/(\w+) is (longer|shorter) than (\w+)/g),
  ];
  const ascendingColors = findUnique(
    listPermutations(choices.map(choice => choice.text)),
    colors =>
      clues.every(
        ([, subject, relation, object]) =>
          colors.indexOf(subject) > colors.indexOf(object) ===
          (relation === 'longer'),
      ),
  );
  return findExtremeItem(text, ascendingColors, color =>
    ascendingColors.indexOf(color),
  );
}
