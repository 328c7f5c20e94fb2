import { existsSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_DIRECTORY } from '../paths';

export const AUDIO_OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'content/output/audio');

export interface VerseTiming {
  verse: number;
  startMs: number;
}

export function getAudioPath(audioDirectory: string, chapter: number): string {
  return path.join(audioDirectory, `${chapter}.mp3`);
}

export function getTimingsPath(audioDirectory: string, chapter: number): string {
  return path.join(audioDirectory, `${chapter}.timings.json`);
}

/** The MP3 gets its name after the timings are written, so it marks a complete chapter. */
export function hasChapterAudio(audioDirectory: string, chapter: number): boolean {
  return existsSync(getAudioPath(audioDirectory, chapter));
}
