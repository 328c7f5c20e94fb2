import type { Locator, Page } from '@playwright/test';

export interface Point {
  x: number;
  y: number;
}

export interface Touch {
  moveTo(target: Point, stepCount?: number): Promise<void>;
  release(): Promise<void>;
}

const DEFAULT_STEP_COUNT = 8;
const LONG_PRESS_DURATION_MS = 800;

/** Puts a finger down. Playwright's own touchscreen can only tap. */
export async function startTouch(page: Page, start: Point): Promise<Touch> {
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
  let current = start;
  return {
    async moveTo(target, stepCount = DEFAULT_STEP_COUNT) {
      for (let step = 1; step <= stepCount; step++) {
        const x = current.x + ((target.x - current.x) * step) / stepCount;
        const y = current.y + ((target.y - current.y) * step) / stepCount;
        await session.send('Input.dispatchTouchEvent', {
          type: 'touchMove',
          touchPoints: [{ x, y }],
        });
      }
      current = target;
    },
    async release() {
      await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
      await session.detach();
    },
  };
}

export async function dragTouch(
  page: Page,
  from: Point,
  to: Point,
  { steps = DEFAULT_STEP_COUNT } = {},
): Promise<void> {
  const touch = await startTouch(page, from);
  await touch.moveTo(to, steps);
  await touch.release();
}

/** Holds a finger on the element's centre, once the element is visible and has stopped moving. */
export async function longPress(locator: Locator): Promise<void> {
  await locator.tap({ trial: true });
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} has no bounding box`);
  const page = locator.page();
  const touch = await startTouch(page, { x: box.x + box.width / 2, y: box.y + box.height / 2 });
  // The page's own timer fires after the app's long-press timer, however slow the machine is.
  await page.evaluate(
    (duration) => new Promise((resolve) => setTimeout(resolve, duration)),
    LONG_PRESS_DURATION_MS,
  );
  await touch.release();
}
