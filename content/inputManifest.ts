import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { computeSha256 } from './files';
import { PACKAGE_DIRECTORY, PROJECT_DIRECTORY } from './paths';

/** The SHA-256 of each input file of a build, by its path relative to the project. */
export type InputManifest = Record<string, string>;

/**
 * Hashes the project modules that this process has loaded, which are the builder's code and the
 * source lock file, and package-lock.json, which pins the remaining sources.
 */
export function createInputManifest(): InputManifest {
  const modulePaths = Object.keys(require.cache).filter(
    (filePath) => filePath.startsWith(PROJECT_DIRECTORY) && !filePath.startsWith(PACKAGE_DIRECTORY),
  );
  return Object.fromEntries(
    [...modulePaths, path.join(PROJECT_DIRECTORY, 'package-lock.json')].map((filePath) => [
      path.relative(PROJECT_DIRECTORY, filePath),
      computeSha256(readFileSync(filePath)),
    ]),
  );
}

export function areInputsUnchanged(manifest: InputManifest): boolean {
  return Object.entries(manifest).every(([relativePath, sha256]) => {
    const filePath = path.resolve(PROJECT_DIRECTORY, relativePath);
    return existsSync(filePath) && computeSha256(readFileSync(filePath)) === sha256;
  });
}
