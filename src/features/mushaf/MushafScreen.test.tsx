import { act, fireEvent, screen } from '@testing-library/react-native';
import { Fragment } from 'react';

import { selectLastPosition } from '@/data/lastPosition';
import { NativePager } from '@/services/expo/NativePager';
import type { PagerProps } from '@/services/pager';
import { renderRoute } from '@dev/testing/renderRoute';
import { startTestPlayback } from '@dev/testing/testPlayback';
import { createTestServices } from '@dev/testing/testServices';

/** The words are hidden from screen readers, which get one element per verse instead. */
const WORD_LAYER = { includeHiddenElements: true };

/** Quicker to render than the native pager's 604 children. */
function SinglePagePager({ pageIndex, renderPage }: PagerProps) {
  return <Fragment key={pageIndex}>{renderPage(pageIndex)}</Fragment>;
}

async function renderMushaf(url: string, Pager = SinglePagePager) {
  const app = await renderRoute(url, { services: createTestServices({ Pager }) });
  await fireEvent(await screen.findByTestId('mushaf-viewport'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 680 } },
  });
  return app;
}

async function pressButton(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

async function submitPageNumber(text: string) {
  await pressButton(/Go to page$/);
  await fireEvent.changeText(await screen.findByLabelText('Page number'), text);
  await pressButton('Go');
}

function findTitle(page: number) {
  return screen.findByRole('heading', { name: `Page ${page}` });
}

function getWords(verseId: string) {
  return screen.getAllByTestId(`mushaf-verse-${verseId}`, WORD_LAYER)[0];
}

function countHighlights(verseId: string) {
  return screen.queryAllByTestId(`mushaf-highlight-${verseId}`, WORD_LAYER).length;
}

test('the header names the page, chapter and juz', async () => {
  await renderMushaf('/mushaf/50');
  expect(
    screen.getByRole('button', { name: "Page 50, Ali 'Imran · Juz 3, Go to page" }),
  ).toBeOnTheScreen();
});

test('a page outside the Mushaf is not found', async () => {
  await renderRoute('/mushaf/605');
  expect(await screen.findByRole('heading', { name: /not found/i })).toBeOnTheScreen();
});

test('a screen reader gets the verses of the current page only, in order', async () => {
  await renderMushaf('/mushaf/2', NativePager);
  await screen.findAllByTestId('mushaf-verse-2:6', WORD_LAYER);
  const verses = screen.getAllByRole('button', { name: /\d+:\d+\. / });
  expect(verses.map((verse) => verse.props.accessibilityLabel.split('.')[0])).toEqual(
    [1, 2, 3, 4, 5].map((number) => `Al-Baqarah 2:${number}`),
  );
});

test('the page is saved for Continue reading', async () => {
  const { database } = await renderMushaf('/mushaf/49');
  await pressButton('Next page');
  await screen.findByRole('button', { name: /^Page 50, Ali 'Imran/ });
  expect(await selectLastPosition(database)).toMatchObject({ section: 'mushaf', page: 50 });
});

describe('Go to page', () => {
  test('opens a page typed in Arabic digits', async () => {
    await renderMushaf('/mushaf/1');
    await submitPageNumber('٦٠٤');
    expect(await screen.findByRole('button', { name: /^An-Nas 114:6\./ })).toBeOnTheScreen();
  });

  test('names the range for a page outside it', async () => {
    await renderMushaf('/mushaf/1');
    await submitPageNumber('605');
    expect(screen.getByRole('alert')).toHaveTextContent('Enter a page from 1 to 604');
  });

  test('opens the page on which a juz begins', async () => {
    await renderMushaf('/mushaf/1');
    await pressButton(/Go to page$/);
    await fireEvent.press(await screen.findByRole('tab', { name: 'Juz' }));
    await pressButton(/^Juz 2,/);
    expect(await findTitle(22)).toBeOnTheScreen();
  });
});

describe('a verse', () => {
  test('is highlighted by a link', async () => {
    await renderMushaf('/mushaf/42?verse=2:255');
    expect(countHighlights('2:255')).toBeGreaterThan(0);
  });

  test('opens its actions on a long press', async () => {
    await renderMushaf('/mushaf/42');
    await fireEvent(getWords('2:255'), 'longPress');
    expect(await screen.findByRole('heading', { name: 'Al-Baqarah 2:255' })).toBeOnTheScreen();
  });

  test('opens its actions by a tap and the footer button', async () => {
    await renderMushaf('/mushaf/42');
    await fireEvent.press(getWords('2:255'));
    await pressButton('Verse 2:255');
    expect(await screen.findByRole('heading', { name: 'Al-Baqarah 2:255' })).toBeOnTheScreen();
  });

  test('loses its highlight when its actions close', async () => {
    await renderMushaf('/mushaf/42');
    await fireEvent(getWords('2:255'), 'longPress');
    await pressButton('Copy');
    expect(countHighlights('2:255')).toBe(0);
  });
});

test('the Fit page button of a wrapped page restores the printed lines', async () => {
  await renderMushaf('/mushaf/50');
  await pressButton('Display');
  await fireEvent.press(await screen.findByRole('radio', { name: 'Large' }));
  await fireEvent.press(await screen.findByRole('button', { name: 'Fit page', ...WORD_LAYER }));
  expect(await screen.findByRole('radio', { name: 'Fit page', checked: true })).toBeOnTheScreen();
});

describe('during playback', () => {
  /** 36:12 is the last verse of page 440. */
  async function playLastVerseOfPage() {
    const app = await renderMushaf('/mushaf/440');
    await act(() => startTestPlayback(app, { chapter: 36, number: 12 }));
    return { playNextVerse: () => act(() => app.services.audioPlayer.seekTo(120_000)) };
  }

  test('the playing verse is highlighted', async () => {
    await playLastVerseOfPage();
    expect(countHighlights('36:12')).toBeGreaterThan(0);
  });

  test('the page turns with the recitation', async () => {
    const { playNextVerse } = await playLastVerseOfPage();
    await playNextVerse();
    expect(await findTitle(441)).toBeOnTheScreen();
  });

  test('a page that the user chose stays open', async () => {
    const { playNextVerse } = await playLastVerseOfPage();
    await pressButton('Previous page');
    await playNextVerse();
    await screen.findByRole('button', { name: 'Follow recitation · 36:13' });
    expect(await findTitle(439)).toBeOnTheScreen();
  });

  test('Follow recitation returns to the playing verse', async () => {
    await playLastVerseOfPage();
    await pressButton('Previous page');
    await pressButton(/^Follow recitation/);
    expect(await findTitle(440)).toBeOnTheScreen();
  });
});
