import { createHash } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

export interface ChapterAudio {
  chapter: number;
  content: Buffer;
  timings?: { verse: number; startMs: number }[];
}

/** Each `offset` counts bytes from the start of the file, whatever range was requested. */
export type AudioFault =
  /** The file ends at `offset`, while the manifest keeps the full size. */
  | { kind: 'truncate'; offset: number }
  | { kind: 'corrupt'; offset: number }
  | { kind: 'wrongChecksum' }
  /** A response stops at `offset` and stays open. It continues when the fault changes. */
  | { kind: 'stall'; offset: number }
  /** The connection closes at `offset`. */
  | { kind: 'drop'; offset: number }
  | { kind: 'ignoreRange' }
  | { kind: 'status'; status: 404 | 500 };

interface ByteRange {
  start: number;
  /** Exclusive. */
  end: number;
}

/** A loopback stand-in for the server's audio routes, with injectable faults. */
export class AudioServer {
  /** The MP3 requests received, in order. */
  readonly requests: { chapter: number; range: string | undefined }[] = [];

  private readonly chapters = new Map<number, ChapterAudio & { sha256: string }>();
  private readonly faults = new Map<number, AudioFault | null>();
  private readonly faultChanges = new EventEmitter();
  private readonly sentByteCounts = new Map<number, number>();
  private readonly httpServer = createServer((request, response) =>
    this.handleRequest(request, response),
  );
  private manifestStatus = 200;
  private openTransferCount = 0;

  get baseUrl(): string {
    return `http://127.0.0.1:${(this.httpServer.address() as AddressInfo).port}`;
  }

  async listen(): Promise<void> {
    await once(this.httpServer.listen(0, '127.0.0.1'), 'listening');
  }

  async close(): Promise<void> {
    const closing = once(this.httpServer.close(), 'close');
    this.httpServer.closeAllConnections();
    await closing;
  }

  setChapter(audio: ChapterAudio): void {
    const sha256 = createHash('sha256').update(audio.content).digest('hex');
    this.chapters.set(audio.chapter, { ...audio, sha256 });
  }

  removeChapter(chapter: number): void {
    this.chapters.delete(chapter);
  }

  setFault(chapter: number, fault: AudioFault | null): void {
    this.faults.set(chapter, fault);
    this.faultChanges.emit(String(chapter));
  }

  setManifestStatus(status: number): void {
    this.manifestStatus = status;
  }

  getSentByteCount(chapter: number): number {
    return this.sentByteCounts.get(chapter) ?? 0;
  }

  getOpenTransferCount(): number {
    return this.openTransferCount;
  }

  private handleRequest(request: IncomingMessage, response: ServerResponse): void {
    response.setHeader('Access-Control-Allow-Origin', '*');
    const chapterMatch = /^\/audio\/(\d+)\.mp3$/.exec(request.url ?? '');
    if (chapterMatch) this.sendChapter(Number(chapterMatch[1]), request.headers.range, response);
    else if (request.url === '/audio/manifest.json') this.sendManifest(response);
    else response.writeHead(404).end();
  }

  private sendManifest(response: ServerResponse): void {
    const entries = [...this.chapters.values()].map(({ chapter, content, sha256, timings }) => ({
      chapter,
      bytes: content.length,
      sha256: this.faults.get(chapter)?.kind === 'wrongChecksum' ? '0'.repeat(64) : sha256,
      timings,
    }));
    response.writeHead(this.manifestStatus, { 'Content-Type': 'application/json' });
    response.end(this.manifestStatus === 200 ? JSON.stringify(entries) : undefined);
  }

  private sendChapter(
    chapter: number,
    rangeHeader: string | undefined,
    response: ServerResponse,
  ): void {
    this.requests.push({ chapter, range: rangeHeader });
    const audio = this.chapters.get(chapter);
    const fault = this.faults.get(chapter);
    if (!audio || fault?.kind === 'status') {
      response.writeHead(fault?.kind === 'status' ? fault.status : 404).end();
      return;
    }

    const content = applyContentFault(audio.content, fault);
    const requestedRange =
      fault?.kind === 'ignoreRange' ? null : parseRange(rangeHeader, content.length);
    if (requestedRange && requestedRange.start >= content.length) {
      response.writeHead(416, { 'Content-Range': `bytes */${content.length}` }).end();
      return;
    }

    const { start, end } = requestedRange ?? { start: 0, end: content.length };
    response.writeHead(requestedRange ? 206 : 200, {
      'Content-Type': 'audio/mpeg',
      'Content-Length': end - start,
      'Accept-Ranges': 'bytes',
      ...(requestedRange && { 'Content-Range': `bytes ${start}-${end - 1}/${content.length}` }),
    });
    this.openTransferCount += 1;
    response.once('close', () => (this.openTransferCount -= 1));
    this.sendBody(chapter, content, { start, end }, response);
  }

  private sendBody(
    chapter: number,
    content: Buffer,
    { start, end }: ByteRange,
    response: ServerResponse,
  ): void {
    if (response.destroyed) return;
    const fault = this.faults.get(chapter);
    const isInterrupted =
      (fault?.kind === 'stall' || fault?.kind === 'drop') &&
      fault.offset >= start &&
      fault.offset < end;
    const chunk = content.subarray(start, isInterrupted ? fault.offset : end);
    this.sentByteCounts.set(chapter, this.getSentByteCount(chapter) + chunk.length);

    if (!isInterrupted) {
      response.end(chunk);
    } else if (fault.kind === 'drop') {
      response.write(chunk, () => response.destroy());
    } else {
      response.write(chunk);
      this.faultChanges.once(String(chapter), () =>
        this.sendBody(chapter, content, { start: fault.offset, end }, response),
      );
    }
  }
}

export async function startAudioServer(chapters: ChapterAudio[] = []): Promise<AudioServer> {
  const server = new AudioServer();
  for (const audio of chapters) server.setChapter(audio);
  await server.listen();
  return server;
}

/** Returns deterministic bytes with no period, so that a misplaced segment changes the checksum. */
export function createAudioBytes(byteCount: number, seed = 0): Buffer {
  return createHash('shake128', { outputLength: byteCount }).update(String(seed)).digest();
}

function applyContentFault(content: Buffer, fault: AudioFault | null | undefined): Buffer {
  if (fault?.kind === 'truncate') return content.subarray(0, fault.offset);
  if (fault?.kind !== 'corrupt') return content;
  const corruptContent = Buffer.from(content);
  corruptContent.writeUInt8(content.readUInt8(fault.offset) ^ 0xff, fault.offset);
  return corruptContent;
}

function parseRange(header: string | undefined, byteCount: number): ByteRange | null {
  const match = /^bytes=(\d+)-(\d*)$/.exec(header ?? '');
  if (!match) return null;
  const end = match[2] ? Math.min(Number(match[2]) + 1, byteCount) : byteCount;
  return { start: Number(match[1]), end };
}
