import fc from 'fast-check';

import { buildSnippet, highlightRanges, parseSnippet, splitDisplayWords } from './snippet';

const NUMBERED_WORDS = Array.from({ length: 100 }, (_, index) => `w${index}`);

function highlightWords(firstIndex: number, lastIndex = firstIndex) {
  return highlightRanges([{ firstIndex, lastIndex }]);
}

test('wraps adjacent highlighted words in one element', () => {
  expect(buildSnippet(['a', 'b', 'c', 'd'], highlightWords(1, 2))).toBe('a <em>b c</em> d');
});

test('leaves the punctuation around a word outside its highlight', () => {
  expect(buildSnippet(['"mercy,"'], highlightWords(0))).toBe('"<em>mercy</em>,"');
});

test('escapes markup in the text', () => {
  expect(buildSnippet(['<em>', '&', 'a'], highlightWords(2))).toBe('&lt;em&gt; &amp; <em>a</em>');
});

test('cuts a long text on both sides of the match', () => {
  expect(buildSnippet(NUMBERED_WORDS, highlightWords(50))).toMatch(
    /^… w42 .*<em>w50<\/em>.* w71 …$/,
  );
});

test('fills the window backwards for a match at the end', () => {
  expect(buildSnippet(NUMBERED_WORDS, highlightWords(99))).toMatch(/^… w70 .*<em>w99<\/em>$/);
});

test('parses a snippet into plain and matched segments', () => {
  expect(parseSnippet('a &lt;b&gt; <em>c</em>')).toEqual([
    { text: 'a <b> ', isMatch: false },
    { text: 'c', isMatch: true },
  ]);
});

test('parsing restores any short text, whichever words are highlighted', () => {
  const piece = fc.constantFrom('a', 'ب', '<em>', '</em>', '&amp;', '&lt;', '&', '"', ' ', ' ');
  const words = fc.string({ unit: piece, maxLength: 30 }).map(splitDisplayWords);
  fc.assert(
    fc.property(words, fc.array(fc.nat(8)), (list, indexes) => {
      const snippet = buildSnippet(list, { wordIndexes: new Set(indexes), anchorIndex: 0 });
      expect(
        parseSnippet(snippet)
          .map(({ text }) => text)
          .join(''),
      ).toBe(list.join(' '));
    }),
    { seed: 1 },
  );
});

test('shows the anchor wherever it is', () => {
  fc.assert(
    fc.property(fc.nat(99), (index) => {
      expect(buildSnippet(NUMBERED_WORDS, highlightWords(index))).toContain(`<em>w${index}</em>`);
    }),
    { seed: 1 },
  );
});
