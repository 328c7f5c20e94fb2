import path from 'node:path';

import { buildContent } from './buildContent';
import { SOURCE_UNAVAILABLE_EXIT_CODE } from './exitCodes';
import { CONTENT_OUTPUT_PATHS } from './paths';
import { SourceUnavailableError } from './sources/download';
import { loadDownloadedTexts } from './sources/downloadedTexts';

async function main(): Promise<void> {
  await buildContent(await loadDownloadedTexts(), CONTENT_OUTPUT_PATHS);
  console.log(`Wrote ${path.relative('.', CONTENT_OUTPUT_PATHS.databasePath)}`);
}

main().catch((error: Error) => {
  console.error(`The content build failed. ${error.message}`);
  process.exitCode = error instanceof SourceUnavailableError ? SOURCE_UNAVAILABLE_EXIT_CODE : 1;
});
