import { buildTafseerBlocks } from './tafseer/blocks';
import type { PackageData, SourceTexts, TextContent } from './types';
import { assertChapterVerseCounts, buildVerses } from './verses';

export function buildTextContent(packageData: PackageData, texts: SourceTexts): TextContent {
  assertChapterVerseCounts(packageData.chapters);
  return {
    chapters: packageData.chapters,
    verses: buildVerses(packageData, texts),
    tafseerBlocks: [
      ...buildTafseerBlocks('en', texts.tafseer.en),
      ...buildTafseerBlocks('ur', texts.tafseer.ur),
    ],
  };
}
