import type { TafseerParagraph } from './types';

/** Returns the source text of consecutive paragraphs, without the separator before the first. */
export function joinParagraphs(
  paragraphs: readonly Pick<TafseerParagraph, 'separator' | 'text'>[],
): string {
  return paragraphs
    .map(({ separator, text }, index) => (index === 0 ? text : separator + text))
    .join('');
}
