import type { Page } from '@playwright/test';

import { readHapticCount } from './support/device';
import { expect, test } from './support/fixtures';
import {
  chooseDisplayOption,
  closeSheet,
  dragRail,
  expectAtTop,
  getBox,
  getVerseCard,
  scrollToTop,
  waitForSavedPosition,
} from './support/reader';
import { longPress, startTouch } from './support/touch';

const FINE_MODE_X = 120;
const FINE_STEP_HEIGHT = 12;

function getArabicText(page: Page, verseId: string) {
  return getVerseCard(page, verseId).getByLabel(/^[\u0600-\u06ff]/);
}

async function goToVerse(page: Page, query: string) {
  await page.getByRole('button', { name: /Go to chapter or verse/ }).tap();
  await page.getByLabel('Verse, chapter or juz').fill(query);
  await page.keyboard.press('Enter');
  await expect(page.getByRole('dialog')).toBeHidden();
}

test.describe('offline', () => {
  test.use({ allowsNetworkErrors: true });

  test('acceptance check 1: chapter 1 shows 7 verses in Arabic and English', async ({
    page,
    context,
  }) => {
    await page.goto('/');
    const tile = page.getByRole('button', { name: 'English Translation', exact: true });
    await tile.waitFor();
    await context.setOffline(true);

    await tile.tap();
    await page.getByRole('button', { name: /^Al-Fatihah/ }).tap();

    for (const number of [1, 2, 3, 4, 5, 6, 7]) {
      const card = getVerseCard(page, `1:${number}`);
      await scrollToTop(card);
      await expect(getArabicText(page, `1:${number}`)).toHaveText(/[\u0600-\u06ff]/);
      await expect(card).toContainText(/Allah|Merciful|Day|worship|path/);
    }
    await expect(page.getByText('End of Al-Fatihah')).toBeVisible();
  });
});

test('acceptance check 5: the Arabic grows to the large size without a restart', async ({
  page,
}) => {
  await page.goto('/read/en/2/153');
  await expect(getArabicText(page, '2:153')).toHaveCSS('font-size', '28px');

  await chooseDisplayOption(page, 'Arabic size', 'Large');

  await expect(getArabicText(page, '2:153')).toHaveCSS('font-size', '34px');
});

test('acceptance check 6: Roman Urdu appears in Urdu mode and not in English mode', async ({
  page,
}) => {
  await page.goto('/read/ur/112/1');
  await getVerseCard(page, '112:1').waitFor();
  const verses = (await page.evaluate(() =>
    window.previewQuery?.('SELECT id, roman_urdu AS text FROM verses WHERE chapter = 112', []),
  )) as { id: string; text: string }[];
  const lines = verses.map(({ id, text }) => getVerseCard(page, id).getByText(text));
  await expect(lines[0]).toBeHidden();

  await page.getByRole('button', { name: 'Display' }).tap();
  await page.getByRole('switch', { name: 'Roman Urdu' }).tap();
  await closeSheet(page);

  for (const line of lines) await scrollToTop(line);

  await chooseDisplayOption(page, 'Section', 'English Translation');
  await expect(getVerseCard(page, '112:4')).toContainText('equivalent');
  for (const line of lines) await expect(line).toBeHidden();
});

test('acceptance check 7: dragging the rail to "2:100" scrolls to that verse', async ({ page }) => {
  await page.goto('/read/en/1/1');
  const label = page.getByTestId('rail-reference');

  const { touch, point } = await dragRail(page, 0.02);
  await expect(label).toHaveValue(/^2:1\d\d$/);
  await touch.moveTo({ x: FINE_MODE_X, y: point.y });
  await expect(page.getByTestId('rail-hint')).toHaveValue('Going verse by verse');
  const verseNumber = Number((await label.inputValue()).slice('2:'.length));
  await touch.moveTo({ x: FINE_MODE_X, y: point.y + (100 - verseNumber) * FINE_STEP_HEIGHT });
  await expect(label).toHaveValue('2:100');
  await touch.release();

  await expectAtTop(getVerseCard(page, '2:100'));
});

test('the rail ticks when the drag crosses a chapter boundary', async ({ page }) => {
  await page.goto('/read/en/1/1');
  const { touch, point } = await dragRail(page, 0.06);
  await expect(page.getByTestId('rail-chapter')).toHaveValue(/Imran/);
  const tickCount = await readHapticCount(page);

  await touch.moveTo({ x: point.x, y: point.y - 25 });

  await expect(page.getByTestId('rail-chapter')).toHaveValue('Al-Baqarah');
  await expect.poll(() => readHapticCount(page)).toBe(tickCount + 1);
});

