import type { Locator, Page } from '@playwright/test';

interface Box {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

interface MeasuredWord {
  text: string;
  /** The word's advance width and line box. */
  box: Box;
  /** The bounds of the drawn glyphs, marks included. */
  ink: Box;
  /** The word's view, padding included, to which a phone clips it. */
  frame: Box;
  rowCount: number;
}

interface MeasuredPage {
  box: Box;
  isScrollable: boolean;
  lines: { box: Box; words: MeasuredWord[] }[];
}

const TOLERANCE = 0.5;

export function getMushafPage(page: Page, pageNumber: number): Locator {
  return page.getByRole('group', { name: `Page ${pageNumber}`, exact: true });
}

export async function typePageNumber(page: Page, text: string): Promise<void> {
  await page.getByRole('button', { name: /Go to page$/ }).tap();
  await page.getByLabel('Page number').fill(text);
}

export async function goToPage(page: Page, pageNumber: number): Promise<void> {
  await typePageNumber(page, String(pageNumber));
  await page.keyboard.press('Enter');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}

/** Waits for a page's lines and describes each wrapped, clipped or overlapping one. */
export async function findLayoutDefects(page: Page, pageNumber: number): Promise<string[]> {
  const handle = await page.waitForFunction(measurePage, pageNumber);
  const {
    box: pageBox,
    isScrollable,
    lines,
  } = JSON.parse(String(await handle.jsonValue())) as MeasuredPage;
  const defects: string[] = [];
  lines.forEach(({ box: lineBox, words }, lineIndex) => {
    const location = `page ${pageNumber}, text line ${lineIndex + 1}`;
    const previousBottom = lines[lineIndex - 1]?.box.bottom ?? -Infinity;
    if (lineBox.top < previousBottom - TOLERANCE) defects.push(`${location} overlaps the previous`);
    words.forEach(({ text, box, ink, frame, rowCount }, wordIndex) => {
      const previousLeft = words[wordIndex - 1]?.box.left ?? Infinity;
      const isClippedSideways =
        ink.left < Math.max(pageBox.left, frame.left - TOLERANCE) ||
        ink.right > Math.min(pageBox.right, frame.right + TOLERANCE);
      const isClippedVertically =
        ink.top < pageBox.top - TOLERANCE ||
        (!isScrollable && ink.bottom > pageBox.bottom + TOLERANCE);
      if (rowCount > 1) defects.push(`${location}: ${text} wraps`);
      if (isClippedSideways || isClippedVertically) defects.push(`${location}: ${text} is clipped`);
      if (box.right > previousLeft) defects.push(`${location}: ${text} overlaps the previous word`);
    });
  });
  return defects;
}

/**
 * Runs in the browser. Returns null until the page is current and has lines, then a `MeasuredPage`
 * as JSON, which Playwright transfers much faster than an object.
 */
function measurePage(pageNumber: number): string | null {
  const pageElement = document.querySelector(
    `[role="group"][aria-label="Page ${pageNumber}"]:not([aria-hidden="true"])`,
  );
  const lineElements = [...(pageElement?.querySelectorAll('[data-testid="mushaf-line"]') ?? [])];
  const scrollElement = pageElement?.firstElementChild;
  const canvas = new OffscreenCanvas(1, 1).getContext('2d');
  if (!pageElement || !scrollElement || !canvas || lineElements.length === 0) return null;

  const measureWord = (element: Element): MeasuredWord => {
    const text = element.textContent ?? '';
    const range = document.createRange();
    range.selectNodeContents(element);
    const box = range.getBoundingClientRect();
    const { fontSize, fontFamily } = getComputedStyle(element);
    canvas.font = `${fontSize} ${fontFamily}`;
    const metrics = canvas.measureText(text);
    const baseline = box.top + metrics.fontBoundingBoxAscent;
    return {
      text,
      box: box.toJSON(),
      ink: {
        left: box.left - metrics.actualBoundingBoxLeft,
        right: box.left + metrics.actualBoundingBoxRight,
        top: baseline - metrics.actualBoundingBoxAscent,
        bottom: baseline + metrics.actualBoundingBoxDescent,
      },
      frame: element.getBoundingClientRect().toJSON(),
      rowCount: new Set(Array.from(range.getClientRects(), (rect) => rect.top)).size,
    };
  };

  const measuredPage: MeasuredPage = {
    box: pageElement.getBoundingClientRect().toJSON(),
    isScrollable: getComputedStyle(scrollElement).overflowY !== 'hidden',
    lines: lineElements.map((line) => ({
      box: line.getBoundingClientRect().toJSON(),
      words: Array.from(line.querySelectorAll('[dir]'), measureWord),
    })),
  };
  return JSON.stringify(measuredPage);
}
