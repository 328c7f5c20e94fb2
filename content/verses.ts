import {
  formatVerseId,
  getReferenceAtIndex,
  TOTAL_VERSE_COUNT,
  VERSE_COUNTS,
} from '@/quran/references';
import type { Chapter, VerseId } from '@/quran/types';

import { alignWords, groupLayoutWords } from './mushaf/wordAlignment';
import type { ContentVerse, PackageData, SourceTexts } from './types';

/** Here the independent copy encodes a hamza as a mark, where the Hafs text has the letter. */
const VERSE_WITH_HAMZA_MARK = '2:72';

export function assertChapterVerseCounts(chapters: Pick<Chapter, 'verseCount'>[]): void {
  VERSE_COUNTS.forEach((expected, index) => {
    const actual = chapters[index]?.verseCount ?? 0;
    if (actual !== expected) {
      throw new Error(`Chapters: chapter ${index + 1} has ${actual} verses, expected ${expected}`);
    }
  });
}

/** Combines every source's text for each verse. Throws on the first verse that fails a check. */
export function buildVerses(
  packageData: PackageData,
  texts: Omit<SourceTexts, 'tafseer'>,
): ContentVerse[] {
  const layoutWordsByVerse = groupLayoutWords(packageData.layoutLines);
  return Array.from({ length: TOTAL_VERSE_COUNT }, (_, verseIndex) => {
    const reference = getReferenceAtIndex(verseIndex);
    const id = formatVerseId(reference);
    const arabic = requireText('Hafs text', id, packageData.hafs[verseIndex]);
    assertSameLetters(id, arabic, packageData.independentHafs[verseIndex] ?? '');
    const wordTransliterations = alignWords(id, arabic, layoutWordsByVerse.get(id) ?? []).map(
      (word) => word.transliteration,
    );
    const transliteration = wordTransliterations.filter((word) => word !== '').join(' ');
    return {
      id,
      ...reference,
      ...packageData.locateVerse(reference),
      arabic,
      arabicSimple: requireText('Tanzil text', id, packageData.arabicSimple[verseIndex]),
      wordTransliterations,
      transliteration: requireText('Transliteration', id, transliteration),
      english: requireText('English translation', id, texts.english.get(id)),
      urdu: requireText('Urdu translation', id, texts.urdu.get(id)),
      romanUrdu: requireText('Roman Urdu translation', id, texts.romanUrdu.get(id)),
    };
  });
}

/** Returns `text` without surrounding whitespace. */
export function requireText(
  sourceName: string,
  verseId: VerseId,
  text: string | undefined,
): string {
  if (text === undefined) throw new Error(`${sourceName}: verse ${verseId} is missing`);
  if (text.trim() === '') throw new Error(`${sourceName}: verse ${verseId} is empty`);
  return text.trim();
}

function assertSameLetters(verseId: VerseId, arabic: string, independentArabic: string): void {
  const ignoredLetters = verseId === VERSE_WITH_HAMZA_MARK ? /ء/g : /^$/;
  const [letters, independentLetters] = [arabic, independentArabic].map((text) =>
    text.replace(/[^\u0621-\u063a\u0641-\u064a\u0671]/g, '').replace(ignoredLetters, ''),
  );
  if (letters !== independentLetters) {
    throw new Error(`Hafs text: the letters of verse ${verseId} differ from the independent copy`);
  }
}
