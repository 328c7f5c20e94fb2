import { useMemo } from 'react';

import type { Bookmark } from '@/data/bookmarks';
import { useVersePreload } from '@/data/useVerse';

import { listBookmarks, useBookmarkStore } from './bookmarkStore';

/** These rows fill a screen. They render once, with their text; later rows read their own. */
const PRELOADED_ROW_COUNT = 12;

interface BookmarkList {
  bookmarks: Bookmark[];
  isPreloading: boolean;
}

export function useBookmarkList(kind: Bookmark['kind']): BookmarkList {
  const allBookmarks = useBookmarkStore((state) => state.bookmarks);
  const bookmarks = useMemo(() => listBookmarks(allBookmarks, kind), [allBookmarks, kind]);
  const isPreloading = useVersePreload(
    bookmarks
      .slice(0, PRELOADED_ROW_COUNT)
      .flatMap((bookmark) => (bookmark.kind === 'verse' ? bookmark.verseId : [])),
  );
  return { bookmarks, isPreloading };
}
