import {
  createAudioPlayer,
  setAudioModeAsync,
  type AudioPlayer as NativePlayer,
  type AudioStatus,
} from 'expo-audio';

import type { AudioPlayer, PlayerStatus } from '../audioPlayer';

const STATUS_INTERVAL_MS = 250;
const LOCK_SCREEN_OPTIONS = { showSeekBackward: true, showSeekForward: true };

function toPlayerStatus(status: AudioStatus): PlayerStatus {
  return {
    isPlaying: status.playing,
    isBuffering: status.isBuffering,
    positionMs: Math.round(status.currentTime * 1000),
    durationMs: Math.round(status.duration * 1000),
    didFinish: status.didJustFinish,
    didFail: Boolean(status.error),
  };
}

export function createExpoAudioPlayer(): AudioPlayer {
  let nativePlayer: NativePlayer | null = null;
  let statusListener: ((status: PlayerStatus) => void) | null = null;
  let resolveLoad: (() => void) | null = null;

  function createNativePlayer(): NativePlayer {
    // Without an active session, iOS suspends the app between two chapters.
    const player = createAudioPlayer(null, {
      updateInterval: STATUS_INTERVAL_MS,
      keepAudioSessionActive: true,
    });
    player.addListener('playbackStatusUpdate', (status) => {
      statusListener?.(toPlayerStatus(status));
      // An event can describe the previous track; the player's property cannot.
      if (resolveLoad && nativePlayer?.isLoaded) {
        resolveLoad();
        resolveLoad = null;
      }
    });
    return player;
  }

  return {
    async load({ uri, ...metadata }) {
      if (nativePlayer) {
        nativePlayer.pause();
        nativePlayer.updateLockScreenMetadata(metadata);
      } else {
        nativePlayer = createNativePlayer();
        nativePlayer.setActiveForLockScreen(true, metadata, LOCK_SCREEN_OPTIONS);
      }
      nativePlayer.replace({ uri });
      await Promise.all([
        new Promise<void>((resolve) => (resolveLoad = resolve)),
        setAudioModeAsync({
          playsInSilentMode: true,
          shouldPlayInBackground: true,
          interruptionMode: 'doNotMix',
        }),
      ]);
    },

    play: () => nativePlayer?.play(),
    pause: () => nativePlayer?.pause(),

    async seekTo(positionMs) {
      // iOS's default tolerance is unlimited, which can land in another verse.
      await nativePlayer?.seekTo(positionMs / 1000, 0, 0);
    },

    unload() {
      // Releasing the player also ends the audio session, so that other apps can resume.
      nativePlayer?.removeAllListeners('playbackStatusUpdate');
      nativePlayer?.pause();
      nativePlayer?.clearLockScreenControls();
      nativePlayer?.release();
      nativePlayer = null;
      resolveLoad = null;
    },

    setStatusListener(listener) {
      statusListener = listener;
    },
  };
}
