import { formatCount } from './formatCount';

test.each([
  [0, '0'],
  [999, '999'],
  [6236, '6,236'],
  [1234567, '1,234,567'],
])('formats %i as %s', (count, expectedText) => {
  expect(formatCount(count)).toBe(expectedText);
});
