import { get } from 'node:http';
import { text } from 'node:stream/consumers';

import { registerCleanup } from './cleanup';

function fetchWithNode(url: RequestInfo | URL): Promise<Response> {
  return new Promise((resolve, reject) => {
    get(String(url), (response) => {
      const status = response.statusCode ?? 0;
      text(response).then((body) => resolve(new Response(body, { status })), reject);
    }).on('error', reject);
  });
}

/** The phone presets' `fetch` has no native side. This one sends real GET requests in one test. */
export function installNodeFetch(): void {
  const originalFetch = globalThis.fetch;
  globalThis.fetch = fetchWithNode;
  registerCleanup(() => (globalThis.fetch = originalFetch));
}
