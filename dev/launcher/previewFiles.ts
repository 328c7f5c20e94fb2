import { copyFile, mkdir, rm, symlink } from 'node:fs/promises';
import path from 'node:path';

import { build } from 'esbuild';

import { PROJECT_DIRECTORY } from '../../content/paths';
import { DEV_DIRECTORY, GENERATED_DIRECTORY } from '../paths';

export const PREVIEW_PUBLIC_DIRECTORY = path.join(GENERATED_DIRECTORY, 'public');

/** Writes the files that the preview fetches: the SQLite worker, the content and the icon. */
export async function preparePreviewFiles(databasePath: string): Promise<void> {
  await mkdir(PREVIEW_PUBLIC_DIRECTORY, { recursive: true });
  await build({
    entryPoints: [path.join(DEV_DIRECTORY, 'preview/sqliteWorker.ts')],
    outdir: PREVIEW_PUBLIC_DIRECTORY,
    bundle: true,
    minify: true,
    format: 'esm',
  });
  await copyFile(
    require.resolve('@sqlite.org/sqlite-wasm/sqlite3.wasm'),
    path.join(PREVIEW_PUBLIC_DIRECTORY, 'sqlite3.wasm'),
  );
  await copyFile(
    path.join(PROJECT_DIRECTORY, 'assets/icon.png'),
    path.join(PREVIEW_PUBLIC_DIRECTORY, 'favicon.ico'),
  );
  const linkPath = path.join(PREVIEW_PUBLIC_DIRECTORY, 'content.db');
  await rm(linkPath, { force: true });
  await symlink(databasePath, linkPath);
}
