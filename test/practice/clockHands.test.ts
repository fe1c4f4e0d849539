import { movePoint } from '../../src/figures/vectors';
import { moveHandDrag, readDraggedTime } from '../../src/practice/clockHands';

test.each([
  ['minute', '3:00', [1, 3, 6], '3:30'],
  ['minute', '3:00', [11, 9, 6], '3:30'],
  ['minute', '3:30', [8, 10, 12], '4:00'],
  ['minute', '12:10', [1, 12, 11], '11:55'],
  ['minute', '3:00', [1, 2.3], '3:10'],
  ['hour', '9:30', [7, 5, 3], '3:30'],
  ['hour', '9:30', [7, 5, 3.5], '3:30'],
  ['hour', '9:55', [7, 5, 3.9], '3:55'],
])(
  'dragging the %s hand from %s through the numerals %j gives %s',
  (hand, start, numerals, expected) => {
    const parseTime = time => ({
      hour: Number(time.split(':')[0]),
      minute: Number(time.split(':')[1]),
    });
    const startTime = parseTime(start);
    const drag = numerals
      .map(numeral => movePoint([0, 0], numeral * 30 - 90, 50))
      .reduce(moveHandDrag, { hand, startTime, dialMinutes: startTime.minute });
    expect(readDraggedTime(drag, 5)).toEqual(parseTime(expected));
  },
);
