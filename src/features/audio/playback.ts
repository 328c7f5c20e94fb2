import { createStore } from 'zustand';

import { getChapterAudioUrl } from '@/api/audioClient';
import type { AudioDownload } from '@/data/audioDownloads';
import { selectVerseStartsMs } from '@/data/audioManifest';
import { getChapter } from '@/data/chapters';
import type { Database } from '@/data/database';
import type { VerseReference } from '@/quran/types';
import type { AudioPlayer, PlayerStatus } from '@/services/audioPlayer';
import type { FileStorage } from '@/services/fileStorage';

import { getFailure } from './audioError';
import type { AudioManifest } from './audioManifest';
import { findVerseNumber } from './verseTimings';

const RECITER_NAME = 'Mishary Alafasy';
/** iOS reports no error for a stream that loses its connection; it only keeps buffering. */
export const BUFFERING_TIMEOUT_MS = 20_000;

export type PlaybackFailure = 'unreachable' | 'unavailable' | 'missingFile' | 'unplayable';

export interface Track {
  chapter: number;
  isStream: boolean;
  /** Null for a chapter without timings. */
  verseNumber: number | null;
  verseStartsMs: readonly number[];
  isPlaying: boolean;
  isBuffering: boolean;
  positionMs: number;
  /** 0 while unknown. */
  durationMs: number;
}

interface PlaybackDependencies {
  apiBaseUrl: string;
  database: Database;
  fileStorage: FileStorage;
  player: AudioPlayer;
  manifest: Pick<AudioManifest, 'fetchFile'>;
  /** Returns the chapter's download if it is `done`. */
  findCompleteDownload: (chapter: number) => AudioDownload | undefined;
  /** Runs after the player has closed. `track` is its last state. */
  onFailure: (failure: PlaybackFailure, track: Track) => void;
}

/** Plays one chapter at a time, from its download if that is complete and otherwise as a stream. */
export class Playback {
  readonly store = createStore<{ track: Track | null }>(() => ({ track: null }));
  /** Changes with the track, so that a late result for an earlier one is dropped. */
  private trackId = 0;
  private isLoaded = false;
  private pendingSeekCount = 0;
  private bufferingTimer: ReturnType<typeof setTimeout> | null = null;

  constructor(private readonly dependencies: PlaybackDependencies) {
    dependencies.player.setStatusListener((status) => this.handleStatus(status));
  }

  getTrack(): Track | null {
    return this.store.getState().track;
  }

  /** Starts at the chapter's beginning if it has no timings. Failures go to `onFailure`. */
  async playFrom(reference: VerseReference): Promise<void> {
    const track = this.getTrack();
    const download = this.dependencies.findCompleteDownload(reference.chapter);
    const isSameSource = track?.chapter === reference.chapter && track.isStream === !download;
    if (!isSameSource || !this.isLoaded) return this.loadChapter(reference, download);
    await this.seekTo(track.verseStartsMs[reference.number - 1] ?? 0);
    if (this.getTrack()?.isPlaying === false) this.togglePlayback();
  }

  togglePlayback(): void {
    const isPlaying = !this.getTrack()?.isPlaying;
    this.updateTrack({ isPlaying });
    if (!this.isLoaded) return;
    if (isPlaying) this.dependencies.player.play();
    else this.dependencies.player.pause();
  }

  async seekTo(positionMs: number): Promise<void> {
    if (!this.isLoaded) return;
    this.updateTrack({ positionMs });
    this.pendingSeekCount += 1;
    try {
      await this.dependencies.player.seekTo(positionMs);
    } finally {
      this.pendingSeekCount -= 1;
    }
  }

  close(): void {
    this.trackId += 1;
    this.isLoaded = false;
    this.dependencies.player.unload();
    this.setTrack(null);
  }

