import { prepareAudio } from '../audio/prepareAudio';
import { getDatabaseUrl, prepareDatabase } from './databaseSetup';
import { buildServer, type RunningServer, startServer } from './server';

/** Starts the real server on a free port and its own database, so `npm run dev` can keep running. */
export async function startIsolatedServer(
  purpose: 'test' | 'bench',
  searchExportPath: string,
): Promise<RunningServer> {
  const databaseUrl = getDatabaseUrl(purpose);
  const [serverPath, { audioDirectory }] = await Promise.all([
    buildServer(purpose === 'bench' ? 'release' : 'debug'),
    prepareAudio(),
  ]);
  await prepareDatabase(serverPath, databaseUrl, searchExportPath);
  return startServer(serverPath, { databaseUrl, audioDirectory });
}
