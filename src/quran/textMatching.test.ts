import { findHighlight, type QueryTerm, type TextQuery } from './textMatching';

function createQuery(text: string, overrides: Partial<QueryTerm> = {}): TextQuery {
  const words = text.split(' ');
  return {
    words,
    terms: words.map((word) => ({ word, variants: [], isPrefix: false, ...overrides })),
  };
}

function findIndexes(spellings: string[][], query: TextQuery) {
  return [...findHighlight(spellings, query).wordIndexes];
}

test('highlights only the phrase where it occurs', () => {
  expect(findIndexes([['b', 'a', 'b', 'a']], createQuery('a b'))).toEqual([1, 2]);
});

test('highlights every query word where the phrase does not occur', () => {
  expect(findIndexes([['b', 'x', 'a']], createQuery('a b'))).toEqual([0, 2]);
});

test('follows a phrase through words with several tokens and with none', () => {
  expect(findIndexes([['x', 'a b', '', 'c']], createQuery('b c'))).toEqual([1, 2, 3]);
});

test('matches in the second spelling', () => {
  expect(
    findIndexes(
      [
        ['x', 'الصلاه'],
        ['x', 'الصلوه'],
      ],
      createQuery('الصلوه'),
    ),
  ).toEqual([1]);
});

test('highlights variants and completions', () => {
  const query = createQuery('mercy', { variants: ['mercies'], isPrefix: true });
  expect(findIndexes([['mercies', 'x', 'mercys']], query)).toEqual([0, 2]);
});

test('anchors where the query words come together', () => {
  const spelling = ['a', ...Array<string>(40).fill('x'), 'b', 'x', 'a'];
  expect(findHighlight([spelling], createQuery('a b')).anchorIndex).toBe(41);
});
