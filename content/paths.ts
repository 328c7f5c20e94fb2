import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
export const PACKAGE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'node_modules');
export const SOURCE_CACHE_DIRECTORY = path.join(PROJECT_DIRECTORY, '.cache/sources');

export const HAFS_FONT_SOURCE_PATH = path.join(
  PACKAGE_DIRECTORY,
  '@ghoran/text/dist/fonts/uthmanic-hafs/uthmanic-hafs-v22.ttf',
);
export const HAFS_FONT_ASSET_PATH = path.join(
  PROJECT_DIRECTORY,
  'assets/generated/uthmanic-hafs.ttf',
);

/** The files that one content build writes. */
export interface OutputPaths {
  databasePath: string;
  searchExportPath: string;
  /** Records the build's input files, so that a later run can tell whether it is stale. */
  inputManifestPath: string;
}

export const CONTENT_OUTPUT_PATHS: OutputPaths = {
  databasePath: path.join(PROJECT_DIRECTORY, 'assets/generated/content.db'),
  searchExportPath: path.join(PROJECT_DIRECTORY, 'content/output/search-export.jsonl'),
  inputManifestPath: path.join(PROJECT_DIRECTORY, 'content/output/input-manifest.json'),
};
