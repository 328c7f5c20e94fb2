import { act, fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { SheetHost } from '@/components/SheetHost';
import { renderWithProviders } from '@dev/testing/renderWithProviders';

import { openGoToVerse } from './goToVerseSheet';

async function renderSheet() {
  const onSelect = jest.fn();
  await renderWithProviders(<SheetHost />);
  await act(() => openGoToVerse({ onSelect }));
  return { onSelect, field: screen.getByLabelText('Verse, chapter or juz') };
}

test('submitting a typed reference selects its verse', async () => {
  const { onSelect, field } = await renderSheet();

  await fireEvent.changeText(field, '۲:۲۵۵');
  await fireEvent(field, 'submitEditing');

  expect(onSelect).toHaveBeenCalledWith({ chapter: 2, number: 255 });
});

test('a verse past the chapter’s end names the verse count', async () => {
  const { field } = await renderSheet();

  await fireEvent.changeText(field, '2:300');

  expect(screen.getByRole('alert')).toHaveTextContent('Al-Baqarah has 286 verses');
});

test('a typed juz selects its first verse', async () => {
  const { onSelect, field } = await renderSheet();

  await fireEvent.changeText(field, 'para 30');
  await fireEvent.press(await screen.findByRole('button', { name: /^Juz 30/ }));

  expect(onSelect).toHaveBeenCalledWith({ chapter: 78, number: 1 });
});

test('the Juz tab selects the first verse of a juz', async () => {
  const { onSelect } = await renderSheet();

  await fireEvent.press(screen.getByRole('tab', { name: 'Juz' }));
  await fireEvent.press(await screen.findByRole('button', { name: /^Juz 3,/ }));

  expect(onSelect).toHaveBeenCalledWith({ chapter: 2, number: 253 });
});

test('dragging the list dismisses the keyboard', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await renderSheet();
  const [list] = screen.container.queryAll(({ type }) => type === 'RCTScrollView');
  dismissKeyboard.mockClear();

  await fireEvent(list, 'scrollBeginDrag');

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});
