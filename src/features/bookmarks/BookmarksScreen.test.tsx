import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';

import { selectVerseBookmarks, upsertBookmark, type Bookmark } from '@/data/bookmarks';
import { openTestDatabase } from '@dev/testing/testDatabase';
import { renderWithProviders } from '@dev/testing/renderWithProviders';
import { ToastHost } from '@/components/ToastHost';

import { BookmarksScreen } from './BookmarksScreen';

const BOOKMARKS: Bookmark[] = [
  { kind: 'verse', id: 'middle', verseId: '94:6', section: 'ur', createdAt: createTimestamp(2) },
  { kind: 'verse', id: 'newest', verseId: '2:152', section: 'en', createdAt: createTimestamp(3) },
  { kind: 'verse', id: 'oldest', verseId: '1:1', section: 'en', createdAt: createTimestamp(1) },
  { kind: 'page', id: 'page', page: 50, createdAt: createTimestamp(4) },
];
const VERSE_LABELS = [
  'Al-Baqarah 2:152, English · 3 Jan 2020',
  'Ash-Sharh 94:6, Urdu · 2 Jan 2020',
  'Al-Fatihah 1:1, English · 1 Jan 2020',
];

function createTimestamp(day: number) {
  return new Date(2020, 0, day).getTime();
}

async function renderBookmarks(bookmarks = BOOKMARKS) {
  const database = await openTestDatabase();
  for (const bookmark of bookmarks) await upsertBookmark(database, bookmark);
  await renderWithProviders(
    <>
      <BookmarksScreen />
      <ToastHost bottom={0} />
    </>,
    { database },
  );
  await advanceTime();
  return database;
}

const advanceTime = () => act(() => jest.advanceTimersByTimeAsync(500));
const getButton = (name: string | RegExp) => screen.getByRole('button', { name });
const getRowLabels = () =>
  screen
    .queryAllByLabelText(/ 2020$/)
    .map((row) => row.props['aria-label'] ?? row.props.accessibilityLabel);

async function swipeRow(id: string, distance: number, ending: 'end' | 'cancel' = 'end') {
  const gesture = createGestureController(`swipe-${id}`);
  await act(() => {
    gesture.begin();
    gesture.activate();
    gesture.update({ translationX: -distance });
    gesture[ending]();
  });
  await advanceTime();
}

afterEach(() => jest.restoreAllMocks());

test('an empty list says how to add a bookmark', async () => {
  await renderBookmarks([]);

  expect(screen.getByText('No bookmarks yet. Long-press a verse to add one.')).toBeOnTheScreen();
});

test('lists verses newest first', async () => {
  await renderBookmarks();

  expect(getRowLabels()).toEqual(VERSE_LABELS);
});

test('a verse opens in the section in which it was bookmarked', async () => {
  const push = jest.spyOn(router, 'push').mockImplementation();
  await renderBookmarks();

  await fireEvent.press(getButton(/^Ash-Sharh 94:6/));

  expect(push).toHaveBeenCalledWith('/read/ur/94/6');
});

test('a page opens in the Mushaf', async () => {
  const push = jest.spyOn(router, 'push').mockImplementation();
  await renderBookmarks();
  await fireEvent.press(screen.getByRole('tab', { name: 'Pages' }));
  await advanceTime();

  await fireEvent.press(getButton(/^Page 50/));

  expect(push).toHaveBeenCalledWith('/mushaf/50');
});

test('a swipe deletes the entry', async () => {
  const database = await renderBookmarks();

  await swipeRow('middle', 150);

  expect(getRowLabels()).not.toContain(VERSE_LABELS[1]);
  expect(await selectVerseBookmarks(database)).toHaveLength(2);
});

test.each([
  ['short', 40, 'end'],
  ['cancelled', 150, 'cancel'],
] as const)('a %s swipe deletes nothing', async (_, distance, ending) => {
  await renderBookmarks();

  await swipeRow('middle', distance, ending);

  expect(getRowLabels()).toEqual(VERSE_LABELS);
});

test('Undo restores the entry with its date', async () => {
  await renderBookmarks();
  await swipeRow('middle', 150);

  await fireEvent.press(getButton('Undo'));
  await advanceTime();

  expect(getButton(VERSE_LABELS[1])).toBeOnTheScreen();
});

test('Edit offers a delete button for each entry', async () => {
  await renderBookmarks();
  await fireEvent.press(getButton('Edit'));

  await fireEvent.press(getButton('Delete bookmark Ash-Sharh 94:6'));
  await advanceTime();

  expect(getRowLabels()).not.toContain(VERSE_LABELS[1]);
});

test('a screen reader deletes an entry with an action', async () => {
  await renderBookmarks();

  await fireEvent(getButton(/^Ash-Sharh 94:6/), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  await advanceTime();

  expect(getRowLabels()).not.toContain(VERSE_LABELS[1]);
});

test('a failed deletion keeps the entry and says so', async () => {
  const database = await renderBookmarks();
  await database.run('PRAGMA query_only = true');

  await swipeRow('middle', 150);

  expect(screen.getByText(/Couldn’t remove the bookmark/)).toBeOnTheScreen();
  expect(getRowLabels()).toEqual(VERSE_LABELS);
});
