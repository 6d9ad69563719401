import { fileNameFor } from './fileName';
import { daysBetween, localDateAt, mondayOf, shiftDate } from './localDate';
import { readTypedNumber } from './typedNumber';

test.each([
  ['72,5', 72.5],
  [' 72.5 ', 72.5],
  ['72,5 KG', 72.5],
  ['７２．５', 72.5],
  ['1\u00a0200', 1200],
  ['0,125', 0.125],
  ['1,200', 'ambiguous'],
  ['160 lb', 'notANumber'],
  ['7e1', 'notANumber'],
  ['  ', 'empty'],
])('the typed weight %j reads as %j', (typed, expected) => {
  expect(readTypedNumber(typed, 'kg')).toBe(expected);
});

test('a local date follows the offset where the ride began', () => {
  const instant = Date.parse('2026-03-02T22:00:00Z');
  expect([localDateAt(instant, 600), localDateAt(instant, -480)]).toEqual(['2026-03-03', '2026-03-02']);
});

test('calendar arithmetic crosses a clock change one day at a time', () => {
  expect(shiftDate('2026-10-24', 2)).toBe('2026-10-26');
  expect(daysBetween('2026-03-28', '2026-03-30')).toBe(2);
  expect(mondayOf('2026-10-25')).toBe('2026-10-19');
});

test('a title cannot become a path', () => {
  expect(fileNameFor('../../Über: den/Knoten?', 'gpx')).toBe('Über den Knoten.gpx');
  expect(fileNameFor('..', 'fit')).toBe('cobblewatt.fit');
});
