import { readFile } from 'node:fs/promises';

import { HAFS_FONT_SOURCE_PATH } from '../paths';

/** Returns a function that shapes one word in the Hafs font and returns its advance width in em. */
export async function createWordMeasurer(): Promise<(word: string) => number> {
  // harfbuzzjs is an ES module, which this CommonJS program can only import dynamically.
  const harfbuzz = await import('harfbuzzjs');
  const face = new harfbuzz.Face(new harfbuzz.Blob(await readFile(HAFS_FONT_SOURCE_PATH)));
  const font = new harfbuzz.Font(face);
  const buffer = new harfbuzz.Buffer();
  const widthCache = new Map<string, number>();

  function shapeWord(word: string): number {
    buffer.reset();
    buffer.addText(word);
    buffer.guessSegmentProperties();
    harfbuzz.shape(font, buffer);
    const advance = buffer.getGlyphPositions().reduce((sum, glyph) => sum + glyph.xAdvance, 0);
    return Number((advance / face.upem).toFixed(2));
  }

  return (word) => {
    const width = widthCache.get(word) ?? shapeWord(word);
    widthCache.set(word, width);
    return width;
  };
}
