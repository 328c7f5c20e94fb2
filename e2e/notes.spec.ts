import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';

const getField = (page: Page) => page.getByRole('textbox', { name: 'Note', exact: true });
const getButton = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const getRow = (page: Page) => page.getByRole('button', { name: /^Al-Baqarah 2:255,/ });

async function addNoteFromReader(page: Page, text: string) {
  await page.goto('/read/en/2/255');
  await getButton(page, 'Actions for verse 2:255').tap();
  await getButton(page, 'Add note').tap();
  await getField(page).fill(text);
}

test('acceptance check 3: a note survives a relaunch, and saving it blank deletes it', async ({
  page,
}) => {
  await addNoteFromReader(page, 'review');
  await getButton(page, 'Save').tap();
  await expect(page).toHaveURL('/read/en/2/255');

  await page.reload();
  await getButton(page, 'Back').tap();
  await getButton(page, 'Notes').tap();
  await expect(getRow(page)).toContainText('review');

  await getRow(page).tap();
  await getField(page).clear();
  await getButton(page, 'Save').tap();
  await getButton(page, 'Delete note').tap();
  await expect(page.getByText('No notes yet.')).toBeVisible();
});

test('a draft survives termination and is listed in Notes', async ({ page }) => {
  await addNoteFromReader(page, 'half a thought');
  await expect(page.getByText('Draft saved')).toBeVisible();

  await page.goto('/notes');

  await expect(getRow(page)).toContainText('Draft');
  await getRow(page).tap();
  await expect(getField(page)).toHaveValue('half a thought');
});

test('Back keeps the text as a draft', async ({ page }) => {
  await addNoteFromReader(page, 'half a thought');

  await page.goBack();
  await getButton(page, 'Actions for verse 2:255').tap();
  await getButton(page, 'Add note').tap();

  await expect(getField(page)).toHaveValue('half a thought');
});

test('typing in the middle of a note keeps the caret there', async ({ page }) => {
  await page.goto('/notes/2/255');
  await getField(page).fill('ad');

  await page.keyboard.press('ArrowLeft');
  await page.keyboard.type('bc');

  await expect(getField(page)).toHaveValue('abcd');
});
