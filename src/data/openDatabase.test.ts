import { readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { createBundledFile } from '@dev/testing/bundledFile';
import { createTemporaryDirectory } from '@dev/testing/cleanup';
import { interceptSteps, snapshotDirectory } from '@dev/testing/interruptedSqlite';
import { createLibsqlSqlite } from '@dev/testing/libsqlSqlite';

import type { SqliteService } from '@/services/sqlite';

import { selectContentVersion } from './contentVersion';
import type { Database } from './database';
import { openDatabase } from './openDatabase';
import { USER_MIGRATIONS } from './userMigrations';

const USER_ROWS = {
  settings: [1, 'large', 'small', 1, 0, 1, 'ur', 0, 'dark'],
  last_position: [1, 'tafseerUr', '7:103', null, 12, 1000],
  verse_bookmarks: ['verse-bookmark-id', '2:255', 'en', 1000],
  page_bookmarks: ['page-bookmark-id', 50, 1000],
  notes: ['note-id', '2:255', 1000, 2000, 'یاد رکھیں', 'یاد رکھیں'],
  note_filter_texts: ['2:255', 'ياد ركهيں'],
  note_drafts: ['1:1', 3000, 'unsaved'],
};
const NEXT_MIGRATIONS = [...USER_MIGRATIONS, 'CREATE TABLE tags (name TEXT NOT NULL) STRICT'];

/** Returns the directory of a user who has a row in each table, and a newer bundled file. */
async function prepareUpdate(migrations = USER_MIGRATIONS) {
  const directory = createTemporaryDirectory();
  const oldSqlite = createLibsqlSqlite(directory, await createBundledFile('old'));
  const database = await openDatabase(oldSqlite, { migrations });
  for (const [table, row] of Object.entries(USER_ROWS)) {
    await database.run(`INSERT INTO ${table} VALUES (${row.map(() => '?').join()})`, row);
  }
  const bundledFile = await createBundledFile('new');
  const sqlite = createLibsqlSqlite(directory, bundledFile);
  return { directory, database, oldSqlite, bundledFile, sqlite };
}

async function expectUserRows(database: Database) {
  for (const [table, expectedRow] of Object.entries(USER_ROWS)) {
    const rows = await database.selectAll<object>(`SELECT * FROM ${table}`);
    expect(rows.map(Object.values)).toEqual([expectedRow]);
  }
}

async function expectCompletedUpdate(sqlite: SqliteService) {
  const database = await openDatabase(sqlite, { migrations: NEXT_MIGRATIONS });
  expect(await selectContentVersion(database)).toMatchObject({ version: 'new' });
  expect(await sqlite.listFiles()).toEqual(['rehal-2.db']);
  await expectUserRows(database);
}

/** Returns the directory as it is after each step of a launch. */
async function recordSnapshots(directory: string, bundledFile: string) {
  const snapshots: string[] = [];
  const sqlite = interceptSteps(createLibsqlSqlite(directory, bundledFile), async (operation) => {
    const result = await operation();
    snapshots.push(snapshotDirectory(directory));
    return result;
  });
  await openDatabase(sqlite, { migrations: NEXT_MIGRATIONS });
  expect(snapshots.length).toBeGreaterThan(5);
  return snapshots;
}

describe('first launch', () => {
  test('installs the bundled content with empty user tables', async () => {
    const sqlite = createLibsqlSqlite(createTemporaryDirectory(), await createBundledFile('first'));

    const database = await openDatabase(sqlite);

    expect(await selectContentVersion(database)).toMatchObject({ version: 'first' });
    expect(await database.selectAll('SELECT * FROM notes')).toEqual([]);
  });

  test('is finished by the next launch when terminated after any step', async () => {
    const bundledFile = await createBundledFile('first');

    for (const snapshot of await recordSnapshots(createTemporaryDirectory(), bundledFile)) {
      const sqlite = createLibsqlSqlite(snapshot, bundledFile);
      const database = await openDatabase(sqlite, { migrations: NEXT_MIGRATIONS });

      expect(await selectContentVersion(database)).toMatchObject({ version: 'first' });
    }
  });
});

describe('warm start', () => {
  test('does not copy the bundled file', async () => {
    const { oldSqlite } = await prepareUpdate();
    const copyBundledFile = jest.fn();

    await openDatabase({ ...oldSqlite, copyBundledFile });

    expect(copyBundledFile).not.toHaveBeenCalled();
  });

  test('applies a new migration', async () => {
    const { oldSqlite } = await prepareUpdate();

    const database = await openDatabase(oldSqlite, { migrations: NEXT_MIGRATIONS });

    expect(await database.selectAll('SELECT * FROM tags')).toEqual([]);
  });

  test('keeps every user row when a migration fails halfway', async () => {
    const { oldSqlite } = await prepareUpdate();
    const migrations = [...USER_MIGRATIONS, 'DELETE FROM notes; SELECT * FROM missing_table'];

    await expect(openDatabase(oldSqlite, { migrations })).rejects.toBeDefined();

    await expectUserRows(await openDatabase(oldSqlite));
  });
});

describe('content update', () => {
  test('replaces the content and keeps every user row', async () => {
    const { sqlite } = await prepareUpdate();

    await expectCompletedUpdate(sqlite);
  });

  test('keeps the rows of a table that a later migration added', async () => {
    const { database, sqlite } = await prepareUpdate(NEXT_MIGRATIONS);
    await database.run("INSERT INTO tags VALUES ('review')");

    const updated = await openDatabase(sqlite, { migrations: NEXT_MIGRATIONS });

    expect(await updated.selectAll('SELECT * FROM tags')).toEqual([{ name: 'review' }]);
  });

  test('keeps every user row when terminated after any step', async () => {
    const { directory, bundledFile } = await prepareUpdate();

    for (const snapshot of await recordSnapshots(directory, bundledFile)) {
      await expectCompletedUpdate(createLibsqlSqlite(snapshot, bundledFile));
    }
  });

  test('keeps every user row when any step fails', async () => {
    const { directory, bundledFile } = await prepareUpdate();
    const stepCount = (await recordSnapshots(snapshotDirectory(directory), bundledFile)).length;

    for (let failingStep = 0; failingStep < stepCount; failingStep++) {
      const sqlite = createLibsqlSqlite(snapshotDirectory(directory), bundledFile);
      let step = 0;
      const failingSqlite = interceptSteps(sqlite, (operation) =>
        step++ === failingStep ? Promise.reject(new Error('ENOSPC')) : operation(),
      );

      const update = openDatabase(failingSqlite, { migrations: NEXT_MIGRATIONS });

      await expect(update).rejects.toThrow('ENOSPC');
      await expectCompletedUpdate(sqlite);
    }
  });

  test('frees the partial copy when the disk fills during the copy', async () => {
    const { directory, sqlite } = await prepareUpdate();
    async function copyBundledFile(fileName: string) {
      writeFileSync(path.join(directory, fileName), 'SQLite format 3');
      throw new Error('ENOSPC');
    }

    await expect(openDatabase({ ...sqlite, copyBundledFile })).rejects.toThrow('ENOSPC');

    expect(readdirSync(directory)).toEqual(['rehal-1.db']);
  });

  test('keeps every user row when SQLite finds the disk full', async () => {
    const { sqlite } = await prepareUpdate();
    async function openFile(fileName: string) {
      const connection = await sqlite.openFile(fileName);
      await connection.execute('PRAGMA max_page_count = 1');
      return connection;
    }

    await expect(openDatabase({ ...sqlite, openFile })).rejects.toMatchObject({
      message: 'database or disk is full',
    });

    await expectCompletedUpdate(sqlite);
  });

  test('refuses a file from a newer app version instead of dropping its tables', async () => {
    const { sqlite } = await prepareUpdate(NEXT_MIGRATIONS);

    await expect(openDatabase(sqlite)).rejects.toThrow('user_version');
  });

  test('leaves a file that it does not recognize', async () => {
    const { directory, sqlite } = await prepareUpdate();
    writeFileSync(path.join(directory, 'rehal-1.db.backup'), '');

    await openDatabase(sqlite);

    expect(readdirSync(directory)).toEqual(['rehal-1.db.backup', 'rehal-2.db']);
  });
});
