import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Verse, VerseId } from '@/quran/types';

import { useDatabase } from './DatabaseContext';
import { selectVerse } from './verses';

export function useVerse(verseId: VerseId): UseQueryResult<Verse> {
  const database = useDatabase();
  return useQuery({ queryKey: ['verse', verseId], queryFn: () => selectVerse(database, verseId) });
}
