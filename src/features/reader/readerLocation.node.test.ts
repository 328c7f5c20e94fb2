import fc from 'fast-check';

import { TOTAL_VERSE_COUNT, getReferenceAtIndex } from '@/quran/references';
import { TEXT_SECTIONS } from '@/quran/types';

import { formatReaderParameters, parseReaderLocation } from './readerLocation';

it('parses the parameters of any location back to that location', () => {
  const anyLocation = fc
    .tuple(fc.constantFrom(...TEXT_SECTIONS), fc.nat(TOTAL_VERSE_COUNT - 1), fc.option(fc.nat(999)))
    .map(([section, verseIndex, paragraphIndex]) => ({
      section,
      ...getReferenceAtIndex(verseIndex),
      paragraphIndex,
    }));
  fc.assert(
    fc.property(anyLocation, (location) => {
      expect(parseReaderLocation(formatReaderParameters(location))).toEqual(location);
    }),
    { seed: 8 },
  );
});

it.each([
  { section: 'mushaf' },
  { chapter: '115' },
  { verse: '0' },
  { verse: '287' },
  { verse: '1.5' },
  { verse: undefined },
  { paragraph: '-1' },
  { paragraph: 'first' },
])('rejects %o', (invalidParameter) => {
  const parameters = { section: 'en', chapter: '2', verse: '255', ...invalidParameter };
  expect(parseReaderLocation(parameters)).toBeNull();
});
