import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { Platform } from 'react-native';

import { selectLastPosition } from '@/data/lastPosition';
import { selectVerseBlocks } from '@/data/tafseer';
import { joinParagraphs } from '@/quran/tafseerText';
import { renderRoute } from '@dev/testing/renderRoute';
import { testWithRealContent } from '@dev/testing/testWithRealContent';

async function openTafseer(query = '') {
  const app = await renderRoute(`/read/tafseerEn/94/1${query}`);
  await screen.findByRole('slider', { name: 'Jump to passage' });
  const [block] = await selectVerseBlocks(app.database, 'en', { chapter: 94, number: 1 });
  return { ...app, paragraphs: block?.paragraphs ?? [] };
}

async function pressFirst(name: string | RegExp, role: 'button' | 'link' = 'button') {
  const [element] = await screen.findAllByRole(role, { name });
  await fireEvent.press(element);
}

it("copies a block's full text", async () => {
  const { paragraphs } = await openTafseer();

  await pressFirst('Copy commentary');

  await screen.findByText('Copied');
  expect(await Clipboard.getStringAsync()).toContain(joinParagraphs(paragraphs));
});

it('shares a block with its reference', async () => {
  const { services } = await openTafseer();

  await pressFirst('Share commentary');

  expect(services.shareText).toHaveBeenCalledWith(
    expect.stringMatching(/\n\(Tafseer Ibn Kathir, Ash-Sharh 94:1(–\d)?\)$/),
  );
});

it('shares the selected paragraph alone', async () => {
  const { services, paragraphs } = await openTafseer();
  await pressFirst('Select passage');
  await fireEvent.press(screen.getAllByRole('checkbox', { name: paragraphs[0].text })[0]);

  await pressFirst('Share passage');

  const [sharedText] = jest.mocked(services.shareText).mock.lastCall ?? [];
  expect(sharedText?.split('\n(Tafseer')[0]).toBe(paragraphs[0].text);
});

it('returns to selectable text when a selection is cancelled', async () => {
  await openTafseer();
  await pressFirst('Select passage');

  await pressFirst('Cancel selection');

  expect(screen.queryByRole('checkbox')).not.toBeOnTheScreen();
});

it("bookmarks one of a block's verses without leaving it", async () => {
  await openTafseer();

  await pressFirst('Actions for verse 94:1', 'link');
  await pressFirst('Bookmark');

  expect(await screen.findByLabelText('94:1 is bookmarked')).toBeOnTheScreen();
});

it("opens the actions of a block's verse on a long press", async () => {
  await openTafseer();

  await fireEvent(screen.getByRole('link', { name: 'Actions for verse 94:1' }), 'longPress');

  expect(await screen.findByRole('button', { name: 'Bookmark' })).toBeOnTheScreen();
});

it('saves the paragraph that it opened at', async () => {
  const { database } = await openTafseer('?paragraph=0');

  await waitFor(async () =>
    expect(await selectLastPosition(database)).toMatchObject({
      section: 'tafseerEn',
      verseId: '94:1',
      paragraphIndex: 0,
    }),
  );
});

testWithRealContent("sets prose in the platform's component for range selection", async () => {
  await openTafseer();
  const text = screen.getByText('In the Name of Allah, the Most Gracious, the Most Merciful.');

  const isRangeSelectable =
    Platform.OS === 'ios' ? text.parent?.type === 'TextInput' : text.props.selectable;

  expect(isRangeSelectable).toBe(true);
});
