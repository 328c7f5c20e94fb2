import { reducePhoneticQuery } from '@/quran/phonetic';

import { MAX_QUERY_LENGTH, parseSearchQuery } from './searchQuery';

test('normalizes a text query', () => {
  expect(parseSearchQuery(' The QUR’AN ', 'en', false)).toEqual({
    status: 'valid',
    query: { q: 'the quran', scope: 'en', phonetic: false },
  });
});

test.each(['ٱللَّهُ ٱلصَّمَدُ ﴿٢﴾', 'ٱللَّهُ ٱلصَّمَدُ (112:2)'])(
  'drops the number after the pasted verse %s',
  (text) => {
    expect(parseSearchQuery(text, 'ar', false)).toMatchObject({ query: { q: 'الله الصمد' } });
  },
);

test('keeps a typed number', () => {
  expect(parseSearchQuery('بدر 313', 'all', false)).toMatchObject({ query: { q: 'بدر 313' } });
});

test('treats blank text as no query', () => {
  expect(parseSearchQuery('  ', 'all', false).status).toBe('empty');
});

test.each(['a', '**', 'a!', 'بِ'])('finds %s too short after normalization', (text) => {
  expect(parseSearchQuery(text, 'all', false).status).toBe('tooShort');
});

test('refuses a query past the limit', () => {
  expect(parseSearchQuery('a'.repeat(MAX_QUERY_LENGTH + 1), 'all', false).status).toBe('tooLong');
});

test('searches the verses by sound whatever the scope', () => {
  expect(parseSearchQuery('Bismillah', 'tafseerUr', true)).toEqual({
    status: 'valid',
    query: { q: reducePhoneticQuery('Bismillah'), scope: 'ar', phonetic: true },
  });
});

test.each(['رحمت', '255'])('searches %s as text although Phonetic is on', (text) => {
  expect(parseSearchQuery(text, 'ur', true)).toEqual({
    status: 'valid',
    query: { q: text, scope: 'ur', phonetic: false },
  });
});
