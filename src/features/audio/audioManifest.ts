import { createStore } from 'zustand';

import { fetchAudioManifest } from '@/api/audioClient';
import {
  replaceAudioFiles,
  selectAudioFiles,
  type AudioFile,
  type TimedAudioFile,
} from '@/data/audioManifest';
import type { Database } from '@/data/database';
import { HttpStatusError } from '@/services/fileStorage';
import type { NetworkService } from '@/services/services';

import { AudioError } from './audioError';

const MAX_AGE_MS = 5 * 60_000;
const RETRY_DELAY_MS = 10_000;

interface ManifestState {
  /** By chapter. Null until the first manifest arrives, when any chapter may be available. */
  files: ReadonlyMap<number, AudioFile> | null;
}

export function isUnavailable({ files }: ManifestState, chapter: number): boolean {
  return files !== null && !files.has(chapter);
}

async function fetchAudioFiles(apiBaseUrl: string): Promise<TimedAudioFile[]> {
  try {
    const entries = await fetchAudioManifest(apiBaseUrl);
    return entries.map(({ chapter, bytes, sha256, timings = [] }) => ({
      chapter,
      bytes,
      checksum: sha256,
      timings,
    }));
  } catch (error) {
    throw new AudioError(error instanceof HttpStatusError ? 'server' : 'connection', error);
  }
}

/** The server's list of audio files, stored so that sizes and timings are known offline. */
export class AudioManifest {
  readonly store = createStore<ManifestState>(() => ({ files: null }));
  private pendingRefresh: Promise<void> | null = null;
  private nextRefreshAt = 0;

  constructor(
    private readonly database: Database,
    private readonly services: { apiBaseUrl: string; network: Pick<NetworkService, 'getType'> },
  ) {}

  async load(): Promise<void> {
    const files = await selectAudioFiles(this.database);
    if (files.length > 0) this.setFiles(files);
  }

  getStoredFile(chapter: number): AudioFile | undefined {
    return this.store.getState().files?.get(chapter);
  }

  /** Asks the server for the chapter's current file. Rejects with an `AudioError`. */
  async fetchFile(chapter: number): Promise<AudioFile> {
    await this.refresh();
    const file = this.getStoredFile(chapter);
    if (!file) throw new AudioError('unavailable');
    return file;
  }

  /** False only when the stored manifest lacks the chapter and the server does not now list it. */
  async mayHaveFile(chapter: number): Promise<boolean> {
    if (!isUnavailable(this.store.getState(), chapter)) return true;
    await this.refresh().catch(() => undefined);
    return !isUnavailable(this.store.getState(), chapter);
  }

  /** Never rejects: the user asked for nothing, and the stored manifest stays in use. */
  async refreshIfStale(): Promise<void> {
    const networkType = await this.services.network.getType();
    if (networkType === 'none' || Date.now() < this.nextRefreshAt) return;
    await this.refresh().catch(() => undefined);
  }

  private refresh(): Promise<void> {
    this.pendingRefresh ??= this.fetchAndSave().finally(() => (this.pendingRefresh = null));
    return this.pendingRefresh;
  }

  private async fetchAndSave(): Promise<void> {
    this.nextRefreshAt = Date.now() + RETRY_DELAY_MS;
    const files = await fetchAudioFiles(this.services.apiBaseUrl);
    await replaceAudioFiles(this.database, files).catch((error: unknown) => {
      throw new AudioError('storage', error);
    });
    this.setFiles(files);
    this.nextRefreshAt = Date.now() + MAX_AGE_MS;
  }

  private setFiles(files: AudioFile[]): void {
    const entries = files.map(
      ({ chapter, bytes, checksum }) => [chapter, { chapter, bytes, checksum }] as const,
    );
    this.store.setState({ files: new Map(entries) });
  }
}
