import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { selectSettings } from '@/data/settings';
import { PALETTES } from '@/theme/palettes';
import { renderRoute } from '@dev/testing/renderRoute';

test('a switch is stored when it is pressed', async () => {
  const { database } = await renderRoute('/settings');

  await fireEvent.press(await screen.findByRole('switch', { name: 'Roman Urdu' }));

  await screen.findByRole('switch', { name: 'Roman Urdu', checked: true });
  expect((await selectSettings(database)).showRomanUrdu).toBe(true);
});

test('the dark theme applies at once', async () => {
  await renderRoute('/settings');

  await fireEvent.press(await screen.findByRole('radio', { name: 'Dark' }));

  await waitFor(() =>
    expect(screen.getByText('Default translation')).toHaveStyle({ color: PALETTES.dark.text }),
  );
});

test('About credits the translators', async () => {
  await renderRoute('/settings');

  await fireEvent.press(await screen.findByRole('button', { name: 'About and credits' }));

  expect(await screen.findByText('Tafsir Ibn Kathir, abridged')).toBeOnTheScreen();
});
