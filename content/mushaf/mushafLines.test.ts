import type { LayoutLine } from '../types';
import { buildMushafLines } from './mushafLines';

const WORD_1 = { verseId: '1:1', position: 1, isOrnament: false, transliteration: '' };
const WORD_2 = { ...WORD_1, position: 2 };
const ORNAMENT = { ...WORD_1, position: 3, isOrnament: true };

function buildLines(page: number, lineWords: LayoutLine['words'][], mushafPage = page) {
  return buildMushafLines({
    layoutLines: lineWords.map((words, index) => ({
      page,
      lineNumber: index + 1,
      kind: words.length > 0 ? 'text' : 'heading',
      words,
    })),
    chapters: [{ nameArabic: 'اسم' }],
    verses: [{ id: '1:1', number: 1, arabic: 'اب ج', mushafPage }],
    measureWordWidth: (word) => word.length,
  });
}

test('fills the lines with words and ornaments', () => {
  const lines = buildLines(3, [[WORD_1], [WORD_2, ORNAMENT]]);
  expect(lines.map((line) => line.text)).toEqual(['اب', 'ج ١']);
});

test('names a heading after the chapter of the verse that follows it', () => {
  const [heading] = buildLines(3, [[], [WORD_1, WORD_2, ORNAMENT]]);
  expect(heading).toMatchObject({ text: 'اسم', firstVerseId: '1:1' });
});

test("measures each of a line's words", () => {
  expect(buildLines(3, [[WORD_1, WORD_2, ORNAMENT]])[0]?.wordWidthsEm).toEqual([2, 1, 1]);
});

test.each([
  [2, true],
  [145, false],
  [604, true],
])('a short line on page %i has isCentered %s', (page, expected) => {
  expect(buildLines(page, [[WORD_1, WORD_2, ORNAMENT]])[0]?.isCentered).toBe(expected);
});

test('rejects lines that do not join back to the verse', () => {
  expect(() => buildLines(3, [[WORD_1, ORNAMENT, WORD_2]])).toThrow('join back to verse 1:1');
});

test('rejects words after the last verse', () => {
  expect(() => buildLines(3, [[WORD_1, WORD_2, ORNAMENT, ORNAMENT]])).toThrow(
    'after the last verse',
  );
});

test('rejects a verse on another page than the independent index gives', () => {
  expect(() => buildLines(3, [[WORD_1, WORD_2, ORNAMENT]], 4)).toThrow('on page 3, expected 4');
});
