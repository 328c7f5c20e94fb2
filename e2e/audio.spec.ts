import type { Locator, Page } from '@playwright/test';

import { createAudioBytes, startAudioServer, type AudioServer } from '../dev/audio/audioServer';
import { simulateMobileData } from './support/device';
import { expect, test } from './support/fixtures';
import { dragTouch } from './support/touch';

function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

function getSeekBar(page: Page): Locator {
  return page.getByRole('slider', { name: 'Playback position' });
}

async function readSeconds(page: Page, attribute: 'aria-valuenow' | 'aria-valuemax') {
  return Number(await getSeekBar(page).getAttribute(attribute));
}

async function expectPositionToAdvance(page: Page) {
  const startSeconds = await readSeconds(page, 'aria-valuenow');
  await expect.poll(() => readSeconds(page, 'aria-valuenow')).toBeGreaterThan(startSeconds);
}

async function downloadChapter(page: Page, chapter: number, name: string) {
  await page.goto(`/read/en/${chapter}/1`);
  await getButton(page, `Download ${name}`).tap();
  await expect(getButton(page, `Downloaded: ${name}`)).toBeVisible();
}

async function playFromVerse(page: Page, verseId: string) {
  // The list recycles its rows until it has landed on the verse.
  await expect(page.getByRole('article', { name: `Verse ${verseId}` })).toBeInViewport();
  await getButton(page, `Actions for verse ${verseId}`).tap();
  await getButton(page, 'Play from here').tap();
}

/** Waits for playback, then drags to `fraction` of the seek bar's width. */
async function dragSeekBar(page: Page, fraction: number) {
  await expectPositionToAdvance(page);
  const box = await getSeekBar(page).boundingBox();
  if (!box) throw new Error('the seek bar has no bounding box');
  const y = box.y + box.height / 2;
  await dragTouch(page, { x: box.x + 30, y }, { x: box.x + box.width * fraction, y });
}

test.describe('offline', () => {
  // Chromium fetches the page's icon for its media controls.
  test.use({ allowsNetworkErrors: true });

  test('acceptance check 8: a downloaded chapter plays in airplane mode', async ({
    page,
    context,
  }) => {
    await downloadChapter(page, 36, 'Ya-Sin');
    await context.setOffline(true);
    await getButton(page, 'Play Ya-Sin').tap();

    await expect(getButton(page, 'Pause Ya-Sin')).toBeVisible();
    await expectPositionToAdvance(page);
  });

  test('Play from here works offline after a relaunch', async ({ page, context }) => {
    await downloadChapter(page, 36, 'Ya-Sin');
    await page.goto('/read/en/36/40');
    await expect(getButton(page, 'Downloaded: Ya-Sin')).toBeVisible();
    await context.setOffline(true);
    await playFromVerse(page, '36:40');

    await expect(page.getByRole('article', { name: /Verse 36:4\d, playing/ })).toBeVisible();
    await expectPositionToAdvance(page);
  });

  test('streaming offline says to check the connection', async ({ page, context }) => {
    await page.goto('/read/en/36/1');
    await getButton(page, 'Play Ya-Sin').tap();
    await context.setOffline(true);
    await getButton(page, 'Stream').tap();

    await expect(page.getByRole('alert')).toContainText('Can’t reach the server');
  });
});

test('a chapter streams from a verse without being downloaded', async ({ page }) => {
  await page.goto('/read/en/36/40');
  await playFromVerse(page, '36:40');
  await getButton(page, 'Stream').tap();

  await expect(getButton(page, /Ya-Sin, Verse 4\d of 83/)).toBeVisible();
  await expectPositionToAdvance(page);
});

test('dragging the seek bar moves the position', async ({ page }) => {
  await downloadChapter(page, 36, 'Ya-Sin');
  await getButton(page, 'Play Ya-Sin').tap();
  await dragSeekBar(page, 0.5);
  await expectPositionToAdvance(page);

  const fraction =
    (await readSeconds(page, 'aria-valuenow')) / (await readSeconds(page, 'aria-valuemax'));
  expect(fraction).toBeCloseTo(0.5, 1);
});

