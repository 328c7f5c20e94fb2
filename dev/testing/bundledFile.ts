import path from 'node:path';

import { CONTENT_SCHEMA } from '@/data/contentSchema';

import { createTemporaryDirectory } from './cleanup';
import { openLibsqlConnection } from './libsqlSqlite';

/** Writes a content file that has the schema and `version` but no text, and returns its path. */
export async function createBundledFile(version: string): Promise<string> {
  const filePath = path.join(createTemporaryDirectory(), 'content.db');
  const connection = openLibsqlConnection(filePath);
  await connection.execute(`BEGIN; ${CONTENT_SCHEMA}; COMMIT`);
  await connection.query('INSERT INTO content_version VALUES (?, ?)', [version, version]);
  await connection.close();
  return filePath;
}
