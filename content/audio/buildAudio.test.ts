import { execFileSync } from 'node:child_process';
import { copyFileSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { createTemporaryDirectory } from '@dev/testing/cleanup';

import { buildAudio, formatVerseFileName, type AudioBuild } from './buildAudio';
import { getAudioPath, getTimingsPath } from './chapterFiles';
import { isFfmpegInstalled } from './ffmpeg';

const describeWithFfmpeg = isFfmpegInstalled() || process.env.CI ? describe : describe.skip;

/** The mirror holds chapters 1 and 108, with every verse a 500 ms tone. */
function createBuild(): AudioBuild & { mirrorDirectory: string } {
  const mirrorDirectory = createTemporaryDirectory();
  const tonePath = path.join(mirrorDirectory, 'tone.mp3');
  execFileSync('ffmpeg', ['-v', 'error', '-f', 'lavfi', '-i', 'sine=d=0.5', tonePath]);
  const fileNames = [
    ...[1, 2, 3, 4, 5, 6, 7].map((verse) => formatVerseFileName(1, verse)),
    ...[1, 2, 3].map((verse) => formatVerseFileName(108, verse)),
  ];
  for (const fileName of fileNames) copyFileSync(tonePath, path.join(mirrorDirectory, fileName));
  return {
    source: { name: 'Tones', credit: '', terms: '', mirrorPath: '.', baseUrls: [], sha256: {} },
    mirrorDirectory,
    outputDirectory: createTemporaryDirectory(),
    progressStream: { write: jest.fn() },
  };
}

function readTimings(build: AudioBuild, chapter: number) {
  return JSON.parse(readFileSync(getTimingsPath(build.outputDirectory, chapter), 'utf8'));
}

describeWithFfmpeg('buildAudio', () => {
  test('counts the opening basmala as part of verse 1', async () => {
    const build = createBuild();

    await buildAudio([108], build);

    expect(readTimings(build, 108)).toEqual([
      { verse: 1, startMs: 0 },
      { verse: 2, startMs: 1000 },
      { verse: 3, startMs: 1500 },
    ]);
  });

  test('adds no basmala to chapter 1', async () => {
    const build = createBuild();

    await buildAudio([1], build);

    expect(readTimings(build, 1)[1]).toEqual({ verse: 2, startMs: 500 });
  });

  test('encodes every frame at 64 kbps', async () => {
    const build = createBuild();

    await buildAudio([108], build);

    const frameSizes = execFileSync(
      'ffprobe',
      [
        '-v',
        'error',
        '-show_entries',
        'packet=size',
        '-of',
        'csv=p=0',
        getAudioPath(build.outputDirectory, 108),
      ],
      { encoding: 'utf8' },
    ).match(/\d+/g);
    // 1,152 samples at 44.1 kHz and 64 kbps take 208.98 bytes.
    expect(new Set(frameSizes)).toEqual(new Set(['208', '209']));
  });

  test('resumes after the chapters that are complete', async () => {
    const build = createBuild();
    writeFileSync(getAudioPath(build.outputDirectory, 1), 'complete');

    await buildAudio([1, 108], build);

    expect(readFileSync(getAudioPath(build.outputDirectory, 1), 'utf8')).toBe('complete');
    expect(readTimings(build, 108)).toHaveLength(3);
  });

  test.each(['108001.mp3', '108003.mp3'])(
    'names %s and writes nothing when it does not decode',
    async (fileName) => {
      const build = createBuild();
      writeFileSync(path.join(build.mirrorDirectory, fileName), '<html>Not Found</html>');

      await expect(buildAudio([108], build)).rejects.toThrow(fileName);

      expect(readdirSync(build.outputDirectory)).toEqual([]);
    },
  );
});
