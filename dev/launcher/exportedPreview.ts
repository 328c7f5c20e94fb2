import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import serveDirectory from 'sirv';

import { GENERATED_DIRECTORY } from '../paths';
import { LOOPBACK_HOST } from './addresses';
import { startPreviewExpo } from './expo';
import { preparePreviewFiles } from './previewFiles';
import { waitForSuccess } from './processes';

export interface RunningPreview {
  url: string;
  stop(): Promise<void>;
}

/** Exports the preview in production mode and serves it on a free port. */
export async function startExportedPreview(databasePath: string): Promise<RunningPreview> {
  await preparePreviewFiles(databasePath);
  const outputDirectory = await mkdtemp(path.join(GENERATED_DIRECTORY, 'export-'));
  const removeOutput = (): Promise<void> => rm(outputDirectory, { recursive: true, force: true });
  try {
    const exportArguments = ['export', '--platform', 'web', '--output-dir', outputDirectory];
    await waitForSuccess(startPreviewExpo(exportArguments));
  } catch (error) {
    await removeOutput();
    throw error;
  }

  const serveFile = serveDirectory(outputDirectory, { single: true, etag: true });
  const server = createServer((request, response) => {
    // sirv reads a whole file to answer HEAD, which each start sends for the content's ETag.
    if (request.method === 'HEAD') request.headers.range = 'bytes=0-1';
    serveFile(request, response);
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  return {
    url: `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`,
    async stop() {
      server.close().closeAllConnections();
      await removeOutput();
    },
  };
}
