import { SEARCH_TIMEOUT_MS } from '@/api/searchClient';
import { selectContentVersion } from '@/data/contentVersion';
import type { Database } from '@/data/database';
import type { SearchRequest } from '@/quran/searchResults';
import { FIXED_ITEMS, startSearchServer, type SearchServer } from '@dev/search/searchServer';
import { openTestDatabase } from '@dev/testing/testDatabase';

import { searchContent } from './searchContent';

const REQUEST: SearchRequest = {
  q: 'elephant',
  scope: 'en',
  phonetic: false,
  offset: 0,
  limit: 20,
};
const OFFLINE_PAGE = { isOffline: true, total: 1, items: [{ ref: '105:1' }] };

let database: Database;
let searchIndexVersion: string;
let server: SearchServer;

beforeEach(async () => {
  database = await openTestDatabase();
  ({ searchIndexVersion } = await selectContentVersion(database));
  server = await startSearchServer({ searchIndexVersion, mode: 'fixed' });
});

afterEach(async () => {
  jest.useRealTimers();
  jest.restoreAllMocks();
  await server.close();
});

function search(request = REQUEST, signal?: AbortSignal) {
  return searchContent({ database, apiBaseUrl: server.baseUrl }, request, signal);
}

/** Makes `fetch` wait for its abort signal, and resolves once it has been called. */
function stallFetch() {
  return new Promise<void>((resolveCall) => {
    jest.spyOn(globalThis, 'fetch').mockImplementation(
      (_, options) =>
        new Promise((_resolve, reject) => {
          options?.signal?.addEventListener('abort', () => reject(new Error('Aborted')));
          resolveCall();
        }),
    );
  });
}

test("returns the server's page", async () => {
  expect(await search()).toMatchObject({ isOffline: false, items: FIXED_ITEMS.slice(0, 20) });
});

test('sends the request with the index version', async () => {
  await search({ ...REQUEST, q: 'بسم الله', offset: 20 });
  expect(server.requests).toEqual([
    {
      q: 'بسم الله',
      scope: 'en',
      phonetic: 'false',
      offset: '20',
      limit: '20',
      indexVersion: searchIndexVersion,
    },
  ]);
});

test('searches offline without a server address', async () => {
  expect(await searchContent({ database, apiBaseUrl: null }, REQUEST)).toMatchObject(OFFLINE_PAGE);
});

test.each(['500', 'malformed'] as const)('searches offline after a %s response', async (mode) => {
  server.setMode(mode);
  expect(await search()).toMatchObject(OFFLINE_PAGE);
});

test('searches offline after a network error', async () => {
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
  expect(await search()).toMatchObject(OFFLINE_PAGE);
});

test('searches offline after the timeout', async () => {
  jest.useFakeTimers();
  const fetchCall = stallFetch();
  const page = search();
  await fetchCall;
  jest.advanceTimersByTime(SEARCH_TIMEOUT_MS);
  expect(await page).toMatchObject(OFFLINE_PAGE);
});

test.each<[string, object]>([
  ['another index version', { searchIndexVersion: 'other' }],
  ['no total', { total: undefined }],
  ['a null item', { items: [null] }],
  ['a verse that does not exist', { items: [{ ...FIXED_ITEMS[0], ref: '115:1' }] }],
  ['an unknown scope', { items: [{ ...FIXED_ITEMS[0], scope: 'fr' }] }],
  [
    'commentary without its block',
    { items: [{ ...FIXED_ITEMS[0], kind: 'tafseer', scope: 'tafseerEn' }] },
  ],
])('searches offline after a response with %s', async (_, fields) => {
  const body = { items: [], total: 1, searchIndexVersion, ...fields };
  jest.spyOn(globalThis, 'fetch').mockResolvedValue(Response.json(body));
  expect(await search()).toMatchObject(OFFLINE_PAGE);
});

test('searches offline after a page that is not JSON', async () => {
  jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response('<h1>Sign in to Wi-Fi</h1>'));
  expect(await search()).toMatchObject(OFFLINE_PAGE);
});

test('rejects instead of searching offline when the caller cancels', async () => {
  const fetchCall = stallFetch();
  const controller = new AbortController();
  const page = search(REQUEST, controller.signal);
  await fetchCall;
  controller.abort();
  await expect(page).rejects.toThrow('Aborted');
});
