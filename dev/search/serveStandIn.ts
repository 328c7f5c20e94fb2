import { prepareContent } from '../content/prepareContent';
import { runMain } from '../launcher/processes';
import { readSearchIndexVersion } from './contentDatabase';
import { SEARCH_SERVER_MODES, startSearchServer } from './searchServer';

const PORT = 8090;

async function main(): Promise<void> {
  const mode = SEARCH_SERVER_MODES.find((knownMode) => knownMode === process.argv[2]);
  if (!mode) throw new Error(`Usage: npm run search:stand-in -- ${SEARCH_SERVER_MODES.join('|')}`);
  const searchIndexVersion = await readSearchIndexVersion((await prepareContent()).databasePath);
  const server = await startSearchServer({ searchIndexVersion, mode, port: PORT });
  console.log(`Search stand-in in mode ${mode} on ${server.baseUrl}`);
}

runMain(main);
