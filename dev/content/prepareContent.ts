import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import { lock } from 'proper-lockfile';

import { SOURCE_UNAVAILABLE_EXIT_CODE } from '../../content/exitCodes';
import { readJsonFile } from '../../content/files';
import { areInputsUnchanged, type InputManifest } from '../../content/inputManifest';
import {
  CONTENT_OUTPUT_PATHS,
  HAFS_FONT_ASSET_PATH,
  PROJECT_DIRECTORY,
  type OutputPaths,
} from '../../content/paths';
import { getMirrorDirectory } from './mirrorDirectory';
import { STAND_IN_OUTPUT_PATHS } from './standInPaths';

export interface PreparedContent {
  databasePath: string;
  searchExportPath: string;
  isStandIn: boolean;
}

export interface ContentBuild {
  /** The TypeScript program that writes `outputPaths`. */
  scriptPath: string;
  outputPaths: OutputPaths;
}

const REAL_BUILD = { scriptPath: 'content/main.ts', outputPaths: CONTENT_OUTPUT_PATHS };
const STAND_IN_BUILD = {
  scriptPath: 'dev/content/buildStandIn.ts',
  outputPaths: STAND_IN_OUTPUT_PATHS,
};

/**
 * Builds the real content if it is stale. If its sources are unavailable, builds stand-in content
 * instead, except in CI, where that is an error. Concurrent callers share one build.
 */
export async function prepareContent(
  realBuild: ContentBuild = REAL_BUILD,
  standInBuild: ContentBuild = STAND_IN_BUILD,
): Promise<PreparedContent> {
  const exitCode = await buildIfStale(realBuild);
  const isStandIn = exitCode === SOURCE_UNAVAILABLE_EXIT_CODE && !process.env.CI;
  if (isStandIn) {
    console.warn(
      'The content sources are unavailable, so Roman Urdu and the commentary are placeholders. ' +
        'The next start tries the downloads again.',
    );
  }
  const build = isStandIn ? standInBuild : realBuild;
  const finalExitCode = isStandIn ? await buildIfStale(standInBuild) : exitCode;
  if (finalExitCode !== 0) throw new Error(`${build.scriptPath} exited with code ${finalExitCode}`);
  const { databasePath, searchExportPath } = build.outputPaths;
  return { databasePath, searchExportPath, isStandIn };
}

/** Returns the build's exit code, or 0 if its output is current. */
async function buildIfStale({ scriptPath, outputPaths }: ContentBuild): Promise<number | null> {
  if (await isCurrent(outputPaths)) return 0;

  await mkdir(path.dirname(outputPaths.inputManifestPath), { recursive: true });
  const releaseLock = await lock(outputPaths.inputManifestPath, {
    realpath: false,
    stale: 30_000,
    retries: { retries: 3600, factor: 1, minTimeout: 250 },
  });
  try {
    // The previous holder of the lock may have built it.
    return (await isCurrent(outputPaths)) ? 0 : await runScript(scriptPath);
  } finally {
    await releaseLock();
  }
}

async function isCurrent(outputPaths: OutputPaths): Promise<boolean> {
  const { databasePath, searchExportPath, inputManifestPath } = outputPaths;
  const filePaths = [databasePath, searchExportPath, inputManifestPath, HAFS_FONT_ASSET_PATH];
  if (!filePaths.every((filePath) => existsSync(filePath))) return false;
  return areInputsUnchanged(await readJsonFile<InputManifest>(inputManifestPath));
}

/** The builder loads ES modules, which Jest cannot, so it runs in a process of its own. */
async function runScript(scriptPath: string): Promise<number | null> {
  const child = spawn(process.execPath, ['--import', 'tsx', scriptPath], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, CONTENT_MIRROR_DIRECTORY: getMirrorDirectory() },
    // Standard output belongs to the caller, which may print results there.
    stdio: ['ignore', process.stderr, 'inherit'],
  });
  await once(child, 'exit');
  return child.exitCode;
}
