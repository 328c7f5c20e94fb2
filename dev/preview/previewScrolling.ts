const LIST_CONTENT_SELECTOR = '[data-testid="reader-list"] > *';

/**
 * react-native-web ignores `maintainVisibleContentPosition`. The browser's scroll anchoring does
 * the same job except at offset 0, so this covers that case for the Reader's list.
 */
export function maintainListPositionAtTop(): void {
  new MutationObserver((records) => {
    for (const { target, addedNodes, previousSibling, nextSibling } of records) {
      const isPrepend = addedNodes.length > 0 && !previousSibling;
      if (!isPrepend || !(nextSibling instanceof HTMLElement)) continue;
      const isList = target instanceof HTMLElement && target.matches(LIST_CONTENT_SELECTOR);
      const list = isList ? target.parentElement : null;
      if (list?.scrollTop === 0) list.scrollTop = nextSibling.offsetTop;
    }
  }).observe(document.body, { childList: true, subtree: true });
}
