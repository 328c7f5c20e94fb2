import { checkBundle, MAXIMUM_BUNDLE_BYTES } from './bundleChecks';

const API_URL = 'https://api.example.com';
const BUNDLE = {
  bytecode: Buffer.from(API_URL),
  sources: ['/index.tsx', '/node_modules/library/dev/index.js'],
};

test('accepts a small bundle of app and library code', () => {
  expect(checkBundle(BUNDLE, API_URL)).toEqual([]);
});

test('names a module from the dev directory', () => {
  const bundle = { ...BUNDLE, sources: ['/dev/preview/previewSqlite.ts'] };

  expect(checkBundle(bundle, API_URL)).toEqual(['holds /dev/preview/previewSqlite.ts']);
});

test('refuses bytecode over the size limit', () => {
  const bundle = { ...BUNDLE, bytecode: Buffer.alloc(MAXIMUM_BUNDLE_BYTES + 1, API_URL) };

  expect(checkBundle(bundle, API_URL)).toEqual([expect.stringContaining('over the limit')]);
});

test('refuses a bundle built for another server', () => {
  expect(checkBundle(BUNDLE, 'https://other.example.com')).toEqual([
    expect.stringContaining('EXPO_PUBLIC_API_URL'),
  ]);
});
