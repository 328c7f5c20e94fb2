import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { CONTENT_OUTPUT_PATHS, HAFS_FONT_ASSET_PATH, PROJECT_DIRECTORY } from '../content/paths';
import { checkBundle, readBundle } from './bundleChecks';

const PLATFORMS = ['android', 'ios'];
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dist');

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
if (!/^https?:\/\/\S+$/.test(apiUrl)) {
  exitWithMessage(
    `EXPO_PUBLIC_API_URL is "${apiUrl}"; expected the server's address. For example:\n` +
      '  EXPO_PUBLIC_API_URL=https://api.example.com npm run build',
  );
}
for (const assetPath of [CONTENT_OUTPUT_PATHS.databasePath, HAFS_FONT_ASSET_PATH]) {
  if (!existsSync(assetPath))
    exitWithMessage(`${assetPath} is missing. Run npm run build:content.`);
}

// With source maps, Hermes leaves debug information out of the bytecode, as in a release build.
const exportArguments = ['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY];
if (process.platform === 'linux' && process.arch !== 'x64') {
  console.warn('On Linux the Hermes compiler needs x86-64, so the bundles stay JavaScript.');
  exportArguments.push('--no-bytecode');
}
const { status } = spawnSync(
  process.execPath,
  [require.resolve('expo/bin/cli'), ...exportArguments],
  {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'inherit',
  },
);
if (status !== 0) exitWithMessage(`expo export exited with code ${status}.`);

for (const platform of PLATFORMS) {
  const bundle = readBundle(OUTPUT_DIRECTORY, platform);
  const problems = checkBundle(bundle, apiUrl);
  if (problems.length > 0) exitWithMessage(`The ${platform} bundle ${problems.join(', and ')}.`);
  const megabytes = (bundle.bytecode.length / 1e6).toFixed(2);
  console.log(`${platform}: ${megabytes} MB from ${bundle.sources.length} modules`);
}
