import type { BlockContent } from '@/data/tafseer';

import { formatPassage, getSelectedRange, selectParagraph, startSelection } from './passage';

const BLOCK: BlockContent = {
  id: 'en:2:1',
  language: 'en',
  chapter: 2,
  fromVerse: 1,
  toVerse: 5,
  verses: [],
  verseStarts: [],
  paragraphs: [
    { kind: 'heading', separator: '', text: 'Title', isContinuation: false },
    { kind: 'body', separator: '\n\n', text: 'First half.', isContinuation: false },
    { kind: 'body', separator: ' ', text: 'Second half.', isContinuation: true },
  ],
};

function tapParagraphs(indexes: number[]) {
  return indexes.reduce(
    (selection, index) => selectParagraph(selection, BLOCK, index),
    startSelection(BLOCK),
  );
}

describe('a selection', () => {
  it('is empty before the first tap', () => {
    expect(getSelectedRange(tapParagraphs([]))).toBeNull();
  });

  it('spans two taps in either order', () => {
    expect(getSelectedRange(tapParagraphs([2, 0]))).toEqual({ firstIndex: 0, lastIndex: 2 });
  });

  it('starts again at a third tap', () => {
    expect(getSelectedRange(tapParagraphs([0, 2, 1]))).toEqual({ firstIndex: 1, lastIndex: 1 });
  });

  it('starts again at a tap in another block', () => {
    const otherBlock = { ...BLOCK, id: 'en:2:6' };

    expect(selectParagraph(tapParagraphs([0]), otherBlock, 2)).toEqual({
      block: otherBlock,
      tappedIndexes: [2],
    });
  });
});

describe('the exported text', () => {
  it('of a block is its source text and its reference', () => {
    expect(formatPassage(BLOCK, 'Al-Baqarah')).toBe(
      'Title\n\nFirst half. Second half.\n(Tafseer Ibn Kathir, Al-Baqarah 2:1–5)',
    );
  });

  it('of a passage has only its paragraphs', () => {
    expect(formatPassage(BLOCK, 'Al-Baqarah', { firstIndex: 1, lastIndex: 1 })).toBe(
      'First half.\n(Tafseer Ibn Kathir, Al-Baqarah 2:1–5)',
    );
  });
});
