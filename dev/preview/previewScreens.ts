/**
 * On a phone, a covered screen keeps its layout. In a browser the navigator sets `display: none`,
 * under which a virtualized list measures every row as empty, renders them all and loses its offset.
 */
export function keepCoveredScreensLaidOut(): void {
  const styleElement = document.createElement('style');
  styleElement.textContent = `
    [inert][style*='display: none'] {
      display: flex !important;
      visibility: hidden;
      opacity: 0;
    }`;
  document.head.append(styleElement);
}
