import { createStore } from 'zustand';

import { getChapterAudioUrl } from '@/api/audioClient';
import {
  deleteAudioDownload,
  saveAudioDownload,
  selectAudioDownloads,
  type AudioDownload,
  type DownloadFailure,
} from '@/data/audioDownloads';
import type { AudioFile } from '@/data/audioManifest';
import type { Database } from '@/data/database';
import type { FileStorage } from '@/services/fileStorage';

import { AudioError, getFailure } from './audioError';
import type { AudioManifest } from './audioManifest';
import {
  createQueuedDownload,
  getRequiredByteCount,
  listStartable,
  MAX_TRANSFER_COUNT,
  needsCellularConsent,
  type Connection,
  type Downloads,
} from './downloadRules';
import type { ForegroundTracker } from './foregroundTracker';
import { raceAbort } from './raceAbort';
import { deleteTransferFiles, transferFile, type TransferLimits } from './transferFile';

interface QueueDependencies {
  apiBaseUrl: string;
  database: Database;
  fileStorage: FileStorage;
  manifest: Pick<AudioManifest, 'fetchFile'>;
  foreground: ForegroundTracker;
  limits: TransferLimits;
  getConnection: () => Promise<Connection>;
  onFailure: (chapter: number, failure: DownloadFailure) => void;
}

interface QueueState {
  downloads: Downloads;
  connection: Connection;
}

type Outcome = Pick<AudioDownload, 'state' | 'error'>;

const REQUEUED: Outcome = { state: 'queued', error: null };

/** Runs the downloads in `store` and keeps the database in step with it. */
export class DownloadQueue {
  readonly store = createStore<QueueState>(() => ({
    downloads: new Map(),
    connection: { networkType: 'none', allowCellular: false },
  }));
  private readonly transfers = new Map<number, { abort: () => void; ended: Promise<void> }>();
  private lastCommand: Promise<unknown> = Promise.resolve();

  constructor(private readonly dependencies: QueueDependencies) {}

  /** Reads the stored downloads. Nothing starts before `schedule`. */
  async load(): Promise<void> {
    for (const download of await selectAudioDownloads(this.dependencies.database)) {
      this.setDownload(download.state === 'downloading' ? { ...download, ...REQUEUED } : download);
    }
  }

  getDownload(chapter: number): AudioDownload | undefined {
    return this.store.getState().downloads.get(chapter);
  }

  findCompleteDownload(chapter: number): AudioDownload | undefined {
    const download = this.getDownload(chapter);
    return download?.state === 'done' ? download : undefined;
  }

  /**
   * Queues a new or failed download, or records the consent to mobile data for a queued one.
   * Queues nothing when free space is short by `missingByteCount`.
   */
  enqueue(file: AudioFile, allowCellular: boolean): Promise<{ missingByteCount: number }> {
    return this.runCommand(async () => {
      const { downloads } = this.store.getState();
      const existing = downloads.get(file.chapter);
      if (!existing || existing.state === 'failed') {
        const download = createQueuedDownload(downloads, file, allowCellular);
        const freeByteCount = await this.dependencies.fileStorage.getFreeByteCount();
        const missingByteCount = getRequiredByteCount(downloads, download) - freeByteCount;
        if (missingByteCount > 0) return { missingByteCount };
        await this.saveDownload(download);
      } else if (existing.state === 'queued' && allowCellular) {
        await this.saveDownload({ ...existing, allowCellular });
      }
      return { missingByteCount: 0 };
    });
  }

  /** Cancels the chapters' transfers, and deletes their files and records. */
  remove(chapters: number[]): Promise<void> {
    return this.runCommand(async () => {
      for (const chapter of chapters) {
        await this.stopTransfer(chapter);
        const download = this.getDownload(chapter);
        if (!download) continue;
        await deleteTransferFiles(this.dependencies.fileStorage, download.localPath);
        await deleteAudioDownload(this.dependencies.database, chapter);
        const downloads = new Map(this.store.getState().downloads);
        downloads.delete(chapter);
        this.store.setState({ downloads });
      }
    });
  }

  /** Reads the connection again, then stops and starts transfers to suit it. */
  schedule(): Promise<void> {
    return this.runCommand(async () => undefined);
  }

  /** Commands run one at a time, and each ends by updating the set of transfers. */
  private runCommand<Result>(command: () => Promise<Result>): Promise<Result> {
    const result = this.lastCommand.then(command).finally(() => this.updateTransfers());
    this.lastCommand = result.catch(() => undefined);
    return result;
  }

