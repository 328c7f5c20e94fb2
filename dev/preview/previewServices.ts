import type { Services } from '@/services/services';

import { previewHaptics } from './previewHaptics';
import { previewNetwork } from './previewNetwork';
import { showShareDialog } from './previewShare';
import { createPreviewSqlite } from './previewSqlite';

export function createPreviewServices(apiBaseUrl: string): Services {
  return {
    apiBaseUrl,
    sqlite: createPreviewSqlite(),
    network: previewNetwork,
    haptics: previewHaptics,
    shareText: showShareDialog,
  };
}
