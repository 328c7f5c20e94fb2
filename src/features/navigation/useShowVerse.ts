import { router, usePathname } from 'expo-router';

import { useDatabase } from '@/data/DatabaseContext';
import { selectVerse } from '@/data/verses';
import { useSettings } from '@/features/preferences/settingsStore';
import { formatVerseId } from '@/quran/references';
import { parseTextSection } from '@/quran/sections';
import type { VerseReference } from '@/quran/types';

import { getMushafHref, getReaderHref } from './hrefs';

/** Moves an open Reader or Mushaf to a verse, or else opens it in the default translation. */
export function useShowVerse(): (reference: VerseReference) => void {
  const database = useDatabase();
  const [, screenName, sectionSegment] = usePathname().split('/');
  const defaultLanguage = useSettings((settings) => settings.defaultLanguage);

  return (reference) => {
    const openSection = screenName === 'read' ? parseTextSection(sectionSegment) : null;
    if (openSection) {
      router.replace(getReaderHref(openSection, reference));
    } else if (screenName === 'mushaf') {
      void selectVerse(database, formatVerseId(reference)).then((verse) =>
        router.replace(getMushafHref(verse.mushafPage, verse.id)),
      );
    } else {
      router.push(getReaderHref(defaultLanguage, reference));
    }
  };
}
