import type { Database, SqlExecutor } from './database';

/** One version of a chapter's file on the server. */
export interface AudioFile {
  chapter: number;
  bytes: number;
  checksum: string;
}

export interface TimedAudioFile extends AudioFile {
  /** Empty for a file without timings. */
  timings: { verse: number; startMs: number }[];
}

export function selectAudioFiles(database: SqlExecutor): Promise<AudioFile[]> {
  return database.selectAll<AudioFile>('SELECT chapter, bytes, checksum FROM audio_manifest');
}

/** Replaces the manifest. Keeps the timings of a downloaded file that it no longer lists. */
export function replaceAudioFiles(database: Database, files: TimedAudioFile[]): Promise<void> {
  const filesJson = JSON.stringify(files);
  return database.runTransaction(async (transaction) => {
    await transaction.run('DELETE FROM audio_manifest');
    await transaction.run(
      `INSERT INTO audio_manifest (chapter, bytes, checksum)
       SELECT value ->> 'chapter', value ->> 'bytes', value ->> 'checksum' FROM json_each(?)`,
      [filesJson],
    );
    await transaction.run(
      `DELETE FROM verse_timings WHERE (chapter, checksum) NOT IN (
         SELECT chapter, checksum FROM audio_downloads
         EXCEPT SELECT chapter, checksum FROM audio_manifest)`,
    );
    await transaction.run(
      `WITH files AS MATERIALIZED (
         SELECT value ->> 'chapter' AS chapter, value ->> 'checksum' AS checksum,
           value -> 'timings' AS timings
         FROM json_each(?))
       INSERT INTO verse_timings (chapter, checksum, verse, start_ms)
       SELECT chapter, checksum, value ->> 'verse', value ->> 'startMs'
       FROM files, json_each(files.timings)`,
      [filesJson],
    );
  });
}

/** Returns the start of each verse in order, or an empty array for a file without timings. */
export async function selectVerseStartsMs(
  database: SqlExecutor,
  { chapter, checksum }: Pick<AudioFile, 'chapter' | 'checksum'>,
): Promise<number[]> {
  const rows = await database.selectAll<{ startMs: number }>(
    `SELECT start_ms AS startMs FROM verse_timings
     WHERE chapter = ? AND checksum = ? ORDER BY verse`,
    [chapter, checksum],
  );
  return rows.map((row) => row.startMs);
}
