import type { AudioPlayer, AudioTrack, PlayerStatus } from '@/services/audioPlayer';

const INITIAL_STATUS: PlayerStatus = {
  isPlaying: false,
  isBuffering: false,
  positionMs: 0,
  durationMs: 60_000,
  didFinish: false,
  didFail: false,
};

/** A silent player whose position moves only when a test calls `emitStatus`. */
export class TestAudioPlayer implements AudioPlayer {
  track: AudioTrack | null = null;
  status = INITIAL_STATUS;
  /** When false, `load` reports a failure, as it does for a file that cannot be decoded. */
  canLoad = true;
  private listener: ((status: PlayerStatus) => void) | null = null;

  async load(track: AudioTrack): Promise<void> {
    this.track = track;
    this.status = INITIAL_STATUS;
    if (!this.canLoad) await new Promise(() => this.emitStatus({ didFail: true }));
  }

  play(): void {
    this.emitStatus({ isPlaying: true });
  }

  pause(): void {
    this.emitStatus({ isPlaying: false });
  }

  async seekTo(positionMs: number): Promise<void> {
    this.emitStatus({ positionMs });
  }

  unload(): void {
    this.track = null;
    this.status = INITIAL_STATUS;
  }

  setStatusListener(listener: (status: PlayerStatus) => void): void {
    this.listener = listener;
  }

  emitStatus(change: Partial<PlayerStatus>): void {
    if (!this.track) return;
    const status = { ...this.status, ...change };
    this.status = { ...status, didFinish: false, didFail: false };
    this.listener?.(status);
  }
}
