import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createTemporaryDirectory } from '@dev/testing/cleanup';

import type { ContentVerse } from '../types';
import { buildDocuments } from './documents';
import { writeSearchExport } from './searchExport';
import { buildWordForms } from './wordForms';

const VERSE: ContentVerse = {
  id: '2:1',
  chapter: 2,
  number: 1,
  arabic: 'يَٰقَوۡمِ بِٱلصَّلَوٰةِ',
  arabicSimple: 'يا قَومِ بِالصَّلاةِ',
  transliteration: 'yaqawmi bilsalati',
  wordTransliterations: ['yaqawmi', 'bilsalati'],
  english: 'One - well-made line.',
  urdu: 'لڑکے',
  romanUrdu: 'Larke',
  mushafPage: 2,
  juz: 1,
};

function exportVerse(verse: ContentVerse) {
  const documents = buildDocuments({ verses: [verse], tafseerBlocks: [] });
  const exportPath = path.join(createTemporaryDirectory(), 'search-export.jsonl');
  const version = writeSearchExport(documents, buildWordForms(documents), exportPath);
  const lines = readFileSync(exportPath, 'utf8').trimEnd().split('\n');
  return { version, records: lines.map((line) => JSON.parse(line)) };
}

function findRecord(type: string, scope: string) {
  return exportVerse(VERSE).records.find(
    (record) => record.type === type && record.scope === scope,
  );
}

test('starts with the version and the document count', () => {
  const { version, records } = exportVerse(VERSE);
  expect(records[0]).toEqual({ type: 'header', searchIndexVersion: version, documentCount: 4 });
});

test('aligns both Arabic spellings with the displayed words', () => {
  expect(findRecord('document', 'ar').paragraphs[0].spellings).toEqual([
    ['يا قوم', 'بالصلاه'],
    ['يقوم', 'بالصلوه'],
  ]);
});

test('keeps one entry for each displayed word of a translation', () => {
  expect(findRecord('document', 'en').paragraphs).toEqual([
    { words: ['One', '-', 'well-made', 'line.'], spellings: [['one', '', 'well made', 'line']] },
  ]);
});

test('lists an Arabic token without its particles', () => {
  expect(exportVerse(VERSE).records).toContainEqual({
    type: 'forms',
    scope: 'ar',
    token: 'بالصلاه',
    forms: ['الصلاه', 'صلاه'],
  });
});

test('lists an Urdu token as an Arabic keyboard types it', () => {
  expect(findRecord('forms', 'ur')).toMatchObject({ token: 'لڑكے', forms: ['لڑكي'] });
});

test('changes the version when a text changes', () => {
  expect(exportVerse({ ...VERSE, english: 'Another line.' }).version).not.toBe(
    exportVerse(VERSE).version,
  );
});

test('names a verse whose two Arabic texts differ', () => {
  expect(() => exportVerse({ ...VERSE, arabicSimple: 'يا قَومِ' })).toThrow('verse 2:1');
});
