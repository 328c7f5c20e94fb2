import { createInterface } from 'node:readline';

import type { SqlExecutor } from '@/data/database';
import { searchContent } from '@/features/search/searchContent';
import { parseSearchQuery } from '@/features/search/searchQuery';

import { prepareContent } from '../content/prepareContent';
import { runMain } from '../launcher/processes';
import { parseBatchRequest, type BatchResult } from './batchFormat';
import { openContentDatabase } from './contentDatabase';

const DEFAULT_API_URL = 'http://127.0.0.1:8080';

const QUERY_ERRORS = {
  empty: 'q is empty',
  tooShort: 'q has fewer than 2 characters after normalization',
  tooLong: 'q has more than 2000 characters after normalization',
};

async function runSearch(database: SqlExecutor, line: string): Promise<BatchResult> {
  const startTime = performance.now();
  const { q, scope, phonetic, isOffline, offset, limit } = parseBatchRequest(line);
  const parsedQuery = parseSearchQuery(q, scope, phonetic);
  if (parsedQuery.status !== 'valid') {
    return {
      items: [],
      total: 0,
      isOffline,
      durationMs: 0,
      error: QUERY_ERRORS[parsedQuery.status],
    };
  }
  const apiBaseUrl = isOffline ? null : (process.env.EXPO_PUBLIC_API_URL ?? DEFAULT_API_URL);
  const page = await searchContent(
    { database, apiBaseUrl },
    { ...parsedQuery.query, offset, limit },
  );
  return { ...page, durationMs: performance.now() - startTime };
}

/** Prints one line for each non-blank input line, in order. A line that fails gets an `error`. */
async function main(): Promise<void> {
  const { databasePath } = await prepareContent();
  const database = openContentDatabase(databasePath);
  for await (const line of createInterface({ input: process.stdin })) {
    if (line.trim() === '') continue;
    const result = await runSearch(database, line).catch((error: Error): BatchResult => {
      process.exitCode = 1;
      return { items: [], total: 0, isOffline: false, durationMs: 0, error: error.message };
    });
    console.log(JSON.stringify(result));
  }
}

runMain(main);
