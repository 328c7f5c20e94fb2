import { expect, type Page } from '@playwright/test';

import { upsertBookmark } from '@/data/bookmarks';
import { upsertNote, upsertNoteDraft } from '@/data/notes';

import { dragRail, getList } from './reader';
import { seedDatabase, writeVerseBookmark } from './seedDatabase';

const DAY_MS = 24 * 60 * 60 * 1000;

async function tapControl(
  page: Page,
  role: 'button' | 'radio' | 'switch' | 'tab',
  name: string | RegExp,
): Promise<void> {
  await page.getByRole(role, { name, exact: true }).filter({ visible: true }).first().tap();
}

async function openPath(page: Page, path: string, expectedText: string | RegExp): Promise<void> {
  await page.goto(path);
  await page.getByText(expectedText).filter({ visible: true }).first().waitFor();
}

async function openReader(page: Page, path: string): Promise<void> {
  await page.goto(`/read/${path}`);
  await getList(page)
    .getByText(/[\u0600-\u06ff]/)
    .first()
    .waitFor();
}

async function openMushaf(page: Page, pageNumber: number): Promise<void> {
  await page.goto(`/mushaf/${pageNumber}`);
  await page.getByTestId('mushaf-line').first().waitFor();
}

async function openSheet(page: Page, buttonName: string | RegExp): Promise<void> {
  await tapControl(page, 'button', buttonName);
  await expect(page.getByRole('dialog').getByRole('heading').first()).toBeInViewport();
}

async function submitSearch(page: Page, query: string, expectedText: RegExp): Promise<void> {
  await page.getByRole('textbox', { name: 'Search the Quran' }).fill(query);
  await page.getByText(expectedText).first().waitFor();
}

async function downloadChapter(page: Page, path: string, name: string): Promise<void> {
  await openReader(page, path);
  await tapControl(page, 'button', `Download ${name}`);
  await page.getByRole('button', { name: `Downloaded: ${name}` }).waitFor();
}

async function playChapter(page: Page): Promise<void> {
  await downloadChapter(page, 'en/36/1', 'Ya-Sin');
  await tapControl(page, 'button', 'Actions for verse 36:1');
  await tapControl(page, 'button', 'Play from here');
  await page.getByRole('button', { name: /^Now playing/ }).waitFor();
  await expect(page.getByRole('alert')).toBeHidden();
}

function seedUserRecords(page: Page): Promise<void> {
  return seedDatabase(page, async (database) => {
    for (const [index, verseId] of ['2:152', '94:6', '55:13', '2:282'].entries()) {
      const createdAt = Date.now() - index * index * DAY_MS;
      const section = index === 2 ? 'ur' : 'en';
      await writeVerseBookmark(database, verseId, section, createdAt);
    }
    const updatedAt = Date.now();
    await upsertBookmark(database, { kind: 'page', id: '50', page: 50, createdAt: updatedAt });
    await upsertNote(database, {
      id: '1',
      verseId: '94:6',
      updatedAt,
      body: 'Compare the commentary on verses 5 and 6, and memorise both before Friday.',
    });
    await upsertNote(database, {
      id: '2',
      verseId: '2:152',
      updatedAt: updatedAt - DAY_MS,
      body: 'اس آیت کی تفسیر دوبارہ پڑھنی ہے',
    });
    await upsertNoteDraft(database, {
      verseId: '18:10',
      updatedAt: updatedAt - 9 * DAY_MS,
      body: 'Ask about this in the next class',
    });
  });
}

