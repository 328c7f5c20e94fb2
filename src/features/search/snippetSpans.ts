import { parseSnippet, type SnippetSegment } from '@/quran/snippet';

export interface SnippetSpan extends SnippetSegment {
  /** Inside ﴿ and ﴾, which enclose the commentaries' quotations of the Quran. */
  isQuotation: boolean;
}

/** Splits a snippet at its matches and quotations. A cut may have removed a quotation's bracket. */
export function splitSnippetSpans(snippet: string): SnippetSpan[] {
  const spans: SnippetSpan[] = [];
  let isQuotation = /^[^﴿]*﴾/.test(snippet);
  for (const segment of parseSnippet(snippet)) {
    for (const text of segment.text.match(/﴿[^﴿﴾]*﴾?|[^﴿﴾]*﴾|[^﴿﴾]+/g) ?? []) {
      if (text.startsWith('﴿')) isQuotation = true;
      spans.push({ text, isMatch: segment.isMatch, isQuotation });
      if (text.endsWith('﴾')) isQuotation = false;
    }
  }
  return spans;
}
