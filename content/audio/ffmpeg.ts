import { execFile, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';

const SAMPLE_RATE_HZ = 44_100;
const BYTES_PER_SAMPLE = 2;
const PCM_FORMAT = ['-f', 's16le', '-ar', String(SAMPLE_RATE_HZ), '-ac', '1'];
/** A constant bit rate lets a player compute the byte offset of any time, so seeks are exact. */
const MP3_FORMAT = ['-f', 'mp3', '-codec:a', 'libmp3lame', '-b:a', '64k'];

export function isFfmpegInstalled(): boolean {
  return spawnSync('ffmpeg', ['-version']).status === 0;
}

export function getPcmDurationMs(byteCount: number): number {
  return Math.round((byteCount / BYTES_PER_SAMPLE / SAMPLE_RATE_HZ) * 1000);
}

/** Decodes an MP3 file to 16-bit mono PCM at 44.1 kHz. */
export async function decodeMp3(inputPath: string): Promise<Buffer> {
  const { stdout } = await promisify(execFile)(
    'ffmpeg',
    ['-v', 'error', '-f', 'mp3', '-i', inputPath, ...PCM_FORMAT, 'pipe:1'],
    { encoding: 'buffer', maxBuffer: Infinity },
  );
  if (stdout.length === 0) throw new Error(`${inputPath} decodes to 0 samples`);
  return stdout;
}

/** Encodes PCM in the format of `decodeMp3` as it arrives, holding one chunk in memory. */
export async function encodeMp3(
  pcmChunks: AsyncIterable<Buffer>,
  outputPath: string,
): Promise<void> {
  const encoder = spawn(
    'ffmpeg',
    ['-v', 'error', '-y', ...PCM_FORMAT, '-i', 'pipe:0', ...MP3_FORMAT, outputPath],
    { stdio: ['pipe', 'ignore', 'pipe'] },
  );
  const [input, errorOutput] = await Promise.all([
    pipeline(pcmChunks, encoder.stdin).then(
      () => null,
      (error: unknown) => ({ error }),
    ),
    text(encoder.stderr),
    once(encoder, 'close'),
  ]);
  // An encoder that exits early also breaks the pipe, so its own message is the better cause.
  if (encoder.exitCode !== 0) {
    throw new Error(`ffmpeg could not write ${outputPath}: ${errorOutput.trim()}`);
  }
  if (input) throw input.error;
}
