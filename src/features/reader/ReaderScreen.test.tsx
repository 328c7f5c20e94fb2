import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { router } from 'expo-router';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';

import { selectLastPosition } from '@/data/lastPosition';
import { selectVerse } from '@/data/verses';
import { updateSettings } from '@/features/preferences/settingsStore';
import { renderRoute } from '@dev/testing/renderRoute';
import type { TestApp } from '@dev/testing/renderWithProviders';
import { startTestPlayback, TEST_VERSE_DURATION_MS } from '@dev/testing/testPlayback';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));

/** With this height, a touch's y equals the index of the verse that it selects. */
const RAIL_HEIGHT = 6235;
const INDEX_OF_2_100 = 106;

async function openReader(url: string) {
  const app = await renderRoute(url);
  await screen.findByRole('slider', { name: 'Jump to verse' });
  return app;
}

function getRail() {
  return screen.getByRole('slider', { name: 'Jump to verse' });
}

function expectPosition(text: string) {
  return waitFor(() => expect(getRail()).toHaveAccessibilityValue({ text }));
}

async function press(name: string | RegExp, role: 'button' | 'radio' = 'button') {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

async function dragRail(fromY: number, toY: number) {
  await fireEvent(getRail().parent, 'layout', {
    nativeEvent: { layout: { height: RAIL_HEIGHT } },
  });
  const rail = createGestureController('jump-rail');
  await act(async () => {
    rail.begin({ x: 10, y: fromY });
    rail.activate({ x: 10, y: fromY });
    rail.update({ x: 10, y: toY });
  });
  return rail;
}

async function advancePlayback({ services }: TestApp, verseNumber: number) {
  const positionMs = (verseNumber - 1) * TEST_VERSE_DURATION_MS;
  await act(async () => services.audioPlayer.emitStatus({ positionMs }));
}

describe('a verse', () => {
  it('shows its Arabic, transliteration and translation', async () => {
    const { database } = await openReader('/read/en/2/153');
    const { arabic, transliteration, english } = await selectVerse(database, '2:153');

    for (const text of [arabic, transliteration, english]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('loses its transliteration when the setting is turned off', async () => {
    const { database } = await openReader('/read/en/2/153');
    const { transliteration } = await selectVerse(database, '2:153');

    await act(() => updateSettings(database, { showTransliteration: false }));

    expect(screen.queryByText(transliteration)).not.toBeOnTheScreen();
  });

  it('shows a mark once it is bookmarked', async () => {
    await openReader('/read/en/2/153');

    await press('Actions for verse 2:153');
    await press('Bookmark');

    expect(await screen.findByRole('img', { name: '2:153 is bookmarked' })).toBeOnTheScreen();
  });
});

describe('the ends of a chapter', () => {
  it.each([
    [112, true],
    [9, false],
  ])('chapter %d opens with the basmala: %s', async (chapter, hasBasmala) => {
    const { database } = await openReader(`/read/en/${chapter}/1`);
    const { arabic } = await selectVerse(database, '1:1');

    await waitFor(() => expect(screen.queryByText(arabic) !== null).toBe(hasBasmala));
  });

  it('lead on to the next chapter', async () => {
    await openReader('/read/en/112/3');

    await press('Next chapter, Al-Falaq');

    await expectPosition('Al-Falaq 113:1');
  });
});

describe('the rail', () => {
  it('jumps on release', async () => {
    await openReader('/read/en/1/1');
    const rail = await dragRail(0, INDEX_OF_2_100);

    await act(async () => rail.end());

    expect(await screen.findByLabelText('Verse 2:100')).toBeOnTheScreen();
  });

  it('jumps nowhere when the gesture is cancelled', async () => {
    await openReader('/read/en/1/1');
    const rail = await dragRail(0, INDEX_OF_2_100);

    await act(async () => rail.cancel());
    await act(() => jest.advanceTimersByTimeAsync(100));

    await expectPosition('Al-Fatihah 1:1');
  });

  it.each([
    ['once on a drag across a chapter boundary', INDEX_OF_2_100, 1],
    ['never on a drag within a chapter', 5, 0],
  ])('ticks %s', async (_, toY, expectedCount) => {
    const { services } = await openReader('/read/en/1/1');

    await dragRail(0, toY);
    await act(() => jest.advanceTimersByTimeAsync(100));

    expect(services.haptics.playTick).toHaveBeenCalledTimes(expectedCount);
  });

  it('moves one verse for a screen reader, also into the next chapter', async () => {
    await openReader('/read/en/1/7');

    await fireEvent(getRail(), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    await expectPosition('Al-Baqarah 2:1');
  });
});

describe('the position', () => {
  it('is saved after a section switch', async () => {
    const { database } = await openReader('/read/en/18/10');

    await press('Display');
    await press(/^Urdu Translation/, 'radio');

    await waitFor(async () =>
      expect(await selectLastPosition(database)).toMatchObject({ section: 'ur', verseId: '18:10' }),
    );
  });

  it('follows a change of the route parameters', async () => {
    await openReader('/read/en/18/10');

    await act(async () => router.setParams({ chapter: '36', verse: '12' }));

    await expectPosition('Ya-Sin 36:12');
  });
});

describe('during playback', () => {
  async function playChapter() {
    const app = await openReader('/read/en/36/1');
    await act(() => startTestPlayback(app, { chapter: 36, number: 40 }));
    await expectPosition('Ya-Sin 36:40');
    return app;
  }

  it('shows and marks the playing verse', async () => {
    await playChapter();

    expect(await screen.findByLabelText('Verse 36:40, playing')).toBeOnTheScreen();
  });

  it('stays where the user jumped to', async () => {
    const app = await playChapter();
    const rail = await dragRail(0, INDEX_OF_2_100);
    await act(async () => rail.end());
    await screen.findByLabelText('Verse 2:100');

    await advancePlayback(app, 41);

    await screen.findByRole('button', { name: 'Follow recitation · 36:41' });
    await expectPosition('Al-Baqarah 2:100');
  });

  it('follows again on request', async () => {
    await playChapter();
    const rail = await dragRail(0, INDEX_OF_2_100);
    await act(async () => rail.end());

    await press('Follow recitation · 36:40');

    await expectPosition('Ya-Sin 36:40');
  });
});

it('releases the keep-awake lock when another screen covers the Reader', async () => {
  await openReader('/read/en/1/1');
  const [tag] = jest.mocked(activateKeepAwakeAsync).mock.lastCall ?? [];

  await act(async () => router.push('/about'));

  await waitFor(() => expect(deactivateKeepAwake).toHaveBeenCalledWith(tag));
});

describe('a deep link', () => {
  it('opens its verse in the default translation', async () => {
    await openReader('/verse/2/255');

    expect(screen.getByRole('button', { name: /^Al-Baqarah, English Translation/ })).toBeVisible();
    await expectPosition('Al-Baqarah 2:255');
  });

  it.each(['/verse/2/300', '/read/fr/1/1'])('%s shows the not-found screen', async (url) => {
    await renderRoute(url);

    expect(await screen.findByRole('heading', { name: 'Not found' })).toBeOnTheScreen();
  });
});