  private async loadChapter(
    { chapter, number }: VerseReference,
    download: AudioDownload | undefined,
  ): Promise<void> {
    const { player } = this.dependencies;
    const trackId = this.openTrack(chapter, !download);
    try {
      const source = await this.resolveSource(chapter, download);
      if (trackId !== this.trackId) return;
      if (!source) return this.fail('missingFile');
      const { uri, verseStartsMs } = source;
      const positionMs = verseStartsMs[number - 1] ?? 0;
      this.updateTrack({ verseStartsMs, positionMs });
      await player.load({ uri, title: getChapter(chapter).nameLatin, artist: RECITER_NAME });
      if (trackId !== this.trackId) return;
      await player.seekTo(positionMs);
      if (trackId !== this.trackId) return;
      this.isLoaded = true;
      if (this.getTrack()?.isPlaying) player.play();
    } catch (error) {
      if (trackId === this.trackId) this.fail(download ? 'unplayable' : getStreamFailure(error));
    }
  }

  private openTrack(chapter: number, isStream: boolean): number {
    this.trackId += 1;
    this.isLoaded = false;
    this.dependencies.player.pause();
    this.clearBufferingTimer();
    this.setTrack({
      chapter,
      isStream,
      verseNumber: null,
      verseStartsMs: [],
      isPlaying: true,
      isBuffering: true,
      positionMs: 0,
      durationMs: 0,
    });
    return this.trackId;
  }

  /** Returns null when the file of `download` is gone. */
  private async resolveSource(
    chapter: number,
    download: AudioDownload | undefined,
  ): Promise<{ uri: string; verseStartsMs: number[] } | null> {
    const { apiBaseUrl, database, fileStorage, manifest } = this.dependencies;
    if (download && (await fileStorage.getFileSize(download.localPath)) === 0) return null;
    const file = download ?? (await manifest.fetchFile(chapter));
    const uri = download
      ? await fileStorage.getFileUri(download.localPath)
      : getChapterAudioUrl(apiBaseUrl, chapter);
    return { uri, verseStartsMs: await selectVerseStartsMs(database, file) };
  }

  private handleStatus(status: PlayerStatus): void {
    const track = this.getTrack();
    if (!track) return;
    if (status.didFail) return void this.diagnoseFailure(track);
    if (!this.isLoaded) return;
    if (status.didFinish) return this.playNextChapter(track);
    this.updateTrack({
      // While it buffers, a player reports that it is not playing, although it will.
      isPlaying: status.isBuffering ? track.isPlaying : status.isPlaying,
      isBuffering: status.isBuffering,
      positionMs: this.pendingSeekCount > 0 ? track.positionMs : status.positionMs,
      durationMs: status.durationMs,
    });
  }

  private playNextChapter(track: Track): void {
    const chapter = track.chapter + 1;
    if (this.dependencies.findCompleteDownload(chapter)) void this.playFrom({ chapter, number: 1 });
    else this.close();
  }

  /** A player's error names no cause that is the same on both platforms, so the server is asked. */
  private async diagnoseFailure(track: Track): Promise<void> {
    if (!track.isStream) return this.fail('unplayable');
    this.close();
    const failure = await this.dependencies.manifest
      .fetchFile(track.chapter)
      .then(
        (): PlaybackFailure => (track.durationMs > 0 ? 'unreachable' : 'unplayable'),
        getStreamFailure,
      );
    this.dependencies.onFailure(failure, track);
  }

  private fail(failure: PlaybackFailure): void {
    const track = this.getTrack();
    this.close();
    if (track) this.dependencies.onFailure(failure, track);
  }

  private updateTrack(change: Partial<Track>): void {
    const previousTrack = this.getTrack();
    if (!previousTrack) return;
    const track = { ...previousTrack, ...change };
    this.setTrack({
      ...track,
      verseNumber: findVerseNumber(track.verseStartsMs, track.positionMs),
    });
  }

  private setTrack(track: Track | null): void {
    this.store.setState({ track });
    if (track?.isStream && track.isPlaying && track.isBuffering) {
      this.bufferingTimer ??= setTimeout(() => this.fail('unreachable'), BUFFERING_TIMEOUT_MS);
    } else {
      this.clearBufferingTimer();
    }
  }

  private clearBufferingTimer(): void {
    if (this.bufferingTimer) clearTimeout(this.bufferingTimer);
    this.bufferingTimer = null;
  }
}

function getStreamFailure(error: unknown): PlaybackFailure {
  return getFailure(error) === 'unavailable' ? 'unavailable' : 'unreachable';
}
