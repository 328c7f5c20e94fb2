import type { ReactNode } from 'react';

/** A pager whose pages run from right to left, and which renders only those near `pageIndex`. */
export interface PagerProps {
  pageCount: number;
  /** Zero-based. The pager moves when it changes. */
  pageIndex: number;
  /** Called when the user swipes to another page, never for a change of `pageIndex`. */
  onSwipe: (pageIndex: number) => void;
  renderPage: (pageIndex: number) => ReactNode;
}
