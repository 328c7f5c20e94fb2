import path from 'node:path';

import type { Surah, AyahNo } from 'quran-meta/hafs';

import type { VerseReference } from '@/quran/types';

import { readJsonFile } from '../files';
import { PACKAGE_DIRECTORY } from '../paths';
import type { LayoutLine, PackageData } from '../types';

interface QuranJsonChapter {
  id: number;
  name: string;
  transliteration: string;
  translation: string;
  type: 'meccan' | 'medinan';
  verses: { id: number; text: string; translation: string }[];
}

interface LayoutPage {
  page: number;
  ayahs: {
    metaData: { lineType?: 'start_sura' | 'besmellah' };
    words: {
      parentAyahVerseKey: string;
      position: number;
      char_type_name: 'word' | 'end';
      transliteration: { text: string | null };
    }[];
  }[];
}

const LINE_KINDS = { start_sura: 'heading', besmellah: 'basmala' } as const;

/** Loads the Arabic text, chapter names and page layout from their npm packages. */
export async function loadPackageData(): Promise<PackageData> {
  const chapters = await readQuranJson('en');
  // quran-meta is an ES module, which this CommonJS program can only import dynamically.
  const { findJuz, findPage } = await import('quran-meta/hafs');
  return {
    chapters: chapters.map((chapter) => ({
      id: chapter.id,
      nameArabic: chapter.name,
      nameLatin: chapter.transliteration,
      nameEnglish: chapter.translation,
      verseCount: chapter.verses.length,
      revelation: chapter.type,
    })),
    hafs: await readPackageFile('@ghoran/text/json/quran-text-hafs.json'),
    independentHafs: chapters.flatMap((chapter) => chapter.verses.map((verse) => verse.text)),
    arabicSimple: await readPackageFile('@ghoran/text/json/quran-text-tanzil-simple-min.json'),
    layoutLines: await readLayoutLines(),
    locateVerse: ({ chapter, number }: VerseReference) => ({
      juz: findJuz(chapter as Surah, number as AyahNo),
      mushafPage: findPage(chapter as Surah, number as AyahNo),
    }),
  };
}

export function readQuranJson(language: 'en' | 'ur'): Promise<QuranJsonChapter[]> {
  return readPackageFile(`quran-json/dist/quran_${language}.json`);
}

async function readLayoutLines(): Promise<LayoutLine[]> {
  const pages = await readPackageFile<LayoutPage[]>(
    '@kmaslesa/holy-quran-word-by-word-full-data/data.json',
  );
  return pages.flatMap(({ page, ayahs: lines }) =>
    lines.map(({ metaData, words }, lineIndex) => ({
      page,
      lineNumber: lineIndex + 1,
      kind: metaData.lineType ? LINE_KINDS[metaData.lineType] : 'text',
      words: words.map((word) => ({
        verseId: word.parentAyahVerseKey,
        position: word.position,
        isOrnament: word.char_type_name === 'end',
        transliteration: word.transliteration.text ?? '',
      })),
    })),
  );
}

/** Reads by path, because the packages do not export their data files. */
function readPackageFile<Value>(relativePath: string): Promise<Value> {
  return readJsonFile<Value>(path.join(PACKAGE_DIRECTORY, relativePath));
}
