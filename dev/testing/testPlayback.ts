import { saveAudioDownload } from '@/data/audioDownloads';
import { getAudioSession } from '@/features/audio/audioSession';
import { createQueuedDownload } from '@/features/audio/downloadRules';
import { getVerseCount } from '@/quran/references';
import type { VerseReference } from '@/quran/types';

import type { TestApp } from './renderWithProviders';

export const TEST_VERSE_DURATION_MS = 10_000;
const FILE_BYTE_COUNT = 500_000;

/** Gives a running app a complete download of 0.5 MB, without a server. */
export async function addTestDownload(
  { database, services }: TestApp,
  chapter: number,
  { hasTimings = true } = {},
): Promise<void> {
  const file = { chapter, bytes: FILE_BYTE_COUNT, checksum: 'test' };
  const download = createQueuedDownload(new Map(), file, false);
  await services.fileStorage.writeFile(download.localPath, Buffer.alloc(file.bytes));
  await saveAudioDownload(database, { ...download, state: 'done', bytesDone: file.bytes });
  const timedVerseCount = hasTimings ? getVerseCount(chapter) : 0;
  for (let verse = 1; verse <= timedVerseCount; verse += 1) {
    await database.run(
      'INSERT OR REPLACE INTO verse_timings (chapter, checksum, verse, start_ms) VALUES (?, ?, ?, ?)',
      [chapter, file.checksum, verse, (verse - 1) * TEST_VERSE_DURATION_MS],
    );
  }
  await getAudioSession().queue.load();
}

export async function startTestPlayback(app: TestApp, reference: VerseReference): Promise<void> {
  await addTestDownload(app, reference.chapter);
  await getAudioSession().playback.playFrom(reference);
}
