import path from 'node:path';

import { PROJECT_DIRECTORY } from '../../content/paths';
import { LOOPBACK_HOST } from './addresses';
import { type ManagedProcess, startProcess } from './processes';

export const MANIFEST_ARGUMENTS = ['--locked', '--manifest-path', 'server/Cargo.toml'];

interface ServerOptions {
  databaseUrl: string;
  audioDirectory: string;
  host?: string;
  /** The default, 0, selects a free port. */
  port?: number;
  label?: string;
}

export interface RunningServer {
  url: string;
  databaseUrl: string;
  processId: number;
  process: ManagedProcess;
}

/** Compiles the server and returns the path of its executable. */
export async function buildServer(profile: 'debug' | 'release'): Promise<string> {
  const profileArguments = profile === 'release' ? ['--release'] : [];
  const cargo = startProcess(
    'cargo',
    ['build', '--quiet', ...MANIFEST_ARGUMENTS, ...profileArguments],
    { label: 'cargo' },
  );
  const exitCode = await cargo.exitCode.catch(() => {
    throw new Error('cargo is not on PATH. Install Rust 1.94 or later from https://rustup.rs.');
  });
  if (exitCode !== 0) throw new Error(`cargo build exited with code ${exitCode}; see above.`);
  const targetDirectory = process.env.CARGO_TARGET_DIR ?? 'server/target';
  return path.resolve(PROJECT_DIRECTORY, targetDirectory, profile, 'rehal-server');
}

/** Resolves when the server accepts connections. */
export async function startServer(
  serverPath: string,
  { databaseUrl, audioDirectory, host = LOOPBACK_HOST, port = 0, label }: ServerOptions,
): Promise<RunningServer> {
  const server = startProcess(serverPath, ['serve'], {
    label,
    variables: {
      DATABASE_URL: databaseUrl,
      REHAL_AUDIO_DIRECTORY: audioDirectory,
      REHAL_HOST: host,
      REHAL_PORT: String(port),
      // Request lines that nobody reads would only slow a benchmark down.
      ...(label ? {} : { RUST_LOG: 'warn' }),
    },
  });
  const [url] = await server.waitForLine(/(?<=^Listening on )\S+/);
  return { url, databaseUrl, processId: Number(server.child.pid), process: server };
}
