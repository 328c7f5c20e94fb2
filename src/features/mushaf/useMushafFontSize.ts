import { useTextStyle } from '@/components/AppText';
import { useArabicFontSize, useSettings } from '@/features/preferences/settingsStore';

/** Returns the Arabic size with the system font scale applied, or null for Fit page. */
export function useMushafFontSize(): number | null {
  const isFitPage = useSettings((settings) => settings.mushafFitPage);
  const { fontSize = null } = useTextStyle({ variant: 'quran', fontSize: useArabicFontSize() });
  return isFitPage ? null : fontSize;
}
