import { spawnSync } from 'node:child_process';

import { createDatabase, getDatabaseUrl } from '../launcher/databaseSetup';
import { runMain } from '../launcher/processes';
import { buildServer, MANIFEST_ARGUMENTS } from '../launcher/server';

runMain(async () => {
  const databaseUrl = getDatabaseUrl('test');
  console.log('Compiling the server.');
  await createDatabase(await buildServer('debug'), databaseUrl);
  const { status } = spawnSync('cargo', ['test', ...MANIFEST_ARGUMENTS, ...process.argv.slice(2)], {
    env: { ...process.env, DATABASE_URL: databaseUrl },
    stdio: 'inherit',
  });
  process.exitCode = status ?? 1;
});
