import type { ReactElement } from 'react';

import { TranslationExcerpt } from '@/components/TranslationExcerpt';
import { useVerse } from '@/data/useVerse';
import { useSettings } from '@/features/preferences/settingsStore';
import { getTranslation } from '@/quran/sections';
import type { VerseId } from '@/quran/types';

/** One line of a verse's default translation. */
export function VerseExcerpt({ verseId }: { verseId: VerseId }): ReactElement {
  const language = useSettings((settings) => settings.defaultLanguage);
  const { data: verse } = useVerse(verseId);
  // A no-break space holds the line's height until the verse has loaded.
  const text = verse ? getTranslation(verse, language) : '\u00a0';
  return <TranslationExcerpt language={language} text={text} />;
}
