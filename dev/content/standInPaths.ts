import path from 'node:path';

import { PROJECT_DIRECTORY, type OutputPaths } from '../../content/paths';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev/generated');

export const STAND_IN_OUTPUT_PATHS: OutputPaths = {
  databasePath: path.join(OUTPUT_DIRECTORY, 'content.db'),
  searchExportPath: path.join(OUTPUT_DIRECTORY, 'search-export.jsonl'),
  inputManifestPath: path.join(OUTPUT_DIRECTORY, 'input-manifest.json'),
};
