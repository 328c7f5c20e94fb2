export interface AudioTrack {
  uri: string;
  /** Shown on the lock screen. */
  title: string;
  artist: string;
}

export interface PlayerStatus {
  isPlaying: boolean;
  isBuffering: boolean;
  positionMs: number;
  /** 0 while unknown. */
  durationMs: number;
  didFinish: boolean;
  didFail: boolean;
}

/** The app's one player, which keeps playing in the background. */
export interface AudioPlayer {
  /**
   * Replaces the track and resolves, paused, when it can play. A failure arrives as a status with
   * `didFail`. The promise never settles after a failure, a later `load` or `unload`.
   */
  load(track: AudioTrack): Promise<void>;
  play(): void;
  pause(): void;
  seekTo(positionMs: number): Promise<void>;
  /** Stops playback and removes the lock-screen controls. */
  unload(): void;
  /** `listener` runs on every change, and several times a second during playback. */
  setStatusListener(listener: (status: PlayerStatus) => void): void;
}
