import {
  createAudioBytes,
  startAudioServer,
  type AudioFault,
  type AudioServer,
} from '@dev/audio/audioServer';
import { QueueHarness, SEGMENT_BYTE_COUNT, waitUntil } from '@dev/testing/queueHarness';
import { openTestDatabase } from '@dev/testing/testDatabase';

const CONTENT = createAudioBytes(45_000);
const FAULT_OFFSET = 25_000;

let server: AudioServer;
let harness: QueueHarness;

beforeEach(async () => {
  server = await startAudioServer([{ chapter: 36, content: CONTENT }]);
  harness = new QueueHarness(server.baseUrl, await openTestDatabase());
});

afterEach(async () => {
  jest.useRealTimers();
  await harness.process.terminate();
  await server.close();
});

async function expectCompleteFile(content = CONTENT) {
  expect(harness.queue.getDownload(36)).toMatchObject({ state: 'done', bytesDone: content.length });
  expect((await harness.readChapterFile(36)).equals(content)).toBe(true);
  expect(harness.fileStorage.listFiles()).toEqual(['audio/36.mp3']);
}

async function startStalledDownload() {
  server.setFault(36, { kind: 'stall', offset: FAULT_OFFSET });
  await harness.enqueue(36);
  await waitUntil(() => harness.queue.getDownload(36)?.bytesDone === FAULT_OFFSET);
}

async function failDownload(fault: AudioFault) {
  server.setFault(36, fault);
  await harness.download(36);
  server.setFault(36, null);
}

test('downloads a file as consecutive ranges', async () => {
  await harness.download(36);

  await expectCompleteFile();
  expect(server.requests.map(({ range }) => range)).toEqual([
    'bytes=0-9999',
    'bytes=10000-19999',
    'bytes=20000-29999',
    'bytes=30000-39999',
    'bytes=40000-44999',
  ]);
});

describe.each<[AudioFault, string]>([
  [{ kind: 'drop', offset: FAULT_OFFSET }, 'connection'],
  [{ kind: 'truncate', offset: FAULT_OFFSET }, 'truncated'],
  [{ kind: 'corrupt', offset: FAULT_OFFSET }, 'checksum'],
  [{ kind: 'wrongChecksum' }, 'checksum'],
  [{ kind: 'status', status: 404 }, 'unavailable'],
  [{ kind: 'status', status: 500 }, 'server'],
])('with the fault %j', (fault, expectedFailure) => {
  test(`fails with "${expectedFailure}"`, async () => {
    await failDownload(fault);

    expect(harness.queue.getDownload(36)).toMatchObject({
      state: 'failed',
      error: expectedFailure,
    });
  });

  test('a retry after the fault ends gives the right bytes', async () => {
    await failDownload(fault);
    await harness.download(36);

    await expectCompleteFile();
  });
});

test('a retry transfers at most one segment twice', async () => {
  await failDownload({ kind: 'drop', offset: FAULT_OFFSET });
  await harness.download(36);

  expect(server.getSentByteCount(36)).toBeLessThanOrEqual(CONTENT.length + SEGMENT_BYTE_COUNT);
});

test('a checksum mismatch discards the bytes', async () => {
  await failDownload({ kind: 'corrupt', offset: FAULT_OFFSET });

  expect(harness.queue.getDownload(36)?.bytesDone).toBe(0);
  expect(harness.fileStorage.listFiles()).toEqual([]);
});

test('a retry restarts from byte 0 when the manifest entry has changed', async () => {
  const newContent = createAudioBytes(32_000, 1);
  await failDownload({ kind: 'drop', offset: FAULT_OFFSET });
  server.setChapter({ chapter: 36, content: newContent });
  await harness.download(36);

  await expectCompleteFile(newContent);
});

test('a file that changes during its transfer is never done', async () => {
  await startStalledDownload();
  server.setChapter({ chapter: 36, content: createAudioBytes(CONTENT.length, 1) });
  server.setFault(36, null);
  await harness.waitUntilIdle();

  expect(harness.queue.getDownload(36)).toMatchObject({ state: 'failed', error: 'checksum' });
});

test('a stalled transfer times out', async () => {
  harness.limits.stallTimeoutMs = 50;
  await failDownload({ kind: 'stall', offset: FAULT_OFFSET });

  expect(harness.queue.getDownload(36)).toMatchObject({ state: 'failed', error: 'timeout' });
});

