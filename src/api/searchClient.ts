import { parseVerseId } from '@/quran/references';
import { isTafseerScope, TEXT_SCOPES } from '@/quran/searchResults';

import type { components, operations } from './schema';

type SearchParameters = Required<operations['get_search_results']['parameters']['query']>;
type SearchResponse = components['schemas']['SearchResponse'];
type UncheckedFields<Value> = { [Key in keyof Value]?: unknown };

export const SEARCH_TIMEOUT_MS = 3000;

/**
 * Rejects on a network error, a status other than 200, a malformed body, an abort of `signal`, or
 * when the whole response has not arrived within `SEARCH_TIMEOUT_MS`.
 */
export async function fetchSearchResults(
  apiBaseUrl: string,
  parameters: SearchParameters,
  signal?: AbortSignal,
): Promise<SearchResponse> {
  const queryString = Object.entries(parameters)
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
    .join('&');
  const request = new AbortController();
  const abortRequest = (): void => request.abort();
  const timer = setTimeout(abortRequest, SEARCH_TIMEOUT_MS);
  signal?.addEventListener('abort', abortRequest);
  try {
    const response = await fetch(`${apiBaseUrl}/search?${queryString}`, { signal: request.signal });
    if (response.status !== 200) throw new Error(`GET /search returned status ${response.status}`);
    const body: unknown = await response.json();
    if (!isSearchResponse(body)) throw new Error('GET /search returned a malformed body');
    return body;
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortRequest);
  }
}

function isSearchResponse(body: unknown): body is SearchResponse {
  const { items, total, correctedQuery, searchIndexVersion }: UncheckedFields<SearchResponse> =
    body ?? {};
  return (
    Array.isArray(items) &&
    items.every(isSearchItem) &&
    isCount(total) &&
    total >= items.length &&
    (correctedQuery === undefined || typeof correctedQuery === 'string') &&
    typeof searchIndexVersion === 'string'
  );
}

function isSearchItem(item: unknown): boolean {
  const { ref, kind, scope, snippet, block }: UncheckedFields<components['schemas']['SearchItem']> =
    item ?? {};
  const textScope = TEXT_SCOPES.find((knownScope) => knownScope === scope);
  return (
    typeof ref === 'string' &&
    parseVerseId(ref) !== null &&
    typeof snippet === 'string' &&
    textScope !== undefined &&
    (isTafseerScope(textScope) ? kind === 'tafseer' && isBlockLocation(block) : kind === 'verse')
  );
}

function isBlockLocation(block: unknown): boolean {
  const { id, toVerse, paragraphIndex }: UncheckedFields<components['schemas']['BlockLocation']> =
    block ?? {};
  return typeof id === 'string' && isCount(toVerse) && isCount(paragraphIndex);
}

function isCount(value: unknown): value is number {
  return typeof value === 'number' && Number.isInteger(value) && value >= 0;
}
