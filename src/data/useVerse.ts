import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Verse, VerseId } from '@/quran/types';

import { useDatabase } from './DatabaseContext';
import { selectVerse, selectVerses } from './verses';

export function useVerse(verseId: VerseId): UseQueryResult<Verse> {
  const database = useDatabase();
  return useQuery({ queryKey: ['verse', verseId], queryFn: () => selectVerse(database, verseId) });
}

/** Reads `verseIds` in one statement, for `useVerse`. Returns true until the first read has ended. */
export function useVersePreload(verseIds: VerseId[]): boolean {
  const database = useDatabase();
  return useQuery({
    queryKey: ['versePreload', verseIds],
    async queryFn({ client }) {
      const verses = await selectVerses(database, verseIds);
      for (const verse of verses) client.setQueryData(['verse', verse.id], verse);
      return null;
    },
    placeholderData: keepPreviousData,
    gcTime: 0,
  }).isPending;
}
