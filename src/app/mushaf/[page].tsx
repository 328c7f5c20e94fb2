import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { MushafScreen } from '@/features/mushaf/MushafScreen';
import { parsePageNumber } from '@/features/mushaf/pageNumber';
import { NotFoundScreen } from '@/features/navigation/NotFoundScreen';

export default function MushafRoute(): ReactElement {
  const parameters = useLocalSearchParams<{ page: string; verse?: string }>();
  const page = parsePageNumber(parameters.page);
  if (page === null) return <NotFoundScreen />;
  const verseId = parameters.verse ?? null;
  return (
    <MushafScreen key={`${page} ${verseId}`} initialPage={page} highlightedVerseId={verseId} />
  );
}
