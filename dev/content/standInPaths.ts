import path from 'node:path';

import type { OutputPaths } from '../../content/paths';
import { GENERATED_DIRECTORY } from '../paths';

export const STAND_IN_OUTPUT_PATHS: OutputPaths = {
  databasePath: path.join(GENERATED_DIRECTORY, 'content.db'),
  searchExportPath: path.join(GENERATED_DIRECTORY, 'search-export.jsonl'),
  inputManifestPath: path.join(GENERATED_DIRECTORY, 'input-manifest.json'),
};
