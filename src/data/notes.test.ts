import { openTestDatabase } from '@dev/testing/testDatabase';

import {
  deleteNote,
  selectNoteFilterTexts,
  selectNoteSummaries,
  upsertNote,
  upsertNoteDraft,
} from './notes';

const NOTE = { id: 'first', verseId: '2:255', body: 'Saved\nSecond line', updatedAt: 1000 };

test('an edit keeps the ID and the creation time of the verse’s one note', async () => {
  const database = await openTestDatabase();
  await upsertNote(database, NOTE);

  await upsertNote(database, { ...NOTE, id: 'second', body: 'Edited', updatedAt: 2000 });

  expect(await database.selectAll('SELECT id, body, created_at, updated_at FROM notes')).toEqual([
    { id: 'first', body: 'Edited', created_at: 1000, updated_at: 2000 },
  ]);
});

test('saving unchanged text keeps the note’s date', async () => {
  const database = await openTestDatabase();
  await upsertNote(database, NOTE);

  await upsertNote(database, { ...NOTE, updatedAt: 2000 });

  expect(await selectNoteSummaries(database)).toMatchObject([{ updatedAt: 1000 }]);
});

test('summaries hold the first line, most recently changed first', async () => {
  const database = await openTestDatabase();
  await upsertNote(database, NOTE);
  await upsertNoteDraft(database, { verseId: '3:1', body: '\n\n Draft', updatedAt: 2000 });

  expect(await selectNoteSummaries(database)).toEqual([
    { verseId: '3:1', firstLine: 'Draft', updatedAt: 2000, isDraft: true },
    { verseId: '2:255', firstLine: 'Saved', updatedAt: 1000, isDraft: false },
  ]);
});

test('a verse with a note and a draft has one summary, the draft’s', async () => {
  const database = await openTestDatabase();
  await upsertNote(database, NOTE);

  await upsertNoteDraft(database, { verseId: '2:255', body: 'Newer', updatedAt: 2000 });

  expect(await selectNoteSummaries(database)).toMatchObject([
    { firstLine: 'Newer', isDraft: true },
  ]);
});

test('a deleted note leaves none of its words in the filter texts', async () => {
  const database = await openTestDatabase();
  await upsertNote(database, NOTE);

  await deleteNote(database, NOTE.verseId);

  expect(await selectNoteFilterTexts(database)).toEqual([]);
});

test.each([200, 250])('reads one filter text for each of %i notes', async (noteCount) => {
  const database = await openTestDatabase();
  const verseIds = Array.from({ length: noteCount }, (_, index) => `2:${index + 1}`);
  for (const verseId of verseIds) await upsertNote(database, { ...NOTE, id: verseId, verseId });

  const filterTexts = await selectNoteFilterTexts(database);

  expect(filterTexts.map(({ verseId }) => verseId)).toEqual(verseIds);
});
