import { test as base, expect } from '@playwright/test';

import { shouldSkipRealContentTests } from '../../dev/preparedContent';
import { prepareContext } from './browser';

const NETWORK_ERROR_PREFIX = 'Failed to load resource';

interface Fixtures {
  /** The server that the app calls. Override it with `test.use` or `test.extend`. */
  apiUrl: string;
  /** Set it where a request is meant to fail; Chromium logs each failure as a console error. */
  allowsNetworkErrors: boolean;
}

/** Playwright's `test`, on a fresh installation, failing on any console error or warning. */
export const test = base.extend<Fixtures>({
  apiUrl: [process.env.API_URL ?? 'http://127.0.0.1:8080', { option: true }],
  allowsNetworkErrors: [false, { option: true }],
  baseURL: process.env.PREVIEW_URL,

  async context({ context, apiUrl, allowsNetworkErrors }, provide) {
    const problems: string[] = [];
    context.on('weberror', (webError) => problems.push(String(webError.error().stack)));
    context.on('console', (message) => {
      if (message.type() !== 'error' && message.type() !== 'warning') return;
      if (allowsNetworkErrors && message.text().startsWith(NETWORK_ERROR_PREFIX)) return;
      problems.push(message.text());
    });
    await prepareContext(context, apiUrl);
    await provide(context);
    expect(problems, 'console errors and warnings').toEqual([]);
  },
});

export function skipWithoutRealContent(): void {
  test.skip(shouldSkipRealContentTests(), 'Needs the real content');
}

export { expect };
