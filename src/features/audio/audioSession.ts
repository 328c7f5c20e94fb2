import type { AudioManifest } from './audioManifest';
import type { DownloadQueue } from './downloadQueue';
import type { ForegroundTracker } from './foregroundTracker';
import type { Playback } from './playback';

/** The objects that outlive every screen, and on Android the activity too. */
interface AudioSession {
  manifest: AudioManifest;
  foreground: ForegroundTracker;
  queue: DownloadQueue;
  playback: Playback;
}

let currentSession: AudioSession | null = null;

export function setAudioSession(session: AudioSession): void {
  currentSession = session;
}

export function getAudioSession(): AudioSession {
  if (!currentSession) throw new Error('getAudioSession was called before loadAudio');
  return currentSession;
}
