import type { ContentTafseerBlock } from '../types';
import { splitParagraphs } from './paragraphs';
import { findVerseTargets } from './verseTargets';

function createBlock(fromVerse: number, toVerse: number, text: string): ContentTafseerBlock {
  const paragraphs = splitParagraphs('ur', text);
  return { id: `ur:2:${fromVerse}`, language: 'ur', chapter: 2, fromVerse, toVerse, paragraphs };
}

function findTarget(verseId: string, blocks: ContentTafseerBlock[]) {
  return findVerseTargets(blocks).find((target) => target.verseId === verseId);
}

test('targets the label whose range holds the verse', () => {
  const blocks = [createBlock(1, 4, 'translation\n[1] a\n[4-2] b')];
  expect(findTarget('2:3', blocks)).toMatchObject({ blockId: 'ur:2:1', paragraphIndex: 2 });
});

test("uses the next block when it holds the verse's label", () => {
  const blocks = [createBlock(1, 2, '[1] a'), createBlock(3, 3, '[2] b\n[3] c')];
  expect(findTarget('2:2', blocks)).toMatchObject({ blockId: 'ur:2:3', paragraphIndex: 0 });
});

test('uses the nearest earlier label for a verse without one', () => {
  const blocks = [createBlock(1, 4, '[1] a\n[2] b\n[4] c')];
  expect(findTarget('2:3', blocks)).toMatchObject({ paragraphIndex: 1 });
});

test("has no target for a verse before the block's first label", () => {
  expect(findTarget('2:1', [createBlock(1, 2, 'translation\n[2] a')])).toBeUndefined();
});
