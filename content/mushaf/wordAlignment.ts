import { splitHafsWords } from '@/quran/hafs';
import type { VerseId } from '@/quran/types';

import type { LayoutLine, LayoutWord } from '../types';

/** The position of the layout word that is two Hafs words. */
const JOINED_WORD_POSITIONS: Record<VerseId, number> = {
  '2:181': 3,
  '8:6': 4,
  '13:37': 8,
  '37:130': 3,
};

/** The position of the first of two layout words that are one Hafs word. */
const DIVIDED_WORD_POSITIONS: Record<VerseId, number> = { '15:7': 1, '27:20': 4, '36:22': 1 };

export interface AlignedWord {
  text: string;
  transliteration: string;
  /** The layout word whose line this word is printed on. */
  layoutWord: LayoutWord;
}

/** Groups the layout's words by verse, without the ornaments. */
export function groupLayoutWords(lines: LayoutLine[]): Map<VerseId, LayoutWord[]> {
  const wordsByVerse = new Map<VerseId, LayoutWord[]>();
  for (const word of lines.flatMap((line) => line.words)) {
    if (word.isOrnament) continue;
    wordsByVerse.set(word.verseId, [...(wordsByVerse.get(word.verseId) ?? []), word]);
  }
  return wordsByVerse;
}

/** Pairs each Hafs word of a verse with its word in the layout. */
export function alignWords(
  verseId: VerseId,
  arabic: string,
  layoutWords: LayoutWord[],
): AlignedWord[] {
  const slots = layoutWords.flatMap((layoutWord, index) => {
    const { position, transliteration } = layoutWord;
    if (position === JOINED_WORD_POSITIONS[verseId]) {
      const [first = '', ...remaining] = transliteration.split(' ');
      return [
        { layoutWord, transliteration: first },
        { layoutWord, transliteration: remaining.join(' ') },
      ];
    }
    if (position === DIVIDED_WORD_POSITIONS[verseId]) {
      const second = layoutWords[index + 1]?.transliteration;
      return [{ layoutWord, transliteration: `${transliteration} ${second}` }];
    }
    if (position - 1 === DIVIDED_WORD_POSITIONS[verseId]) return [];
    return [{ layoutWord, transliteration }];
  });

  const hafsWords = splitHafsWords(arabic);
  if (slots.length !== hafsWords.length) {
    throw new Error(
      `Mushaf layout: verse ${verseId} has ${slots.length} words, expected ${hafsWords.length}`,
    );
  }
  return slots.map((slot, index) => ({ ...slot, text: hafsWords[index] ?? '' }));
}
