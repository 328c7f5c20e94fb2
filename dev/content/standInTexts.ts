import {
  formatVerseId,
  getReferenceAtIndex,
  getVerseCount,
  TOTAL_VERSE_COUNT,
} from '@/quran/references';
import type { Language, VerseReference } from '@/quran/types';

import { readQuranJson } from '../../content/sources/packageData';
import type { SourceTexts, TafseerEntry, VerseTexts } from '../../content/types';

const VERSES_PER_BLOCK = 5;
const INSTRUCTION =
  'To get the real text, connect to the internet and run "npm run build:content".';

/** The two translations from an npm package, and placeholders for what only a download has. */
export async function loadStandInTexts(): Promise<SourceTexts> {
  const references = Array.from({ length: TOTAL_VERSE_COUNT }, (_, index) =>
    getReferenceAtIndex(index),
  );
  return {
    english: await loadTranslation('en'),
    urdu: await loadTranslation('ur'),
    romanUrdu: new Map(
      references.map((reference) => [
        formatVerseId(reference),
        `Placeholder for the Roman Urdu. ${INSTRUCTION}`,
      ]),
    ),
    tafseer: {
      en: references.map((reference) => createPlaceholderEntry('en', reference)),
      ur: references.map((reference) => createPlaceholderEntry('ur', reference)),
    },
  };
}

async function loadTranslation(language: Language): Promise<VerseTexts> {
  const chapters = await readQuranJson(language);
  return new Map(
    chapters.flatMap((chapter) =>
      chapter.verses.map(
        (verse) =>
          [formatVerseId({ chapter: chapter.id, number: verse.id }), verse.translation] as const,
      ),
    ),
  );
}

/** Has a heading in English and verse labels in Urdu, as the real commentaries do. */
function createPlaceholderEntry(language: Language, reference: VerseReference): TafseerEntry {
  const { chapter, number } = reference;
  const fromVerse = number - ((number - 1) % VERSES_PER_BLOCK);
  const toVerse = Math.min(fromVerse + VERSES_PER_BLOCK - 1, getVerseCount(chapter));
  const paragraphs = language === 'en' ? ['Placeholder Commentary'] : [];
  for (let verse = fromVerse; verse <= toVerse; verse += 1) {
    const label = language === 'ur' ? `[${verse}] ` : '';
    paragraphs.push(
      `${label}Placeholder for the commentary on ${chapter}:${verse}. ${INSTRUCTION}`,
    );
  }
  return { ...reference, text: paragraphs.join('\n\n') };
}
