import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { getVerseCount } from '@/quran/references';

import { getAudioPath, getTimingsPath, hasChapterAudio } from '../../content/audio/chapterFiles';
import { writeFileAtomically } from '../../content/files';

/**
 * One chime, as bare constant-bit-rate MP3 frames that play correctly when concatenated. Made by:
 * ffmpeg -f lavfi -i 'aevalsrc=0.2*sin(2*PI*440*t)*exp(-5*t):s=32000:d=1.97' -b:a 32k
 *   -reservoir 0 -write_xing 0 -id3v2_version 0 verseTone.mp3
 */
const VERSE_TONE_PATH = path.join(__dirname, 'verseTone.mp3');
const VERSE_TONE_DURATION_MS = 2016;
const CHAPTER_WITHOUT_TIMINGS = 114;

/** Writes each missing chapter as one chime per verse. Needs neither ffmpeg nor a download. */
export async function writeStandInAudio(chapters: number[], directory: string): Promise<void> {
  const verseTone = await readFile(VERSE_TONE_PATH);
  for (const chapter of chapters) {
    if (hasChapterAudio(directory, chapter)) continue;
    const timings = Array.from({ length: getVerseCount(chapter) }, (_, index) => ({
      verse: index + 1,
      startMs: index * VERSE_TONE_DURATION_MS,
    }));
    if (chapter !== CHAPTER_WITHOUT_TIMINGS) {
      await writeFileAtomically(getTimingsPath(directory, chapter), JSON.stringify(timings));
    }
    await writeFileAtomically(
      getAudioPath(directory, chapter),
      Buffer.concat(timings.map(() => verseTone)),
    );
  }
}
