import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { SqlExecutor } from '@/data/database';
import { useDatabase } from '@/data/DatabaseContext';
import { selectPageLines } from '@/data/mushaf';
import { selectPageVerses } from '@/data/verses';
import type { Verse } from '@/quran/types';

import { parseLine, type Line } from './pageLines';

export interface PageContent {
  page: number;
  lines: Line[];
  verses: [Verse, ...Verse[]];
}

async function loadPageContent(database: SqlExecutor, page: number): Promise<PageContent> {
  const [printedLines, [firstVerse, ...laterVerses]] = await Promise.all([
    selectPageLines(database, page),
    selectPageVerses(database, page),
  ]);
  if (!firstVerse) throw new RangeError(`page ${page} has no verses`);
  return { page, lines: printedLines.map(parseLine), verses: [firstVerse, ...laterVerses] };
}

/** After `page` changes, `data` stays the previous page's until the new one has loaded. */
export function usePageContent(page: number): UseQueryResult<PageContent> {
  const database = useDatabase();
  return useQuery({
    queryKey: ['mushafPage', page],
    queryFn: () => loadPageContent(database, page),
    placeholderData: keepPreviousData,
    structuralSharing: false,
  });
}
