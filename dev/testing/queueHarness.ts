import { setTimeout as delay } from 'node:timers/promises';

import type { DownloadFailure, DownloadState } from '@/data/audioDownloads';
import type { Database } from '@/data/database';
import { AudioManifest } from '@/features/audio/audioManifest';
import { DownloadQueue } from '@/features/audio/downloadQueue';
import { isPending } from '@/features/audio/downloadRules';
import { ForegroundTracker } from '@/features/audio/foregroundTracker';
import type { TransferLimits } from '@/features/audio/transferFile';
import type { FileStorage } from '@/services/fileStorage';
import type { NetworkType } from '@/services/services';

import { createTemporaryDirectory } from './cleanup';
import { createNodeFileStorage } from './nodeFileStorage';

export const SEGMENT_BYTE_COUNT = 10_000;
const POLL_INTERVAL_MS = 2;
const WAIT_TIMEOUT_MS = 30_000;

export type ChapterState = DownloadState | 'none';

export async function waitUntil(condition: () => boolean): Promise<void> {
  const deadline = Date.now() + WAIT_TIMEOUT_MS;
  while (!condition()) {
    if (Date.now() > deadline) throw new Error(`condition stayed false: ${String(condition)}`);
    await delay(POLL_INTERVAL_MS);
  }
}

/** One run of the app. After `terminate` it writes nothing, like a process that was killed. */
class AppProcess {
  /** The process terminates in place of the write that finds this at 0. */
  remainingWriteCount = Infinity;
  private readonly termination = new AbortController();
  private readonly writes: Promise<unknown>[] = [];

  get isTerminated(): boolean {
    return this.termination.signal.aborted;
  }

  async terminate(): Promise<void> {
    this.termination.abort();
    await Promise.allSettled(this.writes);
  }

  guardDatabase(database: Database): Database {
    return {
      ...database,
      run: (...parameters) => this.runWrite(() => database.run(...parameters)),
      runTransaction: (task) => this.runWrite(() => database.runTransaction(task)),
    };
  }

  guardFileStorage(storage: FileStorage): FileStorage {
    return {
      ...storage,
      downloadFile: (url, path, options) => {
        const signal = AbortSignal.any([options.signal, this.termination.signal]);
        return this.runWrite(() => storage.downloadFile(url, path, { ...options, signal }));
      },
      appendFile: (...paths) => this.runWrite(() => storage.appendFile(...paths)),
      moveFile: (...paths) => this.runWrite(() => storage.moveFile(...paths)),
      deleteFile: (path) => this.runWrite(() => storage.deleteFile(path)),
    };
  }

  private runWrite<Result>(write: () => Promise<Result>): Promise<Result> {
    if (this.remainingWriteCount === 0) this.termination.abort();
    if (this.isTerminated) return Promise.reject(new Error('process was terminated'));
    this.remainingWriteCount -= 1;
    const result = write();
    this.writes.push(result);
    return result;
  }
}

/** The app's download queue on real files, real SQLite and real HTTP, without a screen. */
export class QueueHarness {
  readonly fileStorage = createNodeFileStorage(createTemporaryDirectory());
  readonly network = { getType: async (): Promise<NetworkType> => this.networkType };
  readonly foreground = new ForegroundTracker();
  readonly limits: TransferLimits = {
    segmentByteCount: SEGMENT_BYTE_COUNT,
    stallTimeoutMs: WAIT_TIMEOUT_MS,
  };
  readonly reportedFailures: DownloadFailure[] = [];
  readonly manifest: AudioManifest;
  networkType: NetworkType = 'wifi';
  allowCellular = false;
  process = new AppProcess();
  queue: DownloadQueue;

  constructor(
    private readonly apiBaseUrl: string,
    readonly database: Database,
  ) {
    this.manifest = new AudioManifest(database, { apiBaseUrl, network: this.network });
    this.queue = this.createQueue();
  }

  /** Terminates the app and loads a new queue, which waits for `queue.schedule`. */
  async relaunch(): Promise<void> {
    await this.process.terminate();
    this.process = new AppProcess();
    this.queue = this.createQueue();
    await this.queue.load();
  }

  async enqueue(chapter: number, allowCellular = false): Promise<{ missingByteCount: number }> {
    const file = this.manifest.getStoredFile(chapter) ?? (await this.manifest.fetchFile(chapter));
    return this.queue.enqueue(file, allowCellular);
  }

  /** Queues the chapter and waits until every download is done or failed. */
  async download(chapter: number): Promise<void> {
    await this.enqueue(chapter);
    await this.waitUntilIdle();
  }

  async setNetworkType(networkType: NetworkType): Promise<void> {
    this.networkType = networkType;
    await this.queue.schedule();
  }

  getState(chapter: number): ChapterState {
    return this.queue.getDownload(chapter)?.state ?? 'none';
  }

  readChapterFile(chapter: number): Promise<Buffer> {
    return this.fileStorage.readFile(`audio/${chapter}.mp3`);
  }

  waitUntilIdle(): Promise<void> {
    return waitUntil(() => ![...this.queue.store.getState().downloads.values()].some(isPending));
  }

  private createQueue(): DownloadQueue {
    const { apiBaseUrl, foreground, limits, manifest, process } = this;
    return new DownloadQueue({
      apiBaseUrl,
      foreground,
      limits,
      manifest,
      database: process.guardDatabase(this.database),
      fileStorage: process.guardFileStorage(this.fileStorage),
      getConnection: async () => ({
        networkType: process.isTerminated ? 'none' : this.networkType,
        allowCellular: this.allowCellular,
      }),
      onFailure: (_chapter, failure) => this.reportedFailures.push(failure),
    });
  }
}
