import { CHAPTER_COUNT, formatVerseId, getReferenceAtIndex } from '@/quran/references';

import { applyCorrections } from '../corrections';
import { readJsonFile } from '../files';
import type { SourceTexts, TafseerEntry, VerseTexts } from '../types';
import { fetchSourceFiles } from './download';
import { SOURCE_LOCK, type Source } from './sourceLock';

interface EnglishFile {
  surahs: { n: number; ayahs: { n: number; t: string }[] }[];
}
type UrduFile = string[];
type RomanUrduFile = Record<string, Record<string, string>>;
type TafseerFile = { surah: number; ayah: number; text: string }[];

/** Loads the translations and commentaries named in the lock file, with their corrections. */
export async function loadDownloadedTexts(): Promise<SourceTexts> {
  return applyCorrections({
    english: await loadEnglish(),
    urdu: await loadUrdu(),
    romanUrdu: await loadRomanUrdu(),
    tafseer: {
      en: await loadTafseer(SOURCE_LOCK.englishTafseer),
      ur: await loadTafseer(SOURCE_LOCK.urduTafseer),
    },
  });
}

async function loadJsonFiles<File>(source: Source, fileNames: string[]): Promise<File[]> {
  const filePaths = await fetchSourceFiles(source, fileNames);
  return Promise.all(filePaths.map((filePath) => readJsonFile<File>(filePath)));
}

async function loadEnglish(): Promise<VerseTexts> {
  const files = await loadJsonFiles<EnglishFile>(SOURCE_LOCK.englishTranslation, ['quran.json']);
  return new Map(
    files
      .flatMap((file) => file.surahs)
      .flatMap((surah) => surah.ayahs.map((ayah) => [`${surah.n}:${ayah.n}`, ayah.t] as const)),
  );
}

async function loadUrdu(): Promise<VerseTexts> {
  const files = await loadJsonFiles<UrduFile>(SOURCE_LOCK.urduTranslation, ['ur.maududi.json']);
  return new Map(
    files.flat().map((text, verseIndex) => [formatVerseId(getReferenceAtIndex(verseIndex)), text]),
  );
}

async function loadRomanUrdu(): Promise<VerseTexts> {
  const source = SOURCE_LOCK.romanUrduTranslation;
  const files = await loadJsonFiles<RomanUrduFile>(source, ['ur-roman.json']);
  return new Map(
    files
      .flatMap((file) => Object.entries(file))
      .flatMap(([chapter, verses]) =>
        Object.entries(verses).map(([number, text]) => [`${chapter}:${number}`, text] as const),
      ),
  );
}

async function loadTafseer(source: Source): Promise<TafseerEntry[]> {
  const fileNames = Array.from({ length: CHAPTER_COUNT }, (_, index) => `${index + 1}.json`);
  const files = await loadJsonFiles<TafseerFile>(source, fileNames);
  return files.flat().map(({ surah, ayah, text }) => ({ chapter: surah, number: ayah, text }));
}
