import { act, configure, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { closeSheet } from '@/components/sheetStore';
import { SheetHost } from '@/components/SheetHost';
import { ToastHost } from '@/components/ToastHost';
import { hideToast } from '@/components/toastStore';
import { updateSettings } from '@/features/preferences/settingsStore';
import { createAudioBytes, startAudioServer, type AudioServer } from '@dev/audio/audioServer';
import { installNodeFetch } from '@dev/testing/nodeFetch';
import { renderWithProviders, type TestApp } from '@dev/testing/renderWithProviders';
import { createTestServices } from '@dev/testing/testServices';

import { AudioHost } from './AudioHost';
import { ChapterDownloadButton } from './ChapterDownloadButton';
import { ChapterPlayButton } from './ChapterPlayButton';

let server: AudioServer;
let app: TestApp;

// These tests wait on real sockets and files, which a busy machine slows.
configure({ asyncUtilTimeout: 30_000 });

async function pressButton(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

async function expectButton(name: string | RegExp) {
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
}

async function expectText(text: string | RegExp) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}

function setAppState(state: AppStateStatus) {
  Object.assign(AppState, { currentState: state });
  for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) listener(state);
}

beforeEach(async () => {
  // Real sockets and files answer between the steps of a test, where no `act` can wrap them.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  jest.useRealTimers();
  installNodeFetch();
  closeSheet();
  hideToast();
  server = await startAudioServer([{ chapter: 36, content: createAudioBytes(300_000) }]);
  app = await renderWithProviders(
    <>
      <ChapterDownloadButton chapter={36} />
      <ChapterPlayButton chapter={36} />
      <ChapterDownloadButton chapter={2} />
      <ChapterPlayButton chapter={2} />
      <AudioHost />
      <SheetHost />
      <ToastHost bottom={0} />
    </>,
    { services: createTestServices({ apiBaseUrl: server.baseUrl }) },
  );
  await screen.findByRole('button', { name: 'Audio unavailable, check again: Al-Baqarah' });
});

afterEach(() => server.close());

describe('the download button', () => {
  test('downloads its chapter', async () => {
    await pressButton('Download Ya-Sin');

    await expectButton('Downloaded: Ya-Sin');
  });

  test('shows the progress', async () => {
    server.setFault(36, { kind: 'stall', offset: 120_000 });
    await pressButton('Download Ya-Sin');
    await expectButton('Downloading, 40%: Ya-Sin');
    server.setFault(36, null);

    await expectButton('Downloaded: Ya-Sin');
  });

  test('cancels a transfer', async () => {
    server.setFault(36, { kind: 'stall', offset: 120_000 });
    await pressButton('Download Ya-Sin');
    await pressButton('Downloading, 40%: Ya-Sin');
    await pressButton('Cancel download');

    await expectButton('Download Ya-Sin');
  });

  test('says why a download failed', async () => {
    server.setFault(36, { kind: 'wrongChecksum' });
    await pressButton('Download Ya-Sin');

    await expectText('Couldn’t download Ya-Sin. The file arrived damaged.');
  });

  test('retries a failed download', async () => {
    server.setFault(36, { kind: 'status', status: 500 });
    await pressButton('Download Ya-Sin');
    await screen.findByText(/Couldn’t download/);
    server.setFault(36, null);
    await pressButton('Download failed, retry: Ya-Sin');

    await expectButton('Downloaded: Ya-Sin');
  });

  test('says how much space to free', async () => {
    app.services.fileStorage.setCapacity(40_000_000);
    await pressButton('Download Ya-Sin');

    await expectText('Not enough storage for Ya-Sin. Free 10.3 MB and try again.');
  });

  test('downloads an unavailable chapter that the server has since added', async () => {
    server.setChapter({ chapter: 2, content: createAudioBytes(100) });
    await pressButton('Audio unavailable, check again: Al-Baqarah');

    await expectButton('Downloaded: Al-Baqarah');
  });

  test('queues a download offline and starts it with the connection', async () => {
    await act(() => app.services.network.setType('none'));
    await pressButton('Download Ya-Sin');
    await expectButton('Download queued: Ya-Sin');
    await act(() => app.services.network.setType('wifi'));

    await expectButton('Downloaded: Ya-Sin');
  });
});

test('a download that breaks while the app is suspended continues on return', async () => {
  server.setFault(36, { kind: 'stall', offset: 120_000 });
  await pressButton('Download Ya-Sin');
  await screen.findByRole('button', { name: 'Downloading, 40%: Ya-Sin' });
  setAppState('background');
  server.setFault(36, { kind: 'drop', offset: 120_000 });
  await waitFor(() => expect(app.services.fileStorage.listFiles()).toEqual([]));
  server.setFault(36, null);
  setAppState('active');

  await expectButton('Downloaded: Ya-Sin');
});

describe('on mobile data', () => {
  beforeEach(() => act(() => app.services.network.setType('cellular')));

  test('declining queues nothing', async () => {
    await pressButton('Download Ya-Sin');
    await pressButton('Cancel');

    await expectButton('Download Ya-Sin');
    expect(server.requests).toEqual([]);
  });

  test('agreeing downloads', async () => {
    await pressButton('Download Ya-Sin');
    await pressButton('Use mobile data');

    await expectButton('Downloaded: Ya-Sin');
  });

  test('the setting downloads without asking', async () => {
    await act(() => updateSettings(app.database, { allowCellular: true }));
    await pressButton('Download Ya-Sin');

    await expectButton('Downloaded: Ya-Sin');
  });

  describe('a download that waits for Wi-Fi', () => {
    beforeEach(async () => {
      await pressButton('Download Ya-Sin');
      await pressButton('Wait for Wi-Fi');
      await screen.findByRole('button', { name: 'Download queued: Ya-Sin' });
    });

    test('starts when the user agrees later', async () => {
      await pressButton('Download queued: Ya-Sin');
      await pressButton('Use mobile data');

      await expectButton('Downloaded: Ya-Sin');
    });

    test('starts when the setting is turned on', async () => {
      await act(() => updateSettings(app.database, { allowCellular: true }));

      await expectButton('Downloaded: Ya-Sin');
    });
  });
});

describe('playing a chapter that is not downloaded', () => {
  test('Stream plays it from the server', async () => {
    await pressButton('Play Ya-Sin');
    await pressButton('Stream');

    await waitFor(() => expect(app.services.audioPlayer.status.isPlaying).toBe(true));
    expect(app.services.audioPlayer.track?.uri).toBe(`${server.baseUrl}/audio/36.mp3`);
  });

  test('Download offers to play it when it is done', async () => {
    await pressButton('Play Ya-Sin');
    await pressButton('Download');
    await pressButton('Play');

    await waitFor(() => expect(app.services.audioPlayer.track?.uri).toMatch(/^file:/));
  });

  test('says when the server is unreachable', async () => {
    server.setManifestStatus(503);
    await pressButton('Play Ya-Sin');
    await pressButton('Stream');

    await expectText('Can’t reach the server to stream Ya-Sin. Check your connection.');
  });

  test('says when the server lacks it', async () => {
    await pressButton('Play Al-Baqarah');

    await expectText('Audio for Al-Baqarah isn’t available yet. Check again later.');
  });
});
