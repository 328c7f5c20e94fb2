import type { Page } from '@playwright/test';

/** Call it after the app has loaded. A reload returns to Wi-Fi. */
export async function simulateMobileData(page: Page, isOnMobileData: boolean): Promise<void> {
  await page.evaluate((value) => {
    window.previewIsOnMobileData = value;
    window.dispatchEvent(new Event('online'));
  }, isOnMobileData);
}

/** Sets the phone's text size, where 1 is the default. Call it before `goto`. */
export async function simulateFontScale(page: Page, fontScale: number): Promise<void> {
  await page.addInitScript(`window.previewFontScale = ${fontScale}`);
}

export function readSharedTexts(page: Page): Promise<string[]> {
  return page.evaluate(() => window.previewSharedTexts ?? []);
}

export function readHapticCount(page: Page): Promise<number> {
  return page.evaluate(() => window.previewHapticCount ?? 0);
}
