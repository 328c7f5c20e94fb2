import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import { PROJECT_DIRECTORY } from '../../content/paths';

export interface ProcessOptions {
  /** Printed before each line of the process's output. Without it, the output is not printed. */
  label?: string | undefined;
  variables?: Record<string, string>;
}

export interface ManagedProcess {
  child: ChildProcess;
  /** Resolves with the exit code, or null after a signal. Rejects if the process cannot start. */
  exitCode: Promise<number | null>;
  /** The last lines of stdout and stderr. */
  getOutput(): string;
  /** Resolves with the first later line that matches, and rejects if the process ends first. */
  waitForLine(pattern: RegExp): Promise<RegExpExecArray>;
  stop(): Promise<void>;
}

const RETAINED_LINE_COUNT = 60;

const runningProcesses = new Set<ManagedProcess>();

process.on('exit', () => runningProcesses.forEach(({ child }) => child.kill()));

export function startProcess(
  command: string,
  commandArguments: string[],
  { label, variables }: ProcessOptions = {},
): ManagedProcess {
  const child = spawn(command, commandArguments, {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, ...variables },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const exitCode = once(child, 'close').then(() => child.exitCode);
  const readers = [child.stdout, child.stderr].map((input) => createInterface({ input }));
  const lines: string[] = [];

  function subscribeToLines(listener: (line: string) => void): void {
    readers.forEach((reader) => reader.on('line', listener));
  }

  subscribeToLines((line) => {
    if (lines.push(line) > RETAINED_LINE_COUNT) lines.shift();
    if (label && line.trim()) console.log(`[${label}] ${line}`);
  });

  const managed: ManagedProcess = {
    child,
    exitCode,
    getOutput: () => lines.join('\n'),
    waitForLine: (pattern) =>
      new Promise((resolve, reject) => {
        subscribeToLines((line) => {
          const match = pattern.exec(line);
          if (match) resolve(match);
        });
        exitCode.then((code) => reject(createExitError(managed, code)), reject);
      }),
    async stop() {
      child.kill();
      await Promise.allSettled([exitCode]);
    },
  };
  runningProcesses.add(managed);
  void Promise.allSettled([exitCode]).then(() => runningProcesses.delete(managed));
  return managed;
}

function createExitError(managed: ManagedProcess, exitCode: number | null): Error {
  const commandLine = managed.child.spawnargs.join(' ');
  return new Error(`"${commandLine}" exited with code ${exitCode}:\n${managed.getOutput()}`);
}

export async function waitForSuccess(managed: ManagedProcess): Promise<void> {
  const exitCode = await managed.exitCode;
  if (exitCode !== 0) throw createExitError(managed, exitCode);
}

export async function stopAllProcesses(): Promise<void> {
  await Promise.all([...runningProcesses].map((managed) => managed.stop()));
}

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

/** Runs a command's main function. A failure prints its message, without a stack, and exits. */
export function runMain(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(`\n${getErrorMessage(error)}`);
    process.exit(1);
  });
}
