import {
  useQuery,
  useQueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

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

function createPageQuery(database: SqlExecutor, page: number): UseQueryOptions<PageContent> {
  return { queryKey: ['mushafPage', page], queryFn: () => loadPageContent(database, page) };
}

export function usePageContent(page: number): UseQueryResult<PageContent> {
  return useQuery(createPageQuery(useDatabase(), page));
}

/** The returned function never rejects: a failure shows when the page is drawn. */
export function usePrefetchPage(): (page: number) => Promise<void> {
  const database = useDatabase();
  const queryClient = useQueryClient();
  return (page) => queryClient.prefetchQuery(createPageQuery(database, page));
}
