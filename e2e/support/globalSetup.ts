import { prepareContent } from '../../dev/content/prepareContent';
import { startExportedPreview } from '../../dev/launcher/exportedPreview';
import { startIsolatedServer } from '../../dev/launcher/isolatedServer';
import { writePreparedContent } from '../../dev/preparedContent';

/** Starts the server and the preview, unless PREVIEW_URL names a running one. Returns a teardown. */
export default async function startTestEnvironment(): Promise<(() => Promise<void>) | undefined> {
  if (process.env.PREVIEW_URL) return undefined;

  const content = await prepareContent();
  writePreparedContent(content);
  console.log('Starting the server and exporting the preview.');
  const server = await startIsolatedServer('test', content.searchExportPath);
  const preview = await startExportedPreview(content.databasePath);

  // Playwright's workers inherit these.
  process.env.API_URL = server.url;
  process.env.PREVIEW_URL = preview.url;
  return async () => {
    await Promise.all([server.process.stop(), preview.stop()]);
  };
}
