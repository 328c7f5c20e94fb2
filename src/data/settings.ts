import type { Language } from '@/quran/types';
import type { ColorScheme } from '@/theme/palettes';
import type { SizeSetting } from '@/theme/tokens';

import type { SqlExecutor } from './database';

export interface Settings {
  arabicSize: SizeSetting;
  textSize: SizeSetting;
  mushafFitPage: boolean;
  showTransliteration: boolean;
  showRomanUrdu: boolean;
  defaultLanguage: Language;
  allowCellular: boolean;
  theme: ColorScheme | 'system';
}

export const DEFAULT_SETTINGS: Settings = {
  arabicSize: 'medium',
  textSize: 'medium',
  mushafFitPage: true,
  showTransliteration: true,
  showRomanUrdu: false,
  defaultLanguage: 'en',
  allowCellular: false,
  theme: 'system',
};

type SettingsRow = {
  [Name in keyof Settings]: Settings[Name] extends boolean ? number : Settings[Name];
};

export async function selectSettings(database: SqlExecutor): Promise<Settings> {
  const row = await database.selectFirst<SettingsRow>(
    `SELECT arabic_size AS arabicSize, text_size AS textSize, mushaf_fit_page AS mushafFitPage,
       show_transliteration AS showTransliteration, show_roman_urdu AS showRomanUrdu,
       default_language AS defaultLanguage, allow_cellular AS allowCellular, theme
     FROM settings`,
  );
  if (!row) return DEFAULT_SETTINGS;
  return {
    ...row,
    mushafFitPage: Boolean(row.mushafFitPage),
    showTransliteration: Boolean(row.showTransliteration),
    showRomanUrdu: Boolean(row.showRomanUrdu),
    allowCellular: Boolean(row.allowCellular),
  };
}

export function saveSettings(database: SqlExecutor, settings: Settings): Promise<void> {
  return database.run(
    `INSERT OR REPLACE INTO settings (id, arabic_size, text_size, mushaf_fit_page,
       show_transliteration, show_roman_urdu, default_language, allow_cellular, theme)
     VALUES (1, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      settings.arabicSize,
      settings.textSize,
      Number(settings.mushafFitPage),
      Number(settings.showTransliteration),
      Number(settings.showRomanUrdu),
      settings.defaultLanguage,
      Number(settings.allowCellular),
      settings.theme,
    ],
  );
}
