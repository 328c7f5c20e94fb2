import { createHash, randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

export function computeSha256(data: string | Uint8Array): string {
  return createHash('sha256').update(data).digest('hex');
}

export async function readJsonFile<Value>(filePath: string): Promise<Value> {
  return JSON.parse(await readFile(filePath, 'utf8')) as Value;
}

/**
 * Calls `write` with a temporary path beside `filePath`, and renames that file to `filePath` once
 * `write` resolves. If `write` rejects, `filePath` is unchanged.
 */
export async function replaceFile(
  filePath: string,
  write: (temporaryPath: string) => Promise<void>,
): Promise<void> {
  const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
  await mkdir(path.dirname(filePath), { recursive: true });
  try {
    await write(temporaryPath);
    await rename(temporaryPath, filePath);
  } finally {
    await rm(temporaryPath, { force: true });
  }
}

export function writeFileAtomically(filePath: string, data: string | Uint8Array): Promise<void> {
  return replaceFile(filePath, (temporaryPath) => writeFile(temporaryPath, data));
}
