import { fireEvent, screen } from '@testing-library/react-native';

import { saveLastPosition } from '@/data/lastPosition';
import { openDatabase } from '@/data/openDatabase';
import { renderRoute } from '@dev/testing/renderRoute';
import { createTestServices } from '@dev/testing/testServices';

async function renderHomeWithPosition(position) {
  const services = createTestServices();
  await saveLastPosition(await openDatabase(services.sqlite), position);
  await renderRoute('/', { services });
}

test('a fresh install offers to start reading at chapter 1', async () => {
  await renderRoute('/');

  expect(
    await screen.findByRole('button', { name: /^Start reading, Al-Fatihah/ }),
  ).toBeOnTheScreen();
});

test('Continue reading names the stored section and verse', async () => {
  await renderHomeWithPosition({
    section: 'tafseerUr',
    verseId: '2:255',
    page: null,
    paragraphIndex: 3,
  });

  expect(
    await screen.findByRole('button', {
      name: 'Continue reading, Al-Baqarah 2:255, Urdu Tafseer · Juz 3',
    }),
  ).toBeOnTheScreen();
});

test('Continue reading names the stored Mushaf page', async () => {
  await renderHomeWithPosition({
    section: 'mushaf',
    verseId: '3:1',
    page: 50,
    paragraphIndex: null,
  });

  expect(await screen.findByRole('button', { name: /Mushaf · Page 50/ })).toBeOnTheScreen();
});

test('a section tile opens the chapter list in that section', async () => {
  await renderRoute('/');

  await fireEvent.press(await screen.findByRole('button', { name: 'Urdu Tafseer' }));

  expect(await screen.findByRole('radio', { name: 'Urdu Tafseer' })).toBeChecked();
});
