import { selectVerseStartsMs } from '@/data/audioManifest';
import { createAudioBytes, startAudioServer, type AudioServer } from '@dev/audio/audioServer';
import { QueueHarness } from '@dev/testing/queueHarness';
import { openTestDatabase } from '@dev/testing/testDatabase';

import { AudioManifest, isUnavailable } from './audioManifest';

function createChapter(chapter: number, secondStartMs = 1000) {
  const timings = [
    { verse: 1, startMs: 0 },
    { verse: 2, startMs: secondStartMs },
  ];
  return { chapter, content: createAudioBytes(100, secondStartMs), timings };
}

let server: AudioServer;
let harness: QueueHarness;

beforeEach(async () => {
  server = await startAudioServer([createChapter(36)]);
  harness = new QueueHarness(server.baseUrl, await openTestDatabase());
});

afterEach(async () => {
  jest.restoreAllMocks();
  await server.close();
});

function isChapterUnavailable(chapter: number) {
  return isUnavailable(harness.manifest.store.getState(), chapter);
}

test('no chapter is unavailable before the first manifest', () => {
  expect(isChapterUnavailable(2)).toBe(false);
});

test('a chapter that the manifest lacks is unavailable', async () => {
  await harness.manifest.refreshIfStale();

  expect([36, 2].map(isChapterUnavailable)).toEqual([false, true]);
});

test('the next launch reads the manifest from the database', async () => {
  const file = await harness.manifest.fetchFile(36);
  const manifest = new AudioManifest(harness.database, {
    apiBaseUrl: server.baseUrl,
    network: harness.network,
  });
  await manifest.load();

  expect(manifest.getStoredFile(36)).toEqual(file);
});

test.each([
  [4, true],
  [6, false],
])(
  'after %i minutes, a chapter added to the server is unavailable: %s',
  async (minutes, expected) => {
    await harness.manifest.refreshIfStale();
    server.setChapter(createChapter(2));
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + minutes * 60_000);
    await harness.manifest.refreshIfStale();

    expect(isChapterUnavailable(2)).toBe(expected);
  },
);

test('asking for an unavailable chapter checks the server again', async () => {
  await harness.manifest.refreshIfStale();
  server.setChapter(createChapter(2));

  expect(await harness.manifest.mayHaveFile(2)).toBe(true);
});

test('a failed refresh keeps the stored manifest', async () => {
  const file = await harness.manifest.fetchFile(36);
  server.setManifestStatus(500);

  await expect(harness.manifest.fetchFile(36)).rejects.toMatchObject({ failure: 'server' });
  expect(harness.manifest.getStoredFile(36)).toEqual(file);
});

test('a download keeps its timings when the server replaces the file', async () => {
  await harness.download(36);
  const downloadedFile = await harness.manifest.fetchFile(36);
  server.setChapter(createChapter(36, 2000));
  const newFile = await harness.manifest.fetchFile(36);

  expect(await selectVerseStartsMs(harness.database, downloadedFile)).toEqual([0, 1000]);
  expect(await selectVerseStartsMs(harness.database, newFile)).toEqual([0, 2000]);
});

test('the timings of a replaced file are deleted when it is not downloaded', async () => {
  const previousFile = await harness.manifest.fetchFile(36);
  server.setChapter(createChapter(36, 2000));
  await harness.manifest.fetchFile(36);

  expect(await selectVerseStartsMs(harness.database, previousFile)).toEqual([]);
});
