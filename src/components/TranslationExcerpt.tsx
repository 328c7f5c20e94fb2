import type { ReactElement } from 'react';

import type { Language } from '@/quran/types';

import { AppText } from './AppText';

interface TranslationExcerptProps {
  language: Language;
  text: string;
  lineCount?: number;
}

/** The start of a translation, in its language's font, as a secondary line. */
export function TranslationExcerpt({
  language,
  text,
  lineCount = 1,
}: TranslationExcerptProps): ReactElement {
  return (
    <AppText
      variant={language === 'ur' ? 'urdu' : 'caption'}
      fontSize={language === 'ur' ? 15 : 13.5}
      color="secondaryText"
      numberOfLines={lineCount}
    >
      {text}
    </AppText>
  );
}
