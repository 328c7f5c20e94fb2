import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { getVerseCount } from '@/quran/references';

import { formatVerseFileName } from '../../content/audio/buildAudio';
import {
  AUDIO_OUTPUT_DIRECTORY,
  getAudioPath,
  getTimingsPath,
  hasChapterAudio,
  type VerseTiming,
} from '../../content/audio/chapterFiles';
import { isFfmpegInstalled } from '../../content/audio/ffmpeg';
import { readJsonFile } from '../../content/files';
import { fetchSourceFiles } from '../../content/sources/download';
import { SOURCE_LOCK } from '../../content/sources/sourceLock';
import { getMirrorDirectory } from '../content/mirrorDirectory';
import { prepareAudio } from './prepareAudio';

const CHAPTER = 36;
const WINDOW_MS = 10;
const SAMPLES_PER_WINDOW = 80;
const EXCERPT_SECONDS = 4;
const BUILD_TIMEOUT_MS = 300_000;

const mirrorDirectory = getMirrorDirectory();
const hasSources = mirrorDirectory
  ? existsSync(path.join(mirrorDirectory, SOURCE_LOCK.recitation.mirrorPath))
  : hasChapterAudio(AUDIO_OUTPUT_DIRECTORY, CHAPTER);
const testWithRecitation = (hasSources && isFfmpegInstalled()) || process.env.CI ? test : test.skip;

/** Returns the mean amplitude of each 10 ms of a file. */
function readEnvelope(filePath: string, outputOptions: string[] = []): Float32Array {
  const pcm = execFileSync(
    'ffmpeg',
    ['-v', 'error', '-i', filePath, ...outputOptions, ...'-f s16le -ar 8000 -ac 1 -'.split(' ')],
    { maxBuffer: Infinity },
  );
  const { abs } = Math;
  const windowByteCount = 2 * SAMPLES_PER_WINDOW;
  return new Float32Array(Math.floor(pcm.length / windowByteCount)).map((_, windowIndex) => {
    let sum = 0;
    for (let offset = 0; offset < windowByteCount; offset += 2) {
      sum += abs(pcm.readInt16LE(windowIndex * windowByteCount + offset));
    }
    return sum / SAMPLES_PER_WINDOW;
  });
}

/** Returns the time in `envelope` at which `excerpt` has the least squared difference. */
function findExcerptMs(envelope: Float32Array, excerpt: Float32Array): number {
  let best = { startIndex: 0, difference: Infinity };
  for (let startIndex = 0; startIndex + excerpt.length <= envelope.length; startIndex += 1) {
    let difference = 0;
    for (let index = 0; index < excerpt.length && difference < best.difference; index += 1) {
      difference += (envelope[startIndex + index] - excerpt[index]) ** 2;
    }
    if (difference < best.difference) best = { startIndex, difference };
  }
  return best.startIndex * WINDOW_MS;
}

// The true start is where the verse's own recording is found in the finished chapter file.
testWithRecitation(
  'each startMs of the real chapter 36 is within 100 ms of the true start',
  async () => {
    const { audioDirectory } = await prepareAudio({ progressStream: { write: jest.fn() } });
    const timings = await readJsonFile<VerseTiming[]>(getTimingsPath(audioDirectory, CHAPTER));
    const chapterEnvelope = readEnvelope(getAudioPath(audioDirectory, CHAPTER));
    const sourcePaths = await fetchSourceFiles(
      SOURCE_LOCK.recitation,
      // Verse 1 starts with the basmala.
      timings.map(({ verse }) => formatVerseFileName(verse === 1 ? 1 : CHAPTER, verse)),
      { mirrorDirectory },
    );

    const errorsMs = timings.map(({ startMs }, index) => {
      const excerpt = readEnvelope(sourcePaths[index], ['-t', String(EXCERPT_SECONDS)]);
      return Math.abs(startMs - findExcerptMs(chapterEnvelope, excerpt));
    });

    expect(errorsMs).toHaveLength(getVerseCount(CHAPTER));
    expect(Math.max(...errorsMs)).toBeLessThanOrEqual(100);
  },
  BUILD_TIMEOUT_MS,
);