/** How to reach each screen and state from a fresh install, for screenshots and accessibility. */
export const SCREEN_STATES: Record<string, (page: Page) => Promise<void>> = {
  'home-first-launch': (page) => openPath(page, '/', 'Start reading'),
  async home(page) {
    await openReader(page, 'en/2/255');
    await tapControl(page, 'button', 'Back');
    await page.getByText('Continue reading').waitFor();
  },
  chapters: (page) => openPath(page, '/chapters', 'Al-Fatihah'),
  async 'chapters-no-match'(page) {
    await page.goto('/chapters');
    await page.getByRole('textbox').fill('200');
  },
  async 'chapters-playing'(page) {
    await playChapter(page);
    await tapControl(page, 'button', 'Back');
    await tapControl(page, 'tab', 'Chapters');
  },
  async 'go-to-verse'(page) {
    await openReader(page, 'en/36/1');
    await openSheet(page, /^Ya-Sin, English Translation/);
  },
  'reader-english': (page) => openReader(page, 'en/2/152'),
  async 'reader-urdu'(page) {
    await seedUserRecords(page);
    await page.goto('/settings');
    await tapControl(page, 'switch', 'Roman Urdu');
    await page.getByRole('switch', { name: 'Roman Urdu', checked: true }).waitFor();
    await openReader(page, 'ur/2/152');
  },
  'reader-chapter-end': (page) => openReader(page, 'en/103/3'),
  'reader-playing': playChapter,
  async 'reader-rail'(page) {
    await openReader(page, 'en/2/152');
    await dragRail(page, 0.2);
  },
  async 'reader-display'(page) {
    await openReader(page, 'ur/1/1');
    await openSheet(page, 'Display');
  },
  async 'verse-actions'(page) {
    await openReader(page, 'en/2/153');
    await openSheet(page, 'Actions for verse 2:153');
  },
  async 'listen-prompt'(page) {
    await openReader(page, 'en/36/1');
    await openSheet(page, 'Play Ya-Sin');
  },
  'tafseer-english': (page) => openReader(page, 'tafseerEn/94/1?paragraph=4'),
  'tafseer-urdu': (page) => openReader(page, 'tafseerUr/112/2'),
  async 'tafseer-passage'(page) {
    await openReader(page, 'tafseerEn/94/1');
    await tapControl(page, 'button', 'Select passage');
  },
  mushaf: (page) => openMushaf(page, 50),
  'mushaf-opening': (page) => openMushaf(page, 1),
  async 'mushaf-display'(page) {
    await openMushaf(page, 604);
    await openSheet(page, 'Display');
    await tapControl(page, 'radio', 'Large');
  },
  async 'mushaf-go-to-page'(page) {
    await openMushaf(page, 50);
    await openSheet(page, /Go to page$/);
  },
  'bookmarks-empty': (page) => openPath(page, '/bookmarks', 'No bookmarks yet'),
  async bookmarks(page) {
    await seedUserRecords(page);
    await openPath(page, '/bookmarks', '2:152');
  },
  async 'bookmarks-pages'(page) {
    await seedUserRecords(page);
    await page.goto('/bookmarks');
    await tapControl(page, 'tab', 'Pages');
  },
  'notes-empty': (page) => openPath(page, '/notes', 'No notes yet'),
  async notes(page) {
    await seedUserRecords(page);
    await openPath(page, '/notes', '94:6');
  },
  async 'note-editor'(page) {
    await seedUserRecords(page);
    await openPath(page, '/notes/94/6', '5,000');
  },
  async 'note-deletion'(page) {
    await seedUserRecords(page);
    await page.goto('/notes/2/152');
    await openSheet(page, 'Delete');
  },
  'search-examples': (page) => openPath(page, '/search', 'Try a search'),
  async search(page) {
    await page.goto('/search');
    await submitSearch(page, 'mercy', /\d results/);
  },
  async 'search-phonetic'(page) {
    await page.goto('/search');
    await tapControl(page, 'switch', 'Phonetic');
    await submitSearch(page, 'bismillah', /\d results/);
  },
  async 'search-offline'(page) {
    await openPath(page, '/search', 'Try a search');
    await page.context().setOffline(true);
    await submitSearch(page, 'رحمت', /Offline results/);
  },
  async 'search-no-matches'(page) {
    await page.goto('/search');
    await submitSearch(page, 'qzxwvk', /No matches/);
  },
  'downloads-empty': (page) => openPath(page, '/downloads', 'No downloads yet'),
  async downloads(page) {
    await downloadChapter(page, 'en/1/1', 'Al-Fatihah');
    await playChapter(page);
    await tapControl(page, 'button', 'Back');
    await tapControl(page, 'button', 'Downloads');
  },
  settings: (page) => openPath(page, '/settings', 'Arabic size'),
  about: (page) => openPath(page, '/about', 'Your data'),
  'not-found': (page) => openPath(page, '/read/en/2/300', 'Not found'),
  async 'startup-error'(page) {
    await page.context().route('**/content.db', (route) => route.abort());
    await openPath(page, '/', 'Rehal could not start');
  },
};
