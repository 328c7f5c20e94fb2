import { parsePageNumber } from './pageNumber';

test.each(['50', '050', ' 50 ', '٥٠', '۵۰', '\u200f۵۰'])('reads %j as page 50', (text) => {
  expect(parsePageNumber(text)).toBe(50);
});

test.each([1, 604])('accepts page %i', (page) => {
  expect(parsePageNumber(String(page))).toBe(page);
});

test.each(['', '0', '605', '-5', '5.5', '1e2', '5 0', 'fifty'])('rejects %j', (text) => {
  expect(parsePageNumber(text)).toBeNull();
});
