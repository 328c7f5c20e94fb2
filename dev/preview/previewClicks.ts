/**
 * A browser ends a long press with a click on whatever then lies under the finger, such as the
 * scrim of the sheet that the press opened. On a phone, a touch belongs to the view it began on.
 */
export function ignoreRetargetedClicks(): void {
  let pressedElement: Element | null = null;
  const options = { capture: true };
  window.addEventListener(
    'pointerdown',
    ({ target }) => (pressedElement = target as Element),
    options,
  );
  window.addEventListener(
    'click',
    (event) => {
      const clickedElement = event.target as Element;
      const isFromPointer = event.detail > 0;
      const hasOpenedDialog =
        clickedElement.closest('[role="dialog"]') && !pressedElement?.closest('[role="dialog"]');
      if (isFromPointer && pressedElement?.isConnected && hasOpenedDialog) event.stopPropagation();
    },
    options,
  );
}
