import { createExpoAudioPlayer } from '@/services/expo/expoAudioPlayer';
import type { Services } from '@/services/services';

import { previewFileStorage } from './previewFileStorage';
import { previewHaptics } from './previewHaptics';
import { previewNetwork } from './previewNetwork';
import { PreviewPager } from './PreviewPager';
import { showShareDialog } from './previewShare';
import { createPreviewSqlite } from './previewSqlite';

export function createPreviewServices(apiBaseUrl: string): Services {
  return {
    apiBaseUrl,
    sqlite: createPreviewSqlite(),
    network: previewNetwork,
    fileStorage: previewFileStorage,
    // expo-audio plays in a browser too, so the preview runs the phone's adapter.
    audioPlayer: createExpoAudioPlayer(),
    haptics: previewHaptics,
    Pager: PreviewPager,
    shareText: showShareDialog,
  };
}
