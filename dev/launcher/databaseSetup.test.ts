import { setVariable } from '../testing/cleanup';
import { getDatabaseUrl } from './databaseSetup';

test('uses the local development database when DATABASE_URL is unset', () => {
  setVariable('DATABASE_URL', '');

  expect(getDatabaseUrl()).toBe('postgres:///rehal');
});

test.each([
  ['', 'postgres:///rehal_test'],
  ['postgres://127.0.0.1', 'postgres://127.0.0.1/rehal_test'],
  [
    'postgres://role:p%40ss@127.0.0.1:5433/quran?sslmode=disable',
    'postgres://role:p%40ss@127.0.0.1:5433/quran_test?sslmode=disable',
  ],
])('gives tests their own database when DATABASE_URL is "%s"', (databaseUrl, expectedUrl) => {
  setVariable('DATABASE_URL', databaseUrl);

  expect(getDatabaseUrl('test')).toBe(expectedUrl);
});
