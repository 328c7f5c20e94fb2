import { getVerseCount, hasOpeningBasmala } from '@/quran/references';

import { replaceFile, writeFileAtomically } from '../files';
import { fetchSourceFiles, type FetchOptions } from '../sources/download';
import type { Source } from '../sources/sourceLock';
import { getAudioPath, getTimingsPath, hasChapterAudio, type VerseTiming } from './chapterFiles';
import { decodeMp3, encodeMp3, getPcmDurationMs } from './ffmpeg';

export interface AudioBuild extends Pick<FetchOptions, 'mirrorDirectory' | 'progressStream'> {
  /** One MP3 per verse, named `SSSAAA.mp3`. */
  source: Source;
  outputDirectory: string;
}

/** Writes the MP3 and timings of each chapter that `outputDirectory` does not have yet. */
export async function buildAudio(chapters: number[], build: AudioBuild): Promise<void> {
  const missingChapters = chapters.filter(
    (chapter) => !hasChapterAudio(build.outputDirectory, chapter),
  );
  for (const [index, chapter] of missingChapters.entries()) {
    build.progressStream.write(
      `Audio: building chapter ${chapter} (${index + 1} of ${missingChapters.length})\n`,
    );
    await buildChapter(chapter, build);
  }
}

export function formatVerseFileName(chapter: number, verse: number): string {
  return `${String(chapter).padStart(3, '0')}${String(verse).padStart(3, '0')}.mp3`;
}

async function buildChapter(chapter: number, build: AudioBuild): Promise<void> {
  const { source, outputDirectory, ...fetchOptions } = build;
  const verseFileNames = Array.from({ length: getVerseCount(chapter) }, (_, index) =>
    formatVerseFileName(chapter, index + 1),
  );
  const basmalaFileNames = hasOpeningBasmala(chapter) ? [formatVerseFileName(1, 1)] : [];
  const basmalaPaths = await fetchSourceFiles(source, basmalaFileNames, fetchOptions);
  const versePaths = await fetchSourceFiles(source, verseFileNames, fetchOptions);

  // Timings count the decoded samples. Durations from MP3 headers are estimates and would drift.
  const timings: VerseTiming[] = [];
  async function* decodeChapter(): AsyncGenerator<Buffer> {
    let byteCount = 0;
    for (const [index, versePath] of versePaths.entries()) {
      timings.push({ verse: index + 1, startMs: getPcmDurationMs(byteCount) });
      for (const sourcePath of index === 0 ? [...basmalaPaths, versePath] : [versePath]) {
        const pcm = await decodeMp3(sourcePath);
        byteCount += pcm.length;
        yield pcm;
      }
    }
  }

  await replaceFile(getAudioPath(outputDirectory, chapter), async (temporaryPath) => {
    await encodeMp3(decodeChapter(), temporaryPath);
    await writeFileAtomically(getTimingsPath(outputDirectory, chapter), JSON.stringify(timings));
  });
}
