import { existsSync, readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { createTemporaryDirectory } from '../testing/cleanup';
import { prepareAudio } from './prepareAudio';

/** The mirror is empty, so no recitation is available and nothing is downloaded. */
function createOptions() {
  return {
    outputDirectory: createTemporaryDirectory(),
    standInDirectory: createTemporaryDirectory(),
    mirrorDirectory: createTemporaryDirectory(),
    progressStream: { write: jest.fn() },
  };
}

test('uses chapters that are already built, without their sources', async () => {
  const options = createOptions();
  for (const chapter of [1, 36, 112, 113, 114]) {
    writeFileSync(path.join(options.outputDirectory, `${chapter}.mp3`), '');
  }

  expect(await prepareAudio(options)).toEqual({
    audioDirectory: options.outputDirectory,
    isStandIn: false,
  });
});

test('falls back to stand-in files and says so', async () => {
  const options = createOptions();

  expect(await prepareAudio(options)).toEqual({
    audioDirectory: options.standInDirectory,
    isStandIn: true,
  });
  expect(options.progressStream.write).toHaveBeenCalledWith(expect.stringContaining('stand-in'));
});

test('writes no stand-in file among the real audio', async () => {
  const options = createOptions();

  await prepareAudio(options);

  expect(readdirSync(options.outputDirectory)).toEqual([]);
});

test('includes a stand-in chapter without timings', async () => {
  const { audioDirectory } = await prepareAudio(createOptions());

  expect(existsSync(path.join(audioDirectory, '114.mp3'))).toBe(true);
  expect(existsSync(path.join(audioDirectory, '114.timings.json'))).toBe(false);
});
