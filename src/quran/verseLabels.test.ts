import { findVerseLabels, formatVerseLabel, splitLeadingVerseLabel } from './verseLabels';

describe('findVerseLabels', () => {
  test.each([
    ['[5]', 5, 5],
    ['[4,3]', 3, 4],
    ['[18، 19]', 18, 19],
    ['[114-112]', 112, 114],
    ['[7 - 9]', 7, 9],
    ['[\u064b12]', 12, 12],
  ])('reads %s as verses %i to %i', (text, fromVerse, toVerse) => {
    expect(findVerseLabels(text)).toEqual([{ start: 0, end: text.length, fromVerse, toVerse }]);
  });

  test.each(['(5)', '[]', '[البقرة: 5]', '[2024]'])('finds no label in %s', (text) => {
    expect(findVerseLabels(text)).toEqual([]);
  });
});

describe('splitLeadingVerseLabel', () => {
  test('separates the label from the text after it', () => {
    expect(splitLeadingVerseLabel('[5] text')).toMatchObject({
      label: { fromVerse: 5 },
      remainder: 'text',
    });
  });

  test('leaves a label that is not at the start', () => {
    expect(splitLeadingVerseLabel('text [5]')).toEqual({ label: null, remainder: 'text [5]' });
  });
});

test.each([
  [5, 5, '5'],
  [112, 114, '112–114'],
])('formatVerseLabel writes verses %i to %i as %s', (fromVerse, toVerse, expected) => {
  expect(formatVerseLabel({ start: 0, end: 0, fromVerse, toVerse })).toBe(expected);
});
