import path from 'node:path';

import { SOURCE_LOCK } from '../sources/sourceLock';
import { buildAudio } from './buildAudio';
import { AUDIO_OUTPUT_DIRECTORY } from './chapterFiles';
import { isFfmpegInstalled } from './ffmpeg';
import { parseChapters } from './parseChapters';

async function main(): Promise<void> {
  const chapters = parseChapters(process.argv.slice(2));
  if (!isFfmpegInstalled()) throw new Error('ffmpeg is not on PATH. Install it and run again.');
  await buildAudio(chapters, {
    source: SOURCE_LOCK.recitation,
    outputDirectory: AUDIO_OUTPUT_DIRECTORY,
    mirrorDirectory: process.env.CONTENT_MIRROR_DIRECTORY,
    progressStream: process.stderr,
  });
  console.log(`The requested chapters are in ${path.relative('.', AUDIO_OUTPUT_DIRECTORY)}`);
}

main().catch((error: Error) => {
  console.error(`The audio build failed. ${error.message}`);
  process.exitCode = 1;
});
