import { HttpStatusError, type FileStorage } from '@/services/fileStorage';

/** The origin's private file system has no paths, so a path becomes one name in one directory. */
async function getDocumentsDirectory(): Promise<FileSystemDirectoryHandle> {
  const root = await navigator.storage.getDirectory();
  return root.getDirectoryHandle('documents', { create: true });
}

async function getFileHandle(path: string, create = false): Promise<FileSystemFileHandle> {
  return (await getDocumentsDirectory()).getFileHandle(encodeURIComponent(path), { create });
}

async function readFile(path: string): Promise<File> {
  return (await getFileHandle(path)).getFile();
}

function ignoreMissingFile(error: unknown): null {
  if (error instanceof DOMException && error.name === 'NotFoundError') return null;
  throw error;
}

async function writeFile(path: string, data: Blob, position: number): Promise<void> {
  const handle = await getFileHandle(path, true);
  const writable = await handle.createWritable({ keepExistingData: position > 0 });
  await writable.write({ type: 'write', data, position });
  await writable.close();
}

async function getFileSize(path: string): Promise<number> {
  return (await readFile(path).catch(ignoreMissingFile))?.size ?? 0;
}

async function deleteFile(path: string): Promise<void> {
  const directory = await getDocumentsDirectory();
  await directory.removeEntry(encodeURIComponent(path)).catch(ignoreMissingFile);
}

/** Keeps files in the browser's origin-private file system, where they survive a reload. */
export const previewFileStorage: FileStorage = {
  async downloadFile(url, path, { headers, signal, onProgress }) {
    const response = await fetch(url, { headers, signal, cache: 'no-store' });
    if (!response.ok) throw new HttpStatusError(url, response.status);
    let receivedByteCount = 0;
    const progressStream = new TransformStream<Uint8Array, Uint8Array>({
      transform(chunk, controller) {
        receivedByteCount += chunk.length;
        onProgress(receivedByteCount);
        controller.enqueue(chunk);
      },
    });
    await writeFile(path, await new Response(response.body?.pipeThrough(progressStream)).blob(), 0);
  },

  async appendFile(sourcePath, destinationPath) {
    await writeFile(
      destinationPath,
      await readFile(sourcePath),
      await getFileSize(destinationPath),
    );
  },

  async moveFile(sourcePath, destinationPath) {
    await writeFile(destinationPath, await readFile(sourcePath), 0);
    await deleteFile(sourcePath);
  },

  deleteFile,
  getFileSize,
  getFileUri: async (path) => URL.createObjectURL(await readFile(path)),

  async computeSha256(path) {
    const digest = await crypto.subtle.digest(
      'SHA-256',
      await (await readFile(path)).arrayBuffer(),
    );
    return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, '0')).join(
      '',
    );
  },

  async getFreeByteCount() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
};
