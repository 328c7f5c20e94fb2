import { Share } from 'react-native';

import type { Services } from '../services';
import { createExpoAudioPlayer } from './expoAudioPlayer';
import { expoFileStorage } from './expoFileStorage';
import { expoHaptics } from './expoHaptics';
import { expoNetwork } from './expoNetwork';
import { createExpoSqlite } from './expoSqlite';
import { NativePager } from './NativePager';

interface ExpoServicesOptions {
  apiBaseUrl: string;
  contentAssetId: number;
}

export function createExpoServices({ apiBaseUrl, contentAssetId }: ExpoServicesOptions): Services {
  return {
    apiBaseUrl,
    sqlite: createExpoSqlite(contentAssetId),
    network: expoNetwork,
    fileStorage: expoFileStorage,
    audioPlayer: createExpoAudioPlayer(),
    haptics: expoHaptics,
    Pager: NativePager,
    shareText: async (message) => void (await Share.share({ message })),
  };
}
