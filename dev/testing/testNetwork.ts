import type { NetworkService, NetworkType } from '@/services/services';

export interface TestNetwork extends NetworkService {
  setType(type: NetworkType): void;
}

export function createTestNetwork(): TestNetwork {
  const listeners = new Set<(type: NetworkType) => void>();
  let currentType: NetworkType = 'wifi';
  return {
    getType: async () => currentType,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setType(type) {
      currentType = type;
      listeners.forEach((listener) => listener(type));
    },
  };
}
