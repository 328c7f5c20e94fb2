import { NativePager } from '@/services/expo/NativePager';
import type { Services } from '@/services/services';

import { readPreparedContent } from '../preparedContent';
import { createTemporaryDirectory } from './cleanup';
import { createLibsqlSqlite } from './libsqlSqlite';
import { createNodeFileStorage, type NodeFileStorage } from './nodeFileStorage';
import { TestAudioPlayer } from './testAudioPlayer';
import { createTestNetwork, type TestNetwork } from './testNetwork';

export interface TestServices extends Services {
  network: TestNetwork;
  fileStorage: NodeFileStorage;
  audioPlayer: TestAudioPlayer;
}

/** Call it inside a test or `beforeEach`: its files are deleted after the test. */
export function createTestServices(overrides: Partial<TestServices> = {}): TestServices {
  return {
    // Nothing can listen on port 0, so a request fails at once.
    apiBaseUrl: 'http://127.0.0.1:0',
    sqlite: createLibsqlSqlite(createTemporaryDirectory(), readPreparedContent().databasePath),
    network: createTestNetwork(),
    fileStorage: createNodeFileStorage(createTemporaryDirectory()),
    audioPlayer: new TestAudioPlayer(),
    haptics: { playTick: jest.fn(), playImpact: jest.fn() },
    Pager: NativePager,
    shareText: jest.fn(async () => undefined),
    ...overrides,
  };
}
