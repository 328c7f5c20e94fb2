import { formatDay } from './formatDay';

const TODAY = new Date(2027, 2, 1, 0, 5);

test.each([
  [new Date(2027, 2, 1, 0, 1), 'Today'],
  [new Date(2027, 1, 28, 23, 59), 'Yesterday'],
  [new Date(2027, 1, 27, 23, 59), '27 Feb'],
  [new Date(2026, 2, 1), '1 Mar 2026'],
])('formats %s as "%s"', (date, expected) => {
  expect(formatDay(date.getTime(), TODAY)).toBe(expected);
});
