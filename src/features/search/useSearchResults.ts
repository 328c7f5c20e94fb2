import {
  keepPreviousData,
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
} from '@tanstack/react-query';

import { showToast } from '@/components/toastStore';
import type { SqlExecutor } from '@/data/database';
import { useDatabase } from '@/data/DatabaseContext';
import type { Services } from '@/services/services';
import { useServices } from '@/services/ServicesContext';

import { searchContent, type SearchPage } from './searchContent';
import type { SearchQuery } from './searchQuery';

const PAGE_SIZE = 20;

/** `isOffline` is the source of the pages before `offset`. */
interface PageRequest {
  offset: number;
  isOffline: boolean;
}

interface LoadedPage extends SearchPage {
  query: SearchQuery;
  offset: number;
}

/** The pages of one query, all from one source. */
export interface ResultList extends SearchPage {
  query: SearchQuery;
}

export interface SearchState {
  /** Null until a search has ended. While `isLoading`, it holds the previous query's results. */
  results: ResultList | null;
  isLoading: boolean;
  isLoadingNextPage: boolean;
  hasFailed: boolean;
  loadNextPage: () => void;
  restartSearch: () => void;
}

/** Each query has its own cache entry, so a late response cannot replace a newer query's results. */
export function useSearchResults(query: SearchQuery | null): SearchState {
  const database = useDatabase();
  const services = useServices();
  const queryClient = useQueryClient();
  const queryKey = ['search', query];
  const search = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam, signal }) =>
      query && loadPage(database, services, query, pageParam, signal),
    initialPageParam: { offset: 0, isOffline: false },
    getNextPageParam: getNextPageRequest,
    select: joinPages,
    placeholderData: keepPreviousData,
    // Repeating a search asks the server again, in case the earlier results were offline.
    gcTime: 0,
  });
  return {
    results: search.data ?? null,
    isLoading: search.isPending || search.isPlaceholderData,
    isLoadingNextPage: search.isFetchingNextPage,
    hasFailed: search.isError,
    loadNextPage() {
      if (search.hasNextPage && !search.isFetching) void search.fetchNextPage();
    },
    restartSearch: () => void queryClient.resetQueries({ queryKey }),
  };
}

/** The two sources rank differently, so a list that loses the server restarts at offset 0. */
async function loadPage(
  database: SqlExecutor,
  services: Services,
  query: SearchQuery,
  { offset, isOffline }: PageRequest,
  signal: AbortSignal,
): Promise<LoadedPage> {
  const usesServer = !isOffline && (await services.network.getType()) !== 'none';
  const sources = { database, apiBaseUrl: usesServer ? services.apiBaseUrl : null };
  const page = await searchContent(sources, { ...query, offset, limit: PAGE_SIZE }, signal);
  if (offset === 0 || page.isOffline === isOffline) return { ...page, query, offset };

  showToast({ message: 'Connection lost. The results start again, offline.' });
  return loadPage(database, services, query, { offset: 0, isOffline: true }, signal);
}

function getNextPageRequest(page: LoadedPage | null): PageRequest | null {
  if (!page || page.items.length === 0) return null;
  const offset = page.offset + page.items.length;
  return offset < page.total ? { offset, isOffline: page.isOffline } : null;
}

function joinPages({ pages }: InfiniteData<LoadedPage | null>): ResultList | null {
  const lastPage = pages.at(-1);
  if (!lastPage) return null;
  const items = pages.flatMap((page) => (page?.isOffline === lastPage.isOffline ? page.items : []));
  return { ...lastPage, items };
}