test('the toast after a jump returns to the previous verse', async ({ page }) => {
  await page.goto('/read/en/18/10');
  await (await dragRail(page, 0.7)).touch.release();

  // Chromium takes a tap that closely follows a fast drag as stopping a fling, and drops it.
  await page.getByRole('button', { name: 'Back to 18:10' }).click();

  await expectAtTop(getVerseCard(page, '18:10'));
});

test('Back leaves the Reader in one step after jumps', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: /^Start reading/ }).tap();
  await goToVerse(page, '2:255');
  await goToVerse(page, '36:12');
  await expect(page).toHaveURL('/read/en/36/12');

  await page.getByRole('button', { name: 'Back', exact: true }).tap();

  await expect(page.getByRole('button', { name: /^Continue reading.*36:12/ })).toBeVisible();
});

test('the last verse of the Quran reaches the top edge', async ({ page }) => {
  await page.goto('/read/en/114/6');
  await getVerseCard(page, '114:5').waitFor({ state: 'attached' });

  await expectAtTop(getVerseCard(page, '114:6'));
});

test('the text holds still while earlier verses are added above it', async ({ page }) => {
  await page.goto('/read/ur/2/283');

  await scrollToTop(getVerseCard(page, '2:282'));
  await getVerseCard(page, '2:280').waitFor({ state: 'attached' });

  await expectAtTop(getVerseCard(page, '2:282'));
});

test('the link above a chapter opens the previous one', async ({ page }) => {
  await page.goto('/read/en/112/1');

  await page.getByRole('button', { name: 'Previous chapter, Al-Masad' }).tap();

  await expectAtTop(page.getByRole('article', { name: 'Chapter 111' }));
});

test('the same verse stays on top after a size change', async ({ page }) => {
  await page.goto('/read/en/2/153');
  await getVerseCard(page, '2:152').waitFor({ state: 'attached' });
  await scrollToTop(getVerseCard(page, '2:155'));

  await chooseDisplayOption(page, 'Arabic size', 'Large');

  await expectAtTop(getVerseCard(page, '2:155'));
});

test('the same verse stays on top after a switch to commentary and on to Urdu', async ({
  page,
}) => {
  await page.goto('/read/en/7/120');

  await chooseDisplayOption(page, 'Section', 'English Tafseer');
  await chooseDisplayOption(page, 'Section', 'Urdu Translation');

  await expectAtTop(getVerseCard(page, '7:120'));
});

test('the same verse stays on top after a visit to another screen', async ({ page }) => {
  await page.goto('/read/en/2/153');
  await page.getByRole('button', { name: 'Actions for verse 2:154' }).tap();
  await page.getByRole('button', { name: 'Open commentary' }).tap();
  await expect(page.getByRole('button', { name: 'Copy commentary' }).first()).toBeVisible();

  await page.getByRole('button', { name: 'Back', exact: true }).tap();

  await expectAtTop(getVerseCard(page, '2:153'));
});

test('Continue reading restores the section and the verse scrolled to', async ({ page }) => {
  await page.goto('/read/ur/18/10');
  await getVerseCard(page, '18:9').waitFor({ state: 'attached' });
  await scrollToTop(getVerseCard(page, '18:12'));
  await waitForSavedPosition(page, { verse_id: '18:12', paragraph_index: null });

  await page.goto('/');
  await page.getByRole('button', { name: /^Continue reading/ }).tap();

  await expect(page.getByRole('button', { name: /Al-Kahf, Urdu Translation/ })).toBeVisible();
  await expectAtTop(getVerseCard(page, '18:12'));
});

test('a long press on a verse opens its actions', async ({ page }) => {
  await page.goto('/read/en/2/153');

  await longPress(getVerseCard(page, '2:153'));

  await expect(page.getByRole('dialog', { name: 'Actions for Al-Baqarah 2:153' })).toBeVisible();
});

test("a long press on a card's edge reaches it through the rail", async ({ page }) => {
  await page.goto('/read/en/2/153');
  const card = await getBox(getVerseCard(page, '2:154'));

  await startTouch(page, { x: card.x + 4, y: card.y + 40 });

  await expect(page.getByRole('dialog', { name: 'Actions for Al-Baqarah 2:154' })).toBeVisible();
});
