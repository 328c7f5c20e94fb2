import { readFileSync } from 'node:fs';
import path from 'node:path';

export const MAXIMUM_BUNDLE_BYTES = 5_000_000;

const DEV_SOURCE_PATTERN = /^\/?dev\//;

export interface Bundle {
  bytecode: Buffer;
  /** The paths of the bundled modules, from the project's root. */
  sources: string[];
}

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string }>;
}

/** The map of a JavaScript bundle has one section per module; that of bytecode is flat. */
type SourceMap = { sources: string[] } | { sections: { map: SourceMap }[] };

function listSources(sourceMap: SourceMap): string[] {
  if ('sources' in sourceMap) return sourceMap.sources;
  return sourceMap.sections.flatMap((section) => listSources(section.map));
}

export function readBundle(exportDirectory: string, platform: string): Bundle {
  const metadataPath = path.join(exportDirectory, 'metadata.json');
  const { fileMetadata } = JSON.parse(readFileSync(metadataPath, 'utf8')) as ExportMetadata;
  const bundleName = fileMetadata[platform]?.bundle;
  if (!bundleName) throw new Error(`${metadataPath} has no bundle for platform "${platform}"`);
  const bundlePath = path.join(exportDirectory, bundleName);
  const sourceMap = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as SourceMap;
  return { bytecode: readFileSync(bundlePath), sources: listSources(sourceMap) };
}

/** Returns each reason that the bundle must not ship. */
export function checkBundle({ bytecode, sources }: Bundle, apiUrl: string): string[] {
  const problems = sources
    .filter((source) => DEV_SOURCE_PATTERN.test(source))
    .map((source) => `holds ${source}`);
  if (bytecode.length > MAXIMUM_BUNDLE_BYTES) {
    problems.push(`has ${bytecode.length} bytes, over the limit of ${MAXIMUM_BUNDLE_BYTES}`);
  }
  if (!bytecode.includes(apiUrl)) problems.push(`lacks EXPO_PUBLIC_API_URL "${apiUrl}"`);
  return problems;
}
