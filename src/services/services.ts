import type { ComponentType } from 'react';

import type { AudioPlayer } from './audioPlayer';
import type { FileStorage } from './fileStorage';
import type { PagerProps } from './pager';
import type { SqliteService } from './sqlite';

export type NetworkType = 'wifi' | 'cellular' | 'none';

export interface NetworkService {
  getType(): Promise<NetworkType>;
  /** Returns a function that ends the subscription. */
  subscribe(listener: (type: NetworkType) => void): () => void;
}

export interface HapticsService {
  playTick(): void;
  playImpact(): void;
}

/** The members that differ off a phone. Each is a thin adapter that makes no decisions. */
export interface Services {
  apiBaseUrl: string;
  sqlite: SqliteService;
  network: NetworkService;
  fileStorage: FileStorage;
  audioPlayer: AudioPlayer;
  haptics: HapticsService;
  Pager: ComponentType<PagerProps>;
  /** Opens the system share sheet. Resolves also when the user cancels it. */
  shareText(text: string): Promise<void>;
}
