import { existsSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_DIRECTORY } from '../../content/paths';

const SIBLING_MIRROR_DIRECTORY = path.resolve(PROJECT_DIRECTORY, '../shared/content/mirror');

/** Returns CONTENT_MIRROR_DIRECTORY, else the mirror beside the project if there is one. */
export function getMirrorDirectory(): string | undefined {
  if (process.env.CONTENT_MIRROR_DIRECTORY)
    return path.resolve(process.env.CONTENT_MIRROR_DIRECTORY);
  return existsSync(SIBLING_MIRROR_DIRECTORY) ? SIBLING_MIRROR_DIRECTORY : undefined;
}
