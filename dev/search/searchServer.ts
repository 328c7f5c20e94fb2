import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import type { components } from '@/api/schema';

type SearchResponse = components['schemas']['SearchResponse'];

export const SEARCH_SERVER_MODES = ['fixed', 'hang', '500', 'malformed'] as const;
type SearchServerMode = (typeof SEARCH_SERVER_MODES)[number];

/** Three pages of results, the same for every query. */
export const FIXED_ITEMS: SearchResponse['items'] = Array.from({ length: 45 }, (_, index) => ({
  ref: `2:${index + 1}`,
  kind: 'verse',
  scope: 'en',
  snippet: `Fixed <em>result</em> ${index + 1} of the stand-in search server.`,
}));

interface SearchServerOptions {
  /** The app ignores a response whose version differs from its own. */
  searchIndexVersion: string;
  mode: SearchServerMode;
  /** Defaults to a free port. */
  port?: number;
}

export interface SearchServer {
  baseUrl: string;
  /** The parameters of each request so far. */
  requests: Record<string, string>[];
  setMode(mode: SearchServerMode): void;
  close(): Promise<void>;
}

/** Starts a stand-in for `GET /search` on loopback. */
export async function startSearchServer(options: SearchServerOptions): Promise<SearchServer> {
  const requests: Record<string, string>[] = [];
  let { mode } = options;

  const server = createServer((request, response) => {
    const url = new URL(request.url ?? '/', 'http://127.0.0.1');
    const sendJson = (status: number, body: object): void => {
      response.writeHead(status, {
        'Content-Type': 'application/json',
        'Access-Control-Allow-Origin': '*',
      });
      response.end(JSON.stringify(body));
    };
    if (url.pathname !== '/search') return sendJson(404, { message: `No route ${url.pathname}` });

    requests.push(Object.fromEntries(url.searchParams));
    if (mode === 'fixed')
      sendJson(200, buildFixedPage(url.searchParams, options.searchIndexVersion));
    if (mode === '500') sendJson(500, { message: 'The stand-in is in mode 500' });
    if (mode === 'malformed') sendJson(200, { items: 'The stand-in is in mode malformed' });
  });
  await once(server.listen(options.port ?? 0, '127.0.0.1'), 'listening');

  return {
    baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests,
    setMode(newMode) {
      mode = newMode;
    },
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}

function buildFixedPage(parameters: URLSearchParams, searchIndexVersion: string): SearchResponse {
  const offset = Number(parameters.get('offset') ?? 0);
  const limit = Number(parameters.get('limit') ?? 20);
  const items = FIXED_ITEMS.slice(offset, offset + limit);
  return { items, total: FIXED_ITEMS.length, searchIndexVersion };
}
