import { expect, type Locator, type Page } from '@playwright/test';

import { startTouch, type Point, type Touch } from './touch';

export const LANDING_TOLERANCE = 2;

export function getVerseCard(page: Page, verseId: string): Locator {
  return page.getByRole('article', { name: `Verse ${verseId}`, exact: true });
}

/** The topmost Reader's list. Those of covered screens are still in the document. */
export function getList(page: Page): Locator {
  return page.getByTestId('reader-list').filter({ visible: true });
}

export async function getBox(locator: Locator): Promise<Point & { width: number; height: number }> {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} has no bounding box`);
  return box;
}

/** Waits until the element's top edge is within `tolerance` dp of the list's. */
export async function expectAtTop(row: Locator, tolerance = LANDING_TOLERANCE): Promise<void> {
  await expect(async () => {
    const distance = (await getBox(row)).y - (await getBox(getList(row.page()))).y;
    expect(Math.abs(distance)).toBeLessThanOrEqual(tolerance);
  }).toPass();
}

/** Scrolls the list until the element's top edge is at the list's. */
export async function scrollToTop(row: Locator): Promise<void> {
  await expect(async () => {
    await row.evaluate((element) => element.scrollIntoView({ block: 'start' }));
    await expect(row).toBeInViewport();
  }).toPass();
}

/** Starts a drag on the rail and moves it to `fraction` of the rail's height. */
export async function dragRail(
  page: Page,
  fraction: number,
): Promise<{ touch: Touch; point: Point }> {
  const rail = await getBox(page.getByRole('slider', { name: /^Jump to/ }));
  const point = { x: rail.x + 10, y: rail.y + rail.height * fraction };
  const touch = await startTouch(page, { x: point.x, y: point.y + (fraction < 0.5 ? 40 : -40) });
  await touch.moveTo(point, 2);
  // The label changes in the frame after the one that delivers the last move.
  await page.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
  );
  return { touch, point };
}

export async function chooseDisplayOption(page: Page, group: string, name: string): Promise<void> {
  await page.getByRole('button', { name: 'Display' }).tap();
  await page.getByRole('radiogroup', { name: group }).getByRole('radio', { name }).tap();
  await closeSheet(page);
}

export async function closeSheet(page: Page): Promise<void> {
  await page
    .getByRole('button', { name: 'Close', exact: true })
    .tap({ position: { x: 10, y: 10 } });
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Waits until the app has stored the position, as it must have before it is terminated. */
export async function waitForSavedPosition(
  page: Page,
  expected: { verse_id: string; paragraph_index: number | null },
): Promise<void> {
  const sql = 'SELECT verse_id, paragraph_index FROM last_position';
  await expect
    .poll(() => page.evaluate((query) => window.previewQuery?.(query, []), sql))
    .toEqual([expected]);
}
