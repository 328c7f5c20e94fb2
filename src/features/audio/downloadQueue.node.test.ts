import fc from 'fast-check';

import {
  createAudioBytes,
  startAudioServer,
  type AudioFault,
  type AudioServer,
} from '@dev/audio/audioServer';
import { QueueHarness, waitUntil, type ChapterState } from '@dev/testing/queueHarness';
import { openTestDatabase } from '@dev/testing/testDatabase';

import { RESERVED_BYTE_COUNT } from './downloadRules';

const CHAPTERS = [1, 2, 3, 4];
const FILE_BYTE_COUNT = 25_000;
const STALL_OFFSET = 15_000;

let server: AudioServer;
let harness: QueueHarness;

function getContent(chapter: number) {
  return createAudioBytes(FILE_BYTE_COUNT, chapter);
}

function getStates() {
  return CHAPTERS.map((chapter) => harness.getState(chapter));
}

/** Leaves the chapter `downloading` until its fault is cleared. */
async function startStalledDownload(chapter: number, allowCellular = false) {
  server.setFault(chapter, { kind: 'stall', offset: STALL_OFFSET });
  await harness.enqueue(chapter, allowCellular);
  await waitUntil(() => harness.queue.getDownload(chapter)?.bytesDone === STALL_OFFSET);
}

beforeEach(async () => {
  server = await startAudioServer(
    CHAPTERS.map((chapter) => ({ chapter, content: getContent(chapter) })),
  );
  harness = new QueueHarness(server.baseUrl, await openTestDatabase());
});

afterEach(async () => {
  await harness.process.terminate();
  await server.close();
});

describe('order', () => {
  test('a third download waits', async () => {
    await startStalledDownload(1);
    await startStalledDownload(2);
    await harness.enqueue(3);

    expect(getStates()).toEqual(['downloading', 'downloading', 'queued', 'none']);
  });

  test('a free slot goes to the download that was queued first', async () => {
    await startStalledDownload(1);
    await startStalledDownload(2);
    await harness.enqueue(4);
    await harness.enqueue(3);
    await harness.queue.remove([1]);

    expect(getStates()).toEqual(['none', 'downloading', 'queued', 'downloading']);
  });

  test('failures do not stop the queue', async () => {
    server.setFault(1, { kind: 'status', status: 500 });
    server.setFault(2, { kind: 'drop', offset: 1 });
    for (const chapter of CHAPTERS) await harness.enqueue(chapter);
    await harness.waitUntilIdle();

    expect(getStates()).toEqual(['failed', 'failed', 'done', 'done']);
  });

  test('a second request for a chapter transfers nothing more', async () => {
    await Promise.all([harness.enqueue(1), harness.enqueue(1)]);
    await harness.waitUntilIdle();
    await harness.download(1);

    expect(server.getSentByteCount(1)).toBe(FILE_BYTE_COUNT);
  });

  test('every state survives a relaunch, with downloading as queued', async () => {
    server.setFault(2, { kind: 'status', status: 500 });
    await harness.download(1);
    await harness.download(2);
    await startStalledDownload(3);
    await harness.relaunch();

    expect(getStates()).toEqual(['done', 'failed', 'queued', 'none']);
  });
});

describe('free space', () => {
  test('accepts a file that leaves exactly 50 MB', async () => {
    harness.fileStorage.setCapacity(RESERVED_BYTE_COUNT + FILE_BYTE_COUNT);
    await harness.download(1);

    expect(harness.getState(1)).toBe('done');
  });

  test('refuses a file that leaves less', async () => {
    harness.fileStorage.setCapacity(RESERVED_BYTE_COUNT + FILE_BYTE_COUNT - 1);

    expect(await harness.enqueue(1)).toEqual({ missingByteCount: 1 });
    expect(harness.getState(1)).toBe('none');
  });

  test('counts what is already queued', async () => {
    harness.fileStorage.setCapacity(RESERVED_BYTE_COUNT + FILE_BYTE_COUNT);
    await harness.setNetworkType('none');
    await harness.enqueue(1);

    expect(await harness.enqueue(2)).toEqual({ missingByteCount: FILE_BYTE_COUNT });
  });

  test('shows a failure that the database has no space to record', async () => {
    await startStalledDownload(1);
    await harness.database.run('PRAGMA query_only = ON');
    server.setFault(1, { kind: 'drop', offset: STALL_OFFSET });
    await harness.waitUntilIdle();

    expect(harness.getState(1)).toBe('failed');
  });
});

