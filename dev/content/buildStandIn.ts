import path from 'node:path';

import { buildContent } from '../../content/buildContent';
import { STAND_IN_OUTPUT_PATHS } from './standInPaths';
import { loadStandInTexts } from './standInTexts';

async function main(): Promise<void> {
  await buildContent(await loadStandInTexts(), STAND_IN_OUTPUT_PATHS);
  console.log(`Wrote ${path.relative('.', STAND_IN_OUTPUT_PATHS.databasePath)}`);
}

// An unhandled rejection prints the error and exits with code 1.
void main();
