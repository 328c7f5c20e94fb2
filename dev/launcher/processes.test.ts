import { startProcess, stopAllProcesses } from './processes';

function startScript(script: string) {
  return startProcess(process.execPath, ['--eval', script]);
}

test('waitForLine rejects with the output of a process that exits first', async () => {
  const script = startScript('console.error("no " + "socket"); process.exitCode = 3');

  await expect(script.waitForLine(/ready/)).rejects.toThrow('exited with code 3:\nno socket');
});

test('stopAllProcesses terminates a running process', async () => {
  const script = startScript('console.log("ready"); setInterval(() => {}, 1000)');
  await script.waitForLine(/ready/);

  await stopAllProcesses();

  expect(script.child.signalCode).toBe('SIGTERM');
});
