import type { SearchPage } from '@/features/search/searchContent';
import { SEARCH_SCOPES, type SearchScope } from '@/quran/searchResults';

const DEFAULT_LIMIT = 20;
const MAX_LIMIT = 100;

export interface BatchRequest {
  /** The query as a person types it. */
  q: string;
  scope: SearchScope;
  phonetic: boolean;
  isOffline: boolean;
  offset: number;
  limit: number;
}

export interface BatchResult extends SearchPage {
  durationMs: number;
  error?: string;
}

/** Parses one input line of `npm run search:batch`. Every field but `q` is optional. */
export function parseBatchRequest(line: string): BatchRequest {
  const fields: Record<string, unknown> = { ...JSON.parse(line) };
  const { q, scope = 'all', phonetic = false, isOffline = false } = fields;
  const { offset = 0, limit = DEFAULT_LIMIT } = fields;
  const searchScope = SEARCH_SCOPES.find((knownScope) => knownScope === scope);

  if (typeof q !== 'string') throw new TypeError('q must be a string');
  if (!searchScope) throw new RangeError(`scope must be one of ${SEARCH_SCOPES.join(', ')}`);
  if (typeof phonetic !== 'boolean') throw new TypeError('phonetic must be true or false');
  if (typeof isOffline !== 'boolean') throw new TypeError('isOffline must be true or false');
  if (!isInteger(offset) || offset < 0) throw new RangeError('offset must be an integer from 0');
  if (!isInteger(limit) || limit < 1 || limit > MAX_LIMIT) {
    throw new RangeError(`limit must be an integer from 1 to ${MAX_LIMIT}`);
  }
  return { q, scope: searchScope, phonetic, isOffline, offset, limit };
}

function isInteger(value: unknown): value is number {
  return Number.isSafeInteger(value);
}
