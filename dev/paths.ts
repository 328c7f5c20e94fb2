import path from 'node:path';

export const DEV_DIRECTORY = __dirname;
export const GENERATED_DIRECTORY = path.join(DEV_DIRECTORY, 'generated');
