import { useToastStore } from '@/components/toastStore';
import { DEFAULT_SETTINGS, selectSettings } from '@/data/settings';
import { openTestDatabase } from '@dev/testing/testDatabase';

import { loadSettings, updateSettings, useSettings } from './settingsStore';

let database;

beforeEach(async () => {
  database = await openTestDatabase();
  await loadSettings(database);
});

test('two changes made at once are both stored', async () => {
  await Promise.all([
    updateSettings(database, { theme: 'dark' }),
    updateSettings(database, { showRomanUrdu: true }),
  ]);

  expect(await selectSettings(database)).toEqual({
    ...DEFAULT_SETTINGS,
    theme: 'dark',
    showRomanUrdu: true,
  });
});

test('a new Arabic size ends Fit page', async () => {
  await updateSettings(database, { arabicSize: 'large' });

  expect(useSettings.getState().mushafFitPage).toBe(false);
});

describe('a failed write', () => {
  beforeEach(async () => {
    await database.run('PRAGMA query_only = ON');
    await updateSettings(database, { theme: 'dark' });
  });

  test('keeps the stored value on screen', () => {
    expect(useSettings.getState().theme).toBe('system');
  });

  test('shows a toast', () => {
    expect(useToastStore.getState().toast.message).toBe('The setting could not be saved.');
  });
});
