import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { PreparedContent } from './content/prepareContent';
import { GENERATED_DIRECTORY } from './paths';

const RECORD_PATH = path.join(GENERATED_DIRECTORY, 'preparedContent.json');

/** Records which content was prepared, for the test processes that cannot build it themselves. */
export function writePreparedContent(content: PreparedContent): void {
  mkdirSync(GENERATED_DIRECTORY, { recursive: true });
  writeFileSync(RECORD_PATH, JSON.stringify(content));
}

export function readPreparedContent(): PreparedContent {
  if (!existsSync(RECORD_PATH)) {
    throw new Error(`${RECORD_PATH} is missing. "npm run test:app" writes it.`);
  }
  return JSON.parse(readFileSync(RECORD_PATH, 'utf8')) as PreparedContent;
}

/** In CI a test that needs the real content runs, and fails, instead of being skipped. */
export function shouldSkipRealContentTests(): boolean {
  return readPreparedContent().isStandIn && !process.env.CI;
}
