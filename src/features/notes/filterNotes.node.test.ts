import { openTestDatabase } from '@dev/testing/testDatabase';

import { loadChapters } from '@/data/chapters';
import {
  selectNoteFilterTexts,
  selectNoteSummaries,
  upsertNote,
  upsertNoteDraft,
} from '@/data/notes';

import { filterNotes } from './filterNotes';

type Bodies = Record<string, string>;

/** Returns the sorted verse IDs that `filter` finds among `notes` and `drafts`. */
async function findVerseIds(filter: string, notes: Bodies, drafts: Bodies = {}) {
  const database = await openTestDatabase();
  await loadChapters(database);
  for (const [verseId, body] of Object.entries(notes)) {
    await upsertNote(database, { id: verseId, verseId, body, updatedAt: 0 });
  }
  for (const [verseId, body] of Object.entries(drafts)) {
    await upsertNoteDraft(database, { verseId, body, updatedAt: 0 });
  }
  const matches = filterNotes(
    await selectNoteSummaries(database),
    await selectNoteFilterTexts(database),
    filter,
  );
  return matches.map((note) => note.verseId).sort();
}

describe('by text', () => {
  test.each([
    ['another letter case', 'REVIEW', 'Review this'],
    ['part of a word', 'view', 'Review this'],
    ['a later line', 'second', 'First line\nSecond line'],
    ['words in another order', ' prayer  patience ', 'Patience, then prayer'],
    ['no accents', 'ecole', 'ÉCOLE'],
    ['no Arabic vowel marks', 'الصبر', 'الصَّبْرُ جميل'],
    ['an Arabic keyboard for Urdu text', 'نيكي', 'نیکی کا اجر'],
    ['an Arabic keyboard for Urdu final letters', 'نهين كرتي', 'صبر نہیں کرتے'],
    ['Latin digits for Urdu digits', '786', 'عدد ۷۸۶'],
    ['a straight apostrophe for a curly one', "qur'an", 'The Qur’an'],
    ['no apostrophe', 'quran', 'The Qur’an'],
    ['an emoji', '🌙', 'Ramadan🌙'],
  ])('finds a note typed with %s', async (_, filter, body) => {
    expect(await findVerseIds(filter, { '1:1': body, '1:2': 'Other' })).toEqual(['1:1']);
  });

  test.each([
    ['%', 'Give 2.5% a year'],
    ['100%', '100% certain'],
    ['_', 'snake_case'],
    ['a_b', 'a_b'],
    ["'", "don't"],
    ['"', 'He said “peace”'],
    ['\\', 'a\\b'],
    ["' OR 1=1 --", "' OR 1=1 --"],
  ])('treats %s as ordinary text', async (filter, body) => {
    expect(await findVerseIds(filter, { '1:1': body, '100:1': '100 or 1 axb' })).toEqual(['1:1']);
  });

  test('requires every word', async () => {
    expect(await findVerseIds('patience zakat', { '1:1': 'Patience and prayer' })).toEqual([]);
  });

  test('finds a draft', async () => {
    expect(await findVerseIds('unsaved', { '1:2': 'Saved' }, { '1:1': 'Unsaved' })).toEqual([
      '1:1',
    ]);
  });
});

describe('by reference', () => {
  const notes = { '2:255': 'x', '2:152': 'x', '12:25': 'x', '36:1': 'x' };

  test.each(['2:255', '2 255', '2.255', '۲:۲۵۵', '2:25', 'al-baqarah 2:255', 'Baqara 255'])(
    'finds verse 2:255 by "%s"',
    async (filter) => {
      expect(await findVerseIds(filter, notes)).toEqual(['2:255']);
    },
  );

  test.each(['BAQ', 'Al-Baqarah', 'البقرة', 'surah bakara'])(
    'finds the notes of chapter 2 by "%s"',
    async (filter) => {
      expect(await findVerseIds(filter, notes)).toEqual(['2:152', '2:255']);
    },
  );
});

test('a blank filter keeps every note', async () => {
  expect(await findVerseIds('  ', { '1:1': 'a', '1:2': 'b' })).toEqual(['1:1', '1:2']);
});
