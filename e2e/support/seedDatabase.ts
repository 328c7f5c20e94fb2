import type { Page } from '@playwright/test';

import { upsertBookmark } from '@/data/bookmarks';
import type { Database, SqlValue } from '@/data/database';
import type { Language, VerseId } from '@/quran/types';

const MANIFEST_URL = '**/audio/manifest.json';

/**
 * Launches the app and applies the writes that `write` makes, in one transaction. The app shows
 * them after the next `goto`. `write` only records statements, so it cannot read.
 */
export async function seedDatabase(
  page: Page,
  write: (database: Database) => Promise<void>,
): Promise<void> {
  const statements: [string, SqlValue[]][] = [];
  const rejectRead = (sql: string): Promise<never> =>
    Promise.reject(new Error(`seedDatabase cannot read: ${sql}`));
  const recorder: Database = {
    run: async (sql, parameters = []) => void statements.push([sql, parameters]),
    runTransaction: (task) => task(recorder),
    selectAll: rejectRead,
    selectFirst: rejectRead,
  };
  await write(recorder);

  // Without a manifest to store, the app starts no transaction of its own after start-up.
  await page.route(MANIFEST_URL, () => undefined);
  await page.goto('/');
  await page.getByRole('tab', { name: 'Home' }).waitFor();
  await page.evaluate(async (json) => {
    const query = window.previewQuery;
    if (!query) throw new Error('The preview has not opened its database');
    await query('BEGIN', []);
    for (const [sql, parameters] of JSON.parse(json) as typeof statements) {
      await query(sql, parameters);
    }
    await query('COMMIT', []);
  }, JSON.stringify(statements));
  await page.goto('about:blank');
  await page.unroute(MANIFEST_URL);
}

export function writeVerseBookmark(
  database: Database,
  verseId: VerseId,
  section: Language,
  createdAt: number,
): Promise<void> {
  return upsertBookmark(database, { kind: 'verse', id: verseId, verseId, section, createdAt });
}
