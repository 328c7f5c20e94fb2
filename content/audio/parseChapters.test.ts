import { parseChapters } from './parseChapters';

test('sorts chapters and drops duplicates', () => {
  expect(parseChapters(['36', '1', '36'])).toEqual([1, 36]);
});

test('expands a range', () => {
  expect(parseChapters(['112-114'])).toEqual([112, 113, 114]);
});

test('reads "all" as the 114 chapters', () => {
  expect(parseChapters(['ALL'])).toEqual(parseChapters(['1-114']));
});

test('accepts commas, leading zeros and Urdu digits', () => {
  expect(parseChapters(['001,', '۳۶,2'])).toEqual([1, 2, 36]);
});

test.each(['0', '115', '1-115', '5-3', '1.5', 'yasin'])('refuses "%s" and names it', (term) => {
  expect(() => parseChapters(['1', term])).toThrow(`"${term}" is not a chapter`);
});

test('shows the usage when no chapter is given', () => {
  expect(() => parseChapters([])).toThrow('npm run build:audio -- 1 36');
});
