import type { SqlExecutor } from './database';

export type DownloadState = 'queued' | 'downloading' | 'done' | 'failed';

export type DownloadFailure =
  'connection' | 'timeout' | 'server' | 'unavailable' | 'truncated' | 'checksum' | 'storage';

/** A chapter without a record is in the state `none`. */
export interface AudioDownload {
  chapter: number;
  state: DownloadState;
  bytesTotal: number;
  bytesDone: number;
  /** Relative to the documents directory, which iOS moves on update. Complete only when `done`. */
  localPath: string;
  /** The SHA-256 of the server file that the bytes on disk come from. */
  checksum: string;
  error: DownloadFailure | null;
  /** The user agreed to spend mobile data on this download, whatever the setting. */
  allowCellular: boolean;
  queuePosition: number;
}

type DownloadRow = Omit<AudioDownload, 'allowCellular'> & { allowCellular: number };

export async function selectAudioDownloads(database: SqlExecutor): Promise<AudioDownload[]> {
  const rows = await database.selectAll<DownloadRow>(
    `SELECT chapter, state, bytes_total AS bytesTotal, bytes_done AS bytesDone,
       local_path AS localPath, checksum, error, allow_cellular AS allowCellular,
       queue_position AS queuePosition
     FROM audio_downloads`,
  );
  return rows.map((row) => ({ ...row, allowCellular: row.allowCellular === 1 }));
}

export function saveAudioDownload(database: SqlExecutor, download: AudioDownload): Promise<void> {
  return database.run(
    `INSERT OR REPLACE INTO audio_downloads (chapter, state, bytes_total, bytes_done, local_path,
       checksum, error, allow_cellular, queue_position)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      download.chapter,
      download.state,
      download.bytesTotal,
      download.bytesDone,
      download.localPath,
      download.checksum,
      download.error,
      Number(download.allowCellular),
      download.queuePosition,
    ],
  );
}

export function deleteAudioDownload(database: SqlExecutor, chapter: number): Promise<void> {
  return database.run('DELETE FROM audio_downloads WHERE chapter = ?', [chapter]);
}
