import { loadAsync as loadFonts } from 'expo-font';

import type { Database } from '@/data/database';
import { openDatabase } from '@/data/openDatabase';
import type { FileStorage } from '@/services/fileStorage';
import type { Services } from '@/services/services';
import { FONT_SOURCES } from '@/theme/fonts';

import { loadUserState } from './loadUserState';

const MIN_FREE_BYTE_COUNT = 5_000_000;

const startups = new WeakMap<Services, Promise<Database>>();

/** On a full disk, Android's extraction of the bundled file fails with a message that omits it. */
async function diagnoseOpenFailure(error: unknown, fileStorage: FileStorage): Promise<never> {
  const freeByteCount = await fileStorage.getFreeByteCount();
  if (freeByteCount >= MIN_FREE_BYTE_COUNT) throw error;
  throw new Error(`disk is full: ${freeByteCount} bytes are free`, { cause: error });
}

async function runStartup(services: Services, onInstallStart: () => void): Promise<Database> {
  const databaseOpening = openDatabase(services.sqlite, { onInstallStart }).catch((error) =>
    diagnoseOpenFailure(error, services.fileStorage),
  );
  // A font failure waits for the installation, so that a retry never runs beside it.
  const [database] = await Promise.all([databaseOpening, loadFonts(FONT_SOURCES)]).finally(
    () => databaseOpening,
  );
  await loadUserState(database, services);
  return database;
}

/**
 * Succeeds once per process. Android mounts the app again in the same process when its activity
 * was closed during playback, and the database and the stores must then carry on as they are.
 */
export function startApp(services: Services, onInstallStart: () => void): Promise<Database> {
  const startup = startups.get(services) ?? runStartup(services, onInstallStart);
  startups.set(services, startup);
  startup.catch(() => startups.delete(services));
  return startup;
}
