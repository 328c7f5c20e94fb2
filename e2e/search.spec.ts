import type { Locator, Page } from '@playwright/test';

import { readPreparedContent } from '../dev/preparedContent';
import { readSearchIndexVersion } from '../dev/search/contentDatabase';
import { startSearchServer, type SearchServer } from '../dev/search/searchServer';
import { expect, skipWithoutRealContent, test } from './support/fixtures';

const testWithStandIn = test.extend<{ searchServer: SearchServer }>({
  async searchServer({}, provide) {
    const searchIndexVersion = await readSearchIndexVersion(readPreparedContent().databasePath);
    const server = await startSearchServer({ searchIndexVersion, mode: 'fixed' });
    await provide(server);
    await server.close();
  },
  apiUrl: ({ searchServer }, provide) => provide(searchServer.baseUrl),
  allowsNetworkErrors: true,
});

const getField = (page: Page) => page.getByRole('textbox', { name: 'Search the Quran' });
const getList = (page: Page) => page.getByRole('region', { name: 'Search results' });
const getResult = (page: Page, name: RegExp) => getList(page).getByRole('button', { name });
const getOfflineLabel = (page: Page) => page.getByText('Offline results', { exact: true });

async function openSearch(page: Page, scope = 'All') {
  await page.goto('/search');
  await page.getByRole('radio', { name: scope, exact: true }).tap();
}

async function scrollUntilVisible(page: Page, result: Locator) {
  await getList(page).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 500);
    await expect(result).toBeAttached({ timeout: 200 });
  }).toPass({ intervals: [0] });
  await result.evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

test('acceptance check 9: "mercy" in English gives highlighted results that open their verse', async ({
  page,
}) => {
  await openSearch(page, 'English');
  await getField(page).fill('mercy');

  const result = getResult(page, /^Al-Baqarah 2:64,/);
  await expect(result.getByText('mercy', { exact: true })).toHaveCSS('font-weight', '600');
  await expect(getOfflineLabel(page)).toBeHidden();

  await result.tap();
  await expect(page).toHaveURL('/read/en/2/64');
  await expect(
    page.getByText(/^Then you turned away after that/).filter({ visible: true }),
  ).toBeInViewport();
});

test('acceptance check 10: "bismillah" with Phonetic on finds 1:1 first', async ({ page }) => {
  await openSearch(page);
  await page.getByRole('switch', { name: 'Phonetic' }).tap();
  await getField(page).fill('bismillah');

  await expect(getResult(page, /./).first()).toHaveAccessibleName(/^Al-Fatihah 1:1, Arabic/);
  await expect(getOfflineLabel(page)).toBeHidden();
});

test('acceptance check 11: an Urdu word gives offline results without a network', async ({
  page,
  context,
}) => {
  await openSearch(page, 'Urdu');
  await context.setOffline(true);
  await getField(page).fill('رحمت');

  await expect(getResult(page, /^Al-Baqarah 2:64, Urdu/)).toBeVisible();
  await expect(getOfflineLabel(page)).toBeVisible();
});

test('a misspelled word shows the results for its correction', async ({ page }) => {
  await openSearch(page, 'English');
  await getField(page).fill('elephnat');

  await expect(page.getByText('Showing results for elephant')).toBeVisible();
  await expect(getResult(page, /^Al-Fil 105:1,/)).toBeVisible();
});

test('a commentary result opens at its paragraph', async ({ page }) => {
  skipWithoutRealContent();
  await openSearch(page, 'English Tafseer');
  await getField(page).fill('Aryat Abrahah Yemen');
  await getResult(page, /^Al-Buruj 85:1–10,/).tap();

  await expect(page).toHaveURL(/\/read\/tafseerEn\/85\/1\?paragraph=[1-9]/);
  await expect(page.getByText(/Aryat and Abrahah/).filter({ visible: true })).toBeInViewport();
});

testWithStandIn('Back returns to the same scroll position, on a later page', async ({ page }) => {
  await openSearch(page);
  await getField(page).fill('mercy');
  const result = getResult(page, /^Al-Baqarah 2:30,/);
  await scrollUntilVisible(page, result);
  const expectedBox = await result.boundingBox();

  await result.tap();
  await expect(page).toHaveURL('/read/en/2/30');
  await page.getByRole('button', { name: 'Back' }).tap();

  await expect.poll(() => result.boundingBox()).toEqual(expectedBox);
  await expect(getField(page)).toHaveValue('mercy');
});

for (const mode of ['hang', '500'] as const) {
  testWithStandIn(
    `a server in mode ${mode} gives offline results`,
    async ({ page, searchServer }) => {
      searchServer.setMode(mode);
      await openSearch(page, 'English');
      await getField(page).fill('mercy');

      await expect(getResult(page, /^Al-Baqarah 2:64,/)).toBeVisible();
      await expect(getOfflineLabel(page)).toBeVisible();
      expect(searchServer.requests).toHaveLength(1);
    },
  );
}

testWithStandIn(
  'the list restarts offline when a later page fails',
  async ({ page, searchServer }) => {
    await openSearch(page, 'English');
    await getField(page).fill('mercy');
    await expect(page.getByText('45 results')).toBeVisible();

    searchServer.setMode('500');
    await getList(page).hover();
    await page.mouse.wheel(0, 5000);

    await expect(getOfflineLabel(page)).toBeVisible();
    await expect(getResult(page, /^Al-Baqarah 2:64,/)).toBeInViewport();
  },
);

test('the Phonetic suggestion ends above the tab bar on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openSearch(page);

  await getField(page).fill('qzxwvk');

  const buttonBox = await page.getByRole('button', { name: 'Turn on Phonetic' }).boundingBox();
  const tabBox = await page.getByRole('tab', { name: 'Search' }).boundingBox();
  expect(Number(buttonBox?.y) + Number(buttonBox?.height)).toBeLessThan(Number(tabBox?.y));
});
