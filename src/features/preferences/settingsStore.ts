import { useCallback } from 'react';
import { create } from 'zustand';

import { showToast } from '@/components/toastStore';
import type { Database } from '@/data/database';
import { useDatabase } from '@/data/DatabaseContext';
import { DEFAULT_SETTINGS, saveSettings, selectSettings, type Settings } from '@/data/settings';
import { ARABIC_FONT_SIZES, TEXT_SIZE_FACTORS } from '@/theme/tokens';

export const useSettings = create<Settings>(() => DEFAULT_SETTINGS);

export async function loadSettings(database: Database): Promise<void> {
  useSettings.setState(await selectSettings(database));
}

/** Stores `changes`, then applies them. A new Arabic size also ends the Mushaf's Fit page. */
export async function updateSettings(
  database: Database,
  changes: Partial<Settings>,
): Promise<void> {
  const impliedChanges = changes.arabicSize ? { mushafFitPage: false } : {};
  try {
    const settings = await database.runTransaction(async (transaction) => {
      const updated = { ...(await selectSettings(transaction)), ...impliedChanges, ...changes };
      await saveSettings(transaction, updated);
      return updated;
    });
    useSettings.setState(settings);
  } catch {
    showToast({ tone: 'error', message: 'The setting could not be saved.' });
  }
}

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const database = useDatabase();
  return useCallback((changes) => void updateSettings(database, changes), [database]);
}

export function useArabicFontSize(): number {
  return useSettings((settings) => ARABIC_FONT_SIZES[settings.arabicSize]);
}

export function useTextSizeFactor(): number {
  return useSettings((settings) => TEXT_SIZE_FACTORS[settings.textSize]);
}
