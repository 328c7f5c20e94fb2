import { convertHafsToUnicode } from './hafs';
import { getTranslation } from './sections';
import type { Language, Verse } from './types';

/** The Arabic in standard Unicode, a newline, the translation and "(Chapter name c:v)". */
export function formatVerseShareText(
  verse: Verse,
  language: Language,
  chapterName: string,
): string {
  const arabic = convertHafsToUnicode(verse.arabic);
  return `${arabic}\n${getTranslation(verse, language)} (${chapterName} ${verse.id})`;
}