test('a slow transfer does not time out while bytes keep arriving', async () => {
  const { downloadFile } = harness.fileStorage;
  jest.spyOn(harness.fileStorage, 'downloadFile').mockImplementation(async (url, path, options) => {
    for (const writtenByteCount of [1, 2]) {
      jest.advanceTimersByTime(harness.limits.stallTimeoutMs - 1);
      options.onProgress(writtenByteCount);
    }
    await downloadFile(url, path, options);
  });
  jest.useFakeTimers({ doNotFake: ['Date', 'nextTick', 'queueMicrotask', 'setImmediate'] });
  await harness.download(36);

  await expectCompleteFile();
});

test('a server that ignores Range sends the file once', async () => {
  server.setFault(36, { kind: 'ignoreRange' });
  await harness.download(36);

  await expectCompleteFile();
  expect(server.getSentByteCount(36)).toBe(CONTENT.length);
});

test('a whole-file response replaces the partial file', async () => {
  await failDownload({ kind: 'drop', offset: FAULT_OFFSET });
  server.setFault(36, { kind: 'ignoreRange' });
  await harness.download(36);

  await expectCompleteFile();
});

test('a manifest request that returns 500 fails the download', async () => {
  await harness.manifest.fetchFile(36);
  server.setManifestStatus(500);
  await harness.download(36);

  expect(harness.queue.getDownload(36)).toMatchObject({ state: 'failed', error: 'server' });
});

describe.each([
  ['receiving a segment', 5_000],
  ['appending a segment', 15_000],
])('when the disk fills while %s', (_step, capacityByteCount) => {
  beforeEach(async () => {
    await harness.setNetworkType('none');
    await harness.enqueue(36);
    harness.fileStorage.setCapacity(capacityByteCount);
    await harness.setNetworkType('wifi');
    await harness.waitUntilIdle();
  });

  test('fails with "storage"', () => {
    expect(harness.queue.getDownload(36)).toMatchObject({ state: 'failed', error: 'storage' });
  });

  test('a retry with free space gives the right bytes', async () => {
    harness.fileStorage.setCapacity(100_000_000);
    await harness.download(36);

    await expectCompleteFile();
  });
});

test('termination during a request resumes with that segment', async () => {
  await startStalledDownload();
  await harness.relaunch();
  server.setFault(36, null);
  const requestCount = server.requests.length;
  await harness.queue.schedule();
  await harness.waitUntilIdle();

  await expectCompleteFile();
  expect(server.requests[requestCount]?.range).toBe('bytes=20000-29999');
});

// Every write after the queued row: two to start, four for each of five segments, and the done row.
test.each(Array.from({ length: 23 }, (_, index) => index + 1))(
  'termination after %i writes transfers at most one segment twice',
  async (writeCount) => {
    harness.process.remainingWriteCount = writeCount;
    await harness.enqueue(36);
    await waitUntil(() => harness.process.isTerminated);
    await harness.relaunch();
    await harness.queue.schedule();
    await harness.waitUntilIdle();

    await expectCompleteFile();
    expect(server.getSentByteCount(36)).toBeLessThanOrEqual(CONTENT.length + SEGMENT_BYTE_COUNT);
  },
);

test('deleting during a transfer closes the connection', async () => {
  await startStalledDownload();
  await harness.queue.remove([36]);
  await waitUntil(() => server.getOpenTransferCount() === 0);

  expect(harness.getState(36)).toBe('none');
});

test('deleting during a transfer leaves no file and no record', async () => {
  await startStalledDownload();
  await harness.queue.remove([36]);
  await harness.relaunch();

  expect(harness.getState(36)).toBe('none');
  expect(harness.fileStorage.listFiles()).toEqual([]);
});

test('a transfer that breaks in the background continues in the foreground', async () => {
  await startStalledDownload();
  harness.foreground.setForeground(false);
  server.setFault(36, { kind: 'drop', offset: FAULT_OFFSET });
  await waitUntil(() => harness.fileStorage.listFiles().length === 1);
  server.setFault(36, null);
  harness.foreground.setForeground(true);
  await harness.waitUntilIdle();

  await expectCompleteFile();
});

test('a transfer that breaks again in the foreground fails', async () => {
  await startStalledDownload();
  harness.foreground.setForeground(false);
  harness.foreground.setForeground(true);
  server.setFault(36, { kind: 'drop', offset: FAULT_OFFSET });
  await harness.waitUntilIdle();

  expect(harness.queue.getDownload(36)).toMatchObject({ state: 'failed', error: 'connection' });
});
