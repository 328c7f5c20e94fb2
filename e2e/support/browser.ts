import { existsSync } from 'node:fs';
import path from 'node:path';

import {
  type Browser,
  type BrowserContext,
  type BrowserContextOptions,
  chromium,
  type Page,
} from '@playwright/test';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const METRO_SOCKET_PATTERN = /\/(hot|message)\b/;

export const PHONE_OPTIONS = {
  viewport: { width: 390, height: 844 },
  deviceScaleFactor: 2,
  hasTouch: true,
  isMobile: true,
  permissions: ['clipboard-read', 'clipboard-write'],
} satisfies BrowserContextOptions;

export function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    (process.env.PATH ?? '')
      .split(path.delimiter)
      .flatMap((directory) => CHROMIUM_NAMES.map((name) => path.join(directory, name)))
      .find((candidate) => existsSync(candidate));
  if (executablePath) return executablePath;
  throw new Error(
    `None of ${CHROMIUM_NAMES.join(', ')} is on PATH. Install Chromium or set CHROMIUM_PATH.`,
  );
}

export function launchBrowser(): Promise<Browser> {
  return chromium.launch({ executablePath: findChromium() });
}

/** Points the preview at `apiUrl`, and stops a development server from reloading it on an edit. */
export async function prepareContext(context: BrowserContext, apiUrl?: string): Promise<void> {
  await context.routeWebSocket(METRO_SOCKET_PATTERN, () => undefined);
  if (apiUrl) await context.addInitScript(`window.previewApiUrl = ${JSON.stringify(apiUrl)}`);
}

/** Opens a blank page on a phone that has never run the app. */
export async function openPhonePage(
  browser: Browser,
  { apiUrl, ...options }: BrowserContextOptions & { apiUrl?: string },
): Promise<Page> {
  const context = await browser.newContext({ ...PHONE_OPTIONS, ...options });
  await prepareContext(context, apiUrl);
  return context.newPage();
}
