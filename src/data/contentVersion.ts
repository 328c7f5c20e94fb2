import type { SqlExecutor } from './database';

interface ContentVersion {
  version: string;
  searchIndexVersion: string;
}

export async function selectContentVersion(database: SqlExecutor): Promise<ContentVersion> {
  const contentVersion = await database.selectFirst<ContentVersion>(
    'SELECT version, search_index_version AS searchIndexVersion FROM content_version',
  );
  if (!contentVersion) throw new Error('The content_version table has no row');
  return contentVersion;
}
