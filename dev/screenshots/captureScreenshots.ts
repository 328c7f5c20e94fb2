import path from 'node:path';
import { parseArgs } from 'node:util';

import type { Browser } from '@playwright/test';

import { launchBrowser, openPhonePage } from '../../e2e/support/browser';
import { simulateFontScale } from '../../e2e/support/device';
import startTestEnvironment from '../../e2e/support/globalSetup';
import { SCREEN_STATES } from '../../e2e/support/screenStates';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
/** Covers a sheet's animation and the list's first layout, which signal no end. */
const SETTLE_DELAY_MS = 700;

interface Capture {
  outputDirectory: string;
  stateNames: string[];
  viewport: { width: number; height: number };
  fontScale: number;
}

const DOCUMENTED_CAPTURE: Capture = {
  outputDirectory: path.join(PROJECT_DIRECTORY, 'docs/screenshots'),
  stateNames: [
    'home',
    'chapters',
    'go-to-verse',
    'reader-playing',
    'reader-urdu',
    'reader-rail',
    'verse-actions',
    'tafseer-english',
    'tafseer-urdu',
    'mushaf',
    'bookmarks',
    'notes',
    'note-editor',
    'search',
    'search-phonetic',
    'downloads',
    'settings',
    'about',
  ],
  viewport: { width: 390, height: 844 },
  fontScale: 1,
};

/** With `--size`, captures every state, or the named ones, for review instead of for the docs. */
function parseCapture(): Capture {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { size: { type: 'string' }, 'font-scale': { type: 'string', default: '1' } },
  });
  if (!values.size) return DOCUMENTED_CAPTURE;
  const [width, height] = values.size.split('x').map(Number);
  if (!width || !height) throw new Error(`--size "${values.size}" is not of the form 320x568`);
  const directoryName = `${values.size}-${values['font-scale']}`;
  return {
    outputDirectory: path.join(PROJECT_DIRECTORY, '.cache/screenshots', directoryName),
    stateNames: positionals.length > 0 ? positionals : Object.keys(SCREEN_STATES),
    viewport: { width, height },
    fontScale: Number(values['font-scale']),
  };
}

async function captureState(browser: Browser, stateName: string, capture: Capture): Promise<void> {
  const openState = SCREEN_STATES[stateName];
  if (!openState) throw new Error(`"${stateName}" is not a key of SCREEN_STATES`);
  const page = await openPhonePage(browser, {
    baseURL: process.env.PREVIEW_URL ?? '',
    apiUrl: process.env.API_URL ?? '',
    viewport: capture.viewport,
    deviceScaleFactor: 1.5,
  });
  await simulateFontScale(page, capture.fontScale);
  await openState(page);
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(SETTLE_DELAY_MS);
    const filePath = path.join(capture.outputDirectory, `${stateName}-${colorScheme}.png`);
    await page.screenshot({ path: filePath });
    console.log(path.relative(PROJECT_DIRECTORY, filePath));
  }
  await page.context().close();
}

async function captureScreenshots(): Promise<void> {
  const capture = parseCapture();
  const stopEnvironment = await startTestEnvironment();
  const browser = await launchBrowser();
  try {
    for (const stateName of capture.stateNames) await captureState(browser, stateName, capture);
  } finally {
    await browser.close();
    await stopEnvironment?.();
  }
}

void captureScreenshots();
