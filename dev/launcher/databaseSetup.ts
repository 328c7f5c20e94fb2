import { startProcess } from './processes';

/** No host: it connects through the Unix socket, as the operating-system user. */
const DEVELOPMENT_DATABASE_URL = 'postgres:///rehal';

const CREATE_ROLE_COMMAND = 'sudo -u postgres createuser --createdb "$USER"';

/** Keyed by the exit code of the server's database subcommands. */
const CONNECTION_FIXES: Record<number, string> = {
  10: `Install and start PostgreSQL, or set DATABASE_URL to one that is running.
  Debian, Ubuntu: sudo apt install postgresql && sudo service postgresql start
  macOS: brew install postgresql@17 && brew services start postgresql@17`,
  11: `Create the role, or name another in DATABASE_URL:
  ${CREATE_ROLE_COMMAND}`,
  12: `Correct the role name and password in DATABASE_URL (postgres://role:password@host/rehal).`,
  13: `Let the role create databases:
  sudo -u postgres psql -c "ALTER ROLE \\"$USER\\" CREATEDB"`,
};

/** Tests and benchmarks pass a `purpose`, which is appended to the database's name. */
export function getDatabaseUrl(purpose?: 'test' | 'bench'): string {
  const databaseUrl = process.env.DATABASE_URL || DEVELOPMENT_DATABASE_URL;
  if (!purpose) return databaseUrl;
  if (!URL.canParse(databaseUrl)) throw new Error('DATABASE_URL is not a URL.');
  const url = new URL(databaseUrl);
  url.pathname = `/${url.pathname.slice(1) || 'rehal'}_${purpose}`;
  return url.href;
}

/** Runs a database subcommand of the server. A failure's message has the cause and the fix. */
async function runSubcommand(
  serverPath: string,
  databaseUrl: string,
  subcommand: string[],
): Promise<void> {
  const server = startProcess(serverPath, subcommand, { variables: { DATABASE_URL: databaseUrl } });
  const exitCode = await server.exitCode;
  if (exitCode === 0) return;
  const fix = exitCode === null ? undefined : CONNECTION_FIXES[exitCode];
  throw new Error([server.getOutput(), fix].filter(Boolean).join('\n'));
}

export function createDatabase(serverPath: string, databaseUrl: string): Promise<void> {
  return runSubcommand(serverPath, databaseUrl, ['create-database']);
}

/** Creates and migrates the database, and imports the search export if it has changed. */
export async function prepareDatabase(
  serverPath: string,
  databaseUrl: string,
  searchExportPath: string,
): Promise<void> {
  await createDatabase(serverPath, databaseUrl);
  await runSubcommand(serverPath, databaseUrl, ['migrate']);
  await runSubcommand(serverPath, databaseUrl, ['import', searchExportPath]);
}
