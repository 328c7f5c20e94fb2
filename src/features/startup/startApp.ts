import { loadAsync as loadFonts } from 'expo-font';

import type { Database } from '@/data/database';
import { openDatabase } from '@/data/openDatabase';
import type { Services } from '@/services/services';
import { FONT_SOURCES } from '@/theme/fonts';

import { loadUserState } from './loadUserState';

const startups = new WeakMap<Services, Promise<Database>>();

async function runStartup(services: Services, onInstallStart: () => void): Promise<Database> {
  const databaseOpening = openDatabase(services.sqlite, { onInstallStart });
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
