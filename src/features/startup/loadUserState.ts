import type { Database } from '@/data/database';
import { loadBookmarks } from '@/features/bookmarks/bookmarkStore';
import { loadNotes } from '@/features/notes/noteStore';
import type { Services } from '@/services/services';

/** Fills the stores that the first screen needs. */
export async function loadUserState(database: Database, services: Services): Promise<void> {
  await Promise.all([loadBookmarks(database), loadNotes(database)]);
}
