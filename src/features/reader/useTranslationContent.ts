import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useMemo, useRef } from 'react';

import type { Database } from '@/data/database';
import { useDatabase } from '@/data/DatabaseContext';
import { selectChapterVerses } from '@/data/verses';
import { getSectionLanguage } from '@/quran/sections';
import type { Verse } from '@/quran/types';

import type { ReaderContentQuery } from './readerContent';
import { createTranslationRows, getTranslationTargetKey, type TranslationRow } from './readerRows';
import type { ReaderTarget } from './readerStore';

/** About two frames, so that the chapters which a moving finger only passes are not read. */
const PREFETCH_DELAY_MS = 30;

function getChapterQuery(
  database: Database,
  chapter: number,
): { queryKey: unknown[]; queryFn: () => Promise<Verse[]> } {
  return {
    queryKey: ['chapterVerses', chapter],
    queryFn: () => selectChapterVerses(database, chapter),
  };
}

export function useTranslationContent(target: ReaderTarget): ReaderContentQuery<TranslationRow> {
  const database = useDatabase();
  const verseQuery = useQuery(getChapterQuery(database, target.chapter));
  const verses = verseQuery.data;
  const content = useMemo(
    () =>
      verses && {
        target,
        rows: createTranslationRows(target.chapter, verses, getSectionLanguage(target.section)),
        hasAllRows: true,
        targetKey: getTranslationTargetKey(target.number),
      },
    [target, verses],
  );
  return { content, isError: verseQuery.isError, retry: () => void verseQuery.refetch() };
}

export function usePrefetchChapter(): (chapter: number) => void {
  const database = useDatabase();
  const queryClient = useQueryClient();
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  return useCallback(
    (chapter) => {
      clearTimeout(timerRef.current);
      timerRef.current = setTimeout(
        () => void queryClient.prefetchQuery(getChapterQuery(database, chapter)),
        PREFETCH_DELAY_MS,
      );
    },
    [database, queryClient],
  );
}