describe('mobile data', () => {
  test('a switch to it stops a transfer', async () => {
    await startStalledDownload(1);
    await harness.setNetworkType('cellular');
    await waitUntil(() => server.getOpenTransferCount() === 0);

    expect(harness.getState(1)).toBe('queued');
  });

  test('a switch that sends no event stops before the next segment', async () => {
    await startStalledDownload(1);
    harness.networkType = 'cellular';
    server.setFault(1, null);
    await waitUntil(() => harness.getState(1) !== 'downloading');

    expect(harness.queue.getDownload(1)).toMatchObject({ state: 'queued', bytesDone: 20_000 });
  });

  test('a request that the switch breaks waits instead of failing', async () => {
    await startStalledDownload(1);
    harness.networkType = 'cellular';
    server.setFault(1, { kind: 'drop', offset: STALL_OFFSET });
    await waitUntil(() => harness.getState(1) !== 'downloading');

    expect(harness.getState(1)).toBe('queued');
  });

  test('a waiting download continues on Wi-Fi', async () => {
    await startStalledDownload(1);
    await harness.setNetworkType('cellular');
    server.setFault(1, null);
    await harness.setNetworkType('wifi');
    await harness.waitUntilIdle();

    expect(harness.getState(1)).toBe('done');
  });

  test('consent covers only its own download', async () => {
    await harness.setNetworkType('cellular');
    await harness.enqueue(1);
    await startStalledDownload(2, true);

    expect(getStates()).toEqual(['queued', 'downloading', 'none', 'none']);
  });

  test('the setting lets a transfer continue', async () => {
    harness.allowCellular = true;
    await startStalledDownload(1);
    await harness.setNetworkType('cellular');

    expect(harness.getState(1)).toBe('downloading');
  });
});

describe('any sequence of events', () => {
  const ALLOWED_TRANSITIONS = [
    'none>queued',
    'queued>downloading',
    'downloading>done',
    'downloading>failed',
    'failed>queued',
    'queued>none',
    'downloading>none',
    'done>none',
    'failed>none',
  ];

  const chapterArbitrary = fc.constantFrom(...CHAPTERS);
  const faultArbitrary = fc.constantFrom<AudioFault | null>(
    null,
    { kind: 'stall', offset: STALL_OFFSET },
    { kind: 'drop', offset: STALL_OFFSET },
    { kind: 'corrupt', offset: STALL_OFFSET },
    { kind: 'truncate', offset: STALL_OFFSET },
    { kind: 'ignoreRange' },
    { kind: 'status', status: 500 },
  );
  const eventArbitrary = fc.record({
    kind: fc.constantFrom(
      'enqueue',
      'enqueue',
      'enqueue',
      'remove',
      'fault',
      'network',
      'relaunch',
      'progress',
      'progress',
    ),
    chapter: chapterArbitrary,
    fault: faultArbitrary,
    networkType: fc.constantFrom('wifi', 'wifi', 'cellular', 'none'),
    allowCellular: fc.boolean(),
  });
  type QueueEvent = typeof eventArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

  /** Adds to `violations` whenever the current queue breaks a rule. */
  function observeQueue(violations: string[]) {
    const { process, queue } = harness;
    let previousStates: ChapterState[] = getStates();
    queue.store.subscribe(() => {
      if (process.isTerminated) return;
      const states = getStates();
      states.forEach((state, index) => {
        const transition = `${previousStates[index]}>${state}`;
        if (state === previousStates[index] || ALLOWED_TRANSITIONS.includes(transition)) return;
        const isWaitingForWifi =
          transition === 'downloading>queued' && harness.networkType === 'cellular';
        if (!isWaitingForWifi) violations.push(transition);
      });
      if (states.filter((state) => state === 'downloading').length > 2)
        violations.push('3 transfers');
      previousStates = states;
    });
  }

  async function applyEvent(event: QueueEvent, violations: string[]) {
    if (event.kind === 'enqueue') await harness.enqueue(event.chapter, event.allowCellular);
    if (event.kind === 'remove') await harness.queue.remove([event.chapter]);
    if (event.kind === 'fault') server.setFault(event.chapter, event.fault);
    if (event.kind === 'network') await harness.setNetworkType(event.networkType);
    // A round trip to the server gives the transfers time to advance.
    if (event.kind === 'progress') await harness.manifest.fetchFile(event.chapter);
    if (event.kind === 'relaunch') {
      await harness.relaunch();
      observeQueue(violations);
      await harness.queue.schedule();
    }
  }

  test('makes only the allowed transitions, with at most 2 transfers and no wrong file', async () => {
    const property = fc.asyncProperty(
      fc.array(eventArbitrary, { minLength: 10, maxLength: 40 }),
      async (events) => {
        harness = new QueueHarness(server.baseUrl, await openTestDatabase());
        const violations: string[] = [];
        observeQueue(violations);

        for (const event of events) await applyEvent(event, violations);
        for (const chapter of CHAPTERS) server.setFault(chapter, null);
        await harness.setNetworkType('wifi');
        await harness.waitUntilIdle();

        expect(violations).toEqual([]);
        for (const chapter of CHAPTERS.filter((item) => harness.getState(item) === 'done')) {
          expect((await harness.readChapterFile(chapter)).equals(getContent(chapter))).toBe(true);
        }
      },
    );
    await fc.assert(property, { seed: 11, numRuns: 60 });
  });
});
