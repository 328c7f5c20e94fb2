import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const cleanupTasks: (() => void)[] = [];

/** Runs `task` after the current test. */
export function registerCleanup(task: () => void): void {
  cleanupTasks.push(task);
}

export function runCleanupTasks(): void {
  for (const task of cleanupTasks.splice(0).reverse()) task();
}

/** Creates a directory that is deleted after the current test. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'rehal-test-'));
  registerCleanup(() => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

/** Sets an environment variable until the end of the current test. */
export function setVariable(name: string, value: string): void {
  const originalValue = process.env[name];
  process.env[name] = value;
  registerCleanup(() => {
    if (originalValue === undefined) delete process.env[name];
    else process.env[name] = originalValue;
  });
}
