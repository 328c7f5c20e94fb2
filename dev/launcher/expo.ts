import path from 'node:path';

import { DEV_DIRECTORY } from '../paths';
import { PREVIEW_PUBLIC_DIRECTORY } from './previewFiles';
import { type ManagedProcess, type ProcessOptions, startProcess } from './processes';

/** Without these, Expo calls its own services and downloads React Native DevTools. */
const OFFLINE_VARIABLES = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

export function startExpo(
  expoArguments: string[],
  { label, variables }: ProcessOptions = {},
): ManagedProcess {
  const nodeArguments = [
    `--require=${require.resolve('./polyfillNode20.js')}`,
    // Makes --localhost bind to 127.0.0.1, the address that is printed, instead of ::1.
    '--dns-result-order=ipv4first',
  ];
  return startProcess(
    process.execPath,
    [...nodeArguments, require.resolve('expo/bin/cli'), ...expoArguments],
    { label, variables: { ...OFFLINE_VARIABLES, ...variables } },
  );
}

/** Runs Expo on the preview's project, which is this `dev` directory. */
export function startPreviewExpo(
  expoArguments: string[],
  { label, variables }: ProcessOptions = {},
): ManagedProcess {
  const publicFolder = path.relative(DEV_DIRECTORY, PREVIEW_PUBLIC_DIRECTORY);
  return startExpo([...expoArguments, DEV_DIRECTORY], {
    label,
    variables: { EXPO_PUBLIC_FOLDER: publicFolder, ...variables },
  });
}
