import type { NetworkService, NetworkType } from '@/services/services';

const CHANGE_EVENTS = ['online', 'offline'];

function getNetworkType(): NetworkType {
  if (!navigator.onLine) return 'none';
  return window.previewIsOnMobileData ? 'cellular' : 'wifi';
}

/** To simulate mobile data, set `window.previewIsOnMobileData` and dispatch an `online` event. */
export const previewNetwork: NetworkService = {
  getType: async () => getNetworkType(),
  subscribe(listener) {
    const subscription = new AbortController();
    for (const eventName of CHANGE_EVENTS) {
      window.addEventListener(eventName, () => listener(getNetworkType()), {
        signal: subscription.signal,
      });
    }
    return () => subscription.abort();
  },
};
