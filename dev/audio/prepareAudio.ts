import path from 'node:path';

import { CHAPTER_COUNT } from '@/quran/references';

import { buildAudio, type AudioBuild } from '../../content/audio/buildAudio';
import { AUDIO_OUTPUT_DIRECTORY, hasChapterAudio } from '../../content/audio/chapterFiles';
import { isFfmpegInstalled } from '../../content/audio/ffmpeg';
import { SourceUnavailableError } from '../../content/sources/download';
import { SOURCE_LOCK } from '../../content/sources/sourceLock';
import { getMirrorDirectory } from '../content/mirrorDirectory';
import { GENERATED_DIRECTORY } from '../paths';
import { writeStandInAudio } from './standInAudio';

const SAMPLE_CHAPTERS = [1, 36, 112, 113, 114];

export interface PreparedAudio {
  audioDirectory: string;
  isStandIn: boolean;
}

interface PrepareAudioOptions extends AudioBuild {
  standInDirectory: string;
}

/** Builds the sample chapters' recitation if it can, and otherwise writes stand-in files. */
export async function prepareAudio(
  options: Partial<PrepareAudioOptions> = {},
): Promise<PreparedAudio> {
  const { standInDirectory, ...build }: PrepareAudioOptions = {
    source: SOURCE_LOCK.recitation,
    outputDirectory: AUDIO_OUTPUT_DIRECTORY,
    standInDirectory: path.join(GENERATED_DIRECTORY, 'audio'),
    mirrorDirectory: getMirrorDirectory(),
    progressStream: process.stderr,
    ...options,
  };

  const failureReason = await buildSampleChapters(build);
  if (failureReason === null) {
    const chapterCount = countChapters(build.outputDirectory);
    if (chapterCount < CHAPTER_COUNT) {
      build.progressStream.write(
        `Audio: ${chapterCount} chapters are ready. For the rest: npm run build:audio -- all\n`,
      );
    }
    return { audioDirectory: build.outputDirectory, isStandIn: false };
  }

  build.progressStream.write(
    `Audio: ${failureReason}, so chapters ${SAMPLE_CHAPTERS.join(', ')} play a stand-in chime.\n`,
  );
  await writeStandInAudio(SAMPLE_CHAPTERS, standInDirectory);
  return { audioDirectory: standInDirectory, isStandIn: true };
}

/** Returns null on success, or what this machine lacks. */
async function buildSampleChapters(build: AudioBuild): Promise<string | null> {
  if (SAMPLE_CHAPTERS.every((chapter) => hasChapterAudio(build.outputDirectory, chapter))) {
    return null;
  }
  if (!isFfmpegInstalled()) return 'ffmpeg is not on PATH';
  try {
    await buildAudio(SAMPLE_CHAPTERS, build);
    return null;
  } catch (error) {
    if (error instanceof SourceUnavailableError) return 'the recitation is unavailable';
    throw error;
  }
}

function countChapters(audioDirectory: string): number {
  const chapters = Array.from({ length: CHAPTER_COUNT }, (_, index) => index + 1);
  return chapters.filter((chapter) => hasChapterAudio(audioDirectory, chapter)).length;
}
