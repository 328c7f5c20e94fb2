import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useDatabase } from '@/data/DatabaseContext';
import { selectBlockStartIndexes, selectChapterBlocks, selectVerseBlocks } from '@/data/tafseer';
import type { RailStops } from '@/features/reader/rail/railGeometry';
import type { ReaderContentQuery } from '@/features/reader/readerContent';
import type { ReaderTarget } from '@/features/reader/readerStore';
import { getSectionLanguage } from '@/quran/sections';

import { createTafseerRows, getTafseerTargetKey, type TafseerRow } from './tafseerRows';

/** A chapter's commentary is up to a megabyte of text, so it leaves the cache soon after use. */
const CACHE_TIME_MS = 30_000;

/** Reads the target's block first, so that it opens without waiting for the rest of its chapter. */
export function useTafseerContent(target: ReaderTarget): ReaderContentQuery<TafseerRow> & {
  stops: RailStops | undefined;
} {
  const database = useDatabase();
  const language = getSectionLanguage(target.section);

  const verseQuery = useQuery({
    queryKey: ['tafseer', language, target.chapter, target.number],
    queryFn: () => selectVerseBlocks(database, language, target),
    gcTime: CACHE_TIME_MS,
  });
  const chapterQuery = useQuery({
    queryKey: ['tafseer', language, target.chapter],
    queryFn: () => selectChapterBlocks(database, language, target.chapter),
    gcTime: CACHE_TIME_MS,
    enabled: verseQuery.isSuccess,
  });
  const stopsQuery = useQuery({
    queryKey: ['tafseer', language, 'blockStarts'],
    queryFn: () => selectBlockStartIndexes(database, language),
    enabled: verseQuery.isSuccess,
  });

  const blocks = chapterQuery.data ?? verseQuery.data;
  const hasAllRows = chapterQuery.isSuccess;
  const rows = useMemo(() => blocks && createTafseerRows(blocks), [blocks]);
  const content = useMemo(
    () =>
      blocks &&
      rows && { target, rows, hasAllRows, targetKey: getTafseerTargetKey(blocks, target) },
    [target, blocks, rows, hasAllRows],
  );

  const failedQueries = [verseQuery, chapterQuery, stopsQuery].filter((query) => query.isError);
  return {
    content,
    stops: stopsQuery.data,
    isError: failedQueries.length > 0,
    retry: () => failedQueries.forEach((query) => void query.refetch()),
  };
}
