import type { Database } from '@/data/database';
import { useSettings } from '@/features/preferences/settingsStore';
import type { Services } from '@/services/services';

import { AudioManifest } from './audioManifest';
import { setAudioSession } from './audioSession';
import { reportDownloadFailure } from './downloadActions';
import { DownloadQueue } from './downloadQueue';
import { ForegroundTracker } from './foregroundTracker';
import { Playback } from './playback';
import { reportPlaybackFailure } from './playbackActions';
import { TRANSFER_LIMITS } from './transferFile';

/** Reads only the database. `AudioHost` starts the network activity. */
export async function loadAudio(database: Database, services: Services): Promise<void> {
  const { apiBaseUrl, audioPlayer, fileStorage, network } = services;
  const manifest = new AudioManifest(database, services);
  const foreground = new ForegroundTracker();
  const sharedDependencies = { apiBaseUrl, database, fileStorage, manifest };
  const queue = new DownloadQueue({
    ...sharedDependencies,
    foreground,
    limits: TRANSFER_LIMITS,
    getConnection: async () => ({
      networkType: await network.getType(),
      allowCellular: useSettings.getState().allowCellular,
    }),
    onFailure: reportDownloadFailure,
  });
  const playback = new Playback({
    ...sharedDependencies,
    player: audioPlayer,
    findCompleteDownload: (chapter) => queue.findCompleteDownload(chapter),
    onFailure: reportPlaybackFailure,
  });
  await Promise.all([manifest.load(), queue.load()]);
  setAudioSession({ manifest, foreground, queue, playback });
}
