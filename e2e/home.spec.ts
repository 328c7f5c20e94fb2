import { waitForAnimations } from './support/animations';
import { expect, test } from './support/fixtures';

test('Go to verse opens a typed verse', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Go to verse' }).tap();

  await page.getByRole('textbox', { name: 'Verse, chapter or juz' }).fill('ayat ul kursi');
  await page.keyboard.press('Enter');

  await expect(page).toHaveURL('/read/en/2/255');
});

test('a tile, the filter and a row lead to that chapter in that section', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Urdu Translation' }).tap();

  await page.getByRole('textbox', { name: 'Filter by name or number' }).fill('rehman');
  await page.getByRole('button', { name: /^Ar-Rahman/ }).tap();

  await expect(page).toHaveURL('/read/ur/55/1');
});

test('a second tile replaces the section chosen in the chapter list', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Urdu Translation' }).tap();
  await page.getByRole('radio', { name: 'English Tafseer' }).tap();
  await page.getByRole('tab', { name: 'Home' }).tap();

  await page.getByRole('button', { name: 'Urdu Translation' }).tap();

  await expect(page.getByRole('radio', { name: 'Urdu', exact: true })).toBeChecked();
});

test('a setting survives a relaunch', async ({ page }) => {
  const romanUrduSwitch = page.getByRole('switch', { name: 'Roman Urdu' });
  await page.goto('/settings');
  await romanUrduSwitch.tap();
  await expect(romanUrduSwitch).toBeChecked();

  await page.reload();

  await expect(romanUrduSwitch).toBeChecked();
});

test('an unknown link offers the way to Home', async ({ page }) => {
  await page.goto('/no/such/screen');

  await page.getByRole('button', { name: 'Go to Home' }).tap();

  await expect(page.getByRole('button', { name: /^Start reading/ })).toBeVisible();
});

test('the chapter picker opens at the current chapter', async ({ page }) => {
  await page.goto('/read/en/36/1');

  await page.getByRole('button', { name: /^Ya-Sin, English Translation/ }).tap();

  await expect(page.getByRole('dialog').getByRole('button', { name: /^Ya-Sin/ })).toBeInViewport();
});

test("a sheet's field keeps the focus when its list scrolls without a drag", async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Go to verse' }).tap();
  const field = page.getByRole('textbox', { name: 'Verse, chapter or juz' });
  const rows = page.getByRole('dialog').getByRole('button');
  await field.tap();

  await rows.last().evaluate((row) => row.scrollIntoView());
  await expect(rows.filter({ hasText: 'Al-Fatihah' })).not.toBeInViewport();
  await waitForAnimations(page);

  await expect(field).toBeFocused();
});
