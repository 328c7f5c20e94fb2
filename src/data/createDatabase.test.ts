import { openLibsqlConnection } from '@dev/testing/libsqlSqlite';

import { createDatabase } from './createDatabase';

async function createItemsDatabase() {
  const database = createDatabase(openLibsqlConnection(':memory:'));
  await database.run('CREATE TABLE items (name TEXT PRIMARY KEY)');
  return database;
}

test('selectFirst returns null when no row matches', async () => {
  const database = await createItemsDatabase();

  expect(await database.selectFirst('SELECT name FROM items')).toBeNull();
});

test('a transaction commits when its task resolves', async () => {
  const database = await createItemsDatabase();

  await database.runTransaction((transaction) =>
    transaction.run('INSERT INTO items VALUES (?)', ['committed']),
  );

  expect(await database.selectAll('SELECT name FROM items')).toEqual([{ name: 'committed' }]);
});

test('a failed transaction rolls back its own statements and not a concurrent one', async () => {
  const database = await createItemsDatabase();

  await Promise.allSettled([
    database.runTransaction(async (transaction) => {
      await transaction.run("INSERT INTO items VALUES ('inside')");
      await transaction.run("INSERT INTO items VALUES ('inside')");
    }),
    database.run("INSERT INTO items VALUES ('outside')"),
  ]);

  expect(await database.selectAll('SELECT name FROM items')).toEqual([{ name: 'outside' }]);
});

test('a transaction that SQLite rolled back rejects with the original error', async () => {
  const database = await createItemsDatabase();

  const result = database.runTransaction((transaction) =>
    transaction.run("INSERT OR ROLLBACK INTO items VALUES ('same'), ('same')"),
  );

  await expect(result).rejects.toMatchObject({ message: expect.stringContaining('UNIQUE') });
});
