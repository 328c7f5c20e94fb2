const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// These hold no app code, and their build output would be crawled and watched.
const UNWATCHED_DIRECTORIES = [
  '.cache',
  'content/output',
  'dev/generated',
  'server',
  'test-results',
];

config.resolver.blockList = [
  config.resolver.blockList,
  UNWATCHED_DIRECTORIES.map((directory) => {
    const escapedPath = path.join(__dirname, directory).replace(/[^\w/-]/g, '\\$&');
    return new RegExp(`^${escapedPath}([/\\\\]|$)`);
  }),
].flat();

module.exports = config;
