import AxeBuilder from '@axe-core/playwright';

import { TOUCH_TARGET } from '@/theme/tokens';

import { waitForAnimations } from './support/animations';
import { expect, test } from './support/fixtures';
import { SCREEN_STATES } from './support/screenStates';

/** Leaves out the checkboxes of Select passage, which are paragraphs of running text. */
const CONTROL_SELECTOR =
  'button, input, textarea, [role=button], [role=tab], [role=radio], [role=switch], [role=slider]';

/** The rail is 28 dp wide by design, and a Mushaf verse is running text as tall as its lines. */
const EXEMPT_NAME_PATTERN = /^Jump to |^[^,]+ \d+:\d+\. /;

async function findSeriousViolations(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  await waitForAnimations(page);
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${colorScheme} ${id}: ${html}`));
}

async function findSmallControls(page) {
  const descriptions = await page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls, minimumSize) =>
      controls
        .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden=true]'))
        .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minimumSize)
        .map(
          (control) =>
            `${control.ariaLabel ?? control.textContent}: ${control.offsetWidth}×${control.offsetHeight}`,
        ),
    TOUCH_TARGET,
  );
  return descriptions.filter((description) => !EXEMPT_NAME_PATTERN.test(description));
}

// The offline and start-up error states make requests fail.
test.use({ allowsNetworkErrors: true });

for (const [name, openState] of Object.entries(SCREEN_STATES)) {
  test(`${name} is accessible`, async ({ page }) => {
    await openState(page);

    expect([
      ...(await findSeriousViolations(page, 'light')),
      ...(await findSeriousViolations(page, 'dark')),
      ...(await findSmallControls(page)),
    ]).toEqual([]);
  });
}
