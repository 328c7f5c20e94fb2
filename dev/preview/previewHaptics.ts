import type { HapticsService } from '@/services/services';

function countHaptic(): void {
  window.previewHapticCount = (window.previewHapticCount ?? 0) + 1;
}

export const previewHaptics: HapticsService = { playTick: countHaptic, playImpact: countHaptic };
