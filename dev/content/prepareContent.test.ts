import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { SOURCE_UNAVAILABLE_EXIT_CODE } from '../../content/exitCodes';
import { computeSha256 } from '../../content/files';
import { prepareContent, type ContentBuild } from './prepareContent';

let directory: string;

beforeEach(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'rehal-prepare-'));
  jest.replaceProperty(process, 'env', { ...process.env, CI: '' });
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
});

afterEach(async () => {
  jest.restoreAllMocks();
  await rm(directory, { recursive: true });
});

/** A build whose script appends one character to its database per run, or exits with `exitCode`. */
async function createBuild(name: string, exitCode = 0): Promise<ContentBuild> {
  const [scriptPath, inputPath, databasePath, searchExportPath, inputManifestPath] = [
    'script.cjs',
    'input',
    'database',
    'export',
    'manifest',
  ].map((suffix) => path.join(directory, `${name}-${suffix}`));
  const manifest = JSON.stringify({ [inputPath]: computeSha256('input') });
  await writeFile(inputPath, 'input');
  await writeFile(
    scriptPath,
    `if (${exitCode}) process.exit(${exitCode});
     const fs = require('node:fs');
     fs.appendFileSync(${JSON.stringify(databasePath)}, '.');
     fs.writeFileSync(${JSON.stringify(searchExportPath)}, '');
     fs.writeFileSync(${JSON.stringify(inputManifestPath)}, ${JSON.stringify(manifest)});`,
  );
  return { scriptPath, outputPaths: { databasePath, searchExportPath, inputManifestPath } };
}

async function readRunCount(build: ContentBuild) {
  return (await readFile(build.outputPaths.databasePath, 'utf8')).length;
}

test('does not build current content again', async () => {
  const build = await createBuild('real');
  await prepareContent(build);
  await prepareContent(build);
  expect(await readRunCount(build)).toBe(1);
});

test('builds again after an input changes', async () => {
  const build = await createBuild('real');
  await prepareContent(build);
  await writeFile(path.join(directory, 'real-input'), 'changed');
  await prepareContent(build);
  expect(await readRunCount(build)).toBe(2);
});

test('concurrent callers share one build', async () => {
  const build = await createBuild('real');
  await Promise.all([prepareContent(build), prepareContent(build), prepareContent(build)]);
  expect(await readRunCount(build)).toBe(1);
});

test('returns stand-in content when the sources are unavailable', async () => {
  const standIn = await createBuild('stand-in');
  const content = await prepareContent(
    await createBuild('real', SOURCE_UNAVAILABLE_EXIT_CODE),
    standIn,
  );
  expect(content).toMatchObject({
    isStandIn: true,
    databasePath: standIn.outputPaths.databasePath,
  });
});

test('tries the real sources again after a fallback', async () => {
  const standIn = await createBuild('stand-in');
  await prepareContent(await createBuild('real', SOURCE_UNAVAILABLE_EXIT_CODE), standIn);
  expect((await prepareContent(await createBuild('real'), standIn)).isStandIn).toBe(false);
});

test('fails instead of falling back in CI', async () => {
  process.env.CI = 'true';
  const build = await createBuild('real', SOURCE_UNAVAILABLE_EXIT_CODE);
  await expect(prepareContent(build, await createBuild('stand-in'))).rejects.toThrow('code 69');
});

test('does not hide a failed check behind stand-in content', async () => {
  const build = await createBuild('real', 1);
  await expect(prepareContent(build, await createBuild('stand-in'))).rejects.toThrow('code 1');
});
