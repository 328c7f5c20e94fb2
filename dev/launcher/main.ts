import { parseArgs } from 'node:util';

import { prepareAudio } from '../audio/prepareAudio';
import { prepareContent } from '../content/prepareContent';
import { findLanAddress, LOOPBACK_HOST, readFreePort, WILDCARD_HOST } from './addresses';
import { getDatabaseUrl, prepareDatabase } from './databaseSetup';
import { startExpo, startPreviewExpo } from './expo';
import { preparePreviewFiles } from './previewFiles';
import { getErrorMessage, type ManagedProcess, runMain, stopAllProcesses } from './processes';
import { buildServer, startServer } from './server';

const EXPO_READY_PATTERN = /Waiting on http/;

interface Addresses {
  /** Set with --lan. */
  lanHost: string | undefined;
  serverPort: number;
  metroPort: number;
  previewPort: number;
}

let isStopping = false;

function printNotice(message: string): void {
  if (!isStopping) console.log(`\n${message}\n`);
}

async function stopLauncher(exitCode: number): Promise<void> {
  isStopping = true;
  await stopAllProcesses();
  process.exit(exitCode);
}

function formatUrl(port: number, host = LOOPBACK_HOST): string {
  return `http://${host}:${port}`;
}

async function readAddresses(): Promise<Addresses> {
  const { values } = parseArgs({ options: { lan: { type: 'boolean' } } });
  return {
    lanHost: values.lan ? findLanAddress() : undefined,
    serverPort: await readFreePort('REHAL_PORT', 8080),
    metroPort: await readFreePort('REHAL_METRO_PORT', 8081),
    previewPort: await readFreePort('REHAL_PREVIEW_PORT', 8082),
  };
}

async function runServer(addresses: Addresses, searchExportPath: string): Promise<void> {
  const { lanHost, serverPort } = addresses;
  const [serverPath, { audioDirectory }] = await Promise.all([
    buildServer('debug'),
    prepareAudio(),
  ]);
  const databaseUrl = getDatabaseUrl();
  const status = await prepareDatabase(serverPath, databaseUrl, searchExportPath).then(
    () => 'is ready, with search and audio.',
    (error: unknown) =>
      `serves audio only, and the app searches offline.\n${getErrorMessage(error)}\n` +
      'Then run npm run dev again.',
  );
  const server = await startServer(serverPath, {
    databaseUrl,
    audioDirectory,
    host: lanHost ? WILDCARD_HOST : LOOPBACK_HOST,
    port: serverPort,
    label: 'server',
  });
  printNotice(`The server at ${formatUrl(serverPort, lanHost)} ${status}`);
  const exitCode = await server.process.exitCode;
  if (exitCode !== 0) throw new Error(`rehal-server exited with code ${exitCode}.`);
}

function startMetro({ lanHost, metroPort, serverPort }: Addresses): ManagedProcess {
  return startExpo(['start', '--port', String(metroPort), lanHost ? '--lan' : '--localhost'], {
    label: 'metro',
    variables: {
      EXPO_PUBLIC_API_URL: formatUrl(serverPort, lanHost),
      REACT_NATIVE_PACKAGER_HOSTNAME: lanHost ?? LOOPBACK_HOST,
    },
  });
}

/** The preview stays on loopback: a browser gives its storage API only to a secure origin. */
function startPreview({ previewPort, serverPort }: Addresses): ManagedProcess {
  return startPreviewExpo(['start', '--port', String(previewPort), '--localhost'], {
    label: 'preview',
    variables: { EXPO_PUBLIC_API_URL: formatUrl(serverPort) },
  });
}

function printAddresses(addresses: Addresses, isStandIn: boolean): void {
  const { lanHost, serverPort, metroPort, previewPort } = addresses;
  const metroStatus = isStandIn
    ? 'not started: a phone runs only the real content (npm run build:content)'
    : formatUrl(metroPort, lanHost);
  printNotice(`Rehal is running. Ctrl-C stops it.
  Browser preview    ${formatUrl(previewPort)}
  Metro for a phone  ${metroStatus}
  Server             ${formatUrl(serverPort, lanHost)}`);
}

runMain(async () => {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => stopLauncher(0));

  const addresses = await readAddresses();
  const content = await prepareContent();
  await preparePreviewFiles(content.databasePath);

  printNotice('Compiling the server and importing its index. The first run takes a few minutes.');
  runServer(addresses, content.searchExportPath).catch((error: unknown) =>
    printNotice(
      `The server is not running, so the app searches offline and cannot download audio.\n` +
        getErrorMessage(error),
    ),
  );

  const bundlers = [startPreview(addresses), ...(content.isStandIn ? [] : [startMetro(addresses)])];
  try {
    await Promise.all(bundlers.map((bundler) => bundler.waitForLine(EXPO_READY_PATTERN)));
  } catch (error) {
    if (!isStopping) throw error;
  }
  printAddresses(addresses, content.isStandIn);

  const exitCode = await Promise.race(bundlers.map((bundler) => bundler.exitCode));
  if (exitCode) printNotice(`A bundler exited with code ${exitCode}.`);
  await stopLauncher(exitCode ?? 0);
});
