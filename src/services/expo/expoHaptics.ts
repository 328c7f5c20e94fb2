import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';

import type { HapticsService } from '../services';

export const expoHaptics: HapticsService = {
  playTick: () => void selectionAsync(),
  playImpact: () => void impactAsync(ImpactFeedbackStyle.Light),
};
