import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { upsertNote } from '@/data/notes';
import { openDatabase } from '@/data/openDatabase';
import { renderRoute } from '@dev/testing/renderRoute';
import { createTestServices } from '@dev/testing/testServices';

async function renderNotes() {
  const services = createTestServices();
  const database = await openDatabase(services.sqlite);
  const updatedAt = new Date(2020, 0, 3).getTime();
  await upsertNote(database, { id: 'a', verseId: '2:255', body: 'Review\nlater', updatedAt });
  await upsertNote(database, { id: 'b', verseId: '94:6', body: 'Ease', updatedAt });
  await renderRoute('/notes', { services });
  await screen.findByText('2 notes');
}

const typeFilter = (text: string) =>
  fireEvent.changeText(screen.getByLabelText('Filter by text or verse'), text);

test('an empty list says how to add a note', async () => {
  await renderRoute('/notes');

  expect(await screen.findByText(/Long-press a verse and choose Add note/)).toBeOnTheScreen();
});

test('a row has the reference, date and first line, and opens the editor', async () => {
  await renderNotes();

  await fireEvent.press(
    screen.getByRole('button', { name: 'Al-Baqarah 2:255, 3 Jan 2020, Review' }),
  );

  expect(await screen.findByLabelText('Note')).toHaveDisplayValue('Review\nlater');
});

test('opening a note closes the filter’s keyboard', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await renderNotes();

  await fireEvent.press(screen.getByRole('button', { name: /^Al-Baqarah 2:255/ }));
  await screen.findByLabelText('Note');

  expect(dismissKeyboard).toHaveBeenCalled();
});

test('the filter narrows the list', async () => {
  await renderNotes();

  await typeFilter('LATER');

  await waitFor(() => expect(screen.queryByText('Ease')).toBeNull());
  expect(screen.getByText('Review')).toBeOnTheScreen();
});

test('a filter without matches offers all notes again', async () => {
  await renderNotes();
  await typeFilter('%');

  await fireEvent.press(await screen.findByRole('button', { name: 'Show all notes' }));

  expect(await screen.findByText('Ease')).toBeOnTheScreen();
});

test('a link to a verse that does not exist opens no editor', async () => {
  await renderRoute('/notes/1/8');

  expect(await screen.findByText('Not found')).toBeOnTheScreen();
});
