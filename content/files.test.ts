import { mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { replaceFile } from './files';

let directory: string;
let filePath: string;

beforeEach(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'rehal-files-'));
  filePath = path.join(directory, 'output');
  await writeFile(filePath, 'previous');
});

afterEach(() => rm(directory, { recursive: true }));

async function writeAndFail(temporaryPath: string) {
  await writeFile(temporaryPath, 'partial');
  throw new Error('write failed');
}

test('replaces the file when the write succeeds', async () => {
  await replaceFile(filePath, (temporaryPath) => writeFile(temporaryPath, 'next'));
  expect(await readFile(filePath, 'utf8')).toBe('next');
});

test('keeps the previous file when the write fails', async () => {
  await expect(replaceFile(filePath, writeAndFail)).rejects.toThrow('write failed');
  expect(await readFile(filePath, 'utf8')).toBe('previous');
});

test('removes the temporary file when the write fails', async () => {
  await expect(replaceFile(filePath, writeAndFail)).rejects.toThrow('write failed');
  expect(await readdir(directory)).toEqual(['output']);
});
