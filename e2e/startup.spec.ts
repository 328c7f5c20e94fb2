import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';

function getHomeTile(page: Page) {
  return page.getByRole('button', { name: 'English Translation', exact: true });
}

test('a warm start does not read the bundled content', async ({ context, page }) => {
  await page.goto('/');
  await expect(getHomeTile(page)).toBeVisible();
  const methods: string[] = [];
  context.on('request', (request) => {
    if (request.url().endsWith('/content.db')) methods.push(request.method());
  });

  await page.reload();
  await expect(getHomeTile(page)).toBeVisible();

  expect(methods).toEqual(['HEAD']);
});

test('a content update keeps the settings', async ({ context, page }) => {
  await page.goto('/settings');
  await page.getByRole('radio', { name: 'Dark' }).tap();
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
  await context.route('**/content.db', (route) =>
    route.request().method() === 'HEAD'
      ? route.fulfill({ headers: { ETag: '"newer"' } })
      : route.continue(),
  );

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Getting ready' })).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

test('a second tab waits until the first closes', async ({ context, page }) => {
  await page.goto('/');
  await expect(getHomeTile(page)).toBeVisible();
  const secondPage = await context.newPage();
  await secondPage.goto('/');
  await expect(secondPage.getByRole('status')).toContainText('open in another tab');

  await page.close();

  await expect(getHomeTile(secondPage)).toBeVisible();
});

test.describe('when the installation fails', () => {
  test.use({ allowsNetworkErrors: true });

  test('Try again starts the app', async ({ context, page }) => {
    await context.route('**/content.db', (route) => route.abort(), { times: 1 });
    await page.goto('/');
    await expect(page.getByRole('heading', { name: 'Rehal could not start' })).toBeVisible();

    await page.getByRole('button', { name: 'Try again' }).tap();

    await expect(getHomeTile(page)).toBeVisible();
  });
});
