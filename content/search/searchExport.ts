import { appendFileSync, writeFileSync } from 'node:fs';

import { FORM_LANGUAGES, type FormLanguage } from '@/data/contentSchema';
import { TEXT_SCOPES } from '@/quran/searchResults';

import { computeSha256 } from '../files';
import { collectTokens, type SearchDocument } from './documents';
import type { WordForms } from './wordForms';

/** Writes the file that the server imports (docs/search.md) and returns its `searchIndexVersion`. */
export function writeSearchExport(
  documents: SearchDocument[],
  wordForms: Record<FormLanguage, WordForms>,
  searchExportPath: string,
): string {
  const formRecords = TEXT_SCOPES.flatMap((scope) => {
    const language = FORM_LANGUAGES[scope];
    if (!language) return [];
    const tokens = collectTokens(documents, [scope]);
    return [...wordForms[language]]
      .filter(([token]) => tokens.has(token))
      .map(([token, forms]) => ({ type: 'forms', scope, token, forms: [...forms] }));
  });
  const documentRecords = documents.map((document) => ({ type: 'document', ...document }));
  const body = Buffer.concat([...formRecords, ...documentRecords].map(encodeLine));
  const searchIndexVersion = computeSha256(body);
  const header = { type: 'header', searchIndexVersion, documentCount: documents.length };
  writeFileSync(searchExportPath, encodeLine(header));
  appendFileSync(searchExportPath, body);
  return searchIndexVersion;
}

function encodeLine(record: object): Buffer {
  return Buffer.from(`${JSON.stringify(record)}\n`);
}
