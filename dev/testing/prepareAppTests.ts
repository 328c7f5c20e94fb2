import { prepareContent } from '../content/prepareContent';
import { runMain } from '../launcher/processes';
import { writePreparedContent } from '../preparedContent';

runMain(async () => writePreparedContent(await prepareContent()));