  private async updateTransfers(): Promise<void> {
    const connection = await this.dependencies.getConnection();
    this.store.setState({ connection });
    for (const chapter of [...this.transfers.keys()]) {
      if (needsCellularConsent(connection, this.getDownload(chapter))) {
        await this.stopTransfer(chapter);
      }
    }
    // A stopped transfer that was not deleted waits in the queue again.
    for (const { chapter, state } of this.store.getState().downloads.values()) {
      if (state === 'downloading' && !this.transfers.has(chapter)) {
        await this.recordOutcome(chapter, REQUEUED);
      }
    }
    for (const { chapter } of listStartable(this.store.getState().downloads, connection)) {
      const hasFreeSlot = this.transfers.size < MAX_TRANSFER_COUNT;
      if (hasFreeSlot && !this.transfers.has(chapter)) this.startTransfer(chapter);
    }
  }

  private startTransfer(chapter: number): void {
    const controller = new AbortController();
    const ended = this.runTransfer(chapter, controller.signal).finally(() => {
      this.transfers.delete(chapter);
      void this.schedule();
    });
    this.transfers.set(chapter, { abort: () => controller.abort(), ended });
  }

  /** Resolves when the transfer has stopped writing. */
  private async stopTransfer(chapter: number): Promise<void> {
    const transfer = this.transfers.get(chapter);
    transfer?.abort();
    await transfer?.ended;
  }

  private async runTransfer(chapter: number, signal: AbortSignal): Promise<void> {
    const { foreground, onFailure } = this.dependencies;
    await this.recordChange(chapter, { state: 'downloading' });
    let outcome: Outcome = { state: 'done', error: null };
    try {
      await foreground.retryIfSuspended(() => this.downloadChapter(chapter, signal), signal);
    } catch (error) {
      // Leaving Wi-Fi can break a request before the system reports the switch to mobile data.
      if (signal.aborted || (await this.mustWaitForWifi(chapter))) return;
      outcome = { state: 'failed', error: getFailure(error) };
    }
    await this.recordOutcome(chapter, outcome);
    if (outcome.error) onFailure(chapter, outcome.error);
  }

  private async downloadChapter(chapter: number, signal: AbortSignal): Promise<void> {
    const { apiBaseUrl, fileStorage, limits, manifest } = this.dependencies;
    const { bytes, checksum } = await raceAbort(manifest.fetchFile(chapter), signal);
    const download = this.requireDownload(chapter);
    if (checksum !== download.checksum) {
      await deleteTransferFiles(fileStorage, download.localPath);
      await this.saveDownload({ ...download, checksum, bytesTotal: bytes, bytesDone: 0 });
    }
    await transferFile({
      ...this.requireDownload(chapter),
      url: getChapterAudioUrl(apiBaseUrl, chapter),
      fileStorage,
      limits,
      signal,
      onProgress: (bytesDone) => this.setDownload({ ...this.requireDownload(chapter), bytesDone }),
      beforeRequest: async (bytesDone) => {
        await this.recordChange(chapter, { bytesDone });
        // A suspended app receives no network events.
        if (await this.mustWaitForWifi(chapter)) throw new AudioError('connection');
      },
    });
  }

  private async mustWaitForWifi(chapter: number): Promise<boolean> {
    return needsCellularConsent(await this.dependencies.getConnection(), this.getDownload(chapter));
  }

  private async recordOutcome(chapter: number, outcome: Outcome): Promise<void> {
    const { localPath } = this.requireDownload(chapter);
    const bytesDone = await this.dependencies.fileStorage.getFileSize(localPath);
    await this.recordChange(chapter, { ...outcome, bytesDone });
  }

  /**
   * Shows a transfer's change even when a full disk refuses the write. The row then stays
   * `queued` or `downloading`, and the next launch continues from the file.
   */
  private async recordChange(chapter: number, change: Partial<AudioDownload>): Promise<void> {
    const download = { ...this.requireDownload(chapter), ...change };
    this.setDownload(download);
    await saveAudioDownload(this.dependencies.database, download).catch(() => undefined);
  }

  private async saveDownload(download: AudioDownload): Promise<void> {
    await saveAudioDownload(this.dependencies.database, download);
    this.setDownload(download);
  }

  private setDownload(download: AudioDownload): void {
    const downloads = new Map(this.store.getState().downloads).set(download.chapter, download);
    this.store.setState({ downloads });
  }

  private requireDownload(chapter: number): AudioDownload {
    const download = this.getDownload(chapter);
    if (!download) throw new RangeError(`chapter ${chapter} has no download`);
    return download;
  }
}
