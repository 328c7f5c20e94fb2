/**
 * On a phone, a covered screen keeps its layout. In a browser the navigator sets `display: none`,
 * under which a FlashList measures every row as empty, renders them all and loses its offset.
 */
export function keepCoveredScreensLaidOut(): void {
  const styleElement = document.createElement('style');
  styleElement.textContent = `
    /* A covered stack screen, and an inactive tab. */
    [inert][style*='display: none'],
    [style*='z-index: -1'][style*='display: none'] {
      display: flex !important;
      visibility: hidden;
      opacity: 0;
    }`;
  document.head.append(styleElement);
}
