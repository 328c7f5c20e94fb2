import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { findLayoutDefects, getMushafPage, goToPage, typePageNumber } from './support/mushaf';
import { dragTouch, longPress } from './support/touch';

/** The opening pages, chapter boundaries, and the narrowest (145) and widest (570) lines. */
const SAMPLE_PAGES = [2, 3, 50, 76, 77, 145, 187, 570, 602, 604];

async function openMushaf(page: Page, pageNumber: number): Promise<void> {
  await page.goto(`/mushaf/${pageNumber}`);
  await expect(getMushafPage(page, pageNumber).getByTestId('mushaf-line').first()).toBeVisible();
}

async function chooseSize(page: Page, size: string): Promise<void> {
  await page.getByRole('button', { name: 'Display' }).tap();
  await page.getByRole('radio', { name: size }).tap();
  await expect(page.getByRole('radio', { name: size })).toBeChecked();
}

test('acceptance check 4: the bookmark icon adds and removes page 50', async ({ page }) => {
  await openMushaf(page, 50);
  await page.getByRole('button', { name: 'Bookmark page' }).tap();
  await page.getByRole('button', { name: 'Back' }).tap();
  await page.getByRole('tab', { name: 'Bookmarks' }).tap();
  await page.getByRole('tab', { name: 'Pages' }).tap();
  const entry = page.getByRole('button', { name: /^Page 50(?!.*Go to page)/ });
  await expect(entry).toHaveCount(1);

  await entry.tap();
  await page.getByRole('button', { name: 'Remove page bookmark' }).tap();
  await page.getByRole('button', { name: 'Back' }).tap();

  await expect(page.getByRole('tab', { name: 'Pages' })).toBeVisible();
  await expect(entry).toHaveCount(0);
});

test('a swipe to the right turns to the next page', async ({ page }) => {
  await openMushaf(page, 50);

  await dragTouch(page, { x: 80, y: 400 }, { x: 300, y: 400 });

  await expect(page.getByRole('heading', { name: 'Page 51' })).toBeVisible();
  await expect(getMushafPage(page, 51)).toBeInViewport({ ratio: 1 });
});

test('Continue reading restores the page after a reload', async ({ page }) => {
  await openMushaf(page, 1);
  await typePageNumber(page, '۲۹۳');
  await page.getByRole('button', { name: 'Go', exact: true }).tap();
  await page.getByRole('button', { name: 'Back' }).tap();
  const continueReading = page.getByRole('button', { name: /^Continue reading.*Page 293/ });
  await expect(continueReading).toBeVisible();

  await page.reload();
  await continueReading.tap();

  await expect(getMushafPage(page, 293)).toBeVisible();
});

test('a long press highlights a verse and opens its actions', async ({ page }) => {
  await openMushaf(page, 42);

  await longPress(page.getByTestId('mushaf-verse-2:255').nth(1));

  await expect(page.getByRole('dialog', { name: 'Actions for Al-Baqarah 2:255' })).toBeVisible();
  await expect(page.getByTestId('mushaf-highlight-2:255').first()).toBeVisible();
});

test('Large draws the same page at exactly 34 points, wrapped without defects', async ({
  page,
}) => {
  await openMushaf(page, 50);

  await chooseSize(page, 'Large');

  await expect(getMushafPage(page, 50).getByText('١', { exact: true })).toHaveCSS(
    'font-size',
    '34px',
  );
  expect(await findLayoutDefects(page, 50)).toEqual([]);
});

test('a wrapped page scrolls to a linked verse', async ({ page }) => {
  await openMushaf(page, 50);
  await chooseSize(page, 'Large');

  await page.goto('/mushaf/50?verse=3:9');

  await expect(page.getByTestId('mushaf-highlight-3:9').first()).toBeInViewport();
});

for (const viewport of [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 430, height: 932 },
]) {
  test(`sample pages have no wrapped, clipped or overlapping line at ${viewport.width} dp`, async ({
    page,
  }) => {
    await page.setViewportSize(viewport);
    await openMushaf(page, 1);
    const defects = await findLayoutDefects(page, 1);

    for (const pageNumber of SAMPLE_PAGES) {
      await goToPage(page, pageNumber);
      defects.push(...(await findLayoutDefects(page, pageNumber)));
    }

    expect(defects).toEqual([]);
  });
}
