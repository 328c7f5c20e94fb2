import { create } from 'zustand';

import { showToast } from '@/components/toastStore';
import {
  deleteBookmark,
  insertOrDeleteBookmark,
  selectPageBookmarks,
  selectVerseBookmarks,
  upsertBookmark,
  type Bookmark,
} from '@/data/bookmarks';
import type { Database } from '@/data/database';
import type { VerseId } from '@/quran/types';

/** A verse ID or a page number. */
type BookmarkKey = VerseId | number;

interface BookmarkState {
  bookmarks: ReadonlyMap<BookmarkKey, Bookmark>;
}

/** Mirrors the bookmark tables. It changes only after a write has succeeded. */
export const useBookmarkStore = create<BookmarkState>(() => ({ bookmarks: new Map() }));

export async function loadBookmarks(database: Database): Promise<void> {
  const bookmarks = [
    ...(await selectVerseBookmarks(database)),
    ...(await selectPageBookmarks(database)),
  ];
  useBookmarkStore.setState({
    bookmarks: new Map(bookmarks.map((bookmark) => [getBookmarkKey(bookmark), bookmark])),
  });
}

/** Adds `candidate`, or removes the bookmark that its verse or page already has. */
export async function toggleBookmark(database: Database, candidate: Bookmark): Promise<void> {
  try {
    const deletedBookmark = await insertOrDeleteBookmark(database, candidate);
    if (deletedBookmark) handleBookmarkDeleted(database, deletedBookmark);
    else handleBookmarkInserted(candidate, 'Bookmark added');
  } catch {
    showToast({ message: 'Couldn’t change the bookmark. Try again.', tone: 'error' });
  }
}

export async function removeBookmark(database: Database, bookmark: Bookmark): Promise<void> {
  try {
    await deleteBookmark(database, bookmark);
    handleBookmarkDeleted(database, bookmark);
  } catch {
    showToast({ message: 'Couldn’t remove the bookmark. Try again.', tone: 'error' });
  }
}

async function restoreBookmark(database: Database, bookmark: Bookmark): Promise<void> {
  try {
    await upsertBookmark(database, bookmark);
    handleBookmarkInserted(bookmark, 'Bookmark restored');
  } catch {
    showToast({
      message: 'Couldn’t restore the bookmark.',
      tone: 'error',
      action: { label: 'Try again', onPress: () => void restoreBookmark(database, bookmark) },
    });
  }
}

function handleBookmarkInserted(bookmark: Bookmark, message: string): void {
  const bookmarks = new Map(useBookmarkStore.getState().bookmarks);
  bookmarks.set(getBookmarkKey(bookmark), bookmark);
  useBookmarkStore.setState({ bookmarks });
  showToast({ message });
}

function handleBookmarkDeleted(database: Database, bookmark: Bookmark): void {
  const bookmarks = new Map(useBookmarkStore.getState().bookmarks);
  bookmarks.delete(getBookmarkKey(bookmark));
  useBookmarkStore.setState({ bookmarks });
  showToast({
    message: 'Bookmark removed',
    action: { label: 'Undo', onPress: () => void restoreBookmark(database, bookmark) },
  });
}

function getBookmarkKey(bookmark: Bookmark): BookmarkKey {
  return bookmark.kind === 'verse' ? bookmark.verseId : bookmark.page;
}

/** Returns the bookmarks of one kind, newest first. The order does not depend on insertion order. */
export function listBookmarks(
  bookmarks: BookmarkState['bookmarks'],
  kind: Bookmark['kind'],
): Bookmark[] {
  return [...bookmarks.values()]
    .filter((bookmark) => bookmark.kind === kind)
    .sort((left, right) => right.createdAt - left.createdAt || (left.id < right.id ? -1 : 1));
}
