import { act, fireEvent, screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import { renderRoute } from '@dev/testing/renderRoute';
import { renderWithProviders } from '@dev/testing/renderWithProviders';
import {
  addTestDownload,
  startTestPlayback,
  TEST_VERSE_DURATION_MS,
} from '@dev/testing/testPlayback';

import { useIsVersePlaying } from './usePlayback';

async function pressButton(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

async function renderDownloads({ hasTimings = true } = {}) {
  const app = await renderRoute('/downloads');
  await screen.findByText('No downloads yet');
  await act(() => addTestDownload(app, 36, { hasTimings }));
  return app.services;
}

async function renderPlayer({ hasTimings = true } = {}) {
  const services = await renderDownloads({ hasTimings });
  await pressButton(/^Play Ya-Sin/);
  await screen.findByText('1:00');
  return services;
}

describe('the mini-player', () => {
  test('shows the chapter and the current verse', async () => {
    const { audioPlayer } = await renderPlayer();
    await act(() => audioPlayer.emitStatus({ positionMs: 25_000 }));

    expect(
      screen.getByRole('button', { name: 'Now playing: Ya-Sin, Verse 3 of 83' }),
    ).toBeOnTheScreen();
  });

  test('shows no verse for a chapter without timings', async () => {
    await renderPlayer({ hasTimings: false });

    expect(screen.getByRole('button', { name: 'Now playing: Ya-Sin' })).toBeOnTheScreen();
  });

  test('pauses', async () => {
    const { audioPlayer } = await renderPlayer();
    await pressButton('Pause');

    expect(audioPlayer.status.isPlaying).toBe(false);
  });

  test('closes', async () => {
    const { audioPlayer } = await renderPlayer();
    await pressButton('Close player');

    expect(audioPlayer.track).toBeNull();
    expect(screen.queryByRole('slider')).toBeNull();
  });

  test('steps to the next verse with a screen reader', async () => {
    const { audioPlayer } = await renderPlayer();
    await fireEvent(
      screen.getByRole('slider', { name: 'Playback position' }),
      'accessibilityAction',
      {
        nativeEvent: { actionName: 'increment' },
      },
    );

    expect(audioPlayer.status.positionMs).toBe(TEST_VERSE_DURATION_MS);
  });
});

describe('the Downloads screen', () => {
  test('shows the storage used', async () => {
    const app = await renderRoute('/downloads');
    await screen.findByText('No downloads yet');
    await act(() => addTestDownload(app, 1));
    await act(() => addTestDownload(app, 36));

    expect(await screen.findByText('1.0 MB')).toBeOnTheScreen();
  });

  test('deleting a chapter stops its playback', async () => {
    const { audioPlayer } = await renderPlayer();
    await pressButton('Delete download of Ya-Sin');
    await pressButton('Delete download');
    await screen.findByText('No downloads yet');

    expect(audioPlayer.track).toBeNull();
  });

  test('Delete all removes the files after confirmation', async () => {
    const { fileStorage } = await renderDownloads();
    await pressButton('Delete all');
    await pressButton('Delete all downloads');
    await screen.findByText('No downloads yet');

    expect(fileStorage.listFiles()).toEqual([]);
  });

  test('Delete all keeps the files when cancelled', async () => {
    const { fileStorage } = await renderDownloads();
    await pressButton('Delete all');
    await pressButton('Cancel');

    expect(fileStorage.listFiles()).toEqual(['audio/36.mp3']);
  });

  test('a missing file is reported and leaves the list', async () => {
    const { fileStorage } = await renderDownloads();
    await fileStorage.deleteFile('audio/36.mp3');
    await pressButton(/^Play Ya-Sin/);

    expect(await screen.findByText('No downloads yet')).toBeOnTheScreen();
    expect(screen.getByText('The audio for Ya-Sin is no longer on this phone.')).toBeOnTheScreen();
  });

  test('an unplayable file is reported', async () => {
    const { audioPlayer } = await renderDownloads();
    audioPlayer.canLoad = false;
    await pressButton(/^Play Ya-Sin/);

    expect(await screen.findByText('The audio for Ya-Sin can’t be played.')).toBeOnTheScreen();
  });
});

function VerseHighlight({ verseId }: { verseId: string }) {
  useIsVersePlaying(verseId);
  return null;
}

test('a tick renders only the verses whose highlight changed', async () => {
  const renderedIds: string[] = [];
  const app = await renderWithProviders(
    <>
      {['36:1', '36:2', '36:3'].map((id) => (
        <Profiler key={id} id={id} onRender={() => renderedIds.push(id)}>
          <VerseHighlight verseId={id} />
        </Profiler>
      ))}
    </>,
  );
  await act(() => startTestPlayback(app, { chapter: 36, number: 1 }));
  renderedIds.length = 0;

  for (const positionMs of [250, 500, 10_000, 10_250]) {
    await act(() => app.services.audioPlayer.emitStatus({ positionMs }));
  }

  expect(renderedIds).toEqual(['36:1', '36:2']);
});
