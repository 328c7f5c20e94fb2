import type { Page } from '@playwright/test';

import { readSharedTexts } from './support/device';
import { expect, skipWithoutRealContent, test } from './support/fixtures';
import {
  chooseDisplayOption,
  dragRail,
  expectAtTop,
  getList,
  scrollToTop,
  waitForSavedPosition,
} from './support/reader';

/** A paragraph's text begins this far, at most, below the top edge of its row. */
const PARAGRAPH_INSET = 20;

async function readParagraphs(page: Page, blockId: string) {
  await getList(page).waitFor();
  const rows = await page.evaluate(
    (id) =>
      window.previewQuery?.(
        'SELECT separator, text FROM tafseer_paragraphs WHERE block_id = ? ORDER BY paragraph_index',
        [id],
      ),
    blockId,
  );
  return rows as { separator: string; text: string }[];
}

function readClipboard(page: Page) {
  return page.evaluate(() => navigator.clipboard.readText());
}

test('acceptance check 12: Copy puts the full block on the clipboard', async ({ page }) => {
  await page.goto('/read/tafseerEn/94/1');
  const paragraphs = await readParagraphs(page, 'en:94:1');

  await page.getByRole('button', { name: 'Copy commentary' }).first().tap();

  await expect(page.getByRole('alert')).toHaveText('Copied');
  const blockText = paragraphs.map(({ separator, text }) => separator + text).join('');
  expect(await readClipboard(page)).toContain(blockText.trim());
});

test('the rail maps onto blocks', async ({ page }) => {
  await page.goto('/read/tafseerEn/1/1');
  const { touch } = await dragRail(page, 0.05);
  const label = page.getByTestId('rail-reference');
  await expect(label).toHaveValue(/^[2-9]:/);
  const verseRange = (await label.inputValue()).split(':')[1];

  await touch.release();

  await expectAtTop(page.getByRole('toolbar', { name: new RegExp(`^Verses? ${verseRange}$`) }));
});

test.describe('on the real commentary', () => {
  test.beforeEach(skipWithoutRealContent);

  test("a block's Share stays reachable while its text scrolls", async ({ page }) => {
    await page.goto('/read/tafseerEn/17/1?paragraph=60');

    await page.getByRole('button', { name: 'Share commentary' }).tap();

    await expect
      .poll(() => readSharedTexts(page))
      .toEqual([expect.stringMatching(/\n\(Tafseer Ibn Kathir, Al-Isra 17:1\)$/)]);
  });

  for (const [description, chapter, number] of [
    ['a verse inside a block', 7, 143],
    ["a block's first verse", 7, 103],
    ["a chapter's first verse", 59, 1],
  ] as const) {
    test(`Open commentary in Urdu opens ${description} at its label`, async ({ page }) => {
      await page.goto(`/read/ur/${chapter}/${number}`);

      const name = `Actions for verse ${chapter}:${number}`;
      await page.getByRole('button', { name, exact: true }).tap();
      await page.getByRole('button', { name: 'Open commentary' }).tap();

      const label = page.getByRole('heading', { name: `Verse ${number}`, exact: true });
      await expectAtTop(label, PARAGRAPH_INSET);
    });
  }

  test('Open commentary inside a block finds a label that is in the next one', async ({ page }) => {
    await page.goto('/read/tafseerUr/32/15');

    await page.getByRole('link', { name: 'Actions for verse 32:17' }).tap();
    await page.getByRole('button', { name: 'Open commentary' }).tap();

    await expectAtTop(page.getByRole('heading', { name: 'Verse 17' }), PARAGRAPH_INSET);
  });

  test('Select passage copies the paragraphs between two taps', async ({ page }) => {
    await page.goto('/read/tafseerEn/94/1?paragraph=4');
    await page.getByRole('button', { name: 'Select passage' }).last().tap();

    await page.getByRole('checkbox', { name: 'Allah says,', exact: true }).first().tap();
    await page.getByRole('checkbox', { name: /^\(Have We not opened/ }).tap();
    await page.getByRole('button', { name: 'Copy passage' }).tap();

    await expect(page.getByRole('alert')).toHaveText('Copied');
    expect(await readClipboard(page)).toMatch(
      /^Allah says,\n+.+\n+\(Have We not opened.+\n\(Tafseer Ibn Kathir, Ash-Sharh 94:1–8\)$/,
    );
  });

  test('Continue reading restores the paragraph scrolled to', async ({ page }) => {
    await page.goto('/read/tafseerEn/94/1?paragraph=4');
    const heading = page.getByRole('heading', { name: /^A Discussion of Allah's Favor/ });
    await page.getByText(/^\(1\. Have We not/).waitFor({ state: 'attached' });
    await scrollToTop(heading);
    await waitForSavedPosition(page, { verse_id: '94:1', paragraph_index: 11 });

    await page.goto('/');
    await page.getByRole('button', { name: /^Continue reading/ }).tap();

    await expectAtTop(heading, PARAGRAPH_INSET);
  });

  test('the same paragraph stays on top after a size change', async ({ page }) => {
    await page.goto('/read/tafseerEn/94/1?paragraph=11');

    await chooseDisplayOption(page, 'Text size', 'Large');

    await expectAtTop(page.getByRole('heading', { name: /^A Discussion/ }), PARAGRAPH_INSET);
  });
});
