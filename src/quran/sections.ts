import { TEXT_SECTIONS, type Language, type Section, type TextSection, type Verse } from './types';

export const SECTION_TITLES: Record<Section, string> = {
  mushaf: 'Mushaf',
  en: 'English Translation',
  tafseerEn: 'English Tafseer',
  ur: 'Urdu Translation',
  tafseerUr: 'Urdu Tafseer',
};

export const SECTION_SHORT_TITLES: Record<TextSection, string> = {
  en: 'English',
  tafseerEn: 'English Tafseer',
  ur: 'Urdu',
  tafseerUr: 'Urdu Tafseer',
};

export const SECTION_AUTHORS: Record<TextSection, string> = {
  en: 'Saheeh International',
  tafseerEn: 'Ibn Kathir',
  ur: 'Maududi',
  tafseerUr: 'As-Sa‘di',
};

export function parseTextSection(value: unknown): TextSection | null {
  return TEXT_SECTIONS.find((section) => section === value) ?? null;
}

export function isTafseerSection(section: Section): section is 'tafseerEn' | 'tafseerUr' {
  return section === 'tafseerEn' || section === 'tafseerUr';
}

export function getSectionLanguage(section: TextSection): Language {
  return section === 'en' || section === 'tafseerEn' ? 'en' : 'ur';
}

export function getTafseerSection(language: Language): TextSection {
  return language === 'en' ? 'tafseerEn' : 'tafseerUr';
}

export function getTranslation(verse: Pick<Verse, 'english' | 'urdu'>, language: Language): string {
  return language === 'en' ? verse.english : verse.urdu;
}
