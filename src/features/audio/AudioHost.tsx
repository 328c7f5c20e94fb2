import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, type ReactElement } from 'react';
import { AppState } from 'react-native';

import { useSettings } from '@/features/preferences/settingsStore';
import { useServices } from '@/services/ServicesContext';

import { getAudioSession } from './audioSession';
import { useDownloads } from './useDownloads';

/** JavaScript starts each segment, so a transfer stops when the screen locks. */
function KeepAwake(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** Tells the download queue and the manifest about the network, the setting and the foreground. */
export function AudioHost(): ReactElement | null {
  const { network } = useServices();
  const allowCellular = useSettings((settings) => settings.allowCellular);
  const isTransferring = useDownloads((downloads) =>
    [...downloads.values()].some(({ state }) => state === 'downloading'),
  );

  useEffect(() => {
    const { foreground, manifest, queue } = getAudioSession();

    function synchronizeAudio(): void {
      const isForeground = AppState.currentState !== 'background';
      foreground.setForeground(isForeground);
      void queue.schedule();
      if (isForeground) void manifest.refreshIfStale();
    }

    synchronizeAudio();
    const unsubscribeNetwork = network.subscribe(synchronizeAudio);
    const appStateSubscription = AppState.addEventListener('change', synchronizeAudio);
    return () => {
      unsubscribeNetwork();
      appStateSubscription.remove();
    };
  }, [network, allowCellular]);

  return isTransferring ? <KeepAwake /> : null;
}