test('the next downloaded chapter follows the end of a chapter', async ({ page }) => {
  await downloadChapter(page, 113, 'Al-Falaq');
  await downloadChapter(page, 112, 'Al-Ikhlas');
  await getButton(page, 'Play Al-Ikhlas').tap();
  await dragSeekBar(page, 1);

  await expect(getButton(page, /^Now playing: Al-Falaq/)).toBeVisible();
  await expectPositionToAdvance(page);
});

test('tapping the mini-player opens the playing verse', async ({ page }) => {
  await page.goto('/read/en/36/40');
  await playFromVerse(page, '36:40');
  await getButton(page, 'Stream').tap();
  await expect(getButton(page, /Verse 4\d of 83/)).toBeVisible();
  await getButton(page, 'Pause').tap();
  await getButton(page, 'Back').tap();
  await getButton(page, /^Now playing/).tap();

  await expect(page.getByRole('article', { name: /, playing$/ })).toBeInViewport();
});

test('mobile data asks first, and the download can wait for Wi-Fi', async ({ page }) => {
  await page.goto('/read/en/112/1');
  await expect(getButton(page, 'Download Al-Ikhlas')).toBeVisible();
  await simulateMobileData(page, true);
  await getButton(page, 'Download Al-Ikhlas').tap();
  await getButton(page, 'Wait for Wi-Fi').tap();
  await expect(getButton(page, 'Download queued: Al-Ikhlas')).toBeVisible();
  await simulateMobileData(page, false);

  await expect(getButton(page, 'Downloaded: Al-Ikhlas')).toBeVisible();
});

test('the empty Downloads screen leads to the chapters', async ({ page }) => {
  await page.goto('/downloads');
  await getButton(page, 'Choose chapters').tap();

  await expect(getButton(page, 'Download Al-Fatihah')).toBeVisible();
});

test.describe('on a bad network', () => {
  test.use({ allowsNetworkErrors: true });

  const faultyTest = test.extend<{ server: AudioServer }>({
    async server({}, provide) {
      const server = await startAudioServer([
        { chapter: 36, content: createAudioBytes(5_000_000) },
      ]);
      await provide(server);
      await server.close();
    },
    apiUrl: ({ server }, provide) => provide(server.baseUrl),
  });

  faultyTest('a relaunch resumes a download from the bytes on disk', async ({ page, server }) => {
    server.setFault(36, { kind: 'stall', offset: 3_000_000 });
    await page.goto('/read/en/36/1');
    await getButton(page, 'Download Ya-Sin').tap();
    await expect(getButton(page, 'Downloading, 60%: Ya-Sin')).toBeVisible();
    await page.goto('/downloads');
    await expect(page.getByText('3.0 of 5.0 MB')).toBeVisible();
    server.setFault(36, null);

    await expect(getButton(page, 'Play Ya-Sin, 5.0 MB')).toBeVisible();
    expect(server.requests.filter(({ range }) => range?.startsWith('bytes=0-'))).toHaveLength(1);
  });

  faultyTest('a failed download is retried from the Downloads screen', async ({ page, server }) => {
    server.setFault(36, { kind: 'drop', offset: 3_000_000 });
    await page.goto('/read/en/36/1');
    await getButton(page, 'Download Ya-Sin').tap();
    await expect(page.getByRole('alert')).toContainText('Couldn’t download Ya-Sin');
    server.setFault(36, null);
    await page.goto('/downloads');
    await getButton(page, /Tap to retry/).tap();

    await expect(getButton(page, 'Play Ya-Sin, 5.0 MB')).toBeVisible();
  });

  faultyTest('a file that is not audio gets its own message', async ({ page, server }) => {
    server.setChapter({ chapter: 36, content: Buffer.alloc(1000) });
    await downloadChapter(page, 36, 'Ya-Sin');
    await getButton(page, 'Play Ya-Sin').tap();

    await expect(page.getByRole('alert')).toContainText('The audio for Ya-Sin can’t be played.');
  });
});
