import { loadChapters } from '@/data/chapters';
import type { Database } from '@/data/database';
import { loadAudio } from '@/features/audio/loadAudio';
import { loadBookmarks } from '@/features/bookmarks/bookmarkStore';
import { loadNotes } from '@/features/notes/noteStore';
import { loadLastPosition } from '@/features/position/positionStore';
import { loadSettings } from '@/features/preferences/settingsStore';
import type { Services } from '@/services/services';

/** Fills the stores that the first screen needs. */
export async function loadUserState(database: Database, services: Services): Promise<void> {
  await Promise.all([
    loadAudio(database, services),
    loadChapters(database),
    loadSettings(database),
    loadLastPosition(database),
    loadBookmarks(database),
    loadNotes(database),
  ]);
}
