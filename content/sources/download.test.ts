import { once } from 'node:events';
import { mkdir, mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { computeSha256 } from '../files';
import { fetchSourceFiles, SourceUnavailableError } from './download';

const FILE_TEXT = 'expected text';

let server: Server;
let origin: string;
let requestCount: number;
let directory: string;
let progress: string;

beforeEach(async () => {
  requestCount = 0;
  progress = '';
  directory = await mkdtemp(path.join(tmpdir(), 'rehal-download-'));
  server = createServer((request, response) => {
    requestCount += 1;
    if (request.url?.startsWith('/valid/')) response.end(FILE_TEXT);
    else if (request.url?.startsWith('/altered/')) response.end('altered text');
    else response.writeHead(404).end();
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
});

afterEach(async () => {
  server.closeAllConnections();
  server.close();
  await rm(directory, { recursive: true });
});

async function fetchFile(basePaths: string[], { mirrorDirectory = '', fileName = 'a.json' } = {}) {
  const source = {
    name: 'Test source',
    credit: '',
    terms: '',
    mirrorPath: 'source',
    baseUrls: basePaths.map((basePath) => origin + basePath),
    sha256: { 'a.json': computeSha256(FILE_TEXT) },
  };
  const [filePath] = await fetchSourceFiles(source, [fileName], {
    mirrorDirectory,
    cacheDirectory: directory,
    progressStream: { write: (text) => (progress += text) },
  });
  return readFile(filePath as string, 'utf8');
}

async function writeLocalFile(text: string) {
  await mkdir(path.join(directory, 'source'));
  await writeFile(path.join(directory, 'source/a.json'), text);
}

describe('without a mirror', () => {
  test('downloads a file', async () => {
    expect(await fetchFile(['/valid'])).toBe(FILE_TEXT);
  });

  test('reports progress', async () => {
    await fetchFile(['/valid']);
    expect(progress).toContain('Test source: downloaded 1 of 1 files');
  });

  test('does not download a cached file again', async () => {
    await fetchFile(['/valid']);
    await fetchFile(['/valid']);
    expect(requestCount).toBe(1);
  });

  test('replaces a corrupt cached file', async () => {
    await writeLocalFile('corrupt');
    expect(await fetchFile(['/valid'])).toBe(FILE_TEXT);
  });

  test('tries the base URLs in order until one has the expected file', async () => {
    expect(await fetchFile(['/missing', '/altered', '/valid'])).toBe(FILE_TEXT);
  });

  test('accepts a file that has no checksum in the lock', async () => {
    expect(await fetchFile(['/altered'], { fileName: 'b.json' })).toBe('altered text');
  });

  test('names the source and file of a checksum mismatch', async () => {
    await expect(fetchFile(['/altered'])).rejects.toThrow(/Test source.*a\.json.*mismatch/s);
  });

  test('does not report a checksum mismatch as an unavailable source', async () => {
    await expect(fetchFile(['/altered'])).rejects.not.toBeInstanceOf(SourceUnavailableError);
  });

  test('does not cache a file with a checksum mismatch', async () => {
    await expect(fetchFile(['/altered'])).rejects.toThrow();
    expect(await readdir(directory)).toEqual([]);
  });

  test('reports an unreachable host as an unavailable source, with the cause', async () => {
    await once(server.close(), 'close');
    const result = fetchFile(['/valid']);
    await expect(result).rejects.toBeInstanceOf(SourceUnavailableError);
    await expect(result).rejects.toThrow(/a\.json.*ECONNREFUSED/s);
  });

  test('names the cause when every address of a host fails', async () => {
    const cause = Object.assign(new AggregateError([]), { code: 'ENETUNREACH' });
    jest.spyOn(globalThis, 'fetch').mockRejectedValueOnce(new TypeError('fetch failed', { cause }));
    await expect(fetchFile(['/valid'])).rejects.toThrow('ENETUNREACH');
  });
});

describe('with a mirror', () => {
  test('reads the file without a request', async () => {
    await writeLocalFile(FILE_TEXT);
    expect(await fetchFile(['/valid'], { mirrorDirectory: directory })).toBe(FILE_TEXT);
    expect(requestCount).toBe(0);
  });

  test('rejects a file with a checksum mismatch', async () => {
    await writeLocalFile('altered text');
    await expect(fetchFile(['/valid'], { mirrorDirectory: directory })).rejects.toThrow(
      'checksum mismatch',
    );
  });

  test('reports a missing file as an unavailable source', async () => {
    await expect(fetchFile(['/valid'], { mirrorDirectory: directory })).rejects.toBeInstanceOf(
      SourceUnavailableError,
    );
  });
});
