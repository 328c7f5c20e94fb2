import { copyFile } from 'node:fs/promises';

import { replaceFile, writeFileAtomically } from './files';
import { createInputManifest } from './inputManifest';
import { buildMushafLines } from './mushaf/mushafLines';
import { createWordMeasurer } from './mushaf/wordWidths';
import { HAFS_FONT_ASSET_PATH, HAFS_FONT_SOURCE_PATH, type OutputPaths } from './paths';
import { loadPackageData } from './sources/packageData';
import { buildTextContent } from './textContent';
import type { SourceTexts } from './types';
import { writeDatabase } from './writeDatabase';

/** Validates the sources and replaces the output files. A failure leaves the previous ones intact. */
export async function buildContent(texts: SourceTexts, outputPaths: OutputPaths): Promise<void> {
  const inputManifest = createInputManifest();
  const packageData = await loadPackageData();
  const content = buildTextContent(packageData, texts);
  const mushafLines = buildMushafLines({
    layoutLines: packageData.layoutLines,
    chapters: content.chapters,
    verses: content.verses,
    measureWordWidth: await createWordMeasurer(),
  });

  await replaceFile(outputPaths.databasePath, (databasePath) =>
    replaceFile(outputPaths.searchExportPath, (searchExportPath) =>
      writeDatabase(content, mushafLines, databasePath, searchExportPath),
    ),
  );
  await replaceFile(HAFS_FONT_ASSET_PATH, (fontPath) => copyFile(HAFS_FONT_SOURCE_PATH, fontPath));
  await writeFileAtomically(outputPaths.inputManifestPath, JSON.stringify(inputManifest, null, 2));
}
