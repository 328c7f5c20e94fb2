import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import { SheetHost } from '@/components/SheetHost';
import { ToastHost } from '@/components/ToastHost';
import { selectVerse } from '@/data/verses';
import { updateSettings } from '@/features/preferences/settingsStore';
import { convertHafsToUnicode } from '@/quran/hafs';
import { renderWithProviders } from '@dev/testing/renderWithProviders';

import { openVerseActions } from './verseActionSheet';

async function renderActions(section) {
  const app = await renderWithProviders(
    <>
      <SheetHost />
      <ToastHost bottom={0} />
    </>,
  );
  const verse = await selectVerse(app.database, '94:6');
  await act(() => openVerseActions({ verse, section }));
  return { ...app, verse };
}

const pressAction = (name) => fireEvent.press(screen.getByRole('button', { name }));

test('Copy writes the Arabic, a newline, the translation and the reference', async () => {
  const { verse } = await renderActions('en');

  await pressAction('Copy');

  expect(await Clipboard.getStringAsync()).toBe(
    `${convertHafsToUnicode(verse.arabic)}\n${verse.english} (Ash-Sharh 94:6)`,
  );
});

test('Copy shows the "Copied" toast', async () => {
  await renderActions('en');

  await pressAction('Copy');

  expect(await screen.findByText('Copied')).toBeOnTheScreen();
});

test('Share in a commentary section uses that language’s translation', async () => {
  const { services, verse } = await renderActions('tafseerUr');

  await pressAction('Share');

  expect(services.shareText).toHaveBeenCalledWith(expect.stringContaining(verse.urdu));
});

test('Share in the Mushaf uses the default translation', async () => {
  const { services, database, verse } = await renderActions('mushaf');
  await act(() => updateSettings(database, { defaultLanguage: 'ur' }));

  await pressAction('Share');

  expect(services.shareText).toHaveBeenCalledWith(expect.stringContaining(verse.urdu));
});

test('a failed share suggests Copy', async () => {
  const { services } = await renderActions('en');
  services.shareText.mockRejectedValue(new Error('No activity handles the intent'));

  await pressAction('Share');

  expect(await screen.findByText(/Try Copy instead/)).toBeOnTheScreen();
});
