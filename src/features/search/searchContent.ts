import { fetchSearchResults } from '@/api/searchClient';
import { selectContentVersion } from '@/data/contentVersion';
import type { SqlExecutor } from '@/data/database';
import { searchOffline } from '@/data/offlineSearch';
import type { SearchRequest, SearchResults } from '@/quran/searchResults';

export interface SearchPage extends SearchResults {
  isOffline: boolean;
}

export interface SearchSources {
  database: SqlExecutor;
  /** Null leaves the server out. */
  apiBaseUrl: string | null;
}

/** Asks the server, and searches the bundled index whenever the server gives no usable answer. */
export async function searchContent(
  { database, apiBaseUrl }: SearchSources,
  request: SearchRequest,
  signal?: AbortSignal,
): Promise<SearchPage> {
  if (apiBaseUrl !== null) {
    const { searchIndexVersion } = await selectContentVersion(database);
    const parameters = { ...request, indexVersion: searchIndexVersion };
    const response = await fetchSearchResults(apiBaseUrl, parameters, signal).catch(
      (error: unknown) => {
        if (signal?.aborted) throw error;
        return null;
      },
    );
    // Another version may normalize differently and number its paragraphs differently.
    if (response?.searchIndexVersion === searchIndexVersion) {
      return { ...response, isOffline: false };
    }
  }
  return { ...(await searchOffline(database, request)), isOffline: true };
}
