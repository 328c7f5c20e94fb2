import { File, FileMode, Paths } from 'expo-file-system';

import { HttpStatusError, type FileStorage } from '../fileStorage';

/** Both native download tasks report a refused request only in the error's message. */
const HTTP_STATUS_PATTERN = /\bHTTP (\d{3})\b/;

function getFile(path: string): File {
  return new File(Paths.document, path);
}

export const expoFileStorage: FileStorage = {
  async downloadFile(url, path, { headers, signal, onProgress }) {
    const task = File.createDownloadTask(url, getFile(path), {
      headers,
      signal,
      // iOS's background session reports no lost connection; it waits and retries for days.
      sessionType: 'foreground',
      onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
    });
    try {
      await task.downloadAsync();
    } catch (error) {
      const status = HTTP_STATUS_PATTERN.exec(String(error))?.[1];
      throw status ? new HttpStatusError(url, Number(status)) : error;
    } finally {
      task.release();
    }
  },

  async appendFile(sourcePath, destinationPath) {
    const bytes = await getFile(sourcePath).bytes();
    const destination = getFile(destinationPath);
    if (!destination.exists) destination.create();
    // On a full iOS disk, `File.write` with `append` raises an exception that JavaScript cannot
    // catch. A handle rejects instead.
    const handle = destination.open(FileMode.Append);
    try {
      await handle.writeBytes(bytes);
    } finally {
      handle.close();
    }
  },

  moveFile: (sourcePath, destinationPath) =>
    getFile(sourcePath).move(getFile(destinationPath), { overwrite: true }),

  async deleteFile(path) {
    const file = getFile(path);
    if (file.exists) file.delete();
  },

  async getFileSize(path) {
    const file = getFile(path);
    return file.exists ? file.size : 0;
  },

  getFileUri: async (path) => getFile(path).uri,
  computeSha256: (path) => getFile(path).digest('SHA-256'),
  getFreeByteCount: async () => Paths.availableDiskSpace,
};
