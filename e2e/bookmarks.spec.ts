import type { Locator, Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { seedDatabase, writeVerseBookmark } from './support/seedDatabase';
import { dragTouch, longPress, type Point } from './support/touch';

/** Opens Bookmarks with verses 2:1 to 2:`count`, listed in that order. */
async function openBookmarks(page: Page, count: number) {
  await seedDatabase(page, async (database) => {
    for (let number = 1; number <= count; number++) {
      const verseId = `2:${number}`;
      const createdAt = new Date(2020, 0, 31 - number).getTime();
      await writeVerseBookmark(database, verseId, 'en', createdAt);
    }
  });
  await page.goto('/bookmarks');
}

function getRow(page: Page, verseId: string) {
  return page.getByRole('button', { name: new RegExp(`^Al-Baqarah ${verseId},`) });
}

async function getRightEnd(row: Locator): Promise<Point> {
  await row.tap({ trial: true });
  const box = await row.boundingBox();
  return { x: box.x + box.width - 30, y: box.y + box.height / 2 };
}

test.describe('offline', () => {
  test.use({ allowsNetworkErrors: true });

  test('acceptance check 1: Bookmarks and Notes are empty, with hints, offline', async ({
    page,
    context,
  }) => {
    await page.goto('/');
    await page.getByRole('tab', { name: 'Home' }).waitFor();
    await context.setOffline(true);

    await page.getByRole('tab', { name: 'Bookmarks' }).tap();
    await expect(page.getByText('No bookmarks yet. Long-press a verse to add one.')).toBeVisible();

    await page.getByRole('tab', { name: 'Home' }).tap();
    await page.getByRole('button', { name: 'Notes' }).tap();
    await expect(page.getByText('No notes yet.')).toBeVisible();
  });
});

test('acceptance check 2: a bookmarked verse is listed once and opens', async ({ page }) => {
  const verse = page.getByRole('article', { name: 'Verse 2:152' });
  await page.goto('/read/en/2/152');

  await longPress(verse);
  await page.getByRole('button', { name: 'Bookmark', exact: true }).tap();
  await page.getByRole('button', { name: 'Back', exact: true }).tap();
  await page.getByRole('tab', { name: 'Bookmarks' }).tap();

  await expect(getRow(page, '2:152')).toHaveCount(1);
  await getRow(page, '2:152').tap();
  await expect(verse).toBeInViewport();
});

test('Undo returns a swiped entry to its position, with its date', async ({ page }) => {
  await openBookmarks(page, 3);
  const row = getRow(page, '2:2');
  const start = await getRightEnd(row);

  await dragTouch(page, start, { x: start.x - 200, y: start.y });
  await expect(row).toBeHidden();
  // Chromium drops a tap that closely follows a fast drag.
  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(row).toContainText('29 Jan 2020');
  await expect.poll(() => getRightEnd(row)).toEqual(start);
});

test('a vertical drag scrolls the list', async ({ page }) => {
  await openBookmarks(page, 20);
  const start = await getRightEnd(getRow(page, '2:4'));

  await dragTouch(page, start, { x: start.x - 20, y: start.y - 300 });

  await expect(getRow(page, '2:1')).not.toBeInViewport();
});

test('a swipe with a mouse deletes the entry without opening it', async ({ page }) => {
  await openBookmarks(page, 3);
  const start = await getRightEnd(getRow(page, '2:2'));

  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(start.x - 200, start.y, { steps: 8 });
  await page.mouse.up();

  await expect(page.getByText('Bookmark removed')).toBeVisible();
  await expect(page).toHaveURL('/bookmarks');
});
