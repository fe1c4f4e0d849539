import { evaluate, isClose, listSymbolNames } from '../evaluate';
import { addRepeatedly } from '../integers';
import { createBindings } from './sampling';

/** By form: the quantity asked for, from the letter's value, the story's numbers and its text. */
const STORY_MODELS = {
  age: (age, [difference]) => age + difference,
  busRiders: (leaving, [riders, boarding]) => riders + boarding - leaving,
  equalPieces: (length, [pieceCount]) => length / pieceCount,
  pagesLeft: (dailyPages, [pageCount, dayCount]) =>
    addRepeatedly(pageCount, -dailyPages, dayCount),
  timesAndMore: (members, [multiple, extra]) =>
    addRepeatedly(extra, members, multiple),
  totalCost: (notebookPrice, [penPrice, notebookCount]) =>
    addRepeatedly(penPrice, notebookPrice, notebookCount),
  percentChange: (crop, [percent], text) =>
    addRepeatedly(
      crop,
      (text.includes('% more') ? crop : -crop) / 100,
      percent,
    ),
  perimeter: (width, [extra]) =>
    width + (width + extra) + width + (width + extra),
  riverDistance: (speed, [current, hours], text) =>
    addRepeatedly(
      0,
      text.includes('upstream') ? speed - current : speed + current,
      hours,
    ),
  seatsInRow: (row, [firstRowSeats, increment]) =>
    addRepeatedly(firstRowSeats, increment, row - 1),
  taxiFare: (distance, [baseFare, baseDistance, rate]) =>
    addRepeatedly(baseFare, rate, distance - baseDistance),
  twoDigitNumber: (tensDigit, [onesDigit]) =>
    Number(`${tensDigit}${onesDigit}`),
};

export function solveExpressionStory({ form, text, choices }) {
  const model = STORY_MODELS[form.replace(/Value$/, '')];
  const assignmentPattern = /x = (\d+)/;
  const numbers = text.replace(assignmentPattern, '').match(/\d+/g).map(Number);
  if (!choices) {
    return model(Number(assignmentPattern.exec(text)[1]), numbers, text);
  }
  return ({ expression }) =>
    [6, 7, 9].every(value =>
      isClose(
        evaluate(
          expression,
          createBindings(listSymbolNames(expression), () => value),
        ),
        model(value, numbers, text),
      ),
    );
}
