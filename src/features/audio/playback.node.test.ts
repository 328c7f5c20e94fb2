import { loadChapters } from '@/data/chapters';
import { createAudioBytes, startAudioServer, type AudioServer } from '@dev/audio/audioServer';
import { QueueHarness, waitUntil } from '@dev/testing/queueHarness';
import { TestAudioPlayer } from '@dev/testing/testAudioPlayer';
import { openTestDatabase } from '@dev/testing/testDatabase';

import { BUFFERING_TIMEOUT_MS, Playback, type PlaybackFailure } from './playback';

const TIMINGS = [0, 4000, 9000, 15_000].map((startMs, index) => ({ verse: index + 1, startMs }));

let server: AudioServer;
let harness: QueueHarness;
let player: TestAudioPlayer;
let playback: Playback;
let failures: PlaybackFailure[];

beforeEach(async () => {
  server = await startAudioServer([
    { chapter: 112, content: createAudioBytes(100), timings: TIMINGS },
    { chapter: 113, content: createAudioBytes(100) },
  ]);
  const database = await openTestDatabase();
  await loadChapters(database);
  harness = new QueueHarness(server.baseUrl, database);
  player = new TestAudioPlayer();
  failures = [];
  playback = new Playback({
    apiBaseUrl: server.baseUrl,
    database,
    player,
    fileStorage: harness.fileStorage,
    manifest: harness.manifest,
    findCompleteDownload: (chapter) => harness.queue.findCompleteDownload(chapter),
    onFailure: (failure) => failures.push(failure),
  });
});

afterEach(async () => {
  playback.close();
  jest.useRealTimers();
  await server.close();
});

describe('a downloaded chapter', () => {
  beforeEach(() => harness.download(112));

  test('plays from a verse without the server', async () => {
    server.setManifestStatus(500);
    await playback.playFrom({ chapter: 112, number: 3 });

    expect(player.track?.uri).toMatch(/^file:.*audio\/112\.mp3$/);
    expect(player.status).toMatchObject({ isPlaying: true, positionMs: 9000 });
  });

  test('shows its name on the lock screen', async () => {
    await playback.playFrom({ chapter: 112, number: 1 });

    expect(player.track?.title).toBe('Al-Ikhlas');
  });

  test('follows the position with the verse', async () => {
    await playback.playFrom({ chapter: 112, number: 1 });
    player.emitStatus({ positionMs: 4100 });

    expect(playback.getTrack()?.verseNumber).toBe(2);
  });

  test('resumes at another verse without loading again', async () => {
    await playback.playFrom({ chapter: 112, number: 1 });
    const loadedTrack = player.track;
    playback.togglePlayback();
    await playback.playFrom({ chapter: 112, number: 4 });

    expect(player.track).toBe(loadedTrack);
    expect(player.status).toMatchObject({ isPlaying: true, positionMs: 15_000 });
  });

  test('follows a pause from the lock screen or a call', async () => {
    await playback.playFrom({ chapter: 112, number: 1 });
    player.emitStatus({ isPlaying: false });

    expect(playback.getTrack()?.isPlaying).toBe(false);
  });

  test('stays paused when paused while it loads', async () => {
    const loading = playback.playFrom({ chapter: 112, number: 1 });
    playback.togglePlayback();
    await loading;

    expect(player.status.isPlaying).toBe(false);
  });

  test('does not start when closed while it loads', async () => {
    const loading = playback.playFrom({ chapter: 112, number: 1 });
    playback.close();
    await loading;

    expect(player.track).toBeNull();
  });

  test('replaces a stream that is still loading', async () => {
    await Promise.all([
      playback.playFrom({ chapter: 113, number: 1 }),
      playback.playFrom({ chapter: 112, number: 1 }),
    ]);

    expect(player.track?.title).toBe('Al-Ikhlas');
  });

  test('ignores a position from before a seek', async () => {
    await playback.playFrom({ chapter: 112, number: 1 });
    const seeking = playback.seekTo(9000);
    player.emitStatus({ positionMs: 250 });
    await seeking;

    expect(playback.getTrack()?.verseNumber).toBe(3);
  });

  test('continues with the next chapter if that is downloaded', async () => {
    await harness.download(113);
    await playback.playFrom({ chapter: 112, number: 4 });
    player.emitStatus({ isPlaying: false, didFinish: true });
    await waitUntil(() => player.status.isPlaying);

    expect(player.track?.title).toBe('Al-Falaq');
  });

  test('closes the player at its end if the next chapter is not downloaded', async () => {
    await playback.playFrom({ chapter: 112, number: 4 });
    player.emitStatus({ isPlaying: false, didFinish: true });

    expect(playback.getTrack()).toBeNull();
  });

  test('reports a missing file', async () => {
    await harness.fileStorage.deleteFile('audio/112.mp3');
    await playback.playFrom({ chapter: 112, number: 1 });

    expect(failures).toEqual(['missingFile']);
  });

  test('reports an unplayable file', async () => {
    player.canLoad = false;
    void playback.playFrom({ chapter: 112, number: 1 });
    await waitUntil(() => playback.getTrack() === null);

    expect(failures).toEqual(['unplayable']);
  });
});

describe('a stream', () => {
  test('plays from a verse at the server’s address', async () => {
    await playback.playFrom({ chapter: 112, number: 2 });

    expect(player.track?.uri).toBe(`${server.baseUrl}/audio/112.mp3`);
    expect(player.status).toMatchObject({ isPlaying: true, positionMs: 4000 });
  });

  test('starts at the beginning, with no verse, when it has no timings', async () => {
    await playback.playFrom({ chapter: 113, number: 3 });

    expect(playback.getTrack()).toMatchObject({
      isPlaying: true,
      positionMs: 0,
      verseNumber: null,
    });
  });

  test('reports a chapter that the server lacks', async () => {
    await playback.playFrom({ chapter: 2, number: 1 });

    expect(failures).toEqual(['unavailable']);
  });

  test('reports a server that does not answer', async () => {
    server.setManifestStatus(503);
    await playback.playFrom({ chapter: 112, number: 1 });

    expect(failures).toEqual(['unreachable']);
  });

  test('reports a file that the player refuses from a working server', async () => {
    player.canLoad = false;
    void playback.playFrom({ chapter: 112, number: 1 });
    await waitUntil(() => failures.length > 0);

    expect(failures).toEqual(['unplayable']);
  });

  test('reports an error during playback as a lost connection', async () => {
    await playback.playFrom({ chapter: 112, number: 1 });
    player.emitStatus({ didFail: true });
    await waitUntil(() => failures.length > 0);

    expect(failures).toEqual(['unreachable']);
  });

  test('counts as playing while it buffers', async () => {
    await playback.playFrom({ chapter: 112, number: 1 });
    player.emitStatus({ isPlaying: false, isBuffering: true });

    expect(playback.getTrack()?.isPlaying).toBe(true);
  });

  test('times out when it keeps buffering', async () => {
    await playback.playFrom({ chapter: 112, number: 1 });
    jest.useFakeTimers();
    player.emitStatus({ isPlaying: false, isBuffering: true });
    jest.advanceTimersByTime(BUFFERING_TIMEOUT_MS);

    expect(failures).toEqual(['unreachable']);
  });
});
