import { openTestDatabase } from '@dev/testing/testDatabase';

import { selectVerseBookmarks, type VerseBookmark } from '@/data/bookmarks';

import { loadBookmarks, toggleBookmark, useBookmarkStore } from './bookmarkStore';

test.each([
  [2, 0],
  [3, 1],
])('%i simultaneous toggles leave %i bookmarks', async (toggleCount, expectedCount) => {
  const database = await openTestDatabase();
  await loadBookmarks(database);
  const candidates = Array.from({ length: toggleCount }, (_, index): VerseBookmark => ({
    kind: 'verse',
    id: String(index),
    verseId: '2:255',
    section: 'en',
    createdAt: index,
  }));

  await Promise.all(candidates.map((candidate) => toggleBookmark(database, candidate)));

  const storedBookmarks = await selectVerseBookmarks(database);
  expect(storedBookmarks).toHaveLength(expectedCount);
  expect([...useBookmarkStore.getState().bookmarks.values()]).toEqual(storedBookmarks);
});
