import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { getReaderHref } from '@/features/navigation/hrefs';
import { NotFoundScreen } from '@/features/navigation/NotFoundScreen';
import { useSettings } from '@/features/preferences/settingsStore';
import { parseVerseId } from '@/quran/references';

export default function VerseLinkRoute(): ReactElement {
  const { chapter, verse } = useLocalSearchParams<{ chapter: string; verse: string }>();
  const defaultLanguage = useSettings((settings) => settings.defaultLanguage);
  const reference = parseVerseId(`${chapter}:${verse}`);
  if (!reference) return <NotFoundScreen />;
  return <Redirect href={getReaderHref(defaultLanguage, reference)} />;
}
